import {
  findDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import {
  getDurationMinutes,
  type ClosedTrip,
  type Trip,
} from '../../../domain/records/trip';
import { formatDuration, formatTimeAndDay } from '../../../domain/time/format';
import type { TimeContext } from './timeContext';

/** "You left for Office at 08:10 yesterday" */
export function describeDeparture(
  trip: Trip,
  digests: DestinationDigest[],
  time: TimeContext,
): string {
  const name = findDigest(digests, trip.destinationId)?.destination.name;
  return `You left for ${name} at ${formatTimeAndDay(trip.departAt, time.today, time)}`;
}

export function getReviewQuestion(trip: ClosedTrip): string {
  const duration = formatDuration(getDurationMinutes(trip));
  switch (trip.reviewReason) {
    case 'guessedDeparture':
      return 'Is this when you left?';
    case 'tooShort':
      return `Did it take only ${duration}?`;
    default:
      return `Did it really take ${duration}?`;
  }
}

export function getReviewMessage(
  trip: ClosedTrip,
  digests: DestinationDigest[],
  time: TimeContext,
): string {
  const cause =
    trip.reviewReason === 'guessedDeparture'
      ? 'but that time is a guess'
      : 'and the trip was far from your usual';
  return `${describeDeparture(trip, digests, time)}, ${cause}. It does not count until you decide.`;
}
