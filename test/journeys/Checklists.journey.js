import {expectedChoicesOf} from '../../js/checklists/Items';
import {STARTING_POINTS} from '../../js/qc/panels/StartingPoints';
import {expect, test} from './support/Journey';
import {addDevice, button, card, choose, goHome, openCategory, save, setUpLab, shown, tap, type} from './support/Steps';

const MOST_TAPS = 24;

async function tickIn(page, opener, name, query) {
  await card(page, opener).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('checkbox', {name}).first().click();
  await tap(page, 'Done');
}

test('Effort: strip QC', async ({page, phone}) => {
  test.slow();
  await phone.openReferenceLab();
  const {items, controls} = STARTING_POINTS.find(({analyte}) => analyte === 'Urine strip');
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), true));

  await card(page, 'QC · Urine strip').click();
  await expect(page.getByRole('radiogroup')).toHaveCount(20);
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
  for (const row of items) {
    const level = controls.findIndex(({control}) => control === row.control);
    const pad = page.getByRole('radiogroup', {name: row.item, exact: true}).nth(level);
    await pad.getByRole('radio', {name: expectedChoicesOf(row)[0], exact: true}).click();
  }
  await save(page);
  test.info().annotations.push({type: 'taps', description: String(taps)});
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);

  await openCategory(page, 'Internal quality control');
  await expect(button(page, /^Urine strip · Level \d.*7 Jan 2027.*As expected/)).toHaveCount(2);
  await card(page, 'QC panels').click();
  await card(page, 'Urine strip').click();
  await card(page, 'Results by day').click();
  await choose(page, 'Control', 'Level 2');
  await expect(page.getByRole('img', {name: /^Blood · 1 Jan · Problem.* · Trace$/})).toBeVisible();
});

test('a CO₂ log is made from nothing, and the day that it misses is in the gap finder', async ({page, phone}) => {
  test.slow();
  await page.clock.install({time: new Date(2026, 2, 3, 9)});
  await setUpLab(page, phone);
  await openCategory(page, 'Biosafety, waste and chemicals');
  await card(page, 'Checklists').click();
  await tap(page, 'Add');
  await type(page, 'Name', 'Incubator CO₂');
  await choose(page, 'Frequency', 'Daily');
  await tap(page, 'Add row');
  await type(page, 'Item', 'CO₂');
  await choose(page, 'Answered with', 'Number');
  await type(page, 'Minimum', '4.5');
  await type(page, 'Maximum', '5.5');
  await type(page, 'Unit', '%');
  await save(page);

  await goHome(page, 'Workbench');
  await card(page, 'Incubator CO₂').click();
  await tap(page, 'Save');
  await expect(shown(page, 'Answer CO₂.')).toBeVisible();
  await type(page, 'CO₂', '5,1');
  await save(page);

  await page.clock.setSystemTime(new Date(2026, 2, 5, 9));
  await phone.open();
  await card(page, 'Incubator CO₂').first().click();
  await type(page, 'CO₂', '3.9');
  await type(page, 'Action taken', 'Cylinder changed');
  await save(page);

  await button(page, /Gap finder/).click();
  await button(page, /^Routine check missed on 1 day.*Incubator CO₂ · 4 Mar 2026/).click();
  await button(page.getByRole('dialog'), /Checklist/).click();
  await card(page, 'Results by day').click();
  await expect(page.getByRole('img', {name: 'Signed · 4 Mar · Missed'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Trend of CO₂ (%)'})).toBeVisible();
});

test('§6.4 is audited, put down, resumed and signed, through to its report', async ({page, phone}) => {
  test.slow();
  await setUpLab(page, phone);
  await addDevice(page, {assetNo: 'EQ-1', name: 'Osmometer'});
  await openCategory(page, 'Audits and record reviews');
  await card(page, 'Audit coverage').click();
  await card(page, '§6.4 Equipment').click();
  await save(page);

  async function answer(verdict, fillMore) {
    await button(page, /^(Start|Continue) the audit/).click();
    await choose(page, 'Verdict', verdict);
    await fillMore?.();
    await save(page);
  }
  const resume = async (name) => {
    await openCategory(page, 'Audits and record reviews');
    await button(page, name).click();
  };

  await resume(/^§6.4 Equipment/);
  await answer('Conforming');
  await expect(shown(page, '1 of 7 answered')).toBeVisible();
  await answer('Conforming', async () => {
    await expect(button(page, /^Equipment register, 1/)).toBeVisible();
    await tickIn(page, 'Sample this evidence', 'Osmometer', 'osmo');
  });

  await phone.open();
  await resume(/^§6.4 Equipment.*2 of 7 answered/);
  const rest = [
    ['Not applicable'],
    ['Observation', 'The manual is kept in another room'],
    ['Nonconforming', 'The osmometer has no maintenance plan'],
    ['Conforming'],
    ['Conforming'],
  ];
  for (const [index, [verdict, seen]] of rest.entries()) {
    await expect(shown(page, `${index + 2} of 7 answered`)).toBeVisible();
    await answer(verdict, () => seen && type(page, 'What was seen', seen));
  }
  await expect(button(page, /^NC-.*no maintenance plan/)).toBeVisible();
  await tap(page, 'Conclude and sign');
  await type(page, 'Conclusion', 'Sound, but for maintenance');
  await save(page);

  await card(page, 'Audit report').click();
  const report = await phone.catchOpened(() => tap(page, 'Share'));
  await expect(report.getByRole('heading', {level: 1})).toHaveText('Internal audit report: §6.4 Equipment');
  await expect(report.getByRole('row', {name: /^§6.4.2.*Conforming.*Sampled: .*Osmometer/})).toBeVisible();
  await expect(report.getByRole('row', {name: /^§6.4.5.*Nonconforming NC-/})).toBeVisible();
  await expect(report.locator('dl').first()).toContainText(/Signed off by\s*Maya Okafor/);

  await resume(/^Audit coverage/);
  await expect(button(page, /^§6.4 Equipment(?=.*Still to audit: 6.4.3(,|$))(?=.*Partly audited)/)).toBeVisible();
});
