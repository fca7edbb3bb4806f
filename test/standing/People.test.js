import {staffWithGrants} from '../../js/people/Coverage';
import {chipOf} from '../../js/records/definitions/Describe';
import {dueDates} from '../schedules/Bench';
import {moveClock} from '../support/TestLab';
import {openBench} from './Bench';

const grantStatuses = async (lab) => (await lab.read(staffWithGrants))[0].grants.map(({status}) => status);

test('QC signed by someone with no authorization is flagged in the audit of that day', async () => {
  const {lab, run, audit, findings} = await openBench();
  const jun = await lab.operators.save({name: 'Jun Tan'});
  await run('100', {operatorId: jun.id});

  expect(await audit('authorized')).toEqual(['Jun Tan: Not authorized', 'Maya Okafor: Authorized']);
  expect(await findings('unauthorizedQc')).toMatchObject([{detail: 'Jun Tan · Glucose · 2 Mar 2026'}]);
});

test.each(['test', 'device'])(
  'someone found not competent for the %s is red until they are found competent',
  async (key) => {
    const {lab, maya, authorization, add, matrix, poct, workbench, audit, ...bench} = await openBench();
    const assess = (outcome) =>
      add('competency.assessment', {person: maya, [key]: (key === 'test' ? bench.test : bench.meter).id, outcome});
    await bench.workUntil('2026-03-03');
    await assess('not_competent');

    expect([await matrix('test'), await matrix('device'), await grantStatuses(lab)]).toEqual(
      Array(3).fill(['notCompetent']),
    );
    expect(await poct()).toEqual(['Maya Okafor · Assessed as not competent · Since 3 Mar 2026.']);
    expect(await workbench()).toEqual(['Assessed as not competent']);
    expect(chipOf(await lab.records.get(authorization.id)).tone).toBe('problem');
    expect(await audit('authorized', '2026-03-02')).toEqual(['Maya Okafor: Authorized']);

    await assess('supervised_only');
    expect(await matrix('test')).toEqual(['supervised']);
    await assess('competent');
    expect([await matrix('test'), await poct(), await workbench()]).toEqual([['authorized'], [], []]);
  },
);

test('a revoked test is red, whatever covers its device, until that test is granted again', async () => {
  const {lab, test: glucose, meter, add, authorize, matrix, poct} = await openBench();
  await add('test_menu', {name: 'Ketones', device: meter.id});
  const {id} = await authorize({test: glucose.id});
  await lab.records.update(id, {revokedOn: '2026-03-02'});
  await authorize({device: meter.id});

  expect([await matrix('test'), await matrix('device')]).toEqual([['revoked', 'authorized'], ['revoked']]);
  expect(await poct()).toEqual([expect.stringContaining('revoked')]);

  await authorize({test: glucose.id, device: meter.id});
  expect([await matrix('device'), await poct()]).toEqual([['authorized'], []]);
});

test.each(['test', 'device'])(
  'a lapse for a test on its device clears everywhere when the %s alone is granted',
  async (key) => {
    const {lab, test: glucose, meter, authorization, authorize, matrix, findings} = await openBench();
    const work = {test: glucose.id, device: meter.id};
    await lab.records.remove(authorization.id, 'Entered twice');
    const lapsed = await authorize({...work, validUntil: '2026-03-02'});
    await moveClock(lab, '2026-03-03');
    const views = async () => [
      await matrix('test'),
      await grantStatuses(lab),
      chipOf(await lab.records.get(lapsed.id)).label,
      await dueDates(lab, {type: lapsed.type}),
      (await findings('lapsedCompetence')).length,
    ];
    expect(await views()).toEqual([['lapsed'], ['lapsed'], 'Lapsed', ['2026-03-02'], 1]);

    await authorize({[key]: work[key]});
    expect(await views()).toEqual([['authorized'], ['none', 'authorized'], 'Replaced', [], 0]);
  },
);

test('not competent on a device clears everywhere once each of its tests has been passed since', async () => {
  const {meter, test: glucose, maya, add, matrix, poct, workbench} = await openBench();
  const ketones = await add('test_menu', {name: 'Ketones', device: meter.id});
  const assess = (work, outcome) => add('competency.assessment', {person: maya, ...work, outcome});
  await assess({device: meter.id}, 'not_competent');
  await assess({test: glucose.id}, 'competent');
  expect([await matrix('test'), await matrix('device')]).toEqual([['authorized', 'notCompetent'], ['notCompetent']]);
  expect(await workbench()).toEqual(['Assessed as not competent']);

  await assess({test: ketones.id}, 'competent');
  expect([await matrix('device'), await poct(), await workbench()]).toEqual([['authorized'], [], []]);
});
