import { expect, test } from './support/fixtures';
import {
  listAxeViolations,
  listClippedTexts,
  listSmallTargets,
} from './support/layoutChecks';

/** In order; each step starts where the previous one ended. */
const SCREEN_TOUR = {
  Today: async () => {},
  Destinations: app => app.openTab('Destinations'),
  'Destination detail': app => app.pressButton(/^Office/),
  'Destination edit': app => app.pressButton('Edit destination'),
  Pins: app => app.pressButton('Pins'),
  async 'Trip edit'(app) {
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton('Add past trip');
  },
  async Settings(app) {
    await app.pressButton('Back');
    await app.openTab('Settings');
  },
  About: app => app.pressButton('About'),
};

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.loadSampleTrips();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the assembled screens have no axe violations in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    for (const [screenName, openScreen] of Object.entries(SCREEN_TOUR)) {
      await openScreen(app);
      expect.soft(await listAxeViolations(page), screenName).toEqual([]);
    }
  });
}

test('the assembled screens fit 320 wide at 200% text', async ({
  app,
  page,
}) => {
  await app.selectPanelOption('Text size', '200%');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?bare');
  await app.getButton('Leave').waitFor();
  for (const [screenName, openScreen] of Object.entries(SCREEN_TOUR)) {
    await openScreen(app);
    await expect.poll(() => listClippedTexts(page), screenName).toEqual([]);
    expect(await listSmallTargets(page), screenName).toEqual([]);
  }
});
