import type { ConfidenceLevel } from '../records/destination';
import { estimateMinutes, EXTENDED_WINDOW_SIZE } from './estimate';

export interface Prediction {
  estimatedMinutes: number;
  actualMinutes: number;
}

/**
 * Estimates each trip from the trips before it. `durations` and the result are
 * newest first; the three oldest trips have no prediction.
 */
export function replayEstimates(
  durations: readonly number[],
  level: ConfidenceLevel,
): Prediction[] {
  return durations.flatMap((actualMinutes, index) => {
    const earlier = durations.slice(
      index + 1,
      index + 1 + EXTENDED_WINDOW_SIZE,
    );
    const estimatedMinutes = estimateMinutes(earlier, level);
    return estimatedMinutes === null
      ? []
      : [{ estimatedMinutes, actualMinutes }];
  });
}
