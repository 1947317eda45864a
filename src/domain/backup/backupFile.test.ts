import fc from 'fast-check';
import { createRecordBuilders } from '../../../dev/recordBuilders';
import { MAX_NOTE_LENGTH } from '../records/trip';
import {
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  serializeBackup,
} from './backupFile';

const { buildDestination, buildHistory, buildTrip, parseTime } =
  createRecordBuilders();

function buildBackup(trips = buildHistory([30, 35, 40])) {
  return {
    createdAt: parseTime('08:00'),
    destinations: [buildDestination()],
    trips,
  };
}

test('any notes survive a round trip', async () => {
  const noteArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n]}', '"trips":[\n', ','),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(noteArbitrary), async notes => {
      const backup = buildBackup(
        notes.map(note => buildTrip('07:00', 30, { note })),
      );
      expect(await parseBackup(await serializeBackup(backup))).toEqual(backup);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test.each([
  ['as written', text => text],
  ['indented', text => JSON.stringify(JSON.parse(text), null, 2)],
  ['with a BOM and CRLF', text => `\uFEFF${text.replace(/\n/g, '\r\n')}`],
])('a backup of several slices opens %s', async (_, reformat) => {
  const backup = buildBackup(buildHistory(Array(1200).fill(30)));
  expect(await parseBackup(reformat(await serializeBackup(backup)))).toEqual(
    backup,
  );
});

test('the size limit holds 100,000 trips with the longest notes', () => {
  const trip = buildTrip('07:00', 30, {
    note: '\u0001'.repeat(MAX_NOTE_LENGTH),
  });
  expect(JSON.stringify(trip).length * 100_000).toBeLessThan(
    MAX_BACKUP_MEGABYTES * 1_000_000,
  );
});

test.each([
  ['a CSV file', () => 'date,start,stop', 'not a Leeway backup'],
  ['other JSON', () => '{"version":1}', 'not a Leeway backup'],
  [
    'a newer version',
    () => '{"format":"leeway-backup","version":2,"records":[]}',
    'newer version of Leeway',
  ],
  ['a truncated file', text => text.slice(0, -100), 'damaged or incomplete'],
  ['a missing line', text => text.replace(/\n.*/, ''), 'damaged or incomplete'],
  [
    'an invalid trip',
    text => text.replace('"closed"', '"open"'),
    'damaged or incomplete',
  ],
  [
    'an invalid destination',
    text => text.replace('"09:00"', '"25:00"'),
    'damaged or incomplete',
  ],
])('rejects %s', async (_, corrupt, message) => {
  const text = corrupt(await serializeBackup(buildBackup()));
  await expect(parseBackup(text)).rejects.toThrow(message);
});
