import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {latestLinked} from '../../records/reading/LinkQueries';
import {joinParts} from '../../utilities/Text';

export async function unansweredEqa(scope) {
  const rounds = await scope.records.find({of: 'eqa', state: 'unsatisfactory', withoutLinks: true});
  const answers = await latestLinked(scope, 'nonconformity', rounds);
  return (await scope.records.link(rounds.filter((round, index) => !answers[index]))).map((record) => ({
    clause: '7.3.7.3',
    title: t('gaps.unansweredEqa'),
    detail: joinParts(nameOf(record), formatDay(record.day)),
    record,
  }));
}
