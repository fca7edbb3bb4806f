import {typeOf} from '../../js/records/definitions/Definitions';
import {nameOf, textOf} from '../../js/records/definitions/Describe';
import {readRoster} from '../../js/records/operators/OperatorQueries';
import {saveOperator} from '../../js/records/operators/Operators';
import {readOnce} from '../../js/records/reading/ReadOnce';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';

let lab;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
});

describe('the roster that a scope is handed', () => {
  const expectTrue = () =>
    lab.read(async ({sql, operators, renames}) => expect({operators, renames}).toEqual(await readRoster({sql})));

  test('follows a rename and a quiet write, and not a write that failed', async () => {
    const jun = await lab.write((scope) => saveOperator(scope, {name: 'Jun Park'}), {quiet: true});
    await expectTrue();
    await lab.operators.save({id: jun.id, name: 'Jun Kim'});
    await expectTrue();

    const failing = lab.write(async (scope) => {
      await saveOperator(scope, {id: jun.id, name: 'Jun Lee'});
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    await expectTrue();
  });

  test('holds someone who was added earlier in the same write', async () => {
    const entry = await lab.write(async (scope) => {
      await scope.add('work_log', {text: 'Before'});
      const {id} = await saveOperator(scope, {name: 'Jun Park'});
      return scope.add('work_log', {text: 'After', operatorId: id});
    });
    expect(entry.links.operatorId.name).toBe('Jun Park');
  });
});

test('a record that a write has linked is read anew once it is changed or has a namesake', async () => {
  const device = await addSample(lab, 'equipment', {name: 'Meter', assetNo: 'A1'});
  const series = await addSample(lab, 'qc_series', {device: device.id});

  await lab.write(async (scope) => {
    const named = async () => [
      textOf(await scope.records.get(series.id), 'device'),
      nameOf(await scope.records.get(device.id)),
    ];
    expect(await named()).toEqual(['Meter', 'Meter']);
    await scope.add('equipment', {name: 'Meter', assetNo: 'A2'});
    expect(await named()).toEqual([expect.stringContaining('A1'), expect.stringContaining('A1')]);
    await scope.update(device.id, {name: 'Reader'});
    expect(await named()).toEqual(['Reader', 'Reader']);
  });
});

test('what is not over by a day is found the same along each index', async () => {
  const lots = [];
  for (const lot of ['L1', 'L2', 'L3']) {
    lots.push(await addSample(lab, 'qc_series', {analyte: 'Glucose', level: 'Low', lot}));
  }
  await moveClock(lab, '2026-03-20');
  await lab.records.update(lots[0].id, {endedOn: '2026-03-09'});
  await lab.records.update(lots[1].id, {endedOn: '2026-03-10'});

  for (const along of [{}, {subject: lots[0].subject}, {limit: 5}]) {
    const found = async (endedOn) =>
      (await lab.records.find({of: 'qc_series', notOver: {endedOn}, ...along})).map(({values}) => values.lot);
    expect(await found()).toEqual(['L3', 'L2', 'L1']);
    expect(await found('2026-03-10')).toEqual(['L3', 'L2']);
    expect(await found('9999-12-31')).toEqual(['L3']);
  }
});

test('a picker’s first choices are the start of its whole list, however many are asked for', async () => {
  for (const analyte of ['pO2', 'T4 free', 'Ca', 'T10', 'ca ionised', 'T4', 'Élastase', 'CA 19-9', 'PO2']) {
    await addSample(lab, 'qc_series', {analyte});
  }
  const offered = async (most) =>
    (await lab.records.linkChoices(typeOf('iqc.quantitative').fieldsByKey.series, {}, '', most)).map(nameOf);
  const all = await offered(100);
  expect(all).toHaveLength(9);
  for (let most = 1; most < all.length; most++) {
    expect(await offered(most)).toEqual(all.slice(0, most));
  }
});

test('an answer is shared within a scope, and is read again after a change or in another scope', async () => {
  const read = jest.fn(({records}, of) => records.count({of}));
  const count = readOnce(read);
  await lab.write(async (scope) => {
    expect([await count(scope, 'work_log'), await count(scope, 'work_log')]).toEqual([0, 0]);
    expect(read).toHaveBeenCalledTimes(1);
    await scope.add('work_log', {text: 'Shift started'});
    expect([await count(scope, 'work_log'), await count(scope, 'equipment')]).toEqual([1, 0]);
  });
  await lab.records.add('work_log', {text: 'Shift ended'});
  expect(await lab.read((scope) => count(scope, 'work_log'))).toBe(2);
});
