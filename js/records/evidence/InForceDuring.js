import {LIST} from '../../store/Sql';
import {typeOf} from '../definitions/Definitions';
import {stateOf} from '../definitions/Values';
import {END_KEYS} from '../reading/FilterSql';
import {readOnce} from '../reading/ReadOnce';
import {armsOf} from '../reading/RecordQueries';

// A manual published two years ago is still evidence for this year, and so are a device and an authorization. What a
// period holds follows from each thing's own first and last days.

const isRenewed = (type) => type.fields.some((field) => field.due?.renewed);

export const staysInForce = (type) => !type.private && (Boolean(type.inactiveWhen) || isRenewed(type));

const unfinishedStatesOf = ({states}) => states.filter(({tone}) => tone === 'todo').map(({id}) => id);

const NOT_RENEWED_BEFORE = `NOT EXISTS (
  SELECT 1 FROM record AS renewal INDEXED BY record_by_subject
  WHERE renewal.type = record.type AND renewal.deleted_at IS NULL AND renewal.subject = record.subject
    AND (renewal.occurred_at, renewal.seq) > (record.occurred_at, record.seq) AND renewal.day < ?
    AND coalesce(renewal.state, '') NOT IN ${LIST}
)`;

const SINCE_VALUE_HELD = `data ->> ('$.periods[' || (
  SELECT coalesce(max(key) + 1, 0) FROM json_each(data, '$.periods') WHERE coalesce(value ->> ?, '') NOT IN ${LIST}
) || '].from')`;

const firstFilled = (keys) => `coalesce(${[...keys.map((key) => `data ->> '${key}'`), 'day']}, NULL)`;

/** The SQL, and its parameters, for the last day of a record that is no longer in use. */
function lastDayOf({inactiveWhen, endsOn = [inactiveWhen.field], datedKeys}) {
  return datedKeys.includes(inactiveWhen.field)
    ? [SINCE_VALUE_HELD, inactiveWhen.field, JSON.stringify(inactiveWhen.in)]
    : [firstFilled(endsOn)];
}

function filterDuring(type, {from, to}) {
  const firstDay = firstFilled(type.startsOn ?? []);
  const [lastDay, ...params] = type.inactiveWhen ? lastDayOf(type) : [];
  const stillStood = [
    to && [`${firstDay} <= ?`, to],
    lastDay && [`(in_use IS NOT 0 OR ${lastDay} >= ?)`, ...params, from],
    type.fieldsByKey.validUntil && [`(${firstDay} >= ? OR coalesce(data ->> 'validUntil' >= ?, 1))`, from, from],
    isRenewed(type) && [NOT_RENEWED_BEFORE, from, JSON.stringify(unfinishedStatesOf(type))],
  ];
  const endKey = lastDay && END_KEYS.find((key) => type.fieldsByKey[key] && !type.datedKeys.includes(key));
  return {period: {}, stillStood, ...(endKey && {notOver: {[endKey]: from}})};
}

/** Whether a group of records, or an edition, is filed on one of these clauses. */
export const isUnderAny = (filed, clauses) => filed.clauses.some((clause) => clauses.includes(clause));

const readEditions = (scope, type, clauses) => scope.rules('editions', type)[0]?.(scope, clauses);
const readEveryEdition = readOnce(readEditions);

/**
 * For a type that is in force edition by edition, as a document is, what its `editions` rule gives: `[{id, ownerId,
 * clauses, since, stoodDuring(period), ownerValues(pastDay)}]`, the newest first. Undefined for any other type. Given
 * `clauses`, it may leave out those that are under none of them.
 */
export const editionsOf = (scope, type, clauses) =>
  clauses ? readEditions(scope, type, clauses) : readEveryEdition(scope, type);

/** Those of some editions that stood in a period under one of an arm's `clauses`, if it names any. */
export const editionsDuring = (editions, {clauses}, period) =>
  editions?.filter((edition) => (!clauses || isUnderAny(edition, clauses)) && edition.stoodDuring(period));

/**
 * What a filter with `inForce` becomes: each arm that stays in force has conditions in place of its period, and
 * `editions` maps records to the newest of their editions that stood then.
 */
export async function inForceDuring(scope, filter) {
  const {period = {}, withoutDrafts} = filter;
  const [arms, editions] = [[], new Map()];
  for (const arm of armsOf(filter)) {
    const type = typeOf(arm.type);
    const stood =
      (period.from || withoutDrafts) && editionsDuring(await editionsOf(scope, arm.type, arm.clauses), arm, period);
    if (stood) {
      stood.reverse().forEach((edition) => editions.set(edition.ownerId, edition));
      arms.push({type: type.id, period: {}, stillStood: [[`id IN ${LIST}`, JSON.stringify([...editions.keys()])]]});
    } else {
      arms.push(period.from && staysInForce(type) ? {...arm, ...filterDuring(type, period)} : arm);
    }
  }
  return {...filter, arms, editions};
}

/** Makes the records that such a filter found say what their editions did. */
export function showEditions({today}, records, editions, day) {
  for (const record of records.filter(({id}) => editions?.has(id))) {
    const {id, ownerValues} = editions.get(record.id);
    Object.assign(record, {editionId: id, values: {...record.values, ...ownerValues(day < today && day)}});
  }
}

/** The state that a record had before what is dated after that day, such as its revocation or its end. */
function stateOn(record, day) {
  const toCome = typeOf(record.type).fields.filter(
    ({key, type, past}) => type === 'date' && past && record.values[key] > day,
  );
  return stateOf({
    ...record,
    values: {...record.values, ...Object.fromEntries(toCome.map(({key}) => [key, undefined]))},
  });
}

/** Makes the registers that such a filter found say what they said at the end of its last day, with their `stateThen`. */
export async function showAsTheyStood(scope, records, day) {
  const isPast = day < scope.today;
  const registers = records.filter(({editionId, values}) => editionId || values.periods);
  await scope.records.link(registers, isPast ? day : undefined);
  for (const record of records.filter(({type}) => isPast && staysInForce(typeOf(type)))) {
    record.stateThen = stateOn(record, day);
  }
}
