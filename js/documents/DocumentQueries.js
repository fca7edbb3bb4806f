import {typeOf} from '../records/definitions/Definitions';
import {keyOf} from '../records/definitions/Values';
import {selectOperators} from '../records/operators/OperatorQueries';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {highestFirst} from './Versions';

const READ = typeOf('document_read');

const readKey = (version, reader) => keyOf(READ, READ.unique, {version: version.id, reader});

/** A document's versions, highest first. */
export const versionsOf = async ({records}, documentId) =>
  (await records.find({of: 'document_version', linkedTo: documentId})).sort(highestFirst);

// Acknowledgements are looked up by their unique keys, so those of earlier versions are never touched.
async function currentReading(scope, operatorIds) {
  const versions = await scope.records.find({of: 'document_version', state: 'published', withoutLinks: true});
  const keys = versions.flatMap((version) => operatorIds.map((id) => readKey(version, id)));
  return {versions, readIds: await holdersOfKeys(scope, READ.id, keys)};
}

/** `[{version, operators}]`: each version in force that some active operator, or the given one, has not read. */
export async function unreadVersions(scope, operatorId) {
  const staff = (await selectOperators(scope)).filter(({id, active}) => active && id === (operatorId ?? id));
  const ids = staff.map(({id}) => id);
  const {versions, readIds} = await currentReading(scope, ids);
  const unread = versions
    .map((version) => ({version, operators: staff.filter(({id}) => !readIds.has(readKey(version, id)))}))
    .filter(({operators}) => operators.length > 0);
  await scope.records.link(unread.map(({version}) => version));
  return unread;
}

/** `[{version, readAt}]`: the versions in force that an operator has read, the latest read first. */
export async function documentsReadBy(scope, operatorId) {
  const {readIds} = await currentReading(scope, [operatorId]);
  const reads = await scope.records.getMany([...readIds.values()]);
  return reads
    .sort((one, other) => other.seq - one.seq)
    .map((read) => ({version: read.links.version, readAt: read.occurredAt}));
}
