import fc from 'fast-check';
import {rebuildSchedules} from '../../js/schedules/Planning';
import {addDays} from '../../js/utilities/Dates';
import {RuleError, ValidationError} from '../../js/utilities/Errors';
import {addSample, sampleInput} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';

// The values that bear on schedules, for each type. `pick` chooses an option, `one` a live record and `day` a nearby day.
const RECIPES = {
  equipment: ({pick, past}) => ({
    calibIntervalDays: pick(null, 3, 365),
    lastCalibDate: pick(null, past()),
    maintIntervalDays: pick(null, 2, 30),
    isPoct: pick(true, false),
  }),
  'calibration.calibration': ({pick, one, day}) => ({
    device: one('equipment'),
    outcome: pick('pass', 'pass', 'fail'),
    validUntil: day(),
  }),
  'calibration.intermediate_check': ({one}) => ({device: one('equipment')}),
  'maintenance.plan': ({pick, one, day, past}) => ({
    device: one('equipment'),
    frequency: pick('daily', 'monthly'),
    firstDue: day(),
    endedOn: pick(null, null, past()),
  }),
  'maintenance.performed': ({pick, one}) => ({
    device: one('equipment'),
    plan: pick(null, one('maintenance.plan')),
    outcome: pick('done', 'partly_done'),
  }),
  'equipment_event.fault': ({pick, one, day}) => ({
    device: one('equipment'),
    takenOutOfService: pick(true, false),
    repairExpected: day(),
  }),
  'equipment_event.return_to_service': ({pick, one}) => ({
    device: one('equipment'),
    needsQc: pick(true, false),
    needsCalibration: pick(true, false),
  }),
  'equipment_event.retirement': ({one}) => ({device: one('equipment')}),
  env_limit: ({pick, past}) => ({
    slots: pick(null, ['morning'], ['morning', 'evening']),
    closedDays: pick(null, ['sat', 'sun']),
    endedOn: pick(null, null, past()),
  }),
  environment: ({one}) => ({limit: one('env_limit')}),
  qc_series: ({pick, one, past}) => ({
    device: pick(null, one('equipment')),
    analyte: 'Glucose',
    level: pick('1', '2'),
    cycleDays: pick(null, 1, 7),
    endedOn: pick(null, null, past()),
  }),
  'iqc.quantitative': ({pick, one}) => ({series: one('qc_series'), value: pick('100', '105', '105')}),
  'iqc.qualitative': ({pick, one}) => ({
    device: pick(null, one('equipment')),
    analyte: 'hCG',
    control: pick(null, 'positive', 'both'),
    outcome: pick('as_expected', 'invalid'),
  }),
  'competency.authorization': ({pick, one, day}) => ({
    person: one('operator'),
    test: pick(null, one('test_menu')),
    device: pick(null, one('equipment')),
    validUntil: day(),
  }),
  'info_system.backup': ({pick}) => ({system: pick('LIS', 'lis', 'Middleware')}),
  'audit.internal': ({pick, day, past}) => ({plannedFor: day(), performedOn: pick(null, past())}),
  'training.technical': ({pick, one, day}) => ({
    person: one('operator'),
    topic: pick('Spills', 'Fire'),
    device: pick(null, one('equipment')),
    refresherDue: day(),
  }),
  'personnel.profile': ({pick, one, day, past}) => ({
    person: one('operator'),
    licenceExpiry: day(),
    leftOn: pick(null, past()),
  }),
  test_menu: ({pick, one, day, past}) => ({
    device: pick(null, one('equipment')),
    reviewDue: day(),
    withdrawnOn: pick(null, past()),
  }),
  'method.verification': ({pick, one, day}) => ({analyte: pick('ALT', 'K'), test: one('test_menu'), reviewDue: day()}),
  'reagent.lot': ({pick, day}) => ({expiry: day(), accepted: pick('pending', 'rejected')}),
  critical_value: ({pick}) => ({status: pick('notified', 'not_reached')}),
  'cycle.length': ({pick}) => ({recordType: 'info_system.backup', days: pick(1, 14)}),
  'cycle.pause': ({pick, day, past}) => ({
    recordType: pick('environment', 'iqc.quantitative', 'maintenance.performed', 'info_system.backup'),
    from: past(),
    resumesOn: day(),
  }),
  'cycle.end': () => ({recordType: 'info_system.backup', source: 'info_system.backup:lis'}),
};

const LINKED = ['equipment', 'env_limit', 'qc_series', 'test_menu', 'maintenance.plan'];

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'add', 'edit', 'edit', 'edit', 'remove', 'wait', 'switchOperator'),
  type: fc.constantFrom(...Object.keys(RECIPES)),
  dice: fc.infiniteStream(fc.noBias(fc.nat(999))),
});

async function play(lab, {action, type, dice}) {
  const {today, operators} = lab.store.getState();
  const records = await lab.records.find({of: Object.keys(RECIPES), withoutLinks: true});
  const pick = (...options) => options[dice.next().value % options.length];
  const one = (wanted) =>
    pick(...(wanted === 'operator' ? operators : records.filter((record) => record.type === wanted)))?.id;
  const past = () => addDays(today, -pick(0, 0, 1, 4));
  const day = () => pick(null, today, addDays(today, 2), addDays(today, 40));
  const inputFor = (wanted) =>
    sampleInput(lab, wanted, {
      ...RECIPES[wanted]({pick, one, day, past}),
      occurredAt: at(past(), pick('07:00', '20:00')),
    });
  const record = pick(...records);
  const actions = {
    add: async () => lab.records.add(type, await inputFor(type)),
    edit: async () => lab.records.update(record.id, await inputFor(record.type), SLIP),
    remove: () => lab.records.remove(record.id, 'Mistake'),
    wait: () => moveClock(lab, addDays(today, pick(1, 3)), '21:00'),
    switchOperator: () => lab.operators.save({...pick(...operators), active: pick(true, false)}),
  };
  await actions[record ? action : 'add']().catch((error) => {
    if (!(error instanceof RuleError || error instanceof ValidationError)) {
      throw error;
    }
  });
}

const storedRows = (lab) =>
  lab.read(({sql}) =>
    sql(
      'SELECT planner, track, source_type, source_id, part, type, record_id, due_date, done_on, done_at FROM schedule ORDER BY 1, 2, 3, 5',
    ),
  );

test('after any mix of changes, the stored schedules equal those worked out afresh from the live records', async () => {
  const plannersSeen = new Set();
  const property = fc.asyncProperty(fc.array(step, {minLength: 50, maxLength: 50}), async (steps) => {
    const lab = await openTestLab({time: '21:00'});
    await lab.operators.save({name: 'Jun Tan'});
    for (const type of LINKED) {
      await addSample(lab, type, {occurredAt: at('2026-02-25')});
    }
    for (const next of steps) {
      await play(lab, next);
      const stored = await storedRows(lab);
      await lab.write(rebuildSchedules, {quiet: true});
      expect(stored).toEqual(await storedRows(lab));
      stored.forEach((row) => plannersSeen.add(row.planner));
    }
    await lab.close();
  });
  await fc.assert(property, {seed: 15189, numRuns: 12, endOnFailure: true});
  expect(plannersSeen.size).toBe(11);
}, 240000);
