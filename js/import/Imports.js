import {t} from '../locale/Locale';
import {whileAwake} from '../utilities/Jobs';
import {shareCsv} from '../utilities/Sharing';
import {commitImport, typesAddedBy, undoImport} from './Batches';
import {canImport, collectImporters, importTitleOf} from './Importers';
import {forgetNames, recallLayout, rememberLayout} from './Layouts';
import {previewImport} from './Preview';
import {checkSize} from './reader/Limits';
import {obstacleIn} from './reader/Mapping';
import {proposeMapping} from './reader/Proposal';
import {checkStart, openSheets} from './reader/SheetFile';
import {rejectedRows, templateRows} from './SharedSheets';

const READ_BYTES = 1024 * 1024;

async function readWhole({files}, path) {
  const size = await files.size(path);
  checkSize(size);
  const bytes = new Uint8Array(size);
  for (let position = 0; position < size; position += READ_BYTES) {
    bytes.set(await files.read(path, position, READ_BYTES), position);
    if (position === 0 && size > READ_BYTES) {
      checkStart(bytes.subarray(0, READ_BYTES));
    }
  }
  return bytes;
}

/** `lab.imports`. Where a function takes a `type`, a format of one's own will do too: it is read, and adds no records. */
export function createImports(lab, features) {
  const importerOf = collectImporters(features);
  const formatFor = (type) => (typeof type === 'string' ? importerOf(type) : type);

  async function map(type, sheets, fileName = '') {
    const format = formatFor(type);
    const earlier = await lab.read(async (scope) => {
      const recalled = await recallLayout(scope, sheets, format);
      return recalled && format.reconsider ? format.reconsider(scope, recalled, fileName) : recalled;
    });
    const mapping = earlier ?? proposeMapping(sheets, format);
    const {rows, otherKinds} = mapping.table;
    const onlyKind = rows.length === 0 && (otherKinds?.find(({id}) => canImport(id)) ?? otherKinds?.[0]);
    const isRemembered = Boolean(earlier) && !Object.values(earlier.given).includes(null);
    return onlyKind ? map(onlyKind.id, sheets, fileName) : {sheets, mapping, isRemembered};
  }

  return {
    importerOf,

    /**
     * A picked file's `sheets` and their `mapping`, which `isRemembered` if an earlier file's answers all hold. The
     * picker's copy is removed, since it may hold patients.
     */
    async open(type, {path, name}) {
      const bytes = await readWhole(lab.device, path).finally(() => lab.device.files.remove(path));
      return map(type, openSheets(bytes, formatFor(type)), name);
    },
    map,

    /** What keeps a mapping from being previewed, as `{key, params}`. */
    obstacleIn: async (mapping) =>
      (await lab.read((scope) => mapping.format.mappingObstacle?.(scope, mapping))) ?? obstacleIn(mapping),
    remember: (mapping) => lab.write((scope) => rememberLayout(scope, mapping), {quiet: true}),
    /** Forgets what an earlier import was told about these private names. */
    forget: ({format}, questions) =>
      lab.write((scope) => forgetNames(scope, format, (id) => questions.some((one) => one.id === id)), {quiet: true}),
    preview: (mapping) => whileAwake(lab.device, () => previewImport(lab, mapping)),

    /** Adds a preview's records in one transaction. `options` has the `fileName`, and what was typed in the preview. */
    commit: (preview, options) =>
      whileAwake(lab.device, () => lab.write((scope) => commitImport(scope, preview, options))),

    undo: (batch, reason) =>
      lab.write((scope) => undoImport(scope, typesAddedBy(batch).map(importerOf), batch.id, reason)),
    recent: () => lab.records.find({of: 'import_batch'}),
    shareTemplate: (type, title = importTitleOf(importerOf(type).type)) =>
      shareCsv(lab.device, t('import.templateName', {type: title}), templateRows(formatFor(type))),
    shareRejected: (preview, fileName) =>
      shareCsv(
        lab.device,
        t('import.rejectedSheet.name', {file: fileName.replace(/\.\w+$/, '')}),
        rejectedRows(preview),
      ),
  };
}
