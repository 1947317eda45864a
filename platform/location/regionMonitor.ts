import { Platform } from 'react-native';
import type { RegionMonitor } from '../../src/services/regionMonitor';
import NativeLeewayRegions from '../specs/NativeLeewayRegions';

export const regionMonitor: RegionMonitor = {
  maxRegionCount: Platform.OS === 'ios' ? 20 : 100,
  setRegions: regions =>
    NativeLeewayRegions.setRegions(JSON.stringify(regions)),
  readCrossings: async () =>
    JSON.parse(await NativeLeewayRegions.readCrossings()),
  removeCrossings: ids => NativeLeewayRegions.removeCrossings(ids),
  subscribe(listener) {
    const subscription = NativeLeewayRegions.onCrossingStored(() => listener());
    return () => subscription.remove();
  },
};
