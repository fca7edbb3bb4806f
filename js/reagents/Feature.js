import {lotRules} from './Lots';
import {lotStandingRules, openLots} from './LotStanding';

export const reagentsFeature = {
  rules: [...lotRules, lotStandingRules],
  planners: {openLots},
  importers: [{for: 'reagent.lot', inputOf: (input) => (input.acceptedOn ? {...input, fromList: true} : input)}],
  deadlines: [{for: 'reagent.lot', key: 'useBy', sourceType: 'reagent_expiry', clearedBy: 'open'}],
};
