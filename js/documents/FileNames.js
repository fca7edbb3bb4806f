import {readVersion} from './Versions';

const EXTENSION = /\.[a-z][a-z\d]{1,4}$/i;
const VERSION = /(?:^|[\s(-]+)((?:v|ver|version|rev|revision|issue)[\s.]*\d+(?:\.\d+)*)(?=$|[\s)-])\)?/i;
const CODE =
  /^(?:[A-Z]{1,6} (?:\d{3,}|0\d|\d+(?=\.\d))|[A-Za-z]{1,6}(?:-[A-Za-z]{1,6}){0,3}-?\d+)(?:[.-]\d+)*(?=$|[\s-])/;

/** The code, title and version that a name such as "SOP-014 Sample receipt v3.pdf" gives. Any may be missing. */
export function readFileName(name) {
  const words = name.replace(EXTENSION, '').replaceAll('_', ' ').trim();
  const version = VERSION.exec(words)?.[1];
  const rest = words.replace(VERSION, '');
  const title = rest.replace(CODE, '').replace(/^[\s–-]+|[\s–-]+$/g, '');
  return {
    code: CODE.exec(rest)?.[0].toUpperCase(),
    title: title ? title[0].toUpperCase() + title.slice(1) : undefined,
    version: version && readVersion(version),
  };
}
