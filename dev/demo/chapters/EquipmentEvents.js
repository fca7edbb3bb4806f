import {FAULT, RETIREMENT, RETURN, statusEvent} from '../../../js/equipment/Status';
import {addDays} from '../../../js/utilities/Dates';

/** What befalls the demo lab's equipment, by the number of days before today. */
export const EVENTS = {
  251: (scope, {devices, staff, at}) =>
    scope.add(RETIREMENT, {
      device: devices.oldCentrifuge.id,
      reason: 'The rotor has reached the end of its life, and spares are no longer made.',
      decontaminated: true,
      route: 'scrapped',
      approvedBy: staff.maya.id,
      occurredAt: at(15),
    }),
  143: (scope, {devices, at}) =>
    scope.add(FAULT, {
      device: devices.centrifuge.id,
      description: 'Imbalance alarm and a grinding noise at speed.',
      takenOutOfService: true,
      patientImpact: 'none',
      serviceTicket: 'SC-20418',
      occurredAt: at(9, 20),
    }),
  140: async (scope, {devices, staff, at}) => {
    const check = {
      device: devices.centrifuge.id,
      checksDone: 'Speed, timer and lid lock checked.',
      approvedBy: staff.maya.id,
    };
    await scope.add('calibration.verification', {...check, trigger: 'repair', outcome: 'pass', occurredAt: at(11)});
    await scope.add(RETURN, {
      ...check,
      fault: (await statusEvent(scope, check.device)).id,
      repair: 'Motor bearings replaced.',
      needsCalibration: true,
      occurredAt: at(11, 30),
    });
  },
  88: (scope, {devices, at}) =>
    scope.add(FAULT, {
      device: devices.analyserA.id,
      description: 'The barcode reader missed some tubes. Its window was cleaned.',
      takenOutOfService: false,
      patientImpact: 'none',
      occurredAt: at(10, 5),
      resolvedAt: at(10, 35),
    }),
  2: (scope, {devices, day, at}) =>
    scope.add(FAULT, {
      device: devices.osmometer.id,
      description: 'Samples do not freeze. Osmolality goes to the referral laboratory meanwhile.',
      takenOutOfService: true,
      patientImpact: 'none',
      repairExpected: addDays(day, 5),
      serviceTicket: 'SC-21977',
      occurredAt: at(13, 40),
    }),
};
