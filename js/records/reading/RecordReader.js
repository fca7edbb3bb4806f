import {earliest, latest} from '../../utilities/Dates';
import {distinct, groupBy, onceEach} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {readerAt, targetsOf} from '../definitions/Values';
import {inForceDuring, showAsTheyStood, showEditions} from '../evidence/InForceDuring';
import {dayToldBy, lookBackAmong} from '../history/AsItWas';
import {everyValuesOf} from '../history/EffectiveDated';
import {findFormerNames} from '../history/FormerNames';
import {searchRecords} from '../search/Search';
import {cover, discreet} from './Privacy';
import {countRecords, selectByIds, selectLatestPerSubject, selectReached, selectRecords} from './RecordQueries';

const PAGE_SIZE = 40;

// Following links in SQL saves a round trip for each step, but costs more for each record. So a long first step is
// read plainly, and any number of records are linked in two statements.
const MOST_FOLLOWED_IN_SQL = 60;

const linkFieldsOf = (id) => typeOf(id).linkFields;

const byType = (records) => groupBy(records, ({type}) => type);

// A record that is named after what it links to goes by its summary where that goes without saying.
const namingFieldsOf = onceEach((id) => {
  const {linkFields, name, summary = [], toldApartBy = []} = typeOf(id);
  const keys = [...name, ...toldApartBy, ...(linkFields.some(({key}) => name.includes(key)) ? summary : [])];
  return linkFields.filter(({key}) => keys.includes(key));
});

/**
 * `scope.records`: how everything reads records. Linked records are fetched once for each scope. In a reader
 * `forNames`, they have only those links of their own that name them.
 */
export function createRecordReader(scope, {forNames} = {}) {
  let operators;
  let targets = new Map();
  let lastChange;

  /** `ahead` holds the rows that came with earlier ones, for what those link to. */
  async function fetchTargets(ids, ahead) {
    const unread = ids.filter((id) => !ahead.has(id));
    const select = ahead.size > 0 || unread.length <= MOST_FOLLOWED_IN_SQL ? selectReached : selectByIds;
    for (const row of unread.length > 0 ? await select(scope, unread) : []) {
      ahead.set(row.id, row);
    }
    return cover(scope, ids.map((id) => ahead.get(id)).filter(Boolean));
  }

  /**
   * Fills in `record.links`: the operator or record behind each id, with its own links. An entry's are as they were on
   * its day. Given a `day`, the records' own values go back to that day too.
   */
  async function link(records, day) {
    operators ??= new Map(scope.operators.map((operator) => [operator.id, operator]));
    let known = targets;
    const findKnown = (id) => known.get(id);
    let unlinked = [];
    const ahead = new Map();
    for (let wave = records; wave.length > 0;) {
      unlinked = unlinked.concat(wave);
      const fieldsOf = forNames && wave !== records ? namingFieldsOf : linkFieldsOf;
      const missing = linkedIds(wave, fieldsOf).filter((id) => !known.has(id));
      wave = missing.length > 0 ? await fetchTargets(missing, ahead) : [];
      // A copy, since nobody else may be given a record until it has its links.
      known = wave.length > 0 ? new Map(known) : known;
      wave.forEach((target) => known.set(target.id, target));
    }
    byType(unlinked).forEach((ofType, id) => {
      ofType.forEach((record) => (record.links = {}));
      for (const {key, type} of linkFieldsOf(id)) {
        const read = readerAt(key);
        const lookUp = type === 'link' ? (value) => targetsOf(value, findKnown) : (value) => operators.get(value);
        ofType.forEach((record) => (record.links[key] = lookUp(read(record))));
      }
    });
    await findFormerNames(scope, scope.renames, unlinked);
    unlinked.forEach(
      ({values: {periods}}) => periods?.length > 1 && (lastChange = latest(lastChange, periods.at(-1).from)),
    );
    if (lastChange) {
      const {recordOn, linksOn} = lookBackAmong(known);
      unlinked.forEach((record) => {
        const told = dayToldBy(record);
        record.links = told < lastChange ? linksOn(record, told) : record.links;
      });
      records.forEach((record) => day && Object.assign(record, recordOn(record, day)));
    }
    targets = known;
    return records;
  }

  const complete = async (rows, options) => fillIn(await cover(scope, rows), options);

  /** Gives records their links and their live values. */
  async function fillIn(records, {withoutLinks, editions, period} = {}) {
    if (withoutLinks || records.length === 0) {
      return records;
    }
    const day = editions ? earliest(period?.to, scope.today) : scope.today;
    showEditions(scope, await link(records), editions, day);
    for (const record of records) {
      for (const live of record.withheld ? [] : scope.rules('live', record.type)) {
        Object.assign(record.values, await live(scope, record, records, day));
      }
    }
    if (editions) {
      await showAsTheyStood(scope, records, day);
    }
    return records;
  }

  const prepare = async (filter) => discreet(scope, filter.inForce ? await inForceDuring(scope, filter) : filter);

  async function find(filter) {
    const prepared = await prepare(filter);
    return complete(await selectRecords(scope, prepared), prepared);
  }

  async function getMany(ids, {deleted, withoutLinks} = {}) {
    const rows = ids.every((id) => targets.has(id))
      ? distinct(ids)
          .sort()
          .map((id) => copyOf(targets.get(id)))
      : await cover(scope, await selectByIds(scope, ids));
    return fillIn(deleted && !scope.readOnly ? rows : rows.filter((row) => !row.deletedAt), {withoutLinks});
  }

  /** One screenful: `{records, next, correction}`. Pass `next` back as the cursor for more. */
  async function page(filter, cursor) {
    const paged = {limit: PAGE_SIZE, ...(await prepare(filter)), ...cursor};
    const {rows, terms, correction} = filter.query?.trim()
      ? await searchRecords(scope, paged)
      : {rows: await selectRecords(scope, paged)};
    const {occurredAt, seq} = rows[paged.limit - 1] ?? {};
    const next = seq && {[filter.oldestFirst ? 'after' : 'before']: {occurredAt, seq}, terms};
    return {records: await complete(rows, paged), next, correction};
  }

  /** The first record of a filter that passes a test, read a page at a time. */
  async function firstThat(filter, isWanted, cursor) {
    const {records, next} = await page(filter, cursor);
    return records.find(isWanted) ?? (next && firstThat(filter, isWanted, next));
  }

  return {
    link,
    fillIn,
    find,
    page,
    firstThat,
    getMany,
    get: async (id, options) => (await getMany([id], options))[0],
    latest: async (filter) => (await find({...filter, limit: 1}))[0],
    count: async (filter) => countRecords(scope, await prepare(filter)),
    latestPerSubject: async (type, options) =>
      complete(await selectLatestPerSubject(scope, type, options?.starts), options),
    forget() {
      operators = undefined;
      targets = new Map();
    },
  };
}

const copyOf = ({formerNames, ...record}) => ({...record, values: {...record.values}, links: {}});

function linkedIds(records, fieldsOf) {
  const ids = new Set();
  byType(records).forEach((ofType, typeId) => {
    const earlier = ofType.filter(({values}) => values.periods).flatMap(everyValuesOf);
    const all = earlier.concat(ofType.map(({values}) => values));
    for (const {key, multiple} of fieldsOf(typeId).filter(({type}) => type === 'link')) {
      all.forEach(({[key]: value}) => value && (multiple ? value.forEach((id) => ids.add(id)) : ids.add(value)));
    }
  });
  return [...ids];
}
