import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { Notice } from '../../../components/Notice';
import {
  DUE_SOON_MS,
  findConnectingCommute,
} from '../../../domain/advice/commute';
import { formatClockTime } from '../../../domain/time/format';
import { listRecentTrips } from '../../../domain/trips/tripState';
import { useAppState } from '../../../store/storeContext';
import { useTimeContext } from '../hooks/useTimeContext';

export function ConnectingTripOffer({
  onStart,
}: {
  onStart(destinationId: string): void;
}) {
  const digests = useAppState(state => state.digests);
  const time = useTimeContext();
  const [latestTrip] = listRecentTrips(digests);
  if (
    latestTrip?.status !== 'closed' ||
    time.now - latestTrip.arriveAt > DUE_SOON_MS
  ) {
    return null;
  }
  const commute = findConnectingCommute(
    digests,
    latestTrip.destinationId,
    latestTrip.arriveAt,
    time.timeZone,
  );
  if (!commute) {
    return null;
  }
  const { id, name } = commute.destination;
  return (
    <Notice
      tone="info"
      icon={faRoute}
      title={`Next: ${name} by ${formatClockTime(commute.targetAt, time)}`}
      actions={[{ label: `Start trip to ${name}`, onPress: () => onStart(id) }]}
    />
  );
}
