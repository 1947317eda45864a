import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Clock } from '../../src/services/clock';
import { browserFiles } from '../standIns/browser/browserFiles';
import { browserPickers } from '../standIns/browser/browserPickers';
import { DrawnMap } from '../standIns/browser/drawnMap/DrawnMap';
import { createConditions } from '../standIns/conditions';
import type { Cloud } from '../standIns/simulatedSyncStore';
import { createPlaceholderAdSlot } from '../standIns/placeholderAdSlot';
import { persistState } from './persistState';
import { createSimulatedPhone } from './simulatedPhone';

export function createBrowserPhone(name: string, clock: Clock, cloud: Cloud) {
  const conditions = createConditions();
  const adSlot = createPlaceholderAdSlot(conditions);
  const phone = createSimulatedPhone(
    {
      recordStorage: createAsyncStorage(`${name}-records`),
      deviceStorage: createAsyncStorage(`${name}-device`),
      clock,
      pickers: browserPickers,
      files: browserFiles,
      PinMap: DrawnMap,
      adSlot,
      getRandomBytes: byteCount =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
      logError(operation, error) {
        // Failures are expected while the panel simulates a full storage.
        const log = conditions.getState().isStorageFull
          ? console.info
          : console.error;
        log(operation, error);
      },
    },
    conditions,
    cloud,
  );

  persistState(`${name}/conditions`, conditions);
  persistState(`${name}/ads`, adSlot.state);
  persistState(`${name}/notifier`, phone.notifier.state);
  persistState(`${name}/widget`, phone.widgetHost.state);
  persistState(`${name}/location`, phone.location.state);
  persistState(`${name}/regions`, phone.regionMonitor.state);

  // On a phone, returning from the system settings foregrounds the app.
  const refreshApp = () => phone.app.state.getState().runtime?.refresh();
  phone.location.state.subscribe(refreshApp);
  phone.notifier.state.subscribe((current, previous) => {
    if (
      current.permission !== previous.permission ||
      current.exactAlarmPermission !== previous.exactAlarmPermission
    ) {
      refreshApp();
    }
  });

  phone.notifier.deliverDueNotifications();
  setInterval(phone.notifier.deliverDueNotifications, SECOND_MS);
  return { ...phone, adSlot };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;
