import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {readEdits} from '../records/history/AuditQueries';
import {latestLinked, linkedRecords} from '../records/reading/LinkQueries';
import {firstOpenDay} from '../schedules/Calendar';
import {readCycle} from '../schedules/CycleChanges';
import {everyId, ownId} from '../schedules/Tracks';
import {earliest, latest} from '../utilities/Dates';
import {readEvents, unmetRequest} from './DeviceEvents';
import {afterFrequency, afterInterval} from './Intervals';

const isPlan = ({record}) => record.type === 'maintenance.plan';

const taskOf = ({sourceType}) => ({
  title: () => t(`schedules.tasks.${sourceType}`),
  names: (item) => [nameOf(item.record), textOf(item.record, isPlan(item) ? 'device' : 'assetNo')],
  entry: ([{type, sourceId, part, record}]) =>
    record.values.status === 'out_of_service' && sourceType !== 'maintenance'
      ? {open: record}
      : {add: type, prefill: {device: sourceId, ...(part && {plan: part})}},
  card: ([item]) => isPlan(item) && {title: nameOf(item.record), subtitle: textOf(item.record, 'device')},
  morningRank: sourceType === 'maintenance' ? 3 : undefined,
  expires: sourceType === 'calibration',
});

/** A planner with one track for each device that is not retired. It also hears of records of the `heard` types. */
const byDevice = (heard, planDevices, cycles) => ({
  taskOf,
  cycles,
  tracksOf: {equipment: ownId, ...Object.fromEntries(heard.map((type) => [type, (record) => record.values.device]))},
  everyTrack: (scope) => everyId(scope, {of: 'equipment'}),
  async plan(scope, ids) {
    const devices = await scope.records.getMany(ids, {withoutLinks: true});
    return planDevices(
      scope,
      devices.filter((device) => !isInactive(device)),
    );
  },
});

const latestWithOutcome = (scope, type, targets, value) =>
  latestLinked(
    scope,
    type,
    targets.map(({id}) => ({id, value})),
    'outcome',
  );

// An interval with nothing to count from falls due on the day it was set.
function dueByInterval(device, key, lastDay, edits) {
  const days = device.values[key];
  if (!days) {
    return undefined;
  }
  return lastDay ? afterInterval(lastDay, days) : (edits.find((edit) => edit.diff[key])?.day ?? device.createdDay);
}

export const calibrations = byDevice(
  ['calibration.calibration', 'equipment_event.return_to_service'],
  async (scope, devices) => {
    const type = 'calibration.calibration';
    const passes = await latestWithOutcome(scope, type, devices, 'pass');
    const eventsOf = await readEvents(scope, devices.map(ownId));
    const editsOf = await readEdits(scope, devices);
    return devices.flatMap((device, index) => {
      const [done, events] = [passes[index], eventsOf(device.id)];
      const lastDay = latest(device.values.lastCalibDate, done?.day);
      const dueDate = earliest(
        dueByInterval(device, 'calibIntervalDays', lastDay, editsOf(device)),
        done?.day === lastDay && done?.values.validUntil,
        unmetRequest(events, 'needsCalibration', done)?.day,
      );
      return dueDate || done ? {track: device.id, sourceType: 'calibration', type, record: device, dueDate, done} : [];
    });
  },
);

export const maintenance = byDevice(
  ['maintenance.performed', 'maintenance.plan'],
  async (scope, devices) => {
    const type = 'maintenance.performed';
    const plansOf = await linkedRecords(scope, ['maintenance.plan'], devices.map(ownId), 'device');
    const sources = devices.flatMap((device) => {
      const plans = (plansOf.get(device.id) ?? []).filter((plan) => !isInactive(plan));
      return plans.length === 0 && device.values.maintIntervalDays ? device : plans;
    });
    const lastDone = await latestWithOutcome(scope, type, sources, 'done');
    const editsOf = await readEdits(scope, sources);
    const cycle = await readCycle(scope, type);

    const ofPlan = ({id, values, day}, done) => ({
      track: values.device,
      part: id,
      next: done ? afterFrequency(done.day, values.frequency) : (values.firstDue ?? day),
    });
    const ofDevice = (device, done) => ({
      track: device.id,
      next: dueByInterval(device, 'maintIntervalDays', latest(device.values.lastMaintDate, done?.day), editsOf(device)),
    });
    return sources.map((record, index) => {
      const done = lastDone[index];
      const {track, part, next} = (record.type === 'equipment' ? ofDevice : ofPlan)(record, done);
      return {
        track,
        sourceType: 'maintenance',
        part,
        type,
        record,
        dueDate: firstOpenDay(next, cycle.pausesOf(track), record),
        done,
      };
    });
  },
  ['maintenance.performed'],
);

// The QC that a return to service asks for falls to the device's series. This covers a device that has none.
export const returnChecks = byDevice(
  ['iqc.qualitative', 'qc_series', 'equipment_event.return_to_service'],
  async (scope, devices) => {
    const type = 'iqc.qualitative';
    const eventsOf = await readEvents(scope, devices.map(ownId));
    const plans = [];
    for (const device of devices) {
      const request = eventsOf(device.id).findLast((event) => event.values.needsQc);
      const ofDevice = {linkedTo: device.id, withoutLinks: true};
      const series = request && (await scope.records.find({of: 'qc_series', ...ofDevice}));
      if (series?.every(({values}) => values.endedOn < request.day)) {
        const done = await scope.records.latest({of: type, ...ofDevice, after: request, oldestFirst: true});
        plans.push({
          track: device.id,
          sourceType: 'record_due',
          type,
          record: device,
          dueDate: done ? null : request.day,
          done,
        });
      }
    }
    return plans;
  },
);
