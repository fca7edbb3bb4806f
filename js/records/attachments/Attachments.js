import {formatBytes} from '../../locale/Formats';
import {RuleError} from '../../utilities/Errors';
import {viewFile} from '../../utilities/Sharing';
import {isInDraft} from '../Drafts';
import {attachmentFolder, insertAttachment, isStoredFile, markRemoved, selectAttachments} from './AttachmentQueries';

// A picked file waits here until its form is saved, so that it outlives the app being killed.
const WAITING = 'data/waiting';
export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;

const nameIn = (path) => path.slice(path.lastIndexOf('/') + 1);

async function requireFile(files, {path, name}) {
  if ((await files.size(path)) === null) {
    throw new RuleError('errors.attachmentMissing', {name});
  }
}

async function removeUnlessStored(scope, localPath) {
  if (!(await isStoredFile(scope, localPath))) {
    await scope.device.files.remove(`${await attachmentFolder(scope)}/${localPath}`);
  }
}

async function storeFile(scope, ownerId, file) {
  const {files} = scope.device;
  const localPath = nameIn(file.path);
  // A stored file never changes or goes, so records can share one.
  if (!(await isStoredFile(scope, localPath))) {
    const target = `${await attachmentFolder(scope)}/${localPath}`;
    await requireFile(files, file);
    scope.onFailure(() => removeUnlessStored(scope, localPath));
    // An earlier try may have failed to clear away its copy.
    await files.remove(target);
    await files.copy(file.path, target);
    scope.onCommit(() => files.remove(file.path));
  }
  await insertAttachment(scope, ownerId, file, localPath);
}

/** Makes `wanted` the record's attachments. Gives the change for the audit row, if there is one. */
export async function storeAttachments(scope, ownerId, wanted) {
  const current = await selectAttachments(scope, ownerId);
  const missingFrom = (list) => (file) => !list.some(({id}) => id === file.id);
  const [added, removed] = [wanted.filter(missingFrom(current)), current.filter(missingFrom(wanted))];
  for (const file of added) {
    await storeFile(scope, ownerId, file);
  }
  for (const {id} of removed) {
    await markRemoved(scope, id);
  }
  const names = [current, wanted].map((list) => list.map((file) => file.name));
  return added.length + removed.length > 0 ? {attachments: names} : undefined;
}

/** Clears what a killed app left behind: copies that were never committed, and waiting files with no draft. */
export async function sweepFiles(scope) {
  const {files} = scope.device;
  for (const name of await files.list(WAITING)) {
    await removeUnlessStored(scope, name);
    if (!(await isInDraft(scope, name))) {
      await files.remove(`${WAITING}/${name}`);
    }
  }
}

/** `lab.attachments` */
export function createAttachments(lab) {
  const {camera, files} = lab.device;
  const sources = {
    camera: () => camera.takePhoto(),
    photos: () => camera.pickPhoto(),
    files: () => files.pick({}),
    imageFiles: () => files.pick({imagesOnly: true}),
  };
  return {
    of: (recordId) =>
      lab.read(async (scope) => {
        const record = await scope.records.get(recordId, {deleted: true, withoutLinks: true});
        return record && !record.withheld ? selectAttachments(scope, recordId) : [];
      }),

    /** Asks for a file from one of the `sources`. Gives an entry for an input's `attachments`, or null. */
    async pick(source) {
      const picked = await sources[source]();
      if (!picked) {
        return null;
      }
      if (picked.size > MAX_ATTACHMENT_BYTES) {
        await files.remove(picked.path);
        throw new RuleError('errors.attachmentTooLarge', {name: picked.name, limit: formatBytes(MAX_ATTACHMENT_BYTES)});
      }
      const path = `${WAITING}/${nameIn(picked.path)}`;
      await files.move(picked.path, path);
      return {...picked, path};
    },

    async imageUri(attachment) {
      await requireFile(files, attachment);
      return files.imageUri(attachment.path);
    },

    async view(attachment) {
      await requireFile(files, attachment);
      await viewFile(lab.device, attachment);
    },
  };
}
