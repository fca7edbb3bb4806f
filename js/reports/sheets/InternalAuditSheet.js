import {toBase64} from '@exodus/bytes/base64.js';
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

const PRINTABLE = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
// The page goes to the printer as one string, with its photos inside.
const MOST_BYTES = {each: 8 * 1024 ** 2, inAll: 16 * 1024 ** 2};

const sampleText = (record) => joinParts(...distinct([nounOf(record), nameOf(record)]), formatDay(record.day));

function rowOf({answer, files}) {
  const {sampled = [], finding} = answer.links;
  return [
    {text: questionText(answer.values)},
    {chip: chipOf(answer), asides: [finding?.values.number]},
    {
      text: answer.values.seen,
      asides: [
        answer.values.note,
        ...sampled.filter(Boolean).map((record) => t('audits.report.sampled', {record: sampleText(record)})),
        ...files.map(({name}) => t('audits.report.attached', {name})),
      ],
    },
    {text: textOf(answer, 'operatorId'), asides: [formatDay(answer.day)]},
  ];
}

async function photoBlock({device}, lines) {
  const photos = lines.flatMap(({answer, files}) =>
    files.filter(({mime}) => mime.startsWith('image/')).map((file) => ({...file, answer})),
  );
  const figures = [];
  let room = MOST_BYTES.inAll;
  for (const {answer, name, mime, path} of photos) {
    const size = await device.files.size(path);
    if (PRINTABLE.includes(mime) && size > 0 && size <= Math.min(room, MOST_BYTES.each)) {
      room -= size;
      const base64 = toBase64(await device.files.read(path, 0, size));
      figures.push({mime, base64, legend: joinParts(questionText(answer.values), name)});
    }
  }
  const count = photos.length - figures.length;
  return (
    photos.length > 0 && {
      heading: t('audits.report.photos'),
      notes: [count > 0 && t('audits.report.photosLeft', {count})],
      figures,
    }
  );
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
  const lines = await Promise.all(
    answers.map(async (answer) => ({answer, files: await lab.attachments.of(answer.id)})),
  );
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
        rows: lines.map(rowOf),
      },
      {
        heading: t('nonconformities.findings.title'),
        ...recordTable(findings),
        empty: t('nonconformities.findings.empty'),
      },
      await photoBlock(lab, lines),
    ].filter(Boolean),
  };
}
