import {readEvents} from '../../equipment/DeviceEvents';
import {nameOf} from '../../records/definitions/Describe';
import {linkedRecords} from '../../records/reading/LinkQueries';
import {readCycle} from '../../schedules/CycleChanges';
import {findFlagged, selectFlags} from '../../standing/Flags';
import {liveTogether} from '../../standing/LiveTogether';
import {openFailures} from '../../standing/Logs';
import {LAST_DAY, onlyDay} from '../../standing/Problems';
import {earliest} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {PANEL, PANEL_RUN} from '../panels/Panels';
import {RESULT} from '../Results';
import {controlProblems, isControlFailure} from './ControlStanding';
import {controlsOfPanels, readPanelControls} from './PanelControls';
import {QUALITATIVE, readQualitativeControls} from './QualitativeControls';
import {readSeriesControls} from './SeriesControls';

export const RESULT_TYPES = [RESULT, QUALITATIVE, PANEL_RUN];

// What falls due does not depend on a nonconformity, so a planner, which asks about the future, is spared reading them.
async function readRaised(scope, controls, {from}) {
  const failed = from > scope.today ? [] : controls.flatMap(({log}) => log.filter(({passed}) => !passed));
  const ids = failed.map(({id}) => id);
  const raised = ids.length > 0 ? await linkedRecords(scope, ['nonconformity'], ids, 'sourceRecord') : new Map();
  return ({id}) => earliest(...(raised.get(id) ?? []).map(({createdDay}) => createdDay));
}

/** Gives controls their `device`, its `events` and the lab's pauses. One that `wasOver` before the period counts only for a failure. */
async function complete(scope, period, all) {
  const raisedOn = await readRaised(scope, all, period);
  const isUnanswered = (last) => last && !(raisedOn(last) < period.from);
  const controls = all.filter(({wasOver, log}) => !wasOver || isUnanswered(openFailures(log, LAST_DAY).at(-1)));
  const ids = distinct(controls.flatMap(({deviceId}) => deviceId ?? []));
  const found = ids.length > 0 ? await scope.records.getMany(ids, {withoutLinks: true}) : [];
  const devices = new Map(found.map((device) => [device.id, device]));
  const eventsOf = await readEvents(scope, ids);
  const cycles = {};
  for (const type of distinct(controls.map((control) => control.type))) {
    cycles[type] = await readCycle(scope, type);
  }
  return controls.map(({deviceId, ...control}) => ({
    ...control,
    device: devices.get(deviceId),
    events: eventsOf(deviceId),
    pausesOf: cycles[control.type].pausesOf,
    raisedOn,
  }));
}

/** `places` are device ids, '' standing for none. The planners flag what was ended while it stood failed. */
async function readControlsAt(scope, places, filter, period) {
  const dropped = (await findFlagged(scope, ['qcRuns', 'panelRuns'])).filter(
    ({values}) => values.endedOn < period.from && (!places || places.includes(values.device ?? '')),
  );
  const [panels, series] = [PANEL, 'qc_series'].map((wanted) => dropped.filter(({type}) => type === wanted));
  const keys = series.map(({subject}) => subject);
  return complete(scope, period, [
    ...(await readSeriesControls(scope, filter, period, keys)),
    ...(await readQualitativeControls(scope, places, period)),
    ...(await readPanelControls(scope, filter, period, panels)),
  ]);
}

/** What the rule needs to know of these devices' controls or, given no list, of all, for any day of a period. */
export const readControls = async (scope, deviceIds, period) =>
  deviceIds?.length === 0 ? [] : readControlsAt(scope, deviceIds, {linkedTo: deviceIds}, period);

/** The controls that name no device. */
export const readLooseControls = (scope, period) => readControlsAt(scope, [''], {where: {device: null}}, period);

/** These devices' controls together with those that name none. */
export const readControlsAndLoose = (scope, deviceIds, period) =>
  readControlsAt(scope, [...deviceIds, ''], {either: [{linkedTo: deviceIds}, {where: {device: null}}]}, period);

/** The quantitative controls with these keys. Any `versions` of their lots stand in for the saved ones. */
export const readLevels = async (scope, keys, period, versions) =>
  keys.length > 0
    ? complete(scope, period, await readSeriesControls(scope, {subject: keys}, period, keys, versions))
    : [];

export const NO_DEVICE = 'none';

/** The qualitative controls of these devices, among which may be NO_DEVICE. */
export async function readQualitative(scope, deviceIds, period) {
  const wanted = deviceIds.map((id) => (id === NO_DEVICE ? '' : id));
  return wanted.length > 0 ? complete(scope, period, await readQualitativeControls(scope, wanted, period)) : [];
}

export const readControlsOfPanels = async (scope, panels, period) =>
  complete(scope, period, await controlsOfPanels(scope, panels, period));

/** The controls of the panels with these ids. */
export async function readPanels(scope, ids, period) {
  const panels = ids.length > 0 ? await scope.records.getMany(ids, {withoutLinks: true}) : [];
  return readControlsOfPanels(scope, panels, period);
}

export const readFlaggedControls = async (scope) => [
  ...(await readLevels(scope, await selectFlags(scope, 'qcRuns'), onlyDay(scope.today))),
  ...(await readQualitative(scope, await selectFlags(scope, 'qualitativeRuns'), onlyDay(scope.today))),
  ...(await readPanels(scope, await selectFlags(scope, 'panelRuns'), onlyDay(scope.today))),
];

// A control that has yet to have its first run has nothing wrong with it.
export const standsUnfit = (control, day) =>
  controlProblems(control, day).some(({reason}) => reason !== 'controlNeverRun');

async function liveValuesOfEach(scope, series) {
  const inUse = series.filter(({values}) => !values.endedOn && !values.group);
  const controls = await readLevels(scope, distinct(inUse.map(({subject}) => subject)), onlyDay(scope.today));
  const unfit = new Set(controls.filter((control) => standsUnfit(control, scope.today)).map(({key}) => key));
  return series.map(({subject}) => ({unfit: unfit.has(subject)}));
}

export const controlRules = {
  for: 'qc_series',
  live: liveTogether(liveValuesOfEach),

  standing: async (scope, series, day) =>
    (await readLevels(scope, [series.subject], onlyDay(day))).flatMap((control) => controlProblems(control, day)),

  unfitInUse: async (scope, shared) =>
    (await shared(readFlaggedControls)).map((control) => ({
      thing: control.device,
      about: control.device && nameOf(control.device),
      problems: controlProblems(control, scope.today).filter(
        (problem) => isControlFailure(problem) || problem.reason === 'controlExpired',
      ),
    })),
};
