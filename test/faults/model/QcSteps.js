/* eslint-env jest */
import {RESULT} from '../../../js/qc/Results';
import {SLIP} from '../../support/TestLab';

const TARGET = {analyte: 'Lithium', level: 'Low', lot: 'L-1', targetMean: '10', targetSd: '0.1'};

/** A control that is judged again, moved to a new lot and then deleted leaves the lab as the model has it. */
export async function mendAndReplaceLot({lab}) {
  const series = await lab.records.add('qc_series', TARGET);
  const result = await lab.records.add(RESULT, {series: series.id, value: '1', action: 'Checked'});
  await lab.records.update(series.id, {targetMean: '1'}, SLIP);
  expect(await lab.judging.judgeAgain(series, SLIP.reason)).toEqual({judged: 1, changed: 1});

  const [next] = await lab.qc.replaceLots([{series, lot: 'L-2', targetMean: '1.1', lotExpiry: series.day}]);
  await lab.records.remove(result.id, SLIP.reason);
  await lab.records.removeMany([next.id, series.id], SLIP.reason);
}
