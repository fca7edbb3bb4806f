import {chartToSvg} from '../../charts/ChartSvg';
import {t} from '../../locale/Locale';
import {readTestMenu} from '../../people/TestMenu';
import {correctionNoteOf} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {chipOf, clockMarkOf, contradictionText, nameOf, nounOf, textOf} from '../../records/definitions/Describe';
import {isSignedOff, signerKeyOf} from '../../records/definitions/SignOff';
import {filledTablesOf} from '../../records/definitions/Tables';
import {isExportedFor} from '../../records/reading/SheetColumns';
import {plotsOf} from '../../studies/Plots';
import {describeStudy} from '../../studies/Wording';
import {dayOf} from '../../utilities/Dates';
import {joinParts} from '../../utilities/Text';
import {detailsOf, innerTable} from '../page/RecordTable';

function signatureOf(record) {
  const [signer, time] = typeOf(record.type).signOff
    ? [isSignedOff(record) && signerKeyOf(record), 'signedAt']
    : ['acceptedBy', 'acceptedOn'];
  const name = signer && textOf(record, signer);
  return name ? t('studies.report.signed', {name, when: textOf(record, time)}) : t('studies.report.unsigned');
}

function tableBlock(field, record) {
  const {tableTitle, headings, innerRows} = innerTable(field, record);
  return {
    heading: tableTitle,
    columns: [
      {label: t('table.rowNumber'), width: 8},
      ...headings.map((label) => ({label, width: 92 / headings.length})),
    ],
    rows: innerRows.map((cells, index) => [{text: String(index + 1)}, ...cells]),
  };
}

/** A study that names only its test was run on what that test then ran on. */
async function instrumentFacts(scope, {values: {test, device}, day}) {
  const ids = test && !device ? (await readTestMenu(scope)).devicesOf(test, day) : [];
  const names = (await scope.records.getMany(ids)).map((one) => nameOf(one));
  return names.length > 0
    ? [{label: t('studies.report.testDevice', {count: names.length}), value: names.join(', ')}]
    : [];
}

export async function studySheet(lab, {id}) {
  const record = await lab.studies.asItStands(await lab.records.get(id));
  const {finding, parts, method} = describeStudy(record);
  const {periodFrom = record.day, periodTo, signedAt} = record.values;
  const details = [...detailsOf(record), ...(await lab.read((scope) => instrumentFacts(scope, record)))];
  return {
    title: `${nounOf(record)}: ${nameOf(record)}`,
    subtitle: textOf(record, 'study'),
    period: {from: periodFrom, to: periodTo ?? dayOf(signedAt ?? record.updatedAt ?? record.createdAt)},
    blocks: [
      {heading: t('studies.report.criteria'), facts: details, notes: [correctionNoteOf(record)]},
      {heading: t('studies.report.method'), notes: [method]},
      {
        heading: t('studies.shows'),
        notes: [
          `${finding.title}. ${finding.message}`,
          record.hasNewQc && isSignedOff(record) && t('studies.newQc.signed'),
          t('controls.aidNote'),
        ],
      },
      ...parts.map(({title, chip, sentences, facts}) => ({
        heading: joinParts(title, chip.label),
        facts,
        notes: sentences.map(({text}) => text),
      })),
      ...plotsOf(record).map(({title, legend, spec}) => ({heading: title, svg: chartToSvg(spec), notes: [legend]})),
      ...filledTablesOf(record)
        .filter((field) => isExportedFor(field, record))
        .map((field) => tableBlock(field, record)),
      {
        heading: t('studies.report.decision'),
        facts: [
          {label: t('studies.report.outcome'), value: chipOf(record).label},
          {label: t('studies.report.signature'), value: signatureOf(record)},
        ],
        notes: [joinParts(contradictionText(record), record.values.exceptionReason), clockMarkOf(record)],
      },
    ],
  };
}
