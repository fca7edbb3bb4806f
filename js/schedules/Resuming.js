import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';

/** What is entered for a limit, and for a QC series. */
export const ENTRY_TYPES = {env_limit: 'environment', qc_series: 'iqc.quantitative'};

/** Clearing an end date would make missed days of the time since, so that time becomes a pause. */
async function pauseTimeOutOfUse(scope, changes) {
  for (const {before, after} of changes) {
    if (before?.values.endedOn < scope.today && after && !after.values.endedOn) {
      await scope.add('cycle.pause', {
        recordType: ENTRY_TYPES[after.type],
        source: after.id,
        cycleName: nameOf(after),
        from: before.values.endedOn,
        resumesOn: scope.today,
        reason: t('schedules.outOfUse'),
      });
    }
  }
}

export const resumingRules = {for: Object.keys(ENTRY_TYPES), afterWrite: pauseTimeOutOfUse};
