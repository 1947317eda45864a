import { secondsInMinute } from 'date-fns/constants';
import { invariant } from 'es-toolkit/util/invariant';
import type { RouteEstimator } from '../../src/services/routeEstimator';
import NativeLeewayRouting from '../specs/NativeLeewayRouting';

export function createIosRouteEstimator(
  nativeModule = NativeLeewayRouting,
): RouteEstimator {
  invariant(nativeModule, 'Native module LeewayRouting is not registered.');
  return {
    async estimate(origin, destination, travelMode) {
      const travelSeconds = await nativeModule.getTravelSeconds(
        origin.lat,
        origin.lng,
        destination.lat,
        destination.lng,
        travelMode,
      );
      return travelSeconds / secondsInMinute;
    },
  };
}
