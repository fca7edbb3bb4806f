import {LIST} from '../../store/Sql';
import {addDays, earliest, instantBoundsOf, latest} from '../../utilities/Dates';
import {typeOf} from '../definitions/Definitions';

/** Lots pile up over the years, so the day on which a thing was ended has indexes. With none, it sorts after any day. */
export const END_KEYS = ['endedOn', 'finishedOn'];
const END = `coalesce(${END_KEYS.map((key) => `data ->> '${key}'`)}, '~')`;

const isEndOf = (type, key) => Boolean(typeOf(type).inactiveWhen) && END_KEYS.includes(key);

const daysNotOver = ({notOver = {}}) => Object.entries(notOver).filter(([, day]) => day);

// The index is named, so that no query quietly becomes a scan of history.
function sourceOf(type, filter) {
  if (filter.linkedTo) {
    return 'link CROSS JOIN record USING (seq, type, occurred_at)';
  }
  if (filter.seqs) {
    return 'record NOT INDEXED';
  }
  const narrowest = [
    ['batchId', 'batch'],
    ['months', 'month'],
    ['subject', 'subject'],
    ['subjectStart', 'subject'],
    ['filingKeys', 'filing'],
    ['state', 'state'],
    ['inUse', 'use'],
  ].find(([key]) => filter[key] !== undefined);
  const index = filter.index ?? narrowest?.[1] ?? 'time';
  const skipsEnded = !filter.limit && daysNotOver(filter).some(([key]) => isEndOf(type, key));
  return `record INDEXED BY record_by_${(skipsEnded && {time: 'end', subject: 'subject_end'}[index]) || index}`;
}

const oneOf = (column, wanted) =>
  Array.isArray(wanted) ? [`${column} IN ${LIST}`, JSON.stringify(wanted)] : [`${column} = ?`, wanted];

const valueIs = ([key, wanted]) => ['data -> ? IS ?', key, wanted === null ? null : JSON.stringify(wanted)];

const holdsAll = (terms) =>
  terms.map((spellings) => `(${spellings.map(() => 'instr(search, ?)').join(' OR ')})`).join(' AND ');

// A group's master is never run or due, so only a list finds it, and there it stands for its copies until they are
// searched for. An import's own records are all found.
function sharingCondition({asListed, terms, batchId, withMasters}) {
  return !withMasters && !batchId && !(asListed && terms) && valueIs([asListed ? 'master' : 'group', null]);
}

function conditionsOf(type, filter) {
  const {linkedTo, batchId, subject, filingKeys, state, period, before, after, where = {}, span, terms} = filter;
  const [start, end] = instantBoundsOf({...period});
  // SQLite bounds an index search by one term each way, so it is given the tightest.
  const first = latest(start, after?.occurredAt, span?.first);
  const last = earliest(end, before?.occurredAt, span?.last);
  return [
    ['type = ? AND deleted_at IS NULL', type],
    filter.seqs && [`seq IN ${LIST}`, filter.seqs],
    linkedTo && oneOf('target_id', linkedTo),
    batchId && ['batch_id = ?', batchId],
    subject !== undefined && oneOf('subject IS NOT NULL AND subject', subject),
    filter.subjectStart && ['subject BETWEEN ? AND ? || char(1114111)', filter.subjectStart, filter.subjectStart],
    filter.everLinkedTo && ['instr(data, ?)', filter.everLinkedTo],
    filter.months && oneOf("data ->> 'month' IS NOT NULL AND data ->> 'month'", filter.months),
    filingKeys && oneOf("filing_key != '' AND filing_key", filingKeys),
    state && oneOf('state IS NOT NULL AND state', state),
    filter.inUse && ['in_use = 1'],
    first && ['occurred_at >= ?', first],
    last && ['occurred_at <= ?', last],
    // Well inside a period the index alone answers, and the row is not read.
    period?.from && ['(occurred_at >= ? OR day >= ?)', addDays(period.from, 1), period.from],
    period?.to && ['(occurred_at < ? OR day <= ?)', period.to, period.to],
    filter.minutes && oneOf('substr(occurred_at, 1, 16)', filter.minutes),
    before && ['(occurred_at, seq) < (?, ?)', before.occurredAt, before.seq ?? Number.MAX_SAFE_INTEGER],
    after && ['(occurred_at, seq) > (?, ?)', after.occurredAt, after.seq ?? Number.MAX_SAFE_INTEGER],
    ...(filter.stillStood ?? []),
    filter.only,
    typeOf(type).shared && sharingCondition(filter),
    ...Object.entries(where).map(valueIs),
    ...daysNotOver(filter).map(([key, day]) =>
      isEndOf(type, key) ? [`in_use IS NOT NULL AND ${END} >= ?`, day] : ['coalesce(data ->> ? >= ?, 1)', key, day],
    ),
    filter.ids && oneOf('record.id', filter.ids),
    ...Object.entries(filter.between ?? {}).map(([key, ends]) => ['data ->> ? BETWEEN ? AND ?', key, ...ends]),
    ...Object.entries(filter.anyOf ?? {}).map(([key, wanted]) => [
      `data ->> ? IN ${LIST}`,
      key,
      JSON.stringify(wanted),
    ]),
    ...Object.entries(filter.listsAnyOf ?? {}).map(([key, wanted]) => [
      `EXISTS (SELECT 1 FROM json_each(data -> ?) AS listed WHERE listed.value IN ${LIST})`,
      key,
      JSON.stringify(wanted),
    ]),
    terms && [holdsAll(terms), ...terms.flat()],
    filter.notTerms && [`NOT (${holdsAll(filter.notTerms)})`, ...filter.notTerms.flat()],
  ].filter(Boolean);
}

/** `{from, params}`: the FROM and WHERE that find a filter's records of one type. */
export function filterSql(type, filter) {
  const conditions = conditionsOf(type, filter);
  return {
    from: `FROM ${sourceOf(type, filter)} WHERE ${conditions.map(([text]) => text).join(' AND ')}`,
    params: conditions.flatMap((condition) => condition.slice(1)),
  };
}
