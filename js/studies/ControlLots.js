import {selectOutcomes} from '../qc/Review';
import {assayOf, sortSeries} from '../qc/Series';
import {textOf} from '../records/definitions/Describe';
import {distinct, groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {meanOf, percentOf, sdOf} from './Basics';
import {figureOf} from './Wording';

/** The series of a study's analyte or, where none has that name, those of its test. */
async function seriesOf({records}, {analyte = '', test, device, level}) {
  const isNamed = (one, other) => sameNameKey(one) === sameNameKey(other);
  const all = (await records.find({of: 'qc_series', linkedTo: device, withoutLinks: true})).filter(
    ({values}) => (!level || isNamed(values.level, level)) && (!test || !values.test || values.test === test),
  );
  const named = all.filter(({values}) => isNamed(values.analyte, analyte));
  return sortSeries(await records.link(named.length > 0 ? named : all.filter(({values}) => test && values.test)));
}

function lotRow(level, {values: {lot}}, results) {
  const numbers = results.map(Number);
  const [mean, sd] = [meanOf(numbers), sdOf(numbers)];
  return {
    level,
    lot,
    n: String(numbers.length),
    mean: figureOf(mean),
    sd: figureOf(sd),
    cv: figureOf(percentOf(sd, mean)),
  };
}

/** A row for each control lot with accepted results in a study's period. Analytes and instruments are never pooled. */
export async function readControlLots(scope, values) {
  const {periodFrom: from, periodTo: to} = values;
  if (!from || !to) {
    return {rows: []};
  }
  const all = await seriesOf(scope, values);
  const outcomes = await selectOutcomes(
    scope,
    all.map(({id}) => id),
    {from, to},
  );
  const series = all.filter(({id}) => outcomes.get(id)?.accepted.length > 0);
  const differing = ['analyte', 'device', 'unit'].filter(
    (key) => distinct(series.map((one) => sameNameKey(one.values[key] ?? ''))).length > 1,
  );
  const levels = groupBy(series, (one) => sameNameKey(`${assayOf(one)}|${one.values.level}|${one.values.unit}`));
  const rows = [...levels.values()].flatMap((lots) => {
    const name = joinParts(...['level', ...differing].map((key) => textOf(lots[0], key)));
    return lots.map((lot) => lotRow(name, lot, outcomes.get(lot.id).accepted));
  });
  return {rows, unit: differing.includes('unit') ? undefined : series[0]?.values.unit};
}
