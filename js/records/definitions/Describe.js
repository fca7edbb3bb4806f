import {formatDay, formatInstant, formatMonth} from '../../locale/Formats';
import {t, translateDefinition} from '../../locale/Locale';
import {joinParts, listOf, shorten} from '../../utilities/Text';
import {clauseHeading} from '../evidence/Clauses';
import {typeOf} from './Definitions';
import {isSignedOff} from './SignOff';
import {contradictionsOf, holds, isBlank, stateOf, valueAt, valueOf} from './Values';

// A record in the lab's words. Rows, record views, search, history and reports all read from here.

const LONGEST_NAME = 100;

export function optionLabel(field, option) {
  if (field.options === 'clauses') {
    return field.multiple ? option : clauseHeading(option);
  }
  return translateDefinition(
    field.optionLabels?.[option] ?? option[0].toUpperCase() + option.slice(1).replace(/_/g, ' '),
  );
}

export const unitOf = ({unit}, record) =>
  unit?.field ? valueAt(record, unit.field) : unit && translateDefinition(unit);

function describeNumber(value, {unit}, record) {
  const isOneOf = String(value) === '1' && typeof unit === 'string';
  const unitText = unitOf({unit: isOneOf ? unit.replace(/s$/, '') : unit}, record);
  return unitText ? `${value} ${unitText}` : String(value);
}

/** An operator under the name that they had then, with the present one beside it if that differs. */
export const nameThen = ({name}, formerName = name) =>
  formerName === name ? name : t('history.formerName', {formerName, name});

function describeOperator(value, {key}, {values, links, formerNames}) {
  const name = links[key] ? nameThen(links[key], formerNames?.[key]) : '';
  return values.confirmedByPin?.includes(key) ? t('pins.confirmed', {name}) : name;
}

// The past of a link that can be given by name may hold a name that no record has.
function describeLink(value, field, {links}) {
  if (field.multiple) {
    return listOf((links[field.key] ?? []).filter(Boolean).map(nameOf));
  }
  const name = field.byName ? value : '';
  return links[field.key] ? targetNameOf(field, links[field.key]) : name;
}

const describers = {
  text: (value) => String(value),
  number: describeNumber,
  date: (value, field) => (field.month ? formatMonth(value) : formatDay(value)),
  datetime: formatInstant,
  select: (value, field) =>
    field.multiple ? value.map((option) => optionLabel(field, option)).join(', ') : optionLabel(field, value),
  bool: (value) => t(value ? 'common.yes' : 'common.no'),
  table: (rows) => t('table.rows', {count: rows.length}),
  operator: describeOperator,
  link: describeLink,
};

export const describeValue = (value, field, record) =>
  isBlank(value) ? '' : describers[field.type](value, field, record);

/** One of a record's values as text; empty when blank. */
export const textOf = (record, key) =>
  describeValue(valueOf(record, key), typeOf(record.type).fieldsByKey[key], record);

export const nounOf = (record) => translateDefinition(typeOf(record.type).noun);

const tellingKeysOf = ({type, values, sharedNames}) =>
  sharedNames?.includes(values.name) ? typeOf(type).toldApartBy : [];

/** These values on one line, with a `unit` beside the value before it: "Potassium · 6.8 mmol/L". */
export function wholeLineOf(record, keys) {
  const withUnit = (key, index) =>
    keys[index + 1] === 'unit' ? `${textOf(record, key)} ${textOf(record, 'unit')}`.trim() : textOf(record, key);
  return joinParts(...keys.map((key, index) => key !== 'unit' && withUnit(key, index)));
}

const lineOf = (record, keys) => shorten(wholeLineOf(record, keys), LONGEST_NAME);

/** A name that another thing shares is followed by what tells them apart: "Glucose meter · GM-07 · Ward 5". */
export const nameOf = (record) =>
  joinParts(lineOf(record, typeOf(record.type).name) || nounOf(record), lineOf(record, tellingKeysOf(record)));

/** These values on one line, to stand beside the record's name, less those that the name already gives. */
export const besideName = (record, ...keys) =>
  lineOf(
    record,
    keys.filter((key) => !tellingKeysOf(record).includes(key)),
  );

/** A link's target. One that is named after what the link lies `within`, as a fault is after its device, says what it is. */
export const targetNameOf = (field, target) =>
  (typeOf(target.type).name.includes(field.within) && shorten(summaryOf(target), LONGEST_NAME)) || nameOf(target);

// A bare date, count or "Yes" says nothing in a row, so those carry their label.
function summaryPart(record, key) {
  const field = typeOf(record.type).fieldsByKey[key];
  if (!field) {
    return translateDefinition(key)
      .replace(/\{(\w+)\}/g, (_, named) => record.values[named] ?? '')
      .trim();
  }
  const text = !field.shownWhen || holds(field.shownWhen, record) ? textOf(record, key) : '';
  const isBare =
    field.type === 'bool' || (field.type === 'number' ? !field.unit : field.type === 'date' && !field.month);
  return text && isBare ? `${translateDefinition(field.label)}: ${text}` : text;
}

export const summaryOf = (record) =>
  joinParts(
    ...typeOf(record.type)
      .summary.filter((key) => !tellingKeysOf(record).includes(key))
      .map((key) => summaryPart(record, key)),
  );

/** The `{tone, label}` of the record's state or, among a past period's evidence, of its state then. */
export function chipOf(record) {
  const state = record.stateThen ?? stateOf(record);
  const label = state && translateDefinition(state.label);
  return state && {tone: state.tone, label: state.byException ? t('form.exception.chip', {label}) : label};
}

/** What a record was passed against, in sentences. Empty unless it is an exception. */
export const contradictionText = (record) =>
  contradictionsOf(record)
    .map(({label}) => translateDefinition(label))
    .join(' ');

/** Who signed a record. Empty for one that still waits for its sign-off. */
export function signerNameOf(record) {
  const {isSignedLater, signOff} = typeOf(record.type);
  return isSignedLater && !isSignedOff(record) ? '' : textOf(record, signOff?.signer ?? 'operatorId');
}

export const isEnteredLate = (record) => record.createdDay > record.day;

export const clockMarkOf = (record) => record.clockBehind && t('history.clock.mark');
