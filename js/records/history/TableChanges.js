import {t, translateDefinition} from '../../locale/Locale';
import {groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {cellsOf, namesRow, rowNameOf, shownColumnsOf} from '../definitions/DescribeTable';

/**
 * Rows have no ids, so each new row is matched with an old one that is the same, or else has its name, or else is the
 * next left over. Gives `[old index, new index]`, of which an added or removed row has only one.
 */
function pairRows({name = []}, before, after) {
  const oldOf = new Map();
  const unpaired = new Set(before.keys());
  for (const keyOf of [JSON.stringify, (row) => JSON.stringify(name.map((key) => row[key])), () => '']) {
    const candidates = groupBy(unpaired, (index) => keyOf(before[index]));
    after.forEach((row, index) => {
      const match = oldOf.has(index) ? undefined : candidates.get(keyOf(row))?.shift();
      if (unpaired.delete(match)) {
        oldOf.set(index, match);
      }
    });
  }
  return [...after.map((_, index) => [oldOf.get(index), index]), ...[...unpaired].map((index) => [index, undefined])];
}

/** A `{label, from, to}` for each cell that differs between two states of a record, and each row added or removed. */
export function tableChanges(field, sides) {
  const tables = sides.map(({values}) => values[field.key] ?? []);
  const title = translateDefinition(field.label);
  const nameAt = (side, index) => rowNameOf(field, tables[side][index], index, sides[side]);
  const cellsAt = (side, index) => cellsOf(shownColumnsOf(field), tables[side][index], sides[side]);

  function wholeRow(words, side, index) {
    const cells = cellsAt(side, index).filter((cell) => cell.text && !namesRow(field, cell));
    const to = joinParts(nameAt(side, index), ...cells.map(({label, text}) => `${label} ${text}`));
    return {label: t(words, {title}), from: '', to};
  }

  const changes = pairRows(field, ...tables).flatMap(([was, is]) => {
    if (was === undefined) {
      return wholeRow('table.history.added', 1, is);
    }
    if (is === undefined) {
      return wholeRow('table.history.removed', 0, was);
    }
    const old = cellsAt(0, was);
    return cellsAt(1, is)
      .map(({label, text}, column) => ({label, from: old[column].text, to: text}))
      .filter(({from, to}) => from !== to)
      .map((change) => ({...change, label: t('table.cell', {column: change.label, row: nameAt(1, is)})}));
  });
  const [from, to] = tables.map((rows, side) => rows.map((_, index) => nameAt(side, index)).join(', '));
  return changes.length > 0 || from === to ? changes : [{label: t('table.history.order', {title}), from, to}];
}
