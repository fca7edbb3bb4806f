import {atLocalTime, earliest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {directoryFor} from './Directories';
import {hasPassingDefault} from './Importers';
import {namesIn} from './Names';
import {isLink} from './reader/Formats';
import {givenValues, keysInFile} from './reader/Mapping';

/** A row with no date of its own, as in a list of lots, is dated by the first thing that happened to it. */
function firstEventIn(fields, values) {
  const instantOf = ({key, type}) =>
    type === 'date' && values[key] ? atLocalTime(values[key]).toISOString() : values[key];
  return earliest(...fields.map(instantOf));
}

/**
 * An importer's usual `prepare`. It gives a function from a row to its entries, one for each record, as
 * `{input, links, sources}`. `links` has each link's settled name, or a list of them. `sources` names the sheet's field
 * behind a record's, where their keys differ.
 */
export async function prepareEntries(scope, mapping, names) {
  const {type, fields, inputOf} = mapping.format;
  const inFile = keysInFile(mapping);
  const linkFields = fields.filter((field) => isLink(field) && inFile.has(field.key));
  const directories = new Map();
  for (const field of linkFields) {
    directories.set(field.to, directories.get(field.to) ?? (await directoryFor(scope, field)));
  }
  const undefaulted = type.inputFields.filter(hasPassingDefault).map(({key}) => [key, null]);
  const usual = {...Object.fromEntries(undefaulted), ...givenValues(mapping)};
  const events = type.register ? [] : fields.filter(({past, month}) => past && !month);
  const counts = fields.filter(({large}) => large).map(({key}) => key);
  const spread = linkFields.find(({each, multiple}) => each && !multiple)?.key;

  return (row) => {
    const input = Object.assign({}, usual, row.values);
    input.occurredAt ??= firstEventIn(events, input);
    // As a number, a count whose comma was settled for its column is not questioned again.
    counts.forEach((key) => input[key] && row.columns[key]?.comma && (input[key] = Number(input[key])));
    const links = {};
    for (const field of linkFields.filter(({key}) => row.values[key])) {
      const {key, within, multiple} = field;
      const directory = directories.get(field.to);
      const parent = within && (links[within] ? links[within].value : input[within]);
      const narrow = parent ? {[within]: parent} : undefined;
      const settle = (name) => names.settlerOf({field, name, directory, narrow})(row);
      if (!within || row.reasons.length === 0) {
        links[key] =
          multiple || key === spread ? namesIn(input[key], directory, narrow).map(settle) : settle(input[key]);
      }
    }
    const whole = inputOf?.(input, mapping, row) ?? input;
    return spread && links[spread]?.length > 0
      ? links[spread].map((one) => ({input: {...whole}, links: {...links, [spread]: one}}))
      : [{input: whole, links}];
  };
}

/** Puts the ids of an entry's settled names into its input. */
export function fillLinks({input, links}) {
  for (const key in links) {
    const settled = links[key];
    input[key] = Array.isArray(settled) ? distinct(settled.map(({value}) => value).filter(Boolean)) : settled.value;
  }
}
