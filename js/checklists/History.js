import {t} from '../locale/Locale';
import {readGridMaker} from '../monthEnd/TaskGrid';
import {stateOf} from '../records/definitions/Values';
import {earliest, monthOf} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {isAnswered, isUnexpected} from './Answers';

/*
 * A type with a checklist has the rule `itemLogs(scope, record, period)`, which gives its logs:
 *   name            what tells it from the others, as a control's name does
 *   filter          finds its entries
 *   markOn(day)     the grid's mark for a day that is over and has no entry, if any
 *   rowsOf(entry)   an entry's items, where they are more than its `answers`
 */

const TREND_ENTRIES = 60;

const itemNameOf = ({item, unit}) => (unit ? t('checklists.withUnit', {item, unit}) : item);

/** Each item's answers in these entries, as lists of rows with their `entry`. A change of unit begins another. */
function answersByItem(entries, {rowsOf = ({values}) => values.answers}) {
  const rows = entries.flatMap((entry) =>
    rowsOf(entry)
      .filter(isAnswered)
      .map((row) => ({...row, entry})),
  );
  return [...groupBy(rows, (row) => sameNameKey(itemNameOf(row))).values()];
}

const isFlawed = (entry) => stateOf(entry).tone !== 'done';

/** A log's entries as tasks of a grid: who signed, and then each item's answers. A repeat never hides a miss. */
export function itemTasksOf(log, entries, today) {
  const entriesOn = groupBy(entries, ({day}) => day);

  function signedOn(day) {
    const entry = entriesOn.get(day)?.find(isFlawed) ?? entriesOn.get(day)?.at(-1);
    if (entry) {
      return {mark: isFlawed(entry) ? 'problem' : 'done', entry};
    }
    const mark = day < today && log.markOn(day);
    return mark && {mark};
  }

  function taskOf(rows) {
    const rowsOn = groupBy(rows, ({entry}) => entry.day);
    const cellOf = (own) => ({
      mark: own.some(isUnexpected) ? 'problem' : 'done',
      text: (own.find(isUnexpected) ?? own.at(-1)).answer,
    });
    return {name: itemNameOf(rows[0]), on: (day) => rowsOn.has(day) && cellOf(rowsOn.get(day))};
  }

  const items = answersByItem(entries, log).filter(([{answerType}]) => answerType !== 'text');
  return [{name: t('checklists.history.signed'), on: signedOn}, ...items.map(taskOf)];
}

/**
 * One log of a checklist in a month: `{record, names, name, filter, period, grid, trends}`. `names` are all its logs'.
 * A trend is a number's answers in the latest entries up to the month's end.
 */
export async function readHistory(scope, id, month, name) {
  const {records, today} = scope;
  const record = await records.get(id, {deleted: true});
  const period = {from: month, to: earliest(monthOf(month).to, today)};
  const logs = await scope.rules('itemLogs', record.type)[0](scope, record, period);
  const log = logs.find((one) => one.name === name) ?? logs[0];
  const find = (more) => records.find({...log.filter, withoutLinks: true, ...more});
  const gridOf = await readGridMaker(scope);
  const recent = (await find({period: {to: period.to}, limit: TREND_ENTRIES})).reverse();
  return {
    record,
    names: distinct(logs.flatMap((one) => one.name ?? [])),
    name: log.name,
    filter: {...log.filter, period},
    firstDay: earliest(record.day, (await find({oldestFirst: true, limit: 1}))[0]?.day),
    period,
    grid: gridOf(itemTasksOf(log, await find({period, oldestFirst: true}), today), period),
    trends: answersByItem(recent, log)
      .map((rows) => rows.filter(({answerType}) => answerType === 'number'))
      .filter((rows) => rows.length > 0)
      .map((rows) => ({name: itemNameOf(rows[0]), rows})),
  };
}
