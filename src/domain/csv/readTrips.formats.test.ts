import { readCsv, readTripSummaries } from '../../../test/support/csvReading';
import { TIME_ZONE_IDS } from '../../../test/support/timeZones';

const EXPECTED_TRIPS = ['2026-08-14 08:02 20'];

test.each([
  ['a date with start and stop', 'date,start,stop\n14/08/2026,08:02,08:22'],
  ['two date-times', 'Departed,Arrived\n2026-08-14 08:02,2026-08-14 08:22'],
  ['a start and a duration', 'departed,minutes\n2026-08-14T08:02,20'],
  [
    'a date and a time for each end',
    'Start date,Start time,End date,End time\n2026-08-14,8:02,2026-08-14,8:22',
  ],
  ['reversed columns', 'stop,start,date\n08:22,08:02,14/08/2026'],
  ['camel-case titles', 'startTime,endTime\n2026-08-14 8:02,2026-08-14 8:22'],
  ['upper-case titles', 'DATE,LEFT HOME,GOT TO WORK\n2026-08-14,8:02,8:22'],
  ['a plain time column', 'Date,Travel time,Time\n2026-08-14,0:20,8:02'],
  ['a weekday column', 'Day,Date,From,To\nFri,2026-08-14,8:02,8:22'],
  [
    'planned times and odometer readings',
    'Date,Planned departure,Start km,Left,Arrived\n2026-08-14,8:00,1204,8:02,8:22',
  ],
  ['semicolons and decimal commas', 'Datum;Abfahrt;Dauer\n14.08.26;8:02;20,0'],
  ['tabs', 'date\tstart\tstop\n14/08/2026\t08:02\t08:22'],
  ['padded cells', 'date , start , stop\n 14/08/2026 , 08:02 , 08:22 '],
  ['CRLF and a BOM', '\uFEFFdate,start,stop\r\n14/08/2026,08:02,"08:22"\r\n'],
  ['CR line ends', 'date,start,stop\r14/08/2026,08:02,08:22\r'],
  [
    'title rows and empty rows',
    'sep=;\nMy commute, 2026\n\ndate;start;stop\n;;\n14/08/2026;08:02;08:22\n \n',
  ],
])('reads a file with %s', async (_, text) => {
  expect(await readTripSummaries(text)).toEqual(EXPECTED_TRIPS);
});

test.each([
  ['Date,Shift start,Shift end,Departure,Arrival', '9:00,13:00,8:02,8:22'],
  ['Date,Work starts,Left home,Arrived', '8:15,8:02,8:22'],
  ['Date,Got up,Left,Arrived', '7:00,8:02,8:22'],
  ['Date,Start hour,Start minute,Start time,Minutes', '8,2,8:02,20'],
  ['Date,Start,Walk (min),Train (min),Total', '8:02,5,15,20'],
  [
    'Date,Start,Stopped duration,Moving duration,Total duration',
    '8:02,5,15,20',
  ],
  [
    'Date,Left,Arrived station,Train departed,Arrived office',
    '8:02,8:07,8:10,8:22',
  ],
  ['Date,Timestamp,Time,Minutes', '2026-08-16 21:00:11,8:02,20'],
  ['Date,Left home,Minutes,Left work,Arrived home', '8:02,20,12:30,12:55'],
  [
    'Date,Left home,Left work,Arrived work,Arrived home',
    '8:02,12:30,8:22,12:55',
  ],
  ['Date,Train departure,Train arrival', '8:02,8:22'],
  ['Date,Started,Stopped,Break minutes', '8:02,8:22,5'],
  ['Date,Departure,Time', '8:02,0:20'],
  ['Date,Start,End', '1899-12-30 08:02:00,1899-12-30 08:22:00'],
  ['Date,Start,End', '1/1/1900 8:02,1/1/1900 8:22'],
  ['Timestamp,Leave time,Arrive time', '8:02,8:22'],
  ['Datum,Abfahrtszeit,Ankunftszeit', '8:02,8:22'],
  ['Tag,Startzeit,Fahrzeit', '8:02,0:20'],
  ['Datum,Vertrek,Aankomst', '8:02,8:22'],
  ['Data,Partenza,Arrivo', '8:02,8:22'],
  ['Jour,Heure de départ,Heure d’arrivée', '8h02,8h22'],
])('finds the whole trip among the columns %s', async (header, cells) => {
  const text = `${header}\n2026-08-14,${cells}`;
  expect(await readTripSummaries(text)).toEqual(EXPECTED_TRIPS);
});

test.each([
  ['8:10,AM,8:45', '08:10'],
  ['11:40,AM,12:15', '11:40'],
  ['12:10,AM,12:45', '00:10'],
  ['12:40,PM,1:15', '12:40'],
  ['5:10,PM,5:45', '17:10'],
  ['17:10,PM,17:45', '17:10'],
  ['11:40,p.m.,12:15', '23:40'],
])('an AM/PM column makes %s depart at %s', async (cells, expectedTime) => {
  const text = `Date,Start,AM/PM,End\n2026-08-14,${cells}`;
  expect(await readTripSummaries(text)).toEqual([
    `2026-08-14 ${expectedTime} 35`,
  ]);
});

test.each([
  '2026/8/14',
  '20260814',
  '14.08.2026',
  '14-08-26',
  '8/14/2026',
  '14 Aug 2026',
  '14-AUG-26',
  'Friday, August 14th, 2026',
  '46248',
])('reads the date %s', async date => {
  const text = `date,start,minutes\n"${date}",08:02,20`;
  expect(await readTripSummaries(text)).toEqual(EXPECTED_TRIPS);
});

test.each([
  ['8:02', '08:02'],
  ['8.02', '08:02'],
  ['8h02', '08:02'],
  ['0802', '08:02'],
  ['8:02:59 PM', '20:02'],
  ['12:02 a.m.', '00:02'],
  ['12pm', '12:00'],
  ['８:０２', '08:02'],
])('reads the time %s as %s', async (time, expectedTime) => {
  const text = `date,start,minutes\n2026-08-14,${time},20`;
  expect(await readTripSummaries(text)).toEqual([
    `2026-08-14 ${expectedTime} 20`,
  ]);
});

test.each([
  '2026-08-14T07:02:00.000Z',
  '2026-08-14T08:02:00-07:00',
  'Aug 14, 2026, 8:02\u202FAM',
  '14 August 2026 at 08:02',
  '14/08/2026 8.02',
  '46248.3347',
  '46248.334722',
])('reads the date-time %s', async dateTime => {
  const text = `start,minutes\n"${dateTime}",20`;
  expect(await readTripSummaries(text)).toEqual(EXPECTED_TRIPS);
});

test.each([
  ['Duration', '65 min'],
  ['Duration', '1 h 5 min'],
  ['Duration', '1h05'],
  ['Duration', '1:05'],
  ['Duration (hh:mm:ss)', '01:05:00'],
  ['Duration', '65:10'],
  ['Duration', 'PT1H5M'],
  ['Duration (s)', '3900'],
  ['Hours', '1.08'],
  ['Duration (h.mm)', '1.05'],
])('reads a "%s" of %s as 65 minutes', async (title, duration) => {
  const text = `start,${title}\n2026-08-14 08:02,${duration}`;
  expect(await readTripSummaries(text)).toEqual(['2026-08-14 08:02 65']);
});

test.each(TIME_ZONE_IDS)(
  'reads a trip over midnight in %s',
  async timeZoneId => {
    const text = 'date,start,stop\n2026-08-14,23:50,00:15';
    expect(await readTripSummaries(text, { timeZoneId })).toEqual([
      '2026-08-14 23:50 25',
    ]);
  },
);

test('a clock change adds nothing to the duration', async () => {
  const text = 'date,start,stop\n2026-03-29,00:50,02:10';
  expect(await readTripSummaries(text)).toEqual(['2026-03-29 00:50 20']);
});

test('the duration applies only where the arrival is blank', async () => {
  const text =
    'date,start,stop,minutes\n2026-08-14,8:00,8:20,99\n2026-08-15,8:00,,25';
  expect(await readTripSummaries(text)).toEqual([
    '2026-08-14 08:00 20',
    '2026-08-15 08:00 25',
  ]);
});

test('a "To" column of names holds the destination', async () => {
  const { trips } = await readCsv(
    'From,To,Left,Minutes\nHome,Office,2026-08-14 08:02,20',
  );
  expect(trips[0].destinationName).toBe('Office');
});

test('a final note keeps an unquoted comma', async () => {
  const { trips } = await readCsv(
    'start,minutes,note\n2026-08-14 08:02,20,slow, wet',
  );
  expect(trips[0].note).toBe('slow, wet');
});

test('reports the columns that it does not use', async () => {
  const { unusedTitles } = await readCsv(
    'Date,Left home,Arrived,Left work,Weather\n2026-08-14,8:02,8:22,17:00,dry',
  );
  expect(unusedTitles).toEqual(['Left work', 'Weather']);
});

describe('date order', () => {
  const buildCsv = (...dates) =>
    ['date,start,minutes', ...dates.map(date => `${date},08:00,20`)].join('\n');

  test.each([
    ['25/04/2026', '2026-04-03 08:00 20'],
    ['04/25/2026', '2026-03-04 08:00 20'],
  ])('a later %s settles the first row', async (date, expectedTrip) => {
    const [firstTrip] = await readTripSummaries(buildCsv('03/04/2026', date));
    expect(firstTrip).toBe(expectedTrip);
  });

  test('is ambiguous when every date fits both orders', async () => {
    expect(await readCsv(buildCsv('04/04/2026', '03/04/2026'))).toEqual({
      status: 'ambiguousDates',
      example: {
        line: 3,
        cell: '03/04/2026',
        readings: { dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
      },
    });
  });

  test('is ambiguous when the dates contradict each other', async () => {
    const { status } = await readCsv(buildCsv('25/04/2026', '04/26/2026'));
    expect(status).toBe('ambiguousDates');
  });

  test('is irrelevant when day and month are equal', async () => {
    expect(await readTripSummaries(buildCsv('04/04/2026'))).toEqual([
      '2026-04-04 08:00 20',
    ]);
  });

  test('follows the dateOrder option', async () => {
    expect(
      await readTripSummaries(buildCsv('03/04/2026', '25/04/2026'), {
        dateOrder: 'monthFirst',
      }),
    ).toEqual(['2026-03-04 08:00 20']);
  });
});
