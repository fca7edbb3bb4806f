import {openLab} from '../../js/Lab';
import {addDays, atLocalTime, dayOf} from '../../js/utilities/Dates';
import {createChance} from '../Chance';
import {addCast} from './Cast';
import {backupChapter} from './chapters/Backup';
import {documentsChapter} from './chapters/Documents';
import {environmentChapter} from './chapters/Environment';
import {equipmentChapter} from './chapters/Equipment';
import {generalChapter} from './chapters/General';
import {indicatorsChapter} from './chapters/Indicators';
import {nonconformitiesChapter} from './chapters/Nonconformities';
import {peopleChapter} from './chapters/People';
import {qcChapter} from './chapters/Qc';
import {shiftsChapter} from './chapters/Shifts';

const DAYS = 365;
const SEED = 15189;

// A chapter has `begin(story)`, run on the eve of the year, and `eachDay(story)`, run at the end of each of its days.
const chapters = [
  documentsChapter,
  peopleChapter,
  environmentChapter,
  equipmentChapter,
  qcChapter,
  generalChapter,
  indicatorsChapter,
  nonconformitiesChapter,
  shiftsChapter,
  backupChapter,
];

/** Enters a year of one invented lab, up to the device's present moment, through the app's own write path. */
export async function buildDemoLab(device, onProgress) {
  const present = device.clock.now();
  const lab = await openLab(device);
  const story = {lab, chance: createChance(SEED)};

  function turnTo(daysAgo) {
    const day = addDays(dayOf(present), -daysAgo);
    const clockTime = daysAgo === 0 ? present : atLocalTime(day, 18);
    device.clock.set(clockTime);
    const at = (hour, minute = 0) => new Date(Math.min(atLocalTime(day, hour, minute), clockTime)).toISOString();
    Object.assign(story, {day, daysAgo, at});
  }

  // Each chapter draws its own numbers, so that one that follows the calendar cannot change another's results.
  const chances = new Map(chapters.map((chapter) => [chapter, createChance(SEED)]));
  async function tell(part) {
    for (const chapter of chapters) {
      story.chance = chances.get(chapter);
      await chapter[part]?.(story);
    }
  }

  turnTo(DAYS + 1);
  await addCast(story);
  await tell('begin');
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    turnTo(daysAgo);
    await tell('eachDay');
    await onProgress(1 - daysAgo / DAYS);
  }
  await lab.operators.switchTo(story.staff.maya.id);
  await lab.close();
}
