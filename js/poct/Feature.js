import {readinessRows} from './Readiness';

export const poctFeature = {
  services: {poct: (lab) => ({readiness: (ids) => lab.read((scope) => readinessRows(scope, ids))})},
};
