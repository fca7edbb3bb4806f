import {t} from '../locale/Locale';
import {groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

const unknown = (key, name, params) => ({key, cause: t(`import.problems.${name}`, params)});

/** A Map from the key of each monitored place's name to its limits. */
export async function limitsByPlace({records}) {
  const limits = await records.find({of: 'env_limit', withoutLinks: true, oldestFirst: true});
  return groupBy(limits, ({values}) => sameNameKey(values.location));
}

async function readingInputs(scope, {place}) {
  const limits = await limitsByPlace(scope);
  return ({readAt, location = place, temperature, humidity, minSeen, maxSeen, correctiveNote, note}) => {
    const ofPlace = limits.get(sameNameKey(location)) ?? [];
    const measured = [
      temperature && ['temperature', {value: temperature, minSeen, maxSeen}],
      humidity && ['humidity', {value: humidity}],
    ];
    return measured.filter(Boolean).map(([parameter, values]) => {
      const limit = ofPlace.find((candidate) => candidate.values.parameter === parameter);
      return limit
        ? {input: {...values, limit: limit.id, occurredAt: readAt, correctiveNote, note}, valueKey: parameter}
        : {unknown: unknown('location', `noLimit.${parameter}`, {place: location})};
    });
  };
}

async function maintenanceInputs({records}) {
  const idsBy = async (of, keyOf) =>
    new Map(
      (await records.find({of, withoutLinks: true, oldestFirst: true})).map(({id, values}) => [keyOf(values), id]),
    );
  const devices = await idsBy('equipment', ({assetNo}) => sameNameKey(assetNo));
  const plans = await idsBy('maintenance.plan', ({device, title}) => device + sameNameKey(title));
  return ({assetNo, plan: title, outcome = 'done', ...values}) => {
    const device = devices.get(sameNameKey(assetNo));
    const plan = title && plans.get(device + sameNameKey(title));
    if (!device) {
      return [{unknown: unknown('assetNo', 'noDevice', {value: assetNo})}];
    }
    return [
      title && !plan
        ? {unknown: unknown('plan', 'noPlan', {value: title})}
        : {input: {...values, device, plan, outcome}},
    ];
  };
}

/**
 * What the rows of each type of import become. `prepare` gives a function from a row's values to one entry for each
 * record: its `input`, or the name in the row that is `unknown`. Two records with one `identity` are repeats.
 */
export const TARGETS = {
  equipment: {recordType: 'equipment', prepare: () => (input) => [{input}]},
  environment: {
    recordType: 'environment',
    prepare: readingInputs,
    identity: ({occurredAt, values}) => `${values.limit} ${occurredAt} ${values.value}`,
  },
  maintenance: {
    recordType: 'maintenance.performed',
    prepare: maintenanceInputs,
    identity: ({occurredAt, values}) =>
      `${values.device} ${occurredAt} ${sameNameKey(values.work ?? values.plan ?? '')}`,
  },
};
