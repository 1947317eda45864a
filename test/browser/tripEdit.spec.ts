import { expect, test } from './support/fixtures';

const HISTORY_ROW = /\d\d:\d\d – \d\d:\d\d/;

test.beforeEach(({ app }) => app.openApp());

test.describe('a new past trip', () => {
  test.beforeEach(async ({ app }) => {
    await app.addDestination('Office', '09:00');
    await app.openDestination('Office');
    await app.pressButton('Add past trip');
  });

  test('defaults to the last commute without a trip', async ({ app }) => {
    await app.pressButton('Save');

    await expect(app.getButton('Fri 8 Jan 08:30 – 09:00 30 min')).toBeVisible();
  });

  test('moves the arrival date with the departure date', async ({ app }) => {
    await app.getField('Departure date').fill('2027-01-04');

    await expect(app.getField('Arrival date')).toHaveValue('2027-01-04');
  });

  test('is refused with a departure in the future', async ({ app }) => {
    await app.getField('Departure date').fill('2027-01-11');
    await app.pressButton('Save');

    await app.expectText('Departure may not be in the future');
  });

  test('clears the range error when the departure is corrected', async ({
    app,
  }) => {
    await app.getField('Departure time').fill('09:30');
    await app.pressButton('Save');
    await app.expectText(/^Arrival must be/);

    await app.getField('Departure time').fill('08:15');

    await app.expectNoText(/^Arrival must be/);
  });

  test('is refused with a note over 200 characters', async ({ app }) => {
    await app.getField('Note').fill('x'.repeat(201));
    await app.pressButton('Save');

    await app.expectText('Use 200 characters or fewer');
  });

  test('is saved once by two taps in one frame', async ({ app }) => {
    await app.getButton('Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await app.openDestinationList();
    await expect(app.getButton(/Recorded 1 trip$/)).toBeVisible();
  });

  test('is saved by a retry after a failed write', async ({ app }) => {
    await app.getField('Note').fill('Roadworks');
    await app.setPanelCheckbox('Storage full', true);
    await app.pressButton('Save');
    await app.expectText('Not saved');

    await app.setPanelCheckbox('Storage full', false);
    await app.answerDialog('Try again');

    await expect(app.getButton(HISTORY_ROW)).toHaveText([/Roadworks/]);
  });
});

test.describe('a stored trip', () => {
  test.beforeEach(async ({ app }) => {
    await app.addDestination('Office', '09:00');
    await app.addPastTrips('Office', [['2027-01-08', '08:10', '08:45']]);
    await app.openDestination('Office');
  });

  test('is marked as edited after a change of time', async ({ app }) => {
    await app.pressButton(HISTORY_ROW);

    await app.getField('Arrival time').fill('08:50');
    await app.pressButton('Save');

    await expect(
      app.getButton('Fri 8 Jan 08:10 – 08:50 40 min Edited'),
    ).toBeVisible();
  });

  test('leaves the summary when it is excluded', async ({ app }) => {
    await app.pressButton(HISTORY_ROW);

    await app.getSwitch('Exclude from stats').click();
    await app.pressButton('Save');

    await app.expectText('Excluded from stats');
    await app.expectNoText(/^80% of trips/);
  });

  test('moves to another destination', async ({ app }) => {
    await app.addDestination('Gym', '09:30');
    await app.openDestination('Office');
    await app.pressButton(HISTORY_ROW);

    await app.phone.getByRole('radio', { name: 'Gym' }).click();
    await app.pressButton('Save');

    await app.expectText('No trips yet');
    await app.openDestination('Gym');
    await expect(app.getButton(HISTORY_ROW)).toHaveCount(1);
  });

  test('stays when its deletion is cancelled', async ({ app }) => {
    await app.pressButton(HISTORY_ROW);

    await app.pressButton('Delete trip');
    await app.answerDialog('Cancel');

    await app.pressButton('Back');
    await expect(app.getButton(HISTORY_ROW)).toHaveCount(1);
  });

  test('is named in the warning of an overlapping trip', async ({ app }) => {
    await app.pressButton('Add past trip');

    await app.getField('Departure date').fill('2027-01-08');

    await app.expectText('Overlaps another trip');
    await app.expectText(/trip to Office from 08:10 to 08:45/);
  });
});

test.describe('a trip opened from Today', () => {
  test.beforeEach(({ app }) => app.addOfficeWithThreeTrips());

  test('is closed with the suggested arrival', async ({ app }) => {
    await app.pressButton('Leave');
    await app.getButton('Arrive').waitFor();
    await app.setTime('15:00');

    await app.pressButton('Enter arrival time');
    await app.pressButton('Save');

    await app.openDestination('Office');
    await expect(
      app.getButton('Mon 11 Jan 08:00 – 08:35 35 min Edited'),
    ).toBeVisible();
  });

  test('counts after Fix the time', async ({ app }) => {
    await app.recordTrip('08:10', '12:10');

    await app.pressButton('Fix the time');
    await app.getField('Arrival time').fill('08:44');
    await app.pressButton('Save');

    await app.expectText('From your 4 trips');
  });
});
