import {instantCell} from '../../import/reader/DateColumns';
import {timeFieldFor} from '../../import/reader/Formats';
import {cellsOf, mostly} from '../../import/reader/Grid';
import {isSpeltDate} from '../../import/reader/Proposal';
import {textCell, wordsOf} from '../../import/reader/ValueCells';
import {t} from '../../locale/Locale';
import {distinct} from '../../utilities/Lists';
import {humidityCell, PLACE, scaleNamedIn, temperatureCell} from './Measures';

// A row of a log can hold two readings, so its columns are not a reading's fields.
// Loggers pad their headings with serial numbers and channels, so theirs are matched by the words that they hold.

const NOT_A_READING =
  'dew|dewpt|dewpoint|alarm|limit|set|setpoint|target|range|bulb|heat index|batt|battery|units?|status|abs|absolute|co2|o2|level|signal|memory';
const ANOTHER_TIME = 'elapsed|duration|due|start|stop|(calibrat|expir|export|review|download|upload)[a-z]*';
const SOURCE = /^(equipment|device|sensor|logger|asset)[ _]?(name|id|no\.?)?$/i;

const whole = (...headings) => headings.map((heading) => new RegExp(`^(${heading})$`));
const holding = (words, unless) => new RegExp(`^(?!.*\\b(${unless})\\b).*(${words})`);
const timing = (...words) => words.map((word) => holding(word, ANOTHER_TIME));
const measuring = (...words) => words.map((word) => holding(word, `${NOT_A_READING}|min|minimum|max|maximum`));
const extreme = (key, label, words) => ({
  key,
  label,
  cell: temperatureCell,
  patterns: [
    holding(`\\b(${words})\\b`, `${NOT_A_READING}|rh|humidity|time|elapsed|interval|duration|allowed|acceptable`),
  ],
});
const text = (key, label, ...headings) => ({key, label, cell: textCell({}), patterns: whole(...headings)});

export const LOG_FIELDS = [
  {
    key: 'readAt',
    label: 'Date and time',
    cell: instantCell,
    required: true,
    patterns: timing('date ?(and )?time|time ?stamp|read at', '\\bdate\\b', '\\b(time|day)\\b'),
  },
  {
    ...timeFieldFor('readAt'),
    neverBlank: true,
    patterns: timing('\\b(time|hour)\\b', '^(a ?m (or )?p ?m|shift|session)$'),
  },
  {
    key: 'temperature',
    label: 'Temperature',
    cell: temperatureCell,
    patterns: measuring(
      '\\bc(elsius)?\\b.*temp|temp.*\\bc(elsius)?\\b',
      '\\btemp|celsius|thermocouple',
      'fahrenheit|\\b[cf]$',
      '^((current|actual)( reading)?|reading)$',
    ),
    suits: (heading) => !/^reading.*%/i.test(heading),
  },
  {key: 'humidity', label: 'Humidity', cell: humidityCell, patterns: measuring('\\bhum|\\br ?h\\b', '%')},
  extreme('minSeen', 'Minimum temperature', 'min|minimum|lowest'),
  extreme('maxSeen', 'Maximum temperature', 'max|maximum|highest'),
  {
    ...text('location', 'Location', 'location|place', 'room|area|fridge|freezer|storage unit', 'section|department'),
    neverBlank: true,
    suits: (heading) => !scaleNamedIn(heading),
    unknown: (place, {parameter}) => t(`import.problems.noLimit.${parameter}`, {place}),
  },
  text('correctiveNote', 'Corrective action', 'corrective( actions?| notes?)?( taken)?|actions?( taken)?'),
  text('note', 'Note', '(note|comment|remark)s?'),
];

/** A logger's dates are also known by sight, under any heading or none. */
function withDatesBySight(table, named) {
  const isFree = (index) => !Object.values(named).includes(index);
  const holdsClock = (index) => mostly(table, index, (cell) => cell.includes(':'));
  const isCandidate = (heading) => named.readAt === undefined || /^(time)?$/i.test(heading);
  const spelt = table.headings.findIndex(
    (heading, index) => isFree(index) && isCandidate(heading) && mostly(table, index, isSpeltDate),
  );
  // Serials, or days alone, say less than a column beside them that spells the time out.
  const saysMore = spelt >= 0 && (named.readAt === undefined || (holdsClock(spelt) && !holdsClock(named.readAt)));
  return saysMore ? {...named, readAt: spelt} : named;
}

/** Readings from several sensors would otherwise all go to the one place that is picked. */
function withPlacesBySight(table, named) {
  const source = table.headings.findIndex(
    (heading, index) => SOURCE.test(heading) && distinct(cellsOf(table, index)).length > 1,
  );
  return source < 0 || Object.values(named).includes(source) ? named : {location: source, ...named};
}

export const logColumnsBySight = (table, named) => withPlacesBySight(table, withDatesBySight(table, named));

const MEASURES = {
  humidity: /\bhum(idity)?\b|%? ?\brh\b|%/gi,
  minSeen: /\bmin(imum)?\b/gi,
  maxSeen: /\bmax(imum)?\b/gi,
  temperature: /\b(temp(erature)?|current|actual|reading)\b\.?|([°º˚\ufffd]|\bdeg) ?[cf]\b|[℃℉]|[([][cf][)\]]/gi,
};

/** "Fridge 1 (°C)" or "Store RH" as the place's name and what was measured there. */
export function splitPlaceHeading(heading) {
  const isPlace = PLACE.test(heading);
  const words = wordsOf(heading).replace(/^co2 (?=incubator)(?!.*%)/, '');
  const key = Object.keys(MEASURES).find((one) => heading.search(MEASURES[one]) >= 0) ?? 'temperature';
  const isOther = new RegExp(`\\b(${NOT_A_READING}|serial)\\b|^(no|nr|id|s n|row|day|week|)$`).test(words);
  const name = Object.values(MEASURES)
    .reduce((rest, measure) => rest.replace(measure, ' '), heading)
    .replace(/[([][\s,]*[)\]]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:]+|[\s,:–-]+$/g, '');
  const isHumidityExtreme = key === 'humidity' && /\b(min|max)/.test(words);
  return {name: isOther || isHumidityExtreme ? '' : name, key, isLikely: isPlace};
}
