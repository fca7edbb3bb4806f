const MAX_PENDING = 50;

/** Reminders that fire, unseen, once `clock` passes their time. `permissions` remembers the person's answer. */
export function createNotifier({clock, permissions = new Map()}) {
  const reminders = new Map();
  const listeners = new Set();

  const isPending = ({fireAt}) => fireAt + notifier.lateByMs > clock.now().getTime();
  const scheduled = () => [...reminders.values()].filter(isPending).sort((a, b) => a.fireAt - b.fireAt);

  const notifier = {
    async requestPermission() {
      await notifier.setAllowed(permissions.get('notifications') ?? true);
      return notifier.isAllowed();
    },
    isAllowed: async () => permissions.get('notifications') ?? false,
    async schedule({id, fireAt, title, body}) {
      if (![id, title, body].every((text) => typeof text === 'string') || typeof fireAt !== 'number') {
        throw new TypeError('A reminder has text for its id, title and body, and milliseconds for fireAt');
      }
      if (!(fireAt > clock.now().getTime())) {
        throw new RangeError(`Reminder ${id} must fire in the future`);
      }
      if (scheduled().filter((other) => other.id !== id).length >= MAX_PENDING) {
        throw new RangeError(`No more than ${MAX_PENDING} reminders can be pending`);
      }
      reminders.set(id, {id, fireAt, title, body});
    },
    pendingIds: async () => scheduled().map(({id}) => id),
    async cancel(id) {
      reminders.delete(id);
    },
    wasShown: async (id) => reminders.has(id) && !isPending(reminders.get(id)),
    async openSettings() {
      notifier.settingsOpened += 1;
    },
    onPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    // The phone has none of these.
    scheduled,
    // How long an inexact alarm is held back.
    lateByMs: 0,
    settingsOpened: 0,
    async setAllowed(answer) {
      await permissions.set('notifications', answer);
    },
    press: () => listeners.forEach((listener) => listener()),
  };
  return notifier;
}
