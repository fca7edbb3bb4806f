import {strFromU8} from 'fflate';
import {withAnswer} from '../../js/import/Names';
import {writeListCsv} from '../../js/reports/ListCsv';
import {csv} from './Sheets';

export async function openLines(lab, type, ...lines) {
  lab.device.files.queuePick({name: 'list.csv', mime: 'text/csv', bytes: csv(...lines)});
  return lab.imports.open(type, await lab.device.files.pick({}));
}

/** The preview of some lines, with any `more` of the mapping. */
export const previewLines = async (lab, type, lines, more) =>
  lab.imports.preview({...(await openLines(lab, type, ...lines)).mapping, ...more});

export const commit = (lab, preview, options) => lab.imports.commit(preview, {fileName: 'list.csv', ...options});

export const importLines = async (lab, ...file) => commit(lab, await previewLines(lab, ...file));

/** The preview once all its open names have this answer. */
export const answering = (lab, {mapping, questions}, answer) =>
  lab.imports.preview(
    withAnswer(
      mapping,
      questions.filter((question) => !question.answer),
      answer,
    ),
  );

export const reasonsIn = ({rejected}) =>
  Object.fromEntries(rejected.map(({number, reasons}) => [number, reasons.join(' ')]));

export const valuesOf = async (lab, of) => (await lab.records.find({of, oldestFirst: true})).map(({values}) => values);

let exported = 0;

/** The text of a list's CSV export. */
export async function exportOf(lab, of) {
  const path = `cache/list-${++exported}.csv`;
  await writeListCsv(lab, {of, asListed: true}, path);
  return strFromU8(await lab.device.files.read(path, 0, await lab.device.files.size(path)));
}
