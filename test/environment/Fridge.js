import {at} from '../support/TestLab';

export const addLimit = (lab, values) =>
  lab.records.add('env_limit', {location: 'Fridge 1', parameter: 'temperature', min: '2', max: '8', ...values});

/** `when` is a local day, with or without a time: '2026-03-05 07:30'. */
export const addReading = (lab, limit, value, {when, ...values} = {}) =>
  lab.records.add('environment', {limit: limit.id, value, occurredAt: when && at(...when.split(' ')), ...values});
