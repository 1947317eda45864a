import { AndroidStyle, EventType } from 'react-native-notify-kit';
import {
  listAndroidChannels,
  toAndroidNotification,
  toIosNotification,
  toNotificationResponse,
} from './notificationMapping';

const reminder = {
  category: 'reminder',
  title: '<b>R&D</b>',
  body: 'Leave for <Lab>',
};

function createEvent(type, actionId) {
  return {
    type,
    detail: { notification: { id: 'a' }, pressAction: { id: actionId } },
  };
}

test('Android text is escaped as HTML', () => {
  expect(toAndroidNotification('a', reminder)).toMatchObject({
    title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
    body: 'Leave for &lt;Lab&gt;',
  });
});

test('an expanded Android notification shows the whole body', () => {
  expect(toAndroidNotification('a', reminder).android.style).toEqual({
    type: AndroidStyle.BIGTEXT,
    text: 'Leave for &lt;Lab&gt;',
  });
});

test('iOS keeps the id and the text unchanged', () => {
  expect(toIosNotification('a', reminder)).toMatchObject({
    id: 'a',
    title: reminder.title,
    body: reminder.body,
  });
});

test('Android actions launch no activity', () => {
  expect(toAndroidNotification('a', reminder).android.actions).toEqual([
    { title: 'Leave', pressAction: { id: 'leave' } },
    { title: 'Snooze 5 min', pressAction: { id: 'snooze' } },
  ]);
});

test('only the tripInProgress channel has no sound', () => {
  const silentChannels = listAndroidChannels().filter(({ sound }) => !sound);
  expect(silentChannels.map(({ id }) => id)).toEqual(['tripInProgress']);
});

test('an action press becomes a response', () => {
  const event = createEvent(EventType.ACTION_PRESS, 'snooze');
  expect(toNotificationResponse(event, 5)).toEqual({
    notificationId: 'a',
    action: 'snooze',
    respondedAt: 5,
  });
});

test.each([
  ['a press on the body', createEvent(EventType.PRESS, 'default')],
  ['a swipe', createEvent(EventType.DISMISSED, undefined)],
  ['an unknown action', createEvent(EventType.ACTION_PRESS, 'toString')],
])('%s is not a response', (_name, event) => {
  expect(toNotificationResponse(event, 5)).toBeNull();
});
