import { createIanaTimeZone } from '../../dev/standIns/offsetClock';
import { readTripsCsv } from '../../src/domain/csv/readTrips';
import {
  getDurationMinutes,
  getTripTimeZone,
} from '../../src/domain/records/trip';
import { toLocalDateTime } from '../../src/domain/time/timeZone';

export function readCsv(
  text,
  { timeZoneId = 'Europe/London', dateOrder = null } = {},
) {
  return readTripsCsv(text, {
    timeZone: createIanaTimeZone(timeZoneId),
    now: Date.parse('2027-01-11T08:00Z'),
    dateOrder,
  });
}

/** Each trip as "YYYY-MM-DD HH:MM minutes". */
export async function readTripSummaries(text, options = {}) {
  const { trips } = await readCsv(text, options);
  return trips.map(trip => {
    const { date, time } = toLocalDateTime(
      trip.departAt,
      getTripTimeZone(trip),
    );
    return `${date} ${time} ${getDurationMinutes(trip)}`;
  });
}

/** One 30 min trip per day at 08:10, ending on 2026-12-31. */
export function buildDailyCsv(tripCount) {
  const rows = Array.from({ length: tripCount }, (_, index) => {
    const date = new Date(Date.UTC(2027, 0, 1 + index - tripCount));
    return `${date.toISOString().slice(0, 10)} 08:10,30`;
  });
  return ['departed,minutes', ...rows].join('\n');
}
