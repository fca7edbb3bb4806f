import {environmentChartData} from './ChartData';
import {pendingReadings} from './Round';
import {limitRules, readingRules} from './Rules';

export const environmentFeature = {
  rules: [readingRules, limitRules],
  services: {
    environment: (lab) => ({
      pending: () => lab.read(pendingReadings),
      chart: (limitId, month) => lab.read((scope) => environmentChartData(scope, limitId, month)),
    }),
  },
};
