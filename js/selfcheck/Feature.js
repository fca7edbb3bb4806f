import {createSelfCheck} from './SelfCheck';

export const selfcheckFeature = {services: {selfcheck: createSelfCheck}};
