import {morningRankOf, titleOf} from '../schedules/Tasks';
import {groupBy} from '../utilities/Lists';

// Each card stands for a group of items.

const FEWEST_STACKED = 4;

export const isDone = (item) => item.status === 'done';

/** Readings are entered in one round, and a device's QC levels in one run. */
export const isBatched = ({task}) => Boolean(task.batchOf);

/** Items with the same likeness can share a card. */
export const likenessOf = (item) =>
  [isDone(item), Boolean(item.failure), titleOf(item), item.task.batchOf?.(item)].join();

function grouped(items, isTogether) {
  const alike = groupBy(items, likenessOf);
  const sharing = new Map(
    [...alike.values()].filter(isTogether).flatMap((group) => group.map((item) => [item, group])),
  );
  return [...groupBy(items, (item) => sharing.get(item) ?? item).values()];
}

/** A card for each thing to do, in the items' order. */
export const tasksOf = (items) => grouped(items, ([item]) => isBatched(item));

const stacksOf = (items) => grouped(items, (group) => isBatched(group[0]) || group.length >= FEWEST_STACKED);

/** A board's cards. Beyond `most`, like tasks are stacked and the rest left out, but never the morning's own work. */
export function cardsOf(items, most) {
  const tasks = tasksOf(items);
  const isShown = ([item], index) => index < most || item.failure || (!isDone(item) && item.task.morningRank);
  return tasks.length > most ? stacksOf(items).filter(isShown) : tasks;
}

/** Pending work in the order of a morning, then what failed, then finished work with the latest first. */
export const inOrderOfTheDay = (items) => [
  ...items.filter((item) => !isDone(item)).sort((a, b) => morningRankOf(a) - morningRankOf(b)),
  ...items
    .filter(isDone)
    .sort((a, b) => Boolean(b.failure) - Boolean(a.failure) || new Date(b.doneAt) - new Date(a.doneAt)),
];
