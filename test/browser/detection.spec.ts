import { expect, test } from './support/fixtures';

async function turnDetectionOn(app) {
  await app.openTab('Settings');
  await app.getSwitch('Arrival detection').click();
  await expect(app.getSwitch('Arrival detection')).toBeChecked();
}

async function openWithDetection(app) {
  await app.openApp('08:00');
  await app.loadSampleTrips();
  await turnDetectionOn(app);
}

async function answerNotification(app, title, action) {
  await app.notifications
    .getByRole('article')
    .filter({ hasText: title })
    .getByRole('button', { name: action })
    .click();
}

test('check 6: with location denied, recording works and the toggle explains and stays off', async ({
  app,
}) => {
  await app.openApp('08:00');
  await app.selectPanelOption('Location permission', 'Denied');
  await app.loadSampleTrips();
  await app.recordTrip('08:10', '08:45');
  await app.expectText('Trip saved: 35 min');

  await app.openTab('Settings');
  await app.getSwitch('Arrival detection').click();
  await app.expectText('Detection needs “Always” location');
  await expect(app.getSwitch('Arrival detection')).not.toBeChecked();
});

test('check 10: Dismiss saves nothing and Save creates a closed trip', async ({
  app,
}) => {
  await openWithDetection(app);
  await app.openDestinationList();
  await app.expectText(/\b30 trips/);

  await app.setTime('08:30');
  await app.pressPanelButton('Enter destination');
  await answerNotification(app, 'Arrived at Office? 08:30', 'Dismiss');
  await app.setTime('08:47');
  await app.pressPanelButton('Enter destination');
  await expect(app.notifications).toContainText('Arrived at Office? 08:47');
  await app.expectText(/\b30 trips/);

  await answerNotification(app, 'Arrived at Office? 08:47', 'Save');
  await app.expectText(/\b31 trips/);
  await app.openTab('Today');
  await app.expectText('Is this when you left?');
});

test('without pins the toggle explains and stays off', async ({ app }) => {
  await app.openApp();
  await app.openTab('Settings');
  await app.getSwitch('Arrival detection').click();

  await app.expectText('Detection needs a pin');
  await expect(app.getSwitch('Arrival detection')).not.toBeChecked();
  await app.pressButton('Choose a destination');
  await expect(app.getButton('Add destination')).toBeVisible();
});

test('the toggle reverts when Always is revoked', async ({ app }) => {
  await openWithDetection(app);
  await app.selectPanelOption('Location permission', 'When in use');

  await app.expectText('Detection needs “Always” location');
  await expect(app.getSwitch('Arrival detection')).not.toBeChecked();
});

test('with notifications denied, a commute made with the app closed is saved from Today', async ({
  app,
}) => {
  await app.openApp('08:00');
  await app.selectPanelOption('Notification permission', 'Denied');
  await app.loadSampleTrips();
  await turnDetectionOn(app);
  await app.expectText('Questions appear on Today only');
  await app.openTab('Today');

  await app.setTime('08:12');
  await app.pressPanelButton('Exit origin');
  await app.expectText('Left for Office? 08:12');
  await app.setPanelCheckbox('App open', false);
  await app.setTime('08:47');
  await app.pressPanelButton('Enter destination');
  await app.setPanelCheckbox('App open', true);
  await app.expectText('Arrived at Office? 08:47');
  await app.getButton('Save').first().click();

  await app.expectText('Trip saved: 35 min');
  await app.expectNoText('Left for Office? 08:12');
});
