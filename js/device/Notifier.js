import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import Mustache from 'mustache';
import {Linking, Platform} from 'react-native';
import {t} from '../locale/Locale';

const CHANNEL = 'due';

// Android's limit. iOS keeps 64.
const MAX_PENDING = 50;

// Android reads a notification's text as HTML.
const asShown = (text) => (Platform.OS === 'android' ? Mustache.escape(text).replace(/\n/g, '<br>') : text);

const allows = async ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL));

async function schedule({id, fireAt, title, body}) {
  const others = (await notifee.getTriggerNotificationIds()).filter((other) => other !== id);
  if (others.length >= MAX_PENDING) {
    throw new RangeError(`No more than ${MAX_PENDING} reminders can be pending`);
  }
  await notifee.createChannel({
    id: CHANNEL,
    name: t('device.reminderChannel'),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title: asShown(title),
      body: asShown(body),
      ios: {sound: 'default'},
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
        // Without this style Android shows one line of the body.
        ...(body && {style: {type: AndroidStyle.BIGTEXT, text: asShown(body)}}),
      },
    },
    // An exact alarm needs a permission. Without it the reminder is listed but never fires.
    {type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  );
}

/** Call once as the bundle loads: Android delivers a tap before any screen is drawn. */
export function startNotifier() {
  const listeners = new Set();
  const relayPress = async ({type}) => {
    if (type === EventType.PRESS) {
      listeners.forEach((listener) => listener());
    }
  };
  notifee.onForegroundEvent(relayPress);
  notifee.onBackgroundEvent(relayPress);

  return {
    requestPermission: async () => allows(await notifee.requestPermission()),
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    schedule,
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelTriggerNotifications(),
    openSettings: () => Linking.openSettings(),
    onPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
