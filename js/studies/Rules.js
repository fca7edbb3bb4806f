import {typeOf} from '../records/definitions/Definitions';
import {isSignedOff} from '../records/definitions/SignOff';
import {isSame} from '../records/writing/Changes';
import {sameNameKey} from '../utilities/Text';
import {readControlLots} from './ControlLots';
import {COUNTS} from './judging/AgreementStudy';
import {STUDY_TYPES, workOut} from './Studies';

const refusal = (name) => ({key: `studies.refused.${name}`, acrossFields: true});

/** A test's amount holds only in the test's own unit. */
function allowedErrorOfTest({values, links: {test}}, unit = '') {
  const isOwn = values.allowedErrorPct ?? values.allowedErrorAmount;
  const {allowedErrorPct, allowedErrorAmount, unit: testUnit = unit} = test?.values ?? {};
  return !isOwn && {allowedErrorPct, ...(sameNameKey(unit) === sameNameKey(testUnit) && {allowedErrorAmount})};
}

async function sourcesOf(scope, record) {
  if (record.values.study !== 'uncertainty') {
    return record.values.controlLots && {controlLots: null, unit: null};
  }
  const {rows, unit} = await readControlLots(scope, record.values);
  return {controlLots: rows, unit, ...allowedErrorOfTest(record, unit)};
}

export async function workOutAfresh(scope, record) {
  const sources = await sourcesOf(scope, record);
  return {...sources, ...workOut({...record.values, ...sources})};
}

/** What was signed for stays as it is, whatever becomes of the QC or the test behind it. */
const derive = (scope, record, previous) => (previous && isSignedOff(previous) ? {} : workOutAfresh(scope, record));

function keepResults(scope, {type, values}, previous) {
  const shortened = typeOf(type).fields.find(
    ({key, leftOutBy}) => leftOutBy && previous?.values[key]?.length > (values[key]?.length ?? 0),
  );
  if (!shortened) {
    return {};
  }
  return values.study === previous.values.study
    ? {[shortened.key]: refusal('removed')}
    : {study: refusal('otherStudy')};
}

function pairsOrCounts(scope, {values}) {
  const typed = values.calls && Object.keys(COUNTS).find((key) => values[key]);
  return typed ? {[typed]: refusal('pairsAndCounts')} : {};
}

/** A lot is no sign-off, so this keeps the comparison on which it was decided, and lets none be added under its signature. */
function keepGrounds(scope, {type, values}, previous) {
  const isDecided = ['accepted', 'rejected'].includes(values.accepted) && values.accepted === previous?.values.accepted;
  const changed = typeOf(type).inputFields.find(
    ({key, appliesWhen}) => isDecided && appliesWhen?.field === 'study' && !isSame(values[key], previous.values[key]),
  );
  return changed ? {[changed.key]: refusal('decided')} : {};
}

const twoInstruments = (scope, {values: {figures, device, referenceDevice}}) =>
  figures && device && device === referenceDevice ? {referenceDevice: refusal('sameDevice')} : {};

/** A comparison that is still being run has compared nothing yet. */
async function lastCompared({records}, filter) {
  const done = await records.firstThat(filter, ({values}) => !values.figures || values.outcome !== 'pending');
  return {record: done, done};
}

export const studyRules = [
  {for: STUDY_TYPES, derive, check: keepResults},
  {for: STUDY_TYPES, check: pairsOrCounts},
  {for: 'reagent.lot', check: keepGrounds},
  {for: 'eqa.comparability', check: twoInstruments, lastInCycle: lastCompared},
];
