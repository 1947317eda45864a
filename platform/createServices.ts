import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import notifyKit from 'react-native-notify-kit';
import type { Clock } from '../src/services/clock';
import type { Services } from '../src/services/services';
import {
  createAndroidWidgetHost,
  type AndroidWidgetHost,
} from './android/widget/widgetHost';
import { renderWidgets } from './android/widget/widgetRenderer';
import { createIosSyncStore } from './cloudKit/iosSyncStore';
import { DATABASE_NAMES } from './databaseNames';
import { appLifecycle } from './device/appLifecycle';
import { createClock } from './device/clock';
import { haptics } from './device/haptics';
import { getRandomBytes } from './device/randomBytes';
import { fileExchange } from './files/fileExchange';
import { createIosRouteEstimator } from './ios/routeEstimator';
import { createIosWidgetHost } from './ios/widgetHost';
import { createLocationProvider } from './location/locationProvider';
import { PinMap } from './location/PinMap';
import { regionMonitor } from './location/regionMonitor';
import { createNotifier } from './notifications/notifier';
import { createPickers } from './pickers/pickers';
import NativeLeewayDevice from './specs/NativeLeewayDevice';

export interface PhoneServices extends Services {
  /** The same object as `widgetHost` on Android; null on iOS. */
  androidWidgetHost: AndroidWidgetHost | null;
}

function createIosServices() {
  return {
    widgetHost: createIosWidgetHost(),
    androidWidgetHost: null,
    routeEstimator: createIosRouteEstimator(),
    syncStore: createIosSyncStore(),
  };
}

function createAndroidServices(clock: Clock) {
  const widgetHost = createAndroidWidgetHost({
    storage: createAsyncStorage(DATABASE_NAMES.widget),
    clock,
    renderWidgets,
  });
  return {
    widgetHost,
    androidWidgetHost: widgetHost,
    routeEstimator: null,
    syncStore: null,
  };
}

export function createServices(): PhoneServices {
  const clock = createClock(NativeLeewayDevice);
  return {
    appVersion: NativeLeewayDevice.getAppVersion(),
    recordStorage: createAsyncStorage(DATABASE_NAMES.records),
    deviceStorage: createAsyncStorage(DATABASE_NAMES.device),
    clock,
    lifecycle: appLifecycle,
    haptics,
    pickers: createPickers(clock),
    notifier: createNotifier(notifyKit, clock),
    location: createLocationProvider(),
    regionMonitor,
    files: fileExchange,
    PinMap: NativeLeewayDevice.isMapAvailable() ? PinMap : null,
    adSlot: null,
    getRandomBytes,
    logError: (operation, error) => console.error(`${operation} failed`, error),
    ...(Platform.OS === 'ios'
      ? createIosServices()
      : createAndroidServices(clock)),
  };
}
