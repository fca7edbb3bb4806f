import {t} from '../locale/Locale';
import {raisedFrom} from '../nonconformities/Raising';
import {isSignedOff} from '../records/definitions/SignOff';
import {areUnchanged} from '../records/definitions/Values';
import {typesLinkingTo} from '../records/reading/LinkQueries';
import {everyKeyOf} from '../records/writing/Corrections';
import {hourOf} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {lastTwelveMonths, readCoverage} from './Coverage';
import {ANSWER, AUDIT, keyOfQuestion, progressOf, questionsOf, questionText, readQuestions} from './Questions';

function refuseIfSigned(scope, {links: {audit}}) {
  if (audit && isSignedOff(audit)) {
    throw new RuleError('audits.problems.signed');
  }
}

function checkAnswer(scope, record, previous) {
  const {
    values,
    links: {audit},
  } = record;
  refuseIfSigned(scope, record);
  const isAsked = !audit || questionsOf(audit).some((asked) => keyOfQuestion(asked) === keyOfQuestion(values));
  if (!isAsked && !areUnchanged(['audit', 'clause', 'question'], record, previous)) {
    throw new RuleError('audits.problems.notAsked');
  }
}

/** A finding that nobody has worked on goes with the answer that raised it. Any other stays, to be closed. */
async function takeBack(scope, id) {
  const finding = await scope.records.get(id);
  if (finding && !finding.updatedAt && (await typesLinkingTo(scope, [finding])).length === 0) {
    await scope.discard([finding], t('audits.answerChanged'));
  }
}

const findingText = ({values}) => `${questionText(values)}: ${values.seen}`;

/** A finding follows its answer's words until it has been given its own. */
async function reword(scope, before, after) {
  const {id, values} = await scope.records.get(after.values.finding, {withoutLinks: true});
  if (values.description === findingText(before) && !values.closedOn) {
    await scope.amend(id, {description: findingText(after)});
  }
}

/** Cutting a finding loose would take it out of its audit's report and count. */
async function keepSource({records}, finding, previous) {
  const isMoved = previous && !areUnchanged(['sourceRecord'], finding, previous);
  const answers = isMoved ? await records.find({of: ANSWER, linkedTo: finding.id, withoutLinks: true}) : [];
  return answers.some(({values}) => values.finding === finding.id)
    ? {sourceRecord: {key: 'audits.problems.raised'}}
    : {};
}

async function raiseFindings(scope, changes) {
  for (const {before, after} of changes) {
    if (after?.values.verdict === 'nonconforming' && !after.values.finding) {
      const finding = await scope.add('nonconformity', {
        ...raisedFrom(after.links.audit),
        description: findingText(after),
        clauseRefs: after.values.clause,
      });
      await scope.amend(after.id, {finding: finding.id});
    } else if (before?.values.finding && !after?.values.finding) {
      await takeBack(scope, before.values.finding);
    } else if (before?.values.finding && findingText(before) !== findingText(after)) {
      await reword(scope, before, after);
    }
  }
}

const readProgress = async (scope, audit) => progressOf(await readQuestions(scope, audit, {withoutLinks: true}));

// Not a check, since signing again runs none. An audit with no answers at all was made on paper.
async function refuseHalfDone(scope, changes) {
  for (const {after} of changes.filter((change) => change.before && change.after && isSignedOff(change.after))) {
    const {done, total} = await readProgress(scope, after);
    if (done > 0 && done < total) {
      throw new RuleError('audits.problems.unanswered', {count: total - done});
    }
  }
}

async function liveProgress(scope, audit) {
  const progress = !isSignedOff(audit) && (await readProgress(scope, audit));
  return progress.done > 0 ? {progress: t('audits.progress', progress)} : {};
}

/** Finding the gaps takes a while, so they are kept from one question to the next, until something else is written. */
function keptGapsOf(lab) {
  let kept;
  return async () => {
    const {key, period} = await lab.read(async ({sql, now, today}) => {
      const [last] = await sql('SELECT seq, at FROM audit WHERE entity != ? ORDER BY seq DESC LIMIT 1', [ANSWER]);
      return {key: JSON.stringify([last, today, Math.floor(hourOf(now))]), period: lastTwelveMonths(today)};
    });
    if (kept?.key !== key) {
      kept = {key, gaps: await lab.gaps.find(period)};
    }
    return kept.gaps;
  };
}

export const auditsFeature = {
  rules: [
    {
      for: ANSWER,
      derive: (scope, {values}) => (values.verdict === 'nonconforming' ? {} : {finding: null}),
      check: checkAnswer,
      guardEdit: refuseIfSigned,
      guardRemove: refuseIfSigned,
      // Until its audit has been signed, an answer is a working note.
      stepKeys: (answer) => !answer.links.audit.values.withdrawnAt && everyKeyOf(answer),
      afterWrite: raiseFindings,
    },
    {
      for: AUDIT,
      live: liveProgress,
      afterWrite: refuseHalfDone,
      stepKeys: ({values}) => !values.performedOn && ['clauseRefs', 'questions', 'sections'],
    },
    {for: 'nonconformity', check: keepSource},
  ],
  services: {
    audits: (lab) => ({
      questions: (audit) => lab.read((scope) => readQuestions(scope, audit)),
      coverage: () => lab.read(readCoverage),
      gaps: keptGapsOf(lab),
    }),
  },
};
