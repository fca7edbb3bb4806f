import {reviewRules} from './Review';
import {resultRules} from './Rules';
import {createQc} from './Service';

export const qcSubject = {rules: [resultRules, reviewRules], services: {qc: createQc}};
