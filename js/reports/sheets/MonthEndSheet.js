import {chartToSvg} from '../../charts/ChartSvg';
import {formatMonth} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {GRID_MARKS, gridBands, gridCellText, gridLegend} from '../../monthEnd/TaskGrid';
import {
  describeException,
  sheetChipOf,
  sheetFiguresOf,
  sheetLogOf,
  sheetNameOf,
  sheetSignatureOf,
} from '../../monthEnd/Wording';
import {textOf} from '../../records/definitions/Describe';
import {monthOf} from '../../utilities/Dates';
import {sum} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {requirePrintable} from '../Paging';

const CHART_HEIGHT = 170;
const DAYS_ACROSS = 16;
const TASK_WIDTH = 20;
const NAME_WIDTH = 37;

const columns = (widths) =>
  Object.entries(widths).map(([key, width]) => ({label: t(`monthEnd.columns.${key}`), width}));

const marked = (text, tone) => (tone ? {chip: {tone, label: text}} : {text});

const titleOf = (sheet) => joinParts(sheetNameOf(sheet), sheetLogOf(sheet));

function exceptionRow(exception) {
  const {title, detail, action} = describeException(exception);
  return [{text: title}, {text: detail, asides: [action]}];
}

const gridBlocks = (grid, period) => [
  ...gridBands(grid, period, DAYS_ACROSS).map(({days, rows}) => ({
    isGrid: true,
    columns: [
      ...columns({task: TASK_WIDTH}),
      ...days.map((day) => ({label: Number(day.slice(8)), width: (100 - TASK_WIDTH) / days.length})),
    ],
    rows: rows.map(({name, cells}) => [
      {text: name},
      ...cells.map((cell) => marked(gridCellText(cell), cell && GRID_MARKS[cell.mark].tone)),
    ]),
  })),
  {notes: [gridLegend(grid)]},
];

const tableBlock = (table) => ({
  heading: table.title,
  notes: [table.note],
  columns: [
    {label: '', width: NAME_WIDTH},
    ...table.columns.map((label) => ({label, width: (100 - NAME_WIDTH) / table.columns.length})),
  ],
  rows: table.rows.map(({name, cells}) => [{text: name}, ...cells.map(({text, tone}) => marked(text, tone))]),
});

function blocksOf(sheet) {
  const {kind, contents, record, isSigned} = sheet;
  const period = monthOf(sheet.month);
  const [chart, table] = [kind.chartOf?.(contents, period), kind.tableOf?.(contents, period)];
  const signature = [
    {
      label: t('monthEnd.columns.status'),
      value: record || isSigned ? sheetChipOf(sheet).label : t('monthEnd.unsigned'),
    },
    {label: t('monthEnd.columns.signature'), value: sheetSignatureOf(sheet)},
    {label: t('monthEnd.nonconformity'), value: record && textOf(record, 'nonconformity')},
    {label: t('monthEnd.comment'), value: record?.values.comment},
  ];
  return [
    {facts: signature.filter(({value}) => value), notes: [record && !isSigned && t('monthEnd.asItStands')]},
    {
      columns: columns({exception: 40, about: 60}),
      rows: contents.exceptions.map(exceptionRow),
      empty: t('monthEnd.clean'),
    },
    {
      svg: chart ? chartToSvg({...chart, height: CHART_HEIGHT}) : '',
      facts: sheetFiguresOf(contents),
      notes: [chart?.note],
    },
    ...(contents.grid ? gridBlocks(contents.grid, period) : []),
    ...(table ? [tableBlock(table)] : []),
  ];
}

/** A section's month: a list of its sheets, and then each on a page of its own. Given a `log`, only that one sheet. */
export async function monthEndSheet(lab, {month, sectionId, log, thingId}) {
  const period = monthOf(month);
  if (log) {
    const sheet = await lab.monthEnd.sheet({month, log, about: thingId});
    return {title: joinParts(titleOf(sheet), formatMonth(month)), period, blocks: blocksOf(sheet)};
  }

  const sheets = await lab.monthEnd.sheets(month, sectionId);
  const blocks = [
    {
      columns: columns({sheet: 42, status: 23, signature: 35}),
      rows: sheets.map((sheet) => [
        {text: titleOf(sheet)},
        {chip: sheetChipOf(sheet)},
        {text: sheetSignatureOf(sheet) || t('monthEnd.unsigned')},
      ]),
    },
    ...sheets.flatMap((sheet) => [{heading: titleOf(sheet), startsPage: true}, ...blocksOf(sheet)]),
  ];
  requirePrintable(sum(blocks.map(({rows = []}) => rows.length)));
  const section = (await lab.sections.read()).all.find(({id}) => id === sectionId);
  return {title: joinParts(t('monthEnd.title'), section?.name, formatMonth(month)), period, blocks};
}
