import {LIST} from '../../store/Sql';
import {instantBoundsOf, latest} from '../../utilities/Dates';
import {timesAfterOwn} from '../definitions/DateOrder';
import {allTypes, typeOf} from '../definitions/Definitions';
import {isBlank, keyOf} from '../definitions/Values';

// A thing stands as its latest entry says. So a clock that is set back must not put a failure before an earlier pass.

const LOGS = allTypes.filter(({subject, register}) => subject?.length > 0 && !register).map(({id}) => id);

/** What an entry is about: a device with all its controls and plans, a control on whatever lot, a place or a person. */
function thingOf({type, values, links}) {
  const key = typeOf(type).subject.find((one) => values[one]);
  return key && (links[key]?.values?.device || links[key]?.subject || keyOf(typeOf(type), [key], values));
}

async function readLaterToday({sql, records, now, today}) {
  // From the start of the minute, so that a keypad does not ask again at each key.
  const rows = await sql(
    `SELECT id, occurred_at AS occurredAt FROM record INDEXED BY record_by_time
    WHERE type IN ${LIST} AND deleted_at IS NULL AND occurred_at BETWEEN ? AND ? AND day = ?`,
    [JSON.stringify(LOGS), now.slice(0, 16), instantBoundsOf({to: today})[1], today],
  );
  const ids = rows.filter(({occurredAt}) => occurredAt > now).map(({id}) => id);
  return ids.length > 0 ? records.link(await records.getMany(ids, {withoutLinks: true})) : [];
}

/** New entries that have the clock's time take that of their thing's latest entry of today, if the clock is behind it. */
export async function keepOrderOfEntry(scope, type, records, inputs) {
  // A form that asks when a fault ended starts with the clock's time filled in.
  const ends = timesAfterOwn(type);
  const isOngoing = ({day, values}) => ends.length > 0 && day === scope.today && !ends.some(({key}) => values[key]);
  const present = records.filter((record, index) => isBlank(inputs[index].occurredAt) || isOngoing(record));
  for (const later of LOGS.includes(type.id) && present.length > 0 ? await readLaterToday(scope) : []) {
    for (const record of present.filter((one) => thingOf(one) === thingOf(later))) {
      record.occurredAt = latest(record.occurredAt, later.occurredAt);
    }
  }
}
