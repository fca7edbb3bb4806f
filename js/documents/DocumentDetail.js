import {selectAttachments} from '../records/attachments/AttachmentQueries';
import {textOf} from '../records/definitions/Describe';
import {selectOperators} from '../records/operators/OperatorQueries';
import {versionsOf} from './DocumentQueries';
import {isOpen, standingVersion} from './Versions';

/** `[{operator, readAt, signature}]`: the active operators who have yet to read a version in force, then all who have read it. */
async function readersOf(scope, version) {
  const reads = await scope.records.find({of: 'document_read', linkedTo: version.id});
  const expected = version.values.state === 'published' ? await selectOperators(scope) : [];
  const unread = expected.filter(({id, active}) => active && !reads.some((read) => read.operatorId === id));
  return [
    ...unread.map((operator) => ({operator})),
    ...reads.map((read) => ({
      operator: read.links.reader,
      readAt: read.occurredAt,
      signature: textOf(read, 'operatorId'),
    })),
  ];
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
  return {
    document,
    versions,
    version,
    files,
    keptFiles: files.filter((file) => filesInForce.some(({path}) => path === file.path)),
    readers: await readersOf(scope, version),
    reviews: await scope.records.find({of: 'document_review', linkedTo: version.id}),
  };
}
