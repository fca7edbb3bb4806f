import {lotRules} from './Lots';

export const reagentsSubject = {rules: lotRules};
