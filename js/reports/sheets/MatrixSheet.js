import {strToU8} from 'fflate';
import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {statusChip} from '../../people/Coverage';
import {staffMatrix} from '../../people/matrix/Matrix';
import {AUTHORIZATION} from '../../people/PersonStanding';
import {correctionNoteOf} from '../../records/definitions/Corrected';
import {typeOf} from '../../records/definitions/Definitions';
import {optionLabel} from '../../records/definitions/Describe';
import {CSV_BOM, csvLines} from '../../utilities/Csv';
import {RuleError} from '../../utilities/Errors';
import {joinParts} from '../../utilities/Text';
import {columnsOf} from '../page/Page';
import {MOST_PDF_ROWS} from '../Paging';

// A view of the matrix is `{by, activity, section, query}`, as its screen has them.

const readMatrix = (lab, view) => lab.read((scope) => staffMatrix(scope, view));

const endOf = ({status, record}) => status !== 'none' && (record.values.revokedOn ?? record.values.validUntil);

export async function matrixSheet(lab, view) {
  const {staff, rows} = await readMatrix(lab, view);
  const {today} = lab.store.getState();
  const lineOf = (cell, column) => [
    {text: staff[column].name},
    {text: endOf(cell) && formatDay(endOf(cell)), asides: [correctionNoteOf(cell.record)]},
    {chip: statusChip(cell.status)},
  ];
  const blocks = rows.map(({name, detail, cells}) => ({
    heading: joinParts(name, detail),
    columns: columnsOf({staffMember: 50, until: 25, state: 25}),
    rows: cells.flatMap((cell, column) => (cell.status === 'none' ? [] : [lineOf(cell, column)])),
    empty: t('reports.matrix.nobody'),
  }));
  if (blocks.flatMap((block) => block.rows).length > MOST_PDF_ROWS) {
    throw new RuleError('reports.matrix.tooLong', {most: MOST_PDF_ROWS});
  }
  return {
    title: t('people.matrix.title'),
    subtitle: joinParts(
      optionLabel(typeOf(AUTHORIZATION).fieldsByKey.activity, view.activity),
      view.section && (await lab.records.get(view.section)).values.name,
      view.query?.trim() && t('reports.matrix.matching', view),
    ),
    period: {from: today, to: today},
    blocks,
  };
}

/** People down, and work across. */
export async function writeMatrixCsv(lab, view, path) {
  const {staff, rows} = await readMatrix(lab, view);
  const textOf = (cell) =>
    cell.status === 'none' ? '' : joinParts(statusChip(cell.status).label, endOf(cell), correctionNoteOf(cell.record));
  const lines = csvLines([
    [t('reports.columns.staffMember'), ...rows.map(({name, detail}) => joinParts(name, detail))],
    ...staff.map(({name}, column) => [name, ...rows.map(({cells}) => textOf(cells[column]))]),
  ]);
  await lab.device.files.append(path, strToU8(CSV_BOM + lines));
}
