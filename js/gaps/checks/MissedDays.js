import {expectedReadings} from '../../environment/Missed';
import {t} from '../../locale/Locale';
import {expectedRuns} from '../../qc/Expected';
import {nameOf} from '../../records/definitions/Describe';
import {isMissed} from '../../schedules/Expected';
import {startOfMonth} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {pastGap, qcReview, readingsReview} from '../PastGap';

const EXPECTED = {env_limit: expectedReadings, qc_series: expectedRuns};

/** One finding for each source and month that has missed days which nothing explains. */
async function missedByMonth(scope, type, period, isExplained, describe) {
  const findings = [];
  for (const record of await scope.records.find({of: type, notOver: {endedOn: period.from}, oldestFirst: true})) {
    const missed = (await EXPECTED[type](scope, record, period)).filter(
      (entry) => isMissed(entry, scope.today) && !isExplained(record, entry.day),
    );
    for (const [month, entries] of groupBy(missed, ({day}) => startOfMonth(day))) {
      const days = entries.map(({day}) => day);
      findings.push(pastGap(scope, {about: nameOf(record), record, days, ...describe(record, month, days.length)}));
    }
  }
  return findings;
}

export const missedReadings = (scope, {period, explained}) =>
  missedByMonth(
    scope,
    'env_limit',
    period,
    (limit, day) =>
      explained.isReviewed({log: 'environment', day, device: limit.values.device}) || explained.isRaised(limit.id, day),
    (limit, month, count) => ({
      clause: '6.3',
      title: t('gaps.missedReadings', {count}),
      source: 'environment',
      review: readingsReview(month),
    }),
  );

export const missedQc = (scope, {period, explained}) =>
  missedByMonth(
    scope,
    'qc_series',
    period,
    (series, day) =>
      explained.isReviewed({log: 'qc', day, device: series.values.device}) || explained.isRaised(series.id, day),
    (series, month, count) => ({
      clause: '7.3.7.2',
      title: t('gaps.missedQc', {count}),
      source: 'iqc',
      review: qcReview(month, series.values.device),
    }),
  );
