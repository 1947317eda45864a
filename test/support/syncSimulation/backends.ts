import { createMemoryCloud } from '../../../dev/standIns/memoryCloud';
import { createSimulatedSyncStore } from '../../../dev/standIns/simulatedSyncStore';
import { createIosSyncStore } from '../../../platform/cloudKit/iosSyncStore';
import { createCloudKitServer, createFakeCloudKit } from '../fakeCloudKit';

/** Small, so that a few records already need several requests. */
const MAX_RECORDS_PER_REQUEST = 3;

export function createMemoryBackend() {
  const cloud = createMemoryCloud();
  cloud.setState({ pageSize: MAX_RECORDS_PER_REQUEST });
  return {
    createSyncStore: conditions => createSimulatedSyncStore(cloud, conditions),
    listRecords: cloud.listRecords,
    clearRecords: cloud.clearRecords,
  };
}

export function createCloudKitBackend() {
  const server = createCloudKitServer();
  server.maxPageSize = MAX_RECORDS_PER_REQUEST;
  server.maxBatchSize = MAX_RECORDS_PER_REQUEST;
  return {
    createSyncStore: conditions =>
      createIosSyncStore(createFakeCloudKit(server, conditions)),
    listRecords: server.listRecords,
    clearRecords: () => server.deleteZones(),
  };
}
