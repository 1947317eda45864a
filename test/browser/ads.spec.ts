import { expect, test } from './support/fixtures';

const BANNER_TEXT = 'Advertisement placeholder';

test.beforeEach(({ app }) => app.openApp());

test('the banner appears in Settings only', async ({ app }) => {
  await app.openTab('Settings');
  await app.expectText(BANNER_TEXT);
  await app.openTab('Today');

  await app.expectNoText(BANNER_TEXT);
});

test('ad privacy choices are hidden where no consent is required', async ({
  app,
}) => {
  await app.openTab('Settings');
  await app.expectText(BANNER_TEXT);

  await expect(app.getButton('Ad privacy choices')).toHaveCount(0);
});

test('a banner that fails to load leaves Settings usable', async ({ app }) => {
  await app.setPanelCheckbox('Airplane mode', true);
  await app.openTab('Settings');

  await expect(app.getButton('About')).toBeEnabled();
  await app.expectNoText(BANNER_TEXT);
});

test.describe('where consent is required', () => {
  test.beforeEach(async ({ app }) => {
    await app.setPanelCheckbox('Consent required', true);
    await app.openTab('Settings');
  });

  test('the consent form appears before any banner loads', async ({ app }) => {
    await expect(
      app.phone.getByRole('dialog', { name: 'Ad consent' }),
    ).toBeVisible();
    await app.expectNoText(BANNER_TEXT);
    await app.pressButton('Accept');

    await app.expectText(BANNER_TEXT);
  });

  test('withdrawing consent removes the banner', async ({ app }) => {
    await app.pressButton('Accept');
    await app.expectText(BANNER_TEXT);
    await app.pressButton('Ad privacy choices');
    await app.pressButton('Decline');

    await app.expectNoText(BANNER_TEXT);
  });
});
