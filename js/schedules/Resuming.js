import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {earliest, latest} from '../utilities/Dates';

/**
 * An `afterWrite` for something with an end date, for which `recordType` is entered. Clearing that date would make
 * missed days of the time since, so that time becomes a pause. A group's master misses nothing, nor does a copy on a break.
 */
export const pauseTimeOutOfUse = (recordType) => async (scope, changes) => {
  for (const {before, after} of changes) {
    const isExcused = after?.values.group || after?.values.breaks?.some(({from}) => from === before?.values.endedOn);
    if (before?.values.endedOn < scope.today && after && !after.values.endedOn && !isExcused) {
      await scope.add('cycle.pause', {
        recordType,
        source: after.id,
        cycleName: nameOf(after),
        from: before.values.endedOn,
        resumesOn: scope.today,
        reason: t('schedules.outOfUse'),
        wasEnded: true,
      });
    }
  }
};

/** Notes the days gone by that a new pause covers, or that an edit adds at either end. */
function noteLateDays({today}, {values}, previous) {
  const {from, resumesOn, addedLate = []} = previous?.values ?? {};
  const until = earliest(values.resumesOn, today);
  const added = [
    {from: values.from, resumesOn: earliest(from, until)},
    {from: resumesOn && latest(resumesOn, values.from), resumesOn: until},
  ].flatMap((stretch) => (stretch.from < stretch.resumesOn ? {...stretch, decidedOn: today} : []));
  return {addedLate: !previous && values.wasEnded ? [] : [...addedLate, ...added]};
}

export const pauseRules = {
  for: 'cycle.pause',
  derive: noteLateDays,
  // A pause that is not over can be ended or prolonged, since that alters no day gone by.
  stepKeys: (before, after, today) => [before, after].every(({values}) => !(values.resumesOn < today)) && ['resumesOn'],
};
