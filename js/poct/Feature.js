import {readinessRows} from './Readiness';

export const poctFeature = {services: {poct: (lab) => ({readiness: () => lab.read(readinessRows)})}};
