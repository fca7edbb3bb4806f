import {acceptanceLimitsOf, keepsOriginalLimits, refuseAfterEnd} from '../records/history/AcceptanceLimits';
import {valueOn} from '../records/history/EffectiveDated';
import {judgementOf} from './Judgement';
import {lateSlotsAfter, slotAt} from './Slots';

const slotByTime = ({links, day, occurredAt}) => slotAt(valueOn(links.limit, 'slots', day), occurredAt);

// A slot that came from the time follows the time when that is corrected. One that somebody chose stays.
function slotOf(reading, previous) {
  const {slot, limit} = reading.values;
  const hasMoved = previous && (previous.occurredAt !== reading.occurredAt || previous.values.limit !== limit);
  const follows = hasMoved && slot === previous.values.slot && slot === slotByTime(previous);
  return slot && !follows ? slot : slotByTime(reading);
}

export const readingRules = {
  for: 'environment',
  check: refuseAfterEnd('limit', 'environment.limitEnded'),

  derive(scope, reading, previous) {
    const limit = acceptanceLimitsOf(reading, 'limit', scope.today);
    if (!limit) {
      return {limitMin: null, limitMax: null, judgement: null};
    }
    const {limitMin = limit.min, limitMax = limit.max} = keepsOriginalLimits(reading, previous, 'limit')
      ? previous.values
      : {};
    const judgement = reading.values.value && judgementOf(reading.values, {limitMin, limitMax});
    return {limitMin, limitMax, judgement, slot: slotOf(reading, previous)};
  },
};

export const limitRules = {
  for: 'env_limit',

  derive: (scope, limit, previous) => previous && {lateSlots: lateSlotsAfter(scope, limit, previous)},

  async check({records}, {id, values}, previous) {
    const isRelabelled = previous && previous.values.parameter !== values.parameter;
    if (isRelabelled && (await records.latest({of: 'environment', subject: id, withoutLinks: true}))) {
      return {parameter: {key: 'environment.parameterFixed'}};
    }
    if (values.min && values.min === values.max) {
      return {min: {key: 'environment.minNotBelowMax'}};
    }
  },
};
