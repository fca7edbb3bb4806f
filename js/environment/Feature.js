import {SHEET} from '../monthEnd/Kinds';
import {owedNote} from '../schedules/Deadlines';
import {pauseTimeOutOfUse} from '../schedules/Resuming';
import {environmentChartData} from './ChartData';
import {environmentImporters} from './import/Importers';
import {placeSheet} from './PlaceSheet';
import {readings} from './Planner';
import {pendingReadings, roundOf, setRoundOrder} from './Round';
import {limitRules, readingRules} from './Rules';
import {countedDayOf} from './Slots';

export const environmentFeature = {
  rules: [
    {for: SHEET, sheetKind: placeSheet},
    {for: 'environment', sheetDay: countedDayOf},
    readingRules,
    limitRules,
    {for: 'env_limit', afterWrite: pauseTimeOutOfUse('environment')},
  ],
  importers: environmentImporters,
  planners: {readings},
  deadlines: [
    owedNote({for: 'environment', state: 'out_of_range', key: 'correctiveNote', title: 'Explain reading out of range'}),
  ],
  services: {
    environment: (lab) => ({
      pending: () => lab.read(pendingReadings),
      round: () => lab.read(roundOf),
      setRoundOrder: (limitIds) => lab.write((scope) => setRoundOrder(scope, limitIds)),
      chart: (limitId, month) => lab.read((scope) => environmentChartData(scope, limitId, month)),
    }),
  },
};
