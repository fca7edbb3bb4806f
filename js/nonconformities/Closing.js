import {typeOf} from '../records/definitions/Definitions';
import {readFields} from '../records/definitions/FieldReaders';
import {areUnchanged} from '../records/definitions/Values';
import {refuseProblems} from '../utilities/Errors';
import {sameNameKey} from '../utilities/Text';

const {fieldsByKey} = typeOf('nonconformity');

export const requiredField = (key) => ({...fieldsByKey[key], required: true});

export const ACTION_FIELDS = [
  ...['rootCause', 'correctiveAction', 'actionDoneOn'].map(requiredField),
  fieldsByKey.checkDue,
];

export const isIneffective = (values) => values.effective === 'no';

// One that was reopened by mistake can simply be closed again.
const isRepeatOfFailed = ({values}, previous) =>
  Boolean(previous?.values.furtherActionDue && !values.furtherActionDue && values.correctiveAction) &&
  (isIneffective(previous.values) || !values.closedOn) &&
  sameNameKey(values.correctiveAction) === sameNameKey(previous.values.correctiveAction ?? '');

/** Reopening withdraws the finding on which it was closed. History keeps it. */
export function withdrawCheck({today}, {values}, previous) {
  const isReopened = previous?.values.closedOn && !values.closedOn;
  return isReopened && !isIneffective(values)
    ? {effective: null, verifiedBy: null, checkDue: null, furtherActionDue: values.furtherActionDue ?? today}
    : {};
}

/** A failed action, or a reopening, makes another fall due until it is recorded: that day, unless a later one is given. */
export function planFurtherAction({today}, record, previous) {
  const {values} = record;
  if (isIneffective(values)) {
    return {furtherActionDue: values.furtherActionDue ?? today, repeatReason: null};
  }
  const owed = previous?.values.furtherActionDue;
  const isAnswered = owed && (isIneffective(previous.values) || !areUnchanged(['actionDoneOn'], record, previous));
  const isStillOwed = !values.closedOn && (previous?.values.closedOn || (owed && !isAnswered));
  return isStillOwed ? {} : {furtherActionDue: null};
}

const refusal = (name) => ({key: `nonconformities.${name}`, acrossFields: true});

export function checkClosing(scope, record, previous) {
  const {closedOn, effective, actionDoneOn, repeatReason} = record.values;
  const isAsSaved = areUnchanged(['closedOn', 'effective', 'actionDoneOn'], record, previous);
  return {
    ...(closedOn && effective === 'no' && {effective: refusal('notEffective')}),
    ...(effective === 'yes' && !actionDoneOn && !isAsSaved && {actionDoneOn: refusal('actionNotDone')}),
    ...(isRepeatOfFailed(record, previous) && !repeatReason && {repeatReason: refusal('sameAction')}),
  };
}

/** Recording an action that was owed replaces what was planned, and a check or a closing replaces the last finding. */
export function actionKeys({values: was}, {values: now}) {
  const isFirstAction = !was.actionDoneOn && now.actionDoneOn;
  const isFurtherAction =
    !was.closedOn && (was.furtherActionDue || was.effective) && !now.furtherActionDue && !now.effective;
  const isChecked = (!was.effective && now.effective) || (!was.closedOn && now.closedOn);
  const finding = ['effective', 'verifiedBy', 'furtherActionDue', 'repeatReason'];
  return isFirstAction || isFurtherAction ? [...ACTION_FIELDS.map(({key}) => key), ...finding] : isChecked && finding;
}

/** `lab.nonconformities` */
export const createNonconformities = (lab) => ({
  /** The keys of the fields that stand between a nonconformity and its closing. */
  async missingToClose(id) {
    const {problems} = await lab.records.preview('nonconformity', {closedOn: lab.store.getState().today}, id);
    return Object.keys(problems);
  },

  /** A further action needs a check of its own, so the last one's answer is cleared. History keeps it. */
  recordAction: (id, answers) =>
    lab.write((scope) => {
      refuseProblems(readFields(ACTION_FIELDS, answers, scope).problems);
      return scope.update(id, {...answers, effective: null, furtherActionDue: null});
    }),

  /** Saves the answers and closes it today. If they say that the action was not effective, it stays open. */
  close: (id, answers = {}) =>
    lab.write((scope) =>
      scope.update(id, {
        ...answers,
        ...(answers.effective && {verifiedBy: scope.operatorId}),
        closedOn: isIneffective(answers) ? null : scope.today,
      }),
    ),
});
