import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { createRecordBuilders } from '../../../dev/recordBuilders';
import {
  createConditions,
  DEFAULT_ACCOUNT_ID,
} from '../../../dev/standIns/conditions';
import {
  createSeededByteSource,
  createSeededRandom,
} from '../../../dev/standIns/seededRandom';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { hasPendingUploads } from '../../../src/store/local/syncState';
import { approveAccount } from '../../../src/store/sync/accountActions';
import { mergeRecords } from '../../../src/store/sync/mergeRecords';
import { createReplica } from './replica';
import { createUnreliableSyncStore } from './unreliableSyncStore';
import { runRandomAction } from './userActions';

const PHONE_COUNT = 3;
const STEP_COUNT = 40;
const MAX_FINAL_ROUND_COUNT = 10;
const OTHER_ACCOUNT_ID = 'account-b';
/** Whole minutes, so that phones often write equal timestamps. */
const CLOCK_SKEWS_MS = [0, 0, 0, MINUTE_MS, -MINUTE_MS, DAY_MS, -DAY_MS];
const CONNECTED = { isOffline: false, accountId: DEFAULT_ACCOUNT_ID };
const WEIGHTED_CONDITIONS = [
  [5, CONNECTED],
  [1, { isOffline: true }],
  [1, { accountId: null }],
  [1, { accountId: OTHER_ACCOUNT_ID }],
];

const { buildDestination, buildHistory, parseTime } = createRecordBuilders();
const START_TIME = parseTime('08:00');
const INITIAL_RECORDS = {
  destinations: [buildDestination()],
  trips: buildHistory([30, 35]),
};

function createRandom(seed) {
  const getFraction = createSeededRandom(seed);
  const getInteger = limit => Math.floor(getFraction() * limit);
  const pickElement = elements => elements[getInteger(elements.length)];
  const pickWeighted = entries =>
    pickElement(
      entries.flatMap(([weight, value]) => Array(weight).fill(value)),
    );
  return { getFraction, getInteger, pickElement, pickWeighted };
}

/** Syncs until a whole round has nothing to upload. */
async function syncUntilStable(phones) {
  for (let round = 0; round < MAX_FINAL_ROUND_COUNT; round += 1) {
    let isStable = true;
    for (const phone of phones) {
      await phone.cascadeDeletions();
      const previous = phone.getState().local.sync;
      await phone.syncRecords();
      if (
        hasPendingUploads(previous) ||
        phone.getState().local.sync !== previous
      ) {
        isStable = false;
      }
    }
    if (isStable) {
      return;
    }
  }
  throw new Error(`Sync is not stable after ${MAX_FINAL_ROUND_COUNT} rounds`);
}

/** Runs random steps with faults, then syncs without faults. */
export async function runSimulation(seed, backend) {
  const random = createRandom(seed);
  const getRandomBytes = createSeededByteSource(seed);
  const writtenVersions = [];
  let time = START_TIME;
  let areFaultsEnabled = true;
  const shouldInjectFault = probability =>
    areFaultsEnabled && random.getFraction() < probability;
  const phones = range(PHONE_COUNT).map(createPhone);

  function createPhone() {
    const conditions = createConditions();
    const syncStore = createUnreliableSyncStore(
      backend.createSyncStore(conditions),
      {
        shouldInjectFault,
        pickElement: random.pickElement,
        onTransit: () => shouldInjectFault(0.15) && runStep(),
      },
    );
    const getTime = () => time + phone.clockSkewMs;
    const phone = {
      ...createReplica({ syncStore, getTime, getRandomBytes }),
      conditions,
      clockSkewMs: random.pickElement(CLOCK_SKEWS_MS),
      isSyncing: false,
    };
    return phone;
  }

  async function commitAction(phone, action) {
    writtenVersions.push(...(await phone.commitAction(action)));
  }

  async function syncPhone(phone) {
    if (!phone.isSyncing) {
      phone.isSyncing = true;
      await phone.syncRecords();
      phone.isSyncing = false;
    }
  }

  async function runStep() {
    const phone = random.pickElement(phones);
    if (phone.isKilled() && !phone.isSyncing) {
      await phone.startProcess();
    }
    const step = random.pickWeighted([
      [
        20,
        () =>
          commitAction(phone, transaction =>
            runRandomAction(transaction, random),
          ),
      ],
      [14, () => syncPhone(phone)],
      [4, () => phone.cascadeDeletions()],
      [4, () => phone.scheduleKill(random.getInteger(12))],
      [
        4,
        () =>
          phone.conditions.setState(random.pickWeighted(WEIGHTED_CONDITIONS)),
      ],
      [4, () => (time += MINUTE_MS)],
      [1, () => (phone.clockSkewMs = random.pickElement(CLOCK_SKEWS_MS))],
      [1, () => backend.clearRecords()],
    ]);
    await step();
  }

  for (const phone of phones) {
    await phone.startProcess();
    await commitAction(phone, transaction =>
      mergeRecords(transaction, INITIAL_RECORDS),
    );
    await commitAction(phone, transaction =>
      approveAccount(transaction, DEFAULT_ACCOUNT_ID),
    );
  }
  for (let index = 0; index < STEP_COUNT; index += 1) {
    await runStep();
  }
  areFaultsEnabled = false;
  for (const phone of phones) {
    phone.conditions.setState(CONNECTED);
    await phone.startProcess();
  }
  await syncUntilStable(phones);

  return {
    writtenVersions,
    recordsByPhone: await Promise.all(phones.map(phone => phone.listRecords())),
    storedRecords: sortBy(
      backend
        .listRecords(DEFAULT_ACCOUNT_ID)
        .map(record => JSON.parse(record.payload)),
      ['id'],
    ),
    otherAccountRecords: backend.listRecords(OTHER_ACCOUNT_ID),
  };
}
