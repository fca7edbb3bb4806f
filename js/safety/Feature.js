import {chemicalRules} from './ChemicalStock';

export const safetyFeature = {rules: chemicalRules};
