import {NEWLY_DATED} from './003-Periods';
import {distinct, groupBy} from './Frozen';

// Marks the values that were corrected before corrections were marked, by reading the edits in the audit log.

const words = (text) => text.trim().split(/\s+/);

const FREELY_EDITED = ['document', 'document_version', 'floor_plan', 'cycle.pause'];

// Worked out from other values, or dates that move on in the normal course of things.
const NEVER_CORRECTED = words(`
  periods correction judgement limitMin limitMax z violations ruleHits mean sd runId met onTime limitMinutes
  minutesToNotify scorePct error withinTolerance withinTarget tatMin preExamMin onTimePct transitMin downtimeMin
  downtimeHours expandedPct expandedFrom outsidePct score residualScore balance disposeOn useBy symbol entries gaps
  planSteps wasAcceptedFrom wasAcceptedTo verifiedBy furtherActionDue reviewDue plannedFor keepUntil licenceExpiry
  certificateExpiry repairExpected resultExpected`);

// Those of one type that are worked out, or whose earlier values are kept as periods.
const NEVER_CORRECTED_IN = {
  env_limit: words('min max slots closedDays unit'),
  qc_series: words('targetMean targetSd cycleDays closedDays rules'),
  'indicator.definition': words('direction target'),
  'indicator.measurement': words('value direction target'),
  'iqc.quantitative': words('accepted rules'),
  'iqc.review': ['summary'],
  'eqa.comparability': ['differencePct'],
  nonconformity: ['status'],
};

const PROVISIONAL = words('pending in_progress under_review held possible unknown too_early quarantined not_reached');
const DONE_LATER = words(
  'problemCorrected usersTold returned backlogReconciled seenByOccupationalHealth recollectionAsked',
);
const VERDICTS = words('judgement accepted violations outcome met acceptable conclusion onTime withinTarget');
const QUICK_MEND_MS = 10 * 60 * 1000;

function isStep({type, diff}) {
  const isDecision = type === 'reagent.lot' && (diff.accepted?.[0] === 'pending' || diff.accepted?.[1] === 'rejected');
  const isAction = type === 'nonconformity' && (diff.actionDoneOn?.[0] === null || diff.effective?.[0] === 'no');
  return FREELY_EDITED.includes(type) || isDecision || isAction || diff.status?.[0] === 'not_reached';
}

const isQuickMend = ({at, createdAt, isOwn, diff}) =>
  isOwn && new Date(at) - new Date(createdAt) <= QUICK_MEND_MS && !VERDICTS.some((key) => diff[key]);

function correctedKeys({type, diff}) {
  const exempt = [...NEVER_CORRECTED, ...(NEVER_CORRECTED_IN[type] ?? []), ...(NEWLY_DATED[type] ?? [])];
  const wasSettled = (key, [was, now]) =>
    key === 'attachments'
      ? was.some((name) => !now.includes(name))
      : was !== null && !PROVISIONAL.includes(was) && !(was === false && DONE_LATER.includes(key));
  return Object.keys(diff).filter((key) => !exempt.includes(key) && wasSettled(key, diff[key]));
}

async function markEarlierCorrections({sql}) {
  const rows = await sql(
    `SELECT record.seq, type, created_at AS createdAt, at, diff, edit.operator_id = (
      SELECT operator_id FROM audit INDEXED BY audit_by_entity WHERE entity_id = record.id AND action = 'create'
    ) AS isOwn
    FROM audit AS edit CROSS JOIN record ON record.id = edit.entity_id WHERE action = 'update' ORDER BY edit.seq`,
  );
  const edits = rows
    .map((row) => ({...row, diff: JSON.parse(row.diff)}))
    .filter((edit) => !isStep(edit) && !isQuickMend(edit));
  const marks = [...groupBy(edits, ({seq}) => seq)].map(([seq, own]) => [seq, distinct(own.flatMap(correctedKeys))]);
  await sql('UPDATE record SET corrected = mark.value -> 1 FROM json_each(?) AS mark WHERE seq = mark.value ->> 0', [
    JSON.stringify(marks.filter(([, keys]) => keys.length > 0)),
  ]);
}

export const corrections = ['ALTER TABLE record ADD COLUMN corrected TEXT', markEarlierCorrections];
