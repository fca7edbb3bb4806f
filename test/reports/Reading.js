import {posix} from 'node:path';
import {strFromU8, unzipSync} from 'fflate';
import {read, utils} from 'xlsx';

// How the person who receives an export reads it.

export const HOSTILE = '<script>alert(1)</script> 冰箱二号';

/** A CSV file's rows, each keyed by its headings. */
export function csvRows(bytes) {
  const {Sheets} = read(strFromU8(bytes), {type: 'string', raw: true, FS: ','});
  return utils.sheet_to_json(Sheets.Sheet1, {defval: ''});
}

const NAMED = {lt: '<', gt: '>', amp: '&', quot: '"'};

const unescaped = (html) =>
  html.replace(/&(?:#(\w+)|(\w+));/g, (_, code, name) => NAMED[name] ?? String.fromCodePoint(Number(`0${code}`)));

export const wordsOf = (html) =>
  unescaped(html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' '))
    .replace(/\s+/g, ' ')
    .trim();

/** The words in each row of a page's tables, without their headings. */
export const tableRows = (html) => (html.match(/<tr><td>.*?<\/tr>/gs) ?? []).map(wordsOf);

/** Unzips a pack and follows every link from its index. */
export function openPack(bytes) {
  const entries = unzipSync(bytes);
  const page = (name) => strFromU8(entries[name]);
  const linksOn = (name) =>
    [...page(name).matchAll(/<a href="(.*?)">(.*?)<\/a>/gs)].map(([, href, caption]) => ({
      caption: wordsOf(caption),
      target: posix.relative('/pack', decodeURIComponent(new URL(unescaped(href), `file:///pack/${name}`).pathname)),
    }));

  const reached = new Set(['index.html']);
  const pages = [];
  for (const name of reached) {
    if (entries[name] && !name.startsWith('files/')) {
      pages.push(name);
      linksOn(name).forEach(({target}) => reached.add(target));
    }
  }
  return {
    entries,
    page,
    pages,
    linksOn,
    follow: (name, caption) => linksOn(name).find((link) => link.caption === caption)?.target,
    broken: [...reached].filter((name) => !entries[name]),
    unreachable: Object.keys(entries).filter((name) => !reached.has(name)),
    everything: Object.entries(entries)
      .map(([name, content]) => name + unescaped(strFromU8(content)))
      .join(),
  };
}
