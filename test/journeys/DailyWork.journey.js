import {drawFloorPlan} from '../../dev/demo/FloorPlan';
import {addFridges, tapKeys} from './support/BenchSteps';
import {expect, test} from './support/Journey';
import {addDevice, button, card, goBack, leaveBy, openCategory, pick, setUpLab, shown, tap} from './support/Steps';

test.beforeEach(async ({page, phone}) => {
  await page.setViewportSize({width: 360, height: 640});
  await page.clock.install({time: new Date(2026, 2, 5, 8, 30)});
  await setUpLab(page, phone);
});

test('a round opened at 08:30 takes an afternoon reading at 16:00, with value and action in view', async ({page}) => {
  await addFridges(page, ['Reagent fridge 1'], ['Morning', 'Afternoon']);
  await card(page, 'Temperature round').click();
  await expect(shown(page, '1 of 1 · Morning')).toBeVisible();

  await page.clock.setSystemTime(new Date(2026, 2, 5, 16));
  await tapKeys(page, '9.5');
  await expect(shown(page, '1 of 1 · Afternoon')).toBeVisible();
  await tap(page, 'Save and finish');
  await expect(shown(page, 'Say what was done')).toBeVisible();
  for (const text of [/^9\.5$/, 'Out of range by 1.5 °C', 'Say what was done', 'Door found ajar', 'Engineer called']) {
    await expect(shown(page, text)).toBeInViewport({ratio: 1});
  }
  await page.getByRole('radio', {name: 'Engineer called'}).click();
  await leaveBy(page, 'Save and finish');

  await openCategory(page, 'Temperature and humidity');
  await expect(card(page, 'Reagent fridge 1')).toContainText('Afternoon');
});

test('a value left typed past noon says so, and its slow save closes no screen but its own', async ({page, phone}) => {
  await addFridges(page, ['Fridge 1', 'Fridge 2'], ['Morning', 'Afternoon']);
  await card(page, 'Temperature round').click();
  await tapKeys(page, '4');
  await tap(page, 'Save and next');
  await tapKeys(page, '5');
  await expect(shown(page, '2 of 2 · Morning')).toBeVisible();
  await page.clock.fastForward('04:00:00');
  await expect(shown(page, '2 of 2 · Afternoon')).toBeVisible();

  await phone.whileSavesWait(async () => {
    await tap(page, 'Save and finish');
    await card(page, 'Saved 4').click();
    await expect(page.getByTestId('route-Record')).toBeVisible();
  });
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(page.getByTestId('route-Round')).toHaveCount(0);
  await goBack(page);
  await expect(button(page, 'Add a record')).toBeVisible();
});

test('a tap on one of two close map pins opens that one', async ({page, phone}) => {
  const across = {Balance: 170, Mixer: 190};
  for (const name of Object.keys(across)) {
    await addDevice(page, {assetNo: `EQ-${across[name]}`, name});
  }
  await card(page, 'Department map').click();
  await tap(page, 'Import floor plan');
  await phone.chooseFile(drawFloorPlan(), () => tap(page, 'Choose a picture file'));
  for (const [name, x] of Object.entries(across)) {
    await pick(page, 'Add or move a pin', name);
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.mouse.click(x, 250);
    await leaveBy(page, 'Save pin');
  }

  for (const name of Object.keys(across)) {
    const {x, y, width, height} = await button(page, `${name}, In use`).boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(page.getByRole('heading', {level: 1})).toHaveText(name);
    await goBack(page);
  }
});
