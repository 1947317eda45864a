import {
  createDefaultFields,
  createDestinationRecord,
  type Destination,
} from '../src/domain/records/destination';
import type { DestinationDigest } from '../src/domain/records/digest';
import {
  createRecordId,
  ID_RANDOM_BYTE_COUNT,
} from '../src/domain/records/recordId';
import {
  isClosedTrip,
  type ClosedTrip,
  type OpenTrip,
  type Trip,
} from '../src/domain/records/trip';
import {
  addDays,
  getWeekday,
  type LocalDate,
} from '../src/domain/time/calendar';
import type { TimeSettings } from '../src/domain/time/format';
import { toInstant } from '../src/domain/time/timeZone';
import { MINUTE_MS, SECOND_MS, type Instant } from '../src/domain/time/units';
import { selectRecentTrips } from '../src/domain/trips/recentTrips';
import { createIanaTimeZone } from './standIns/offsetClock';
import { createSeededByteSource } from './standIns/seededRandom';

/** A Monday. */
export const REFERENCE_DATE: LocalDate = '2027-01-11';
export const OFFICE_ID = '01900000-0000-7000-8000-000000000001';

const getRandomBytes = createSeededByteSource(20_270_111);

export function buildId(instant: Instant): string {
  return createRecordId(instant, getRandomBytes(ID_RANDOM_BYTE_COUNT));
}

/** Record builders for stories, tests and benchmarks, in one time zone. */
export function createRecordBuilders(timeZoneId = 'Europe/London') {
  const timeZone = createIanaTimeZone(timeZoneId);
  const timeSettings: TimeSettings = {
    timeZone,
    uses24HourClock: true,
    firstWeekday: 1,
  };

  /** `text` is `[YYYY-MM-DDT]HH:MM[:SS]`; the date defaults to `REFERENCE_DATE`. */
  function parseTime(text: string): Instant {
    const dateTime = text.includes('T') ? text : `${REFERENCE_DATE}T${text}`;
    const local = { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
    return toInstant(local, timeZone) + Number(dateTime.slice(17)) * SECOND_MS;
  }

  /** Office, 09:00, Monday to Friday. */
  function buildDestination(overrides: Partial<Destination> = {}): Destination {
    const fields = { ...createDefaultFields(REFERENCE_DATE), name: 'Office' };
    return {
      ...createDestinationRecord(
        OFFICE_ID,
        fields,
        parseTime('2026-01-05T12:00'),
      ),
      ...overrides,
    };
  }

  function buildOpenTrip(
    departure: string | Instant,
    overrides: Partial<OpenTrip> = {},
  ): OpenTrip {
    const departAt =
      typeof departure === 'string' ? parseTime(departure) : departure;
    return {
      id: buildId(departAt),
      destinationId: OFFICE_ID,
      departAt,
      arriveAt: null,
      utcOffsetMin: timeZone.getOffsetMinutes(departAt),
      status: 'open',
      source: 'manual',
      excluded: false,
      confirmed: false,
      reviewReason: null,
      note: '',
      importedAt: null,
      deviceId: '01900000-0000-7000-8000-0000000000de',
      updatedAt: departAt,
      deleted: false,
      ...overrides,
    };
  }

  function buildTrip(
    departure: string | Instant,
    minutes: number,
    overrides: Partial<ClosedTrip> = {},
  ): ClosedTrip {
    const trip = buildOpenTrip(departure);
    const arriveAt = trip.departAt + minutes * MINUTE_MS;
    return {
      ...trip,
      status: 'closed',
      arriveAt,
      updatedAt: arriveAt,
      ...overrides,
    };
  }

  /** One 08:10 trip per working day before `REFERENCE_DATE`, oldest first. */
  function buildHistory(
    durations: number[],
    overrides: Partial<ClosedTrip> = {},
  ): ClosedTrip[] {
    const trips: ClosedTrip[] = [];
    let date = REFERENCE_DATE;
    for (const minutes of [...durations].reverse()) {
      date = addDays(date, getWeekday(date) === 1 ? -3 : -1);
      trips.push(buildTrip(`${date}T08:10`, minutes, overrides));
    }
    return trips.reverse();
  }

  function buildDigest(
    trips: Trip[],
    overrides: Partial<Destination> = {},
  ): DestinationDigest {
    const destination = buildDestination(overrides);
    const ownTrips = trips.map(trip => ({
      ...trip,
      destinationId: destination.id,
    }));
    return {
      destination,
      tripCount: ownTrips.filter(isClosedTrip).length,
      recentTrips: selectRecentTrips(destination, ownTrips),
    };
  }

  return {
    timeZone,
    timeSettings,
    parseTime,
    buildDestination,
    buildOpenTrip,
    buildTrip,
    buildHistory,
    buildDigest,
  };
}
