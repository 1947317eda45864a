import { expect, test } from './support/fixtures';

test.describe('with sample trips', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('08:10');
    await app.loadSampleTrips();
  });

  test('an open trip survives a reload', async ({ app, page }) => {
    await app.pressButton('Leave');
    await app.expectText('Left at 08:10');
    await app.setTime('08:22');
    await page.reload();

    await expect(app.phone.getByRole('timer')).toHaveText('12 min 00 s');
  });

  test('Undo reopens the trip with its original departure', async ({ app }) => {
    await app.recordTrip('08:10', '08:45');
    await app.expectText('Trip saved: 35 min');
    await app.pressButton('Undo');

    await app.expectText('Left at 08:10');
  });

  test('Undo is withdrawn after 5 seconds', async ({ app, page }) => {
    await app.recordTrip('08:10', '08:45');
    await expect(app.getButton('Undo')).toBeVisible();
    await page.clock.fastForward(5000);

    await expect(app.getButton('Undo')).toHaveCount(0, { timeout: 2000 });
  });

  test('Arrive tapped twice closes one trip and opens none', async ({
    app,
  }) => {
    await app.pressButton('Leave');
    await app.setTime('08:45');
    await app.getButton('Arrive').dblclick({ delay: 40 });

    await expect(app.getButton('Leave')).toBeEnabled();
    await app.expectText('Leave tomorrow at');
  });

  test('Arrive within a minute can keep the trip going', async ({ app }) => {
    await app.pressButton('Leave');
    await app.pressButton('Arrive');
    await app.answerDialog('Keep going');

    await app.expectText('Left at 08:10');
  });

  test('Arrive within a minute can discard the trip', async ({ app }) => {
    await app.pressButton('Leave');
    await app.pressButton('Arrive');
    await app.answerDialog('Discard trip');

    await app.expectText('Leave today at');
  });

  test('an open trip is flagged after 6 hours', async ({ app }) => {
    await app.pressButton('Leave');
    await app.setTime('14:10');
    await expect(app.phone.getByRole('timer')).toHaveText('6 h 00 min');
    await app.expectNoText('Forgot to arrive?');
    await app.setTime('14:11');

    await app.expectText('Forgot to arrive?');
  });

  test('Arrive after 5 hours asks for the real arrival time', async ({
    app,
  }) => {
    await app.pressButton('Leave');
    await app.setTime('13:30');
    await app.pressButton('Arrive');
    await app.answerDialog('Enter arrival time');
    await app.getField('Arrival time').fill('09:07');
    await app.pressButton('Save');
    await app.pressButton('From your 10 trips');

    await expect(app.getButton('Mon 11 Jan 57 min')).toBeVisible();
  });

  test('a very long trip counts only after "Count it"', async ({ app }) => {
    await app.recordTrip('08:10', '12:10');
    await app.expectText('Did it really take 4 h?');
    await app.pressButton('Count it');
    await app.pressButton('From your 10 trips');

    await expect(app.getButton('Mon 11 Jan 4 h')).toBeVisible();
  });

  test('the visible link records an earlier departure', async ({ app }) => {
    await app.pressButton('Left earlier?');
    await app.pressButton('15 minutes earlier');
    await app.pressButton('1 minute later');
    await app.pressButton('I left at 07:56');

    await app.expectText('Left at 07:56');
  });

  test('a long press records an earlier arrival', async ({ app }) => {
    await app.pressButton('Leave');
    await app.setTime('08:50');
    await app.getButton('Arrive').click({ delay: 1000 });
    await app.pressButton('5 minutes earlier');
    await app.pressButton('I arrived at 08:45');

    await app.expectText('Trip saved: 35 min');
  });

  test('a failed Leave is shown, and a retry keeps the time of the tap', async ({
    app,
  }) => {
    await app.setPanelCheckbox('Storage full', true);
    await app.pressButton('Leave');
    await app.expectText('Not saved');
    await app.setTime('08:14');
    await app.setPanelCheckbox('Storage full', false);
    await app.answerDialog('Try again');

    await app.expectText('Left at 08:10');
  });

  test('the clock format follows the phone', async ({ app }) => {
    await app.setPanelCheckbox('24-hour clock', false);

    await app.expectText('9:00 AM today');
  });

  for (const [answer, officeCaption] of [
    ['Close it and go', 'Leave tomorrow at'],
    ['Discard trip', 'Leave today at'],
  ]) {
    test(`Leave while another trip is open offers "${answer}"`, async ({
      app,
    }) => {
      await app.addDestination('Gym', '18:00');
      await app.pressButton('Leave');
      await app.setTime('08:40');
      await app.selectDestination('Gym');
      await app.pressButton('Leave');
      await app.answerDialog(answer);
      await app.expectText('On the way to Gym');
      await app.selectDestination('Office');

      await app.expectText(officeCaption);
    });
  }

  test('a destination added from the picker is selected', async ({ app }) => {
    await app.pressButton(/^Destination /);
    await app.pressButton('Add destination');
    await app.getField('Name').fill('Gym');
    await app.getField('Target arrival').fill('18:00');
    await app.pressButton('Save');

    await expect(app.getButton('Destination Gym')).toBeVisible();
  });

  test('"Not today" names the skipped destination', async ({ app }) => {
    await app.pressButton('Change plans');
    await app.pressButton('Not today');

    await app.expectText('Trip to Office skipped');
  });

  test('a pause names the destination and the first day back', async ({
    app,
  }) => {
    await app.pressButton('Change plans');
    await app.pressButton('Pause until…');
    await app.pressButton('Pause');

    await app.expectText('Office paused until Mon 18 Jan');
  });

  test('a tap outside a sheet closes it', async ({ app }) => {
    await app.pressButton('Change plans');
    await app.getButton('Close').hover();
    await app.phone.click({ position: { x: 200, y: 100 } });

    await expect(app.phone.getByRole('dialog')).toHaveCount(0);
  });

  test('Leave on the widget closes the time-adjust sheet', async ({ app }) => {
    await app.pressButton('Left earlier?');
    await app.pressButton('15 minutes earlier');
    await app.widget.getByRole('button', { name: 'Leave' }).click();

    await expect(app.phone.getByRole('dialog')).toHaveCount(0);
  });

  test('a new question scrolls into view at 360x640', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await page.goto('/?bare');
    await app.recordTrip('08:10', '12:10');

    await expect(app.getButton('Count it')).toBeInViewport({ ratio: 1 });
  });

  test('Leave needs no scrolling at 320x568 with 200% text', async ({
    app,
    page,
  }) => {
    await app.selectPanelOption('Text size', '200%');
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/?bare');

    await expect(app.getButton('Leave')).toBeInViewport({ ratio: 1 });
  });

  test('the decision fits 360x640 without scrolling', async ({ app, page }) => {
    await app.setTime('08:30');
    await page.setViewportSize({ width: 360, height: 640 });
    await page.goto('/?bare');

    for (const locator of [
      app.getText(/^08:\d\d$/),
      app.getText(/^Late by/),
      app.getButton('Leave'),
    ]) {
      await expect(locator).toBeInViewport({ ratio: 1 });
    }
  });
});
