/** Text with case and accents removed, for searching. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The form in which two names count as the same: case and outer spaces are ignored. */
export const sameNameKey = (text) => text.normalize('NFKC').trim().toLowerCase();

/** The filled parts on one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Whether the text holds every word of the query. */
export function matchesQuery(text, query) {
  const folded = fold(text);
  return fold(query)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}

const MAX_NAME_CHARACTERS = 60;

/** A file name made from users' text, which can neither leave its folder nor be misread as a URI. */
export function safeFileName(text, extension) {
  const name = text.replace(/[^ -\uffff]|[\s"#%*/:<>?\\|]/g, ' ').replace(/\.{2,}/g, ' ');
  const short = Array.from(name.replace(/ +/g, ' ')).slice(0, MAX_NAME_CHARACTERS).join('');
  return `${short.replace(/^[ .]+|[ .]+$/g, '') || '_'}.${extension}`;
}

/** Text on one line, cut with an ellipsis when it is longer than `most` characters. */
export function shorten(text, most) {
  const line = text.replace(/\s+/g, ' ');
  return line.length > most
    ? `${Array.from(line)
        .slice(0, most - 1)
        .join('')}…`
    : line;
}

const LONGEST_LIST = 70;

/** The different filled texts, on one short line. */
export const listOf = (texts) => shorten([...new Set(texts)].filter(Boolean).join(', '), LONGEST_LIST);
