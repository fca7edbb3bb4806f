import {typeOf} from '../records/definitions/Definitions';
import {readFields} from '../records/definitions/FieldReaders';
import {refuseProblems} from '../utilities/Errors';

const {fieldsByKey} = typeOf('nonconformity');

export const requiredField = (key) => ({...fieldsByKey[key], required: true});

export const ACTION_FIELDS = [
  ...['rootCause', 'correctiveAction', 'actionDoneOn'].map(requiredField),
  fieldsByKey.checkDue,
];

export const isIneffective = (values) => values.effective === 'no';

/** An action found not to work makes another fall due: that day, unless a later one is given. */
export const planFurtherAction = ({today}, {values}) => ({
  furtherActionDue: isIneffective(values) ? (values.furtherActionDue ?? today) : null,
});

export const checkClosing = (scope, {values}) =>
  values.closedOn && isIneffective(values) ? {effective: {key: 'nonconformities.notEffective'}} : {};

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
      return scope.update(id, {...answers, effective: null, verifiedBy: null});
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
