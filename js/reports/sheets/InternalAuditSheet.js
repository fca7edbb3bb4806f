import {ANSWER, questionText} from '../../audits/Questions';
import {formatDay} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, nameOf, nounOf, textOf} from '../../records/definitions/Describe';
import {isSignedOff} from '../../records/definitions/SignOff';
import {earliest} from '../../utilities/Dates';
import {RuleError} from '../../utilities/Errors';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {detailsOf, recordTable} from '../page/RecordTable';

const COLUMNS = {question: 27, verdict: 19, seen: 40, by: 14};

const sampleText = (record) => joinParts(...distinct([nounOf(record), nameOf(record)]), formatDay(record.day));

async function rowOf(lab, answer) {
  const {sampled = [], finding} = answer.links;
  return [
    {text: questionText(answer.values)},
    {chip: chipOf(answer), asides: [finding?.values.number]},
    {
      text: answer.values.seen,
      asides: [
        answer.values.note,
        ...sampled.filter(Boolean).map((record) => t('audits.report.sampled', {record: sampleText(record)})),
        ...(await lab.attachments.of(answer.id)).map(({name}) => t('audits.report.attached', {name})),
      ],
    },
    {text: textOf(answer, 'operatorId'), asides: [formatDay(answer.day)]},
  ];
}

const totalsOf = (answers) =>
  typeOf(ANSWER).states.map(({id, label}) => ({
    label: translateDefinition(label),
    value: String(answers.filter(({values}) => values.verdict === id).length),
  }));

export async function internalAuditSheet(lab, {auditId}) {
  const audit = await lab.records.get(auditId);
  if (!isSignedOff(audit)) {
    throw new RuleError('audits.problems.notSigned');
  }
  const {performedOn} = audit.values;
  const answers = (await lab.audits.questions(audit)).flatMap(({answer}) => answer ?? []);
  const findings = await lab.records.find({of: 'nonconformity', linkedTo: auditId, oldestFirst: true});
  return {
    title: t('audits.report.title', {name: nameOf(audit)}),
    period: {from: earliest(performedOn, ...answers.map(({day}) => day)), to: performedOn},
    blocks: [
      {facts: detailsOf(audit)},
      answers.length > 0 && {
        heading: t('audits.questions'),
        facts: totalsOf(answers),
        columns: Object.entries(COLUMNS).map(([key, width]) => ({label: t(`audits.report.${key}`), width})),
        rows: await Promise.all(answers.map((answer) => rowOf(lab, answer))),
      },
      {
        heading: t('nonconformities.findings.title'),
        ...recordTable(findings),
        empty: t('nonconformities.findings.empty'),
      },
    ].filter(Boolean),
  };
}
