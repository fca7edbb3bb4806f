import {t} from '../locale/Locale';
import {PANEL, PANEL_RUN, panelEntry} from '../qc/panels/Panels';
import {RESULT} from '../qc/Results';
import {RESULT_TYPES} from '../qc/standing/Controls';
import {QUALITATIVE} from '../qc/standing/QualitativeControls';
import {besideName, nameOf, textOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {isAfter} from '../records/reading/Order';
import {everyId, ownId} from '../schedules/Tracks';
import {flagOf} from '../standing/Flags';
import {LAST_DAY, onlyDay} from '../standing/Problems';
import {recallProblems} from '../standing/Recalls';
import {EVENT_TYPES, readEvents} from './DeviceEvents';
import {deviceOf} from './EntryRules';
import {CALIBRATION, calibrationOn, checkProblems, CHECKS, readChecks, RECALL} from './standing/Calibration';
import {findFirstQc} from './standing/DeviceStanding';
import {PERFORMED, readMaintenance, routinesOn} from './standing/Maintenance';
import {RETURN} from './Status';

const isPlan = ({record}) => record.type === 'maintenance.plan';

function formFor({sourceType, type, sourceId, part, record}) {
  if (record.values.status === 'out_of_service' && sourceType !== 'maintenance') {
    return {open: record};
  }
  return type === PANEL_RUN ? panelEntry(part) : {add: type, prefill: {device: sourceId, ...(part && {plan: part})}};
}

const taskOf = ({sourceType}) => ({
  title: () => t(`schedules.tasks.${sourceType}`),
  names: (item) => [nameOf(item.record), besideName(item.record, isPlan(item) ? 'device' : 'assetNo')],
  entry: ([item]) => formFor(item),
  card: ([item]) => isPlan(item) && {title: nameOf(item.record), subtitle: textOf(item.record, 'device')},
  morningRank: sourceType === 'maintenance' ? 3 : undefined,
  expires: sourceType === 'calibration',
});

const LATEST = onlyDay(LAST_DAY);

/** A planner with one track for each device that is not retired. It also hears of records of the `heard` types. */
const byDevice = (heard, planDevices) => ({
  taskOf,
  tracksOf: {
    equipment: ownId,
    ...Object.fromEntries(heard.map((type) => [type, (record) => record.values.device ?? deviceOf(record)?.id])),
  },
  everyTrack: (scope) => everyId(scope, {of: 'equipment'}),
  async plan(scope, ids) {
    const devices = (await scope.records.getMany(ids, {withoutLinks: true})).filter((device) => !isInactive(device));
    return (await planDevices(scope, devices, await readEvents(scope, ids))).flat().filter(Boolean);
  },
});

export const calibrations = byDevice(
  [CALIBRATION, ...Object.values(CHECKS), RETURN, RECALL],
  async (scope, devices, eventsOf) => {
    const checksOf = await readChecks(scope, devices, LATEST);
    return devices.map((device) => {
      const history = {device, events: eventsOf(device.id), ...checksOf(device)};
      const {dueOn: dueDate, done, failure, request} = calibrationOn(history, LAST_DAY);
      const isUnfit =
        failure || request || [checkProblems, recallProblems].some((rule) => rule(history, LAST_DAY).length > 0);
      return [
        (dueDate || done) && {
          track: device.id,
          sourceType: 'calibration',
          type: CALIBRATION,
          record: device,
          dueDate,
          done,
        },
        isUnfit && flagOf(device.id, device),
      ];
    });
  },
);

const isDaily = ({values}) => values.frequency === 'daily' || values.maintIntervalDays === '1';

async function planMaintenance(scope, devices, eventsOf) {
  const maintenanceOf = await readMaintenance(scope, devices, LATEST);
  return devices.map((device) =>
    routinesOn({device, events: eventsOf(device.id), ...maintenanceOf(device)}, LAST_DAY).map(
      ({source, plan, dueOn, done, waits}) => ({
        track: device.id,
        sourceType: 'maintenance',
        part: plan,
        type: PERFORMED,
        record: source,
        dueDate: dueOn,
        done,
        daily: isDaily(source) && {pauses: waits, source},
      }),
    ),
  );
}

export const maintenance = {
  ...byDevice([PERFORMED, 'maintenance.plan', ...EVENT_TYPES], planMaintenance),
  cycles: [PERFORMED],
};

// The QC that a return to service asks for falls to the device's series and panels. This covers a device that had none.
export const returnChecks = byDevice(
  [...RESULT_TYPES, 'qc_series', PANEL, RETURN],
  async (scope, devices, eventsOf) => {
    const requestOf = ({id}) => eventsOf(id).findLast((event) => event.values.needsQc);
    const repaired = devices.filter(requestOf);
    await findFirstQc(scope, repaired.map(requestOf));
    const waiting = repaired.filter((device) => requestOf(device).firstQc?.type !== RESULT);
    const inUse =
      waiting.length > 0
        ? await scope.records.find({
            of: ['qc_series', PANEL],
            linkedTo: waiting.map(ownId),
            inUse: true,
            withoutLinks: true,
          })
        : [];
    return waiting.map((device) => {
      const request = requestOf(device);
      const done = request.firstQc;
      const own = inUse.filter(({values}) => values.device === device.id);
      const panel = own.find(({type}) => type === PANEL);
      return (
        !own.some((one) => isAfter(request, one)) && [
          {
            track: device.id,
            sourceType: 'record_due',
            ...(panel ? {type: PANEL_RUN, part: panel.id} : {type: QUALITATIVE}),
            record: device,
            dueDate: done ? null : request.day,
            done,
          },
          !done && flagOf(device.id, device),
        ]
      );
    });
  },
);
