import {chipOf, nameOf, summaryOf} from '../../js/records/definitions/Describe';
import {inputOf} from '../../js/records/definitions/Values';
import {recordTable} from '../../js/reports/page/RecordTable';
import rowsByTable from '../fixtures/first-release-slips.json';
import {openFirstReleaseLab} from '../support/FirstRelease';
import {SLIP} from '../support/TestLab';

// The rows that the first release wrote, on 10 February 2026, for slips that are now caught. Each one's note is its kind.
let lab;
let slips;

beforeEach(async () => {
  lab = await openFirstReleaseLab(rowsByTable);
  const records = await Promise.all(rowsByTable.record.map(([, id]) => lab.records.get(id)));
  slips = records.filter(({values}) => values.note);
});

afterEach(() => lab.close());

const noted = (note) => slips.filter(({values}) => values.note === note);

test('each is read and exported, and its form saves a new note and loses nothing', async () => {
  expect(slips).toHaveLength(28);
  for (const slip of slips) {
    expect(nameOf(slip)).toBeTruthy();
    expect(recordTable([await lab.inspector.records.get(slip.id)]).rows).toHaveLength(1);
    await lab.records.update(slip.id, {...inputOf(slip), note: 'Seen'}, SLIP);
    expect((await lab.records.get(slip.id)).values).toMatchObject({...slip.values, note: 'Seen'});
  }
});

test('a pass against its figures is no longer plain green', () => {
  const chips = [...noted('exception'), ...noted('early')].map(chipOf);

  expect(chips).toEqual(Array(6).fill({tone: 'warning', label: expect.stringMatching(/ by exception$/)}));
});

test('a call that reached nobody names nobody, and a slow month is a miss', () => {
  expect(summaryOf(noted('stale')[0])).not.toMatch(/Osei|min/);
  expect(chipOf(slips.find(({type}) => type === 'tat.summary')).tone).toBe('problem');
});

test('limits that are out of bounds still take readings, and can be mended one at a time', async () => {
  const [{id}] = noted('bounds');

  expect((await lab.records.add('environment', {limit: id, value: '45'})).values.judgement).toBe('in_range');
  expect((await lab.records.update(id, {max: '80'}, SLIP)).values).toMatchObject({min: '-20', max: '80'});
});

test('each lot can still be accepted and finished', async () => {
  for (const {id} of slips.filter(({type}) => type === 'reagent.lot')) {
    await lab.records.update(id, {accepted: 'accepted'});
    expect((await lab.records.update(id, {finishedOn: '2026-03-05'})).values.finishedOn).toBe('2026-03-05');
  }
});

test('editing one of two look-alikes does not point to the other', async () => {
  for (const twin of noted('twin')) {
    expect(await lab.records.lookAlike(twin.type, {...inputOf(twin), note: 'Seen'}, twin.id)).toBeUndefined();
  }
});
