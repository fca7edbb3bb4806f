import {SHEET} from '../monthEnd/Kinds';
import {owedNote} from '../schedules/Deadlines';
import {pauseTimeOutOfUse} from '../schedules/Resuming';
import {resultImporter} from './import/Importer';
import {overruledRules} from './import/Overruled';
import {typedAgainRules} from './import/TypedAgain';
import {controlLots, expiryRules, shareEarlierExpiries} from './lots/ControlLots';
import {instrumentSheet} from './monthEnd/InstrumentSheet';
import {qcRuns, qualitativeRuns} from './Planners';
import {seriesRules} from './Relabelling';
import {RESULT} from './Results';
import {reviewRules} from './Review';
import {resultRules} from './Rules';
import {createQc} from './Service';
import {controlRules} from './standing/Controls';

export const qcFeature = {
  rules: [
    {for: SHEET, sheetKind: instrumentSheet},
    controlRules,
    seriesRules,
    resultRules,
    overruledRules,
    typedAgainRules,
    reviewRules,
    {for: 'qc_series', afterWrite: pauseTimeOutOfUse(RESULT)},
    expiryRules,
  ],
  importers: [resultImporter],
  planners: {qcRuns, qualitativeRuns, controlLots},
  deadlines: [owedNote({for: RESULT, state: 'rejected', key: 'action', title: 'Explain rejected QC', morningRank: 4})],
  reindex: shareEarlierExpiries,
  services: {qc: createQc},
};
