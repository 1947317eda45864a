import { expect, test } from './support/fixtures';

const REMINDER_TITLE = 'Leave for Office at 08:20';

async function addOfficeWithReminder(app) {
  await app.addOfficeWithThreeTrips(async () => {
    await app.getSwitch('Reminder').click();
    await app.getField('Lead minutes').fill('5');
  });
  await expect(app.widget).toContainText('08:20');
}

function expectTray(app, titles) {
  return expect(
    app.notifications.getByRole('article').getByRole('heading'),
  ).toHaveText(titles);
}

function pressTrayAction(app, name) {
  return app.notifications.getByRole('button', { name }).click();
}

test.describe('with a reminder due at 08:15', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('07:50');
    await addOfficeWithReminder(app);
  });

  test('it fires at 08:15', async ({ app }) => {
    await app.setTime('08:14');
    await expectTray(app, []);
    await app.setTime('08:15');
    await expectTray(app, [REMINDER_TITLE]);
  });

  test('a trip opened at 08:10 stops it', async ({ app }) => {
    await app.setTime('08:10');
    await app.pressButton('Leave');
    await expectTray(app, ['On the way to Office']);
    await app.setTime('08:15');
    await expectTray(app, ['On the way to Office']);
  });

  test('Leave on the widget at 08:10 stops it with the app closed', async ({
    app,
  }) => {
    await app.setPanelCheckbox('App open', false);
    await app.setTime('08:10');
    await app.widget.getByRole('button', { name: 'Leave' }).click();
    await app.setTime('08:15');
    await expectTray(app, []);
    await app.setTime('2027-01-12T08:15');
    await expectTray(app, [REMINDER_TITLE]);
  });

  test('Snooze, Leave and Arrive record a trip with the app closed', async ({
    app,
  }) => {
    await app.setPanelCheckbox('App open', false);
    await app.setTime('08:15');
    await pressTrayAction(app, 'Snooze 5 min');
    await expectTray(app, []);
    await app.setTime('08:20');
    await pressTrayAction(app, 'Leave');
    await expectTray(app, ['On the way to Office']);
    await app.setTime('08:57');
    await pressTrayAction(app, 'Arrive');
    await expect(app.widget).toContainText('From your 4 trips');

    await app.setPanelCheckbox('App open', true);
    await app.openDestination('Office');
    await app.expectText('37 min');
  });

  test('the master toggle stops it', async ({ app }) => {
    await app.openTab('Settings');
    await app.expectText('On for 1 destination');
    await app.getSwitch('Reminders').click();
    await app.expectText('Off for every destination');
    await app.setTime('08:15');
    await expectTray(app, []);
  });
});

test.describe('Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.openTab('Settings');
  });

  test('says when no destination has a reminder', async ({ app }) => {
    await app.expectText('None yet. Edit a destination to add one.');
  });

  test('shows a denied permission until it is allowed', async ({ app }) => {
    await app.selectPanelOption('Notification permission', 'Denied');
    await app.expectText('Notifications off in system settings');
    await app.pressButton('Open system settings');
    await app.expectNoText('Notifications off in system settings');
  });

  test('shows withheld exact alarms until they are allowed', async ({
    app,
  }) => {
    await app.selectPanelOption('Exact alarm permission', 'Denied');
    await app.pressButton('Allow exact alarms');
    await app.expectText('Exact alarms allowed');
  });

  test('asks for exact alarms when reminders are turned on', async ({
    app,
  }) => {
    await app.selectPanelOption('Exact alarm permission', 'Denied');
    await app.getSwitch('Reminders').click();
    await app.expectText('Off for every destination');
    await app.getSwitch('Reminders').click();
    await app.answerDialog('Continue');
    await app.expectText('Exact alarms allowed');
  });
});
