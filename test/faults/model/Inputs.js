import {EXCEPTION_REASON, typeOf, typesOf} from '../../../js/records/definitions/Definitions';
import {optionsOf} from '../../../js/records/definitions/FieldReaders';
import {typedColumnsOf} from '../../../js/records/definitions/Tables';
import {applies, isException} from '../../../js/records/definitions/Values';
import {addDays, startOfMonth} from '../../../js/utilities/Dates';
import {at} from '../../support/TestLab';
import {entriesOf} from './Model';

// Few, so that names, subjects and unique keys often collide.
export const WORDS = ['Glucose', 'glucose', 'Cobas', 'Fridge 1', 'Réactif', '离心机', 'O’Neill "7"', '100%', 'Ward_B'];

const CYCLES = ['environment', 'iqc.quantitative', 'maintenance.performed', 'info_system.backup'];
const REPAIRS = 4;

const ITEMS = ['5', '6'].map((max) => [{item: 'pH', answerType: 'number', max}]);
const ANSWERS = ['4', '5.5'].map((answer) => [{item: 'pH', answer}]);

const LIKELY = {
  checklist: {items: ITEMS},
  'maintenance.plan': {items: ITEMS},
  qc_panel: {items: ITEMS, controls: [[{control: 'Low'}, {control: 'High'}]], confirmed: [true]},
  'iqc.panel': {answers: ANSWERS, control: ['Low', 'High']},
  'maintenance.performed': {answers: ANSWERS},
  'safety.routine_check': {answers: ANSWERS},
  env_limit: {min: ['2', '-20'], max: ['6', '8'], parameter: ['temperature']},
  environment: {value: ['4', '7.5', '9']},
  qc_series: {targetMean: ['100', '101'], targetSd: ['2'], analyte: ['Glucose']},
  'iqc.quantitative': {value: ['100', '102.5', '105', '105', '95', '107'], runId: [null]},
  'safety.chemical': {name: ['Xylene', 'xylene']},
  // This would add a fault, which the model adds by itself.
  ...Object.fromEntries(typesOf('calibration').map(({id}) => [id, {takeOutOfService: [null]}])),
  // The lab would put these in order. GroupSteps.js names several devices.
  test_menu: {otherDevices: [null]},
  document: {version: ['3']},
  'cycle.length': {recordType: ['info_system.backup'], source: [null]},
  'cycle.pause': {recordType: CYCLES, source: [null]},
  'cycle.end': {recordType: ['info_system.backup'], source: ['info_system.backup:glucose']},
};

export const recentTime = ({lab, dice}) =>
  at(addDays(lab.store.getState().today, -dice.pick([1, 1, 2, 9, 40])), dice.pick(['00:10', '08:00', '23:50']));

function anyValue(world, field) {
  const {lab, model, dice} = world;
  const {today, operators} = lab.store.getState();
  const day = () => addDays(today, dice.pick(field.past ? [0, 0, -1, -40] : [-3, 0, 2, 40, 400]));
  const makers = {
    text: () => dice.pick(WORDS),
    number: () => String(Math.max(field.min ?? 1, 1) + dice.roll(4)),
    date: () => (field.month ? startOfMonth(day()) : day()),
    datetime: () => (dice.oneIn(2) ? lab.device.clock.now().toISOString() : recentTime(world)),
    select() {
      const chosen = [dice.pick(optionsOf(field)), dice.pick(optionsOf(field))];
      return field.multiple ? optionsOf(field).filter((option) => chosen.includes(option)) : chosen[0];
    },
    table: () => [Object.fromEntries(typedColumnsOf(field).map((column) => [column.key, anyValue(world, column)]))],
    bool: () => dice.oneIn(2),
    operator: () => dice.pick(operators).id,
    link: () => dice.pick(entriesOf(model, field.to))?.id ?? null,
  };
  return makers[field.type]();
}

/** Something in every field of a new record or, given an `id`, in some fields of an edit. It is usually valid. */
export async function anyInput(world, type, id) {
  const {lab, dice} = world;
  const {inputFields, fieldsByKey} = typeOf(type);
  const filled = (field) => (LIKELY[type]?.[field.key] ? dice.pick(LIKELY[type][field.key]) : anyValue(world, field));
  const isNeeded = ({key, required}) => required || key === 'occurredAt' || key === 'operatorId';
  const typed = (field) => (isNeeded(field) || dice.oneIn(field.past ? 5 : 2) ? filled(field) : null);
  const input = Object.fromEntries(
    inputFields.filter(() => !id || dice.oneIn(3)).map((field) => [field.key, typed(field)]),
  );

  for (let repair = 0; repair < REPAIRS; repair++) {
    const {problems} = await lab.records.preview(type, input, id);
    const marked = Object.keys(problems).filter((key) => fieldsByKey[key]);
    if (marked.length === 0) {
      break;
    }
    for (const key of marked) {
      input[key] = (problems[key].key === 'problems.required' ? filled : typed)(fieldsByKey[key]);
    }
  }
  // As on a form, a field that goes with another answer is left empty.
  const {record} = await lab.records.preview(type, input, id);
  const isAsked = (field) => (field === EXCEPTION_REASON ? isException(record) : applies(field, record));
  return {...input, ...Object.fromEntries(inputFields.filter((field) => !isAsked(field)).map(({key}) => [key, null]))};
}
