import {addDays} from '../../js/utilities/Dates';
import {RuleError} from '../../js/utilities/Errors';
import {ANTI_D, runOf} from '../checklists/ChecklistLab';
import {addSample} from '../support/Samples';
import {at} from '../support/TestLab';
import {openBench} from './Bench';

/** Two POCT devices with a test and an SOP each, three controls, two panels, two lots and two people, and two groups that they may join. */
export async function openWorld() {
  const {lab, sop, meter, test, level1, maya, add, addLevel} = await openBench({meter: {calibIntervalDays: 33}});
  const other = await add('equipment', {
    name: 'Other',
    isPoct: true,
    qcCycleDays: 3,
    sop: sop.id,
    maintIntervalDays: 4,
  });
  const tests = [test, await add('test_menu', {name: 'Lactate', device: other.id, sop: sop.id})];
  const today = lab.store.getState().today;
  const lotOf = ({id}, accepted) =>
    add('reagent.lot', {test: id, accepted, openedOn: today, expiry: addDays(today, 7)});
  const groups = [
    await add('device_group', {name: 'Wards', sop: sop.id}),
    await add('device_group', {name: 'Clinics'}),
  ];
  const shared = {analyte: 'Glucose', level: 'Level 3', lot: 'G-1', cycleDays: 2};
  await lab.groups.setMembers(groups[0].id, {devices: [other.id]});
  return {
    lab,
    groups,
    masters: [
      await add('qc_series', {...shared, group: groups[0].id}),
      await add('qc_series', {...shared, group: groups[1].id}),
    ],
    sop,
    tests,
    devices: [meter, other],
    series: [
      level1,
      await addLevel('Level 2', {cycleDays: 2}),
      await addLevel('Level 1', {analyte: 'Lactate', device: other.id, cycleDays: 2}),
    ],
    lots: [await lotOf(tests[0], 'accepted'), await lotOf(tests[1], 'pending')],
    plans: [
      await add('maintenance.plan', {device: meter.id, frequency: 'weekly'}),
      await add('maintenance.plan', {group: groups[0].id, frequency: 'daily'}),
    ],
    panels: [
      await add('qc_panel', {...ANTI_D, device: meter.id, test: test.id, due: 'new_lot'}),
      await add('qc_panel', {...ANTI_D, group: groups[0].id, test: tests[1].id, cycleDays: 2}),
    ],
    people: [maya, (await lab.operators.save({name: 'Jun Tan'})).id],
    grants: [],
  };
}

/** What can be entered late. Each gives a type and its values. */
async function entriesOf(world, pick, day) {
  const [device, person] = [pick(world.devices).id, pick(world.people)];
  const [test, group] = [pick(world.tests).id, pick(world.groups).id];
  const work = pick([{device}, {test}, {test, device}, {group}, {test, group}]);
  const anyInUse = async (of) => pick(await world.lab.records.find({of, inUse: true, withoutLinks: true}));
  const plan = (await anyInUse('maintenance.plan')) ?? world.plans[0];
  const run = [
    'iqc.quantitative',
    {series: (await anyInUse('qc_series')).id, value: pick(['100', '100', '107']), operatorId: person},
  ];
  const panel = (await anyInUse('qc_panel')) ?? world.panels[0];
  const check = (kind) => [`calibration.${kind}`, {device, outcome: pick(['pass', 'pass', 'fail'])}];
  return [
    ...Array(5).fill(run),
    ...['calibration', 'calibration', 'verification', 'intermediate_check'].map(check),
    [
      'iqc.qualitative',
      {
        device,
        analyte: 'hCG',
        control: pick([null, 'positive', 'negative', 'both']),
        outcome: pick(['as_expected', 'invalid']),
      },
    ],
    ...Array(3).fill([
      'iqc.panel',
      {
        ...runOf(
          panel,
          ...pick([
            ['Positive', '3+'],
            ['Negative', '0'],
            ['Positive', '0'],
          ]),
        ),
        operatorId: person,
      },
    ]),
    ['maintenance.performed', {device}],
    ['maintenance.performed', {device: plan.values.device, plan: plan.id}],
    ['maintenance.plan', {device, frequency: 'daily', closedDays: ['sun']}, world.plans],
    ['equipment_event.fault', {device, takenOutOfService: true}],
    ...Array(2).fill([
      'equipment_event.return_to_service',
      {device, needsQc: pick([true, false]), needsCalibration: pick([true, false])},
    ]),
    ['equipment_event.recall_or_adverse', {device}],
    ['reagent.recall_or_adverse', {affectedLot: pick(world.lots).id}],
    ...Array(2).fill([
      'competency.authorization',
      {person, ...work, validUntil: pick([null, addDays(day, 2)])},
      world.grants,
    ]),
    ['competency.assessment', {person, ...work, outcome: pick(['competent', 'not_competent'])}],
    [
      'cycle.pause',
      {recordType: pick(['iqc.quantitative', 'maintenance.performed']), from: day, resumesOn: addDays(day, 3)},
    ],
  ];
}

/** Changes from today. */
function changesOf({lab, sop, devices, groups, masters, tests, series, lots, plans, panels, grants}, pick, today) {
  const change = (record, values) => record && lab.records.update(record.id, values);
  const openRecall = {of: ['equipment_event.recall_or_adverse', 'reagent.recall_or_adverse'], state: 'open'};
  return [
    () =>
      change(
        pick(devices),
        pick([{calibIntervalDays: pick([2, 365])}, {maintIntervalDays: pick([null, 2])}, {qcCycleDays: pick([1, 5])}]),
      ),
    () => change(pick(tests), {device: pick(devices).id}),
    () => change(pick(tests), pick([{group: pick([...groups, {id: null}]).id}, {device: devices.map(({id}) => id)}])),
    ...Array(4).fill(() => change(pick(devices), {group: pick([...groups, {id: null}]).id})),
    () => change(pick(masters), pick([{cycleDays: 1}, {cycleDays: 4}, {targetSd: '3'}, {endedOn: today}])),
    () => change(pick(plans), pick([{frequency: pick(['daily', 'monthly'])}, {endedOn: today}])),
    () =>
      change(
        pick(panels),
        pick([{due: 'cycle', cycleDays: 1}, {due: 'when_used'}, {controls: ANTI_D.controls.slice(0, pick([1, 2]))}]),
      ),
    () => change(pick(series), {cycleDays: pick([1, 4])}),
    () => change(pick(lots), {accepted: pick(['accepted', 'rejected']), acceptNote: 'Compared'}),
    () => change(pick(grants), {revokedOn: today}),
    async () => change(await lab.records.latest(openRecall), {closedOn: today}),
    () => pick([true, false, false]) && lab.documents.obsolete(sop.id, {reason: 'Withdrawn'}),
    async () => {
      const old = series.shift();
      const {analyte, level, device, cycleDays} = old.values;
      series.push(await addSample(lab, 'qc_series', {analyte, level, device, cycleDays}));
      await change(old, {endedOn: today});
    },
  ];
}

/** Does one random thing, which the lab may refuse. Gives the day on which it is dated. */
export async function takeStep(world, {pick}) {
  const {today} = world.lab.store.getState();
  const isChange = pick([true, false, false, false]);
  const day = isChange ? today : addDays(today, -pick([0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 3]));
  try {
    if (isChange) {
      await pick(changesOf(world, pick, today))();
    } else {
      const [type, values, kept] = pick(await entriesOf(world, pick, day));
      const record = await addSample(world.lab, type, {...values, occurredAt: at(day)});
      kept?.push(record);
    }
  } catch (error) {
    if (!(error instanceof RuleError)) {
      throw error;
    }
  }
  return day;
}
