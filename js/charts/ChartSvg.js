import Mustache from 'mustache';
import {layOutChart, traceLook} from './ChartLayout';

const attributeOf = ([name, value]) => ` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${Mustache.escape(value)}"`;

const elementOf = ({tag, text = '', ...attributes}) =>
  `<${tag}${Object.entries(attributes).map(attributeOf).join('')}>${Mustache.escape(text)}</${tag}>`;

/** The drawing that `Chart` shows, as markup for a printed report. It scales to the width of the page. */
export function chartToSvg({width = 680, height = 280, ...spec}) {
  const elements = layOutChart({...spec, width, height})
    .map(elementOf)
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="100%" font-family="sans-serif">${elements}</svg>`;
}

/** A piece of a trace's line, for a printed chart's key. */
export function traceToSvg(trace) {
  const line = elementOf({
    tag: 'line',
    x2: 64,
    y1: 4,
    y2: 4,
    strokeWidth: 2,
    strokeLinecap: 'round',
    ...traceLook(trace),
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="8">${line}</svg>`;
}
