import {addFridges} from './support/BenchSteps';
import {expect, test} from './support/Journey';
import {card, pick, save, setDate, setUpLab, shown, type} from './support/Steps';

test('the gap finder counts down to an assessment, and a finding that is mended is gone', async ({page, phone}) => {
  const heading = (name) => page.getByRole('heading', {name});
  await page.clock.install({time: new Date(2026, 2, 2, 7)});
  await setUpLab(page, phone);
  await addFridges(page, ['Fridge 1']);
  await page.clock.setSystemTime(new Date(2026, 2, 5, 10));
  await page.setViewportSize({width: 390, height: 2000});
  await page.reload();
  await card(page, 'Gap finder').click();

  await card(page, 'No assessment is planned').click();
  await page.getByRole('textbox').first().fill('National Accreditation Service');
  await setDate(page, 'Planned for', '2026-04-16');
  await save(page);
  await expect(card(page, 'Assessment in 42 days')).toBeVisible();

  await expect(heading('§5.2 Laboratory director')).toBeVisible();
  await card(page, 'No evidence yet, Add: Appointment').first().click();
  await pick(page, 'Staff member', 'Maya Okafor');
  await save(page);
  await expect(heading('§5.1 Legal entity')).toBeVisible();
  await expect(heading('§5.2 Laboratory director')).toBeHidden();

  await card(page, '3 readings were missed').click();
  await expect(shown(page, 'Never fill a gap')).toBeVisible();
  await card(page, 'Raise nonconformity').click();
  await type(page, 'Immediate action', 'The logger shows 3 to 5 °C throughout');
  await save(page);
  await expect(heading('§6.4 Equipment')).toBeVisible();
  await expect(card(page, '3 readings were missed')).toBeHidden();
});
