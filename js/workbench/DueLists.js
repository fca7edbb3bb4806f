import {typeOf} from '../records/definitions/Definitions';
import {split} from '../schedules/Bundles';
import {
  expiringBundles,
  firstItemsOf,
  forNaming,
  inOrder,
  linkItems,
  overdueBundles,
  todaysBundles,
  upcomingBundles,
} from '../schedules/Items';
import {readSections} from '../sections/Sections';
import {earliest} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {
  fleetKeyOf,
  forCards,
  inOrderOfTheDay,
  isDone,
  isStack,
  likenessOf,
  splitFor,
  stacksOf,
  tasksOf,
} from './Groups';

// A list is sorted and grouped as bundles. Records are read only for the cards in view, and for what may have failed.

const CARDS_PER_PAGE = 40;

const throughTheDay = (items) => inOrderOfTheDay(inOrder(items));

/** The Workbench's lists of due items. */
export const dueLists = {
  today: {icon: 'clipboard-check-outline', read: todaysBundles, sorted: throughTheDay},
  overdue: {icon: 'check-circle-outline', read: overdueBundles, sorted: inOrder},
  expiring: {icon: 'calendar-check-outline', read: expiringBundles, sorted: inOrder},
  upcoming: {icon: 'calendar-blank-outline', read: upcomingBundles, sorted: inOrder},
};

/** The rejected results and excursions among this finished work that no repeat has followed. */
async function standingFailures({records, today}, done) {
  const arms = [...groupBy(done, ({type}) => type)].map(([type, [{task}]]) => ({type, state: task.failedState}));
  const period = {from: earliest(today, ...distinct(done.map((item) => item.doneOn))), to: today};
  const standing = [];
  for (const [type, failed] of groupBy(await records.find({arms, period, withoutLinks: true}), (entry) => entry.type)) {
    const starts = distinct(failed.map((entry) => entry.subject));
    const last = new Set((await records.latestPerSubject(type, {starts, withoutLinks: true})).map(({id}) => id));
    standing.push(...failed.filter(({id}) => last.has(id)));
  }
  return standing;
}

const isVoid = (one) => isDone(one) && one.task.isVoid;

async function voidEntries({records}, items) {
  const entries = [];
  for (const [type, own] of groupBy(items.filter(isVoid), (item) => item.type)) {
    entries.push(...(await records.latestPerSubject(type, {starts: own.map(({sourceId}) => sourceId)})));
  }
  return entries;
}

async function seqsNamedBy({records}, entries) {
  const ids = entries.flatMap(({type, values}) => typeOf(type).subject.map((key) => values[key]));
  return new Set((ids.length > 0 ? await records.getMany(ids, {withoutLinks: true}) : []).map(({seq}) => seq));
}

const isFor = ({sourceId, part}, {subject, values}) => subject === sourceId && (!part || part === values.slot);

/**
 * A list of all sections, in no order. A done item has its `failure` until that is repeated. Those, the private ones
 * and any bundle that `needsItems` are read in full.
 */
export async function readList(scope, list, needsItems = () => false) {
  const bundles = await dueLists[list].read(scope);
  const canFail = (one) => isDone(one) && one.task.failedState;
  const failures = await standingFailures(scope, bundles.filter(canFail));
  const failed = await seqsNamedBy(scope, failures);
  const isNeeded = (one, seqs) =>
    typeOf(one.type).private ||
    needsItems(one) ||
    isVoid(one) ||
    (failed.size > 0 && canFail(one) && seqs.some((seq) => failed.has(seq)));
  const parts = bundles.flatMap((bundle) => (isNeeded(bundle, bundle.seqs) ? split(bundle) : bundle));
  const needed = new Set(parts.filter((one) => isNeeded(one, [one.seq])));
  const items = await linkItems(scope, [...(await firstItemsOf(scope, [...needed])).values()]);
  failures.push(...(await voidEntries(scope, items)));
  const failureOf = (item) => failures.find((entry) => (item.task.isFor ?? isFor)(item, entry));
  return [
    ...parts.filter((one) => !needed.has(one)),
    ...items.map((item) => (canFail(item) ? {...item, failure: failureOf(item)} : item)),
  ];
}

/** Reads what these cards say: the first item of a stack, and every item of any other. A Map from each to its items. */
export async function readCards(scope, groups) {
  const cards = groups.map((group) =>
    isStack(group) ? [group.slice(0, 1), group.slice(1)] : [throughTheDay(group.flatMap(split)), []],
  );
  const items = await firstItemsOf(
    scope,
    cards.flatMap(([named]) => named).filter((one) => !one.record),
  );
  items.forEach((item, {fleet, cardDay}) => Object.assign(item, {fleet, cardDay}));
  const byGroup = new Map(
    cards.flatMap(([named, counted], index) => {
      const read = named.flatMap((one) => (one.record ? one : (items.get(one) ?? [])));
      return read.length > 0 ? [[groups[index], [...read, ...counted]]] : [];
    }),
  );
  await linkItems(
    scope,
    [...byGroup.values()].map(([first]) => first),
  );
  return byGroup;
}

/**
 * A screenful of a list's cards, for the current operator's section, as `{items, next}`. Pass `next` back for more. A
 * `likeness` narrows it to one stack. What is coming up is stacked as on the Workbench.
 */
export async function readDuePage(scope, {list, likeness}, rest) {
  async function readGroups() {
    const {mine, showsIn} = await readSections(scope);
    const isWanted = (item) => !likeness || [likenessOf(item), fleetKeyOf(item)].includes(likeness);
    const own = (await readList(scope, list)).filter((item) => showsIn(item.section, mine));
    const isStacked = list === 'upcoming' && !likeness;
    // A stack keeps its items even once too few are left to make one.
    const named = forCards(list, own, isStacked ? undefined : Infinity).filter(isWanted);
    const wanted = named.length > 0 ? named : forCards(list, own, 0).filter(isWanted);
    const sorted = dueLists[list].sorted(wanted.flatMap(splitFor(isStacked ? 0 : Infinity)));
    return isStacked ? stacksOf(sorted) : tasksOf(sorted);
  }
  const groups = rest ?? (await readGroups());
  const cards = await readCards(forNaming(scope), groups.slice(0, CARDS_PER_PAGE));
  return {items: [...cards.values()], next: groups.length > CARDS_PER_PAGE && groups.slice(CARDS_PER_PAGE)};
}
