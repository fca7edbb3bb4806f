import moment from 'moment';

// What migrations share. The app has its own, which are free to change. These must not, so add to them and edit none.

const dayOf = (instant) => moment(instant).format('YYYY-MM-DD');

const addDays = (day, count) => moment.utc(day).add(count, 'days').format('YYYY-MM-DD');

const sameNameKey = (text) => text.normalize('NFKC').trim().toLowerCase();

const distinct = (items) => [...new Set(items)];

function groupBy(items, keyOf) {
  const keys = items.map(keyOf);
  const groups = new Map(distinct(keys).map((key) => [key, []]));
  items.forEach((item, index) => groups.get(keys[index]).push(item));
  return groups;
}

export {addDays, dayOf, distinct, groupBy, sameNameKey};
