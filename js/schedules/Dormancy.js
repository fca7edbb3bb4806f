import {typeOf} from '../records/definitions/Definitions';
import {isInactive} from '../records/definitions/Values';

// The links that say what an item is about. Others, such as an action's owner, never silence it.
export const ABOUT_KEYS = ['device', 'test', 'indicator', 'provider', 'person'];

/** What the whole lab has only one of is about no test or device, whichever its last record named. */
export const aboutKeysOf = ({type}) => (typeOf(type).subject?.length === 0 ? [] : ABOUT_KEYS);

async function hasGone(scope, key, target) {
  if (key !== 'person') {
    return isInactive(target);
  }
  const profile = await scope.records.latest({of: 'personnel.profile', subject: target.id, withoutLinks: true});
  return !target.active || Boolean(profile && isInactive(profile));
}

/** Whether a record, or what it names under these keys, is retired, withdrawn, ended or gone from the lab. */
export async function isDormant(scope, record, keys = aboutKeysOf(record)) {
  const named = keys.filter((key) => record.values[key]);
  if (named.length > 0) {
    await scope.records.link([record]);
  }
  for (const key of named) {
    if (record.links[key] && (await hasGone(scope, key, record.links[key]))) {
      return true;
    }
  }
  return isInactive(record);
}

/** The ids of the records and people that a change may have silenced or woken. */
export function switchedBy({before, after}) {
  const {type} = after ?? before;
  if (type === 'personnel.profile') {
    return [before, after].filter(Boolean).map((profile) => profile.values.person);
  }
  const isOff = type ? isInactive : (operator) => !operator.active;
  return before && after && isOff(before) !== isOff(after) ? [after.id] : [];
}
