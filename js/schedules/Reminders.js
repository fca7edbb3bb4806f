import {groupBy} from '../utilities/Lists';
import {createQueue} from '../utilities/Queue';
import {digestsOf, wordDigests} from './Digests';
import {selectOpen, storeNotificationIds} from './ScheduleQueries';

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
      await storeNotificationIds(scope, id, ofReminder);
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

  async function arm(reminders) {
    const pending = await notifier.pendingIds();
    for (const id of pending.filter((one) => !reminders.some((reminder) => reminder.id === one))) {
      await notifier.cancel(id);
    }
    const isArmed = (reminder) => pending.includes(reminder.id) && armed.get(reminder.id) === JSON.stringify(reminder);
    for (const reminder of reminders.filter((one) => !isArmed(one))) {
      await notifier.schedule(reminder).then(
        () => armed.set(reminder.id, JSON.stringify(reminder)),
        () => armed.delete(reminder.id),
      );
    }
  }

  async function setAll(scope) {
    const rows = await selectOpen(scope, {});
    const digests = (await notifier.isAllowed()) ? digestsOf(rows, scope) : [];
    await arm(await wordDigests(scope, digests));
    await noteIds(
      lab,
      rows,
      digests.filter(({id}) => armed.has(id)),
    );
  }

  /** Brings the phone's reminders into line with the schedules. It never rejects: the next change tries again. */
  const update = () => enqueue(() => lab.read(setAll)).catch(() => {});

  return {
    isAllowed: () => notifier.isAllowed().catch(() => false),

    // A lab restored on a new phone has not been asked yet, and iOS lists no switch for an app that never asked.
    allow: async () => ((await notifier.requestPermission()) ? lab.refresh() : notifier.openSettings()),

    update,

    /** Runs `work` with all of the phone's places free, and then sets the real reminders again. */
    borrow: (work) => enqueue(() => notifier.cancelAll().then(work)).finally(update),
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
