import { createStore } from 'zustand/vanilla';
import { getDistanceMeters } from '../../src/domain/location/distance';
import type { Region, RegionCrossing } from '../../src/domain/location/region';
import type { Coordinate } from '../../src/domain/records/pin';
import {
  createRecordId,
  ID_RANDOM_BYTE_COUNT,
} from '../../src/domain/records/recordId';
import type { RegionMonitor } from '../../src/services/regionMonitor';
import type { Services } from '../../src/services/services';

const IOS_MAX_REGION_COUNT = 20;

interface RegionMonitorState {
  regions: Region[];
  crossings: RegionCrossing[];
}

export function createMemoryRegionMonitor({
  clock,
  getRandomBytes,
}: Pick<Services, 'clock' | 'getRandomBytes'>) {
  const state = createStore<RegionMonitorState>(() => ({
    regions: [],
    crossings: [],
  }));

  /** Stores a crossing for every monitored region that contains `coordinate`. */
  function storeCrossings(
    coordinate: Coordinate,
    transition: RegionCrossing['transition'],
  ): void {
    const { regions, crossings } = state.getState();
    const at = clock.now();
    const newCrossings = regions
      .filter(region => getDistanceMeters(region, coordinate) <= region.radiusM)
      .map(region => ({
        id: createRecordId(at, getRandomBytes(ID_RANDOM_BYTE_COUNT)),
        regionId: region.id,
        transition,
        at,
      }));
    state.setState({ crossings: [...crossings, ...newCrossings] });
  }

  const regionMonitor: RegionMonitor = {
    maxRegionCount: IOS_MAX_REGION_COUNT,
    async setRegions(regions) {
      if (regions.length > IOS_MAX_REGION_COUNT) {
        throw new RangeError(
          `${regions.length} regions exceed the limit of ${IOS_MAX_REGION_COUNT}`,
        );
      }
      state.setState({ regions });
    },
    readCrossings: async () => state.getState().crossings,
    removeCrossings: async ids =>
      state.setState(({ crossings }) => ({
        crossings: crossings.filter(({ id }) => !ids.includes(id)),
      })),
    subscribe: listener =>
      state.subscribe((current, previous) => {
        if (current.crossings.length > previous.crossings.length) {
          listener();
        }
      }),
  };
  return { ...regionMonitor, state, storeCrossings };
}
