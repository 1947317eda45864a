import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { RowLayout } from '../../../components/rows/RowLayout';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { MIN_TRIPS_FOR_ESTIMATE } from '../../../domain/advice/estimate';
import { formatCount } from '../../../domain/formatCount';
import type {
  ExactAlarmPermission,
  NotificationPermission,
} from '../../../services/notifier';

export interface RemindersSectionViewProps {
  isOn: boolean;
  /** Destinations whose own reminder is on. */
  destinationCount: number;
  /** Those of them that have no leave time to remind of yet. */
  namesWithoutSuggestion: string[];
  permission: NotificationPermission;
  exactAlarmPermission: ExactAlarmPermission;
  onToggle(isOn: boolean): void;
  onRequestPermission(): void;
  onOpenNotificationSettings(): void;
  onOpenExactAlarmSettings(): void;
}

function getDescription(isOn: boolean, destinationCount: number): string {
  if (!isOn) {
    return 'Off for every destination';
  }
  return destinationCount === 0
    ? 'None yet. Edit a destination to add one.'
    : `On for ${formatCount(destinationCount, 'destination')}`;
}

export function RemindersSectionView({
  isOn,
  destinationCount,
  namesWithoutSuggestion,
  permission,
  exactAlarmPermission,
  onToggle,
  onRequestPermission,
  onOpenNotificationSettings,
  onOpenExactAlarmSettings,
}: RemindersSectionViewProps) {
  const hasReminders = isOn && destinationCount > 0;
  const showsExactAlarms = isOn && permission !== 'denied';
  return (
    <>
      <RowCard>
        <SwitchRow
          icon={faBell}
          title="Reminders"
          description={getDescription(isOn, destinationCount)}
          value={isOn}
          onChange={onToggle}
        />
        {showsExactAlarms && exactAlarmPermission === 'granted' && (
          <RowLayout
            icon={faClock}
            title="Exact alarms allowed"
            description="Reminders arrive on the minute"
          />
        )}
      </RowCard>
      {isOn && permission === 'denied' && (
        <Notice
          tone="warning"
          title="Notifications off in system settings"
          message="Reminders cannot reach you until you allow them."
          actions={[
            {
              label: 'Open system settings',
              onPress: onOpenNotificationSettings,
            },
          ]}
        />
      )}
      {hasReminders && permission === 'undetermined' && (
        <Notice
          tone="warning"
          title="Reminders need your permission"
          actions={[
            { label: 'Allow notifications', onPress: onRequestPermission },
          ]}
        />
      )}
      {showsExactAlarms && exactAlarmPermission === 'denied' && (
        <Notice
          tone="warning"
          title="Reminders may come late"
          message="Without exact alarms, Android can deliver a reminder up to an hour late."
          actions={[
            { label: 'Allow exact alarms', onPress: onOpenExactAlarmSettings },
          ]}
        />
      )}
      {isOn && namesWithoutSuggestion.length > 0 && (
        <Notice
          tone="info"
          title={`No leave time yet for ${namesWithoutSuggestion.join(', ')}`}
          message={`A reminder starts once its destination has ${MIN_TRIPS_FOR_ESTIMATE} trips or an estimate.`}
        />
      )}
    </>
  );
}
