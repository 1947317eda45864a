import type { StoreApi } from 'zustand/vanilla';
import type { RegionCrossing } from '../../src/domain/location/region';
import type { NotificationAction } from '../../src/domain/notifications/plannedNotification';
import type { Coordinate } from '../../src/domain/records/pin';
import type { HapticFeedback } from '../../src/services/haptics';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { version } from '../../package.json';
import type { Conditions } from '../standIns/conditions';
import { createListNotifier } from '../standIns/listNotifier';
import { createMemoryRegionMonitor } from '../standIns/memoryRegionMonitor';
import {
  createSimulatedSyncStore,
  type Cloud,
} from '../standIns/simulatedSyncStore';
import { createMemoryWidgetHost } from '../standIns/memoryWidgetHost';
import { createSimulatedLocation } from '../standIns/simulatedLocation';
import { createStraightLineEstimator } from '../standIns/straightLineEstimator';
import { createAppProcess } from './appProcess';

/** What differs between the browser and Jest. Other services may be replaced too. */
export type HostServices = Partial<Services> &
  Pick<
    Services,
    | 'recordStorage'
    | 'deviceStorage'
    | 'clock'
    | 'pickers'
    | 'files'
    | 'getRandomBytes'
    | 'logError'
  >;

function rejectWritesWhenFull(
  storage: KeyValueStorage,
  conditions: StoreApi<Conditions>,
): KeyValueStorage {
  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    removeMany: keys => storage.removeMany(keys),
    setMany: entries =>
      conditions.getState().isStorageFull
        ? Promise.reject(new Error('Storage is full'))
        : storage.setMany(entries),
  };
}

/** A phone made of stand-ins. The dev entry and the flow tests both use it. */
export function createSimulatedPhone(
  host: HostServices,
  conditions: StoreApi<Conditions>,
  cloud: Cloud,
) {
  const notifier = createListNotifier(host.clock);
  const widgetHost = createMemoryWidgetHost(host, notifier);
  const location = createSimulatedLocation();
  const regionMonitor = createMemoryRegionMonitor(host);
  const hapticLog: HapticFeedback[] = [];

  /** Read at each launch, so a replaced service applies after a restart. */
  const services: Omit<Services, 'lifecycle'> = {
    appVersion: version,
    haptics: { playFeedback: feedback => hapticLog.push(feedback) },
    notifier,
    widgetHost,
    location,
    regionMonitor,
    PinMap: null,
    routeEstimator: createStraightLineEstimator(conditions),
    syncStore: createSimulatedSyncStore(cloud, conditions),
    adSlot: null,
    ...host,
    recordStorage: rejectWritesWhenFull(host.recordStorage, conditions),
    deviceStorage: rejectWritesWhenFull(host.deviceStorage, conditions),
  };
  const app = createAppProcess(() => services);

  return {
    services,
    app,
    conditions,
    notifier,
    widgetHost,
    location,
    regionMonitor,
    hapticLog,
    pressNotificationAction(
      notificationId: string,
      action: NotificationAction,
    ): Promise<void> {
      const response = {
        notificationId,
        action,
        respondedAt: host.clock.now(),
      };
      notifier.removeNotification(notificationId);
      return app.runTask(runtime =>
        runtime.handleNotificationResponse(response),
      );
    },
    /** The system reports a crossing only with the Always permission. */
    async crossRegionsAt(
      coordinate: Coordinate,
      transition: RegionCrossing['transition'],
    ): Promise<void> {
      if (location.state.getState().permission === 'always') {
        regionMonitor.storeCrossings(coordinate, transition);
        await app.runTask(runtime => runtime.refresh());
      }
    },
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
