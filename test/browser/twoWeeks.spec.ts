import { addDays } from '../../src/domain/time/calendar';
import { START_DATE } from './support/appDriver';
import { expect, test } from './support/fixtures';

const WEEKEND = [null, null];

/** The app stays closed between commutes, as it does on a phone. */
async function setTimeWithAppClosed(app, time) {
  await app.setPanelCheckbox('App open', false);
  await app.expectText(/^Leeway is closed/);
  await app.setTime(time);
}

function getReminderTitles(app) {
  return app.notifications.getByRole('heading', { name: /^Leave for/ });
}

/** Today, the widget and the one reminder all give `leaveTime`. */
async function expectAgreement(app, date, name, leaveTime) {
  await setTimeWithAppClosed(app, `${date}T${leaveTime}`);
  await expect(getReminderTitles(app)).toHaveText([
    `Leave for ${name} at ${leaveTime}`,
  ]);
  await expect(app.widget).toContainText(`${name}Leave today at${leaveTime}`);
  await app.setPanelCheckbox('App open', true);
  await expect(app.getButton(`Destination ${name}`)).toBeVisible();
  await app.expectText(leaveTime);
  await app.expectText('Leave now');
}

/** No reminder has fired, and Today and the widget name the same later day. */
async function expectDayOff(app, time) {
  await setTimeWithAppClosed(app, time);
  await expect(getReminderTitles(app)).toHaveCount(0);
  const caption = await app.widget
    .getByText(/^Leave (tomorrow|on .+) at$/)
    .innerText();
  const leaveTime = await app.widget.getByText(/^\d\d:\d\d$/).innerText();
  await app.setPanelCheckbox('App open', true);
  await app.expectText(caption);
  await app.expectText(leaveTime);
}

async function completeCommute(app, date, name, [leaveTime, arrivalTime]) {
  await expectAgreement(app, date, name, leaveTime);
  const arrivalDate = arrivalTime < leaveTime ? addDays(date, 1) : date;
  await app.recordTrip(`${date}T${leaveTime}`, `${arrivalDate}T${arrivalTime}`);
}

function addRemindedDestination(
  app,
  name,
  target,
  minutes,
  fillMoreFields = async () => {},
) {
  return app.addDestination(name, target, async () => {
    await app.getSwitch('Reminder').click();
    await app.getField('Lead minutes').fill('0');
    await app.getField('Usually takes about … min').fill(String(minutes));
    await fillMoreFields();
  });
}

test.describe.configure({ timeout: 600_000 });
test.beforeEach(({ app }) => app.openApp('05:00'));

test('a hybrid worker with 10:00 Fridays and a holiday', async ({ app }) => {
  await addRemindedDestination(app, 'Office', '09:00', 45, async () => {
    await app.phone.getByRole('checkbox', { name: 'Wednesday' }).click();
    await app.pressButton('More options');
    await app.getField('Fridays').fill('10:00');
  });
  // The typed 45 min applies until the third trip.
  const firstWeek = [
    ['08:15', '08:45'],
    ['08:15', '08:50'],
    null,
    ['08:15', '08:55'],
    ['09:20', '10:00'],
    ...WEEKEND,
  ];
  const secondWeek = [
    null,
    null,
    null,
    ['08:20', '08:55'],
    ['09:20', '09:50'],
    ...WEEKEND,
  ];

  for (const [dayIndex, times] of [...firstWeek, ...secondWeek].entries()) {
    const date = addDays(START_DATE, dayIndex);
    await (times
      ? completeCommute(app, date, 'Office', times)
      : expectDayOff(app, `${date}T09:30`));
    if (date === '2027-01-15') {
      await app.pressButton('Change plans');
      await app.pressButton('Pause until…');
      await app.getField('First day back').fill('2027-01-21');
      await app.pressButton('Pause');
      await app.expectText('Leave on Thursday at');
    }
  }
});

test('a night worker with a 00:15 target', async ({ app }) => {
  await addRemindedDestination(app, 'Depot', '00:15', 40);
  // Shifts from Monday to Friday start on the evenings from Sunday to Thursday.
  const week = [true, true, true, true, false, false, true];

  for (const [dayIndex, hasShift] of [...week, ...week].entries()) {
    const date = addDays(START_DATE, dayIndex);
    await (hasShift
      ? completeCommute(app, date, 'Depot', ['23:35', '00:15'])
      : expectDayOff(app, `${date}T23:40`));
  }
});

test('a parent with school, office and home', async ({ app }) => {
  await addRemindedDestination(app, 'School', '08:15', 15);
  await addRemindedDestination(app, 'Office', '09:00', 35);
  await addRemindedDestination(app, 'Home', '18:00', 40);
  await app.openTab('Settings');
  await app.getSwitch('Next commute on widget').click();
  await expect(app.getSwitch('Next commute on widget')).toBeChecked();
  const week = [true, true, true, true, true, false, false];

  for (const [dayIndex, isWorkingDay] of [...week, ...week].entries()) {
    const date = addDays(START_DATE, dayIndex);
    if (!isWorkingDay) {
      await expectDayOff(app, `${date}T17:30`);
      continue;
    }
    await completeCommute(app, date, 'School', ['08:00', '08:15']);
    await expectAgreement(app, date, 'Office', '08:25');
    await app.pressButton('Start trip to Office');
    await app.setTime(`${date}T09:00`);
    await app.pressButton('Arrive');
    await app.expectText('Trip saved: 35 min');
    await completeCommute(app, date, 'Home', ['17:20', '18:00']);
  }
});

test.describe('a change of plans', () => {
  test.beforeEach(({ app }) =>
    addRemindedDestination(app, 'Office', '09:00', 40),
  );

  test('"Not today" skips the day everywhere', async ({ app }) => {
    await app.pressButton('Change plans');
    await app.pressButton('Not today');
    await app.expectText('Not going today');

    await expectDayOff(app, '08:30');
  });

  test('"Going today" adds a Saturday everywhere', async ({ app }) => {
    await app.setTime('2027-01-16T07:00');
    await app.pressButton('Change plans');
    await app.pressButton('Going today');
    await app.expectText('Leave today at');

    await expectAgreement(app, '2027-01-16', 'Office', '08:20');
  });

  test('a different time applies to that day only', async ({ app }) => {
    await app.pressButton('Change plans');
    await app.pressButton('Different time today');
    await app.getField('Be there today by').fill('11:00');
    await app.pressButton('Set for this day');
    await app.expectText('For this day only');

    await completeCommute(app, START_DATE, 'Office', ['10:20', '11:00']);
    await expectAgreement(app, '2027-01-12', 'Office', '08:20');
  });
});
