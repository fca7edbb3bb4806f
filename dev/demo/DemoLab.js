import {addCast} from './Cast';
import {backupChapter} from './chapters/Backup';
import {documentsChapter} from './chapters/Documents';
import {environmentChapter} from './chapters/Environment';
import {equipmentChapter} from './chapters/Equipment';
import {generalChapter} from './chapters/General';
import {indicatorsChapter} from './chapters/Indicators';
import {monthEndChapter} from './chapters/MonthEnd';
import {nonconformitiesChapter} from './chapters/Nonconformities';
import {panelsChapter} from './chapters/Panels';
import {peopleChapter} from './chapters/People';
import {pinsChapter} from './chapters/Pins';
import {qcChapter} from './chapters/Qc';
import {shiftsChapter} from './chapters/Shifts';
import {tellStory} from './Story';

const chapters = [
  documentsChapter,
  peopleChapter,
  environmentChapter,
  equipmentChapter,
  qcChapter,
  panelsChapter,
  generalChapter,
  indicatorsChapter,
  monthEndChapter,
  nonconformitiesChapter,
  shiftsChapter,
  backupChapter,
  pinsChapter,
];

/** A year of one small lab. */
export const buildDemoLab = (device, onProgress) => tellStory(device, {days: 365, cast: addCast, chapters}, onProgress);
