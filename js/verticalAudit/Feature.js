import {verticalAuditOn} from './VerticalAudit';

export const verticalAuditFeature = {
  services: {verticalAudit: (lab) => ({on: (testId, day) => lab.read((scope) => verticalAuditOn(scope, testId, day))})},
};
