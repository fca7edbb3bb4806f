import {nameKey} from '../../import/Directories';
import {isPrivateId, questionIdOf, withAnswer} from '../../import/Names';
import {wordsOf} from '../../import/reader/ValueCells';
import {t} from '../../locale/Locale';
import {byName, distinct, onceEach} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {levelKeyOf} from '../Series';

const CONTROL_WORD = /(^|[^a-z])i?qc|qc($|[^a-z])|[ck]ontr[oô]l|ctrl/i;
const CONTROL_NAME = /^(i?qc|control|ctrl|level)\d?($|[^a-z\d])/i;
const CONTROL_HEADING = /qc|[ck]ontr[oô]l|level/i;
const SHARED_HEADING = /patient|sample|specimen|\bsid\b/i;
const PATIENT_HEADING = /patient|surname|birth|\b(mrn|dob|pid)\b/i;
const NEVER_A_CONTROL = /patient|\bno[nt]?\b/i;
const NOT_A_CONTROL = /routine|patient|stat\b|urgent|emergency|calib|blank/i;
const NOT_A_SPECIMEN = /^(cal|std|blank)/i;
const SAYS_NOTHING = /^([-–—/0\s]*|n\/?a|no|none)$/i;
const LEVEL_KEY = /^(\d|low|normal|high)$/;

// From the cells, since a row that could not be read must be told from a patient's too.
const cellOf = ({cells}, columns, key) => cells[columns[key]?.index] ?? '';

/** What a line of the file calls its control, or its patient. */
export const codeOf = (line, {columns}) =>
  `${cellOf(line, columns, 'control')} ${cellOf(line, columns, 'controlLot')}`.trim();

const holds = (code, name) => ` ${wordsOf(code)} `.includes(` ${wordsOf(name)} `);

/** The mapping once this code is to be asked about, however little it looks like a control's. */
export const withPicked = (mapping, name) =>
  withAnswer(mapping, [{id: questionIdOf({field: {key: 'control'}, name, isPrivate: true})}], null);

// Some analysers write a test's control lot beside every sample. It tells only if that test's specimens have none.
function lotMarksControls({columns, table: {rows}}) {
  const [id, lot, test] = ['control', 'controlLot', 'analyte'].map((key) => (line) => cellOf(line, columns, key));
  const tested = new Set(rows.filter(lot).map(test));
  const isSpecimen = (line) => id(line) && !lot(line) && !NOT_A_SPECIMEN.test(id(line));
  return !columns.control || rows.some((line) => isSpecimen(line) && tested.has(test(line)));
}

const isFilled = (text = '') => !SAYS_NOTHING.test(text);

/** Gives a test of whether a row names a patient. "Patient results" is one of a QC result's own fields, and names none. */
export function patientTest({columns, table}) {
  const indexes = table.headings.flatMap((heading, index) =>
    PATIENT_HEADING.test(heading) && index !== columns.patientImpact?.index ? index : [],
  );
  return ({cells}) => indexes.some((index) => isFilled(cells[index]) && !CONTROL_NAME.test(cells[index]));
}

const SURE = 'sure';
export const DOUBTFUL = 'doubtful';

/**
 * Gives a test of whether a row is a control's: SURE where the file says so, and DOUBTFUL where a patient's ID could
 * look the same. Any other row is taken to be a patient's.
 */
export function controlTest(mapping, series) {
  const {columns, table, matches = {}} = mapping;
  const lots = distinct(series.map(({values}) => values.lot));
  const levels = new Set(series.map(({values}) => levelKeyOf(values.level)));
  const picked = Object.keys(matches).filter(isPrivateId);
  const keys = lotMarksControls(mapping) ? ['control', 'controlLot'] : ['control'];
  const ownKeys = keys.filter((key) => {
    const heading = table.headings[columns[key]?.index] ?? '';
    return CONTROL_HEADING.test(heading) && !SHARED_HEADING.test(heading);
  });
  const namesPatient = patientTest(mapping);
  const resembles = (code) =>
    CONTROL_WORD.test(code) ||
    (/[a-z]/i.test(code) && (levels.has(levelKeyOf(code)) || lots.some((lot) => holds(code, lot))));
  const verdictOfType = onceEach((type) => {
    if (CONTROL_WORD.test(type) || NOT_A_CONTROL.test(type)) {
      return CONTROL_WORD.test(type) && !NEVER_A_CONTROL.test(type) && SURE;
    }
  });
  const isMark = onceEach((text) => isFilled(text) && !NOT_A_CONTROL.test(text));

  return (row) => {
    const byType = verdictOfType(cellOf(row, columns, 'sampleType'));
    if (byType !== undefined) {
      return byType;
    }
    const codes = keys.map((key) => cellOf(row, columns, key));
    const hasPatient = namesPatient(row);
    const isMarked = ownKeys.some((key) => isMark(row.values[key]));
    if (!hasPatient && (isMarked || codes.some((code) => CONTROL_NAME.test(code)))) {
      return SURE;
    }
    const ending = `|${nameKey(codeOf(row, mapping))}`;
    return (picked.some((id) => id.endsWith(ending)) || (!hasPatient && codes.some(resembles))) && DOUBTFUL;
  };
}

/**
 * Those of these series that a row names, by lot, by level or by both, as `named`: all of them if it names neither.
 * It `isOutright` if that leaves no doubt of the level, as a lot that several levels share does.
 */
export function namedBy({control = '', controlLot = ''}, series) {
  const levelOf = ({values}) => levelKeyOf(values.level);
  const ofLot = series.filter(({values}) => holds(controlLot || control, values.lot));
  const ofLevel = series.filter((one) => control && levelOf(one) === levelKeyOf(control));
  if (ofLevel.length > 0 && (ofLot.length > 0 || !controlLot)) {
    return {named: ofLot.length > 0 ? ofLot.filter((one) => ofLevel.includes(one)) : ofLevel, isOutright: true};
  }
  const isOutright = distinct(ofLot.map(levelOf)).length === 1 && !LEVEL_KEY.test(levelKeyOf(control));
  return {named: ofLot.length > 0 ? ofLot : series, isOutright};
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
