import {addFridges, tapKeys} from './support/BenchSteps';
import {countTaps} from './support/Effort';
import {expect, test} from './support/Journey';
import {button, card, choose, goHome, leaveBy, openCategory, save, setUpLab, shown, tap, type} from './support/Steps';

test.beforeEach(async ({page, phone}) => {
  await page.clock.install({time: new Date(2026, 2, 5, 7)});
  await setUpLab(page, phone);
});

test('Acceptance 3: 8.5 under 2 to 8 °C is out of range, and is not saved without a note', async ({page}) => {
  await addFridges(page, ['Fridge 1']);
  await openCategory(page, 'Temperature and humidity');
  await card(page, 'Month chart').click();
  await tap(page, 'Add reading');

  await type(page, 'Reading', '8.5');
  await expect(shown(page, 'Out of range')).toBeVisible();
  await tap(page, 'Save');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await type(page, 'Corrective action', 'Door closed');
  await save(page);
  await expect(card(page, '8.5 °C, Door closed')).toContainText('Out of range');

  await goHome(page, 'Inspection');
  await card(page, '6.3,').click();
  await card(page, 'Month chart').click();
  await expect(card(page, '8.5 °C, Door closed')).toBeVisible();
  await expect(button(page, 'Add reading')).toBeHidden();
});

test('from the Workbench, ten readings of 4.5 take 41 taps', async ({page, phone}) => {
  const fridges = Array.from({length: 10}, (_, n) => `Fridge ${n + 1}`);
  await addFridges(page, fridges);
  const effort = await countTaps(page, phone);

  await card(page, 'Temperature round').click();
  for (const [index, fridge] of fridges.entries()) {
    await expect(shown(page, `${index + 1} of 10`)).toBeVisible();
    await tapKeys(page, '4.5');
    await tap(page, fridge === fridges.at(-1) ? 'Save and finish' : 'Save and next');
  }

  await expect(card(page, 'Temperature round, 10 places')).toContainText('Done');
  expect(effort.taps).toBe(41);
});

test('a round asks for a note, survives a full phone, and leaves a skipped place pending', async ({page, phone}) => {
  await addFridges(page, ['Fridge 1', 'Fridge 2', 'Fridge 3']);
  await card(page, 'Temperature round').click();
  await expect(shown(page, 'Tap in the value')).toBeVisible();

  await tapKeys(page, '45');
  await choose(page, 'Corrective action', 'Contents moved');
  await tap(page, 'Delete last digit');
  await tap(page, 'Save and next');
  await expect(card(page, 'Saved 4 °C')).toContainText('In range');

  await tap(page, 'Still to enter');
  await page.getByRole('radio', {name: 'Fridge 3'}).click();
  await tapKeys(page, '-0.5');
  await expect(shown(page, 'Out of range by 2.5 °C')).toBeVisible();
  await tap(page, 'Save and next');
  await expect(shown(page, 'Say what was done, then save.')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await choose(page, 'Corrective action', 'Other');
  await type(page, 'What was done', 'Thermostat turned up. '.repeat(60));
  await tap(page, 'OK');

  await phone.fillDisk();
  await tap(page, 'Save and next');
  await expect(shown(page, 'storage is full')).toBeVisible();
  await phone.freeDisk();
  await tap(page, 'Save and next');
  await expect(card(page, 'Saved -0.5 °C')).toContainText('Out of range');
  await leaveBy(page, 'Skip');

  await expect(card(page, 'Temperature round, Fridge 2')).toContainText('Pending');
  await openCategory(page, 'Temperature and humidity');
  await card(page, 'Fridge 1').click();
  await expect(shown(page, 'Upper limit')).toBeVisible();
  await expect(shown(page, 'Contents moved')).toBeHidden();
});

test('keys tapped while a slow phone is still saving go to the next reading', async ({page}) => {
  await addFridges(page, ['Fridge 1', 'Fridge 2']);
  await card(page, 'Temperature round').click();
  await tapKeys(page, '3');
  const storage = await page.evaluateHandle(() => {
    const [connection] = window.standIns.database.connections.values();
    const {execute} = connection;
    const {promise, resolve} = Promise.withResolvers();
    connection.execute = (...statement) => promise.then(() => execute(...statement));
    return {resume: resolve};
  });

  await tap(page, 'Save and next');
  await tapKeys(page, '4.');
  await storage.evaluate(({resume}) => resume());
  await expect(card(page, 'Saved 3 °C')).toBeVisible();
  await tapKeys(page, '5');
  await leaveBy(page, 'Save and finish');

  await openCategory(page, 'Temperature and humidity');
  await expect(card(page, 'Fridge 2')).toContainText('4.5 °C');
});

test('the morning round leaves the afternoon pending, and it can be taken early', async ({page}) => {
  await addFridges(page, ['Fridge 1'], ['Morning', 'Afternoon']);
  await card(page, 'Temperature round').click();
  await expect(shown(page, '1 of 1 · Morning')).toBeVisible();
  await tapKeys(page, '4');
  await leaveBy(page, 'Save and finish');

  await card(page, 'Temperature round, Afternoon').click();
  await card(page, 'Afternoon, Take this reading early').click();
  await tapKeys(page, '5');
  await leaveBy(page, 'Save and finish');

  await expect(card(page, 'Temperature round')).toHaveText([/Done/]);
});
