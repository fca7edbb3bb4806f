import {latest} from '../utilities/Dates';

const MOVED_BY = {
  lastCalibDate: {of: 'calibration.calibration', where: {outcome: 'pass'}},
  lastMaintDate: {of: 'maintenance.performed', where: {outcome: 'done'}},
};

/** A device for showing. Its typed last dates are only starting points, so later work takes their place. */
export async function withDatesInForce({records}, device) {
  const values = {...device.values};
  for (const [key, filter] of Object.entries(MOVED_BY)) {
    values[key] = latest(
      values[key],
      (await records.latest({...filter, linkedTo: device.id, withoutLinks: true}))?.day,
    );
  }
  return {...device, values};
}
