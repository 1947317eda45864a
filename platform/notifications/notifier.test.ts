import { Platform } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';
import { HOUR_MS } from '../../src/domain/time/units';
import { createNotifier } from './notifier';

const NOW = Date.parse('2027-01-11T07:00Z');
const clock = { now: () => NOW };
const reminder = { category: 'reminder', title: 'R&D', body: 'Leave at 08:20' };

function createNotifyKit({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  blockedChannelId = null,
} = {}) {
  const triggers = new Map();
  const alarms = new Map();
  const displayedIds = new Set();
  return {
    alarms,
    displayedIds,
    createChannels: async () => {},
    setNotificationCategories: async () => {},
    isChannelBlocked: async id => id === blockedChannelId,
    getNotificationSettings: async () => ({ authorizationStatus }),
    displayNotification: async ({ id }) => displayedIds.add(id),
    cancelDisplayedNotification: async id => displayedIds.delete(id),
    async createTriggerNotification(notification, trigger) {
      triggers.set(notification.id, { notification, trigger });
      alarms.set(notification.id, {
        title: notification.title,
        fireAt: trigger.timestamp,
      });
    },
    async cancelTriggerNotification(id) {
      triggers.delete(id);
      alarms.delete(id);
    },
    getTriggerNotifications: async () => [...triggers.values()],
    getTriggerNotificationIds: async () => [...triggers.keys()],
  };
}

afterEach(() => jest.restoreAllMocks());

test('a past fireAt replaces a pending notification with a delivered one', async () => {
  const notifyKit = createNotifyKit();
  const notifier = createNotifier(notifyKit, clock);
  await notifier.schedule('a', NOW + HOUR_MS, reminder);
  await notifier.schedule('a', NOW, reminder);
  expect(await notifier.listPendingIds()).toEqual([]);
  expect([...notifyKit.displayedIds]).toEqual(['a']);
});

test('a future fireAt replaces a delivered notification with a pending one', async () => {
  const notifyKit = createNotifyKit();
  const notifier = createNotifier(notifyKit, clock);
  await notifier.schedule('a', NOW, reminder);
  await notifier.schedule('a', NOW + HOUR_MS, reminder);
  expect(await notifier.listPendingIds()).toEqual(['a']);
  expect([...notifyKit.displayedIds]).toEqual([]);
});

test('a trigger is at least two seconds in the future', async () => {
  const notifyKit = createNotifyKit();
  await createNotifier(notifyKit, clock).schedule('a', NOW + 1, reminder);
  expect(notifyKit.alarms.get('a').fireAt).toBe(NOW + 2000);
});

test.each([
  [{ authorizationStatus: AuthorizationStatus.NOT_DETERMINED }, 'undetermined'],
  [{ authorizationStatus: AuthorizationStatus.DENIED }, 'denied'],
  [{ blockedChannelId: 'reminder' }, 'denied'],
  [{ blockedChannelId: 'tripInProgress' }, 'granted'],
])('the permission for %j is %s', async (settings, expected) => {
  expect(
    await createNotifier(createNotifyKit(settings), clock).permission(),
  ).toBe(expected);
});

test('nothing is scheduled without permission', async () => {
  const notifyKit = createNotifyKit({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  const notifier = createNotifier(notifyKit, clock);
  expect(await notifier.schedule('a', NOW + HOUR_MS, reminder)).toBe('denied');
  expect(notifyKit.alarms.size).toBe(0);
});

test('a new Android process restores the alarms that a force stop deleted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifyKit = createNotifyKit();
  await createNotifier(notifyKit, clock).schedule('a', NOW + HOUR_MS, reminder);
  notifyKit.alarms.clear();
  await createNotifier(notifyKit, clock).listPendingIds();
  expect(notifyKit.alarms.get('a')).toEqual({
    title: 'R&amp;D',
    fireAt: NOW + HOUR_MS,
  });
});
