import {expect, test} from './support/Journey';
import {button, card, goHome, openSetting, save, setUpLab, shown, tap, type} from './support/Steps';

test('a clause marked from the gap finder gives its reason in Inspection, until it applies again', async ({
  page,
  phone,
}) => {
  const [mark, reason] = ['Mark §5.1 as not applicable', 'The hospital is the legal entity.'];
  await setUpLab(page, phone);
  await openSetting(page, 'Gap finder');
  await tap(page, mark);
  await type(page, 'Why it does not apply', reason);
  await save(page);
  await expect(button(page, 'Mark §5.2 as not applicable')).toBeVisible();
  await expect(button(page, mark)).toBeHidden();

  await goHome(page, 'Inspection');
  await expect(card(page, '5.1,')).toContainText(`Not applicable: ${reason}`);
  await card(page, '5.1,').click();
  await expect(shown(page, '§5.1 was marked by Maya Okafor')).toBeVisible();

  await openSetting(page, 'Clauses not applicable');
  await card(page, '§5.1 Legal entity').click();
  await tap(page, 'It applies again');
  await expect(shown(page, 'Applies again from')).toBeVisible();
  await goHome(page, 'Inspection');
  await expect(card(page, '5.1,')).toContainText('No evidence yet');
});
