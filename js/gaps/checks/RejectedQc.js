import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {groupBy} from '../../utilities/Lists';
import {joinParts, sameNameKey} from '../../utilities/Text';

async function lastRejections({records}, period) {
  const of = 'iqc.quantitative';
  const rejected = await records.find({of, state: 'rejected', period, withoutLinks: true});
  const last = [];
  for (const [subject, [result]] of groupBy(rejected, (record) => record.subject)) {
    if (!(await records.latest({of, subject, after: result, where: {accepted: true}, withoutLinks: true}))) {
      last.push(result);
    }
  }
  return last;
}

async function lastFailedControls({records}, period) {
  const of = 'iqc.qualitative';
  const controlOf = ({values}) => `${sameNameKey(values.analyte)} ${values.device}`;
  const first = await records.latest({
    of,
    state: ['not_as_expected', 'invalid'],
    period,
    oldestFirst: true,
    withoutLinks: true,
  });
  const since = first ? await records.find({of, period: {from: first.day}, withoutLinks: true}) : [];
  return [...groupBy(since, controlOf).values()]
    .map(([last]) => last)
    .filter(({values}) => values.outcome !== 'as_expected');
}

export async function rejectedQc(scope, {period, explained}) {
  const results = [...(await lastRejections(scope, period)), ...(await lastFailedControls(scope, period))];
  return (await scope.records.link(results.filter(({id}) => !explained.isRaised(id)))).map((record) => ({
    clause: '7.3.7.2',
    title: t('gaps.rejectedQc'),
    detail: joinParts(nameOf(record), formatDay(record.day)),
    record,
  }));
}
