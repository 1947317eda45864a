import fc from 'fast-check';
import { buildId, createRecordBuilders } from '../../../dev/recordBuilders';
import {
  decodeRecords,
  encodeDestination,
  encodeTrip,
  isNewerVersion,
} from './syncRecord';

const { buildDestination, buildTrip } = createRecordBuilders();
const trip = buildTrip('08:10', 35);
const reverseKeys = object =>
  Object.fromEntries(Object.entries(object).reverse());

describe('encoding', () => {
  it('does not depend on key order at any depth', () => {
    const originPin = { lat: 51.5, lng: -0.1, label: 'Home' };
    const reordered = reverseKeys(
      buildDestination({ originPin: reverseKeys(originPin) }),
    );
    expect(encodeDestination(reordered)).toEqual(
      encodeDestination(buildDestination({ originPin })),
    );
  });

  it('ignores the map estimate', () => {
    const destination = buildDestination({ mapEtaMin: 25, mapEtaFetchedAt: 1 });
    expect(encodeDestination(destination)).toEqual(
      encodeDestination(buildDestination()),
    );
  });

  it('preserves unknown fields', () => {
    const newerTrip = { ...trip, weather: { rainMm: 3 } };
    expect(decodeRecords([encodeTrip(newerTrip)]).trips).toEqual([newerTrip]);
  });
});

describe('decodeRecords', () => {
  it.each([
    ['malformed JSON', { payload: '{"id":' }],
    ['a null payload', { payload: 'null' }],
    ['an invalid duration', encodeTrip({ ...trip, arriveAt: trip.departAt })],
    ['an unknown type', { type: 'vehicle' }],
    ['the wrong type', { type: 'destination' }],
    ['another id than its payload', { id: buildId(0) }],
    ['another updatedAt than its payload', { updatedAt: 1 }],
  ])('omits a record with %s', (_description, overrides) => {
    expect(decodeRecords([{ ...encodeTrip(trip), ...overrides }])).toEqual({
      destinations: [],
      trips: [],
    });
  });
});

describe('isNewerVersion', () => {
  const versionsArbitrary = fc.array(
    fc
      .record({
        updatedAt: fc.integer({ min: 0, max: 2 }),
        note: fc.string({ unit: 'grapheme', maxLength: 2 }),
        deleted: fc.boolean(),
      })
      .map(fields => encodeTrip({ ...trip, ...fields })),
    { minLength: 1 },
  );
  const findWinner = versions =>
    versions.reduce((current, next) =>
      isNewerVersion(next, current) ? next : current,
    );

  it('selects the same winner in either order of arrival', () => {
    fc.assert(
      fc.property(versionsArbitrary, versions => {
        expect(findWinner([...versions].reverse())).toEqual(
          findWinner(versions),
        );
      }),
      { seed: 1 },
    );
  });

  it('selects a version with the latest updatedAt', () => {
    fc.assert(
      fc.property(versionsArbitrary, versions => {
        expect(findWinner(versions).updatedAt).toBe(
          Math.max(...versions.map(version => version.updatedAt)),
        );
      }),
      { seed: 2 },
    );
  });
});
