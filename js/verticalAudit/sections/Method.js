import {documentProblems, readDocuments, versionOn} from '../../documents/DocumentStanding';
import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {nounOf, textOf} from '../../records/definitions/Describe';
import {isWithdrawn} from '../../records/definitions/SignOff';
import {addMonths, daysBetween} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {chip, lineOf, missing, problemLine} from '../Lines';

const EQA_REACH_MONTHS = 12;

export async function procedure(scope, {test, day}) {
  const {sop} = test.links;
  if (!sop) {
    return [missing('sopLink')];
  }
  const history = (await readDocuments(scope, [sop.id]))(sop);
  const version = versionOn(history, day);
  if (!version) {
    return documentProblems(history, day).map((problem) => problemLine(problem, sop.values.title));
  }
  const since = t('verticalAudit.since', {day: textOf(version, 'publishedOn')});
  const title = t('verticalAudit.version', {code: sop.values.code, version: version.values.version});
  return [lineOf(version, [version.values.title ?? sop.values.title, since], {title, chip: chip('done', 'inForce')})];
}

/**
 * The latest study of each design. One that was withdrawn and signed again counts from its first approval. While
 * withdrawn, it is no evidence.
 */
export async function verification({records}, {test, day, isOfTest}) {
  const studies = {of: ['method.verification', 'method.validation'], period: {to: day}, withoutLinks: true};
  const isFinished = ({values}) =>
    values.outcome !== 'in_progress' && !((values.firstSignedOn ?? values.approvedOn) > day);
  const either = [{linkedTo: test.id}, {where: {test: null}}];
  const newestFirst = (await records.find({...studies, either}))
    .filter((record) => isOfTest(record) && isFinished(record))
    .sort((one, other) => daysBetween(one.day, other.day));
  const latestOfEach = (some) => [...groupBy(some, ({values}) => values.study ?? 'typed').values()].map(([one]) => one);
  const [standing, ...others] = latestOfEach(newestFirst.filter((study) => !isWithdrawn(study)));
  return distinct([standing, ...others, ...latestOfEach(newestFirst)]).map((study) =>
    study ? lineOf(study, [nounOf(study), textOf(study, 'study'), formatDay(study.day)]) : missing('verification'),
  );
}

/** One round often covers a whole analyser, so a round on the test's device serves where none is of the test itself. */
export async function nearestEqa({records}, {day, isOfTest, runsOn}) {
  const period = {from: addMonths(day, -EQA_REACH_MONTHS), to: addMonths(day, EQA_REACH_MONTHS)};
  const rounds = await records.find({of: ['eqa.round', 'eqa.alternative'], period, withoutLinks: true});
  const distance = (round) => Math.abs(daysBetween(day, round.day));
  const nearestThat = (fits) => rounds.filter(fits).sort((one, other) => distance(one) - distance(other))[0];
  const own = nearestThat(isOfTest);
  const round = own ?? nearestThat(({values}) => !values.test && runsOn(values.device));
  if (!round) {
    return [missing('eqa')];
  }
  const {provider, roundNo} = round.values;
  return [lineOf(round, [provider, roundNo, formatDay(round.day), !own && t('verticalAudit.sameDevice')])];
}
