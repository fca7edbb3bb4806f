import {formatDay} from '../locale/Formats';
import {valuesOn} from '../records/Dated';
import {judgementOf} from './Judgement';
import {slotAt} from './Slots';

const limitOn = ({links: {limit}, day}) => (limit?.type === 'env_limit' ? valuesOn(limit, day) : undefined);

const staysPut = (reading, previous) =>
  previous?.values.limit === reading.values.limit && previous?.day === reading.day;

const slotByTime = (reading) => slotAt(limitOn(reading).slots, reading.occurredAt);

// A slot that came from the time follows the time when that is corrected. One that somebody chose stays.
function slotOf(reading, previous) {
  const {slot, limit} = reading.values;
  const hasMoved = previous && (previous.occurredAt !== reading.occurredAt || previous.values.limit !== limit);
  const follows = hasMoved && slot === previous.values.slot && slot === slotByTime(previous);
  return slot && !follows ? slot : slotByTime(reading);
}

export const readingRules = {
  for: 'environment',

  derive(scope, reading, previous) {
    const limit = limitOn(reading);
    if (!limit) {
      return {limitMin: null, limitMax: null, judgement: null};
    }
    const {limitMin = limit.min, limitMax = limit.max} = staysPut(reading, previous) ? previous.values : {};
    const judgement = reading.values.value && judgementOf({...reading.values, limitMin, limitMax});
    return {limitMin, limitMax, judgement, slot: slotOf(reading, previous)};
  },

  check(scope, reading, previous) {
    const endedOn = reading.links.limit?.values.endedOn;
    if (reading.day > endedOn && !staysPut(reading, previous)) {
      return {limit: {key: 'environment.limitEnded', params: {day: formatDay(endedOn)}}};
    }
  },
};

export const limitRules = {
  for: 'env_limit',

  async check({records}, {id, values}, previous) {
    const isRelabelled = previous && previous.values.parameter !== values.parameter;
    if (isRelabelled && (await records.latest({of: 'environment', subject: id, bare: true}))) {
      return {parameter: {key: 'environment.parameterFixed'}};
    }
    if (values.min && values.min === values.max) {
      return {min: {key: 'environment.minNotBelowMax'}};
    }
  },
};
