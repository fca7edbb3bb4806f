import {expect, test} from './support/Journey';
import {
  addOperator,
  button,
  card,
  choose,
  draftDocument,
  goHome,
  openCategory,
  openSetting,
  pick,
  save,
  setUpLab,
  shown,
  switchOperator,
  tap,
  type,
} from './support/Steps';

async function enterPin(page, pin, action = 'Confirm') {
  const sheet = page.getByRole('dialog', {name: /^(New )?PIN|Enter a PIN/});
  await expect(sheet.getByRole('img', {name: '0 digits entered'})).toBeVisible();
  for (const digit of pin) {
    await tap(sheet, digit);
  }
  await tap(sheet, action);
}

async function setPin(page, pin) {
  await openSetting(page, 'Personal PIN');
  await tap(page, 'Set a PIN');
  await enterPin(page, pin, 'Next');
  await enterPin(page, pin, 'Save');
  await expect(button(page, 'Change PIN')).toBeVisible();
}

test('a PIN confirms a signature, and an entry after a pause loses nothing', async ({page, phone}) => {
  await setUpLab(page, phone);
  await setPin(page, '0471');
  await draftDocument(page);
  await tap(page, 'Submit for review');
  await tap(page, 'Sign');
  await enterPin(page, '1111');
  await expect(shown(page, 'That PIN is wrong.')).toBeVisible();
  await enterPin(page, '0471');
  await expect(shown(page, 'Maya Okafor, confirmed by PIN')).toBeVisible();

  await openCategory(page, 'Equipment register');
  await tap(page, 'Add');
  await type(page, 'Asset number', 'EQ-1');
  await type(page, 'Name', 'Balance');
  await page.clock.fastForward('15:00');
  await tap(page, 'Save');
  await tap(page.getByRole('dialog'), 'Close');
  await expect(shown(page, 'it needs the PIN of Maya Okafor')).toBeVisible();
  await tap(page, 'Save');
  await enterPin(page, '0471');
  await expect(card(page, 'Balance')).toBeVisible();
});

test('an inspector cannot leave inspector mode without the PIN', async ({page, phone}) => {
  await setUpLab(page, phone);
  await setPin(page, '0471');
  await openSetting(page, 'Hand to inspector');
  await tap(page, 'Hand over');
  await button(page, /Press and hold/).hover();
  await page.mouse.down();
  await expect(button(page, 'Leave')).toBeVisible();
  await page.mouse.up();
  await tap(page, 'Leave');
  await expect(shown(page, 'Enter it to take the phone back.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await enterPin(page, '0471');
  await expect(page.getByRole('tab')).toHaveCount(4);
});

test('a forgotten PIN is cleared before a witness, and its owner is told', async ({page, phone}) => {
  await setUpLab(page, phone);
  await addOperator(page, 'Jun Tan');
  await setPin(page, '0471');
  await switchOperator(page, 'Jun Tan');
  await setPin(page, '2468');
  await goHome(page, 'Workbench');

  await switchOperator(page, 'Maya Okafor');
  await tap(page, 'Forgot PIN');
  await type(page, 'Reason', 'Back from leave');
  await tap(page, 'Clear PIN');
  await enterPin(page, '2468');
  await expect(shown(page, 'Witnessed by Jun Tan. Reason: Back from leave')).toBeVisible();
  await tap(page, 'I have read this');
  await expect(shown(page, 'Witnessed by Jun Tan')).toBeHidden();
});

test('a colleague’s exposure is shown for 15 minutes after a tap, which its history keeps', async ({page, phone}) => {
  await page.clock.install({time: new Date(2027, 0, 7, 9, 1)});
  await setUpLab(page, phone);
  await addOperator(page, 'Jun Tan');
  await openCategory(page, 'Exposures and safety incidents');
  await tap(page, 'Add');
  await choose(page, 'Kind', 'Occupational exposure');
  await pick(page, 'Person exposed', 'Maya Okafor');
  await choose(page, 'Route of exposure', 'Sharps');
  await type(page, 'What happened', 'Needle through a glove');
  await save(page);
  await card(page, 'Maya Okafor, Occupational').click();
  await tap(page, 'Edit');
  await expect(page.getByRole('textbox', {name: 'What happened'})).toBeVisible();

  await switchOperator(page, 'Jun Tan');
  await expect(page.getByRole('textbox', {name: 'What happened'})).toBeHidden();
  await openCategory(page, 'Exposures and safety incidents');
  await card(page, 'Occupational exposure, Details are covered').click();
  await tap(page, 'Show details');
  await expect(shown(page, 'Needle through a glove')).toBeVisible();
  await expect(shown(page, 'Covered details shown')).toBeVisible();

  // The first step passes a quarter of an hour, at which every view is read again. The second passes none.
  await page.clock.fastForward('14:00');
  await expect(shown(page, 'Needle through a glove')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(button(page, 'Show details')).toBeVisible();
  await expect(shown(page, 'Needle through a glove')).toBeHidden();
});
