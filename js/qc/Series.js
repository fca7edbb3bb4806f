import {wordsOf} from '../import/reader/ValueCells';
import {inputOf} from '../records/definitions/Values';
import {byName} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

/** The levels of one analyte on one instrument share this key. Only they are compared within a run. */
export const assayOf = ({values}) => `${sameNameKey(values.analyte)}|${values.device ?? ''}`;

export const lotKeyOf = ({values}) => sameNameKey(values.lot);

const heightOf = ({values}) => Number(/\bhigh\b/i.test(values.level)) - Number(/\blow\b/i.test(values.level));

/** Low comes first and High last. Other levels run by name. */
export const inLevelOrder = (a, b) => heightOf(a) - heightOf(b) || byName(a.values.level, b.values.level);

/** By analyte, instrument and level, then lots in use before ended ones, newest first. */
export const sortSeries = (series) =>
  [...series].sort(
    (a, b) =>
      byName(a.values.analyte, b.values.analyte) ||
      byName(assayOf(a), assayOf(b)) ||
      inLevelOrder(a, b) ||
      Boolean(a.values.endedOn) - Boolean(b.values.endedOn) ||
      b.seq - a.seq,
  );

/** What a new lot's form starts with. The mean belongs to the material, so it is never carried over. */
export function setUpOf(series) {
  const {lot, lotExpiry, targetMean, endedOn, note, occurredAt, operatorId, ...setUp} = inputOf(series);
  return setUp;
}

/** "Level 1", "QC L1" and "1" share this key. */
export const levelKeyOf = (name) =>
  wordsOf(name)
    .replace(/\b(qc|control|ctrl|level|lvl|l(?= ?\d))(?![a-z])/g, '')
    .replaceAll(' ', '');

const unitKeyOf = (unit) =>
  sameNameKey(unit)
    .replaceAll('μ', 'u')
    .replace(/^[x×](?= ?10)|[\s^*]/g, '');

/** Whether a file gives another unit than a series has. "umol/l" is µmol/L, and "x10*9/L" is 10^9/L. */
export const isOtherUnit = ({values}, unit) =>
  Boolean(values.unit && unit) && unitKeyOf(values.unit) !== unitKeyOf(unit);
