import {UNEXPECTED} from '../../checklists/Answers';
import {EVENT_TYPES} from '../../equipment/DeviceEvents';
import {t} from '../../locale/Locale';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {subjectOf} from '../../records/definitions/Values';
import {everyId, ownId} from '../../schedules/Tracks';
import {flagOf} from '../../standing/Flags';
import {liveTogether} from '../../standing/LiveTogether';
import {LAST_DAY, onlyDay} from '../../standing/Problems';
import {joinParts, listOf} from '../../utilities/Text';
import {fleetOf, isUnfit, timingOf} from '../Planners';
import {readPanels, standsUnfit} from '../standing/Controls';
import {controlProblems, runsOn} from '../standing/ControlStanding';
import {idleMarkOf} from './Marks';
import {PANEL, PANEL_RUN, panelEntry, panelRules} from './Panels';

const title = () => t('schedules.tasks.qc');
const controlsIn = (items) => items.map(({part}) => part);

const task = {
  title,
  names: ({record, part}) => [nameOf(record), part, textOf(record, 'device')],
  entry: (items) => panelEntry(items[0].record.id, controlsIn(items)),
  card: (items) => ({
    title: joinParts(title(), nameOf(items[0].record)),
    subtitle: joinParts(textOf(items[0].record, 'device'), listOf(controlsIn(items))),
  }),
  batchOf: ({record}) => record.id,
  fleetOf,
  morningRank: 4,
  failedState: UNEXPECTED,
  isFor: ({sourceId, part}, {subject}) => subject === subjectOf(PANEL_RUN, {panel: sourceId, control: part}),
};

const panelsOf = (scope, id) => id && everyId(scope, {of: PANEL, linkedTo: id, inUse: true});

/** One track for each panel, with a row for each of its controls. */
const panelRuns = {
  taskOf: () => task,
  cycles: [PANEL_RUN],
  tracksOf: {
    [PANEL]: ownId,
    [PANEL_RUN]: ({values}) => values.panel,
    'reagent.lot': ({values}, scope) => values.openedOn && panelsOf(scope, values.test),
    equipment: (device, scope) => device.updatedAt && panelsOf(scope, device.id),
    ...Object.fromEntries(EVENT_TYPES.map((type) => [type, ({values}, scope) => panelsOf(scope, values.device)])),
  },
  everyTrack: (scope) => everyId(scope, {of: PANEL}),

  plan: async (scope, ids) =>
    (await readPanels(scope, ids, onlyDay(LAST_DAY))).flatMap((control) => {
      const {panel, ownName: part, log} = control;
      const runs = runsOn(control, LAST_DAY);
      const row = {track: panel.id, sourceType: 'qc_panel', part, type: PANEL_RUN, record: panel, done: log.at(-1)};
      const rows = runs.map((run) => ({...row, ...timingOf(control, run)}));
      return isUnfit(control, runs) ? [...rows, {...flagOf(panel.id, panel), part}] : rows;
    }),
};

const standing = async (scope, {id}, day) =>
  (await readPanels(scope, [id], onlyDay(day))).flatMap((control) => controlProblems(control, day));

async function liveValuesOfEach(scope, panels) {
  const controls = await readPanels(scope, panels.map(ownId), onlyDay(scope.today));
  const unfit = new Set(controls.filter((control) => standsUnfit(control, scope.today)).map(({panel}) => panel.id));
  return panels.map(({id}) => ({unfit: unfit.has(id)}));
}

const itemLogs = async (scope, {id}, period) =>
  (await readPanels(scope, [id], period)).map((control) => ({
    name: control.ownName,
    filter: {of: PANEL_RUN, subject: control.key},
    markOn: (day) => idleMarkOf(control, day),
  }));

export const panelsFeature = {
  rules: [...panelRules, {for: PANEL, standing, itemLogs, live: liveTogether(liveValuesOfEach)}],
  planners: {panelRuns},
  services: {
    panels: (lab) => ({
      /** Saves a run of each control, all or none. */
      addRuns: (inputs) => lab.write((scope) => scope.addMany(PANEL_RUN, inputs)),
    }),
  },
};
