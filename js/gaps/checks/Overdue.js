import {formatDay} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {subjectNameOf, titleOf} from '../../schedules/Tasks';
import {REVIEWS} from '../../signOffs/Coverage';
import {openFailure} from '../../standing/Logs';
import {addMonths, startOfMonth} from '../../utilities/Dates';
import {joinParts} from '../../utilities/Text';
import {overdueDespitePauses} from '../PausedLate';

const REVIEW_CYCLES = [
  'management_review.review',
  'audit.internal',
  'audit.record_review',
  'info_system.access_review',
  'supplier.evaluation',
];

const overdueCheck =
  (name, isWanted, clause) =>
  (scope, {overdue}) =>
    overdue
      .filter((item) => isWanted(item, scope.today))
      .map((item) => ({
        clause: clause ?? typeOf(item.type).clauseRefs[0],
        title: t(`gaps.overdue.${name}`, {task: titleOf(item), noun: translateDefinition(typeOf(item.type).noun)}),
        detail: joinParts(
          subjectNameOf(item),
          t(item.wasPaused ? 'gaps.dueThenPaused' : 'gaps.due', {day: formatDay(item.dueDate)}),
        ),
        item,
      }));

// One that is due because it failed is listed as that failure.
export function overdueCalibrations(scope, shared) {
  const failed = shared.devices.filter(({calibrations}) => openFailure(calibrations, scope.today));
  const failedIds = new Set(failed.map(({device}) => device.id));
  const isOnlyLate = ({sourceType, sourceId}) => sourceType === 'calibration' && !failedIds.has(sourceId);
  return overdueCheck('calibration', isOnlyLate, '6.5.2')(scope, shared);
}

export const overdueMaintenance = overdueCheck('maintenance', (item) => item.sourceType === 'maintenance', '6.4.5');

export const overdueDocuments = overdueCheck('document', (item) => item.sourceType === 'document_review', '8.3.2');

// A month is signed during the next. That holds too for a sheet or review that has to be signed again.
const isSheetLate = ({type, sourceType, part, record}, today) =>
  REVIEWS.includes(type) && addMonths(sourceType === 'month_end' ? part : record.values.month, 1) < startOfMonth(today);

const lateReviews = overdueCheck(
  'review',
  (item, today) => item.part === 'reviewDue' || REVIEW_CYCLES.includes(item.type) || isSheetLate(item, today),
);

export async function overdueReviews(scope, {overdue, period}) {
  const keyOf = ({type, sourceId, part}) => [type, sourceId, part].join();
  const listed = new Set(overdue.map(keyOf));
  const paused = (await overdueDespitePauses(scope, REVIEW_CYCLES, period)).filter((item) => !listed.has(keyOf(item)));
  return lateReviews(scope, {overdue: [...overdue, ...paused.map((item) => ({...item, wasPaused: true}))]});
}

export const lapsedCompetence = overdueCheck('competence', (item) => typeOf(item.type).category === 'competency');

export const lateActions = overdueCheck('action', (item) => item.type === 'nonconformity', '8.7');
