import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  createCloudKitBackend,
  createMemoryBackend,
} from '../support/syncSimulation/backends';
import { runSimulation } from '../support/syncSimulation/runSimulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 300);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 10_000 + RUN_COUNT * 1000;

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

describe(`after ${RUN_COUNT} runs of three phones with faults`, () => {
  const violations = [];

  beforeAll(async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUN_COUNT; seed += 1) {
      const backend =
        seed % 2 === 0 ? createMemoryBackend() : createCloudKitBackend();
      const result = await runSimulation(seed, backend).catch(cause => {
        throw new Error(`Simulation failed: seed=${seed}`, { cause });
      });
      for (const [name, isSatisfied] of Object.entries(INVARIANTS)) {
        if (!isSatisfied(result)) {
          violations.push({ name, seed });
        }
      }
    }
  }, TIMEOUT_MS);

  it.each(Object.keys(INVARIANTS))('%s', name => {
    expect(violations.filter(violation => violation.name === name)).toEqual([]);
  });
});
