import {lotRules} from './Lots';
import {lotStandingRules} from './LotStanding';

export const reagentsFeature = {
  rules: [...lotRules, lotStandingRules],
  deadlines: [{for: 'reagent.lot', key: 'useBy', sourceType: 'reagent_expiry', clearedBy: 'open'}],
};
