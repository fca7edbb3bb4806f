import {inflateSync} from 'node:zlib';

// Reads only what Chromium writes: one content stream a page, and fonts named for their objects.

const codeOf = (hex) => parseInt(hex, 16);

function readCharacterMap(text) {
  const characters = new Map();
  for (const [, glyph, codes] of text.split('endcodespacerange')[1].matchAll(/^<(\w+)> <(\w+)>$/gm)) {
    characters.set(codeOf(glyph), String.fromCharCode(...codes.match(/..../g).map(codeOf)));
  }
  for (const [, ...range] of text.matchAll(/^<(\w+)> <(\w+)> <(\w+)>$/gm)) {
    const [first, last, code] = range.map(codeOf);
    for (let glyph = first; glyph <= last; glyph++) {
      characters.set(glyph, String.fromCharCode(code + glyph - first));
    }
  }
  return characters;
}

function pageTexts(pdf) {
  const source = pdf.toString('latin1');
  const objects = new Map([...source.matchAll(/(\d+) 0 obj(.*?)endobj/gs)].map(([, id, body]) => [id, body]));
  function streamAt(object, key) {
    const body = objects.get(new RegExp(`/${key} (\\d+)`).exec(object)[1]);
    return inflateSync(Buffer.from(/stream\n(.*)\nendstream/s.exec(body)[1], 'latin1')).toString('latin1');
  }
  function textOfRun(run) {
    const font = objects.get(/^\d+/.exec(run)[0]);
    const characters = readCharacterMap(streamAt(font, 'ToUnicode'));
    const hex = [...run.matchAll(/<(\w+)> Tj/g)].map(([, glyphs]) => glyphs).join('');
    return hex.replace(font.includes('/Type3') ? /../g : /..../g, (glyph) => characters.get(codeOf(glyph)) ?? '');
  }
  return [...objects.values()]
    .filter((object) => /\/Type \/Page\b/.test(object))
    .map((page) =>
      streamAt(page, 'Contents')
        .split(/\/F(?=\d+ )/)
        .slice(1)
        .map(textOfRun)
        .join(''),
    );
}

/** Has Chromium print the report in a tab, and gives the text on each page of the PDF that it leaves at `path`. */
export async function printedPages(tab, path) {
  // The tab itself is busy with its print dialog.
  const copy = await tab.context().newPage();
  await copy.setContent(await tab.content());
  const pdf = await copy.pdf({path, preferCSSPageSize: true});
  await Promise.all([copy.close(), tab.close()]);
  return pageTexts(pdf);
}
