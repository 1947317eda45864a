import type { Option } from '../../../components/rows/OptionList';
import { CONFIDENCE_ODDS } from '../../../domain/advice/adviceText';
import { getNextCommute } from '../../../domain/advice/commute';
import { listCountedTrips } from '../../../domain/advice/countedTrips';
import { getRequiredTripCount } from '../../../domain/advice/estimate';
import { formatCount } from '../../../domain/formatCount';
import {
  CONFIDENCE_LEVELS,
  createDestinationRecord,
  type ConfidenceLevel,
} from '../../../domain/records/destination';
import type { DestinationDigest } from '../../../domain/records/digest';
import {
  formatClockTime,
  type TimeSettings,
} from '../../../domain/time/format';
import type { Instant } from '../../../domain/time/units';
import { hasSameRoute } from '../../../store/actions/destinationActions';
import {
  destinationInputSchema,
  type DestinationFormValues,
} from './destinationForm';

const previewSchema = destinationInputSchema.omit({ name: true });

/** The digest as it would be after Save. Null while a value is invalid. */
function createPreviewDigest(
  values: DestinationFormValues,
  digest: DestinationDigest | undefined,
  now: Instant,
): DestinationDigest | null {
  const { data } = previewSchema.safeParse(values);
  if (!data) {
    return null;
  }
  const fields = { ...data, name: values.name };
  if (!digest) {
    const destination = createDestinationRecord('', fields, now);
    return { destination, tripCount: 0, recentTrips: [] };
  }
  const stored = digest.destination;
  const mapEtaMin = hasSameRoute(stored, fields) ? stored.mapEtaMin : null;
  return { ...digest, destination: { ...stored, ...fields, mapEtaMin } };
}

function describeLevel(
  digest: DestinationDigest,
  confidenceLevel: ConfidenceLevel,
  now: Instant,
  settings: TimeSettings,
): string {
  const { leaveAt } = getNextCommute(
    { ...digest, destination: { ...digest.destination, confidenceLevel } },
    now,
    settings.timeZone,
  );
  const missingCount =
    getRequiredTripCount(confidenceLevel) - listCountedTrips(digest).length;
  return [
    leaveAt !== null && `Leave at ${formatClockTime(leaveAt, settings)}`,
    missingCount > 0 && `Needs ${formatCount(missingCount, 'more trip')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function listConfidenceOptions(
  values: DestinationFormValues,
  digest: DestinationDigest | undefined,
  now: Instant,
  settings: TimeSettings,
): Option<ConfidenceLevel>[] {
  const preview = createPreviewDigest(values, digest, now);
  return CONFIDENCE_LEVELS.map(level => ({
    value: level,
    title: `On time ${CONFIDENCE_ODDS[level]}`,
    description: preview
      ? describeLevel(preview, level, now, settings)
      : undefined,
  }));
}
