import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  createCloudKitBackend,
  createMemoryBackend,
} from '../support/syncSimulation/backends';
import { runSimulation } from '../support/syncSimulation/runSimulation';
import {
  listSimulationSeeds,
  runSeedsBeforeAll,
} from '../support/simulationSeeds';

const seeds = listSimulationSeeds(300);

function hasConverged({ recordsByPhone, storedRecords }) {
  return recordsByPhone.every(records => isEqual(records, storedRecords));
}

/** Only the deletion of its destination may replace a trip's latest version. */
function keepsWinningWrites({ writtenVersions, storedRecords }) {
  const versionsById = groupBy(writtenVersions, version => version.id);
  const wasDeleted = id => versionsById[id]?.some(version => version.deleted);
  return Object.entries(versionsById).every(([id, versions]) => {
    const stored = storedRecords.find(record => record.id === id);
    if (
      !stored ||
      versions.some(version => version.updatedAt > stored.updatedAt)
    ) {
      return false;
    }
    const isCascadeTombstone =
      stored.deleted && wasDeleted(stored.destinationId);
    return (
      isCascadeTombstone || versions.some(version => isEqual(version, stored))
    );
  });
}

function hasNoOrphanedTrips({ storedRecords }) {
  const liveRecords = storedRecords.filter(record => !record.deleted);
  const liveIds = new Set(liveRecords.map(record => record.id));
  return liveRecords
    .filter(record => 'destinationId' in record)
    .every(trip => liveIds.has(trip.destinationId));
}

const INVARIANTS = {
  'every phone equals the store': hasConverged,
  'no winning write is lost': keepsWinningWrites,
  'no trip outlives its destination': hasNoOrphanedTrips,
  'the other account stays empty': result =>
    result.otherAccountRecords.length === 0,
};

describe(`after ${seeds.length} runs of three phones with faults`, () => {
  const violations = [];

  runSeedsBeforeAll(seeds, async seed => {
    const backend =
      seed % 2 === 0 ? createMemoryBackend() : createCloudKitBackend();
    const result = await runSimulation(seed, backend);
    for (const [name, isSatisfied] of Object.entries(INVARIANTS)) {
      if (!isSatisfied(result)) {
        violations.push({ name, seed });
      }
    }
  });

  it.each(Object.keys(INVARIANTS))('%s', name => {
    expect(violations.filter(violation => violation.name === name)).toEqual([]);
  });
});
