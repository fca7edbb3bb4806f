import {limitRules, readingRules} from './Rules';

export const environmentSubject = {rules: [readingRules, limitRules]};
