import {readEvents} from '../../equipment/DeviceEvents';
import {nameOf} from '../../records/definitions/Describe';
import {readCycle} from '../../schedules/CycleChanges';
import {selectFlags} from '../../standing/Flags';
import {liveTogether} from '../../standing/LiveTogether';
import {onlyDay} from '../../standing/Problems';
import {distinct} from '../../utilities/Lists';
import {PANEL_RUN} from '../panels/Panels';
import {RESULT} from '../Results';
import {controlProblems} from './ControlStanding';
import {controlsOfPanels, readPanelControls} from './PanelControls';
import {QUALITATIVE, readQualitativeControls} from './QualitativeControls';
import {readSeriesControls} from './SeriesControls';

export const RESULT_TYPES = [RESULT, QUALITATIVE, PANEL_RUN];

/** Gives controls their `device`, its `events` and the lab's pauses. */
async function complete(scope, controls) {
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
  }));
}

/** What the rule needs to know of these devices' controls or, given no list, of all, for any day of a period. */
export async function readControls(scope, deviceIds, period) {
  if (deviceIds?.length === 0) {
    return [];
  }
  return complete(scope, [
    ...(await readSeriesControls(scope, {linkedTo: deviceIds}, period)),
    ...(await readQualitativeControls(scope, deviceIds, period)),
    ...(await readPanelControls(scope, {linkedTo: deviceIds}, period)),
  ]);
}

/** The quantitative controls with these keys. */
export const readLevels = async (scope, keys, period) =>
  keys.length > 0 ? complete(scope, await readSeriesControls(scope, {subject: keys}, period)) : [];

export const NO_DEVICE = 'none';

/** The qualitative controls of these devices, among which may be NO_DEVICE. */
export async function readQualitative(scope, deviceIds, period) {
  const wanted = deviceIds.map((id) => (id === NO_DEVICE ? '' : id));
  return wanted.length > 0 ? complete(scope, await readQualitativeControls(scope, wanted, period)) : [];
}

/** The controls of the panels with these ids. */
export const readPanels = async (scope, ids, period) =>
  ids.length > 0
    ? complete(scope, await controlsOfPanels(scope, await scope.records.getMany(ids, {withoutLinks: true}), period))
    : [];

/** The controls that name no device. */
export const readLooseControls = async (scope, period) =>
  complete(scope, [
    ...(await readSeriesControls(scope, {where: {device: null, group: null}}, period)),
    ...(await readQualitativeControls(scope, [''], period)),
    ...(await readPanelControls(scope, {where: {device: null}}, period)),
  ]);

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

  unfitInUse: async (scope) =>
    (await readFlaggedControls(scope)).map((control) => ({
      thing: control.device,
      about: control.device && nameOf(control.device),
      problems: controlProblems(control, scope.today).filter(({reason}) => reason === 'controlFailed'),
    })),
};
