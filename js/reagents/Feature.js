import {lotRules} from './Lots';

export const reagentsFeature = {
  rules: lotRules,
  deadlines: [{for: 'reagent.lot', key: 'useBy', sourceType: 'reagent_expiry', clearedBy: 'open'}],
};
