import {t} from '../../locale/Locale';
import {unauthorizedRuns} from '../../people/QcWork';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {startOfMonth} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts, shorten} from '../../utilities/Text';
import {pastGap, sheetOfDay} from '../PastGap';

const LONGEST_LIST = 60;

/** One finding for each person and month. */
export async function unauthorizedQc(scope, {period, explained, qcWork}) {
  const runs = (await unauthorizedRuns(scope, period, qcWork)).filter(
    ({day, device}) => !explained.isReviewed({log: 'qc', day, device, reason: 'unauthorized'}),
  );
  const workIdOf = ({tests, device}) => tests[0] ?? device;
  const months = [...groupBy(runs, (run) => `${run.signer} ${startOfMonth(run.day)}`).values()]
    .map((gaps) => {
      const raised = gaps.filter((run) => explained.isRaised(run.id));
      return gaps.filter(({day}) => !raised.some((run) => explained.isRaised(run.id, day)));
    })
    .filter((open) => open.length > 0);
  const named = await scope.records.getMany(distinct(runs.map(workIdOf).filter(Boolean)), {withoutLinks: true});
  const lastRuns = await scope.records.getMany(
    months.map((open) => open.at(-1).id),
    {withoutLinks: true},
  );
  // A run's own links are needed only where it names no work. Without its values, it links to its signer alone.
  const signatures = await scope.records.link(lastRuns.map((run) => ({...run, values: {}})));
  const signers = new Map(signatures.map((run) => [run.id, textOf(run, 'operatorId')]));
  const byId = new Map([...named, ...lastRuns].map((record) => [record.id, record]));
  const unnamed = months.filter((open) => open.some((run) => !byId.has(workIdOf(run))));
  await scope.records.link(unnamed.map((open) => byId.get(open.at(-1).id)));
  return months.map((open) => {
    const record = byId.get(open.at(-1).id);
    const works = distinct(open.map((run) => byId.get(workIdOf(run)) ?? record)).map(nameOf);
    return pastGap(scope, {
      clause: '6.2.3',
      title: t('gaps.unauthorizedQc'),
      about: joinParts(signers.get(record.id), shorten(works.join(', '), LONGEST_LIST)),
      days: open.map((run) => run.day),
      record,
      source: 'iqc',
      review: sheetOfDay('qc', record.day, open.at(-1).device),
    });
  });
}
