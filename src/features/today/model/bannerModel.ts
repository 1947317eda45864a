import {
  formatCountdown,
  formatEstimateSource,
  formatLateOutlook,
  formatMapEstimateAge,
} from '../../../domain/advice/adviceText';
import type { ArrivalOutlook } from '../../../domain/advice/arrivalOutlook';
import { getDueDate, type Commute } from '../../../domain/advice/commute';
import { listCountedTrips } from '../../../domain/advice/countedTrips';
import type { DestinationDigest } from '../../../domain/records/digest';
import type { OpenTrip, TripSource } from '../../../domain/records/trip';
import {
  formatClockTime,
  formatDatePhrase,
  formatDuration,
  formatTimeAndDay,
} from '../../../domain/time/format';
import { HOUR_MS, type Instant } from '../../../domain/time/units';
import { isForgottenTrip } from '../../../domain/trips/tripState';
import type { TimeContext } from './timeContext';

/** A leave time on a later day gets a countdown only this close to it. */
const COUNTDOWN_HORIZON_MS = 12 * HOUR_MS;

const SOURCE_SUFFIXES: Record<TripSource, string> = {
  manual: '',
  edited: '',
  widget: ' · from the widget',
  detected: ' · detected',
};

export interface SuggestionBanner {
  kind: 'suggestion';
  caption: string;
  leaveTime: string;
  countdown: string | null;
  isDue: boolean;
  sourceLabel: string;
  footnote: string | null;
}

export interface ProgressBanner {
  kind: 'progress';
  recordedCount: number;
}

export interface TripBanner {
  kind: 'trip';
  caption: string;
  departAt: Instant;
  departureText: string;
  outlookText: string | null;
  isLate: boolean;
}

export type BannerModel = SuggestionBanner | ProgressBanner | TripBanner;

export function createIdleBanner(
  digest: DestinationDigest,
  commute: Commute,
  time: TimeContext,
): SuggestionBanner | ProgressBanner {
  const { estimate, leaveAt } = commute;
  if (estimate === null || leaveAt === null) {
    return { kind: 'progress', recordedCount: listCountedTrips(digest).length };
  }
  const dueDate = getDueDate(commute, time.timeZone);
  const hasCountdown =
    dueDate <= time.today || leaveAt - time.now <= COUNTDOWN_HORIZON_MS;
  const { mapEtaFetchedAt } = digest.destination;
  return {
    kind: 'suggestion',
    caption:
      dueDate < time.today
        ? 'Leave at'
        : `Leave ${formatDatePhrase(dueDate, time.today)} at`,
    leaveTime: formatClockTime(leaveAt, time),
    countdown: hasCountdown ? formatCountdown(leaveAt, time.now) : null,
    isDue: time.now >= leaveAt,
    sourceLabel: formatEstimateSource(estimate),
    footnote:
      estimate.source === 'map' && mapEtaFetchedAt !== null
        ? formatMapEstimateAge(mapEtaFetchedAt, time.today, time)
        : formatLateOutlook(commute, time.now),
  };
}

function formatSpareMinutes(spareMinutes: number): string {
  if (spareMinutes === 0) {
    return 'on time';
  }
  return `${formatDuration(Math.abs(spareMinutes))} ${spareMinutes > 0 ? 'early' : 'late'}`;
}

function formatOutlook(
  { expectedAt, spareMinutes }: ArrivalOutlook,
  time: TimeContext,
): string | null {
  if (expectedAt !== null) {
    const expectedText = `Expected ${formatClockTime(expectedAt, time)}`;
    return spareMinutes === null
      ? expectedText
      : `${expectedText} · ${formatSpareMinutes(spareMinutes)}`;
  }
  if (spareMinutes === null) {
    return null;
  }
  const duration = formatDuration(Math.abs(spareMinutes));
  return `${duration} ${spareMinutes >= 0 ? 'until' : 'past'} your target`;
}

export function createTripBanner(
  digest: DestinationDigest,
  trip: OpenTrip,
  outlook: ArrivalOutlook,
  time: TimeContext,
): TripBanner {
  return {
    kind: 'trip',
    caption: `On the way to ${digest.destination.name}`,
    departAt: trip.departAt,
    departureText: `Left at ${formatTimeAndDay(trip.departAt, time.today, time)}${SOURCE_SUFFIXES[trip.source]}`,
    outlookText: isForgottenTrip(trip, time.now)
      ? null
      : formatOutlook(outlook, time),
    isLate: (outlook.spareMinutes ?? 0) < 0,
  };
}
