import {importLines} from '../import/ImportLab';
import {at, openTestLab} from '../support/TestLab';

export const SIX_RULES = ['1_2s', '1_3s', '2_2s', 'R_4s', '4_1s', '10_x'];
export const EVERY_RULE = [...SIX_RULES, '2_2s_run', 'R_4s_run'];

const GLUCOSE = {analyte: 'Glucose', level: 'Level 1', lot: '45871', unit: 'mg/dL', targetMean: '100', targetSd: '2'};

export const addSeries = (lab, values) => lab.records.add('qc_series', {...GLUCOSE, ...values});

export const addResult = (lab, series, value, {day, ...values} = {}) =>
  lab.records.add('iqc.quantitative', {series: series.id, value, occurredAt: day && at(day, '08:00'), ...values});

export const hitsOn = async (lab, result) => (await lab.records.get(result.id)).values.violations ?? [];

/** A lab with a chemistry and a haematology analyser, each with three QC series. */
export async function openBench() {
  const lab = await openTestLab();
  await importLines(lab, 'equipment', ['Asset number,Name', 'CH-1,Chemistry analyser', 'HA-1,Cell counter']);
  await importLines(lab, 'qc_series', [
    'Analyte,Level,Control lot,Mean,SD,Unit,Instrument',
    'Glucose,Level 1,45871,5.5,0.15,mmol/L,CH-1',
    'Glucose,Level 2,45872,15.8,0.4,mmol/L,CH-1',
    'Troponin I,Level 1,45871,0.04,0.004,µg/L,CH-1',
    'WBC,Low,61021101,3.1,0.12,10^9/L,HA-1',
    'RBC,Low,61021101,2.35,0.05,10^12/L,HA-1',
    'HGB,Low,61021101,60,1.2,g/L,HA-1',
  ]);
  return lab;
}
