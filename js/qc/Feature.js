import {seriesRules} from './Relabelling';
import {reviewRules} from './Review';
import {resultRules} from './Rules';
import {createQc} from './Service';

export const qcFeature = {rules: [seriesRules, resultRules, reviewRules], services: {qc: createQc}};
