import {categories, typesOf} from '../../js/records/definitions/Definitions';
import {findCategories, findTypes} from '../../js/records/search/TypeSearch';
import clauseWords from '../../json/topics.json';

const idsOf = (found) => found.map(({id}) => id);

test.each([
  ['rejection', ['specimen_nc']],
  ['sample rejections', ['specimen_nc']],
  ['CAPA', ['nonconformity']],
  ['tat', ['tat']],
  ['critcal', ['critical_value']],
  ['critcial', ['critical_value']],
  ['calibrating', ['calibration']],
  ['amendment', ['report_event']],
  ['non-conformity', ['nonconformity']],
  ['Q.C.', ['iqc']],
  ['fridge', ['environment']],
  ['A26-004711', []],
  ['  ', idsOf(categories)],
])('“%s” finds the categories %j', (query, ids) => {
  expect(idsOf(findCategories(query))).toEqual(ids);
});

test.each([
  ['rejection', ['specimen_nc.rejected']],
  ['CAPA', ['nonconformity']],
  ['tat', ['tat.specimen', 'tat.summary']],
  ['critcal', ['critical_value']],
  ['needlestick', ['incident.exposure']],
  ['handovr', ['handover']],
])('“%s” finds the kinds %j', (query, ids) => {
  expect(idsOf(findTypes(query, typesOf(['any', 'handover'])))).toEqual(ids);
});

test('every category and kind is found by its own name, and every topic of Inspection finds a category', () => {
  const kinds = typesOf('any');
  const topics = Object.values(clauseWords).flatMap((words) => words.split(' '));

  expect(idsOf(categories.filter((category) => !findCategories(category.title).includes(category)))).toEqual([]);
  expect(idsOf(kinds.filter((kind) => !findTypes(kind.noun, kinds).includes(kind)))).toEqual([]);
  expect(topics.filter((topic) => findCategories(topic).length === 0)).toEqual([]);
});
