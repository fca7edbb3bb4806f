import {openLab} from '../../js/Lab';
import {addDays, atLocalTime, dayOf} from '../../js/utilities/Dates';
import {createChance} from '../Chance';

const SEED = 15189;

/**
 * Enters the last `days` of an invented lab, up to the device's present moment, through the app's own write path.
 * `cast(story)` sets the lab up. A chapter has `begin(story)`, run on the eve of the first day, and `eachDay(story)`,
 * run at the end of each day.
 */
export async function tellStory(device, {days, cast, chapters}, onProgress) {
  const present = device.clock.now();
  const lab = await openLab(device);
  const story = {lab, chance: createChance(SEED)};

  function turnTo(daysAgo) {
    const day = addDays(dayOf(present), -daysAgo);
    const clockTime = daysAgo === 0 ? present : atLocalTime(day, 18);
    device.clock.set(clockTime);
    const at = (hour, minute = 0) => new Date(Math.min(atLocalTime(day, hour, minute), clockTime)).toISOString();
    const hasCome = (hour, minute = 0) => atLocalTime(day, hour, minute) <= clockTime;
    Object.assign(story, {day, daysAgo, at, hasCome});
  }

  // Each chapter draws its own numbers, so that one that follows the calendar cannot change another's results.
  const chances = new Map(chapters.map((chapter) => [chapter, createChance(SEED)]));
  async function tell(part) {
    for (const chapter of chapters) {
      story.chance = chances.get(chapter);
      await chapter[part]?.(story);
    }
  }

  turnTo(days + 1);
  await cast(story);
  const {operator} = lab.store.getState();
  await tell('begin');
  for (let daysAgo = days; daysAgo >= 0; daysAgo--) {
    turnTo(daysAgo);
    await tell('eachDay');
    await onProgress?.(1 - daysAgo / days);
  }
  await lab.operators.switchTo(operator.id);
  await lab.close();
}
