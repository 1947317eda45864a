import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { NoteRow } from '../../../components/rows/NoteRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';

interface DetectionSectionViewProps {
  isOn: boolean;
  offReason: 'noPins' | 'noPermission' | null;
  hasRegistrationError: boolean;
  areNotificationsDenied: boolean;
  maxRegionCount: number;
  /** The destinations that exceed `maxRegionCount`. */
  omittedNames: string[];
  onChange(isOn: boolean): void;
  onClearOffReason(): void;
  onOpenDestinations(): void;
  onOpenLocationSettings(): void;
  onOpenNotificationSettings(): void;
}

export function DetectionSectionView({
  isOn,
  offReason,
  hasRegistrationError,
  areNotificationsDenied,
  maxRegionCount,
  omittedNames,
  onChange,
  onClearOffReason,
  onOpenDestinations,
  onOpenLocationSettings,
  onOpenNotificationSettings,
}: DetectionSectionViewProps) {
  const clearAction = { label: 'Not now', onPress: onClearOffReason };
  return (
    <>
      <RowCard>
        <SwitchRow
          icon={faLocationDot}
          title="Arrival detection"
          description="Asks as you leave and arrive"
          value={isOn}
          onChange={onChange}
        />
        {/* A reason replaces this text, so that it is visible on a small phone. */}
        {offReason === null && (
          <NoteRow>
            Uses your location, even with Leeway closed, so it needs the
            “Always” permission. Your route is never tracked, and no trip is
            recorded until you save it.
          </NoteRow>
        )}
      </RowCard>
      {offReason === 'noPins' && (
        <Notice
          tone="danger"
          title="Detection needs a pin"
          message="Edit a destination and place its pins, then turn this on. It also needs “Always” location."
          actions={[
            { label: 'Choose a destination', onPress: onOpenDestinations },
            clearAction,
          ]}
        />
      )}
      {offReason === 'noPermission' && (
        <Notice
          tone="danger"
          title="Detection needs “Always” location"
          message="In your phone’s settings, allow Leeway precise location all the time, then turn this on. Everything else works without it."
          actions={[
            { label: 'Location settings', onPress: onOpenLocationSettings },
            clearAction,
          ]}
        />
      )}
      {isOn && hasRegistrationError && (
        <Notice
          tone="warning"
          title="Your pins are not being watched"
          message="Check that location is switched on for this phone. Leeway tries again each time you open it."
        />
      )}
      {isOn && areNotificationsDenied && (
        <Notice
          tone="warning"
          title="Questions appear on Today only"
          message="Allow notifications to be asked as you leave and arrive."
          actions={[
            {
              label: 'Allow notifications',
              onPress: onOpenNotificationSettings,
            },
          ]}
        />
      )}
      {omittedNames.length > 0 && (
        <Notice
          tone="info"
          title={`This phone can watch ${maxRegionCount} places`}
          message={`Your soonest commutes come first. Not watched for now: ${omittedNames.join(', ')}.`}
        />
      )}
    </>
  );
}
