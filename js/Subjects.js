import {backupSubject} from './backup/Subject';
import {documentsSubject} from './documents/Subject';
import {environmentSubject} from './environment/Subject';
import {equipmentSubject} from './equipment/Subject';
import {gapsSubject} from './gaps/Subject';
import {importSubject} from './import/Subject';
import {indicatorsSubject} from './indicators/Subject';
import {nonconformitiesSubject} from './nonconformities/Subject';
import {peopleSubject} from './people/Subject';
import {poctSubject} from './poct/Subject';
import {qcSubject} from './qc/Subject';
import {reagentsSubject} from './reagents/Subject';
import {reportsSubject} from './reports/Subject';
import {safetySubject} from './safety/Subject';
import {schedulesSubject} from './schedules/Subject';
import {selfcheckSubject} from './selfcheck/Subject';
import {trailSubject} from './trail/Subject';

/** What plugs into the lab. Schedules come last, so that they see what the other subjects' rules have done. */
export const subjects = [
  environmentSubject,
  equipmentSubject,
  reagentsSubject,
  safetySubject,
  documentsSubject,
  peopleSubject,
  nonconformitiesSubject,
  qcSubject,
  indicatorsSubject,
  poctSubject,
  importSubject,
  backupSubject,
  reportsSubject,
  gapsSubject,
  trailSubject,
  selfcheckSubject,
  schedulesSubject,
];
