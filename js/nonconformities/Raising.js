import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {categoryOf, typeOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, nounOf, summaryOf} from '../records/definitions/Describe';
import {joinParts} from '../utilities/Text';

// By type, category or stage, whichever is found first.
const SOURCES = {
  'audit.internal': 'internal_audit',
  'audit.external': 'external_assessment',
  iqc: 'iqc',
  eqa: 'eqa',
  environment: 'environment',
  complaint: 'complaint',
  equipment: 'equipment',
  calibration: 'equipment',
  maintenance: 'equipment',
  equipment_event: 'equipment',
  reagent: 'bench',
  pre: 'bench',
  exam: 'bench',
  post: 'bench',
};

// A complaint, an incident or a fault starts out as a problem, and has still happened once it is dealt with.
const beganAsProblem = (record) => typeOf(record.type).states.some(({when, tone}) => !when && tone === 'problem');

export const hasFailed = (record) =>
  Boolean(categoryOf(record.type).stage) && (chipOf(record)?.tone === 'problem' || beganAsProblem(record));

function accountOf(record) {
  const when = {noun: nounOf(record), day: formatDay(record.day)};
  if (typeOf(record.type).private) {
    return {description: t('nonconformities.fromPrivate', when)};
  }
  const {correctiveNote, immediateAction, action} = record.values;
  const what = joinParts(nameOf(record), summaryOf(record));
  return {
    description: t('nonconformities.from', {...when, state: chipOf(record).label, what}),
    immediateAction: correctiveNote ?? immediateAction ?? action,
  };
}

/** What a nonconformity starts with when it is raised from a failed record, or found by an audit. */
export const raisedFrom = (record) => ({
  sourceRecord: record.id,
  source: SOURCES[record.type] ?? SOURCES[record.category] ?? SOURCES[categoryOf(record.type).stage] ?? 'other',
  ...(hasFailed(record) && accountOf(record)),
});
