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
  const story = {lab, chance: createChance(15189)};

  function turnTo(daysAgo) {
    const day = addDays(dayOf(present), -daysAgo);
    const clockTime = daysAgo === 0 ? present : atLocalTime(day, 18);
    device.clock.set(clockTime);
    const at = (hour, minute = 0) => new Date(Math.min(atLocalTime(day, hour, minute), clockTime)).toISOString();
    Object.assign(story, {day, daysAgo, at});
  }

  turnTo(DAYS + 1);
  await addCast(story);
  for (const chapter of chapters) {
    await chapter.begin?.(story);
  }
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    turnTo(daysAgo);
    for (const chapter of chapters) {
      await chapter.eachDay?.(story);
    }
    await onProgress(1 - daysAgo / DAYS);
  }
  await lab.operators.switchTo(story.staff.maya.id);
  await lab.close();
}
