import { expect, test } from './support/fixtures';

const getMap = app =>
  app.phone.getByRole('group', { name: 'Map', exact: true });
const getMarker = (app, role) =>
  getMap(app).getByRole('img', { name: `${role} pin` });
const getRoleOption = (app, name) => app.phone.getByRole('radio', { name });

async function openPinEditor(app) {
  await app.openDestinationList();
  await app.pressButton('Add destination');
  await app.getField('Name').fill('Office');
  await app.pressButton('Pins');
}

/** Holds the pointer at `position` on the map until the `role` marker appears. */
async function longPressMap(app, position, role) {
  await getMap(app).hover({ position });
  await app.page.mouse.down();
  await getMarker(app, role).waitFor();
  await app.page.mouse.up();
}

async function dragElement(app, locator, offset) {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.hover();
  await app.page.mouse.down();
  await app.page.mouse.move(
    x + width / 2 + offset.x,
    y + height / 2 + offset.y,
  );
  await app.page.mouse.up();
}

/** The two positions are 10.2 km apart, which the stand-in drives in 25 min. */
async function placeBothPinsByPosition(app) {
  await app.pressButton('Use my position');
  await expect(getRoleOption(app, 'Origin: Placed')).toBeVisible();
  await getRoleOption(app, 'Destination').click();
  await app.selectPanelOption('Device position', 'At work');
  await app.pressButton('Use my position');
  await expect(getRoleOption(app, 'Destination: Placed')).toBeVisible();
}

test.beforeEach(({ app }) => app.openApp('08:00'));

test('check 7: pins give a map estimate that stays in airplane mode', async ({
  app,
  page,
}) => {
  await openPinEditor(app);
  await placeBothPinsByPosition(app);
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.openTab('Today');
  await app.expectText('Map estimate');
  await app.expectText('08:35');

  await app.setPanelCheckbox('Airplane mode', true);
  await app.setTime('15:00');
  await page.reload();
  await app.expectText('08:35');
  await app.expectText('estimate from 08:00');

  await app.setPanelCheckbox('Airplane mode', false);
  await app.setTime('15:05');
  await app.expectText('estimate from 15:05');
});

test('with location denied, pins are placed by long-press', async ({ app }) => {
  await app.selectPanelOption('Location permission', 'Denied');
  await openPinEditor(app);
  await app.pressButton('Use my position');
  await app.expectText('Location is off for Leeway');

  await longPressMap(app, { x: 60, y: 120 }, 'origin');
  await longPressMap(app, { x: 250, y: 230 }, 'destination');
  await app.pressButton('Done');
  await app.pressButton('Save');
  await app.openTab('Today');
  await app.expectText('Map estimate');
});

test('a dragged pin stays where it is dropped, and pans with the map', async ({
  app,
}) => {
  await openPinEditor(app);
  await longPressMap(app, { x: 60, y: 120 }, 'origin');
  const marker = getMarker(app, 'origin');
  const getMarkerX = async () => (await marker.boundingBox()).x;
  const startX = await getMarkerX();

  await dragElement(app, marker, { x: 40, y: 0 });
  await expect.poll(getMarkerX).toBeCloseTo(startX + 40, 0);
  await dragElement(app, getMap(app), { x: 25, y: 0 });
  await expect.poll(getMarkerX).toBeCloseTo(startX + 65, 0);
});

test('Done returns the label, the radius and a removal to the form', async ({
  app,
}) => {
  await openPinEditor(app);
  await placeBothPinsByPosition(app);
  await app.pressButton('Remove destination pin');
  await getRoleOption(app, 'Origin').click();
  await app.getField('Origin label').fill(' Flat ');
  await app.pressButton('Larger radius');
  await app.pressButton('Done');
  await expect(app.getField('Name')).toHaveValue('Office');
  await app.pressButton('Pins');

  await getRoleOption(app, 'Origin').click();
  await expect(app.getField('Origin label')).toHaveValue('Flat');
  await expect(getRoleOption(app, 'Destination: Not placed')).toBeVisible();
  await app.expectText('200 m');
});

test('Back asks before it discards a placed pin', async ({ app }) => {
  await openPinEditor(app);
  await app.pressButton('Use my position');
  await getMarker(app, 'origin').waitFor();
  await app.pressButton('Back');
  await app.answerDialog('Keep editing');
  await expect(getMarker(app, 'origin')).toBeVisible();

  await app.pressButton('Back');
  await app.answerDialog('Discard');
  await app.pressButton('Pins');
  await expect(getRoleOption(app, 'Origin: Not placed')).toBeVisible();
});

for (const [position, expectedMessage] of [
  ['No fix', 'Could not find your position'],
  ['Impossible', 'That position is not on the map'],
]) {
  test(`the device position "${position}" is explained and places nothing`, async ({
    app,
  }) => {
    await app.selectPanelOption('Device position', position);
    await openPinEditor(app);
    await app.pressButton('Use my position');

    await app.expectText(expectedMessage);
    await expect(getRoleOption(app, 'Origin: Not placed')).toBeVisible();
  });
}

test('a phone without a map or routing offers the device position alone', async ({
  app,
}) => {
  await app.setPanelCheckbox('Android services', true);
  await openPinEditor(app);
  await placeBothPinsByPosition(app);

  await expect(getMap(app)).toHaveCount(0);
  await app.expectText(/shared with nobody/);
});
