import {lotRules} from './Lots';

export const reagentsFeature = {rules: lotRules};
