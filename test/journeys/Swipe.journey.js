import {expect, test} from './support/Journey';
import {addDevice, button, card, setUpLab} from './support/Steps';

test.use({hasTouch: true});

async function drag(page, from, dx, dy = 0) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await touch('touchStart', from);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', {x: from.x + (dx * step) / 10, y: from.y + (dy * step) / 10});
  }
  await touch('touchEnd');
}

test('a finger slides a row aside and back, and neither that nor a scroll opens its record', async ({page, phone}) => {
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Centrifuge'});
  const row = card(page, 'Centrifuge');
  const {x: rest, y: top} = await row.boundingBox();
  const [left, right] = [40, 340].map((x) => ({x, y: top + 30}));
  const expectRowAt = (x) => expect.poll(async () => (await row.boundingBox()).x).toBe(x);

  await drag(page, right, -60, 200);
  await expectRowAt(rest);
  await expect(button(page, 'Delete')).toHaveCount(0);

  for (const putBack of [() => drag(page, left, 200), () => page.touchscreen.tap(left.x, left.y)]) {
    await drag(page, right, -200);
    await expectRowAt(rest - 210);
    await expect(button(page, 'Delete')).toBeVisible();
    await putBack();
    await expectRowAt(rest);
    await expect(button(page, 'Delete')).toHaveCount(0);
  }

  await drag(page, right, -200);
  await button(page, 'Edit').tap();
  await expect(page.getByRole('textbox', {name: 'Name', exact: true})).toHaveValue('Centrifuge');
});
