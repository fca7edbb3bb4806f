import {createStore} from 'zustand/vanilla';
import {logError} from '../utilities/ErrorLog';
import {groupBy} from '../utilities/Lists';
import {createQueue} from '../utilities/Queue';
import {digestsOf, lateAmong, MOST_DAYS, wordDigests} from './Digests';
import {selectReminded, storeNotificationIds} from './ScheduleQueries';

// Long enough for the screen to be drawn first after a save.
const QUIET_MS = 300;

/** Each schedule holds the id of its next reminder. */
async function noteIds(lab, rows, digests) {
  const ids = new Map(
    [...digests].reverse().flatMap(({id, due, coming}) => [...due, ...coming].map((row) => [row, id])),
  );
  const idOf = (row) => ids.get(row) ?? null;
  const stale = groupBy(
    rows.filter((row) => row.notificationId !== idOf(row)),
    idOf,
  );
  async function store(scope) {
    for (const [id, ofReminder] of stale) {
      await storeNotificationIds(
        scope,
        id,
        ofReminder.flatMap(({keys}) => keys),
      );
    }
  }
  if (stale.size > 0) {
    await lab.write(store, {quiet: true});
  }
}

/** `lab.reminders` */
export function createReminders(lab) {
  const {notifier} = lab.device;

  // What this launch has set. The phone also lists reminders from before it, whose alarms may be dead.
  const armed = new Map();
  const enqueue = createQueue();
  const status = createStore(() => ({haveFailed: false}));

  async function fail(error) {
    await logError(lab.device, 'reminders', error);
    return false;
  }

  /** The phone's reminders, apart from a `late` one, which is left to arrive. */
  async function onPhone(scope) {
    const ids = await notifier.pendingIds();
    const late = lateAmong(ids, scope);
    return {late, pending: ids.filter((id) => id !== late)};
  }

  async function set(reminder) {
    armed.delete(reminder.id);
    await notifier.schedule(reminder);
    armed.set(reminder.id, JSON.stringify(reminder));
    return true;
  }

  /** Says whether all were set. */
  async function arm(reminders, pending) {
    for (const id of pending.filter((one) => !reminders.some((reminder) => reminder.id === one))) {
      await notifier.cancel(id);
    }
    const isArmed = (reminder) => pending.includes(reminder.id) && armed.get(reminder.id) === JSON.stringify(reminder);
    const outcomes = [];
    for (const reminder of reminders.filter((one) => !isArmed(one))) {
      outcomes.push(await set(reminder).catch(fail));
    }
    return outcomes.every(Boolean);
  }

  async function setAll(scope) {
    const rows = await selectReminded(scope, MOST_DAYS);
    const {late, pending} = await onPhone(scope);
    const digests = (await notifier.isAllowed()) ? digestsOf(rows, scope, late ? 1 : 0) : [];
    const areSet = await arm(await wordDigests(scope, digests), pending);
    const armedDigests = digests.filter(({id}) => armed.has(id));
    // They arrive whether or not their ids can be stored.
    await noteIds(lab, rows, armedDigests).catch(fail);
    return areSet;
  }

  /** Brings the phone's reminders into line with the schedules. It never rejects: `status` says how it went. */
  const update = () => enqueue(async () => status.setState({haveFailed: !(await lab.read(setAll).catch(fail))}));

  const freePlaces = () => lab.read(async (scope) => arm([], (await onPhone(scope)).pending));

  return {
    isAllowed: () => notifier.isAllowed().catch(() => false),

    // A lab restored on a new phone has not been asked yet, and iOS lists no switch for an app that never asked.
    allow: async () => ((await notifier.requestPermission()) ? lab.refresh() : notifier.openSettings()),

    update,
    status,

    /** Runs `work` with the phone's places free, and then sets the real reminders again. */
    borrow: (work) => enqueue(() => freePlaces().then(work)).finally(update),
  };
}

/** Updates reminders at launch and whenever the lab's views are refreshed, and never holds up a save. */
export function startReminders(lab) {
  let timer;
  function update() {
    clearTimeout(timer);
    return lab.reminders.update();
  }
  function updateSoon() {
    clearTimeout(timer);
    timer = setTimeout(update, QUIET_MS);
  }
  updateSoon();
  const unsubscribe = lab.store.subscribe(updateSoon);
  return () => {
    unsubscribe();
    return update();
  };
}
