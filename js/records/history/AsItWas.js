import {distinct, onceEach} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {targetsOf} from '../definitions/Values';
import {periodOn} from './EffectiveDated';

// A register tells of the present, unless it is asked about a day. An entry tells of its own day, and so does
// everything that it links to.

const isRegister = onceEach((id) => Boolean(typeOf(id).register || typeOf(id).inactiveWhen));

/** The day that an entry tells of. A month's result tells of that month's end. */
export function dayToldBy({type, day, values}) {
  if (!isRegister(type)) {
    return values.month?.slice(0, 7) < day.slice(0, 7) ? `${values.month.slice(0, 7)}-31` : day;
  }
}

const linkKeysOf = onceEach((id) => typeOf(id).linkFields.flatMap(({key, type}) => (type === 'link' ? key : [])));

function valuesIn({from, ...period}, present) {
  return Object.fromEntries(Object.entries({...present, ...period}).filter(([, value]) => value !== null));
}

/**
 * Gives `{recordOn, linksOn}`, each a function of a record and a day. `known` maps ids to every record that is or was
 * linked to, with its present links. Whatever has not changed since the day is given back itself, uncopied.
 */
export function lookBackAmong(known) {
  // The days from one change to the next share their copies.
  const changes = onceEach(() =>
    distinct([...known.values()].flatMap(({values}) => values.periods?.slice(1) ?? []).map(({from}) => from)).sort(),
  );
  const seenSince = onceEach(() => new Map());
  const copiesOf = onceEach((record) => onceEach((period) => ({...record, values: valuesIn(period, record.values)})));

  const targetsOn = onceEach((day) => {
    const seen = seenSince(changes().findLast((from) => from <= day));
    function look(id) {
      const target = known.get(id);
      // Set first, so that records that link to each other do not go round for ever.
      seen.set(id, target).set(id, target && isRegister(target.type) ? recordOn(target, day) : target);
      return seen.get(id);
    }
    return (id) => (id ? (seen.get(id) ?? look(id)) : undefined);
  });

  function linksOn({type, values, links}, day) {
    let then = links;
    const find = targetsOn(day);
    linkKeysOf(type).forEach((key) => {
      const target = targetsOf(values[key], find);
      if (target !== links[key]) {
        then = {...then};
        then[key] = target;
      }
    });
    return then;
  }

  function recordOn(record, day) {
    const {periods = []} = record.values;
    const then = periods.length > 1 ? copiesOf(record)(periodOn(periods, day)) : record;
    const links = linksOn(then, day);
    return links === record.links ? then : {...then, links};
  }

  return {recordOn, linksOn};
}

/** Copies of some records, in the same order, with their values and links as they were at the end of a day. */
export const recordsOn = (scope, records, day) =>
  scope.records.link(
    records.map((record) => ({...record})),
    day,
  );
