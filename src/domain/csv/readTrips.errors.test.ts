import { buildDailyCsv, readCsv } from '../../../test/support/csvReading';
import { MAX_ROW_COUNT } from './csvRows';

const VALID_ROWS = 'date,start,stop,note,destination\n2026-08-13,8:00,8:20,,\n';

test.each([
  [
    '2026-02-30,8:00,8:20',
    '“2026-02-30” is not a date with a day, month and year',
  ],
  ['14 Aug,8:00,8:20', '“14 Aug” is not a date with a day, month and year'],
  [',8:00,8:20', 'No date'],
  ['2026-08-14,,8:20', 'No departure time'],
  ['2026-08-14,8:00,', 'No arrival time or duration'],
  ['2026-08-14,8:00,8:75', '“8:75” is not a time that Leeway can read'],
  ['2026-08-14,8:00,8:00', 'Arrival must be 1 min–5 h after departure'],
  ['2026-08-14,8:00,7:50', 'Arrival must be 1 min–5 h after departure'],
  ['2062-08-14,8:00,8:20', 'Departure may not be in the future'],
  [
    `2026-08-14,8:00,8:20,${'n'.repeat(201)}`,
    'The note is over 200 characters',
  ],
  [
    `2026-08-14,8:00,8:20,,${'d'.repeat(41)}`,
    'The destination is over 40 characters',
  ],
  [
    '2026-08-14,8:00,8:20,slow,wet,Office',
    'More values than there are columns',
  ],
  [
    '2026-08-14,8:00,8:20,,Caf\uFFFD',
    'The destination has unreadable letters. Save the file as “CSV UTF-8”',
  ],
])('skips invalid row %# with its reason', async (row, reason) => {
  const { skippedRows } = await readCsv(VALID_ROWS + row);
  expect(skippedRows).toEqual([{ line: 3, reason }]);
});

test('line numbers count titles, blank lines and quoted line breaks', async () => {
  const { skippedRows } = await readCsv(
    'My log\r\n\r\nstart,minutes,note\r\n2026-08-14 8:00,20,"a\nb"\r\n\r\nTotal,20,',
  );
  expect(skippedRows.map(row => row.line)).toEqual([7]);
});

test('rows and line numbers continue across parser chunks', async () => {
  const text = buildDailyCsv(12_000).replace(/,30\n/g, ',"30"\r\n');
  const { trips, skippedRows } = await readCsv(`${text}\nTotal,1`);
  expect(trips).toHaveLength(12_000);
  expect(skippedRows.map(row => row.line)).toEqual([12_002]);
});

test.each([
  ['no content', ' \n', 'This file is empty.'],
  ['no data rows', 'date,start,stop\n', 'column names but no trips'],
  ['no header', '2026-08-14,8:00,8:20', 'No column of departure times'],
  ['no dates', 'start,stop\n8:00,8:20', 'No column of dates'],
  [
    'dates saved as midnight',
    'date,minutes\n2026-08-14 00:00:00,20',
    'No column of departure times',
  ],
  ['no end', 'date,start\n2026-08-14,8:00', 'No column of arrival times'],
  [
    'times as fractions of a day',
    'date,start,stop\n2026-08-14,0.34,0.36',
    '“start” holds numbers like 0.34',
  ],
  [
    'legs without a total',
    'date,start,walk minutes,train minutes\n2026-08-14,8:00,10,25',
    'look like parts of a trip',
  ],
  ['binary content', 'PK\u0003\u0004\0\0', 'save it as “CSV UTF-8”'],
  [
    'an unclosed quote',
    `${VALID_ROWS}2026-08-14,8:00,8:20,"wet\n2026-08-15,8:00,8:20`,
    'Line 3 has a quotation mark',
  ],
  [
    'too many rows',
    `start,minutes${'\n2026-08-14 8:00,20'.repeat(MAX_ROW_COUNT + 1)}`,
    'over 100,000 rows',
  ],
  ['too much text', 'x'.repeat(21 * 1024 * 1024), 'over 20 MB'],
])('rejects a file with %s', async (_, text, message) => {
  await expect(readCsv(text)).rejects.toThrow(message);
});
