import { useNavigation } from '@react-navigation/native';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { Notice } from '../../../components/Notice';
import { useOverlays } from '../../../components/overlays/overlayState';
import type { OpenTrip, Trip } from '../../../domain/records/trip';
import {
  findActiveTrip,
  isForgottenTrip,
  listClosedTripsForReview,
  listOpenTrips,
} from '../../../domain/trips/tripState';
import {
  discardOpenTrip,
  resolveTripReview,
} from '../../../store/actions/tripActions';
import { useAppState } from '../../../store/storeContext';
import { useTimeContext } from '../hooks/useTimeContext';
import { createDiscardDialog } from '../model/recordingDialogs';
import {
  describeDeparture,
  getReviewMessage,
  getReviewQuestion,
} from '../model/tripText';

/** Older questions appear as the newer ones are answered. */
const MAX_VISIBLE_COUNT = 2;

export function TripReviews() {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const { showDialog } = useOverlays();
  const digests = useAppState(state => state.digests);
  const time = useTimeContext();

  const activeTrip = findActiveTrip(digests);
  const openTrips = listOpenTrips(digests).filter(
    trip => trip !== activeTrip || isForgottenTrip(trip, time.now),
  );

  const editTrip = (trip: Trip) =>
    navigation.navigate('TripEdit', { tripId: trip.id });
  const resolveReview = (trip: Trip, resolution: 'count' | 'exclude') =>
    runAction(transaction =>
      resolveTripReview(transaction, trip.id, resolution),
    );

  async function discardTrip(trip: OpenTrip): Promise<void> {
    if (
      await showDialog(
        createDiscardDialog(describeDeparture(trip, digests, time)),
      )
    ) {
      await runAction(transaction => discardOpenTrip(transaction, trip.id));
    }
  }

  return (
    <>
      {openTrips.slice(0, MAX_VISIBLE_COUNT).map(trip => (
        <Notice
          key={trip.id}
          tone="warning"
          title={
            isForgottenTrip(trip, time.now)
              ? 'Forgot to arrive?'
              : 'An earlier trip needs review'
          }
          message={`${describeDeparture(trip, digests, time)}, and that trip is still open.`}
          actions={[
            { label: 'Enter arrival time', onPress: () => editTrip(trip) },
            { label: 'Discard', onPress: () => discardTrip(trip) },
          ]}
        />
      ))}
      {listClosedTripsForReview(digests)
        .slice(0, MAX_VISIBLE_COUNT)
        .map(trip => (
          <Notice
            key={trip.id}
            tone="warning"
            title={getReviewQuestion(trip)}
            message={getReviewMessage(trip, digests, time)}
            actions={[
              {
                label: 'Count it',
                onPress: () => resolveReview(trip, 'count'),
              },
              { label: 'Fix the time', onPress: () => editTrip(trip) },
              {
                label: 'Leave it out',
                onPress: () => resolveReview(trip, 'exclude'),
              },
            ]}
          />
        ))}
    </>
  );
}
