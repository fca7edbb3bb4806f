import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {assess} from '../records/writing/Assess';
import {RuleError} from '../utilities/Errors';
import {chunksOf} from '../utilities/Lists';
import {shareCsv} from '../utilities/Sharing';
import {basisOf, previewImport, withoutRepeats} from './Preview';
import {checkSize} from './reader/Limits';
import {proposeMapping} from './reader/Mapping';
import {checkStart, openSheets} from './reader/SheetFile';
import {rejectedRows, templateRows} from './SharedSheets';
import {limitsByPlace, TARGETS} from './Targets';

const READ_BYTES = 1024 * 1024;
const RECORDS_PER_STEP = 1000;
const IMPORTS_LISTED = 50;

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

/** The preview's entries. Those that gain a note are checked again, and so are all if the lab has changed since. */
async function finalEntries(scope, target, {entries, excursions, basis}, notes) {
  const hasChanged = basis !== (await basisOf(scope));
  if (hasChanged && (await withoutRepeats(scope, target, entries)).length < entries.length) {
    throw new RuleError('import.refused.recordedSince');
  }
  const noted = new Map(
    excursions.flatMap((excursion, index) => excursion.entries.map((entry) => [entry, notes[index] ?? excursion.note])),
  );
  const inputOf = (entry) =>
    noted.has(entry) && !entry.input.correctiveNote ? {...entry.input, correctiveNote: noted.get(entry)} : entry.input;
  const stale = hasChanged ? entries : [...noted.keys()];
  const checks = await assess(scope, typeOf(target.recordType), stale.map(inputOf));
  const fresh = new Map(stale.map((entry, index) => [entry, checks[index]]));
  return entries.map((entry) => fresh.get(entry) ?? entry);
}

async function commit(scope, preview, {fileName, notes = [], onProgress}) {
  const {mapping, rows, rejected} = preview;
  const target = TARGETS[mapping.type];
  const entries = await finalEntries(scope, target, preview, notes);
  const batch = await scope.add('import_batch', {
    fileName,
    importType: mapping.type,
    added: rows.length - rejected.length,
    rejected: rejected.length,
  });
  const steps = chunksOf(entries, RECORDS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    await scope.addAssessed(target.recordType, step, {batchId: batch.id});
    onProgress?.((index + 1) / steps.length);
  }
  return batch;
}

async function undo(scope, batch, reason) {
  const records = await scope.records.find({
    of: TARGETS[batch.values.importType].recordType,
    batchId: batch.id,
    withoutLinks: true,
  });
  await scope.removeMany(
    records.map(({id}) => id),
    reason,
  );
  await scope.amend(batch.id, {undoReason: reason.trim()});
}

/** `lab.imports` */
export function createImports(lab) {
  return {
    /** A picked file's `sheets`, and the `mapping` proposed for them. */
    async open(type, {path}) {
      const sheets = openSheets(await readWhole(lab.device, path), type);
      return {sheets, mapping: proposeMapping(sheets, type)};
    },

    /** The places that have limits, as `{name, limits}`. */
    places: async () =>
      [...(await limitsByPlace(lab)).values()].map((limits) => ({name: limits.at(-1).values.location, limits})),

    /** For readings with no location column, the mapping also names their `place`. */
    preview: (mapping) => previewImport(lab, mapping),

    /** Adds a preview's records in one transaction. `notes` has the corrective note of each of its excursions. */
    commit: (preview, options) => lab.write((scope) => commit(scope, preview, options)),

    undo: (batch, reason) => lab.write((scope) => undo(scope, batch, reason)),
    recent: () => lab.records.find({of: 'import_batch', limit: IMPORTS_LISTED}),
    shareTemplate: (type) =>
      shareCsv(lab.device, t('import.templateName', {type: t(`import.types.${type}.title`)}), templateRows(type)),
    shareRejected: (preview, fileName) =>
      shareCsv(
        lab.device,
        t('import.rejectedSheet.name', {file: fileName.replace(/\.\w+$/, '')}),
        rejectedRows(preview),
      ),
  };
}
