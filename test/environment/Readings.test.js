import {textOf} from '../../js/records/definitions/Describe';
import {at, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {addLimit, addReading} from './Fridge';

const correctiveNote = 'Door closed';
let lab;
let fridge;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-01'});
  fridge = await addLimit(lab);
  await moveClock(lab, '2026-03-10');
});

test('Acceptance 3: 8.5 under 2 to 8 °C is out of range, and cannot be saved without its note', async () => {
  const needsNote = {correctiveNote: 'problems.required'};

  expect(await problemsOf(addReading(lab, fridge, '8.5'))).toEqual(needsNote);
  expect(await problemsOf(addReading(lab, fridge, '8.5', {correctiveNote: '   '}))).toEqual(needsNote);
  expect((await addReading(lab, fridge, '8.5', {correctiveNote})).values.judgement).toBe('out_of_range');
});

test.each([
  [{value: '2'}, 'in_range'],
  [{value: '8,0'}, 'in_range'],
  [{value: '8.0000000000000001'}, 'out_of_range'],
  [{value: '0'}, 'out_of_range'],
  [{value: '5', minSeen: '2', maxSeen: '8'}, 'in_range'],
  [{value: '5', minSeen: '0'}, 'out_of_range'],
  [{value: '5', maxSeen: '11'}, 'out_of_range'],
  [{value: '4.5.1'}, undefined],
])('as it is typed, %j is judged %s', async (typed, judgement) => {
  const {record} = await lab.records.preview('environment', {limit: fridge.id, ...typed});

  expect(record.values.judgement).toBe(judgement);
});

test('a freezer’s limits and readings are negative', async () => {
  const freezer = await addLimit(lab, {location: 'Freezer', min: '−86', max: '-70'});

  expect((await addReading(lab, freezer, '−80')).values.judgement).toBe('in_range');
  expect((await addReading(lab, freezer, '-69.9', {correctiveNote})).values.judgement).toBe('out_of_range');
});

test('an edit that takes a reading out of range needs the note too', async () => {
  const reading = await addReading(lab, fridge, '5');

  expect(await problemsOf(lab.records.update(reading.id, {value: '9'}))).toEqual({correctiveNote: 'problems.required'});
});

describe('when a limit of 2 to 8 becomes 2 to 6', () => {
  let reading;

  beforeEach(async () => {
    reading = await addReading(lab, fridge, '7.5');
    await lab.records.update(fridge.id, {max: '6'});
  });

  test('a saved reading keeps and shows the limits it was judged by, through an edit too', async () => {
    const edited = await lab.records.update(reading.id, {value: '7.4'});

    expect(['judgement', 'limitMin', 'limitMax'].map((key) => textOf(edited, key))).toEqual([
      'In range',
      '2 °C',
      '8 °C',
    ]);
  });

  test('a new reading is judged by the limits of its own day', async () => {
    const yesterday = await addReading(lab, fridge, '7.5', {when: '2026-03-09'});
    expect(yesterday.values.judgement).toBe('in_range');
    expect((await addReading(lab, fridge, '7.5', {correctiveNote})).values.judgement).toBe('out_of_range');

    const moved = await lab.records.update(yesterday.id, {occurredAt: at('2026-03-10'), correctiveNote}, SLIP);
    expect(moved.values).toMatchObject({limitMax: '6', judgement: 'out_of_range'});
  });
});

test('a limit’s minimum is below its maximum', async () => {
  const limitOf = (min, max) => problemsOf(addLimit(lab, {location: 'Fridge 2', min, max}));

  expect(await limitOf('8', '2')).toEqual({min: 'problems.aboveField'});
  expect(await limitOf('8', '8.0')).toEqual({min: 'environment.minNotBelowMax'});
});

test('a limit with readings cannot change its unit under them', async () => {
  await addReading(lab, fridge, '5');

  expect(await problemsOf(lab.records.update(fridge.id, {parameter: 'humidity'}))).toEqual({
    parameter: 'environment.parameterFixed',
  });
});

test('an ended limit takes no later reading, and its old ones stay editable', async () => {
  const reading = await addReading(lab, fridge, '5');
  await lab.records.update(fridge.id, {endedOn: '2026-03-08'});

  expect(await problemsOf(addReading(lab, fridge, '5'))).toEqual({limit: 'environment.limitEnded'});
  expect((await lab.records.update(reading.id, {note: 'Last one'})).values.note).toBe('Last one');
});

describe('a reading’s time of day', () => {
  const addRoom = (...slots) => addLimit(lab, {location: 'Cold room', slots});

  test.each([
    [['morning', 'afternoon'], '00:10', 'morning'],
    [['morning', 'afternoon'], '11:59', 'morning'],
    [['morning', 'afternoon'], '12:00', 'afternoon'],
    [['morning', 'evening'], '01:00', 'morning'],
    [['morning', 'night'], '01:00', 'night'],
    [['morning', 'night'], '22:00', 'night'],
    [[], '09:00', undefined],
  ])('among %j at %s is %s', async (slots, time, slot) => {
    const reading = await addReading(lab, await addRoom(...slots), '5', {when: `2026-03-09 ${time}`});

    expect(reading.values.slot).toBe(slot);
  });

  test('follows a corrected time, unless somebody chose it', async () => {
    const room = await addRoom('morning', 'afternoon');
    const slotAfterMoving = async (values) => {
      const {id} = await addReading(lab, room, '5', values);
      return (await lab.records.update(id, {occurredAt: at('2026-03-09', '13:00')})).values.slot;
    };

    expect(await slotAfterMoving({when: '2026-03-09 08:00'})).toBe('afternoon');
    expect(await slotAfterMoving({when: '2026-03-09 12:10', slot: 'morning'})).toBe('morning');
  });
});
