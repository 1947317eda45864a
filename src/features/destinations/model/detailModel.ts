import {
  formatEstimateSource,
  formatMapEstimateAge,
} from '../../../domain/advice/adviceText';
import { getDueDate, getNextCommute } from '../../../domain/advice/commute';
import { listCountedTrips } from '../../../domain/advice/countedTrips';
import { MIN_TRIPS_FOR_ESTIMATE } from '../../../domain/advice/estimate';
import {
  getTrackRecord,
  summarizeTrips,
  type TrackRecord,
  type TripSummary,
} from '../../../domain/advice/summary';
import { formatCount } from '../../../domain/formatCount';
import type { DestinationDigest } from '../../../domain/records/digest';
import {
  formatClockTime,
  formatDate,
  formatDatePhrase,
  formatDuration,
  type TimeSettings,
} from '../../../domain/time/format';
import { toInstant, toLocalDateTime } from '../../../domain/time/timeZone';
import type { Instant } from '../../../domain/time/units';
import { createTrendChart, createWeekdayChart, type Chart } from './charts';

export interface NextCommuteText {
  caption: string;
  timeText: string;
  detail: string;
}

export interface DetailModel {
  nextCommute: NextCommuteText;
  mapEstimate: { durationText: string; ageText: string } | null;
  summary: TripSummary | null;
  trendChart: Chart | null;
  trackRecordText: string | null;
  weekdayChart: Chart | null;
  /** The date of "Start fresh from today", if it was used. */
  freshStartDateText: string | null;
  canStartFresh: boolean;
}

function describeNextCommute(
  digest: DestinationDigest,
  now: Instant,
  settings: TimeSettings,
): NextCommuteText {
  const { timeZone } = settings;
  const today = toLocalDateTime(now, timeZone).date;
  const commute = getNextCommute(digest, now, timeZone);
  const targetText = formatClockTime(commute.targetAt, settings);
  if (commute.leaveAt === null || commute.estimate === null) {
    const missingCount =
      MIN_TRIPS_FOR_ESTIMATE - listCountedTrips(digest).length;
    return {
      caption: `Be there ${formatDatePhrase(commute.date, today)} by`,
      timeText: targetText,
      detail: `A leave time needs ${formatCount(missingCount, 'more trip')}`,
    };
  }
  return {
    caption: `Leave ${formatDatePhrase(getDueDate(commute, timeZone), today)} at`,
    timeText: formatClockTime(commute.leaveAt, settings),
    detail: `${formatEstimateSource(commute.estimate)} · to arrive by ${targetText}`,
  };
}

function formatTrackRecord({ onTimeCount, tripCount }: TrackRecord): string {
  const subject = 'Leaving at the suggested time would have been';
  return tripCount === 1
    ? `${subject} ${onTimeCount === 1 ? 'on time' : 'late'} for your last trip`
    : `${subject} on time for ${onTimeCount} of your last ${tripCount} trips`;
}

export function createDetailModel(
  digest: DestinationDigest,
  now: Instant,
  settings: TimeSettings,
): DetailModel {
  const { timeZone, firstWeekday } = settings;
  const { mapEtaMin, mapEtaFetchedAt, estimateResetAt } = digest.destination;
  const today = toLocalDateTime(now, timeZone).date;
  const startOfToday = toInstant({ date: today, time: '00:00' }, timeZone);
  const trackRecord = getTrackRecord(digest);
  return {
    nextCommute: describeNextCommute(digest, now, settings),
    mapEstimate:
      mapEtaMin === null || mapEtaFetchedAt === null
        ? null
        : {
            durationText: formatDuration(mapEtaMin),
            ageText: formatMapEstimateAge(mapEtaFetchedAt, today, settings),
          },
    summary: summarizeTrips(digest),
    trendChart: createTrendChart(digest, today),
    trackRecordText: trackRecord && formatTrackRecord(trackRecord),
    weekdayChart: createWeekdayChart(digest, firstWeekday),
    freshStartDateText:
      estimateResetAt === null
        ? null
        : formatDate(toLocalDateTime(estimateResetAt, timeZone).date, today),
    canStartFresh: listCountedTrips(digest).some(
      trip => trip.departAt < startOfToday,
    ),
  };
}
