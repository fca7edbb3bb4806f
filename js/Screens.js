import {auditsScreens} from './audits/Screens';
import {backupScreens} from './backup/Screens';
import {checklistsScreens} from './checklists/Screens';
import {checkScreens} from './Contract';
import {documentsScreens} from './documents/Screens';
import {environmentScreens} from './environment/Screens';
import {equipmentScreens} from './equipment/Screens';
import {exclusionsScreens} from './exclusions/Screens';
import {formScreens} from './form/Screens';
import {gapsScreens} from './gaps/Screens';
import {groupsScreens} from './groups/Screens';
import {importScreens} from './import/Screens';
import {indicatorsScreens} from './indicators/Screens';
import {inspectionScreens} from './inspection/Screens';
import {managementReviewScreens} from './managementReview/Screens';
import {monthEndScreens} from './monthEnd/Screens';
import {nonconformitiesScreens} from './nonconformities/Screens';
import {peopleScreens} from './people/Screens';
import {poctScreens} from './poct/Screens';
import {panelsScreens} from './qc/panels/Screens';
import {qcScreens} from './qc/Screens';
import {reagentsScreens} from './reagents/Screens';
import {typesOf} from './records/definitions/Definitions';
import {registrationScreens} from './registration/Screens';
import {reportsScreens} from './reports/Screens';
import {safetyScreens} from './safety/Screens';
import {selfcheckScreens} from './selfcheck/Screens';
import {pinsScreens} from './settings/pins/Screens';
import {settingsScreens} from './settings/Screens';
import {shiftsScreens} from './shifts/Screens';
import {studiesScreens} from './studies/Screens';
import {verticalAuditScreens} from './verticalAudit/Screens';
import {workbenchScreens} from './workbench/Screens';

// Parts appear in a slot in this order.
const features = [
  formScreens,
  registrationScreens,
  inspectionScreens,
  settingsScreens,
  pinsScreens,
  workbenchScreens,
  shiftsScreens,
  environmentScreens,
  equipmentScreens,
  groupsScreens,
  reagentsScreens,
  documentsScreens,
  peopleScreens,
  managementReviewScreens,
  nonconformitiesScreens,
  qcScreens,
  panelsScreens,
  safetyScreens,
  checklistsScreens,
  auditsScreens,
  indicatorsScreens,
  studiesScreens,
  monthEndScreens,
  poctScreens,
  importScreens,
  backupScreens,
  reportsScreens,
  gapsScreens,
  verticalAuditScreens,
  exclusionsScreens,
  selfcheckScreens,
];

features.forEach(checkScreens);

const merged = (name) => Object.assign({}, ...features.map((feature) => feature[name]));

const ranked = (ranks) => typesOf(Object.keys(ranks).sort((one, other) => ranks[one] - ranks[other])).map(({id}) => id);

/** Every feature's screens, and the parts that features add to each other's. */
export const screens = {
  views: merged('views'),
  editors: merged('editors'),
  opens: merged('opens'),
  signs: merged('signs'),
  parts: features.flatMap((feature) => feature.parts ?? []),
  quickAdd: ranked(merged('quickAdd')),
  firstSteps: ranked(merged('firstSteps')),
};
