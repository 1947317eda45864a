import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { DestinationDigest } from '../domain/records/digest';
import type { LocalDate } from '../domain/time/calendar';
import type { TimeSettings } from '../domain/time/format';
import { toLocalDateTime } from '../domain/time/timeZone';
import { floorToMinute, type Instant } from '../domain/time/units';
import type { Services } from '../services/services';
import { localStateSchema, type LocalState } from './local/localState';
import {
  INITIAL_LOCATION_STATUS,
  type LocationStatus,
} from './location/locationStatus';
import {
  INITIAL_NOTIFICATION_STATUS,
  type NotificationStatus,
} from './notifications/notificationStatus';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './sync/syncStatus';

type LoadStatus = 'loading' | 'ready' | 'newerFormat' | 'unreadable';

export interface AppState {
  loadStatus: LoadStatus;
  /** Live destinations in order of creation. */
  digests: DestinationDigest[];
  deletedDigests: DestinationDigest[];
  local: LocalState;
  /** Increments whenever stored trips change, so that history reloads. */
  tripRevision: number;
  quarantineCount: number;
  /** True while a committed journal could not be checkpointed. */
  hasCheckpointError: boolean;
  timeSettings: TimeSettings;
  /** Advances only in the foreground and on refresh. */
  currentMinute: Instant;
  isForeground: boolean;
  notificationStatus: NotificationStatus;
  locationStatus: LocationStatus;
  syncStatus: SyncStatus;
}

export function createInitialState({ clock, lifecycle }: Services): AppState {
  return {
    loadStatus: 'loading',
    digests: [],
    deletedDigests: [],
    local: localStateSchema.parse({}),
    tripRevision: 0,
    quarantineCount: 0,
    hasCheckpointError: false,
    timeSettings: clock.getTimeSettings(),
    currentMinute: floorToMinute(clock.now()),
    isForeground: lifecycle.isForeground(),
    notificationStatus: INITIAL_NOTIFICATION_STATUS,
    locationStatus: INITIAL_LOCATION_STATUS,
    syncStatus: INITIAL_SYNC_STATUS,
  };
}

export function selectToday({
  currentMinute,
  timeSettings,
}: AppState): LocalDate {
  return toLocalDateTime(currentMinute, timeSettings.timeZone).date;
}

/** Where `allDigests` repeats a destination, the first occurrence is kept. */
export function organizeDigests(
  allDigests: DestinationDigest[],
): Pick<AppState, 'digests' | 'deletedDigests'> {
  const sortedDigests = sortBy(
    uniqBy(allDigests, digest => digest.destination.id),
    [digest => digest.destination.createdAt, digest => digest.destination.id],
  );
  const [deletedDigests, digests] = partition(
    sortedDigests,
    digest => digest.destination.deleted,
  );
  return { digests, deletedDigests };
}
