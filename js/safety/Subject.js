import {chemicalRules} from './ChemicalStock';

export const safetySubject = {rules: [chemicalRules]};
