import {tap, type} from './Steps';

const PASSPHRASE = 'correct horse battery';

export async function startBackup(page) {
  await type(page, 'Passphrase', PASSPHRASE);
  await type(page, 'Passphrase again', PASSPHRASE);
  await tap(page, 'Create backup');
}

export async function unlock(page, phone, file, {passphrase = PASSPHRASE, action = 'Open backup'} = {}) {
  await phone.chooseFile(file, () => tap(page, /^Choose (another )?file$/));
  await type(page, 'Passphrase', passphrase);
  await tap(page, action);
}
