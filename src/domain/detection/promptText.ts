import { findDigest, type DestinationDigest } from '../records/digest';
import { formatClockTime, type TimeSettings } from '../time/format';
import { CANDIDATE_EXPIRY_MS, type DetectionCandidate } from './candidate';

/** The text of a candidate, in its notification and on Today. */
export function formatPrompt(
  { kind, destinationId, at }: DetectionCandidate,
  digests: readonly DestinationDigest[],
  settings: TimeSettings,
): { title: string; body: string } {
  const name = findDigest(digests, destinationId)?.destination.name;
  const time = formatClockTime(at, settings);
  const deadline = formatClockTime(at + CANDIDATE_EXPIRY_MS, settings);
  return kind === 'arrive'
    ? {
        title: `Arrived at ${name}? ${time}`,
        body: `The trip is recorded only if you save it by ${deadline}.`,
      }
    : {
        title: `Left for ${name}? ${time}`,
        body: `The trip starts only if you save it by ${deadline}.`,
      };
}
