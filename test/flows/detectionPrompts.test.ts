import { openDetectionPhone } from '../support/detectionPhone';
import {
  GYM,
  GYM_PIN,
  HOME,
  HOME_PIN,
  OFFICE,
  OFFICE_PIN,
} from '../support/pinnedDestinations';
import { TIME_ZONE_IDS } from '../support/timeZones';
import { arriveAt, leaveAt } from '../support/tripTaps';

const SATURDAY = '2027-01-16';

test.each(TIME_ZONE_IDS)(
  'a commute in %s prompts at both ends',
  async timeZoneId => {
    const phone = await openDetectionPhone({ timeZoneId });
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');

    expect(phone.listPromptTitles()).toEqual([
      'Left for Office? 08:10',
      'Arrived at Office? 08:47',
    ]);
  },
);

test('a prompt expires after 2 h', async () => {
  const phone = await openDetectionPhone();
  await phone.enterRegion(OFFICE_PIN, '08:47');
  await phone.setTime('10:46');
  expect(phone.listPrompts()).toHaveLength(1);

  await phone.setTime('10:47');
  expect(phone.listPrompts()).toEqual([]);
});

describe('repeated crossings', () => {
  test('enter, exit and enter within 10 min give one prompt with the first time', async () => {
    const earlyReturn = { ...HOME, targetArrival: '11:00' };
    const phone = await openDetectionPhone({
      destinations: [OFFICE, earlyReturn],
    });
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.exitRegion(OFFICE_PIN, '08:50');
    await phone.enterRegion(OFFICE_PIN, '08:57');

    expect(phone.listPromptTitles()).toEqual(['Arrived at Office? 08:47']);
    expect(phone.countPromptDeliveries()).toBe(1);
  });

  test.each([
    ['08:57', []],
    ['08:58', ['Arrived at Office? 08:58']],
  ])(
    'after Dismiss at 08:47, an entry at %s prompts %j',
    async (time, expectedTitles) => {
      const phone = await openDetectionPhone();
      await phone.enterRegion(OFFICE_PIN, '08:47');
      await phone.answerLatestPrompt('dismiss');
      await phone.enterRegion(OFFICE_PIN, time);

      expect(phone.listPromptTitles()).toEqual(expectedTitles);
    },
  );

  test('an unanswered arrival keeps its time over a later entry', async () => {
    const phone = await openDetectionPhone();
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.exitRegion(OFFICE_PIN, '09:30');
    await phone.enterRegion(OFFICE_PIN, '09:45');

    expect(phone.listPromptTitles()).toEqual(['Arrived at Office? 08:47']);
  });

  test('returning to the origin withdraws the departure', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(HOME_PIN, '08:13');

    expect(phone.listPrompts()).toEqual([]);
  });

  test('leaving again after a return prompts with the later time', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(HOME_PIN, '08:13');
    await phone.exitRegion(HOME_PIN, '08:16');

    expect(phone.listPromptTitles()).toEqual(['Left for Office? 08:16']);
  });

  test.each([
    ['07:31', 'Left for Office? 07:30'],
    ['08:10', 'Left for Office? 08:10'],
  ])('exits at 07:30 and %s leave only "%s"', async (time, expectedTitle) => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '07:30');
    await phone.exitRegion(HOME_PIN, time);

    expect(phone.listPromptTitles()).toEqual([expectedTitle]);
  });
});

describe('a trip recorded by hand', () => {
  test('suppresses the exit that follows Leave', async () => {
    const phone = await openDetectionPhone({
      destinations: [OFFICE, { ...GYM, targetArrival: '10:00' }],
    });
    await leaveAt(phone, '08:10');
    await phone.exitRegion(HOME_PIN, '08:14');

    expect(phone.countPromptDeliveries()).toBe(0);
  });

  test('suppresses crossings that are reported after Arrive', async () => {
    const phone = await openDetectionPhone();
    await leaveAt(phone, '08:10');
    await arriveAt(phone, '08:20');
    await phone.exitRegion(HOME_PIN, '08:22');
    await phone.enterRegion(OFFICE_PIN, '08:26');

    expect(phone.countPromptDeliveries()).toBe(0);
  });

  test('withdraws the departure prompt on Leave', async () => {
    const phone = await openDetectionPhone();
    await phone.exitRegion(HOME_PIN, '08:10');
    await leaveAt(phone, '08:15');

    expect(phone.listPrompts()).toEqual([]);
  });

  test('withdraws the arrival prompt on Arrive', async () => {
    const phone = await openDetectionPhone();
    await leaveAt(phone, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await arriveAt(phone, '08:50');

    expect(phone.listPrompts()).toEqual([]);
  });
});

describe('destinations that share an origin', () => {
  test.each([
    ['08:10', 'Left for Office? 08:10'],
    ['18:30', 'Left for Gym? 18:30'],
  ])('get one prompt at %s: "%s"', async (time, expectedTitle) => {
    const phone = await openDetectionPhone({ destinations: [OFFICE, GYM] });
    await phone.exitRegion(HOME_PIN, time);

    expect(phone.listPromptTitles()).toEqual([expectedTitle]);
  });

  test('share the exit for pairing', async () => {
    const phone = await openDetectionPhone({ destinations: [OFFICE, GYM] });
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(GYM_PIN, '08:25');
    await phone.answerLatestPrompt('save');

    expect(await phone.listTripTimes()).toEqual([['08:10', '08:25']]);
  });
});

describe('with a return trip', () => {
  const openPhone = () => openDetectionPhone({ destinations: [OFFICE, HOME] });

  test('a day with a walk, lunch and an evening out leaves two trips and no prompt', async () => {
    const phone = await openDetectionPhone({
      time: '05:00',
      destinations: [OFFICE, HOME],
    });
    await phone.exitRegion(HOME_PIN, '05:30');
    await phone.enterRegion(HOME_PIN, '06:10');
    await phone.exitRegion(HOME_PIN, '08:10');
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');
    await phone.exitRegion(OFFICE_PIN, '12:15');
    await phone.enterRegion(OFFICE_PIN, '12:55');
    await phone.exitRegion(OFFICE_PIN, '17:20');
    await phone.enterRegion(HOME_PIN, '18:02');
    await phone.answerLatestPrompt('save');
    await phone.exitRegion(HOME_PIN, '19:00');
    await phone.enterRegion(HOME_PIN, '23:30');

    expect(phone.listPrompts()).toEqual([]);
    expect(await phone.listTripTimes()).toEqual([
      ['08:10', '08:47'],
      ['17:20', '18:02'],
    ]);
  });

  test('coming back from lunch is not an arrival', async () => {
    const phone = await openPhone();
    await phone.exitRegion(OFFICE_PIN, '12:15');
    await phone.enterRegion(OFFICE_PIN, '12:55');

    expect(phone.listPrompts()).toEqual([]);
  });

  test('going to work on a day off prompts at both ends', async () => {
    const phone = await openPhone();
    await phone.exitRegion(HOME_PIN, `${SATURDAY}T10:00`);
    await phone.enterRegion(OFFICE_PIN, `${SATURDAY}T10:26`);
    expect(phone.listPromptTitles()).toEqual([
      'Left for Office? 10:00',
      'Arrived at Office? 10:26',
    ]);

    await phone.answerLatestPrompt('save');
    expect(await phone.listTripTimes()).toEqual([['10:00', '10:26']]);
  });

  test('an exit just after an arrival prompts when the next commute connects', async () => {
    const phone = await openDetectionPhone({
      destinations: [OFFICE, { ...HOME, targetArrival: '09:15' }],
    });
    await phone.enterRegion(OFFICE_PIN, '08:47');
    await phone.answerLatestPrompt('save');
    await phone.exitRegion(OFFICE_PIN, '08:52');

    expect(phone.listPromptTitles()).toEqual(['Left for Home? 08:52']);
  });
});
