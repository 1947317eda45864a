import fc from 'fast-check';
import Papa from 'papaparse';
import { createRecordBuilders } from '../../../dev/recordBuilders';
import { readCsv } from '../../../test/support/csvReading';
import { writeTripsCsv } from './writeTrips';

const { buildDestination, buildTrip } = createRecordBuilders();
const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'=+-@＝\'",;| \t\r\n\uFFFD'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});
const destinationArbitrary = textArbitrary
  .map(name => buildDestination({ name: name.trim() }))
  .filter(({ name }) => name !== '');
const tripArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 1_790_000_000 }),
    fc.integer({ min: 60, max: 299 * 60 }),
    fc.record({
      note: textArbitrary,
      excluded: fc.boolean(),
      utcOffsetMin: fc.integer({ min: -12 * 60, max: 14 * 60 }),
    }),
  )
  .map(([departSeconds, durationSeconds, fields]) =>
    buildTrip(departSeconds * 1000, 1, {
      ...fields,
      arriveAt: (departSeconds + durationSeconds) * 1000,
    }),
  );
const tripsArbitrary = fc.array(tripArbitrary, { minLength: 1, maxLength: 4 });

test('writes local times that a spreadsheet recognizes', async () => {
  const trip = buildTrip('2026-08-14T08:10:50', 35, { note: '=1+1' });
  expect(await writeTripsCsv([trip], [buildDestination()])).toBe(
    '\uFEFFDestination,Departed,Arrived,Minutes,Note,Excluded,UTC offset\r\n' +
      `Office,2026-08-14 08:10:50,2026-08-14 08:45:50,35,"'=1+1",no,UTC+01:00\r\n`,
  );
});

test('every exported field is read back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      destinationArbitrary,
      tripsArbitrary,
      async (destination, trips) => {
        const contents = await readCsv(
          await writeTripsCsv(trips, [destination]),
        );
        expect(contents.trips).toEqual(
          trips.map(({ departAt, arriveAt, utcOffsetMin, note, excluded }) => ({
            destinationName: destination.name,
            departAt,
            arriveAt,
            utcOffsetMin,
            note,
            excluded,
          })),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('no exported cell starts a formula', async () => {
  await fc.assert(
    fc.asyncProperty(
      destinationArbitrary,
      tripsArbitrary,
      async (destination, trips) => {
        const text = await writeTripsCsv(trips, [destination]);
        const { data } = Papa.parse(text, { delimiter: ',', newline: '\r\n' });
        expect(data.flat().filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual(
          [],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
