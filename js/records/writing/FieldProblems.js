import Big from 'big.js';
import {translateDefinition} from '../../locale/Locale';
import {dateOrderProblem, isTime} from '../definitions/DateOrder';
import {EXCEPTION_REASON, typesOf} from '../definitions/Definitions';
import {contradictionText} from '../definitions/Describe';
import {problem} from '../definitions/FieldReaders';
import {areUnchanged, isBlank, readerAt, requirementOf} from '../definitions/Values';

function operatorProblem(type, {key}, record, previous) {
  const operator = record.links[key];
  const isNewSignature = key === 'operatorId' && record.operatorId !== previous?.operatorId;
  return !operator || (isNewSignature && !operator.active) ? problem('operatorGone') : undefined;
}

const canBeLinked = ({to}, record, target) =>
  target &&
  !target.deletedAt &&
  target.id !== record.id &&
  (to === target.type || to === 'any' || typesOf(to).some(({id}) => id === target.type));

function linkProblem(type, field, record, previous) {
  const target = record.links[field.key];
  if (!(field.multiple ? target.every((one) => canBeLinked(field, record, one)) : canBeLinked(field, record, target))) {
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

const RULES = {operator: operatorProblem, link: linkProblem, date: dateOrderProblem, datetime: dateOrderProblem};

/**
 * Notes what is wrong with each entry's value for a field, given the rest of its record. A date that is not among the
 * entry's `typedKeys` was set by a rule, and is taken as it is.
 */
export function checkField(type, field, entries, {previous, typedKeys}) {
  const {key} = field;
  const rule = field.atMost ? sizeProblem : RULES[field.type];
  const isNeeded = requirementOf(field);
  const [read, isDate] = [readerAt(key), isTime(field)];
  if (rule || isNeeded) {
    entries.forEach(({record, problems}, index) => {
      const found = isBlank(read(record))
        ? isNeeded?.(record) && problem('required')
        : rule && (!isDate || typedKeys[index].includes(key)) && rule(type, field, record, previous);
      if (found) {
        problems[key] ??= found;
      }
    });
  }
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
