import {EVENT_TYPES, stoppedBy} from '../equipment/DeviceEvents';
import {fewOf} from '../locale/Formats';
import {t} from '../locale/Locale';
import {nameOf, optionLabel, textOf} from '../records/definitions/Describe';
import {flagOf} from '../standing/Flags';
import {openFailure} from '../standing/Logs';
import {LAST_DAY, onlyDay} from '../standing/Problems';
import {earliest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {joinParts, listOf} from '../utilities/Text';
import {fileEntry, RESULT} from './Results';
import {NO_DEVICE, readLevels, readQualitative} from './standing/Controls';
import {expiredLotOn, runEntry, runsOn} from './standing/ControlStanding';
import {QUALITATIVE, qualitativeEntry} from './standing/QualitativeControls';

const MOST_ANALYTES_NAMED = 3;
const LATEST = onlyDay(LAST_DAY);

const title = () => t('schedules.tasks.qc');

function card(items, first) {
  const each = (key) => distinct(items.map(({record}) => textOf(record, key)));
  const [analytes, device] = [each('analyte'), textOf(first.record, 'device')];
  const levels = analytes.length > 1 ? t('workbench.levels', {total: items.length}) : listOf(each('level'));
  return {
    title: joinParts(title(), device || analytes[0]),
    subtitle: joinParts(device && fewOf(analytes, MOST_ANALYTES_NAMED), levels),
  };
}

// Like devices are those of one group, or those whose names differ at most by a closing number.
export const fleetOf = ({
  record: {
    links: {device},
  },
}) =>
  device && {name: device.links.group?.values.name ?? device.values.name.replace(/[\s#-]+\d+$/, ''), member: device.id};

const task = {
  title,
  names: ({record}) => [nameOf(record), textOf(record, 'device')],
  entry: (items) => runEntry(items.map(({sourceId}) => sourceId)),
  card,
  shortcut: ({record: {values}}) =>
    values.device && {icon: 'file-import-outline', label: t('qc.import.action'), entry: fileEntry(values.device)},
  fleetOf,
  batchOf: ({record: {values}}) => values.device ?? values.analyte,
  morningRank: 4,
  failedState: 'rejected',
};

// The `part` of a lot whose last run came after its expiry.
const RAN_EXPIRED = 'ranExpired';
const voidTask = {...task, isVoid: true, isFor: ({sourceId}, {subject}) => subject === sourceId};

/** A control that is out of use keeps its flag, by which the days that its failure stood for are found. */
export function isUnfit(control, runs) {
  const {log, existsOn, lotsOn} = control;
  const ranExpired = log.length > 0 && expiredLotOn(control, log.at(-1).day);
  const counts = runs.length > 0 || (existsOn(LAST_DAY) && lotsOn(LAST_DAY).length === 0);
  return runs.some(({request}) => request || ranExpired) || (counts && openFailure(log, LAST_DAY));
}

// What a return to service asks for is due that day, even if the lab is usually closed or the cycle is paused.
export const timingOf = ({events}, {lot, cycleDays, dueOn, request, waits}) => ({
  dueDate: earliest(dueOn, !stoppedBy(events, LAST_DAY) && request?.day),
  daily: cycleDays === 1 && {pauses: waits, source: lot},
});

const keysOf = async (scope, filter) =>
  (await scope.records.find({of: 'qc_series', inUse: true, withoutLinks: true, ...filter})).map(({subject}) => subject);

/** One track for each control, with a row for each of its lots in use. */
export const qcRuns = {
  taskOf: ({part}) => (part === RAN_EXPIRED ? voidTask : task),
  cycles: [RESULT],
  tracksOf: {
    qc_series: (series) => series.subject,
    [RESULT]: (result) => result.links.series.subject,
    equipment: (device, scope) => device.updatedAt && keysOf(scope, {linkedTo: device.id}),
    ...Object.fromEntries(
      EVENT_TYPES.map((type) => [type, ({values}, scope) => keysOf(scope, {linkedTo: values.device})]),
    ),
  },
  everyTrack: async ({records}) =>
    (await records.latestPerSubject('qc_series', {withoutLinks: true})).map(({subject}) => subject),

  plan: async (scope, keys) =>
    (await readLevels(scope, keys, LATEST)).flatMap((control) => {
      const runs = runsOn(control, LAST_DAY);
      const rows = runs.map((run) => {
        const done = control.log.findLast(({subject}) => subject === run.lot.id);
        return {
          track: control.key,
          sourceType: 'qc',
          sourceId: run.lot.id,
          part: done && expiredLotOn(control, done.day) && RAN_EXPIRED,
          type: RESULT,
          record: run.lot,
          done,
          ...timingOf(control, run),
        };
      });
      return isUnfit(control, runs)
        ? [...rows, flagOf(control.key, runs[0]?.lot ?? control.lotOf(control.log.at(-1)))]
        : rows;
    }),
};

const sideOf = ({sourceId}) => sourceId.split('|').at(-1);

const qualitativeTask = {
  title,
  names: (item) => [
    item.record.values.analyte,
    sideOf(item) && optionLabel({}, sideOf(item)),
    textOf(item.record, 'device'),
  ],
  entry: ([item]) => qualitativeEntry(item.record, sideOf(item)),
  fleetOf,
  morningRank: 4,
  canEnd: true,
};

const ofDevice = ({values}) => values.device ?? NO_DEVICE;

/** One track for each device. A qualitative control falls due only on a POCT device, but any can be ended. */
export const qualitativeRuns = {
  taskOf: () => qualitativeTask,
  cycles: [QUALITATIVE],
  tracksOf: {
    equipment: (device) => device.updatedAt && device.id,
    ...Object.fromEntries([QUALITATIVE, ...EVENT_TYPES].map((type) => [type, ofDevice])),
  },
  everyTrack: async ({records}) =>
    distinct((await records.latestPerSubject(QUALITATIVE, {withoutLinks: true})).map(ofDevice)),

  plan: async (scope, deviceIds) =>
    (await readQualitative(scope, deviceIds, LATEST)).flatMap((control) => {
      const [track, record] = [control.device?.id ?? NO_DEVICE, control.log.at(-1)];
      const runs = runsOn(control, LAST_DAY);
      const rows = runs.map((run) => ({
        track,
        sourceType: 'qualitative_qc',
        sourceId: control.key,
        type: QUALITATIVE,
        record,
        done: run.cycleDays && record.passed ? record : undefined,
        ...timingOf(control, run),
      }));
      return isUnfit(control, runs) ? [...rows, {...flagOf(track, record), sourceId: control.key}] : rows;
    }),
};
