import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';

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
      });
    }
  }
};

/** A pause that is not over can be ended or prolonged, since that alters no day gone by. */
export const pauseRules = {
  for: 'cycle.pause',
  stepKeys: (before, after, today) => [before, after].every(({values}) => !(values.resumesOn < today)) && ['resumesOn'],
};
