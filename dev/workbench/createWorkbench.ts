import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import type { ColorScheme } from '../../src/theme/palette';
import { createBrowserPhone, type BrowserPhone } from '../phone/browserPhone';
import { persistState } from '../phone/persistState';
import { createOffsetClock } from '../standIns/offsetClock';
import { createPersistentCloud } from '../standIns/persistentCloud';

export interface WorkbenchOptions {
  colorScheme: ColorScheme | 'system';
  textScale: number;
  isAppOpen: boolean;
  showsSecondPhone: boolean;
  /** Withholds the services that an Android build without a maps key lacks. */
  isAndroid: boolean;
}

function setAppOpen({ app }: BrowserPhone, isOpen: boolean): Promise<unknown> {
  return isOpen ? app.launch() : app.terminate();
}

/** Two simulated phones that share a clock and a platform account. */
export function createWorkbench() {
  const clock = createOffsetClock(() => Date.now());
  const options = createStore<WorkbenchOptions>(() => ({
    colorScheme: 'system',
    textScale: 1,
    isAppOpen: true,
    showsSecondPhone: false,
    isAndroid: false,
  }));
  persistState('clock', clock.state);
  persistState('options', options);
  options.setState({ isAppOpen: true });

  const cloud = createPersistentCloud(createAsyncStorage('leeway-cloud'));
  const phone = createBrowserPhone('leeway', clock, cloud);
  const secondPhone = createBrowserPhone('leeway-second', clock, cloud);
  const { syncStore, routeEstimator, PinMap } = phone.services;

  function applyPlatform(): void {
    Object.assign(
      phone.services,
      options.getState().isAndroid
        ? { syncStore: null, routeEstimator: null, PinMap: null }
        : { syncStore, routeEstimator, PinMap },
    );
  }

  options.subscribe((current, previous) => {
    if (current.isAndroid !== previous.isAndroid) {
      applyPlatform();
      phone.app.terminate();
    }
    if (
      current.isAppOpen !== previous.isAppOpen ||
      current.isAndroid !== previous.isAndroid
    ) {
      setAppOpen(phone, current.isAppOpen);
    }
    if (current.showsSecondPhone !== previous.showsSecondPhone) {
      setAppOpen(secondPhone, current.showsSecondPhone);
    }
  });
  applyPlatform();
  setAppOpen(phone, true);
  setAppOpen(secondPhone, options.getState().showsSecondPhone);

  return { clock, options, phone, secondPhone };
}

export type Workbench = ReturnType<typeof createWorkbench>;
