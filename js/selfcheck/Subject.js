import {createSelfCheck} from './SelfCheck';

export const selfcheckSubject = {services: {selfcheck: createSelfCheck}};
