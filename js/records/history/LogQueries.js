import {LIST} from '../../store/Sql';
import {addDays, atLocalTime} from '../../utilities/Dates';
import {fold} from '../../utilities/Text';
import {allTypes, typesOf} from '../definitions/Definitions';
import {areAllCommon, spansOfWords} from '../search/SearchIndex';
import {AUDIT_COLUMNS, auditRowOf} from './AuditQueries';

const MAX_TERMS = 8;

/** What the log holds besides records. */
export const PLAIN_ENTITIES = ['operator', 'settings', 'backup', 'clock'];

const entitiesOf = (category) => (PLAIN_ENTITIES.includes(category) ? [category] : typesOf(category).map(({id}) => id));

const startOf = (day) => atLocalTime(day).toISOString();

const conditionsOf = ({readOnly}, {action, category, operatorId, period, beforeSeq}) => [
  ['audit.seq < ?', beforeSeq],
  action && ['action = ?', action],
  category && [`entity IN ${LIST}`, JSON.stringify(entitiesOf(category))],
  operatorId && ['? IN (audit.operator_id, signer_id)', operatorId],
  period?.from && ['at >= ? AND at < ?', startOf(period.from), startOf(addDays(period.to, 1))],
  readOnly && ['NOT EXISTS (SELECT 1 FROM record AS own WHERE own.id = entity_id AND own.deleted_at IS NOT NULL)'],
];

async function select(scope, filter, {from = 'audit', order = 'audit.seq', where = []} = {}) {
  const conditions = [...conditionsOf(scope, filter), ...where].filter(Boolean);
  const rows = await scope.sql(
    `SELECT ${AUDIT_COLUMNS} FROM ${from} WHERE ${conditions.map(([text]) => text).join(' AND ')}
    ORDER BY ${order} DESC LIMIT ?`,
    [...conditions.flatMap((condition) => condition.slice(1)), filter.limit],
  );
  return rows.map(auditRowOf);
}

// Records are numbered in the order of their creations, so either table can lead.
const LAST_RECORD_BEFORE = `(SELECT made.seq FROM audit AS entry CROSS JOIN record AS made ON made.id = entry.entity_id
  WHERE entry.action = 'create' AND entry.seq < ? ORDER BY entry.seq DESC LIMIT 1)`;

/** A record's creation is found by the record's own words. */
async function searchCreations(scope, filter, words) {
  const wanted = filter.category ? entitiesOf(filter.category) : allTypes.map(({id}) => id);
  const arms = wanted.map((type) => ({type}));
  // Looking through every word that the lab has used narrows nothing down for common ones.
  const narrowing = (await areAllCommon(scope, arms, words.map(fold))) ? [] : words;
  const spans = await Promise.all(narrowing.map((word) => spansOfWords(scope, arms, [fold(word)])));
  const types = wanted.filter((type) => spans.every((byType) => byType.has(type)));
  const seqs = types.map((type) => spans.map((byType) => byType.get(type).seqs).find(Boolean));
  const isRare = seqs.every(Boolean);
  const where = [
    [`action = 'create' AND type IN ${LIST}`, JSON.stringify(types)],
    isRare && [`record.seq IN ${LIST}`, JSON.stringify(seqs.flatMap((list) => JSON.parse(list)))],
    ...words.map((word) => ['instr(search, ?)', fold(word)]),
  ];
  if (!isRare && (filter.operatorId || filter.period?.from)) {
    return select(scope, filter, {from: 'audit NOT INDEXED CROSS JOIN record ON id = entity_id', where});
  }
  return select(scope, filter, {
    from: 'record NOT INDEXED CROSS JOIN audit INDEXED BY audit_by_entity ON entity_id = id',
    order: 'record.seq',
    where: [...where, [`record.seq <= ${LAST_RECORD_BEFORE}`, filter.beforeSeq]],
  });
}

// SQLite's LIKE ignores case only in English letters.
function anyCasePattern(word) {
  const letters = Array.from(word, (letter) => {
    const [lower, upper] = [letter.toLowerCase(), letter.toUpperCase()];
    return lower === upper ? letter.replace(/[*?[]/, '[$&]') : `[${lower}${upper}]`;
  });
  return `*${letters.join('')}*`;
}

const HOLDS_WORD = `(instr(search, ?) OR reason GLOB ?
  OR audit.operator_id IN (SELECT id FROM operator WHERE name GLOB ?)
  OR entity_id IN (SELECT id FROM operator WHERE name GLOB ?)
  OR (diff GLOB ? AND EXISTS (SELECT 1 FROM json_tree(diff) WHERE atom GLOB ? AND atom NOT GLOB '????????-????-*')))`;

const searchChanges = (scope, filter, words) =>
  select(scope, filter, {
    from: 'audit INDEXED BY audit_changes LEFT JOIN record ON record.id = entity_id',
    where: [
      ['coalesce(diff, reason) IS NOT NULL'],
      ...words.map((word) => [HOLDS_WORD, fold(word), ...Array(5).fill(anyCasePattern(word))]),
    ],
  });

/** Rows of the whole log, newest first. The filter is `{action, category, operatorId, period, query, beforeSeq, limit}`. */
export async function selectLog(scope, {beforeSeq = Number.MAX_SAFE_INTEGER, query = '', ...narrowing}) {
  const filter = {...narrowing, beforeSeq};
  const words = query.match(/\S+/g)?.slice(0, MAX_TERMS);
  if (!words) {
    return select(scope, filter);
  }
  const found = [...(await searchCreations(scope, filter, words)), ...(await searchChanges(scope, filter, words))];
  return found.sort((one, other) => other.seq - one.seq).slice(0, filter.limit);
}
