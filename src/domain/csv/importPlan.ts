import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Destination } from '../records/destination';
import type { LocalTime } from '../time/calendar';
import { sortOldestFirst, type CsvTrip } from './csvTrip';
import type { ImportAnalysis } from './importAnalysis';
import { suggestTargetArrival, suggestWeekdays } from './scheduleSuggestion';
import { getNameKey } from './textCell';

const DEFAULT_DESTINATION_NAME = 'Commute';

type NewDestination = Pick<Destination, 'name' | 'targetArrival'>;

/** The destination of the rows that name none. */
export type DestinationChoice = { destinationId: string } | NewDestination;

export interface ImportGroup extends Pick<
  Destination,
  'name' | 'targetArrival' | 'weekdays'
> {
  /** Null when the import creates the destination. */
  destinationId: string | null;
  /** Oldest first, and not empty. */
  trips: CsvTrip[];
}

export interface ImportPlan {
  groups: ImportGroup[];
  tripCount: number;
  duplicateCount: number;
}

function findByName(
  destinations: Destination[],
  name: string,
): Destination | undefined {
  const nameKey = getNameKey(name);
  return (
    destinations.find(destination => destination.name === name) ??
    destinations.find(destination => getNameKey(destination.name) === nameKey)
  );
}

export function suggestNewDestination(
  analysis: ImportAnalysis,
): NewDestination {
  return {
    name: DEFAULT_DESTINATION_NAME,
    targetArrival: suggestTargetArrival(analysis.unnamedTrips),
  };
}

/**
 * Prefers the destination that already has most of the unnamed trips, so that
 * a repeated import adds nothing, and then the default destination.
 */
export function suggestDestinationId(
  { storedUnnamedTrips }: ImportAnalysis,
  destinations: Destination[],
): string | undefined {
  return maxBy(
    [...destinations.filter(({ isDefault }) => isDefault), ...destinations],
    ({ id }) => storedUnnamedTrips.get(id)?.size ?? 0,
  )?.id;
}

function createExistingGroup(
  { id, name, targetArrival, weekdays }: Destination,
  trips: CsvTrip[],
): ImportGroup {
  return { destinationId: id, name, targetArrival, weekdays, trips };
}

function createNewGroup(
  name: string,
  trips: CsvTrip[],
  targetArrival: LocalTime = suggestTargetArrival(trips),
): ImportGroup {
  const weekdays = suggestWeekdays(trips, targetArrival);
  return { destinationId: null, name, targetArrival, weekdays, trips };
}

function createUnnamedGroup(
  analysis: ImportAnalysis,
  destinations: Destination[],
  choice: DestinationChoice | undefined,
): ImportGroup {
  const { unnamedTrips, storedUnnamedTrips } = analysis;
  const isNew = choice !== undefined && 'name' in choice;
  const destinationId = isNew
    ? findByName(destinations, choice.name)?.id
    : (choice?.destinationId ?? suggestDestinationId(analysis, destinations));
  const destination = destinations.find(({ id }) => id === destinationId);
  if (!destination) {
    const { name, targetArrival } = isNew
      ? choice
      : suggestNewDestination(analysis);
    return createNewGroup(name, unnamedTrips, targetArrival);
  }
  const storedTrips = storedUnnamedTrips.get(destination.id);
  return createExistingGroup(
    destination,
    unnamedTrips.filter(trip => !storedTrips?.has(trip)),
  );
}

/** Joins the groups of one destination, under its most frequent spelling. */
function mergeGroups(groups: ImportGroup[]): ImportGroup[] {
  const groupsByKey = new Map<string, ImportGroup>();
  const largestFirst = groups
    .filter(({ trips }) => trips.length > 0)
    .sort((left, right) => right.trips.length - left.trips.length);
  for (const group of largestFirst) {
    const key = group.destinationId ?? getNameKey(group.name);
    const larger = groupsByKey.get(key);
    groupsByKey.set(
      key,
      larger
        ? {
            ...larger,
            trips: sortOldestFirst([...larger.trips, ...group.trips]),
          }
        : group,
    );
  }
  return [...groupsByKey.values()];
}

/** Without `choice`, unnamed trips go to the suggested destination. */
export function planImport(
  analysis: ImportAnalysis,
  destinations: Destination[],
  choice?: DestinationChoice,
): ImportPlan {
  const groups = [...analysis.namedTrips].map(([name, trips]) => {
    const destination = findByName(destinations, name);
    return destination
      ? createExistingGroup(destination, trips)
      : createNewGroup(name, trips);
  });
  if (analysis.unnamedTrips.length > 0) {
    groups.push(createUnnamedGroup(analysis, destinations, choice));
  }
  const tripCount = sumBy(groups, ({ trips }) => trips.length);
  return {
    groups: mergeGroups(groups),
    tripCount,
    duplicateCount: analysis.rowCount - tripCount,
  };
}
