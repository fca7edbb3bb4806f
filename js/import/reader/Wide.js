import {distinct, groupBy} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';
import {cellsOf, SAMPLE_CELLS} from './Grid';
import {BRACKETED, matchHeadings} from './HeadingWords';
import {describeColumn, withColumn} from './Mapping';
import {isBlankCell, tickIn} from './Rows';

// A wide sheet has a column for each fridge, level or test. A format's `wide` is `{across, cells, split}`: the field
// that the headings name, and the fields that their cells can fill, the usual one first. A subject whose headings need
// more knowledge gives `split(heading)`, which answers `{name, key, isLikely}`.

// A staff matrix also says who each person is, in numbers and dates that are no training.
const ABOUT_PERSON =
  /^((staff|employee|payroll|badge) ?)?(no|number|id|#)\.?$|^dob$|birth|^(start|hire|joining|leaving) date$|^(date )?(joined|started|hired)$/i;

function keyNamed({wide, fieldsByKey}, heading) {
  return Object.keys(matchHeadings([heading], {fields: wide.cells.map((key) => fieldsByKey[key])}))[0];
}

/** "Level 1 mean" or "SD L2" as `{name, key}`. A heading that names no field is all name. */
function splitHeading(format, heading) {
  const holdsDates = format.fieldsByKey[format.wide.cells[0]].cell.isDate;
  const words = (holdsDates ? heading : heading.replace(BRACKETED, ' ')).split(/[\s_]+/).filter(Boolean);
  // The 1 of "Level 1 SD" belongs to the level, although "1 SD" is a heading too.
  const keyOf = (some) => (some.some((word) => /^\d+$/.test(word)) ? undefined : keyNamed(format, some.join(' ')));
  const nameOf = (some) => some.join(' ').replace(/^[-–:, ]+|[-–:, ]+$/g, '');
  for (let count = Math.min(words.length, 3); count > 0; count--) {
    const [last, first] = [words.slice(-count), words.slice(0, count)].map(keyOf);
    if (last ?? first) {
      return {key: last ?? first, name: nameOf(last ? words.slice(0, -count) : words.slice(count))};
    }
  }
  return {name: nameOf(words)};
}

/** Where Mean and SD are repeated, the row above says whose each pair is. */
function nameAbove({titles, headings}, index) {
  const isRepeated = headings.filter((heading) => heading === headings[index]).length > 1;
  return (
    (isRepeated &&
      titles
        .at(-1)
        ?.cells.slice(0, index + 1)
        .findLast(Boolean)) ||
    ''
  );
}

function partAt({format, table}, index) {
  const heading = `${nameAbove(table, index)} ${table.headings[index]}`.trim();
  return {index, ...(format.wide.split?.(heading) ?? splitHeading(format, heading))};
}

const filledCells = (table, field, index, limit) =>
  cellsOf(table, index, limit).filter((text) => !isBlankCell(field, text));

/** Whether a column's cells could be values of a field, in whichever way the user may say that they are written. */
function couldHold({format, table}, key, index) {
  const field = format.fieldsByKey[key];
  const texts = filledCells(table, field, index, SAMPLE_CELLS);
  const column = describeColumn(table, field, index, texts);
  const isRead = (text) =>
    tickIn(field, text) !== undefined ||
    ['dmy', 'mdy'].some(
      (order) => !field.cell.read(text, {...column, spelling: column.spelling ?? order}, table).problem,
    );
  return texts.filter(isRead).length >= texts.length / 2;
}

/** The field that a matrix names in its corner, above the names of its rows. */
function cornerKeyOf(mapping) {
  const key = keyNamed(mapping.format, mapping.table.headings[0]);
  return key && !couldHold(mapping, key, 0) ? key : undefined;
}

const usualKeyOf = (mapping) => cornerKeyOf(mapping) ?? mapping.format.wide.cells[0];

/** Reads these columns as one for each name in their headings. */
export function withWideColumns(mapping, indexes) {
  const {format, table} = mapping;
  const usualKey = usualKeyOf(mapping);
  const parts = [...indexes].sort((a, b) => a - b).map((index) => partAt(mapping, index));
  const wide = [...groupBy(parts, ({key = usualKey}) => key)].flatMap(([key, ofKey]) => {
    const field = format.fieldsByKey[key];
    const texts = ofKey.flatMap(({index}) => filledCells(table, field, index));
    const hasOnlyTicks = texts.every((text) => tickIn(field, text) !== undefined);
    const different = distinct(texts);
    return ofKey.map(({index, name}) => ({
      ...describeColumn(table, field, index, different),
      name: name || table.headings[index],
      key,
      hasOnlyTicks,
    }));
  });
  const isKept = ([key, {index}]) => key !== format.wide.across && !indexes.includes(index);
  return {...mapping, wide, columns: Object.fromEntries(Object.entries(mapping.columns).filter(isKept))};
}

/** The columns that could each be for one name, as `{index, name, key, isLikely}`. */
export function wideCandidates(mapping) {
  const {format, table, columns} = mapping;
  const {across, cells} = format.wide;
  const usualKey = usualKeyOf(mapping);
  const taken = Object.keys(columns).flatMap((key) => ([across, ...cells].includes(key) ? [] : columns[key].index));
  const parts = table.headings
    .flatMap((heading, index) =>
      heading && !ABOUT_PERSON.test(heading) && !taken.includes(index) ? partAt(mapping, index) : [],
    )
    .filter(({index, name, key = usualKey}) => name && couldHold(mapping, key, index));
  // Beside "Level 1 mean", a heading such as "CV" is no level.
  const spelt = parts.filter(({key}) => key === usualKey).map(({name}) => name);
  return spelt.length > 0 ? parts.filter(({name, key}) => key || spelt.includes(name)) : parts;
}

/** The mapping as that of a wide sheet, if the sheet looks like one. */
export function proposeWide(mapping) {
  const {format, columns} = mapping;
  const {across, cells} = format.wide;
  const parts = wideCandidates(mapping);
  const indexes = parts.map(({index}) => index);
  const names = distinct(parts.filter(({isLikely = true}) => isLikely).map(({name}) => sameNameKey(name)));
  const cornerKey = cornerKeyOf(mapping);
  const hasOwnColumn = (key) => key !== cornerKey && columns[key] && !indexes.includes(columns[key].index);
  if (names.length < (cornerKey ? 1 : 2) || hasOwnColumn(across) || hasOwnColumn(cells[0])) {
    return mapping;
  }
  const wide = withWideColumns(mapping, indexes);
  const isFirstFree = cornerKey || ![...Object.values(columns), ...parts].some(({index}) => index === 0);
  const down = format.fields.find(({key, required}) => required && ![across, ...cells].includes(key));
  return isFirstFree && down && !columns[down.key] ? withColumn(wide, down, 0) : wide;
}
