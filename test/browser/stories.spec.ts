import { readdirSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import {
  listAxeViolations,
  listClippedTexts,
  listSmallTargets,
} from './support/layoutChecks';

/** A story can be a part of a screen, which has no page heading. */
const PAGE_LEVEL_RULES = ['page-has-heading-one'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Uses the channel of Storybook's sidebar, which avoids a page load. */
function selectStory(page, id) {
  return page.evaluate(
    storyId =>
      new Promise(resolve => {
        const channel = window.__STORYBOOK_ADDONS_CHANNEL__;
        channel.once('storyRendered', resolve);
        channel.emit('setCurrentStory', { storyId });
      }),
    id,
  );
}

async function forEachStory(page, fileName, globals, checkStory) {
  const { entries } = await (
    await page.request.get('/stories/index.json')
  ).json();
  const stories = Object.values(entries).filter(entry =>
    entry.importPath.endsWith(`/${fileName}`),
  );
  expect(stories).not.toHaveLength(0);
  await page.goto(
    `/stories/iframe.html?id=${stories[0].id}&globals=${globals}`,
  );
  for (const [index, { id }] of stories.entries()) {
    if (index > 0) {
      await selectStory(page, id);
    }
    await page
      .locator('main :is([dir=auto], [role=progressbar])')
      .first()
      .waitFor();
    await page.evaluate(() => document.fonts.ready);
    for (const sheet of await page.getByRole('dialog').all()) {
      await expect(sheet.getByRole('heading').first()).toBeInViewport();
    }
    await checkStory(id);
  }
}

for (const fileName of readdirSync('dev/stories').filter(name =>
  name.endsWith('.stories.tsx'),
)) {
  test.describe(fileName, () => {
    for (const colorScheme of ['light', 'dark']) {
      test(`has no axe violations in ${colorScheme}`, async ({ page }) => {
        await page.setViewportSize({ width: 390, height: 1400 });
        await forEachStory(
          page,
          fileName,
          `colorScheme:${colorScheme}`,
          async storyId => {
            expect
              .soft(await listAxeViolations(page, PAGE_LEVEL_RULES), storyId)
              .toEqual([]);
          },
        );
      });
    }

    for (const textScale of [1, 2]) {
      test(`fits 320 wide at ${100 * textScale}% text`, async ({ page }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await forEachStory(
          page,
          fileName,
          `textScale:${textScale}`,
          async storyId => {
            const listLayoutFaults = async () => [
              ...(await listClippedTexts(page)),
              ...(await listSmallTargets(page)),
            ];
            await expect.poll(listLayoutFaults, storyId).toEqual([]);
          },
        );
      });
    }
  });
}
