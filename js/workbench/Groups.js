import {morningRankOf, titleOf} from '../schedules/Tasks';
import {distinct, groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

// Each card stands for a group of items.

export const FEWEST_STACKED = 4;

export const isDone = (item) => item.status === 'done';

/** Readings are entered in one round, and a device's QC levels in one run. */
export const isBatched = ({task}) => Boolean(task.batchOf);

/** Items with the same likeness can share a card. */
export const likenessOf = (item) =>
  [isDone(item), Boolean(item.failure), item.isAbove, titleOf(item), item.task.batchOf?.(item)].join();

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
export function fleetKeyOf(item) {
  const fleet = item.task.fleetOf?.(item);
  return fleet && [titleOf(item), sameNameKey(fleet.name)].join();
}

/** A fleet's items, device by device. */
export const membersOf = (items) => [...groupBy(items, (item) => item.task.fleetOf(item).member).values()];

export function isFleet(items) {
  const keys = distinct(items.map(fleetKeyOf));
  return keys.length === 1 && Boolean(keys[0]) && membersOf(items).length >= FEWEST_STACKED;
}

/** As `tasksOf`, with one card for a fleet and one for many like tasks. */
export function stacksOf(items) {
  const fleets = [...groupBy(items, fleetKeyOf).values()].filter(isFleet);
  const inFleets = new Set(fleets.flat());
  const stacks = grouped(
    items.filter((item) => !inFleets.has(item)),
    (group) => isBatched(group[0]) || group.length >= FEWEST_STACKED,
  );
  const byFirst = new Map([...fleets, ...stacks].map((group) => [group[0], group]));
  return items.map((item) => byFirst.get(item)).filter(Boolean);
}

const isWanted = (group) => !group.every((item) => item.isAbove);

/**
 * A board's cards, less those that stand above it as failures. Beyond `most`, like tasks are stacked and the rest left
 * out, but never the morning's own work.
 */
export function cardsOf(items, most) {
  const tasks = tasksOf(items).filter(isWanted);
  const isShown = ([item], index) => index < most || item.failure || (!isDone(item) && item.task.morningRank);
  return tasks.length > most ? stacksOf(items).filter(isWanted).filter(isShown) : tasks;
}

/** Pending work in the order of a morning, then what failed, then finished work with the latest first. */
export const inOrderOfTheDay = (items) => [
  ...items.filter((item) => !isDone(item)).sort((a, b) => morningRankOf(a) - morningRankOf(b)),
  ...items
    .filter(isDone)
    .sort((a, b) => Boolean(b.failure) - Boolean(a.failure) || new Date(b.doneAt) - new Date(a.doneAt)),
];
