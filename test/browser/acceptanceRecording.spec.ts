import { expect, test } from './support/fixtures';

const HISTORY_ROW = /\d\d:\d\d – \d\d:\d\d/;

test('a fresh install asks for the first destination and shows no ad', async ({
  app,
}) => {
  await app.openApp();

  await expect(app.getButton('Add your first destination')).toBeVisible();
  await app.expectNoText(/Advertisement/);
});

test('Leave and Arrive record one trip, which is too few for a suggestion', async ({
  app,
}) => {
  await app.openApp();
  await app.addDestination('Office', '09:00');

  await app.recordTrip('08:10', '08:45');

  await app.expectText('Record a trip to get a suggestion');
  await app.openDestination('Office');
  await expect(app.getButton(HISTORY_ROW)).toHaveCount(1);
  await expect(app.getButton('Mon 11 Jan 08:10 – 08:45 35 min')).toBeVisible();
});

test('trips of 30, 35 and 40 min suggest leaving at 08:20', async ({ app }) => {
  await app.openApp();

  await app.addOfficeWithThreeTrips();

  await app.expectText('08:20');
  await app.expectText('From your 3 trips');
});

test('an arrival before the departure is refused with the range message', async ({
  app,
}) => {
  await app.openApp();
  await app.addDestination('Office', '09:00');
  await app.addPastTrips('Office', [['2027-01-08', '08:10', '08:45']]);
  await app.openDestination('Office');
  await app.pressButton(HISTORY_ROW);

  await app.getField('Arrival time').fill('08:00');
  await app.pressButton('Save');

  await app.expectText('Arrival must be 1 min–5 h after departure');
  await app.pressButton('Back');
  await app.answerDialog('Discard');
  await expect(app.getButton('Fri 8 Jan 08:10 – 08:45 35 min')).toBeVisible();
});

test('a deleted trip leaves the history and the summary', async ({ app }) => {
  await app.openApp();
  await app.addOfficeWithThreeTrips();
  await app.openDestination('Office');
  await app.expectText('80% of trips took ≤ 40 min');

  await app.pressButton('Thu 7 Jan 08:10 – 08:50 40 min');
  await app.pressButton('Delete trip');
  await app.answerDialog('Delete');

  await app.expectText('80% of trips took ≤ 35 min');
  await expect(app.getButton(HISTORY_ROW)).toHaveCount(2);
  await expect(app.getButton(/^Thu 7 Jan/)).toHaveCount(0);
});

test('recording works with location permission denied', async ({ app }) => {
  await app.openApp();
  await app.selectPanelOption('Location permission', 'Denied');
  await app.addDestination('Office', '09:00');

  await app.recordTrip('08:10', '08:45');

  await app.openDestination('Office');
  await expect(app.getButton('Mon 11 Jan 08:10 – 08:45 35 min')).toBeVisible();
});
