import {nameOf} from '../records/definitions/Describe';
import {RuleError} from '../utilities/Errors';
import {FAULT, RETIREMENT, RETURN, statusAt} from './Status';

// Verification is how repaired equipment earns its return, so it can be logged while out of service.
export const NEEDS_USE = [
  'calibration.calibration',
  'calibration.intermediate_check',
  'iqc.quantitative',
  'iqc.qualitative',
  'iqc.panel',
];
const ENDS_AT_RETIREMENT = ['calibration.verification', 'maintenance', FAULT, RETURN];

export const deviceOf = ({links}) => links.device ?? links.series?.links.device;

const isNewTo = (device, previous) => !previous || deviceOf(previous)?.id !== device.id;

const refusal = (device) => new RuleError(`equipment.refused.${device.values.status}`, {name: nameOf(device)});

/** Whether equipment with this status takes entries of this type. */
export const allows = (status, type) => (NEEDS_USE.includes(type) ? status === 'in_use' : status !== 'retired');

function checkStatusToday(scope, record, previous) {
  const device = deviceOf(record);
  if (device && isNewTo(device, previous) && !allows(device.values.status, record.type)) {
    throw refusal(device);
  }
}

// An entry that keeps its device and its time is left alone, so that it can still take a note or an attachment.
async function checkStatusAtTheTime(scope, record, previous) {
  const device = deviceOf(record);
  if (!device || (!isNewTo(device, previous) && record.occurredAt === previous.occurredAt)) {
    return {};
  }
  const status = await statusAt(scope, device, record.occurredAt);
  if (allows(status, record.type)) {
    return {};
  }
  if (record.occurredAt >= scope.now && status === device.values.status) {
    throw refusal(device);
  }
  return {occurredAt: {key: `equipment.refusedThen.${status}`, params: {name: nameOf(device)}}};
}

export const entryRules = [
  {for: [...NEEDS_USE, RETIREMENT], check: checkStatusToday},
  {for: [...NEEDS_USE, ...ENDS_AT_RETIREMENT], check: checkStatusAtTheTime},
];
