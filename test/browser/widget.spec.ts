import { expect, test } from './support/fixtures';

test('Leave at 07:58 is an open widget trip when the app opens at 08:05', async ({
  app,
}) => {
  await app.openApp('07:58');
  await app.loadSampleTrips();
  await app.setPanelCheckbox('App open', false);
  await app.widget.getByRole('button', { name: 'Leave' }).click();
  await expect(app.widget.getByRole('button')).toHaveText('Arrive');

  await app.setTime('08:05');
  await app.setPanelCheckbox('App open', true);
  await app.expectText('Left at 07:58 · from the widget');
});

test('it shows the right day after midnight with the app closed', async ({
  app,
}) => {
  await app.openApp('23:50');
  await app.loadSampleTrips();
  await expect(app.widget).toContainText('Leave tomorrow at');
  await app.setPanelCheckbox('App open', false);
  await app.setTime('2027-01-12T00:00');
  await expect(app.widget).toContainText('Leave today at');
});

test('it guides a new user to a first suggestion', async ({ app }) => {
  await app.openApp();
  await expect(app.widget).toContainText('Add your first destination');
  await app.addDestination('Office', '09:00');
  await expect(app.widget).toContainText('Record a trip to get a suggestion');
});

test('a setting makes it follow the commute that is due next', async ({
  app,
}) => {
  await app.openApp('12:00');
  await app.loadSampleTrips();
  await app.addDestination('Home', '18:00');
  await expect(app.widget).toContainText('Office');
  await app.openTab('Settings');
  await app.getSwitch('Next commute on widget').click();
  await expect(app.widget).toContainText('Home');
});
