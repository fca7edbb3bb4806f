import {readVersion} from './Versions';

const EXTENSION = /\.[a-z][a-z\d]{1,4}$/i;
const COPY_MARK = /(?: ?\(\d\d?\)| - copy)+$/i;

// A lone "V" before a letter is too often part of a word to be taken for a version.
const NUMBERED = String.raw`(?:v|ver|version|rev|revision|issue|ed|edition)[\s._-]*\d+(?:\.\d+|_\d\d?(?![\d.-]))*[a-z]?`;
const LETTERED = String.raw`(?:(?:ver|version|revision|issue|edition)[\s._-]+|rev[\s._-]*)[a-z](?:\d|[_-]\d\d?)?`;
const VERSION = new RegExp(String.raw`(?:^(?!ed)|[\s(_-]+)(${NUMBERED}|${LETTERED})(?=$|[\s)_-])\)?`, 'i');

// "SOP 12" is a code and "HIV 1" is not, so a space joins a short number only to a word for a document, or before a dash.
const SPACED = String.raw`(?:[A-Z]{1,6} ){1,3}(?:\d{3,}|0\d|\d+(?=\.\d| [-–] ))|(?:[A-Z]{1,6} )?(?:SOP|QM|QP|WI) \d+`;
const JOINED = String.raw`(?:[A-Z]{1,6}[._-]){1,4}\d+|[A-Za-z]{1,6}(?:-[A-Za-z]{1,6}){0,3}-?\d+`;
const CODE = new RegExp(String.raw`^(?:${SPACED}|${JOINED})(?:[.-]\d+)*(?=$|[\s_-])`);

/** A file's name without its extension, nor the "(2)" of a second download. */
export const stemOf = (name) => name.replace(EXTENSION, '').replace(COPY_MARK, '').trim();

/** The code, title and version that a name such as "SOP-014 Sample receipt v3.pdf" gives. Any may be missing. */
export function readFileName(name) {
  const version = VERSION.exec(stemOf(name))?.[1];
  const rest = stemOf(name).replace(VERSION, '');
  const title = rest
    .replace(CODE, '')
    .replaceAll('_', ' ')
    .replace(/^[\s–-]+|[\s–-]+$/g, '');
  return {
    code: CODE.exec(rest)?.[0].toUpperCase().replaceAll('_', '-'),
    title: title ? title[0].toUpperCase() + title.slice(1) : undefined,
    version:
      version &&
      readVersion(
        version
          .replace(/(\d)_/g, '$1.')
          .replace(/[_-]/g, ' ')
          .replace(/ ([a-z]) (?=\d)/i, ' $1/'),
      ),
  };
}
