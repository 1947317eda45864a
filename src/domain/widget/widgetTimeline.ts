import { range } from 'es-toolkit/math/range';
import {
  COMMUTE_EXPIRY_MS,
  DUE_SOON_MS,
  getCompletedDate,
  getDueAt,
  iterateCommutes,
  rankNextCommutes,
  type Commute,
} from '../advice/commute';
import type { DestinationDigest } from '../records/digest';
import { addDays, type LocalDate } from '../time/calendar';
import { toInstant, type TimeZone } from '../time/timeZone';
import { DAY_MS, floorToMinute, MINUTE_MS, type Instant } from '../time/units';

/** Two full weeks, also when the first commute is yesterday's. */
const TIMELINE_DAY_COUNT = 16;
/** The wording of a commute's day changes only this close to its date. */
const RELATIVE_DATE_DAY_COUNT = 7;

/** An interval in which neither the commute nor the wording of its day changes. */
interface TimelineInterval {
  startsAt: Instant;
  commute: Commute;
  /** False while a Leave is too early to count as this commute. */
  canStartCommute: boolean;
}

export interface Timeline {
  intervals: TimelineInterval[];
  endsAt: Instant;
}

function canStartCommute(
  { destination, date }: Commute,
  departAt: Instant,
  timeZone: TimeZone,
): boolean {
  const utcOffsetMin = timeZone.getOffsetMinutes(departAt);
  return getCompletedDate(destination, { departAt, utcOffsetMin }) === date;
}

/** Binary search, to the minute, over the day before the target. */
function findEarliestDeparture(commute: Commute, timeZone: TimeZone): Instant {
  let lowerBound = commute.targetAt - DAY_MS;
  let upperBound = commute.targetAt;
  while (upperBound - lowerBound >= 2 * MINUTE_MS) {
    const midpoint = floorToMinute((lowerBound + upperBound) / 2);
    if (canStartCommute(commute, midpoint, timeZone)) {
      upperBound = midpoint;
    } else {
      lowerBound = midpoint;
    }
  }
  return upperBound;
}

function listCommutesUntil(
  digest: DestinationDigest,
  startsAt: Instant,
  endDate: LocalDate,
  timeZone: TimeZone,
): Commute[] {
  const commutes: Commute[] = [];
  for (const commute of iterateCommutes(digest, startsAt, timeZone)) {
    if (commute.date > endDate) {
      break;
    }
    commutes.push(commute);
  }
  return commutes;
}

/** The instants at which `rankNextCommutes` can reorder `commute`. */
function listRankingBoundaries(commute: Commute): Instant[] {
  return [getDueAt(commute) - DUE_SOON_MS, commute.targetAt];
}

/**
 * The commute due next among `digests`, from the start of `today` until two
 * weeks after the first one, so a pause uses up none. Null without destinations.
 */
export function buildTimeline(
  digests: readonly DestinationDigest[],
  today: LocalDate,
  timeZone: TimeZone,
): Timeline | null {
  const getMidnight = (date: LocalDate) =>
    toInstant({ date, time: '00:00' }, timeZone);
  const findCommuteAt = (instant: Instant) =>
    rankNextCommutes(digests, instant, timeZone)[0];

  const timelineStart = getMidnight(today);
  const firstCommute = findCommuteAt(timelineStart);
  if (!firstCommute) {
    return null;
  }
  const endDate = addDays(firstCommute.date, TIMELINE_DAY_COUNT);
  const endsAt = getMidnight(endDate);
  const commutes = digests.flatMap(digest =>
    listCommutesUntil(digest, timelineStart, endDate, timeZone),
  );
  const boundaries = new Set([
    timelineStart,
    ...range(-RELATIVE_DATE_DAY_COUNT, TIMELINE_DAY_COUNT).map(dayOffset =>
      getMidnight(addDays(firstCommute.date, dayOffset)),
    ),
    ...commutes.map(commute => findEarliestDeparture(commute, timeZone)),
    ...commutes.map(commute => commute.targetAt + COMMUTE_EXPIRY_MS),
    ...(digests.length > 1 ? commutes.flatMap(listRankingBoundaries) : []),
  ]);
  const intervals = [...boundaries]
    .filter(instant => instant >= timelineStart && instant < endsAt)
    .sort((left, right) => left - right)
    .map(startsAt => {
      const commute = findCommuteAt(startsAt) ?? firstCommute;
      return {
        startsAt,
        commute,
        canStartCommute: canStartCommute(commute, startsAt, timeZone),
      };
    });
  return { intervals, endsAt };
}
