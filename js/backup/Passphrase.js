export const MIN_CHARACTERS = 10;

/** The problems, by field, of a new passphrase and its repetition. An accented letter counts once, however typed. */
export function passphraseProblems({passphrase, repeated}) {
  if (Array.from(passphrase.normalize('NFC')).length < MIN_CHARACTERS) {
    return {passphrase: {key: 'backup.errors.tooShort', params: {count: MIN_CHARACTERS}}};
  }
  return passphrase.normalize('NFKC') === repeated.normalize('NFKC') ? {} : {repeated: {key: 'backup.errors.differs'}};
}
