import { expect, test } from './support/fixtures';

const LATEST_TRIP = /^Fri 8 Jan/;

async function deleteDestination(phone) {
  await phone.pressButton('Edit destination');
  await phone.pressButton('Delete destination');
  await phone.answerDialog('Delete');
}

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.setPanelCheckbox('Show second phone', true);
  await app.loadSampleTrips();
  await app.secondPhone.expectText('From your 10 trips');
  await app.openDestination('Office');
  await app.secondPhone.openDestination('Office');
});

test('Save keeps a field that the other phone changed meanwhile', async ({
  app,
}) => {
  await app.pressButton('Edit destination');
  await app.getField('Target arrival').fill('09:30');
  await app.secondPhone.pressButton('Edit destination');
  await app.secondPhone.getField('Name').fill('Studio');
  await app.secondPhone.pressButton('Save');
  await expect(app.widget).toContainText('Studio');

  await app.pressButton('Save');

  await app.openDestinationList();
  await expect(app.getButton(/^Studio.*Target 09:30/)).toBeVisible();
});

test('the detail screen closes when its destination is deleted', async ({
  app,
}) => {
  await deleteDestination(app.secondPhone);

  await app.expectText('No destinations yet');
});

test('an edited form closes when its destination is deleted', async ({
  app,
}) => {
  await app.pressButton('Edit destination');
  await app.getField('Name').fill('Studio');

  await deleteDestination(app.secondPhone);

  await app.expectText('This destination has been deleted');
  await app.expectText('No destinations yet');
});

test('an edited form closes when its trip is deleted', async ({ app }) => {
  await app.pressButton(LATEST_TRIP);
  await app.getField('Note').fill('Rain');

  await app.secondPhone.pressButton(LATEST_TRIP);
  await app.secondPhone.pressButton('Delete trip');
  await app.secondPhone.answerDialog('Delete');

  await app.expectText('This trip has been deleted');
  await expect(app.getButton('Add past trip')).toBeVisible();
});
