import {EnvironmentChartScreen} from './EnvironmentChartScreen';
import {ExcursionBoard} from './import/ExcursionBoard';
import {PlaceBoard} from './import/PlaceBoard';
import {ChartLink, LimitsHint, Recheck, RoundLink, RoundOrderLink} from './Parts';
import {RoundOrderScreen} from './RoundOrderScreen';
import {RoundScreen} from './RoundScreen';

export const environmentScreens = {
  views: {EnvironmentChart: EnvironmentChartScreen},
  editors: {Round: RoundScreen, RoundOrder: RoundOrderScreen},
  parts: [
    {slot: 'list', for: 'environment', edits: true, Part: RoundLink},
    {slot: 'list', for: 'environment', Part: ChartLink},
    {slot: 'list', for: 'env_limit', edits: true, Part: RoundOrderLink},
    {slot: 'clause', for: ['6.3', '6.3.1', '6.3.3'], Part: ChartLink},
    {slot: 'form.value', for: 'environment', Part: LimitsHint},
    {slot: 'import.mapping', for: 'environment', Part: PlaceBoard},
    {slot: 'import.preview', for: 'environment', Part: ExcursionBoard},
    {slot: 'record.top', for: 'environment', edits: true, Part: Recheck},
    {slot: 'record', for: ['environment', 'env_limit'], Part: ChartLink},
  ],
  quickAdd: {environment: 40},
  firstSteps: {env_limit: 26},
};
