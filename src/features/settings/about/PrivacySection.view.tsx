import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { RowCard } from '../../../components/Card';
import { RowLayout } from '../../../components/rows/RowLayout';
import { Section } from '../../../components/Section';

export interface PrivacySectionViewProps {
  hasSync: boolean;
  hasRouting: boolean;
}

export function PrivacySectionView({
  hasSync,
  hasRouting,
}: PrivacySectionViewProps) {
  return (
    <Section title="Privacy">
      <RowCard>
        <RowLayout
          icon={faLock}
          title="We never see your trips"
          description="Leeway has no account, no server and no analytics."
        />
        <RowLayout
          icon={faCloud}
          title="Your records stay yours"
          description={
            hasSync
              ? 'They are kept on this phone and in your own iCloud, so that your other phones have them too.'
              : 'They are kept on this phone and in your own Android backup, if that is turned on.'
          }
        />
        <RowLayout
          icon={faLocationCrosshairs}
          title="Your route is never followed"
          description="With arrival detection on, your phone tells Leeway only that you entered or left a pinned place. No trip is saved until you say so."
        />
        <RowLayout
          icon={faLocationDot}
          title="Pins are optional"
          description={
            hasRouting
              ? 'The map comes from Apple Maps, which also receives your two pins to work out a travel time.'
              : 'The map comes from Google Maps, which sees the area you look at. Your pins are not sent for routing.'
          }
        />
      </RowCard>
    </Section>
  );
}
