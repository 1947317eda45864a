import { useNavigation } from '@react-navigation/native';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useOverlays } from '../../../components/overlays/overlayState';
import { getNextCommute } from '../../../domain/advice/commute';
import { formatDate } from '../../../domain/time/format';
import type { Instant } from '../../../domain/time/units';
import { getEarliestAdjustedTime } from '../../../domain/trips/timeAdjustment';
import {
  pauseDestination,
  resumeDestination,
  setDayOverride,
} from '../../../store/actions/scheduleActions';
import type { Action } from '../../../store/store';
import { useAppState } from '../../../store/storeContext';
import { useTimeContext } from '../hooks/useTimeContext';
import type { TodayModel } from '../model/todayModel';
import type { TodaySheet } from '../screens/TodayScreen.view';
import { DestinationSheetView } from './DestinationSheet.view';
import { PlansSheetView } from './PlansSheet.view';
import { SourceSheetView } from './SourceSheet.view';
import { TimeAdjustSheetView } from './TimeAdjustSheet.view';

interface TodaySheetsProps {
  sheet: TodaySheet;
  model: TodayModel;
  onSelectDestination(destinationId: string): void;
  onRecordAt(instant: Instant): void;
  onClose(): void;
}

export function TodaySheets({
  sheet,
  model,
  onSelectDestination,
  onRecordAt,
  onClose,
}: TodaySheetsProps) {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { showToast } = useOverlays();
  const digests = useAppState(state => state.digests);
  const time = useTimeContext();
  const { id: destinationId, name } = model.digest.destination;
  const tap = model.banner.kind === 'trip' ? 'arrive' : 'leave';

  /** `confirmation` is for a change that can move Today to another destination. */
  async function closeAndRun(
    action: Action<void>,
    confirmation?: string,
  ): Promise<void> {
    onClose();
    const { isSaved } = await runAction(action);
    if (isSaved && confirmation) {
      showToast({ tone: 'success', message: confirmation });
    }
  }

  switch (sheet) {
    case 'destination':
      return (
        <DestinationSheetView
          commutes={digests.map(digest =>
            getNextCommute(digest, time.now, time.timeZone),
          )}
          selectedId={destinationId}
          time={time}
          onSelect={id => {
            onClose();
            onSelectDestination(id);
          }}
          onAdd={() => {
            onClose();
            navigation.navigate('DestinationEdit', { selectsOnToday: true });
          }}
          onClose={onClose}
        />
      );
    case 'source':
      return (
        <SourceSheetView
          commute={model.nextCommute}
          time={time}
          onOpenTrip={tripId => {
            onClose();
            navigation.navigate('TripEdit', { tripId });
          }}
          onClose={onClose}
        />
      );
    case 'timeAdjust':
      return (
        <TimeAdjustSheetView
          tap={tap}
          earliest={getEarliestAdjustedTime(digests, time.now)}
          time={time}
          onConfirm={instant => {
            onClose();
            onRecordAt(instant);
          }}
          onClose={onClose}
        />
      );
    case 'plans':
      return (
        <PlansSheetView
          digest={model.digest}
          commute={model.nextCommute}
          time={time}
          onSetOverride={(date, override) =>
            closeAndRun(
              transaction =>
                setDayOverride(transaction, destinationId, date, override),
              override.going ? undefined : `Trip to ${name} skipped`,
            )
          }
          onPause={resumeDate =>
            closeAndRun(
              transaction =>
                pauseDestination(transaction, destinationId, resumeDate),
              `${name} paused until ${formatDate(resumeDate, time.today)}`,
            )
          }
          onResume={() =>
            closeAndRun(transaction =>
              resumeDestination(transaction, destinationId),
            )
          }
          onClose={onClose}
        />
      );
  }
}
