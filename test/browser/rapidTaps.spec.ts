import { expect, test } from './support/fixtures';

/**
 * Presses `firstName`, then taps where `secondName` appears. Timers are paused
 * in between, so the taps count as a double tap on a machine of any speed.
 */
async function tapInSuccession(app, firstName, secondName) {
  const { page } = app;
  await app.getButton(firstName).hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now()));
  await page.mouse.down();
  await page.mouse.up();
  await app.getButton(secondName).waitFor();
  await app.getButton(secondName).click({ force: true });
  await page.clock.resume();
}

test.beforeEach(async ({ app }) => {
  await app.openApp('08:10');
  await app.loadSampleTrips();
});

test('a second tap does not press Save in a new editor', async ({ app }) => {
  await app.openDestinationList();
  await tapInSuccession(app, 'Add destination', 'Save');
  await app.getButton('Save').hover();

  await app.expectNoText('Enter a name');
});

test('a second tap does not confirm a deletion', async ({ app }) => {
  await app.openDestination('Office');
  await app.pressButton('Edit destination');
  await tapInSuccession(app, 'Delete destination', 'Delete');
  await app.answerDialog('Cancel');

  await expect(app.getField('Name')).toHaveValue('Office');
});

test('a second tap does not reach the screen under a dialog', async ({
  app,
}) => {
  await app.pressButton('Leave');
  await app.pressButton('Arrive');
  await expect(app.getButton('Arrive')).toBeEnabled();
  await tapInSuccession(app, 'Keep going', 'Change plans');
  await app.getButton('Arrive').hover();

  await app.expectNoText('Plans for Office');
});

test('Back during a save closes the editor once', async ({ app, page }) => {
  await app.openDestination('Office');
  await app.pressButton('Add past trip');
  const buttons = [
    await app.getButton('Save').elementHandle(),
    await app.getButton('Back').elementHandle(),
  ];
  await page.evaluate(
    elements => elements.forEach(element => element.click()),
    buttons,
  );

  await app.expectText('07:36 – 08:10');
});
