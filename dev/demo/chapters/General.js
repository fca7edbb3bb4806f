import {addDays, addMonths, weekdayOf} from '../../../js/utilities/Dates';
import {enter} from '../Enter';
import {drawFloorPlan} from '../FloorPlan';
import {occasionalEntries, openingEntries} from './GeneralEntries';

const WARDS = ['Emergency', 'Intensive care', 'Ward 5', 'Ward 9', 'Renal clinic', 'Maternity'];
const REJECTIONS = ['haemolysed', 'haemolysed', 'clotted', 'wrong_volume', 'unlabelled', 'delayed'];
const CRITICALS = [
  {analyte: 'Potassium', result: '6.8', unit: 'mmol/L'},
  {analyte: 'Potassium', result: '2.4', unit: 'mmol/L'},
  {analyte: 'Glucose', result: '38', unit: 'mg/dL'},
  {analyte: 'Troponin I', result: '1840', unit: 'ng/L'},
];
const DRILL_DAYS_AGO = 150;
const LIS = 'Laboratory information system';

function* routineEntries({day, daysAgo, at, chance, staff, tests}) {
  const operatorId = chance.pick([staff.jun, staff.rita, staff.omar, staff.elin]).id;
  const specimen = () => ({
    accessionNo: `${day.slice(2).replaceAll('-', '')}-0${chance.between(100, 999)}`,
    ward: chance.pick(WARDS),
    operatorId,
  });

  if (daysAgo > 0) {
    yield [
      'safety.disinfection',
      {area: 'Core lab benches', method: 'wipe', agent: '70% ethanol', occurredAt: at(7, 20), operatorId},
    ];
  }
  if (chance.happens(0.3)) {
    const occurredAt = at(chance.between(8, 16), chance.between(0, 59));
    yield [
      'specimen_nc.rejected',
      {...specimen(), reason: chance.pick(REJECTIONS), specimenType: 'Plasma', recollectionAsked: true, occurredAt},
    ];
  }
  if (chance.happens(0.4)) {
    const [hour, minute] = [chance.between(8, 16), chance.between(0, 59)];
    const times = {occurredAt: at(hour, minute), notifiedAt: at(hour, minute + chance.between(2, 18))};
    const recipient = chance.pick(['Dr Mensah', 'Dr Kowalski', 'Nurse Ito', 'Nurse Duarte']);
    yield [
      'critical_value',
      {...specimen(), ...chance.pick(CRITICALS), ...times, status: 'notified', recipient, readBack: true},
    ];
  }
  if (weekdayOf(day) === 'mon') {
    yield [
      'info_system.backup',
      {system: LIS, outcome: 'pass', storedAt: 'Hospital data centre', occurredAt: at(8, 15)},
    ];
  }
  if (day.endsWith('-02')) {
    const figures = {
      nReports: chance.between(780, 940),
      nLate: chance.between(18, 60),
      medianMin: chance.between(31, 38),
    };
    yield [
      'tat.summary',
      {test: tests.troponin.id, priority: 'urgent', targetMin: 45, month: addMonths(day, -1), ...figures},
    ];
    const trip = {
      dispatchedAt: at(9, 10),
      occurredAt: at(9, chance.between(40, 58)),
      arrivalTempC: chance.between(4, 7),
    };
    yield ['specimen_handling.transport', {origin: 'Riverside clinic', acceptable: true, ...trip, operatorId}];
  }
}

async function holdDrill({lab}) {
  const drill = {title: 'Mains failure drill', scenario: 'power', lessons: 'Label the UPS sockets'};
  lab.device.files.queuePick(drawFloorPlan());
  await lab.records.add('risk.continuity', {...drill, attachments: [await lab.attachments.pick('files')]});
}

export const generalChapter = {
  begin: (story) => enter(story, openingEntries(story, LIS, addDays(story.day, 730))),
  async eachDay(story) {
    await enter(story, [...routineEntries(story), ...(occasionalEntries(story, LIS)[story.daysAgo] ?? [])]);
    if (story.daysAgo === DRILL_DAYS_AGO) {
      await holdDrill(story);
    }
  },
};
