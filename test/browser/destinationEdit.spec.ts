import { expect, test } from './support/fixtures';

const WORKING_DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

async function openEditor(phone, name) {
  await phone.openDestination(name);
  await phone.pressButton('Edit destination');
}

test.beforeEach(({ app }) => app.openApp());

test.describe('a new destination', () => {
  test.beforeEach(({ app }) => app.pressButton('Add your first destination'));

  test('needs only a name', async ({ app }) => {
    await app.getField('Name').fill('  Office ');
    await app.pressButton('Save');

    await expect(app.getButton('Destination Office')).toBeVisible();
  });

  test('is refused with a blank name', async ({ app }) => {
    await app.getField('Name').fill('   ');
    await app.pressButton('Save');

    await app.expectText('Enter a name');
  });

  test('clears an error once the field is corrected', async ({ app }) => {
    await app.pressButton('Save');
    await app.expectText('Enter a name');

    await app.getField('Name').fill('Office');

    await app.expectNoText('Enter a name');
  });

  test('is refused without a weekday', async ({ app }) => {
    await app.getField('Name').fill('Office');
    for (const name of WORKING_DAYS) {
      await app.phone.getByRole('checkbox', { name }).click();
    }
    await app.pressButton('Save');

    await app.expectText('Choose at least one day');
  });

  test('reveals an error that is behind More options', async ({ app }) => {
    await app.getField('Name').fill('Office');
    await app.pressButton('More options');
    await app.getField('Arrive early by … min').fill('61');
    await app.pressButton('More options');

    await app.pressButton('Save');

    await expect(
      app.getText('Enter a whole number from 0 to 60'),
    ).toBeInViewport();
  });

  test('is saved once by two taps in one frame', async ({ app }) => {
    await app.getField('Name').fill('Office');

    await app.getButton('Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });

    await app.openDestinationList();
    await expect(app.getButton(/^Office/)).toHaveCount(1);
  });

  test('closes without a question while unedited', async ({ app }) => {
    await app.pressButton('Back');

    await expect(app.getButton('Add your first destination')).toBeVisible();
  });

  test('keeps the typed text when leaving is cancelled', async ({ app }) => {
    await app.getField('Name').fill('Office');

    await app.pressButton('Back');
    await app.answerDialog('Keep editing');

    await expect(app.getField('Name')).toHaveValue('Office');
  });

  test('is not saved when the changes are discarded', async ({ app }) => {
    await app.getField('Name').fill('Office');

    await app.pressButton('Back');
    await app.answerDialog('Discard');

    await expect(app.getButton('Add your first destination')).toBeVisible();
  });

  test('survives a failed save and is saved by the next', async ({ app }) => {
    await app.getField('Name').fill('Office');
    await app.setPanelCheckbox('Storage full', true);
    await app.pressButton('Save');
    await app.expectText('Not saved');
    await app.answerDialog('Cancel');

    await app.setPanelCheckbox('Storage full', false);
    await app.pressButton('Save');

    await expect(app.getButton('Destination Office')).toBeVisible();
  });

  test('has a leave time from a typed estimate', async ({ app }) => {
    await app.getField('Name').fill('Office');
    await app.getField('Usually takes about … min').fill('25');
    await app.pressButton('Save');

    await app.expectText('08:35');
    await app.expectText('Your estimate');
  });

  test('orders the weekdays as the phone does', async ({ app }) => {
    await app.setPanelCheckbox('US week order', true);

    await expect(app.phone.getByRole('checkbox').first()).toHaveAccessibleName(
      'Sunday',
    );
  });

  test('says when notifications are denied', async ({ app }) => {
    await app.selectPanelOption('Notification permission', 'Denied');

    await app.getSwitch('Reminder').click();

    await app.expectText('Notifications off in system settings');
    await expect(app.getButton('Open system settings')).toBeVisible();
  });

  test('says when exact alarms are denied', async ({ app }) => {
    await app.getSwitch('Reminder').click();

    await app.selectPanelOption('Exact alarm permission', 'Denied');

    await expect(app.getButton('Allow exact alarms')).toBeVisible();
  });
});

test('one tap turns the master reminder toggle back on', async ({ app }) => {
  await app.addDestination('Office', '09:00', () =>
    app.getSwitch('Reminder').click(),
  );
  await app.openTab('Settings');
  await app.getSwitch('Reminders').click();
  await openEditor(app, 'Office');

  await app.pressButton('Turn them on');

  await app.pressButton('Back');
  await app.openTab('Settings');
  await expect(app.getSwitch('Reminders')).toBeChecked();
});

test('the way of travel is hidden without a route estimator', async ({
  app,
}) => {
  await app.setPanelCheckbox('Android services', true);
  await app.pressButton('Add your first destination');

  await app.pressButton('More options');

  await app.expectText('Targets by weekday');
  await app.expectNoText('Way of travel');
});

test('a weekday target sets the leave time of that day', async ({ app }) => {
  await app.addOfficeWithThreeTrips(async () => {
    await app.pressButton('More options');
    await app.getField('Mondays').fill('10:00');
  });

  await app.expectText('09:20');
});

test.describe('How sure?', () => {
  test.beforeEach(async ({ app }) => {
    await app.addOfficeWithThreeTrips();
    await app.addPastTrips('Office', [
      ['2027-01-04', '08:10', '08:42'],
      ['2027-01-08', '08:00', '08:50'],
    ]);
    await openEditor(app, 'Office');
    await app.pressButton('More options');
  });

  test('previews each level with the unsaved margin', async ({ app }) => {
    await app.getField('Arrive early by … min').fill('5');

    await expect(app.phone.getByRole('radio', { name: /^On time/ })).toHaveText(
      [
        /4 in 5Leave at 08:15$/,
        /9 in 10Leave at 08:05 · Needs 4 more trips$/,
        /19 in 20Leave at 08:05 · Needs 14 more trips$/,
      ],
    );
  });

  test('moves the leave time on Today', async ({ app }) => {
    await app.phone.getByRole('radio', { name: /9 in 10/ }).click();
    await app.pressButton('Save');

    await app.openTab('Today');
    await app.expectText('Leave in 10 min');
  });
});

test.describe('saving a pin that moved far', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSampleTrips();
    await openEditor(app, 'Office');
    await app.pressButton('Pins');
    const marker = app.phone.getByRole('img', { name: 'Origin pin' });
    await marker.hover();
    const { x, y } = await marker.boundingBox();
    await app.page.mouse.down();
    await app.page.mouse.move(x, y + 90);
    await app.page.mouse.up();
    await app.pressButton('Done');
    await app.pressButton('Save');
  });

  test('can start fresh', async ({ app }) => {
    await app.answerDialog('Start fresh from today');

    await app.expectText('Started fresh on Mon 11 Jan');
  });

  test('can keep counting earlier trips', async ({ app }) => {
    await app.answerDialog('Keep counting them');

    await app.expectText('Last 10 trips');
  });
});
