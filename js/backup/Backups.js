import {attachmentFolder} from '../records/attachments/AttachmentQueries';
import {dayOf, daysBetween} from '../utilities/Dates';
import {refuseProblems} from '../utilities/Errors';
import {discard, inTurn} from '../utilities/Jobs';
import {shareFile} from '../utilities/Sharing';
import {firstChangeAfter, readLastBackup, summarise, writeLastBackup} from './BackupQueries';
import {makeBackup} from './MakeBackup';
import {passphraseProblems} from './Passphrase';
import {rescueFromBackup} from './Rescue';
import {restoreBackup} from './Restore';
import {checkBackup, openBackup} from './Staging';
import {listUnreadable, sealUnreadable} from './Unreadable';

const MIME = 'application/octet-stream';
const DAYS_BEFORE_ASKING = 7;

async function backupStatus(scope) {
  const last = await readLastBackup(scope);
  const firstChange = await firstChangeAfter(scope, last?.auditSeq ?? 0);
  const changedSince = firstChange && dayOf(firstChange);
  return {
    ageInDays: last && Math.max(0, daysBetween(dayOf(last.createdAt), scope.today)),
    changedSince,
    isDue: Boolean(changedSince) && daysBetween(changedSince, scope.today) >= DAYS_BEFORE_ASKING,
  };
}

/** What can be done with a backup when no lab is open. A `source` is a picked file's `{path, passphrase}`. */
export const createRescue = (device) => ({
  pick: () => device.files.pick({}),
  forget: ({path}) => inTurn(device, () => discard(device.files, path)),
  manifestOf: async (source) => (await openBackup(device, source)).manifest,
  restore: (source, job) => inTurn(device, () => rescueFromBackup(device, source, job)),

  async sealUnreadable(database, typed, job) {
    refuseProblems(passphraseProblems(typed));
    return inTurn(device, () => sealUnreadable(device, database, typed.passphrase, job));
  },

  saveFile: ({path}) => device.sharer.save(path, MIME),

  /** The phone cannot say whether it arrived, so a shared backup counts only after `markKept`. */
  share: ({path}) => shareFile(device, path, MIME),
});

/** `lab.backups` */
export function createBackups(lab) {
  const {device} = lab;
  const markKept = ({manifest, auditSeq}) => lab.write((scope) => writeLastBackup(scope, manifest.createdAt, auditSeq));
  const rescue = createRescue(device);
  return {
    ...rescue,
    unreadable: () => listUnreadable(device.files),
    sealUnreadable: async ({path}, typed, job) =>
      rescue.sealUnreadable({path, folderInUse: await lab.read(attachmentFolder)}, typed, job),
    status: () => lab.read(backupStatus),
    summary: () => lab.read(summarise),
    check: (source, job) => inTurn(device, () => checkBackup(device, source, job)),

    async restore(source, job) {
      const isFirstRun = !lab.store.getState().operator;
      await inTurn(device, () => restoreBackup(lab, source, job));
      if (isFirstRun) {
        await Promise.allSettled([device.notifier.requestPermission()]);
        await lab.refresh();
      }
    },

    async make(typed, job) {
      refuseProblems(passphraseProblems(typed));
      return inTurn(device, () => makeBackup(lab, typed.passphrase, job));
    },

    async save(backup) {
      const isSaved = await rescue.saveFile(backup);
      if (isSaved) {
        await markKept(backup);
      }
      return isSaved;
    },

    markKept,
  };
}
