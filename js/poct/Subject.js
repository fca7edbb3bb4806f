import {readinessRows} from './ReadinessQueries';

export const poctSubject = {services: {poct: (lab) => ({readiness: () => lab.read(readinessRows)})}};
