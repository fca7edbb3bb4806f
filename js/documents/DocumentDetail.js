import {selectAttachments} from '../records/attachments/AttachmentQueries';
import {textOf} from '../records/definitions/Describe';
import {selectAudit} from '../records/history/AuditQueries';
import {describeEntries} from '../records/history/Entries';
import {byName} from '../utilities/Lists';
import {versionsOf} from './DocumentQueries';
import {readReadingLists} from './reading/ReadingLists';
import {readingOf} from './reading/Unread';
import {isOpen, standingVersion} from './Versions';

/** `[{operator, readAt, paper, signature}]`: those on the list who have yet to read a version in force, then all who have. */
async function readersOf(scope, version, list) {
  const reads = await scope.records.find({of: 'document_read', linkedTo: version.id});
  const haveRead = new Set(reads.map(({values}) => values.reader));
  const expected = version.values.state === 'published' ? list.operators : [];
  return [
    ...expected.filter(({id}) => !haveRead.has(id)).map((operator) => ({operator})),
    ...reads.map((read) => ({
      ...readingOf(read),
      operator: read.links.reader,
      signature: textOf(read, read.values.paper ? 'reader' : 'operatorId'),
    })),
  ];
}

async function readingListOf(scope, document) {
  const list = (await readReadingLists(scope))(document);
  const sections = list.kind === 'sections' ? await scope.records.getMany(list.ids, {withoutLinks: true}) : [];
  return {...list, sectionNames: sections.map(({values}) => values.name).sort(byName)};
}

/** Everything about one version, given its id, a signature's or its document's. Null once it has been deleted. */
export async function documentDetail(scope, id) {
  const record = await scope.records.get(id);
  if (!record) {
    return null;
  }
  const named = record.links.version ?? record;
  const document = named.links.document ?? named;
  const versions = await versionsOf(scope, document.id);
  const version = versions.find((one) => one.id === named.id) ?? standingVersion(versions);
  const files = await selectAttachments(scope, version.id);
  const filesInForce = isOpen(version) && version.values.isRevision ? await selectAttachments(scope, document.id) : [];
  const list = await readingListOf(scope, document);
  return {
    document,
    versions,
    version,
    files,
    keptFiles: files.filter((file) => filesInForce.some(({path}) => path === file.path)),
    list,
    readers: await readersOf(scope, version, list),
    reviews: await scope.records.find({of: 'document_review', linkedTo: version.id}),
  };
}

/** A version's audit entries, with the changes of readers, which belong to its document. */
export async function versionHistory(scope, {id, values}) {
  const rows = await selectAudit(scope, {entityId: [id, values.document]});
  return describeEntries(
    scope,
    rows.filter(({entityId, diff}) => entityId === id || diff.readers || diff.namedReaders),
  );
}
