import {createTestDevice} from '../support/TestDevice';

const now = new Date(2026, 2, 5, 9);
const MINUTE = 60000;
const inMinutes = (minutes) => ({
  id: `r${minutes}`,
  fireAt: now.getTime() + minutes * MINUTE,
  title: 'Due',
  body: 'Balance',
});

test('refuses a reminder that is not in the future', async () => {
  await expect(createTestDevice({now}).notifier.schedule(inMinutes(0))).rejects.toThrow(/future/);
});

test('refuses a 51st reminder until one has fired, but lets one be replaced', async () => {
  const {notifier, clock} = createTestDevice({now});
  for (let minutes = 1; minutes <= 50; minutes++) {
    await notifier.schedule(inMinutes(minutes));
  }
  await notifier.schedule(inMinutes(50));
  await expect(notifier.schedule(inMinutes(51))).rejects.toThrow(/No more than 50/);

  clock.advance(MINUTE);
  await notifier.schedule(inMinutes(51));
  expect(await notifier.pendingIds()).toHaveLength(50);
});

test('is allowed only after asking, and a refusal stands', async () => {
  const {notifier} = createTestDevice({now});
  expect(await notifier.isAllowed()).toBe(false);
  expect(await notifier.requestPermission()).toBe(true);

  await notifier.setAllowed(false);
  expect(await notifier.requestPermission()).toBe(false);
});
