import {stepsOf} from '../../../js/equipment/PlanSteps';
import {addDays} from '../../../js/utilities/Dates';
import {drawFloorPlan, pinAt} from '../FloorPlan';
import {EVENTS} from './EquipmentEvents';
import {keepLots, stockUp} from './Lots';

const MORE_DEVICES = {
  oldCentrifuge: {assetNo: 'EQ-0003', name: 'Centrifuge 2', model: 'Spin 12', location: 'Specimen reception'},
  osmometer: {assetNo: 'EQ-0012', name: 'Osmometer', model: 'FP-20', location: 'Core lab'},
};

// A device is calibrated `every` so many days, and was last calibrated `last` days before today.
const SET_UP = {
  analyserA: {pin: pinAt(20, 69), every: 30, last: 12},
  analyserB: {pin: pinAt(51, 69), every: 60, last: 9},
  centrifuge: {pin: pinAt(29, 21), every: 365, last: 140, isSentOut: true},
  balance: {pin: pinAt(63, 21), every: 365, last: 342, isSentOut: true},
  pipette: {pin: pinAt(78, 21), every: 180, last: 189, isSentOut: true},
  osmometer: {pin: pinAt(35, 93), every: 180, last: 75},
  bloodGas: {pin: pinAt(40, 135), every: 90, last: 41},
  meter: {pin: pinAt(59, 135), every: 180, last: 182},
};

const PLANS = [
  {
    on: 'analyserA',
    title: 'Daily start-up',
    frequency: 'daily',
    every: 1,
    last: 1,
    steps: ['Check water and wash solution', 'Clean the sample probe', 'Empty the waste'],
  },
  {
    on: 'analyserA',
    title: 'Weekly clean',
    frequency: 'weekly',
    every: 7,
    last: 3,
    steps: ['Wash the cuvettes', 'Run the cell blank', 'Clean the ISE flow path'],
  },
  {
    on: 'analyserB',
    title: 'Weekly clean',
    frequency: 'weekly',
    every: 7,
    last: 0,
    steps: ['Clean the probes', 'Clean the incubator', 'Run the system check'],
  },
  {
    on: 'centrifuge',
    title: 'Rotor care',
    frequency: 'monthly',
    every: 28,
    last: 17,
    steps: ['Disinfect the bowl and buckets', 'Inspect the rotor', 'Grease the pivots'],
  },
  {
    on: 'bloodGas',
    title: 'Monthly care',
    frequency: 'monthly',
    every: 28,
    last: 6,
    steps: ['Replace the sensor cassette', 'Clean the inlet'],
  },
];

const CHECKS = [
  {
    on: 'balance',
    every: 91,
    last: 35,
    parameter: 'Mass',
    unit: 'g',
    reference: '100',
    measured: '100.0002',
    tolerance: '0.0005',
  },
  {
    on: 'pipette',
    every: 91,
    last: 52,
    parameter: 'Volume',
    unit: 'µL',
    reference: '200',
    measured: '199.2',
    tolerance: '1.6',
  },
];

const fallsOn = (daysAgo, {every, last}) => daysAgo >= last && (daysAgo - last) % every === 0;

/** The day before the story's on which something last fell. */
const lastBefore = ({day, daysAgo}, {every, last}) => addDays(day, ((daysAgo - last - 1) % every) + 1 - every);

async function begin(story) {
  const {lab, devices, documents} = story;
  for (const [name, device] of Object.entries(MORE_DEVICES)) {
    devices[name] = await lab.records.add('equipment', device);
  }
  lab.device.files.queuePick(drawFloorPlan());
  await lab.map.setPlan(await lab.attachments.pick('imageFiles'));
  for (const [name, setUp] of Object.entries(SET_UP)) {
    const calibration = {calibIntervalDays: setUp.every, lastCalibDate: lastBefore(story, setUp)};
    await lab.records.update(devices[name].id, {...calibration, sop: documents?.[name]?.id});
    await lab.map.pin(devices[name].id, setUp.pin);
  }
  await stockUp(story);
  story.plans = await lab.records.addMany(
    'maintenance.plan',
    PLANS.map((plan) => ({
      ...plan,
      device: devices[plan.on].id,
      steps: plan.steps.join('\n'),
      firstDue: addDays(lastBefore(story, plan), plan.every),
    })),
  );
}

function routineOf({devices, providers, plans, day, daysAgo, at}) {
  const certificate = (name) => ({
    performedBy: providers.metrology.values.name,
    certificateNo: `TM-${day.slice(0, 4)}-${devices[name].values.assetNo.slice(-4)}${day.slice(5, 7)}`,
    traceableTo: 'National standards',
  });
  const calibrations = Object.entries(SET_UP).filter(([, setUp]) => fallsOn(daysAgo, setUp));
  return {
    'maintenance.performed': plans
      .filter((plan, index) => fallsOn(daysAgo, PLANS[index]))
      .map((plan) => ({
        device: plan.values.device,
        plan: plan.id,
        stepsDone: stepsOf(plan),
        outcome: 'done',
        occurredAt: at(6, 40),
      })),
    'calibration.calibration': calibrations.map(([name, {isSentOut}]) => ({
      ...(isSentOut ? certificate(name) : {performedBy: 'In-house', traceableTo: 'Manufacturer’s calibrators'}),
      device: devices[name].id,
      outcome: 'pass',
      occurredAt: at(14),
    })),
    'calibration.intermediate_check': CHECKS.filter((check) => fallsOn(daysAgo, check)).map((check) => ({
      ...check,
      device: devices[check.on].id,
      outcome: 'pass',
      occurredAt: at(11),
    })),
  };
}

async function eachDay(story) {
  const {lab, staff, chance, daysAgo} = story;
  await lab.write(
    async (scope) => {
      await EVENTS[daysAgo]?.(scope, story);
      for (const [type, inputs] of Object.entries(routineOf(story))) {
        await scope.addMany(type, inputs);
      }
      await keepLots(scope, story);
    },
    {operatorId: chance.pick([staff.jun, staff.rita, staff.omar]).id, quiet: true},
  );
}

export const equipmentChapter = {begin, eachDay};
