import {formatDay, formatInstant, formatTime} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {correctedLabelsOf, markIfCorrected} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {
  chipOf,
  clockMarkOf,
  isEnteredLate,
  nounOf,
  signerNameOf,
  textOf,
  wholeLineOf,
} from '../../records/definitions/Describe';
import {cellsOf, filledColumnsOf} from '../../records/definitions/DescribeTable';
import {filledTablesOf} from '../../records/definitions/Tables';
import {detailFieldsOf, isExportedFor} from '../../records/reading/SheetColumns';
import {isWorkedOut} from '../../studies/Studies';
import {describeStudy} from '../../studies/Wording';
import {columnsOf} from './Page';

/** `[{label, value}]` for a record's filled fields, except those that its name or its chip already say. */
export function detailsOf(record) {
  const {name} = typeOf(record.type);
  const state = chipOf(record)?.label;
  const details = [];
  for (const field of detailFieldsOf(typeOf(record.type))) {
    const value =
      field.type !== 'table' && isExportedFor(field, record) && !name.includes(field.key) && textOf(record, field.key);
    if (value && !(field.type === 'select' && value === state)) {
      details.push({label: markIfCorrected(translateDefinition(field.label), record, field.key), value});
    }
  }
  return details;
}

export const dateCell = ({day, occurredAt, withheld}) => ({
  text: formatDay(day),
  asides: [!withheld && formatTime(occurredAt)],
});

function nameCell(record, within, isMixed) {
  const name = wholeLineOf(record, typeOf(record.type).name);
  return !name || name === within ? {text: nounOf(record)} : {text: name, asides: [isMixed && nounOf(record)]};
}

export function innerTable(field, record) {
  const rows = record.values[field.key];
  const columns = filledColumnsOf(field, rows);
  return {
    tableTitle: translateDefinition(field.label),
    headings: columns.map(({label}) => translateDefinition(label)),
    innerRows: rows.map((row) =>
      cellsOf(columns, row, record).map(({text, tone}) => (tone ? {chip: {tone, label: text}} : {text})),
    ),
  };
}

const tableRowsOf = (record, span) =>
  filledTablesOf(record)
    .filter((field) => isExportedFor(field, record))
    .map((field) => [{span, inner: innerTable(field, record)}]);

const studyRowsOf = (record, span) =>
  (isWorkedOut(record) ? describeStudy(record).parts : []).map(({title, chip, facts, sentences}) => [
    {span, text: title, chip, pairs: facts, asides: sentences.map(({text}) => text)},
  ]);

/**
 * A block with one row for each record, and its tables under it.
 * A record named `within` goes by its noun instead, and `filesOf(record)` gives
 * the `{links, asides}` that follow its details.
 */
export function recordTable(records, {within, filesOf} = {}) {
  const isMixed = records.some(({type}) => type !== records[0].type);
  const [late, changed, withheld] = ['form.enteredLater', 'reports.columns.changed', 'form.withheld.title'].map((key) =>
    t(key),
  );
  const rowOf = (record) => [
    dateCell(record),
    nameCell(record, within, isMixed),
    record.withheld
      ? {asides: [withheld]}
      : {
          pairs: [
            ...detailsOf(record),
            isEnteredLate(record) && {label: late, value: formatDay(record.createdDay)},
            record.corrected && {label: t('corrections.corrected'), value: correctedLabelsOf(record)},
            record.updatedAt && {label: changed, value: formatInstant(record.updatedAt)},
          ].filter(Boolean),
          ...filesOf?.(record),
        },
    {chip: chipOf(record)},
    {text: signerNameOf(record), asides: [clockMarkOf(record)]},
  ];
  const columns = columnsOf({date: 12, record: 20, details: 39, state: 15, signer: 14});
  return {
    columns,
    rows: records.flatMap((record) => [
      rowOf(record),
      ...studyRowsOf(record, columns.length),
      ...tableRowsOf(record, columns.length),
    ]),
  };
}
