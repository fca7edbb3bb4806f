export const MIN_CHARACTERS = 10;

/** One spelling for all keyboards: an iPhone can curl quotes and join hyphens, but not while the text is hidden. */
export const plainForm = (passphrase) =>
  passphrase.normalize('NFKC').replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"').replace(/—/g, '--');

/** The problems, by field, of a new passphrase and its repetition. An accented letter counts once, however typed. */
export function passphraseProblems({passphrase, repeated}) {
  if (Array.from(passphrase.normalize('NFC')).length < MIN_CHARACTERS) {
    return {passphrase: {key: 'backup.errors.tooShort', params: {count: MIN_CHARACTERS}}};
  }
  return plainForm(passphrase) === plainForm(repeated) ? {} : {repeated: {key: 'backup.errors.differs'}};
}
