import { readFile } from 'node:fs/promises';
// React logs the caught error, which the shared fixtures would reject.
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/appDriver';

/** Crashes Destinations by making the formatting of its trip counts throw. */
async function openCrashedApp(page) {
  const app = new AppDriver(page);
  await app.openApp();
  await app.loadSampleTrips();
  const restoreFormatting = await page.evaluateHandle(() => {
    const { toLocaleString } = Number.prototype;
    document.addEventListener(
      'click',
      () => Object.assign(Number.prototype, { toLocaleString: undefined }),
      { capture: true, once: true },
    );
    return () => Object.assign(Number.prototype, { toLocaleString });
  });
  await app.openTab('Destinations');
  await app.expectText('Something went wrong');
  await restoreFormatting.evaluate(restore => {
    restore();
  });
  return app;
}

test('a crashed screen leads back to Today', async ({ page }) => {
  const app = await openCrashedApp(page);
  await app.pressButton('Back to Today');
  await app.expectText('From your 10 trips');
});

for (const buttonName of ['Export as CSV', 'Back up']) {
  test(`"${buttonName}" works after a crash`, async ({ page }) => {
    const app = await openCrashedApp(page);
    const download = page.waitForEvent('download');
    await app.pressButton(buttonName);
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toContain('Office');
  });
}
