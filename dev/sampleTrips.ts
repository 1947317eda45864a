import {
  createDefaultFields,
  type DestinationFields,
} from '../src/domain/records/destination';
import {
  addDays,
  getWeekday,
  type LocalDate,
} from '../src/domain/time/calendar';
import { toInstant } from '../src/domain/time/timeZone';
import { MINUTE_MS } from '../src/domain/time/units';
import {
  addDestination,
  updateDestination,
} from '../src/store/actions/destinationActions';
import { getToday } from '../src/store/actions/scheduleActions';
import {
  addPastTrip,
  findOverlappingTrip,
} from '../src/store/actions/tripActions';
import type { Store } from '../src/store/store';
import type { Transaction } from '../src/store/transaction';
import { createSeededRandom } from './standIns/seededRandom';
import { DEFAULT_POSITION } from './standIns/simulatedLocation';

const SAMPLE_NAME = 'Office';
const SAMPLE_DAY_COUNT = 42;
const TYPICAL_MINUTES_BY_WEEKDAY = {
  1: 33,
  2: 35,
  3: 33,
  4: 34,
  5: 28,
  6: 26,
  7: 25,
};
const DELAY_PROBABILITY = 0.1;

export const SAMPLE_PINS = {
  originPin: { ...DEFAULT_POSITION, label: 'Home' },
  destPin: { lat: 51.4934, lng: -0.2246, label: SAMPLE_NAME },
} satisfies Partial<DestinationFields>;

function ensureSampleDestination(transaction: Transaction) {
  const existing = transaction.state.digests.find(
    ({ destination }) => destination.name === SAMPLE_NAME,
  )?.destination;
  if (!existing) {
    const defaults = createDefaultFields(getToday(transaction));
    return addDestination(transaction, {
      ...defaults,
      ...SAMPLE_PINS,
      name: SAMPLE_NAME,
    });
  }
  if (!existing.originPin && !existing.destPin) {
    updateDestination(transaction, existing.id, SAMPLE_PINS);
  }
  return existing;
}

/** Seeded by `date`, so that loading twice produces the same trip. */
function generateTrip(transaction: Transaction, date: LocalDate) {
  const getRandom = createSeededRandom(Date.parse(date));
  const departAt =
    toInstant({ date, time: '08:10' }, transaction.timeZone) +
    Math.round(getRandom() * 16) * MINUTE_MS;
  const isDelayed = getRandom() < DELAY_PROBABILITY;
  const minutes =
    TYPICAL_MINUTES_BY_WEEKDAY[getWeekday(date)] +
    Math.round(getRandom() * 8 - 3) +
    (isDelayed ? 11 : 0);
  return {
    departAt,
    arriveAt: departAt + minutes * MINUTE_MS,
    note: isDelayed ? 'Roadworks' : '',
    excluded: false,
  };
}

/** Adds six weeks of commutes through the app's own actions. */
export async function loadSampleTrips(store: Store): Promise<void> {
  await store.load();
  const destination = await store.transact(ensureSampleDestination);
  await store.transact(async transaction => {
    for (let daysAgo = 1; daysAgo <= SAMPLE_DAY_COUNT; daysAgo += 1) {
      const date = addDays(getToday(transaction), -daysAgo);
      const trip = generateTrip(transaction, date);
      if (
        destination.weekdays.includes(getWeekday(date)) &&
        !(await findOverlappingTrip(transaction, trip))
      ) {
        addPastTrip(transaction, { ...trip, destinationId: destination.id });
      }
    }
  });
}
