import {stepsOf} from '../../../js/equipment/PlanSteps';
import {daysBetween} from '../../../js/utilities/Dates';
import {panelRun} from '../Checklists';
import {DEVICES, FRIDGES, METERS, PLANS} from './catalogue/Equipment';
import {nursesOf, SECTIONS, teamOf} from './catalogue/Staff';
import {PANELS, SERIES, TESTS} from './catalogue/Tests';
import {ENDS_IN_DAYS, FAILED_PANELS, NEGLECTED_METERS, READINGS, REJECTIONS} from './Mishaps';

const ROUND_HOURS = {morning: 9, afternoon: 15};
const PLAN_DAYS = {daily: 1, weekly: 7, monthly: 28, quarterly: 89, half_yearly: 180, yearly: 364};
const DEVICE = Object.fromEntries(DEVICES.map((device) => [device.assetNo, device]));

/** Signs an entry for whichever of `names` is on duty. Gives nothing if its time is still to come. */
function signed({staff, daysAgo, at, hasCome}, names, [hour, minute], entry) {
  const allowed = names.filter((name) => !(ENDS_IN_DAYS[name] < -daysAgo));
  const operatorId = staff[allowed[daysAgo % allowed.length]].id;
  return hasCome(hour, minute) ? [{...entry, operatorId, occurredAt: at(hour, minute)}] : [];
}

function readings(story) {
  const {limits, chance, daysAgo} = story;
  return FRIDGES.flatMap(({location, section, slots, min, max}, stop) =>
    slots.flatMap((slot) => {
      const mishap = READINGS[`${daysAgo} ${location} ${slot}`];
      const value = (min + ((max - min) * chance.between(35, 65)) / 100).toFixed(1);
      const reading = {limit: limits[location].id, slot, value, ...mishap};
      return mishap === null ? [] : signed(story, teamOf(section), [ROUND_HOURS[slot], stop], reading);
    }),
  );
}

// Within 2 SD, and every third day close to the mean on alternate sides, so that no Westgard rule fires.
function soundZ({chance, daysAgo}, index) {
  const z = Math.max(-1.8, Math.min(1.8, chance.normal(0, 0.85)));
  const turn = (daysAgo + index) % 6;
  return turn % 3 === 0 ? (turn === 0 ? 1 : -1) * (0.2 + Math.abs(z) / 3) : z;
}

function results(story) {
  const {series, lots, day, daysAgo} = story;
  return SERIES.flatMap(({assetNo, analyte, test, level, targetMean, targetSd}, index) => {
    const {isPoct, location, section} = DEVICE[assetNo];
    const [hour, minute] = isPoct ? [6, METERS.indexOf(DEVICE[assetNo]) * 3] : [9, 20];
    const places = Math.max(0, 1 - Math.floor(Math.log10(targetSd)));
    const rejectionOn = (ago) => REJECTIONS[`${ago} ${assetNo} ${analyte} ${level}`];
    // Straight after a rejection, even a sound value could be 4 SD away from it.
    const spread = rejectionOn(daysAgo + 1) && !rejectionOn(daysAgo + 1).problemCorrected ? 0 : 1;
    const run = (repeat, {z = spread * soundZ(story, index), ...handling} = {}) =>
      signed(story, isPoct ? nursesOf(location) : teamOf(section), [hour, minute + repeat * 25], {
        ...handling,
        series: series[index].id,
        value: (targetMean + z * targetSd).toFixed(places),
        reagentLot: lots[test].id,
        runId: `${day} ${assetNo} ${analyte} ${repeat}`,
      });
    const rejection = rejectionOn(daysAgo);
    const repeat = rejection?.problemCorrected ? run(1, {z: -rejection.z / 10}) : [];
    return daysAgo < NEGLECTED_METERS[assetNo] ? [] : [...run(0, rejection), ...repeat];
  });
}

const panels = (story) =>
  story.panels.flatMap((panel, index) => {
    const {analyte, test, every} = PANELS[index];
    const team = teamOf(TESTS.find(({name}) => name === test).section);
    return (daysBetween(panel.day, story.day) % every === 0 ? panel.values.controls : []).flatMap(({control}) => {
      const run = (minute, {misses, action} = {}) =>
        signed(story, team, [9, minute], {...panelRun(story, panel, control, misses), action});
      const failure = FAILED_PANELS[`${story.daysAgo} ${analyte} ${control}`];
      return [...(failure ? run(10, failure) : []), ...run(30)];
    });
  });

function co2Checks(story) {
  const {co2Log, daysAgo} = story;
  const typed = [(4.8 + ((daysAgo * 7) % 5) / 10).toFixed(1), 28 + Math.floor(daysAgo / 2), 'Yes'];
  const answers = co2Log.values.items.map(({item}, index) => ({item, answer: typed[index]}));
  return signed(story, teamOf('Microbiology'), [9, 5], {checklist: co2Log.id, answers});
}

const maintenance = (story) =>
  story.plans.flatMap((plan, index) => {
    const {device, firstDue, frequency} = plan.values;
    const age = daysBetween(firstDue, story.day);
    const work = {device, plan: plan.id, stepsDone: stepsOf(plan), outcome: 'done'};
    const isDue = age >= 0 && age % PLAN_DAYS[frequency] === 0;
    return isDue
      ? signed(story, teamOf(DEVICE[PLANS[index].assetNo].section), [frequency === 'daily' ? 7 : 14, index], work)
      : [];
  });

const disinfection = (story) =>
  SECTIONS.flatMap((section) =>
    signed(story, teamOf(section), [16, 30], {area: `${section} benches`, method: 'wipe', agent: '70% ethanol'}),
  );

const ROUTINE = {
  environment: readings,
  'iqc.quantitative': results,
  'iqc.panel': panels,
  'safety.routine_check': co2Checks,
  'maintenance.performed': maintenance,
  'safety.disinfection': disinfection,
};

const enterDay = (story) =>
  story.lab.write(
    async (scope) => {
      for (const [type, entriesOf] of Object.entries(ROUTINE)) {
        await scope.addMany(type, entriesOf(story));
      }
    },
    {quiet: true},
  );

export const routineChapter = {begin: enterDay, eachDay: enterDay};
