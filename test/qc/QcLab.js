import {at} from '../support/TestLab';

export const SIX_RULES = ['1_2s', '1_3s', '2_2s', 'R_4s', '4_1s', '10_x'];
export const EVERY_RULE = [...SIX_RULES, '2_2s_run', 'R_4s_run'];

const GLUCOSE = {analyte: 'Glucose', level: 'Level 1', lot: '45871', unit: 'mg/dL', targetMean: '100', targetSd: '2'};

export const addSeries = (lab, values) => lab.records.add('qc_series', {...GLUCOSE, ...values});

export const addResult = (lab, series, value, {day, ...values} = {}) =>
  lab.records.add('iqc.quantitative', {series: series.id, value, occurredAt: day && at(day, '08:00'), ...values});

export const hitsOn = async (lab, result) => (await lab.records.get(result.id)).values.violations ?? [];
