import {allTypes, typeOf} from '../records/definitions/Definitions';
import {
  isFinished,
  isSignedOff,
  isWithdrawn,
  signedAtOf,
  signerKeyOf,
  signOffOf,
  wasEverSignedOff,
} from '../records/definitions/SignOff';
import {SIGN_OFF_HISTORY} from '../records/definitions/SignOffFields';
import {inputOf, valueOf} from '../records/definitions/Values';
import {assess, setValues} from '../records/writing/Assess';
import {isSame} from '../records/writing/Changes';
import {settleException} from '../records/writing/FieldProblems';
import {readReason, storedRecord} from '../records/writing/RecordWriter';
import {refuseProblems, RuleError} from '../utilities/Errors';
import {describeChanges} from './Coverage';

export const SIGNED_TYPES = allTypes.filter((type) => type.signOff).map(({id}) => id);

function refuseIf(isRefused, name) {
  if (isRefused) {
    throw new RuleError(`signOffs.refused.${name}`);
  }
}

function signatureOn(scope, record, previous) {
  const isNamed = record.operatorId !== previous?.operatorId;
  const signedOffBy = isNamed ? record.operatorId : scope.operatorId;
  return {signedAt: scope.now, ...(signerKeyOf(record) === 'signedOffBy' && {signedOffBy})};
}

export const signOffRules = {
  for: SIGNED_TYPES,

  derive(scope, record, previous) {
    const settled = {isWithdrawn: null, dueAgainOn: null};
    if (!isFinished(record)) {
      // A type that is evidence even when unfinished stays withdrawn, or clearing its approver would restore it.
      return typeOf(record.type).evidenceWhen ? settled : {};
    }
    return previous && isFinished(previous) ? {} : {...settled, ...signatureOn(scope, record, previous)};
  },

  signatures: (record) => ({
    [signerKeyOf(record)]: isSignedOff(record) && signedAtOf(record),
    withdrawnBy: record.values.withdrawnAt,
  }),

  guardEdit: (scope, record) => refuseIf(isSignedOff(record) && signOffOf(record).open.length === 0, 'final'),

  guardRemove: (scope, record) => refuseIf(wasEverSignedOff(record), 'kept'),

  check(scope, record, previous) {
    const isAltered = ({key}) =>
      !signOffOf(record).open.includes(key) && !isSame(valueOf(record, key), valueOf(previous, key));
    refuseIf(previous && isSignedOff(previous) && typeOf(record.type).inputFields.some(isAltered), 'final');
  },

  // A check never sees attachments. Where they stay open, they can be added to and no more.
  afterWrite(scope, changes) {
    for (const {before, diff} of changes.filter((change) => change.diff?.attachments && isSignedOff(change.before))) {
      const [was, now] = diff.attachments;
      const isAddition = now.length > was.length && isSame(now.slice(0, was.length), was);
      refuseIf(!isAddition || !signOffOf(before).open.includes('attachments'), 'final');
    }
  },
};

async function store(scope, before, {values, ...facts}, entry) {
  const after = {...before, ...facts, values: {...before.values}};
  setValues(after, values);
  await scope.records.link([after]);
  return scope.replace(before, after, entry);
}

async function withdraw(scope, id, typedReason) {
  const record = await storedRecord(scope, id);
  refuseIf(!isSignedOff(record), 'notSigned');
  const reason = readReason(typedReason);
  const {day} = signOffOf(record);
  const values = {
    ...(day && {firstSignedOn: record.values.firstSignedOn ?? record.values[day] ?? record.day}),
    isWithdrawn: true,
    withdrawnBy: scope.operatorId,
    withdrawnAt: scope.now,
    withdrawalReason: reason,
    signedOffBy: null,
    signedAt: null,
    changedOn: null,
    dueAgainOn: scope.today,
  };
  return store(scope, record, {values}, {action: 'withdraw', reason});
}

/** The figures that the record would have if it were entered now. */
async function figuresAfresh(scope, record, said) {
  const type = typeOf(record.type);
  const [{record: fresh, problems}] = await assess(scope, type, [{...inputOf(record), ...said}]);
  refuseProblems(Object.fromEntries(Object.entries(problems).filter(([key]) => key in said)));
  const isAfresh = ({key, derived}) => key in said || (derived === 'stored' && !SIGN_OFF_HISTORY.includes(key));
  return Object.fromEntries(type.fields.filter(isAfresh).map(({key}) => [key, fresh.values[key]]));
}

/** `said` are values that the signer gives with this signature. */
export async function signAgain(scope, id, said = {}) {
  const {operatorId, now, today} = scope;
  const record = await storedRecord(scope, id);
  refuseIf(!isWithdrawn(record) && !record.values.changedOn, 'nothingToSign');
  if (!scope.operators.some((operator) => operator.id === operatorId && operator.active)) {
    throw new RuleError('problems.operatorGone');
  }
  const {signer, day} = signOffOf(record);
  const values = {
    ...(await figuresAfresh(scope, record, said)),
    ...(day && {[day]: today}),
    signedAt: now,
    isWithdrawn: null,
    changedOn: null,
    dueAgainOn: null,
  };
  const signed =
    signer === 'operatorId'
      ? {values, operatorId, occurredAt: now, day: today}
      : {values: {...values, [signer]: operatorId}};
  const after = {...record, values: {...record.values, ...signed.values}};
  refuseIf(!isFinished(after), 'unfinished');
  const problems = {};
  if (typeOf(record.type).contradictions) {
    settleException({record: after, problems}, record);
  }
  refuseIf(problems.exceptionReason, 'againstFigures');
  return store(scope, record, signed, {action: 'sign'});
}

/** `lab.signOffs` */
export const createSignOffs = (lab) => ({
  withdraw: (id, reason) => lab.write((scope) => withdraw(scope, id, reason)),

  /** Signs a withdrawn record, or a review whose entries have changed, as it now stands. */
  sign: (id, {operatorId} = {}) => lab.write((scope) => signAgain(scope, id), {operatorId}),

  /** What has changed since a review was signed: `{count, hidden, entries}`. Inspection's `hidden` are deletions. */
  changes: (id) => lab.read((scope) => describeChanges(scope, id)),
});
