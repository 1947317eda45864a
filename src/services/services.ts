import type { ComponentType } from 'react';
import type { AdSlot } from './adSlot';
import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { FileExchange } from './fileExchange';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationProvider } from './locationProvider';
import type { Notifier } from './notifier';
import type { Pickers } from './pickers';
import type { PinMapProps } from './pinMap';
import type { RegionMonitor } from './regionMonitor';
import type { RouteEstimator } from './routeEstimator';
import type { SyncStore } from './syncStore';
import type { WidgetHost } from './widgetHost';

/** What an entry point injects. Null means that the platform lacks it. */
export interface Services {
  appVersion: string;
  /** Records and preferences. Included in system backups. */
  recordStorage: KeyValueStorage;
  /** State that is valid on this device only. Excluded from system backups. */
  deviceStorage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  pickers: Pickers;
  notifier: Notifier;
  widgetHost: WidgetHost;
  location: LocationProvider;
  regionMonitor: RegionMonitor;
  files: FileExchange;
  PinMap: ComponentType<PinMapProps> | null;
  routeEstimator: RouteEstimator | null;
  /** Null on Android, where only the system backup carries records. */
  syncStore: SyncStore | null;
  adSlot: AdSlot | null;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Writes to the local developer log. Never pass a coordinate. */
  logError(operation: string, error: unknown): void;
}
