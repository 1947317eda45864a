import { createRecordBuilders } from '../../dev/recordBuilders';
import { openDetectionPhone } from '../support/detectionPhone';
import {
  GYM,
  GYM_PIN,
  HOME,
  HOME_PIN,
  OFFICE,
  OFFICE_PIN,
} from '../support/pinnedDestinations';
import { leaveAt } from '../support/tripTaps';

const { buildHistory, buildOpenTrip } = createRecordBuilders();

describe('Save on a departure', () => {
  test('opens a trip at the time of the exit', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.setTime('08:25');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:10', null]]);
    expect(await phone.listTrips()).toMatchObject([{ source: 'detected' }]);
  });
});

describe('Save on an arrival', () => {
  test('closes the open trip at the time of the entry', async () => {
    const phone = await openDetectionPhone();
    await leaveAt(phone, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.setTime('09:30');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:10', '08:47']]);
  });

  test('pairs with the origin exit and withdraws its prompt, with the app closed', async () => {
    const phone = await openDetectionPhone();
    await phone.closeApp();
    await phone.exitRegion(HOME_PIN, '08:12');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');

    expect(phone.listPrompts()).toEqual([]);
    await phone.openApp();
    expect(await phone.listTripTimes()).toEqual([['08:12', '08:47']]);
    expect(await phone.listTrips()).toMatchObject([{ excluded: false }]);
  });

  test('pairs with an exit of 5 h before, also when answered late', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:00');
    await phone.enterRegion(OFFICE_PIN, '13:00');
    await phone.setTime('14:59');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:00', '13:00']]);
  });

  test('guesses the departure when the exit is over 5 h old', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:00');
    await phone.enterRegion(OFFICE_PIN, '13:01');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['12:31', '13:01']]);
  });

  test('guesses the departure when the exit was dismissed', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:00');
    await phone.answerLatestPrompt('dismiss');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:17', '08:47']]);
  });

  test('without an exit, creates a closed trip of the median duration for review', async () => {
    const phone = await openDetectionPhone({
      trips: buildHistory([30, 35, 40]),
    });
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');

    expect((await phone.listTripTimes()).at(-1)).toEqual(['08:12', '08:47']);
    expect((await phone.listTrips()).at(-1)).toMatchObject({
      status: 'closed',
      excluded: true,
      reviewReason: 'guessedDeparture',
    });
  });

  test('flags a detected trip under half the median', async () => {
    const phone = await openDetectionPhone({
      trips: buildHistory([30, 35, 40]),
    });
    await phone.exitRegion(HOME_PIN, '08:35');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');

    expect((await phone.listTrips()).at(-1)).toMatchObject({
      excluded: true,
      reviewReason: 'tooShort',
    });
  });

  test('moves an open trip with the same origin to the destination reached', async () => {
    const phone = await openDetectionPhone({ destinations: [OFFICE, GYM] });
    await leaveAt(phone, '08:10', OFFICE.id);
    await phone.enterRegion(GYM_PIN, '08:25');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTrips()).toMatchObject([
      { destinationId: GYM.id, status: 'closed' },
    ]);
  });

  test('at home does not close a forgotten outward trip', async () => {
    const phone = await openDetectionPhone({ destinations: [OFFICE, HOME] });
    await leaveAt(phone, '08:10', OFFICE.id);
    await phone.exitRegion(OFFICE_PIN, '12:00');
    await phone.enterRegion(HOME_PIN, '12:35');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([
      ['08:10', null],
      ['12:00', '12:35'],
    ]);
  });

  test('does not close a trip that has been open since Friday', async () => {
    const phone = await openDetectionPhone({
      trips: [buildOpenTrip('2027-01-08T08:05')],
    });
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([
      ['08:05', null],
      ['08:10', '08:47'],
    ]);
  });

  test('under 60 s after Leave keeps the trip open and logs the reason', async () => {
    const phone = await openDetectionPhone();
    await leaveAt(phone, '08:10:00');
    await phone.enterRegion(OFFICE_PIN, '08:10:30');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:10', null]]);
    expect(phone.getState().local.activity.entries[0].message).toContain(
      'under a minute',
    );
  });

  test('pressed twice records one trip', async () => {
    const phone = await openDetectionPhone();
    await phone.enterRegion(OFFICE_PIN, '08:47');
    const [{ id }] = phone.listPrompts();
    await phone.pressNotificationAction(id, 'save');
    await phone.pressNotificationAction(id, 'save');

    expect(await phone.listTrips()).toHaveLength(1);
  });

  test('after 2 h records nothing', async () => {
    const phone = await openDetectionPhone();
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.closeApp();
    await phone.setTime('10:47');
    await phone.answerLatestPrompt('save');

    await phone.openApp();
    expect(await phone.listTrips()).toEqual([]);
  });
});
