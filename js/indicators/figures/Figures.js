import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {optionLabel} from '../../records/definitions/Describe';
import {readOnce} from '../../records/reading/ReadOnce';
import {countByValue} from '../../records/reading/RecordQueries';
import {groupBy, sum} from '../../utilities/Lists';
import {sameNameKey} from '../../utilities/Text';

/*
 * A figure is `{value, filter}`: a number, and the filter that lists the records behind it. It is plain data, so a
 * signed review can keep it.
 */

export const countFigure = async ({records}, filter) => ({value: await records.count(filter), filter});

/** For figures that go by a date with no index. A management review asks for several of each type. */
export const everyRecordOf = readOnce(({records}, of) => records.find({of, withoutLinks: true}));

/** The figure of records that were picked out one by one: their number, or the sum of what each `weighs`. */
export const figureOver = (of, picked, weighs = () => 1) => ({
  value: sum(picked.map((record) => Number(weighs(record)))),
  filter: {of, ids: picked.map(({id}) => id)},
});

/** The part of a filter for records whose date under a key is in a period. */
export const datedIn = (key, {from, to}) => ({between: {[key]: [from, to]}});

/**
 * `[{option, value, filter}]`: how many of a filter's records have each value under a key, the most first. Texts that
 * differ only in case are one, and a blank is `null`.
 */
export async function breakdownOf(scope, filter, key) {
  const counts = await countByValue(scope, filter, key);
  return [...groupBy(counts, ({value}) => value && sameNameKey(value)).values()]
    .map((alike) => {
      const [{value: option}] = alike;
      const narrowed =
        option === null ? {where: {...filter.where, [key]: null}} : {anyOf: {[key]: alike.map(({value}) => value)}};
      return {option, value: sum(alike.map(({count}) => count)), filter: {...filter, ...narrowed}};
    })
    .sort((one, other) => other.value - one.value);
}

/** What a bar of a breakdown by that key is called. */
export function barLabelOf({option, filter}, key) {
  const field = typeOf(filter.of).fieldsByKey[key];
  if (option === null) {
    return t('figures.notGiven');
  }
  return field.options ? optionLabel(field, option) : option;
}
