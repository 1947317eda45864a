import {
  CONFIDENCE_ODDS,
  NO_SUGGESTION_TEXT,
} from '../../../domain/advice/adviceText';
import type { Commute } from '../../../domain/advice/commute';
import {
  getRequiredTripCount,
  MIN_TRIPS_FOR_ESTIMATE,
  type Estimate,
} from '../../../domain/advice/estimate';
import { formatCount } from '../../../domain/formatCount';
import type { ConfidenceLevel } from '../../../domain/records/destination';
import { getDurationMinutes } from '../../../domain/records/trip';
import { formatClockTime, formatDuration } from '../../../domain/time/format';
import type { TimeContext } from './timeContext';

function explainEstimate(estimate: Estimate, level: ConfidenceLevel): string {
  if (estimate.source !== 'trips') {
    const origin =
      estimate.source === 'map'
        ? 'the map’s travel time between your pins'
        : 'the time you typed';
    return `That is ${origin}. Your own trips take over once you have recorded ${MIN_TRIPS_FOR_ESTIMATE}.`;
  }
  const { trips, minutes } = estimate;
  const coveredCount = trips.filter(
    trip => getDurationMinutes(trip) <= minutes,
  ).length;
  const coverage = `That was enough for ${coveredCount} of your last ${trips.length} trips.`;
  const missingCount = getRequiredTripCount(level) - trips.length;
  return missingCount > 0
    ? `${coverage} Leeway needs ${formatCount(missingCount, 'more trip')} to promise ${CONFIDENCE_ODDS[level]} on time.`
    : `${coverage} Expect to be on time on about ${CONFIDENCE_ODDS[level]} trips.`;
}

export function explainLeaveTime(
  { destination, estimate, targetAt }: Commute,
  time: TimeContext,
): string {
  if (!estimate) {
    return NO_SUGGESTION_TEXT;
  }
  const { name, arriveEarlyMin, confidenceLevel } = destination;
  const margin =
    arriveEarlyMin > 0 ? `, with ${arriveEarlyMin} min to spare` : '';
  const allowance = `Leeway allows ${formatDuration(estimate.minutes)} to reach ${name} by ${formatClockTime(targetAt, time)}${margin}.`;
  return `${allowance} ${explainEstimate(estimate, confidenceLevel)}`;
}
