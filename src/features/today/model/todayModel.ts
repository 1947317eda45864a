import { getArrivalOutlook } from '../../../domain/advice/arrivalOutlook';
import {
  findUnscheduledCommute,
  getNextCommute,
  rankNextCommutes,
  type Commute,
} from '../../../domain/advice/commute';
import { isPaused } from '../../../domain/advice/schedule';
import {
  findDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import { formatClockTime, formatDatePhrase } from '../../../domain/time/format';
import { findActiveTrip } from '../../../domain/trips/tripState';
import {
  createIdleBanner,
  createTripBanner,
  type BannerModel,
} from './bannerModel';
import type { TimeContext } from './timeContext';

export interface TodayModel {
  digest: DestinationDigest;
  nextCommute: Commute;
  banner: BannerModel;
  targetText: string;
  /** Explains a day off, a pause or a one-day target. */
  scheduleNote: string | undefined;
}

function getScheduleNote(
  digest: DestinationDigest,
  commute: Commute,
  time: TimeContext,
): string | undefined {
  const { destination } = digest;
  if (destination.dayOverrides[commute.date]?.targetArrival) {
    return 'For this day only';
  }
  if (
    isPaused(destination, time.today) &&
    !isPaused(destination, commute.date)
  ) {
    return 'Paused until then';
  }
  const unscheduled = findUnscheduledCommute(digest, time.today, time.timeZone);
  if (unscheduled && destination.dayOverrides[unscheduled.date]) {
    return 'Not going today';
  }
  return destination.arriveEarlyMin > 0
    ? `Aiming ${destination.arriveEarlyMin} min early`
    : undefined;
}

/**
 * Shows `selectedId`, else the destination of the active trip, else the commute
 * that is due next. Returns null without destinations.
 */
export function createTodayModel(
  digests: DestinationDigest[],
  selectedId: string | null,
  time: TimeContext,
): TodayModel | null {
  const { now, timeZone } = time;
  const activeTrip = findActiveTrip(digests);
  const digest =
    findDigest(digests, selectedId) ??
    findDigest(digests, activeTrip?.destinationId) ??
    findDigest(
      digests,
      rankNextCommutes(digests, now, timeZone)[0]?.destination.id,
    );
  if (!digest) {
    return null;
  }
  const nextCommute = getNextCommute(digest, now, timeZone);
  const trip =
    activeTrip?.destinationId === digest.destination.id
      ? activeTrip
      : undefined;
  const outlook = trip && getArrivalOutlook(digest, trip, now, timeZone);
  const commute = outlook?.commute ?? nextCommute;
  return {
    digest,
    nextCommute,
    banner:
      trip && outlook
        ? createTripBanner(digest, trip, outlook, time)
        : createIdleBanner(digest, commute, time),
    targetText: `${formatClockTime(commute.targetAt, time)} ${formatDatePhrase(commute.date, time.today)}`,
    scheduleNote: getScheduleNote(digest, commute, time),
  };
}
