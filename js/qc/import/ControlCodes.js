import {wordsOf} from '../../import/reader/ValueCells';
import {t} from '../../locale/Locale';
import {byName, distinct} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {levelKeyOf} from '../Series';

const CONTROL_WORD = /(^|[^a-z])i?qc|qc($|[^a-z])|[ck]ontr[oô]l|ctrl/i;
const CONTROL_HEADING = /qc|[ck]ontr[oô]l|level/i;
const NOT_A_CONTROL = /routine|patient|stat\b|urgent|emergency|calib|blank/i;

// From the cells, since a row that could not be read must be told from a patient's too.
const cellOf = ({cells}, columns, key) => cells[columns[key]?.index] ?? '';

/** What a line of the file calls its control, or its patient. */
export const codeOf = (line, {columns}) =>
  `${cellOf(line, columns, 'control')} ${cellOf(line, columns, 'controlLot')}`.trim();

const holds = (code, name) => ` ${wordsOf(code)} `.includes(` ${wordsOf(name)} `);

/**
 * Gives a test of whether a row is a control's. Any other row is taken to be a patient's. A bare number is never a
 * control by itself, since a specimen can have the number of a lot.
 */
export function controlTest(mapping, series) {
  const {columns, table, controlCodes = []} = mapping;
  const lots = distinct(series.map(({values}) => values.lot));
  const levels = new Set(series.map(({values}) => levelKeyOf(values.level)));
  const isForControls = (key) => CONTROL_HEADING.test(table.headings[columns[key]?.index] ?? '');
  // Some analysers write the control lot beside every sample. It then tells nothing.
  const lotTells =
    !columns.control ||
    table.rows.some((line) => cellOf(line, columns, 'control') && !cellOf(line, columns, 'controlLot'));
  const keys = lotTells ? ['control', 'controlLot'] : ['control'];
  const namesControl = (code) =>
    CONTROL_WORD.test(code) ||
    (/[a-z]/i.test(code) && (levels.has(levelKeyOf(code)) || lots.some((lot) => holds(code, lot))));
  return (row) => {
    const [code, type] = [codeOf(row, mapping), cellOf(row, columns, 'sampleType')];
    if (CONTROL_WORD.test(type) || NOT_A_CONTROL.test(type)) {
      return CONTROL_WORD.test(type);
    }
    const says = (key) =>
      (isForControls(key) && /[a-z1-9]/i.test(row.values[key] ?? '')) || namesControl(cellOf(row, columns, key));
    return controlCodes.includes(code) || keys.some(says);
  };
}

/** Those of these series that a row names outright, by lot, by level or by both. Undefined if it names neither. */
export function namedOutright({control = '', controlLot = ''}, series) {
  const ofLot = series.filter(({values}) => holds(controlLot || control, values.lot));
  const ofLevel = series.filter(({values}) => control && levelKeyOf(values.level) === levelKeyOf(control));
  if (ofLot.length > 0) {
    return ofLevel.length > 0 ? ofLot.filter((one) => ofLevel.includes(one)) : ofLot;
  }
  return !controlLot && ofLevel.length > 0 ? ofLevel : undefined;
}

const answersFor = ({values: {level, lot}}) => [
  {value: `${levelKeyOf(level)}|`, label: level, detail: t('qc.import.anyLot')},
  {value: `${levelKeyOf(level)}|${sameNameKey(lot)}`, label: level, detail: t('qc.lot', {lot})},
];

export const isAnsweredBy = (series, answer) => answersFor(series).some(({value}) => value === answer);

/** What a control's code can stand for: a level on whichever lot is in use, or on one lot. It is always asked. */
export function controlDirectory(series) {
  const items = [...new Map(series.flatMap(answersFor).map((item) => [item.value, item])).values()];
  items.sort((one, other) => byName(one.value, other.value));
  return {all: () => items, named: () => [], unknown: (name) => t('qc.import.unknownControl', {name})};
}
