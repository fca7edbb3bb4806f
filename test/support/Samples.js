import {typeOf} from '../../js/records/definitions/Definitions';
import {optionsOf} from '../../js/records/definitions/FieldReaders';

const ITEMS = [{item: 'Clean'}];
const ANSWERS = [{item: 'Clean', answer: 'Yes'}];
const BETTER = {
  checklist: {items: ITEMS},
  'safety.routine_check': {answers: ANSWERS},
  qc_panel: {controls: [{control: 'Positive'}], items: ITEMS},
  'iqc.panel': {control: 'Positive', answers: ANSWERS},
  env_limit: {min: '2', max: '8'},
  environment: {value: '4'},
  qc_series: {targetMean: '100', targetSd: '2'},
};
let serial = 0;

async function sampleValue(lab, field) {
  const {today, operator} = lab.store.getState();
  const makers = {
    text: () => `Sample ${++serial}`,
    number: () => String(Math.max(field.min ?? 1, 1)),
    date: () => today,
    datetime: () => lab.device.clock.now().toISOString(),
    select: () => (field.multiple ? optionsOf(field).slice(0, 1) : optionsOf(field)[0]),
    bool: () => true,
    operator: () => operator.id,
    link: async () => (await addSample(lab, field.to === 'any' ? 'test_menu' : field.to)).id,
  };
  return makers[field.type]();
}

/** `given`, with something plausible in every other field that the type requires. Linked records are added. */
export async function sampleInput(lab, type, given) {
  const input = {...BETTER[type], ...given};
  for (;;) {
    const {problems} = await lab.records.preview(type, input);
    const key = Object.keys(problems).find((field) => problems[field].key === 'problems.required' && !(field in input));
    if (!key) {
      return input;
    }
    input[key] = await sampleValue(lab, typeOf(type).fieldsByKey[key]);
  }
}

/** Adds a valid record of any type, so that a test need name only the values that it is about. */
export const addSample = async (lab, type, given) => lab.records.add(type, await sampleInput(lab, type, given));
