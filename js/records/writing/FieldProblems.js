import Big from 'big.js';
import {translateDefinition} from '../../locale/Locale';
import {dateOrderProblem, isTime} from '../definitions/DateOrder';
import {EXCEPTION_REASON, typesOf} from '../definitions/Definitions';
import {contradictionText} from '../definitions/Describe';
import {problem} from '../definitions/FieldReaders';
import {areUnchanged, isBlank, isRequired, valueOf} from '../definitions/Values';

function linkProblem(type, field, record, previous) {
  const target = record.links[field.key];
  if (field.type === 'operator') {
    const isNewSignature = field.key === 'operatorId' && record.operatorId !== previous?.operatorId;
    return !target || (isNewSignature && !target.active) ? problem('operatorGone') : undefined;
  }
  const canBeLinked = (one) =>
    one &&
    !one.deletedAt &&
    one.id !== record.id &&
    (field.to === 'any' || typesOf(field.to).some(({id}) => id === one.type));
  if (!(field.multiple ? target.every(canBeLinked) : canBeLinked(target))) {
    return problem('linkGone');
  }
  const isElsewhere = field.within && target.values[field.within] !== record.values[field.within];
  if (isElsewhere && !areUnchanged([field.key, field.within], record, previous)) {
    return problem('linkElsewhere', {other: translateDefinition(type.fieldsByKey[field.within].label)});
  }
}

function sizeProblem(type, {key, atMost}, record, previous) {
  const most = record.values[atMost];
  if (most && !areUnchanged([key, atMost], record, previous) && Big(record.values[key]).gt(most)) {
    return problem('aboveField', {other: translateDefinition(type.fieldsByKey[atMost].label)});
  }
}

/** What is wrong with a value that could be read, given the rest of its record. A date set by a rule is taken as it is. */
export function fieldProblem(type, field, record, previous, wasTyped) {
  if (isBlank(valueOf(record, field.key))) {
    return isRequired(field, record) ? problem('required') : undefined;
  }
  if (field.type === 'link' || field.type === 'operator') {
    return linkProblem(type, field, record, previous);
  }
  if (isTime(field)) {
    return wasTyped && dateOrderProblem(type, field, record, previous);
  }
  return field.atMost && sizeProblem(type, field, record, previous);
}

/** A pass against the figures needs a reason, and no other record keeps one. One saved without it can still be edited. */
export function settleException({record, problems}, previous) {
  const {key} = EXCEPTION_REASON;
  const against = contradictionText(record);
  const wasUnexplained = previous && !previous.values[key] && contradictionText(previous) === against;
  if (!against) {
    delete record.values[key];
    delete problems[key];
  } else if (!record.values[key] && !wasUnexplained) {
    problems[key] ??= {...problem('needsReason', {against}), acrossFields: true};
  }
}
