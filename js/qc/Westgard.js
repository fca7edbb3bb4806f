import Big from 'big.js';
import {groupBy} from '../utilities/Lists';
import {openSideOf} from '../utilities/Numbers';

export const WARNING_RULE = '1_2s';

// A result such as <0.01 has no distance from the mean. It is always rejected, and breaks any row of results.
const UNMEASURED = 'beyond_measuring_range';

// A division costs by the places that it is taken to.
const dividing = (places, rounding) => Object.assign(Big(), {DP: places, RM: rounding});
const [NEAREST, OUTWARD] = [Big.roundHalfUp, Big.roundUp].map((rounding) => dividing(2, rounding));
const WHOLLY_OUTWARD = dividing(0, Big.roundUp);

const zBy = (Decimal, {value, mean, sd}) => Decimal(value).minus(mean).div(sd).toFixed();

/** A result's distance from its mean in SD, to two places. One just past a limit is never rounded back onto it. */
export function zOf(result) {
  if (openSideOf(result.value)) {
    return undefined;
  }
  const nearest = zBy(NEAREST, result);
  return /^-?[123]$/.test(nearest) ? zBy(OUTWARD, result) : nearest;
}

const ROUNDING_ERROR = 1e-12;

/** A number that lies on or between the same limits as that distance. NaN for a result that has none. */
function placeOf(result) {
  const {value, mean, sd} = result;
  const z = (value - mean) / sd;
  // In floating point, (5.7 - 5.5) / 0.1 exceeds 2. So it settles only what lies clear of every limit.
  if (value === mean || Math.abs(z - Math.round(z)) > ROUNDING_ERROR * (Math.abs(z) + Math.abs(mean / sd))) {
    return z;
  }
  return openSideOf(value) ? NaN : Number(zBy(WHOLLY_OUTWARD, result));
}

/** Those of some records that lie more than 2 SD from their mean. */
export const beyond2SdAmong = (records) => records.filter(({values}) => Math.abs(placeOf(values)) > 2);

/** A series' records, in order. Each is placed only when a rule comes to look at it. */
function seriesOf(records) {
  const places = records.map(() => undefined);
  const placeAt = (index) => (places[index] ??= placeOf(records[index].values));
  const placeBefore = (index) => (index === 0 || records[index - 1].values.problemCorrected ? NaN : placeAt(index - 1));
  return {records, placeAt, placeBefore};
}

function endsRow({placeBefore}, index, place, {size, beyond}) {
  const side = place > 0 ? 1 : -1;
  let length = 1;
  while (length < size && side * placeBefore(index + 1 - length) > beyond) {
    length++;
  }
  return length === size;
}

const distanceOf = ({value, mean}) => Big(value).minus(mean).abs();

// Each result has its own SD, so the spread |a| / sdA + |b| / sdB is compared multiplied out.
const addsUpOver4 = (a, b) =>
  distanceOf(a).times(b.sd).plus(distanceOf(b).times(a.sd)).gt(Big(a.sd).times(b.sd).times(4));

const NEARLY_4 = 3.9;

function spreadsOver4({records, placeBefore}, index, place) {
  const before = placeBefore(index);
  return (
    place * before < 0 &&
    Math.abs(place - before) > NEARLY_4 &&
    addsUpOver4(records[index].values, records[index - 1].values)
  );
}

// Each looks at `size` results in a row, of which the last lies `beyond` so many SD.
const SERIES_RULES = [
  {rule: WARNING_RULE, size: 1, beyond: 2, isHit: endsRow},
  {rule: '1_3s', size: 1, beyond: 3, isHit: endsRow},
  {rule: '2_2s', size: 2, beyond: 2, isHit: endsRow},
  {rule: 'R_4s', size: 2, beyond: 0, isHit: spreadsOver4},
  {rule: '4_1s', size: 4, beyond: 1, isHit: endsRow},
  {rule: '10_x', size: 10, beyond: 0, isHit: endsRow},
];

// Most results lie within 1 SD, where few rules apply.
const NEAR_RULES = SERIES_RULES.filter(({beyond}) => beyond < 1);

// Each compares the places of two levels that both lie beyond 2 SD.
const RUN_RULES = [
  {rule: '2_2s_run', isHit: (a, b) => a * b > 0},
  {rule: 'R_4s_run', isHit: (a, b) => a * b < 0},
];

/** How many earlier results of its series can bear on a verdict. */
export const REACH = Math.max(...SERIES_RULES.map(({size}) => size)) - 1;

/** Whether any of a result's rules compares the levels of its run. */
export const comparesLevels = (rules) => RUN_RULES.some(({rule}) => rules?.includes(rule));

const runHits = (record, levels) =>
  RUN_RULES.map(({rule, isHit}) => ({
    rule,
    results: [...beyond2SdAmong(levels).filter(({values}) => isHit(placeOf(record.values), placeOf(values))), record],
  })).filter(({results}) => results.length > 1);

function verdictOf(hits) {
  const violations = hits.map(({rule}) => rule);
  return {violations, accepted: violations.every((rule) => rule === WARNING_RULE), hits};
}

const NO_HITS = verdictOf([]);

/**
 * For one series' records, in order, gives `judge(index, levels)`: the `{violations, accepted, hits}` of one of them,
 * beside any other levels of its run. A hit is `{rule, results}`: the records behind it, this one last.
 */
export function judgeOfSeries(records) {
  const series = seriesOf(records);
  return (index, levels) => {
    const record = records[index];
    const place = series.placeAt(index);
    const distance = Math.abs(place);
    if (Number.isNaN(distance)) {
      return verdictOf([{rule: UNMEASURED, results: [record]}]);
    }
    const broken = (distance > 1 ? SERIES_RULES : NEAR_RULES).filter(
      (rule) => distance > rule.beyond && rule.isHit(series, index, place, rule),
    );
    if (broken.length === 0 && !levels) {
      return NO_HITS;
    }
    const hits = [
      ...broken.map(({rule, size}) => ({rule, results: records.slice(index + 1 - size, index + 1)})),
      ...(levels && distance > 2 ? runHits(record, levels) : []),
    ];
    return verdictOf(hits.filter(({rule}) => record.values.rules?.includes(rule)));
  };
}

/**
 * Judges results given in run order, each `{seriesId, runId, value, mean, sd, rules, problemCorrected}`.
 * Gives `{violations, accepted, hits}` for each. A hit is `{rule, indexes}`: the results behind it, this one last.
 */
export function judgeResults(results) {
  const records = results.map((values, index) => ({values, index}));
  const runs = groupBy(records, ({values}) => values.runId);
  const verdicts = [];
  groupBy(records, ({values}) => values.seriesId).forEach((ofSeries, seriesId) => {
    const judge = judgeOfSeries(ofSeries);
    ofSeries.forEach(({values: {runId}, index}, position) => {
      const levels = runId && runs.get(runId).filter(({values}) => values.seriesId !== seriesId);
      const verdict = judge(position, levels);
      const hits = verdict.hits.map((hit) => ({rule: hit.rule, indexes: hit.results.map((one) => one.index)}));
      verdicts[index] = {...verdict, hits};
    });
  });
  return verdicts;
}
