import notifee, {AlarmType, AuthorizationStatus, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';
import {startNotifier} from '../../js/device/Notifier';

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {},
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
}));

const aReminder = (changes) => ({
  id: 'monday',
  fireAt: Date.now() + 3600000,
  title: 'Due',
  body: 'Balance',
  ...changes,
});

let pending;
let notifier;

const later = (change) => {
  setImmediate(change);
};

// What the adapter sends goes through the library's own validators. As on Android, the list changes after the answer.
beforeEach(() => {
  global.__DEV__ = false;
  Platform.OS = 'android';
  pending = new Map();
  Object.assign(notifee, {
    createChannel: jest.fn(),
    createTriggerNotification: async (notification, trigger) => {
      const reminder = {...validateNotification(notification), trigger: validateTrigger(trigger)};
      later(() => pending.set(notification.id, reminder));
    },
    getTriggerNotificationIds: async () => [...pending.keys()],
    cancelTriggerNotification: async (id) => later(() => pending.delete(id)),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  });
  notifier = startNotifier();
});

test('a reminder sounds on its own channel and needs no exact-alarm permission', async () => {
  const reminder = aReminder();

  await notifier.schedule(reminder);

  expect(notifee.createChannel.mock.calls).toMatchObject([[{id: 'due', name: 'Due reminders', sound: 'default'}]]);
  expect(pending.get('monday')).toMatchObject({
    android: {channelId: 'due', smallIcon: 'ic_notification', pressAction: {launchActivity: 'default'}},
    trigger: {timestamp: reminder.fireAt, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  });
});

test.each([
  ['android', 'Freezer &lt;b&gt; &amp; rack<br>Balance'],
  ['ios', 'Freezer <b> & rack\nBalance'],
])('names stay plain text on %s', async (system, shown) => {
  Platform.OS = system;
  const text = 'Freezer <b> & rack\nBalance';

  await notifier.schedule(aReminder({title: text, body: text}));

  expect(pending.get('monday')).toMatchObject({title: shown, body: shown});
});

test('a past time and a 51st reminder are refused, but one of the 50 can be replaced', async () => {
  await expect(notifier.schedule(aReminder({fireAt: Date.now() - 1}))).rejects.toThrow('future');
  for (let day = 1; day <= 50; day++) {
    await notifier.schedule(aReminder({id: `day-${day}`}));
  }

  await expect(notifier.schedule(aReminder({id: 'day-51'}))).rejects.toThrow('50');
  await notifier.schedule(aReminder({id: 'day-7', body: ''}));
  await notifier.cancel('day-1');
  expect(await notifier.pendingIds()).toHaveLength(49);
});

test('a reminder that never reaches the list is a failure', async () => {
  notifee.createTriggerNotification = async () => {};

  await expect(notifier.schedule(aReminder())).rejects.toThrow('not kept');
});

test('a reminder was shown only if it was delivered since it was last set', async () => {
  const [[deliver]] = notifee.onForegroundEvent.mock.calls;
  await deliver({type: EventType.DELIVERED, detail: {notification: {id: 'monday'}}});
  expect([await notifier.wasShown('monday'), await notifier.wasShown('tuesday')]).toEqual([true, false]);

  await notifier.schedule(aReminder());

  expect(await notifier.wasShown('monday')).toBe(false);
});

test.each([
  ['NOT_DETERMINED', false, false],
  ['DENIED', false, false],
  ['AUTHORIZED', false, true],
  ['PROVISIONAL', false, true],
  ['AUTHORIZED', true, false],
])('status %s with channel blocked %s gives allowed %s', async (status, blocked, allowed) => {
  const settings = async () => ({authorizationStatus: AuthorizationStatus[status]});
  Object.assign(notifee, {
    requestPermission: settings,
    getNotificationSettings: settings,
    isChannelBlocked: async () => blocked,
  });

  expect(await notifier.requestPermission()).toBe(allowed);
  expect(await notifier.isAllowed()).toBe(allowed);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap through %s is heard until listening stops',
  async (way) => {
    const [[deliver]] = notifee[way].mock.calls;
    const listener = jest.fn();
    const stop = notifier.onPress(listener);

    await deliver({type: EventType.DELIVERED, detail: {}});
    await deliver({type: EventType.PRESS});
    stop();
    await deliver({type: EventType.PRESS});

    expect(listener).toHaveBeenCalledTimes(1);
  },
);
