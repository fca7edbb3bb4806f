import {auditsFeature} from './audits/Feature';
import {backupFeature} from './backup/Feature';
import {checkFeature} from './Contract';
import {documentsFeature} from './documents/Feature';
import {environmentFeature} from './environment/Feature';
import {equipmentFeature} from './equipment/Feature';
import {exclusionsFeature} from './exclusions/Feature';
import {gapsFeature} from './gaps/Feature';
import {groupsFeature} from './groups/Feature';
import {importFeature} from './import/Feature';
import {indicatorsFeature} from './indicators/Feature';
import {managementReviewFeature} from './managementReview/Feature';
import {monthEndFeature} from './monthEnd/Feature';
import {nonconformitiesFeature} from './nonconformities/Feature';
import {peopleFeature} from './people/Feature';
import {poctFeature} from './poct/Feature';
import {qcFeature} from './qc/Feature';
import {panelsFeature} from './qc/panels/Feature';
import {reagentsFeature} from './reagents/Feature';
import {pinsFeature} from './records/pins/Pins';
import {privacyFeature} from './records/reading/Showing';
import {judgingFeature} from './records/writing/JudgeAgain';
import {reportsFeature} from './reports/Feature';
import {safetyFeature} from './safety/Feature';
import {schedulesFeature} from './schedules/Feature';
import {sectionsFeature} from './sections/Feature';
import {selfcheckFeature} from './selfcheck/Feature';
import {signOffsFeature} from './signOffs/Feature';
import {standingFeature} from './standing/Feature';
import {studiesFeature} from './studies/Feature';
import {verticalAuditFeature} from './verticalAudit/Feature';

/** What plugs into the lab. Schedules come late, so that they see what the other features' rules have done. */
export const features = [
  privacyFeature,
  pinsFeature,
  judgingFeature,
  sectionsFeature,
  environmentFeature,
  equipmentFeature,
  reagentsFeature,
  safetyFeature,
  documentsFeature,
  peopleFeature,
  nonconformitiesFeature,
  qcFeature,
  panelsFeature,
  // After the subjects whose records it shares, since it has the last word on a master's state.
  groupsFeature,
  auditsFeature,
  indicatorsFeature,
  studiesFeature,
  standingFeature,
  poctFeature,
  importFeature,
  backupFeature,
  reportsFeature,
  gapsFeature,
  exclusionsFeature,
  verticalAuditFeature,
  selfcheckFeature,
  managementReviewFeature,
  signOffsFeature,
  schedulesFeature,
  // Its sheets read what the planners have flagged.
  monthEndFeature,
];

features.forEach(checkFeature);
