import { invariant } from 'es-toolkit/util/invariant';
import type { WidgetHost } from '../../src/services/widgetHost';
import NativeLeewayWidget from '../specs/NativeLeewayWidget';

export function createIosWidgetHost(
  nativeModule = NativeLeewayWidget,
): WidgetHost {
  invariant(nativeModule, 'Native module LeewayWidget is not registered.');
  return {
    publishSnapshot: snapshot =>
      nativeModule.publishSnapshot(JSON.stringify(snapshot)),
    readRequests: () => nativeModule.readRequests(),
    removeRequests: keys => nativeModule.removeRequests(keys),
    subscribe(listener) {
      const subscription = nativeModule.onRequestQueued(() => listener());
      return () => subscription.remove();
    },
  };
}
