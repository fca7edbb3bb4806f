import {openBench} from '../standing/Bench';
import {at, moveClock} from '../support/TestLab';

const [MARCH, APRIL, MAY] = ['2026-03-01', '2026-04-01', '2026-05-01'];
const IN_MARCH = {occurredAt: at('2026-03-31', '15:00')};

const removing =
  ({lab}, {id}) =>
  () =>
    lab.records.remove(id, 'A mistake');

// Each is set up on 31 March, and gives a change that alters April without touching any of April's entries.
test.each([
  [
    'a calibration turns out to have failed before it',
    'maintenance',
    ({log}) =>
      () =>
        log('calibration.calibration', {outcome: 'fail', ...IN_MARCH}),
  ],
  [
    'a recall turns out to have come before it',
    'maintenance',
    ({log}) =>
      () =>
        log('equipment_event.recall_or_adverse', IN_MARCH),
  ],
  ['the work that its plan counted from is deleted', 'maintenance', (bench) => removing(bench, bench.work)],
  ['its signer’s authorization is deleted', 'qc', (bench) => removing(bench, bench.authorization)],
  [
    'that is revoked from a day in it',
    'qc',
    ({lab, authorization}) =>
      () =>
        lab.records.update(authorization.id, {revokedOn: '2026-04-20'}),
  ],
  [
    'its signer turns out to have failed an assessment',
    'qc',
    ({log, maya}) =>
      () =>
        log('competency.assessment', {person: maya, outcome: 'not_competent', ...IN_MARCH}),
  ],
  [
    'a pause that covered it is deleted',
    'qc',
    async (bench) =>
      removing(
        bench,
        await bench.add('cycle.pause', {recordType: 'iqc.quantitative', from: APRIL, resumesOn: '2026-04-30'}),
      ),
  ],
  [
    'an outage is entered over its missed QC',
    'qc',
    ({log}) =>
      () =>
        log('equipment_event.fault', {takenOutOfService: true, occurredAt: at('2026-04-10')}),
  ],
])('a signed sheet reopens, and lists the change, when %s', async (_, log, setUp) => {
  const bench = await openBench({today: '2026-03-31'});
  const {lab} = bench;
  const plan = await bench.log('maintenance.plan', {frequency: 'yearly'});
  const work = await bench.log('maintenance.performed', {plan: plan.id});
  await bench.log('maintenance.plan', {frequency: 'monthly', firstDue: '2026-06-01'});
  const change = await setUp({...bench, work});
  await moveClock(lab, '2026-04-30');
  await bench.run();
  await moveClock(lab, MAY);
  await lab.monthEnd.sign([...(await lab.monthEnd.sheets(MARCH)), ...(await lab.monthEnd.sheets(APRIL))], {
    comment: 'Seen',
  });

  await change();

  const unsigned = (await lab.monthEnd.sheets(APRIL)).filter(({isSigned}) => !isSigned);
  expect(unsigned.map(({kind}) => kind.log)).toContain(log);
  const {record} = unsigned.find(({kind}) => kind.log === log);
  expect(await lab.signOffs.changes(record.id)).toMatchObject({count: 1});
});

test('it stays signed when an earlier entry or an authorization changes nothing on it', async () => {
  const {lab, run, authorize, authorization, meter} = await openBench({today: '2026-03-31'});
  await moveClock(lab, MAY);
  await lab.monthEnd.sign(await lab.monthEnd.sheets(APRIL), {comment: 'Seen'});

  await run('101', IN_MARCH);
  await authorize({device: meter.id, ...IN_MARCH});
  await lab.records.update(authorization.id, {revokedOn: '2026-04-20'});

  expect(await lab.monthEnd.sheets(APRIL)).toMatchObject([{isSigned: true}]);
});

describe('a signed maintenance sheet reopens when the QC that a repair asked for', () => {
  async function signAfterRepair() {
    const bench = await openBench({today: '2026-03-31'});
    await bench.log('maintenance.plan', {frequency: 'monthly', firstDue: '2026-06-01'});
    await bench.log('equipment_event.return_to_service', {needsQc: true});
    await moveClock(bench.lab, '2026-03-31', '12:00');
    const result = await bench.run();
    await moveClock(bench.lab, MAY);
    const readSheet = () => bench.lab.monthEnd.sheet({month: APRIL, log: 'maintenance', about: bench.meter.id});
    await bench.lab.monthEnd.sign([await readSheet()]);
    return {...bench, result, readSheet};
  }
  const AWAITING_QC = {isSigned: false, contents: {exceptions: [{problem: 'qcAwaited'}]}};

  test('is deleted', async () => {
    const {lab, result, readSheet} = await signAfterRepair();
    await lab.records.remove(result.id, 'A mistake');
    expect(await readSheet()).toMatchObject(AWAITING_QC);
    expect(await lab.signOffs.changes((await readSheet()).record.id)).toMatchObject({count: 1});
  });

  test('turns out to have left out a control', async () => {
    const {addLevel, readSheet} = await signAfterRepair();
    await addLevel('Level 2', {occurredAt: at('2026-03-30')});
    expect(await readSheet()).toMatchObject(AWAITING_QC);
  });
});
