import {readDocuments, sopProblems, versionOn} from '../documents/DocumentStanding';
import {calibrationOn} from '../equipment/standing/Calibration';
import {deviceProblems, readDevices} from '../equipment/standing/DeviceStanding';
import {sopHolderOf} from '../groups/Groups';
import {fewOf, formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {performing} from '../people/Authorizations';
import {readPeopleByWork} from '../people/PeopleByWork';
import {AUTHORIZATION, personStanding} from '../people/PersonStanding';
import {listStaff} from '../people/Staff';
import {readControls} from '../qc/standing/Controls';
import {controlProblems, isControlFailure, runsOn} from '../qc/standing/ControlStanding';
import {QUALITATIVE} from '../qc/standing/QualitativeControls';
import {inTimeOrder} from '../records/reading/Order';
import {lastEntry} from '../standing/Logs';
import {onlyDay, problemDate, problemTitle} from '../standing/Problems';
import {earliest} from '../utilities/Dates';
import {groupBy, onceEach} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';

const MOST_NAMED = 2;

// A cell is `{isMet, finding, params(), record}`: the key of its words, what fills them in once it is shown, and the
// record behind it. One that fails by a standing has that standing's `problems` instead of words of its own.
const met = (finding, params, record) => ({isMet: true, finding, params, record});
const lacking = (finding, remedy, record) => ({isMet: false, finding, remedy, record});
const failing = (problems) => ({isMet: false, problems, record: problems[0].record, remedy: problems[0].remedy});

function calibration({history}, today) {
  const problems = deviceProblems(history, today);
  if (problems.length > 0) {
    return {...failing(problems), record: undefined, remedy: undefined};
  }
  const {dueOn} = calibrationOn(history, today);
  return dueOn ? met('inDate', () => ({day: formatDay(dueOn)})) : met('notNeeded');
}

function qc({history: {device, controls}}, today) {
  const inUse = controls.filter((control) => runsOn(control, today).length > 0);
  const problems = controls.flatMap((control) => controlProblems(control, today));
  if (problems.length > 0) {
    return failing(problems.sort((one, other) => isControlFailure(other) - isControlFailure(one)));
  }
  const last = inUse
    .map(({log}) => lastEntry(log, today))
    .filter(Boolean)
    .sort(inTimeOrder)
    .at(-1);
  return last
    ? met('recent', () => ({day: formatDay(last.day)}), last)
    : lacking('none', {add: 'iqc', prefill: {device: device.id, type: QUALITATIVE}});
}

function operator({history: {device}, peopleFor}, today) {
  const work = performing({device: device.id});
  const people = peopleFor(work);
  const standingOf = onceEach((person) => personStanding(person, work, today));
  const isFit = (person) => standingOf(person).problems.length === 0;
  const first = people.find(isFit);
  if (first) {
    const params = () => {
      const names = people.filter(isFit).map((person) => person.operator.name);
      return {names: names.slice(0, MOST_NAMED).join(', '), count: names.slice(MOST_NAMED).length};
    };
    return met('authorized', params, standingOf(first).authorization);
  }
  const remedy = {add: AUTHORIZATION, prefill: work};
  const problems = people
    .map((person) => ({...standingOf(person).problems[0], about: person.operator.name}))
    .filter(({record}) => record);
  return problems.length > 0
    ? {...failing(problems), remedy: problems[0].reason === 'notCompetent' ? undefined : remedy}
    : lacking('none', remedy);
}

function sop({history: {device}, documentOf}, today) {
  const holder = sopHolderOf(device);
  if (!holder.links.sop) {
    return lacking('none', {edit: device.links.group ?? device});
  }
  const document = documentOf(holder.links.sop);
  const problems = sopProblems(holder, document, today);
  return problems.length > 0
    ? failing(problems)
    : met(
        'published',
        () => ({code: holder.links.sop.values.code, version: versionOn(document, today).values.version}),
        holder.links.sop,
      );
}

const CONDITIONS = {calibration, qc, operator, sop};

/** One `{device, cells, isReady}` for each POCT device that is not retired, or for those with these `ids`. */
export async function readinessRows(scope, ids) {
  const {records, today} = scope;
  const devices = await records.link(
    await records.find({
      of: 'equipment',
      ids,
      inUse: true,
      where: {isPoct: true},
      oldestFirst: true,
      withoutLinks: true,
    }),
  );
  if (devices.length === 0) {
    return [];
  }
  const staff = (await listStaff(scope)).filter(({isOnStaff}) => isOnStaff);
  const works = devices.map(({id}) => performing({device: id}));
  const peopleFor = await readPeopleByWork(scope, staff, works);
  const documentOf = await readDocuments(
    scope,
    devices.flatMap((device) => sopHolderOf(device).values.sop ?? []),
  );
  return (
    await readDevices(
      scope,
      devices,
      onlyDay(today),
      await readControls(
        scope,
        devices.map(({id}) => id),
        onlyDay(today),
      ),
    )
  ).map((history) => {
    const cells = Object.entries(CONDITIONS).map(([condition, judge]) => ({
      condition,
      ...judge({history, peopleFor, documentOf}, today),
    }));
    return {device: history.device, cells, isReady: cells.every((cell) => cell.isMet)};
  });
}

/** One line for the problems that have one reason, dated by the oldest. */
function lineOf(alike) {
  const few = (key) =>
    fewOf(
      alike.map((problem) => problem[key]),
      1,
    );
  const merged = {reason: alike[0].reason, name: few('name'), since: earliest(...alike.map(({since}) => since))};
  return `${joinParts(few('about'), problemTitle(merged), problemDate(merged))}.`;
}

/** Why a cell is met or is not. */
export function reasonOf({condition, finding, params, problems}) {
  if (!problems) {
    return t(`poct.${condition}.${finding}`, params?.());
  }
  return [...groupBy(problems, ({reason}) => reason).values()].map(lineOf).join('\n');
}
