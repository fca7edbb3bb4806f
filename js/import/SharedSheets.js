import {t} from '../locale/Locale';
import {isoText} from './reader/DateCells';
import {FIELDS} from './reader/Fields';
import {columnLetter, matchHeadings} from './reader/Headings';
import {fieldLabel, zoneOf} from './reader/Mapping';
import {readCell} from './reader/Rows';
import {UNITS} from './reader/ValueCells';

function headingOf({key, kind}, unit = UNITS[kind]?.[0], zone) {
  const detail = zone ?? (unit && t(`import.units.${unit}`));
  return detail ? `${fieldLabel(key)} (${detail})` : fieldLabel(key);
}

/** The rows of a blank sheet to fill in. */
export const templateRows = (type) => [
  FIELDS[type].filter(({kind}) => kind !== 'time').map((field) => headingOf(field)),
];

/**
 * The rejected rows with their reasons. Headings and dates are rewritten so that, once mended, the rows read the same
 * without the titles, the other rows and the choices that told how to read them the first time.
 */
export function rejectedRows({mapping, rejected}) {
  const {type, table, columns} = mapping;
  const fields = table.headings.map((_, index) => FIELDS[type].find(({key}) => columns[key]?.index === index));
  const headings = table.headings.map((heading, index) => {
    if (fields[index]) {
      const {unit, offset} = columns[fields[index].key];
      return headingOf(fields[index], unit, offset === undefined ? undefined : zoneOf(table, index).name);
    }
    const wouldBeProposed = Object.keys(matchHeadings([heading], type)).length > 0;
    return wouldBeProposed || !heading ? t('import.column', {letter: columnLetter(index)}) : heading;
  });

  function cellOf(text, index) {
    const {kind} = fields[index] ?? {};
    const {value} = kind === 'day' || kind === 'instant' ? readCell(mapping, fields[index], text) : {};
    return (kind === 'instant' && value ? isoText(value) : value) ?? text;
  }

  return [
    [t('import.rejectedSheet.row'), t('import.rejectedSheet.reason'), ...headings],
    ...rejected.map(({number, reasons, cells}) => [number, reasons.join(' '), ...cells.map(cellOf)]),
  ];
}
