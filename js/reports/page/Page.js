import Mustache from 'mustache';
import {formatInstant, formatPeriod} from '../../locale/Formats';
import {i18n, t} from '../../locale/Locale';
import {shorten} from '../../utilities/Text';
import {STYLE} from './Style';

// Mustache looks a missing name up in the enclosing section, so no two levels here share a name.
const LINK = '<a href="{{href}}"><bdi>{{caption}}</bdi></a>';

const CELL = [
  '{{#text}}<bdi>{{.}}</bdi> {{/text}}',
  '{{#chip}}<mark class="{{tone}}">{{label}}</mark>{{/chip}}',
  '{{#bar}}<b class="bar" style="width:{{.}}%"></b>{{/bar}}',
  '{{#pairs}}<span><i>{{label}}:</i> <bdi>{{value}}</bdi></span> {{/pairs}}',
  `{{#links}}${LINK}{{/links}}`,
  '{{#asides}}{{#.}}<small><bdi>{{.}}</bdi></small>{{/.}}{{/asides}}',
].join('');

const INNER_TABLE = `<table><caption>{{tableTitle}}</caption>
<thead><tr>{{#headings}}<th>{{.}}</th>{{/headings}}</tr></thead>
<tbody>{{#innerRows}}<tr>{{#.}}<td>${CELL}</td>{{/.}}</tr>{{/innerRows}}</tbody></table>`;

const NAVIGATION = `{{#ways.length}}<nav>{{#ways}}${LINK} {{/ways}}</nav>{{/ways.length}}`;

const TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>{{{style}}} @page{@bottom-left{content:"{{runningTitle}}";font:8pt sans-serif} }</style>
</head>
<body>
<header>
<p class="department"><bdi>{{department}}</bdi></p>
<h1><bdi>{{title}}</bdi></h1>
{{#lines}}<p><bdi>{{.}}</bdi></p>{{/lines}}
</header>
<main>
${NAVIGATION}
{{#blocks}}
<section{{#startsPage}} class="page"{{/startsPage}}{{#isGrid}} class="grid"{{/isGrid}}>
{{#heading}}<h2>{{.}}</h2>{{/heading}}
{{#subheading}}<h3>{{.}}</h3>{{/subheading}}
{{{svg}}}
{{#facts.length}}<dl>{{#facts}}<div><dt>{{label}}</dt><dd><bdi>{{value}}</bdi></dd></div>{{/facts}}</dl>{{/facts.length}}
{{#notes}}{{#.}}<p>{{.}}</p>{{/.}}{{/notes}}
{{#figures}}<figure><img src="data:{{mime}};base64,{{{base64}}}" alt=""><figcaption><bdi>{{legend}}</bdi></figcaption></figure>{{/figures}}
{{#rows.length}}
<table>
<thead><tr>{{#columns}}<th style="width:{{width}}%">{{label}}</th>{{/columns}}</tr></thead>
<tbody>
{{#rows}}<tr>{{#.}}<td{{#span}} colspan="{{.}}"{{/span}}>${CELL}{{#inner}}${INNER_TABLE}{{/inner}}</td>{{/.}}</tr>
{{/rows}}
</tbody>
</table>
{{/rows.length}}
{{^rows}}{{#empty}}<p><i>{{.}}</i></p>{{/empty}}{{/rows}}
</section>
{{/blocks}}
${NAVIGATION}
</main>
<footer>{{disclaimer}}</footer>
</body>
</html>`;

const LONGEST_RUNNING_TITLE = 90;

const cssText = (text) => Array.from(text, (character) => `\\${character.codePointAt(0).toString(16)}`).join('');

/** A table's columns, from the percentage of the page that each takes: `{date: 20, record: 80}`. */
export const columnsOf = (widths) =>
  Object.entries(widths).map(([key, width]) => ({label: t(`reports.columns.${key}`), width}));

/**
 * The frame of every report. A block is any of `{heading, svg, facts, notes, columns, rows, empty}`, a row is a list
 * of cells, and a cell is any of `{text, chip, pairs, links, asides}`, or an `inner` table that may `span` columns.
 * A block can also have a `subheading`, be one that `startsPage`, or say that it `isGrid` of narrow cells, and a cell
 * can be a `bar` of so many percent. `ways` link to other pages. Only `svg` is markup.
 * A block's `figures` are pictures: `{mime, base64, legend}`.
 */
export function renderPage(lab, {title, subtitle, period, ways, blocks}) {
  const {settings, operator} = lab.store.getState();
  return Mustache.render(TEMPLATE, {
    language: i18n.language,
    style: STYLE,
    runningTitle: cssText(shorten(title, LONGEST_RUNNING_TITLE)),
    department: settings.department,
    title,
    lines: [
      subtitle,
      t('reports.period', {period: formatPeriod(period)}),
      t('reports.madeBy', {name: operator.name, when: formatInstant(lab.device.clock.now())}),
    ].filter(Boolean),
    ways,
    blocks,
    disclaimer: t('common.disclaimer'),
  });
}
