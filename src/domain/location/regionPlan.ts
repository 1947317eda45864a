import { rankNextCommutes } from '../advice/commute';
import {
  MIN_GEOFENCE_RADIUS_M,
  type Destination,
} from '../records/destination';
import type { DestinationDigest } from '../records/digest';
import type { TimeZone } from '../time/timeZone';
import type { Instant } from '../time/units';
import { getDistanceMeters } from './distance';
import type { Region } from './region';

/** Two position fixes taken in one building differ by tens of meters. */
const MAX_SHARED_DISTANCE_M = MIN_GEOFENCE_RADIUS_M;

const PIN_FIELDS = ['originPin', 'destPin'] as const;
export type PinField = (typeof PIN_FIELDS)[number];

export interface PinRegion extends Region {
  /** The destinations whose origin pin, or destination pin, is in the region. */
  destinationIds: Record<PinField, string[]>;
}

export interface RegionPlan {
  regions: Region[];
  /** Destinations with a pin that `maxRegionCount` leaves unmonitored. */
  omittedDestinations: Destination[];
}

interface RegionPlanOptions {
  maxRegionCount: number;
  /** Destinations with a trip in progress. They rank before all others. */
  priorityIds: readonly string[];
  now: Instant;
  timeZone: TimeZone;
}

export function hasAnyPin({ destination }: DestinationDigest): boolean {
  return PIN_FIELDS.some(field => destination[field] !== null);
}

/**
 * Merges nearby pins into one region, with the largest of their radii. The
 * first pin gives the center and the id, so neither depends on the time.
 */
export function groupPinsIntoRegions(
  digests: readonly DestinationDigest[],
): PinRegion[] {
  const regions: PinRegion[] = [];
  for (const { destination } of digests) {
    for (const field of PIN_FIELDS) {
      const pin = destination[field];
      if (!pin) {
        continue;
      }
      let region = regions.find(
        other => getDistanceMeters(other, pin) <= MAX_SHARED_DISTANCE_M,
      );
      if (!region) {
        region = {
          id: `${destination.id}:${field}`,
          lat: pin.lat,
          lng: pin.lng,
          radiusM: destination.geofenceRadiusM,
          destinationIds: { originPin: [], destPin: [] },
        };
        regions.push(region);
      }
      region.radiusM = Math.max(region.radiusM, destination.geofenceRadiusM);
      region.destinationIds[field].push(destination.id);
    }
  }
  return regions;
}

export function findPinRegion(
  regions: readonly PinRegion[],
  destinationId: string,
  field: PinField,
): PinRegion | undefined {
  return regions.find(region =>
    region.destinationIds[field].includes(destinationId),
  );
}

/** Selects the regions to monitor, for the soonest commutes first. */
export function planRegions(
  digests: readonly DestinationDigest[],
  { maxRegionCount, priorityIds, now, timeZone }: RegionPlanOptions,
): RegionPlan {
  const pinRegions = groupPinsIntoRegions(digests);
  const destinations = rankNextCommutes(
    digests.filter(hasAnyPin),
    now,
    timeZone,
  ).map(commute => commute.destination);
  const rankedDestinations = [
    ...destinations.filter(({ id }) => priorityIds.includes(id)),
    ...destinations.filter(({ id }) => !priorityIds.includes(id)),
  ];

  let selectedRegions = new Set<PinRegion>();
  const omittedDestinations: Destination[] = [];
  for (const destination of rankedDestinations) {
    const requiredRegions = PIN_FIELDS.flatMap(
      field => findPinRegion(pinRegions, destination.id, field) ?? [],
    );
    const extendedRegions = new Set([...selectedRegions, ...requiredRegions]);
    if (extendedRegions.size <= maxRegionCount) {
      selectedRegions = extendedRegions;
    } else {
      omittedDestinations.push(destination);
    }
  }
  const regions = pinRegions
    .filter(region => selectedRegions.has(region))
    .map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
  return { regions, omittedDestinations };
}
