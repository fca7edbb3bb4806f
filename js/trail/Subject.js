import {trailOn} from './Trail';

export const trailSubject = {
  services: {trail: (lab) => ({on: (testId, day) => lab.read((scope) => trailOn(scope, testId, day))})},
};
