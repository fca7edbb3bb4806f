import {addDays} from '../../../js/utilities/Dates';

const LOT = 'reagent.lot';
const DAYS_TO_ACCEPT = 3;
const DAYS_TO_OPEN = 10;

// A product is delivered `every` so many days, last of all `last` days before today, and keeps for `life` days.
const PRODUCTS = [
  {name: 'Glucose reagent', test: 'glucose', every: 60, last: 25, life: 240},
  {name: 'ALT reagent', test: 'alt', every: 75, last: 78, life: 90},
  {name: 'ISE buffer', test: 'potassium', every: 90, last: 40, life: 300, place: 'room'},
  {name: 'Troponin I reagent', test: 'troponin', every: 45, last: 1, life: 180, place: 'fridge2'},
  {name: 'Chemistry calibrator', itemType: 'calibrator', every: 120, last: 137, life: 135, place: 'freezer'},
  {name: 'Glucose test strips', itemType: 'consumable', test: 'bedside', every: 90, last: 6, life: 365, place: 'room'},
];

const WARM_DELIVERY = {
  name: 'Troponin I reagent',
  lot: 'T40771',
  itemType: 'reagent',
  arrivedIntact: false,
  accepted: 'rejected',
  acceptNote: 'It arrived at 19 °C with its cold packs thawed, and was sent back.',
};
const WARM_DELIVERY_DAYS_AGO = 101;

async function advance(scope, name, state, changes) {
  const lot = await scope.records.latest({of: LOT, state, where: {name}, oldestFirst: true, withoutLinks: true});
  return lot && scope.update(lot.id, changes);
}

function deliveryOf(
  {name, itemType = 'reagent', test, life, place = 'fridge1'},
  receivedAt,
  {chance, providers, tests, limits},
) {
  const lot = `${name[0]}${chance.between(10000, 99999)}`;
  return {
    name,
    itemType,
    lot,
    receivedAt,
    expiry: addDays(receivedAt, life),
    vendor: providers.reagents.id,
    test: tests[test]?.id,
    storage: limits[place].id,
  };
}

const daysSinceDelivery = ({every, last}, daysAgo) =>
  daysAgo < last ? last - daysAgo : (every - ((daysAgo - last) % every)) % every;

/** The lots that are open as the year begins. */
export const stockUp = (story) =>
  story.lab.records.addMany(
    LOT,
    PRODUCTS.map((product) => ({
      ...deliveryOf(product, addDays(story.day, -daysSinceDelivery(product, story.daysAgo)), story),
      accepted: 'accepted',
      openedOn: story.day,
    })),
  );

/** Each delivery is received, then accepted, then opened on the day that the lot before it is finished. */
export async function keepLots(scope, story) {
  const {day, daysAgo, providers} = story;
  for (const product of PRODUCTS) {
    const {name} = product;
    const age = daysSinceDelivery(product, daysAgo);
    if (age === 0) {
      await scope.add(LOT, {...deliveryOf(product, day, story), arrivedIntact: true});
    } else if (age === DAYS_TO_ACCEPT) {
      await advance(scope, name, 'pending', {accepted: 'accepted', acceptBasis: 'qc'});
    } else if (age === DAYS_TO_OPEN && (await advance(scope, name, 'accepted', {openedOn: day}))) {
      await advance(scope, name, 'in_use', {finishedOn: day});
    }
  }
  if (daysAgo === WARM_DELIVERY_DAYS_AGO) {
    await scope.add(LOT, {...WARM_DELIVERY, expiry: addDays(day, 170), vendor: providers.reagents.id});
  }
}
