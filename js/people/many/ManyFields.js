import {typeOf} from '../../records/definitions/Definitions';
import {ASSESSMENT, AUTHORIZATION} from '../PersonStanding';

export const TRAINING = 'training.technical';

/** A record's field on this form, where it may need another key or label to stand beside those of other steps. */
const borrowed = (type, key, changes) => ({...typeOf(type).fieldsByKey[key], recordKey: key, ...changes});

const several = (key, label, to) => ({key, label, type: 'link', to, multiple: true});

const METHODS = typeOf(ASSESSMENT).fields.filter(({type}) => type === 'bool');

export const STEP_FIELDS = {
  train: [
    borrowed(TRAINING, 'topic', {label: 'Training topic'}),
    borrowed(TRAINING, 'trainer'),
    borrowed(TRAINING, 'hours'),
    borrowed(TRAINING, 'outcome', {key: 'trainingOutcome', label: 'Training outcome'}),
    borrowed(TRAINING, 'refresherDue'),
  ],
  assess: [
    borrowed(ASSESSMENT, 'assessor'),
    borrowed(ASSESSMENT, 'occasion'),
    {
      key: 'methods',
      label: 'How assessed',
      type: 'select',
      multiple: true,
      options: METHODS.map(({key}) => key),
      optionLabels: Object.fromEntries(METHODS.map(({key, label}) => [key, label])),
    },
    borrowed(ASSESSMENT, 'outcome', {label: 'Assessment outcome'}),
    borrowed(ASSESSMENT, 'action'),
    borrowed(ASSESSMENT, 'nextDue'),
  ],
  authorize: [
    {...typeOf(AUTHORIZATION).fieldsByKey.activity, key: 'activities', multiple: true},
    borrowed(AUTHORIZATION, 'grantedBy'),
    borrowed(AUTHORIZATION, 'validUntil'),
  ],
};

const FIRST = [
  {
    key: 'purpose',
    label: 'Purpose',
    type: 'select',
    options: ['new', 'renew'],
    optionLabels: {new: 'New work', renew: 'Renewal'},
    required: true,
  },
  {
    key: 'steps',
    label: 'To record',
    type: 'select',
    multiple: true,
    options: Object.keys(STEP_FIELDS),
    optionLabels: {train: 'Training', assess: 'Assessment', authorize: 'Authorization'},
    required: true,
  },
  {...several('people', 'People'), required: true},
  several('groups', 'Device groups', 'device_group'),
  several('tests', 'Tests', 'test_menu'),
  several('devices', 'Equipment', 'equipment'),
];

const LAST = [borrowed(AUTHORIZATION, 'occurredAt', {label: 'Date and time'}), borrowed(AUTHORIZATION, 'note')];

/** The form's fields, given its values so far. */
export function fieldsFor({steps, purpose, outcome}) {
  const ofSteps = Object.entries(STEP_FIELDS).flatMap(([step, fields]) => (steps?.includes(step) ? fields : []));
  const needless = [purpose === 'renew' && 'activities', outcome !== 'not_competent' && 'action'];
  return [...FIRST, ...ofSteps.filter(({key}) => !needless.includes(key)), ...LAST];
}
