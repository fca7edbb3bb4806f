import {recordTables} from './001-first-schema/Records';
import {scheduleTables} from './001-first-schema/Schedules';
import {filingKeys} from './002-FilingKeys';
import {datedPeriods} from './003-Periods';
import {draftPlaces} from './004-DraftPlaces';
import {auditLog} from './005-AuditLog';
import {pins} from './006-Pins';
import {dailyWork} from './007-DailyWork';
import {chemicalStock} from './008-ChemicalStock';
import {corrections} from './009-Corrections';
import {scheduleSources} from './010-ScheduleSources';
import {sections} from './011-Sections';
import {recordsByMonth} from './012-RecordsByMonth';
import {deviceGroups} from './013-DeviceGroups';
import {namesakes} from './014-Namesakes';
import {monthEnd} from './015-MonthEnd';
import {schedulePlaces} from './016-SchedulePlaces';
import {endedThings} from './017-EndedThings';
import {versionsInForce} from './018-VersionsInForce';
import {lateEntries} from './019-LateEntries';

/** Each migration is a list of single statements. A database's `user_version` is how many it has had. */
export const migrations = [
  [...recordTables, ...scheduleTables],
  filingKeys,
  datedPeriods,
  draftPlaces,
  auditLog,
  pins,
  dailyWork,
  chemicalStock,
  corrections,
  scheduleSources,
  sections,
  recordsByMonth,
  deviceGroups,
  namesakes,
  monthEnd,
  schedulePlaces,
  endedThings,
  versionsInForce,
  lateEntries,
];
