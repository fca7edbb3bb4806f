import {typeOf} from '../records/definitions/Definitions';
import {isInactive} from '../records/definitions/Values';
import {bothSidesOf} from '../records/writing/Changes';
import {distinct} from '../utilities/Lists';

// The links that say what an item is about. Others, such as an action's owner, never silence it.
export const ABOUT_KEYS = ['device', 'group', 'test', 'indicator', 'provider', 'person'];

const PLACE_KEYS = ['device', 'otherDevices', 'group'];

/** What the whole lab has only one of is about no test or device. Nor is what runs in several places about any one. */
export function aboutKeysOf({type, values}) {
  const hasSeveralPlaces = PLACE_KEYS.filter((key) => values?.[key]).length > 1;
  return typeOf(type).subject?.length === 0 || hasSeveralPlaces ? [] : ABOUT_KEYS;
}

const isOff = (target) => (target.type ? isInactive(target) : !target.active);

async function hasGone(scope, target) {
  const verdicts = scope.rules('hasGone', target.type ?? 'operator').map((rule) => rule(scope, target));
  return (await Promise.all(verdicts)).includes(true) || isOff(target);
}

/** Whether a record, or what it names under these keys, is retired, withdrawn, ended or gone from the lab. */
export async function isDormant(scope, record, keys = aboutKeysOf(record)) {
  const named = keys.filter((key) => record.values[key]);
  if (named.length > 0) {
    await scope.records.link([record]);
  }
  for (const key of named) {
    if (record.links[key] && (await hasGone(scope, record.links[key]))) {
      return true;
    }
  }
  return isInactive(record);
}

/** The ids of the records and people that changes of one type may have silenced or woken. */
export function switchedBy(scope, changes) {
  const {type} = changes[0].after ?? changes[0].before;
  const turned = changes.filter(({before, after}) => before && after && isOff(before) !== isOff(after));
  const named = scope.rules('switches', type).flatMap((rule) => bothSidesOf(changes).flatMap((record) => rule(record)));
  return distinct([...turned.map(({after}) => after.id), ...named.filter(Boolean)]);
}
