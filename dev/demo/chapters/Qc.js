import {setUpOf} from '../../../js/qc/Series';
import {judgeResults, REACH} from '../../../js/qc/Westgard';

const CONTROLS = {
  glucose1: {test: 'glucose', level: 'Level 1', lot: '45102', targetMean: 98, targetSd: 2, places: 1},
  glucose2: {test: 'glucose', level: 'Level 2', lot: '45103', targetMean: 284, targetSd: 6, places: 0},
  potassium: {test: 'potassium', level: 'Level 1', lot: '62240', targetMean: 3.9, targetSd: 0.06, places: 2},
  potassium2: {test: 'potassium', level: 'Level 2', lot: '62241', targetMean: 6.2, targetSd: 0.09, places: 2},
  troponin: {test: 'troponin', level: 'Low', lot: 'TN-7731', targetMean: 28, targetSd: 1.5, places: 1},
  ph: {test: 'ph', level: 'Level 2', lot: 'BG-0918', targetMean: 7.4, targetSd: 0.008, places: 3},
  bedside: {test: 'bedside', level: 'Low', lot: 'GM-5520', targetMean: 55, targetSd: 4, places: 0, cycleDays: 7},
};

// The lab tried the app on glucose first, and moved its other controls across later.
const PILOTED = ['glucose1', 'glucose2'];
const ROLL_OUT = 100;
const LOT_CHANGE = 150;
const NEW_LOTS = {glucose1: {lot: '45871', targetMean: 100}, glucose2: {lot: '45872', targetMean: 290}};

// By days ago and control: how many SD from the mean, and what was done about a rejection.
const corrected = (z, cause, action) => ({z, cause, action, problemCorrected: true, patientImpact: 'none_run'});
const EVENTS = {
  '4 glucose1': corrected(3.5, 'control', 'Vial had stood open. Repeated with fresh control.'),
  '11 glucose1': {z: 2.3},
  '19 potassium': {z: -2.2},
  '18 potassium': corrected(-2.5, 'instrument', 'Potassium electrode replaced and recalibrated'),
  '96 troponin': corrected(-3.3, 'reagent', 'Reagent replaced'),
};
const PENDING_TODAY = ['potassium', 'potassium2', 'troponin'];

/** A control's results for the day. Only a scripted event is ever a rejection, and a repeat follows it. */
function runControl({qcSeries, qcRecent, chance, daysAgo, day, at}, name) {
  const series = qcSeries[name];
  const {targetMean: mean, targetSd: sd, rules} = series.values;
  const recent = (qcRecent[series.id] ??= []);
  const resultAt = (z) => ({mean, sd, rules, value: (Number(mean) + z * sd).toFixed(CONTROLS[name].places)});
  const {z, ...handling} = EVENTS[`${daysAgo} ${name}`] ?? {};
  const spread = EVENTS[`${daysAgo - 1} ${name}`] ? 0.2 : 0.9;
  const results = z ? [{...resultAt(z), ...handling}] : [];
  while (results.length < (handling.action ? 2 : 1)) {
    const result = resultAt(chance.normal(0, spread));
    if (judgeResults([...recent.slice(-REACH), ...results, result]).at(-1).accepted) {
      results.push(result);
    }
  }
  recent.push(...results);
  return results.map((result, repeat) => ({
    ...result,
    series: series.id,
    runId: `${day} ${CONTROLS[name].test} ${repeat}`,
    occurredAt: at(7 + repeat, 40),
  }));
}

async function changeLots({lab, qcSeries, day}) {
  for (const [name, newLot] of Object.entries(NEW_LOTS)) {
    await lab.records.update(qcSeries[name].id, {endedOn: day});
    qcSeries[name] = await lab.records.add('qc_series', {...setUpOf(qcSeries[name]), ...newLot});
  }
}

async function addControls({lab, tests, qcSeries}, names) {
  for (const name of names) {
    const {test, places, ...target} = CONTROLS[name];
    const {id, values} = tests[test];
    const assay = {analyte: values.name, unit: values.unit, device: values.device, test: id};
    qcSeries[name] = await lab.records.add('qc_series', {...assay, ...target});
  }
}

export const qcChapter = {
  begin: (story) => addControls(Object.assign(story, {qcSeries: {}, qcRecent: {}}), PILOTED),

  async eachDay(story) {
    const {lab, staff, chance, daysAgo} = story;
    if (daysAgo === LOT_CHANGE) {
      await changeLots(story);
    }
    if (daysAgo === ROLL_OUT) {
      await addControls(
        story,
        Object.keys(CONTROLS).filter((name) => !PILOTED.includes(name)),
      );
    }
    const operatorId = chance.pick([staff.jun, staff.rita, staff.omar]).id;
    const isDue = (name) =>
      (daysAgo - 1) % (CONTROLS[name].cycleDays ?? 1) === 0 && !(daysAgo === 0 && PENDING_TODAY.includes(name));
    const results = Object.keys(story.qcSeries)
      .filter(isDue)
      .flatMap((name) => runControl(story, name));
    await lab.records.addMany(
      'iqc.quantitative',
      results.map((result) => ({...result, operatorId})),
    );
  },
};
