import {sizeOf, split} from '../schedules/Bundles';
import {morningRankOf, titleOf} from '../schedules/Tasks';
import {distinct, groupBy, sum} from '../utilities/Lists';

// Each card stands for a group of items, of which any may be a bundle of several.

export const FEWEST_STACKED = 4;
const MOST_LONE_DEVICES = 10;

export const isDone = (item) => item.status === 'done';

/** Readings are entered in one round, and a device's QC levels in one run. */
export const isBatched = ({task}) => Boolean(task.batchOf);

/** Items with the same likeness can share a card. */
export const likenessOf = (item) =>
  [isDone(item), Boolean(item.failure), item.isAbove, titleOf(item), item.batch, item.cardDay].join();

function grouped(items, isTogether) {
  const alike = groupBy(items, likenessOf);
  const sharing = new Map(
    [...alike.values()].filter(isTogether).flatMap((group) => group.map((item) => [item, group])),
  );
  return [...groupBy(items, (item) => sharing.get(item) ?? item).values()];
}

/** A card for each thing to do, in the items' order. */
export const tasksOf = (items) => grouped(items, ([item]) => isBatched(item));

/** The same for the same work on like devices, done or not. */
export const fleetKeyOf = (item) => (item.member ? [titleOf(item), item.fleet, item.cardDay].join() : undefined);

/** A fleet's items, device by device. */
export const membersOf = (items) => [...groupBy(items, (item) => item.member).values()];

export function isFleet(items) {
  const keys = distinct(items.map(fleetKeyOf));
  return keys.length === 1 && Boolean(keys[0]) && membersOf(items).length >= FEWEST_STACKED;
}

/** Stands for the name of a fleet whose devices have nothing in common but their work. */
export const UNLIKE = '';

/**
 * A list's items as they share cards. What is coming up keeps to its own day. Devices that are in no fleet make one
 * together when there are too many for a card each.
 */
export function forCards(list, all, mostLone = MOST_LONE_DEVICES) {
  const items = list === 'upcoming' ? all.map((item) => ({...item, cardDay: item.dueDate})) : all;
  const lone = [...groupBy(items, fleetKeyOf)].flatMap(([key, own]) => (key && !isFleet(own) ? own : []));
  const crowds = [...groupBy(lone, (item) => fleetKeyOf({...item, fleet: UNLIKE})).values()];
  const crowded = new Set(crowds.filter((own) => membersOf(own).length > mostLone).flat());
  return items.map((item) => (crowded.has(item) ? {...item, fleet: UNLIKE} : item));
}

/** A stack's card names only its first item, and opens a list of them all. */
export const isStack = (items) => isFleet(items) || (sizeOf(items) > 1 && !isBatched(items[0]));

/** As `tasksOf`, with one card for a fleet and one for many like tasks. */
export function stacksOf(items) {
  const fleets = [...groupBy(items, fleetKeyOf).values()].filter(isFleet);
  const inFleets = new Set(fleets.flat());
  const stacks = grouped(
    items.filter((item) => !inFleets.has(item)),
    (group) => isBatched(group[0]) || sizeOf(group) >= FEWEST_STACKED,
  );
  const byFirst = new Map([...fleets, ...stacks].map((group) => [group[0], group]));
  return items.map((item) => byFirst.get(item)).filter(Boolean);
}

/** Splits the bundles that may need a card for each of their rows, on a board of `most` cards. */
export const splitFor = (most) => (item) =>
  isBatched(item) || (item.count > most && item.count >= FEWEST_STACKED) ? item : split(item);

const isWanted = (group) => !group.every((item) => item.isAbove);

/**
 * A board's cards, less those that stand above it as failures. Beyond `most`, like tasks are stacked and the rest left
 * out, but never the morning's own work.
 */
export function cardsOf(items, most) {
  const tasks = tasksOf(items).filter(isWanted);
  const isShown = ([item], index) => index < most || item.failure || (!isDone(item) && item.task.morningRank);
  const taskCount = sum(tasks.map(([item]) => (isBatched(item) ? 1 : item.count)));
  return taskCount > most ? stacksOf(items).filter(isWanted).filter(isShown) : tasks;
}

/** Pending work in the order of a morning, then what failed, then finished work with the latest first. */
export const inOrderOfTheDay = (items) => [
  ...items.filter((item) => !isDone(item)).sort((a, b) => morningRankOf(a) - morningRankOf(b)),
  ...items
    .filter(isDone)
    .sort((a, b) => Boolean(b.failure) - Boolean(a.failure) || new Date(b.doneAt) - new Date(a.doneAt)),
];
