import moment from 'moment';
import {tellStory} from '../Story';
import {auditChapter} from './Audit';
import {eqaChapter} from './Eqa';
import {qualityChapter} from './Quality';
import {addRegisters} from './Registers';
import {routineChapter} from './Routine';
import {studiesChapter} from './Studies';

/** A department of five sections, with its daily work from the start of last month. */
export function buildReferenceLab(device, onProgress) {
  const now = moment(device.clock.now());
  const days = now.diff(now.clone().subtract(1, 'month').startOf('month'), 'days') - 1;
  return tellStory(
    device,
    {days, cast: addRegisters, chapters: [eqaChapter, routineChapter, qualityChapter, auditChapter, studiesChapter]},
    onProgress,
  );
}
