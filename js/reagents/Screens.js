import {LotLife} from './LotLife';
import {LotStepScreen} from './LotStepScreen';

export const reagentsScreens = {
  editors: {LotStep: LotStepScreen},
  parts: [{slot: 'record.top', for: 'reagent.lot', Part: LotLife}],
};
