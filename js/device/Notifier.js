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

const LOOK_EVERY_MS = 25;
const MOST_LOOKS = 80;

// Android reads a notification's text as HTML.
const asShown = (text) => (Platform.OS === 'android' ? Mustache.escape(text).replace(/\n/g, '<br>') : text);

const allows = async ({authorizationStatus}) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL));

/** On Android the library answers before it has written its list, and never says if that fails. */
async function untilListed(id, isWanted) {
  for (let looks = 1; (await notifee.getTriggerNotificationIds()).includes(id) !== isWanted; looks++) {
    if (looks === MOST_LOOKS) {
      throw new Error(`Reminder ${id} was not ${isWanted ? 'kept' : 'cancelled'}`);
    }
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
}

async function cancel(id) {
  await notifee.cancelTriggerNotification(id);
  await untilListed(id, false);
}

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
  await untilListed(id, true);
}

/** Call once as the bundle loads: Android delivers a tap before any screen is drawn. */
export function startNotifier() {
  const listeners = new Set();
  const shown = new Set();
  const hear = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      listeners.forEach((listener) => listener());
    } else if (type === EventType.DELIVERED) {
      shown.add(detail.notification?.id);
    }
  };
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  return {
    requestPermission: async () => allows(await notifee.requestPermission()),
    isAllowed: async () => allows(await notifee.getNotificationSettings()),
    schedule(reminder) {
      shown.delete(reminder.id);
      return schedule(reminder);
    },
    wasShown: async (id) => shown.has(id),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancel,
    openSettings: () => Linking.openSettings(),
    onPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
