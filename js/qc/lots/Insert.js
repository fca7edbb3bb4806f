import Big from 'big.js';
import {formatOf} from '../../import/reader/Formats';
import {givenValues} from '../../import/reader/Mapping';
import {readRows} from '../../import/reader/Rows';
import {wordsOf} from '../../import/reader/ValueCells';
import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {distinct, groupBy} from '../../utilities/Lists';
import {readNumber} from '../../utilities/Numbers';
import {joinParts} from '../../utilities/Text';
import {isOtherUnit, levelKeyOf} from '../Series';

// The maker's sheet of targets for a new lot of control.

const SD_DIGITS = 3;

const fieldOf = (key, more) => ({...typeOf('qc_series').fieldsByKey[key], required: false, ...more});

export const INSERT = formatOf({
  id: 'control insert',
  fields: [
    fieldOf('analyte', {required: true}),
    fieldOf('level', {required: true}),
    fieldOf('targetMean', {required: true}),
    fieldOf('targetSd', {headings: ['SD', '1SD', 'Standard deviation', 'Std dev']}),
    ...['unit', 'lot', 'lotExpiry'].map((key) =>
      fieldOf(key, key === 'lot' && {headings: ['Lot', 'Lot number', 'QC lot']}),
    ),
    {key: 'from', label: 'Lower limit', type: 'number'},
    {key: 'to', label: 'Upper limit', type: 'number'},
  ],
  range: {from: 'from', to: 'to'},
  wide: {across: 'level', cells: ['targetMean', 'targetSd', 'range', 'lot']},
});

const keyOf = ({analyte = '', level = ''}) => `${wordsOf(analyte)}|${levelKeyOf(level)}`;

/**
 * What a sheet says of these series: `{found, reasons}`. `found` is a Map from a series' id to its row's values, and
 * `reasons` say why a series that the sheet names got none.
 */
export function readInsert(mapping, series) {
  const rows = readRows(mapping).map((row) => ({...row, values: {...givenValues(mapping), ...row.values}}));
  const byKey = groupBy(rows, ({values}) => keyOf(values));
  const [found, reasons] = [new Map(), []];
  for (const one of series) {
    const named = byKey.get(keyOf(one.values)) ?? [];
    const [row, twin] = named.filter(({values}) => !isOtherUnit(one, values.unit));
    const refuse = (cause) =>
      reasons.push(t('import.reason', {column: joinParts(one.values.analyte, one.values.level), cause}));
    if (twin) {
      refuse(t('qc.lots.severalRows'));
    } else if (row?.reasons.length > 0) {
      refuse(row.reasons.join(' '));
    } else if (row) {
      found.set(one.id, row.values);
    } else if (named.length > 0) {
      refuse(t('qc.import.otherUnit', {unit: named[0].values.unit, own: one.values.unit}));
    }
  }
  return {found, reasons: distinct(reasons)};
}

export const givesOnlyRange = ({targetSd, from, to}) => Boolean(!targetSd && from && to);

/** A row's SD. Its range reaches `spread` SD to each side of the mean. */
export const sdIn = (row, spread) =>
  givesOnlyRange(row)
    ? spread &&
      Big(row.to)
        .minus(row.from)
        .div(2 * spread)
        .prec(SD_DIGITS)
        .toFixed()
    : row.targetSd;

/** The SD that gives a new mean the CV that the series has now. */
export function sdKeepingCv({values: {targetMean, targetSd}}, typedMean) {
  const {value} = readNumber(typedMean ?? '');
  return value && targetMean !== '0'
    ? Big(value).times(targetSd).div(targetMean).abs().prec(SD_DIGITS).toFixed()
    : undefined;
}
