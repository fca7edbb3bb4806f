import {t, translateDefinition} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf, optionLabel, textOf} from '../records/definitions/Describe';
import {distinct} from '../utilities/Lists';
import {joinParts, shorten} from '../utilities/Text';
import {deadlineOf} from './Items';

const LONGEST_NAME = 80;

/** What has to be done: "Calibration", "Review document". */
export function titleOf(item) {
  const deadline = deadlineOf(item);
  if (deadline || item.sourceType === 'record_cycle') {
    return translateDefinition(deadline?.title ?? typeOf(item.type).noun);
  }
  return t(`schedules.tasks.${item.sourceType}`);
}

function namingKeys({sourceType, type, record}) {
  const {name, subject = []} = typeOf(record.type);
  if (sourceType === 'record_cycle') {
    return record.type === type ? subject : name;
  }
  return record.type === 'equipment' ? [...name, 'assetNo'] : distinct([...name, ...subject]);
}

export const slotNameOf = (item) => (item.sourceType === 'reading' && item.part ? optionLabel({}, item.part) : '');

/** What it has to be done for: "Balance · EQ-7". Empty for a cycle that the lab has only one of. */
export function subjectNameOf(item) {
  const names = namingKeys(item).map((key) => textOf(item.record, key));
  const name = shorten(joinParts(...names, slotNameOf(item)), LONGEST_NAME);
  return name || item.sourceType === 'record_cycle' ? name : nameOf(item.record);
}
