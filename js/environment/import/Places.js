import {wordsOf} from '../../import/reader/ValueCells';
import {groupBy} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';

/** The places that have limits, as `{name, limits}`. */
export async function placesOf({records}) {
  const all = await records.find({of: 'env_limit', withoutLinks: true, oldestFirst: true});
  const byPlace = groupBy(all, ({values}) => sameNameKey(values.location));
  return [...byPlace.values()].map((limits) => ({name: limits.at(-1).values.location, limits}));
}

export const needsPlace = ({columns, wide}) => !columns.location && !wide;

export const chosenPlace = (places, {place = ''}) => places.find(({name}) => sameNameKey(name) === sameNameKey(place));

/** A lab's loggers all write the same headings. A file whose name or title is of another place is asked about afresh. */
export async function reconsiderPlace(scope, mapping, fileName) {
  const spaced = (text) => ` ${wordsOf(text.replace(/0*(\d+)/g, ' $1 '))} `;
  const said = spaced([fileName, ...mapping.table.titles.flatMap(({cells}) => cells)].join(' '));
  const places = await placesOf(scope);
  const isOther = ({name}) => said.includes(spaced(name)) && !spaced(mapping.place ?? '').includes(spaced(name));
  return places.some(isOther) ? {...mapping, place: undefined} : mapping;
}

/** What keeps a logger's readings from being judged, as `{key, params, parameter}`. */
export function placeObstacle(places, mapping) {
  if (!needsPlace(mapping)) {
    return undefined;
  }
  const place = chosenPlace(places, mapping);
  if (!place) {
    return {key: 'import.refused.placeNeeded'};
  }
  const hasLimit = (parameter) => place.limits.some(({values}) => values.parameter === parameter);
  const parameter = ['temperature', 'humidity'].find((key) => mapping.columns[key] && !hasLimit(key));
  return parameter && {key: `import.problems.noLimit.${parameter}`, params: {place: place.name}, parameter};
}
