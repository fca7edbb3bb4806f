import {inputOf} from '../records/definitions/Values';
import {byName} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

/** The levels of one analyte on one instrument share this key. Only they are compared within a run. */
export const assayOf = ({values}) => `${sameNameKey(values.analyte)}|${values.device ?? ''}`;

/** By analyte, instrument and level, then lots in use before ended ones, newest first. */
export const sortSeries = (series) =>
  [...series].sort(
    (a, b) =>
      byName(a.values.analyte, b.values.analyte) ||
      byName(assayOf(a), assayOf(b)) ||
      byName(a.values.level, b.values.level) ||
      Boolean(a.values.endedOn) - Boolean(b.values.endedOn) ||
      b.seq - a.seq,
  );

/** What a new lot's form starts with. The mean belongs to the material, so it is never carried over. */
export function setUpOf(series) {
  const {lot, targetMean, endedOn, note, occurredAt, operatorId, ...setUp} = inputOf(series);
  return setUp;
}
