import {chipOf, nameOf} from '../../js/records/definitions/Describe';
import {listFiltersOf} from '../../js/registration/ListFilters';
import {moveClock} from '../support/TestLab';
import {IN_FORCE, labWithDocument} from './DocumentLab';

const listed = (lab, chosen) => lab.records.find(listFiltersOf({of: 'document'}, chosen).narrowing);
const names = async (lab, chosen) => (await listed(lab, chosen)).map(nameOf);

test('narrowing the list by type and state finds revisions as well as first drafts', async () => {
  const {lab, id, revise} = await labWithDocument(IN_FORCE);
  await lab.records.add('document', {code: 'QM-001', title: 'Quality manual', docType: 'manual'});
  await revise();

  expect(await names(lab, {state: 'draft'})).toEqual(['SOP-014 v4 · Sample receipt', 'QM-001 v1 · Quality manual']);
  expect(await names(lab, {state: 'draft', field: 'manual'})).toEqual(['QM-001 v1 · Quality manual']);

  await lab.documents.submit(id);
  expect(await names(lab, {state: 'in_review'})).toEqual(['SOP-014 v4 · Sample receipt']);
  expect(await names(lab, {state: 'published'})).toEqual(['SOP-014 · Sample receipt']);
});

test('a row says so from the day after its review was due', async () => {
  const {lab, id} = await labWithDocument(IN_FORCE);
  async function chipOn(day) {
    await moveClock(lab, day);
    return chipOf((await listed(lab, {state: 'published'}))[0]).label;
  }

  expect(await chipOn('2027-01-06')).toBe('Published');
  expect(await chipOn('2027-01-07')).toBe('Review overdue');
  await lab.documents.review(id);
  expect(await chipOn('2027-01-07')).toBe('Published');
});
