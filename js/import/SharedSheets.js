import {t} from '../locale/Locale';
import {isOwnExport} from './OwnExport';
import {isoText} from './reader/DateCells';
import {zoneIn} from './reader/DateColumns';
import {labelOf} from './reader/Formats';
import {columnLetter} from './reader/Grid';
import {matchHeadings} from './reader/HeadingWords';
import {columnsOf} from './reader/Mapping';
import {readCell} from './reader/Rows';

function withDetail(label, {cell, unit: own}, unit = cell.units?.[0], said) {
  const detail = said ?? (unit ? t(`import.units.${unit}`) : typeof own === 'string' && own);
  return detail && !label.includes(detail) ? `${label} (${detail})` : label;
}

/** The fields that a blank sheet has a column for. */
export const templateFields = ({fields}) =>
  fields.filter(({timeFor, fills, inTable, hidden, seldom}) => !(timeFor || fills || inTable || hidden || seldom));

/** The rows of a blank sheet to fill in. */
export const templateRows = (format) => [templateFields(format).map((field) => withDetail(labelOf(field), field))];

const columnsByIndex = (mapping) => new Map(columnsOf(mapping).map((column) => [column.index, column]));

function plainHeadingsOf(mapping) {
  const {format, table} = mapping;
  const byIndex = columnsByIndex(mapping);
  return table.headings.map((heading, index) => {
    if (byIndex.has(index)) {
      const {key, name, unit, offset, isPercent} = byIndex.get(index);
      const field = format.fieldsByKey[key];
      const named = name && (heading.includes(name) ? heading : `${name} ${heading}`);
      const zone = offset === undefined ? undefined : zoneIn(heading).name;
      return withDetail(named ?? labelOf(field), field, unit, isPercent ? '%' : zone);
    }
    const wouldBeProposed = Object.keys(matchHeadings([heading], format)).length > 0;
    return wouldBeProposed || !heading ? t('import.column', {letter: columnLetter(index)}) : heading;
  });
}

function rejectedLinesOf({mapping, rejected}) {
  const {format, table} = mapping;
  const byIndex = columnsByIndex(mapping);

  function cellOf(row, text, index) {
    const column = byIndex.get(index);
    if (row.name && column?.name && row.columns[column.key]?.index !== index) {
      return '';
    }
    const field = format.fieldsByKey[column?.key];
    const {value} = field?.cell.isDate ? readCell(table, field, column, text) : {};
    return (value?.wall === undefined ? value : isoText(value)) ?? text;
  }

  return rejected
    .filter(({isPrivate}) => !isPrivate)
    .flatMap((row) => [row, ...(row.laterLines ?? [])])
    .map((row) => [
      mapping.wide ? t('import.row', {number: row.number}) : row.number,
      row.reasons.join(' '),
      ...row.cells.map((text, index) => cellOf(row, text, index)),
    ]);
}

/**
 * The rejected rows with their reasons. Headings and dates are rewritten so that, once mended, the rows read the same
 * without the titles, the other rows and the choices that told how to read them the first time. A row that
 * `isPrivate` may be a patient's, and is left out.
 */
export function rejectedRows({mapping, parts}) {
  const headings = isOwnExport(mapping) ? mapping.table.headings : plainHeadingsOf(mapping);
  return [
    [t('import.rejectedSheet.row'), t('import.rejectedSheet.reason'), ...headings],
    ...parts.flatMap(rejectedLinesOf),
  ];
}
