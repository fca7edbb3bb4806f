import {sameNameKey} from '../utilities/Text';
import {RESULT} from './Results';

// A result shows these from its series, so changing one changes what every earlier result claims to be.
const LABELS = ['analyte', 'level', 'lot', 'unit', 'device'];
const LONGEST_SLIP = 2;

function sharedLength(a, b) {
  const first = a.findIndex((letter, index) => letter !== b[index]);
  return first < 0 ? a.length : first;
}

function couldBeSlip(was, now) {
  const start = sharedLength([...was], [...now]);
  const rests = [was, now].map((text) => [...text].slice(start).reverse());
  return rests.every((rest) => rest.length - sharedLength(...rests) <= LONGEST_SLIP);
}

async function hasResults(records, id) {
  const copies = await records.find({of: 'qc_series', linkedTo: id, withoutLinks: true});
  return Boolean(
    await records.latest({of: RESULT, subject: [id, ...copies.map((copy) => copy.id)], withoutLinks: true}),
  );
}

/** Once a series has results, a label can only be filled in or have a typing mistake put right. */
async function refuseRelabelling({records}, {id, values}, previous) {
  const changed = LABELS.filter((key) => previous?.values[key])
    .map((key) => ({key, was: sameNameKey(previous.values[key]), now: sameNameKey(values[key] ?? '')}))
    .filter(({was, now}) => was !== now);
  if (changed.length === 0 || !(await hasResults(records, id))) {
    return {};
  }
  const replaced = changed.filter(({key, was, now}) => key === 'device' || !now || !couldBeSlip(was, now));
  return Object.fromEntries(replaced.map(({key}) => [key, {key: 'qc.relabel.refused'}]));
}

export const seriesRules = {for: 'qc_series', check: refuseRelabelling};
