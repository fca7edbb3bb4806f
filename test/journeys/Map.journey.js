import {drawFloorPlan} from '../../dev/demo/FloorPlan';
import {expect, test} from './support/Journey';
import {addDevice, button, card, goBack, goHome, pick, setUpLab, shown, tap} from './support/Steps';

const plan = (page) => page.getByRole('img', {name: 'Floor plan'});
const pin = (page) => button(page, 'Balance, In use');

async function pointAt(page, across, down) {
  const {x, y, width, height} = await plan(page).boundingBox();
  return [x + width * across, y + height * down];
}

async function drag(page, from, to) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, {steps: 40});
  await page.mouse.up();
}

const expectPinAt = (page, ...fractions) =>
  expect
    .poll(async () => {
      const [whole, box] = [await plan(page).boundingBox(), await pin(page).boundingBox()];
      return [(box.x + box.width / 2 - whole.x) / whole.width, (box.y + box.height - whole.y) / whole.height];
    })
    .toEqual(fractions.map((fraction) => expect.closeTo(fraction, 1.5)));

test('a floor plan is imported, and a pin is dropped, zoomed, opened, moved and removed', async ({page, phone}) => {
  const importPlan = async (file) => {
    await tap(page, 'Import floor plan');
    await phone.chooseFile(file, () => tap(page, 'Choose a picture file'));
  };
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-7', name: 'Balance'});
  await card(page, 'Department map').click();
  await importPlan({name: 'broken.png', mime: 'image/png', bytes: 'cut short'});
  await expect(page.getByRole('dialog')).toContainText('“broken.png” is not a picture');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).first().click();
  await importPlan(drawFloorPlan());

  await pick(page, 'Add or move a pin', 'Balance');
  await page.mouse.click(...(await pointAt(page, 0.3, 0.4)));
  await tap(page, 'Save pin');
  await expectPinAt(page, 0.3, 0.4);

  await page.setViewportSize({width: 320, height: 640});
  await expect.poll(async () => (await plan(page).boundingBox()).width).toBeLessThan(300);
  await expectPinAt(page, 0.3, 0.4);

  const whole = await plan(page).boundingBox();
  await tap(page, 'Zoom in');
  await expect.poll(async () => (await plan(page).boundingBox()).width).toBeCloseTo(whole.width * 2, 0);
  const centred = await plan(page).boundingBox();
  await drag(page, await pointAt(page, 0.5, 0.6), await pointAt(page, 0.7, 0.6));
  await expect.poll(async () => (await plan(page).boundingBox()).x).toBeGreaterThan(centred.x + 40);
  await expectPinAt(page, 0.3, 0.4);
  await tap(page, 'Zoom out');

  await pin(page).click();
  await expect(button(page, 'Show on the map')).toBeVisible();
  await goBack(page);

  await pick(page, 'Add or move a pin', 'Balance');
  const byItsHead = ([x, y]) => [x, y - 24];
  await drag(page, byItsHead(await pointAt(page, 0.3, 0.4)), byItsHead(await pointAt(page, 0.6, 0.7)));
  await tap(page, 'Save pin');
  await expectPinAt(page, 0.6, 0.7);

  await pick(page, 'Add or move a pin', 'Balance');
  await page.mouse.click(...(await pointAt(page, 0.1, 0.1)));
  await tap(page, 'Back');
  await expectPinAt(page, 0.6, 0.7);

  await page.reload();
  await goHome(page, 'Inspection');
  await card(page, '6.4').click();
  await card(page, 'Department map').click();
  await expectPinAt(page, 0.6, 0.7);
  await expect(page.getByRole('button', {name: /pin|floor plan/})).toHaveCount(0);

  await goHome(page, 'Registration');
  await card(page, 'Equipment register').click();
  await card(page, 'Department map').click();
  await pick(page, 'Add or move a pin', 'Balance');
  await tap(page, 'Remove pin');
  await expect(shown(page, 'No equipment is pinned yet.')).toBeVisible();
});
