import { CONFIDENCE_ODDS } from '../../../domain/advice/adviceText';
import { summarizeTrips } from '../../../domain/advice/summary';
import { formatCount } from '../../../domain/formatCount';
import {
  findDefaultDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import { isOpenTrip } from '../../../domain/records/trip';
import type { LocalDate } from '../../../domain/time/calendar';
import {
  formatDate,
  formatDuration,
  formatLocalTime,
  type TimeSettings,
} from '../../../domain/time/format';
import type { BadgeContent } from '../components/BadgeList.view';
import { formatWeekdays } from '../../../domain/time/formatWeekdays';
import { listTargetExceptions } from './destinationText';

export interface DestinationRow {
  id: string;
  name: string;
  scheduleText: string;
  targetText: string;
  /** Null without a counted trip. */
  medianText: string | null;
  tripCountText: string;
  badges: BadgeContent[];
}

function listBadges(
  { destination, recentTrips }: DestinationDigest,
  isDefault: boolean,
  today: LocalDate,
): BadgeContent[] {
  const { pausedUntil, reminderOn, confidenceLevel } = destination;
  const badges: BadgeContent[] = [];
  if (recentTrips.some(isOpenTrip)) {
    badges.push({ label: 'Trip open', tone: 'success' });
  }
  if (pausedUntil !== null && pausedUntil > today) {
    const label = `Paused until ${formatDate(pausedUntil, today)}`;
    badges.push({ label, tone: 'warning' });
  }
  if (isDefault) {
    badges.push({ label: 'Default', tone: 'info' });
  }
  if (reminderOn) {
    badges.push({ label: 'Reminder', tone: 'neutral' });
  }
  if (confidenceLevel !== 80) {
    const label = `On time ${CONFIDENCE_ODDS[confidenceLevel]}`;
    badges.push({ label, tone: 'neutral' });
  }
  return badges;
}

export function createDestinationRows(
  digests: DestinationDigest[],
  today: LocalDate,
  settings: TimeSettings,
): DestinationRow[] {
  const defaultDigest = findDefaultDigest(digests);
  return digests.map(digest => {
    const { id, name, weekdays, targetArrival } = digest.destination;
    const summary = summarizeTrips(digest);
    return {
      id,
      name,
      scheduleText: [
        formatWeekdays(weekdays, settings.firstWeekday),
        ...listTargetExceptions(digest.destination, settings),
      ].join(' · '),
      targetText: formatLocalTime(targetArrival, settings.uses24HourClock),
      medianText: summary && formatDuration(summary.medianMinutes),
      tripCountText: formatCount(digest.tripCount, 'trip'),
      badges: listBadges(digest, digest === defaultDigest, today),
    };
  });
}
