import {expect, test} from './support/Journey';
import {button, card, goBack, openCategory, openSetting, setUpLab, shown, tap, type} from './support/Steps';
import {settle} from './support/Tour';

const PHOTO = {name: 'label.pdf', mime: 'application/pdf', bytes: '%PDF-1.4'};

test('a draft says that its photo was lost when the phone killed the app behind the camera', async ({page, phone}) => {
  await setUpLab(page, phone);
  await openCategory(page, 'Equipment register');
  await tap(page, 'Add');
  await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Camera')]);

  await page.reload();

  await expect(shown(page, 'Attachment lost')).toBeVisible();
  await shown(page, 'Attachment lost').click();
  await expect(shown(page, 'The phone closed Clausebook while')).toBeVisible();
  await phone.chooseFile(PHOTO, () => tap(page, 'Files'));
  await expect(shown(page, 'label.pdf')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', {name: 'Workbench'})).toBeVisible();
  expect(await phone.sql(`SELECT key FROM draft WHERE place ->> 'wasPicking'`)).toEqual([]);
});

test('failed reminders and a failed reload are shown, and Check this phone shares the log', async ({page, phone}) => {
  await setUpLab(page, phone);
  const mend = await page.evaluateHandle(() => {
    const {notifier, preferences} = window.standIns;
    const [{pendingIds}, {get}] = [notifier, preferences];
    const refuse = () => Promise.reject(new Error('Refused for Maya Okafor'));
    notifier.pendingIds = refuse;
    preferences.get = (key) => (key === 'settings' ? refuse() : get(key));
    document.dispatchEvent(new Event('visibilitychange'));
    return () => {
      notifier.pendingIds = pendingIds;
      preferences.get = get;
    };
  });
  await expect(shown(page, 'This may be out of date')).toBeVisible();
  await expect(shown(page, 'Reminders could not be set')).toBeVisible();

  await mend.evaluate((run) => run());
  await tap(page, 'Set them again');
  await expect(button(page, 'Set them again')).toHaveCount(0);
  await tap(page, 'Read them again');
  await expect(button(page, 'Read them again')).toHaveCount(0);

  await openSetting(page, 'Check this phone');
  const log = String((await phone.catchShared(() => tap(page, 'Share the error log'))).bytes);
  expect(log).toContain('reminders: Error');
  expect(log).toContain('reload: Error');
  expect(log).not.toContain('Maya');
});

test('records that will not open leave encrypted, and the screen stays lit meanwhile', async ({page, phone}) => {
  await setUpLab(page, phone);
  await settle(page);
  await phone.kill();
  await page.evaluate(async () => {
    const {files} = window.standIns;
    const bytes = await files.readAll('data/lab.sqlite');
    await files.remove('data');
    await files.append('data/lab.sqlite', bytes.fill(7, 100, 4096));
  });
  await page.reload();
  await expect(shown(page, 'Your records could not be opened')).toBeVisible();
  await card(page, 'Save the unreadable records').click();
  const lit = await page.evaluateHandle(() => {
    const {crypto, display} = window.standIns;
    const [{seal}, seen] = [crypto, []];
    crypto.seal = (message) => seen.push(display.isKeptAwake) && seal(message);
    return () => [seen[0], display.isKeptAwake];
  });

  await type(page, 'Passphrase', 'correct horse battery');
  await type(page, 'Passphrase again', 'correct horse battery');
  await tap(page, 'Create the copy');
  const {name, bytes} = await phone.catchShared(() => tap(page, 'Share'));

  expect(name).toMatch(/Unreadable records\.clausebook$/);
  expect(bytes.includes('Maya Okafor')).toBe(false);
  expect(await lit.evaluate((read) => read())).toEqual([true, false]);
  await goBack(page);
  await expect(card(page, 'Restore a backup')).toBeVisible();
});
