import {t} from '../../locale/Locale';
import {insist} from './Expect';

const ID = 'selfcheck';
const FIRES_AFTER_MS = 4000;
const SECONDS_WAITED = 15;

const oneSecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

async function tryReminder({notifier, clock}) {
  const isPending = async () => (await notifier.pendingIds()).includes(ID);
  const fireAt = clock.now().getTime() + FIRES_AFTER_MS;
  await notifier.schedule({id: ID, fireAt, title: t('selfcheck.title'), body: t('selfcheck.trialReminder')});
  insist(await isPending(), 'reminder');
  for (let second = 0; second < SECONDS_WAITED; second++) {
    await oneSecond();
    if (await notifier.wasShown(ID)) {
      return undefined;
    }
  }
  insist((await isPending()) || (await notifier.wasShown(ID)), 'unshown');
  return 'late';
}

export const checkReminder = async ({device, reminders}) =>
  (await device.notifier.isAllowed()) ? reminders.borrow(() => tryReminder(device)) : 'notAllowed';
