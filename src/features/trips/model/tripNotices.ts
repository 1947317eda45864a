import type { NoticeProps } from '../../../components/Notice';
import {
  findDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import type { Trip } from '../../../domain/records/trip';
import {
  formatClockTime,
  type TimeSettings,
} from '../../../domain/time/format';

/** Says what Save will do to a trip that is open or under review. */
export function createStatusNotice(trip: Trip | null): NoticeProps | null {
  if (trip?.status === 'open') {
    return {
      tone: 'info',
      title: 'This trip is still open',
      message:
        'The arrival below is a suggestion. Check it, then save to close the trip.',
    };
  }
  if (trip?.reviewReason) {
    return {
      tone: 'info',
      title:
        trip.reviewReason === 'guessedDeparture'
          ? 'The departure is a guess'
          : 'This trip was far from your usual',
      message:
        'Check the times. It counts once you save, unless you exclude it.',
    };
  }
  return null;
}

export function createOverlapNotice(
  { destinationId, departAt, arriveAt }: Trip,
  digests: DestinationDigest[],
  settings: TimeSettings,
): NoticeProps {
  const name = findDigest(digests, destinationId)?.destination.name;
  const ending =
    arriveAt === null
      ? 'that is still open'
      : `to ${formatClockTime(arriveAt, settings)}`;
  return {
    tone: 'warning',
    title: 'Overlaps another trip',
    message: `You have a trip to ${name} from ${formatClockTime(departAt, settings)} ${ending}. You can still save this one.`,
  };
}
