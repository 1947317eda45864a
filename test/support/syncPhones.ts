import { createMemoryCloud } from '../../dev/standIns/memoryCloud';
import { openTestPhone } from './testPhone';

/** Waits until no phone's push starts another exchange. */
export async function waitUntilSynced(cloud, phones) {
  let revision;
  do {
    ({ revision } = cloud.getState());
    await Promise.all(phones.map(phone => phone.waitUntilIdle()));
  } while (revision !== cloud.getState().revision);
}

/** Two phones on one account that both hold `destinations` and `trips`. */
export async function openSyncedPhones({ destinations, trips, ...options }) {
  const cloud = createMemoryCloud();
  const first = await openTestPhone({ ...options, cloud, destinations, trips });
  const second = await openTestPhone({ ...options, cloud });
  const phones = [first, second];
  return {
    cloud,
    first,
    second,
    phones,
    waitUntilSynced: () => waitUntilSynced(cloud, phones),
    async setOffline(isOffline) {
      phones.forEach(phone => phone.conditions.setState({ isOffline }));
      await waitUntilSynced(cloud, phones);
    },
  };
}

export async function setConditions(phone, conditions) {
  phone.conditions.setState(conditions);
  await phone.waitUntilIdle();
}

export function listDestinationNames(phone) {
  return phone.getState().digests.map(digest => digest.destination.name);
}

export function getSyncPhase(phone) {
  return phone.getState().syncStatus.phase;
}

/** Runs `effect` before each push. A rejection fails that push. */
export function runBeforeEachPush(phone, effect) {
  const { syncStore } = phone.services;
  const { push } = syncStore;
  syncStore.push = async (records, accountId) => {
    await effect(records);
    await push(records, accountId);
  };
}
