import {addDays} from '../../utilities/Dates';
import {refuseProblems, RuleError} from '../../utilities/Errors';
import {sameNameKey} from '../../utilities/Text';
import {optionLabel} from '../definitions/Describe';
import {defaultsOf, problem, readFields} from '../definitions/FieldReaders';
import {writeAudit} from '../history/AuditQueries';
import {changeFrom} from '../history/EffectiveDated';
import {followRename} from '../search/SearchIndex';
import {diffOf} from '../writing/Changes';
import {storeOperator} from './OperatorQueries';

export const OPERATOR_FIELDS = [
  {key: 'name', label: 'Operator name', type: 'text', required: true},
  {
    key: 'role',
    label: 'Role',
    type: 'select',
    options: ['technologist', 'quality_manager', 'other'],
    default: 'technologist',
    required: true,
    help: 'A label only. It gives no rights and takes none away.',
  },
  {key: 'active', label: 'Active', type: 'bool', default: true, required: true},
];

export const roleOf = (operator) => optionLabel({}, operator.role);

const asPrinted = (name) => sameNameKey(name).replace(/\s+/g, ' ');

export const operatorNamed = (operators, name) =>
  operators.find((operator) => asPrinted(operator.name) === asPrinted(name ?? ''));

// Someone who is deactivated was still active for part of that day.
function activePeriods(before, active, today) {
  if (!before) {
    return [{from: today, active}];
  }
  return active === before.active
    ? before.periods
    : changeFrom(before.periods, {active}, active ? today : addDays(today, 1));
}

/** Adds an operator or, given an `id`, changes one. */
export async function saveOperator(scope, input) {
  const {operators} = scope;
  const before = operators.find(({id}) => id === input.id);
  const others = operators.filter((operator) => operator !== before);
  const {values, problems} = readFields(OPERATOR_FIELDS, {...defaultsOf(OPERATOR_FIELDS), ...before, ...input});
  if (values.name !== before?.name && operatorNamed(others, values.name)) {
    problems.name = problem('duplicate', {value: values.name});
  }
  refuseProblems(problems);
  if (![values, ...others].some((operator) => operator.active)) {
    throw new RuleError('errors.lastOperator');
  }

  const after = {
    id: before?.id ?? scope.newId(),
    ...values,
    periods: activePeriods(before, values.active, scope.today),
  };
  const diff = diffOf(before ?? {}, after);
  if (Object.keys(diff).length > 0) {
    const author = {...scope, operatorId: scope.operatorId ?? after.id};
    await storeOperator(scope, after);
    await writeAudit(author, {entity: 'operator', entityId: after.id, action: before ? 'update' : 'create', diff});
    await scope.rereadRoster();
    await followRename(scope, before ?? after, after);
    await scope.announce([{before, after}]);
  }
  return after;
}

/** `lab.operators` */
export const createOperators = (lab) => ({
  async save(input) {
    const saved = await lab.write((scope) => saveOperator(scope, input));
    if (!saved.active) {
      // Whoever has taken over goes on signing, even if this operator comes back.
      await Promise.allSettled([lab.operators.switchTo(lab.store.getState().operator.id)]);
    }
    return saved;
  },
  switchTo: (operatorId) => lab.session.update({operatorId}),
});
