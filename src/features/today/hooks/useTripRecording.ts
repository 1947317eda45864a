import { useNavigation } from '@react-navigation/native';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import { useOverlays } from '../../../components/overlays/overlayState';
import {
  getDurationMinutes,
  type OpenTrip,
} from '../../../domain/records/trip';
import { formatDuration } from '../../../domain/time/format';
import type { Instant } from '../../../domain/time/units';
import { findOpenTrip, listOpenTrips } from '../../../domain/trips/tripState';
import { classifyTappedInterval } from '../../../domain/trips/tripValidation';
import {
  closeTrip,
  recordArrival,
  recordDeparture,
  undoArrival,
} from '../../../store/actions/recordingActions';
import { discardOpenTrip } from '../../../store/actions/tripActions';
import { useStore } from '../../../store/storeContext';
import {
  createLongTripDialog,
  createOpenTripDialog,
  SHORT_TRIP_DIALOG,
} from '../model/recordingDialogs';
import { describeDeparture } from '../model/tripText';
import { useTimeContext } from './useTimeContext';

/** Leave and Arrive, with the questions that each can raise. */
export function useTripRecording() {
  const store = useStore();
  const navigation = useNavigation();
  const time = useTimeContext();
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  const { showDialog, showToast, hideToast } = useOverlays();
  const { haptics } = store.services;

  const describeTrip = (trip: OpenTrip) =>
    describeDeparture(trip, store.getState().digests, time);

  async function discardTrip(trip: OpenTrip): Promise<boolean> {
    const { isSaved } = await runAction(transaction =>
      discardOpenTrip(transaction, trip.id),
    );
    return isSaved;
  }

  /** Resolves with true once `trip` is closed or discarded. */
  async function resolveOpenTrip(
    trip: OpenTrip,
    arriveAt: Instant,
  ): Promise<boolean> {
    const canClose =
      classifyTappedInterval({ departAt: trip.departAt, arriveAt }) === 'valid';
    const choice = await showDialog(
      createOpenTripDialog(describeTrip(trip), canClose),
    );
    if (choice === 'close') {
      const { isSaved } = await runAction(transaction => {
        const current = findOpenTrip(transaction.state.digests, trip.id);
        return current && closeTrip(transaction, current, arriveAt);
      });
      return isSaved;
    }
    if (choice === 'edit') {
      navigation.navigate('TripEdit', { tripId: trip.id });
    }
    return choice === 'discard' && discardTrip(trip);
  }

  async function startTrip(
    destinationId: string,
    departAt: Instant,
  ): Promise<void> {
    for (const openTrip of listOpenTrips(store.getState().digests)) {
      if (!(await resolveOpenTrip(openTrip, departAt))) {
        return;
      }
    }
    const { isSaved } = await runAction(transaction =>
      recordDeparture(transaction, {
        destinationId,
        departAt,
        source: 'manual',
      }),
    );
    if (isSaved) {
      haptics.playFeedback('leave');
      hideToast();
    }
  }

  async function endTrip(arriveAt: Instant): Promise<void> {
    const outcome = await runAction(transaction =>
      recordArrival(transaction, arriveAt),
    );
    if (!outcome.isSaved || outcome.result.outcome === 'noOpenTrip') {
      return;
    }
    const { result } = outcome;
    if (result.outcome === 'closed') {
      haptics.playFeedback('arrive');
      showToast({
        tone: 'success',
        message: `Trip saved: ${formatDuration(getDurationMinutes(result.trip))}`,
        action: {
          label: 'Undo',
          onPress: () =>
            runAction(transaction => undoArrival(transaction, result)),
        },
      });
      return;
    }
    const choice = await showDialog(
      result.outcome === 'tooShort'
        ? SHORT_TRIP_DIALOG
        : createLongTripDialog(describeTrip(result.trip)),
    );
    if (choice === 'discard') {
      await discardTrip(result.trip);
    } else if (choice === 'edit') {
      navigation.navigate('TripEdit', { tripId: result.trip.id });
    }
  }

  return {
    startTrip: (destinationId: string, departAt: Instant) =>
      runExclusive(() => startTrip(destinationId, departAt)),
    endTrip: (arriveAt: Instant) => runExclusive(() => endTrip(arriveAt)),
  };
}
