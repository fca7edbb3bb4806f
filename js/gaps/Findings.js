import {clauseIds} from '../records/evidence/Clauses';
import {overdueItems} from '../schedules/Items';
import {readSections} from '../sections/Sections';
import {emptyClauses} from './checks/EmptyClauses';
import {missedChecks} from './checks/MissedChecks';
import {missedMaintenance, missedQc, missedReadings} from './checks/MissedDays';
import {
  lapsedCompetence,
  lateActions,
  overdueCalibrations,
  overdueDocuments,
  overdueMaintenance,
  overdueReviews,
} from './checks/Overdue';
import {expiredControls, failedQcDays, rejectedQc} from './checks/RejectedQc';
import {unansweredEqa} from './checks/UnansweredEqa';
import {unauthorizedQc} from './checks/UnauthorizedQc';
import {unfitDevices, unfitNow} from './checks/UnfitDevices';
import {unfitLots} from './checks/UnfitLots';
import {qcWhileStopped, qcWithoutSop} from './checks/UnfitWork';
import {unreadDocuments} from './checks/UnreadDocuments';
import {readExplanations} from './Explained';
import {readWorkings} from './Workings';

// A check gives findings: `{clause, title, detail}` and what it opens, which is a `record`, a due `item` or a `form`.
const CHECKS = {
  emptyClauses,
  unfitNow,
  overdueCalibrations,
  overdueMaintenance,
  unfitDevices,
  missedMaintenance,
  overdueDocuments,
  overdueReviews,
  rejectedQc,
  failedQcDays,
  expiredControls,
  unansweredEqa,
  missedReadings,
  missedChecks,
  missedQc,
  unfitLots,
  qcWhileStopped,
  qcWithoutSop,
  lapsedCompetence,
  unauthorizedQc,
  unreadDocuments,
  lateActions,
};

const secondLevel = (clause) => clause.split('.').slice(0, 2).join('.');

/** Gives each finding the `section` of what it is about. */
async function withSections(scope, findings) {
  const {all, of} = await readSections(scope);
  if (all.length === 0) {
    return findings;
  }
  const things = findings.map(({record, item}) => record ?? item?.record).map((thing) => thing && {...thing});
  await scope.records.link(things.filter(Boolean));
  return findings.map((finding, index) => ({...finding, section: of(things[index])}));
}

/** What is wrong today, and what went wrong in the period and is not yet explained, in the order of the clauses. */
export async function findGaps(scope, period) {
  const shared = {
    period,
    overdue: await overdueItems(scope),
    explained: await readExplanations(scope, period),
    ...(await readWorkings(scope, period)),
  };
  const findings = [];
  for (const [check, find] of Object.entries(CHECKS)) {
    findings.push(
      (await find(scope, shared)).map((finding) => ({...finding, check, clause: secondLevel(finding.clause)})),
    );
  }
  return (await withSections(scope, findings.flat())).sort(
    (one, other) => clauseIds.indexOf(one.clause) - clauseIds.indexOf(other.clause),
  );
}
