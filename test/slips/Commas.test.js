import {errorText} from '../../js/locale/Locale';
import {allTypes} from '../../js/records/definitions/Definitions';
import {commaIn, PHYSICAL_BOUNDS} from '../../js/utilities/Numbers';
import {addSample} from '../support/Samples';
import {openTestLab, problemsOf} from '../support/TestLab';

const CHECK = 'calibration.intermediate_check';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
});

test.each([
  ['3,000', {}, 'either'],
  ['−1,250', {}, 'either'],
  ['4,5', {}, 'decimal'],
  ['0,125', {}, 'decimal'],
  ['1234,567', {}, 'decimal'],
  ['7,870', PHYSICAL_BOUNDS.temperature, 'decimal'],
  ['3,000', {min: 100}, 'thousands'],
  ['1,250', {integer: true}, 'thousands'],
  ['1,234.5', {}, 'thousands'],
  ['3.000', {}, undefined],
  ['a,b', {}, undefined],
])('the comma in %s, within %j, is %s', (typed, field, comma) => {
  expect(commaIn(typed, field)).toBe(comma);
});

test('3,400 against 3,000 is not judged until each is settled, in one tap', async () => {
  const typed = {reference: '3,000', measured: '3,400', tolerance: '100'};
  const {record, problems} = await lab.records.preview(CHECK, typed);
  const taking = async (index) => {
    const [reference, measured] = ['reference', 'measured'].map((key) => problems[key].offers[index].value);
    return (await lab.records.preview(CHECK, {...typed, reference, measured})).record.values;
  };

  expect(record.values).not.toHaveProperty('withinTolerance');
  expect(problems.measured.offers.map(errorText)).toEqual(['Use 3400', 'Use 3.4']);
  expect(await taking(0)).toMatchObject({reference: '3000', measured: '3400', withinTolerance: false});
  expect(await taking(1)).toMatchObject({reference: '3', measured: '3.4', withinTolerance: true});
});

test.each([
  [CHECK, {measured: '3.400'}, '3.4'],
  [CHECK, {measured: '37,120', unit: '°C'}, '37.12'],
  ['safety.chemical', {quantity: '2.500'}, '2.5'],
  ['method.verification', {claimedCv: '1,250'}, '1.25'],
  ['tat.summary', {nReports: '12,500'}, '12500'],
])('in %s, %j needs no question', async (type, input, value) => {
  expect((await lab.records.preview(type, input)).record.values[Object.keys(input)[0]]).toBe(value);
});

test('either reading of a count written as 1.255 can be taken', async () => {
  const read = (quantity) => lab.records.preview('reagent.lot', {quantity});
  const taken = await Promise.all((await read('1.255')).problems.quantity.offers.map(({value}) => read(value)));

  expect(taken.map(({record}) => record.values.quantity)).toEqual(['1255', '1.255']);
});

test('a table’s cell is asked about as a field is', async () => {
  const read = (result) => lab.records.preview('eqa.round', {results: [{analyte: 'CK', result}]});
  const {offers} = (await read('1,250')).problems.results.cells[0].result;

  expect(offers.map(errorText)).toEqual(['Use 1250', 'Use 1.25']);
  expect((await read(offers[0].value)).record.values.results[0].result).toBe('1250');
});

test('a reading is held to what its location measures', async () => {
  const fridge = await addSample(lab, 'env_limit');
  const room = await addSample(lab, 'env_limit', {parameter: 'humidity', min: '20', max: '80'});
  const read = (limit, value) => lab.records.add('environment', {limit: limit.id, value, correctiveNote: 'Checked'});

  expect((await read(fridge, '7,870')).values.value).toBe('7.87');
  expect(await problemsOf(read(fridge, '-999'))).toEqual({value: 'problems.belowMin'});
  expect(await problemsOf(read(room, '455'))).toEqual({value: 'problems.aboveMax'});
});

test('humidity limits of −20 to 800% are refused, but ones already saved can be edited', async () => {
  const impossible = {parameter: 'humidity', min: '-20', max: '800'};
  expect(await problemsOf(addSample(lab, 'env_limit', impossible))).toEqual({
    min: 'problems.belowMin',
    max: 'problems.aboveMax',
  });

  const {id} = await addSample(lab, 'env_limit');
  await lab.write((scope) => scope.amend(id, impossible));
  expect((await lab.records.update(id, {min: '20'})).values).toMatchObject({min: '20', max: '800'});
});

test('every temperature and percentage that is typed has both bounds', () => {
  const physical = allTypes.flatMap((type) => type.inputFields).filter(({unit}) => ['%', '°C'].includes(unit));

  expect(physical.filter((field) => !((field.min ?? field.above) < field.max)).map(({key}) => key)).toEqual([]);
});
