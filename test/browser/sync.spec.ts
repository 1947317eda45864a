import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function setBothOffline(app: AppDriver, isOffline: boolean) {
  await app.setPanelCheckbox('Airplane mode', isOffline);
  await app.setPanelCheckbox('Second is offline', isOffline);
}

test.beforeEach(({ app }) => app.openApp('08:00'));

test.describe('two phones', () => {
  test('a destination appears on the other phone once both are online', async ({
    app,
  }) => {
    await app.setPanelCheckbox('Show second phone', true);
    await setBothOffline(app, true);
    await app.addDestination('Office', '09:00');
    await app.setPanelCheckbox('Airplane mode', false);
    await app.openTab('Settings');
    await app.expectText('Synced just now');
    await app.secondPhone.expectText('Add your first destination');

    await app.setPanelCheckbox('Second is offline', false);
    await app.secondPhone.expectText('Office');
  });

  test('the older of two open trips is shown for review on both', async ({
    app,
  }) => {
    await app.setPanelCheckbox('Show second phone', true);
    await app.loadSampleTrips();
    await app.secondPhone.expectText('From your 10 trips');
    await setBothOffline(app, true);
    await app.pressButton('Leave');
    await expect(app.getButton('Arrive')).toBeVisible();
    await app.setTime('08:05');
    await app.secondPhone.pressButton('Leave');
    await setBothOffline(app, false);

    for (const phone of [app, app.secondPhone]) {
      await phone.expectText('An earlier trip needs review');
      await phone.expectText(/08:00.*still open/);
    }
  });

  test('a new phone gets the history that was synced before a reload', async ({
    app,
  }) => {
    await app.loadSampleTrips();
    await app.openTab('Settings');
    await app.expectText('Synced just now');
    await app.page.reload();
    await app.setPanelCheckbox('Show second phone', true);
    await app.secondPhone.expectText('From your 10 trips');
  });
});

test.describe('the sync status', () => {
  test('shows the age of the last exchange', async ({ app }) => {
    await app.openTab('Settings');
    await app.expectText('Synced just now');
    await app.setTime('08:02');
    await app.expectText('Synced 2 min ago');
  });

  test('shows that the phone is offline', async ({ app }) => {
    await app.openTab('Settings');
    await app.setPanelCheckbox('Airplane mode', true);
    await app.expectText('Offline');
    await app.expectNoText(/^Synced/);
  });

  test('shows that the account is signed out', async ({ app }) => {
    await app.openTab('Settings');
    await app.setPanelCheckbox('Signed out', true);
    await app.expectText('Sync unavailable: signed out of platform account');
  });

  test('asks before it uploads to another account', async ({ app }) => {
    await app.loadSampleTrips();
    await app.openTab('Settings');
    await app.setPanelCheckbox('Other account', true);
    await app.expectText('Sync with this account?');
    await app.pressButton('Upload and sync');
    await app.expectText('Synced just now');
    await app.expectNoText('Sync with this account?');
  });

  test('lists a dropped widget request', async ({ app }) => {
    await app.loadSampleTrips();
    await app.widget.getByRole('button', { name: 'Leave' }).click();
    await app.widget.getByRole('button', { name: 'Arrive' }).click();
    await app.openTab('Settings');
    await app.expectText(/^Widget Arrive at 08:00 .* was dropped/);
  });

  test('claims only a backup on Android', async ({ app }) => {
    await app.setPanelCheckbox('Android services', true);
    await app.openTab('Settings');
    await app.expectText(/It does not sync two phones\.$/);
    await app.expectNoText(/^Synced/);
  });
});
