import { expect, test } from './support/fixtures';

async function deleteOffice(app) {
  await app.openDestination('Office');
  await app.pressButton('Edit destination');
  await app.pressButton('Delete destination');
  await app.answerDialog('Delete');
}

async function scrollToRow(app, name) {
  await app.phone.hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 1200);
    await expect(app.getButton(name)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test.beforeEach(({ app }) => app.openApp());

test.describe('the list', () => {
  test('leads from its empty state to the editor', async ({ app }) => {
    await app.openDestinationList();

    await app.pressButton('Set up a destination');

    await expect(app.getField('Name')).toBeVisible();
  });

  test('shows the target, the median and the trip count', async ({ app }) => {
    await app.addOfficeWithThreeTrips();

    await app.openDestinationList();

    await expect(app.getButton(/^Office/)).toHaveAccessibleName(
      'Office Mon–Fri Default Target 09:00 Typical 35 min Recorded 3 trips',
    );
  });
});

test.describe('the default destination', () => {
  test.beforeEach(async ({ app }) => {
    await app.addDestination('Office', '09:00');
    await app.addDestination('Gym', '18:30');
  });

  test('moves with the switch', async ({ app }) => {
    await app.openDestination('Gym');
    await app.pressButton('Edit destination');
    await app.pressButton('More options');

    await app.getSwitch('Default destination').click();
    await app.pressButton('Save');

    await app.openDestinationList();
    await expect(app.getButton(/Default/)).toHaveText([/^Gym/]);
  });

  test('passes to another when it is deleted', async ({ app }) => {
    await deleteOffice(app);

    await expect(app.getButton(/Target/)).toHaveText([/^Gym.*Default/]);
  });
});

test.describe('the detail screen', () => {
  test('describes the trend chart to a screen reader', async ({ app }) => {
    await app.addOfficeWithThreeTrips();

    await app.openDestination('Office');

    await expect(
      app.phone.getByRole('img', { name: /^Minutes per trip/ }),
    ).toHaveAccessibleName(
      'Minutes per trip since Tue 5 Jan, oldest first: 30, 35, 40. Estimate 40 min.',
    );
  });

  test('shows the track record', async ({ app }) => {
    await app.addOfficeWithThreeTrips();
    await app.addPastTrips('Office', [
      ['2027-01-08', '08:10', '08:55'],
      ['2027-01-11', '07:10', '07:45'],
    ]);

    await app.openDestination('Office');

    await app.expectText(
      'Leaving at the suggested time would have been on time for 1 of your last 2 trips',
    );
  });

  test('shows the map estimate with its time', async ({ app }) => {
    await app.loadSampleTrips();

    await app.openDestination('Office');

    await app.expectText('estimate from 08:00');
  });

  test('hides the map estimate without a value', async ({ app }) => {
    await app.addDestination('Office', '09:00');

    await app.openDestination('Office');

    await app.expectText('No trips yet');
    await app.expectNoText('Map estimate');
  });

  test('adds a return trip with the pins swapped', async ({ app }) => {
    await app.loadSampleTrips();
    await app.openDestination('Office');

    await app.pressButton('Add return trip');
    await app.pressButton('Save');

    await app.openDestination('Home');
    await app.pressButton('Edit destination');
    await app.expectText('Office to Home');
  });
});

test.describe('Start fresh from today', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSampleTrips();
    await app.openDestination('Office');
    await app.pressButton('Start fresh from today');
    await app.answerDialog('Start fresh');
  });

  test('keeps earlier trips in history', async ({ app }) => {
    await expect(app.getButton(/^Fri 8 Jan/)).toContainText(
      'Does not count: before fresh start',
    );
  });

  test('removes earlier trips from the estimate', async ({ app }) => {
    await app.openTab('Today');

    await expect(app.getButton('Map estimate')).toBeVisible();
  });

  test('can be undone', async ({ app }) => {
    await app.pressButton('Count earlier trips again');

    await app.openTab('Today');
    await app.expectText('From your 10 trips');
  });
});

test.describe('history', () => {
  test('says that a trip on an inactive day does not count', async ({
    app,
  }) => {
    await app.addDestination('Office', '09:00');
    await app.addPastTrips('Office', [['2027-01-09', '08:10', '08:45']]);

    await app.openDestination('Office');

    await app.expectText('Does not count: Saturdays are off');
  });

  test.describe('with more than one page', () => {
    const OLDEST_ROW = /^Tue 3 Mar 2020/;

    test.beforeEach(async ({ app }) => {
      await app.loadSampleTrips();
      await app.addPastTrips('Office', [['2020-03-03', '08:10', '08:45']]);
      await app.openDestination('Office');
    });

    test('loads older trips on scrolling', async ({ app }) => {
      await expect(app.getButton(/^Fri 8 Jan/)).toBeVisible();
      await expect(app.getButton(OLDEST_ROW)).toHaveCount(0);

      await scrollToRow(app, OLDEST_ROW);

      await expect(app.phone.getByLabel('Loading trips')).toHaveCount(0);
    });

    test('keeps its scroll position after an edit', async ({ app }) => {
      await scrollToRow(app, OLDEST_ROW);
      await app.pressButton(OLDEST_ROW);

      await app.getField('Note').fill('First day');
      await app.pressButton('Save');

      await expect(app.getButton(/First day/)).toBeInViewport();
    });
  });
});
