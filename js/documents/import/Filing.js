import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {assess} from '../../records/writing/Assess';
import {RuleError} from '../../utilities/Errors';
import {sum} from '../../utilities/Lists';
import {versionsOf} from '../DocumentQueries';
import {copyFiles, setFiles} from '../DocumentRules';
import {sign} from '../Signing';
import {matchFiles} from './FileMatches';

/**
 * The documents to add from their files alone. `as` is `inForce`, `drafts` or `none`, and `docType` serves where a code
 * does not tell. A file whose name has no version cannot be in force.
 */
export function newDocumentsOf({unlisted}, {as, publishedOn, docType}) {
  const standingOf = ({version}) => (as === 'inForce' && version ? {approvedOutside: true, publishedOn} : {});
  return as === 'none' || !as
    ? []
    : unlisted.map((one) => ({...one, docType: one.docType ?? docType, ...standingOf(one)}));
}

async function fileUnder(scope, document, files) {
  const [version] = await versionsOf(scope, document.id);
  await setFiles(scope, document, files);
  await copyFiles(scope, document, version);
}

/** Gives picked files to their documents, as one import that can be undone. */
export async function addFiles(scope, files, choices = {}) {
  const matches = await matchFiles(scope, files);
  const inputs = newDocumentsOf(matches, choices);
  const added = sum([
    ...matches.matched.map((one) => one.files.length),
    ...inputs.map((one) => one.attachments.length),
  ]);
  const batch = await scope.add('import_batch', {
    fileName: t('import.files.count', {count: files.length}),
    importType: 'document',
    added,
    rejected: files.length - added,
  });
  for (const match of matches.matched) {
    await fileUnder(scope, match.document, match.files);
  }
  await scope.addAssessed('document', await assess(scope, typeOf('document'), inputs), {batchId: batch.id, inputs});
  return scope.amend(batch.id, {filedUnder: matches.matched.map(({document}) => document.id).join(' ')});
}

async function requireUnsigned(scope, {id, values}) {
  const versions = await versionsOf(scope, id);
  const isAsImported = versions.length === 1 && (values.approvedOutside ? 'published' : 'draft') === values.state;
  const signatures = {of: ['document_read', 'document_review'], linkedTo: versions[0].id, withoutLinks: true};
  if (!isAsImported || (await scope.records.latest(signatures))) {
    throw new RuleError('import.files.signedSince', {code: values.code});
  }
}

/** Undoes an import of documents or of their files, unless one of them has been signed for since. */
export async function takeBack(scope, added, reason, batch) {
  const filed = await scope.records.getMany(batch.values.filedUnder?.split(' ') ?? [], {withoutLinks: true});
  for (const document of [...filed, ...added]) {
    await requireUnsigned(scope, document);
  }
  for (const document of filed) {
    await fileUnder(scope, document, []);
  }
  for (const {id, values} of added) {
    await sign(scope, values.state === 'draft' ? 'discard' : 'retract', id, reason);
  }
}
