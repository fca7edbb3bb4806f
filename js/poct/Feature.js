import {readinessRows} from './ReadinessQueries';

export const poctFeature = {services: {poct: (lab) => ({readiness: () => lab.read(readinessRows)})}};
