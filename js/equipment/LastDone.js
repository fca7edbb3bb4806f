import {onlyDay} from '../standing/Problems';
import {latest} from '../utilities/Dates';
import {calibrationOn} from './standing/Calibration';
import {readDevices} from './standing/DeviceStanding';
import {PERFORMED, routinesOn} from './standing/Maintenance';

// Beside an interval, the date is the one that the interval counts from. With none, it is that of any work.
async function lastMaintained({records, today}, history) {
  const {id, values} = history.device;
  const own = routinesOn(history, today).find(({plan}) => !plan);
  const anyWork = {of: PERFORMED, where: {outcome: 'done'}, linkedTo: id, withoutLinks: true};
  return own ? own.lastDay : latest(values.lastMaintDate, (await records.latest(anyWork))?.day);
}

/** Records for showing. A device's typed last dates are only starting points, so later work takes their place. */
export async function withDatesInForce(scope, records) {
  const devices = records.filter(({type}) => type === 'equipment');
  const shown = new Map();
  for (const history of devices.length > 0 ? await readDevices(scope, devices, onlyDay(scope.today)) : []) {
    const {device} = history;
    const lastCalibDate = calibrationOn(history, scope.today).lastDay;
    const lastMaintDate = await lastMaintained(scope, history);
    shown.set(device, {...device, values: {...device.values, lastCalibDate, lastMaintDate}});
  }
  return records.map((record) => shown.get(record) ?? record);
}

export const deviceForShowing = async (scope, id, options) =>
  (await withDatesInForce(scope, await scope.records.getMany([id], options)))[0];
