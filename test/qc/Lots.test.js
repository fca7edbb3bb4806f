import {typeOf} from '../../js/records/definitions/Definitions';
import {nameOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

const ENDED = '2026-03-05';

async function labWithLots() {
  const lab = await openTestLab({today: ENDED});
  const lots = [
    ['Glucose', 'G1', ENDED],
    ['Glucose', 'G2'],
    ['Lithium', 'L1', ENDED],
    ['Lithium', 'L2', ENDED],
  ];
  const inputs = lots.map(([analyte, lot, endedOn]) => ({
    analyte,
    lot,
    endedOn,
    level: 'Low',
    targetMean: 5,
    targetSd: 1,
  }));
  return [lab, ...(await lab.records.addMany('qc_series', inputs))];
}

const lotsIn = (series) => series.map(({values}) => values.lot);

test('a chart offers every lot of its own analyte, and a way to each other analyte', async () => {
  const [lab, , , oldLithium] = await labWithLots();
  expect(lotsIn(await lab.qc.series())).toEqual(['G2', 'G1', 'L2']);
  expect(lotsIn(await lab.qc.series(oldLithium.id))).toEqual(['G2', 'L2', 'L1']);
  expect(await (await openTestLab()).qc.series()).toEqual([]);
});

test('a result’s form offers an ended lot only when it is searched for or taken up again', async () => {
  const [lab, oldGlucose] = await labWithLots();
  const offered = (query) => lab.records.linkChoices(typeOf('iqc.quantitative').fieldsByKey.series, {}, query);
  expect((await offered('')).map(nameOf)).toEqual(['Glucose · Low · G2']);
  expect(lotsIn(await offered('glucose'))).toEqual(['G2', 'G1']);

  await lab.records.update(oldGlucose.id, {endedOn: null});
  expect(lotsIn(await offered(''))).toEqual(['G2', 'G1']);
});

test('a chart opens on the first analyte, beside its own instrument’s series, even when all have ended', async () => {
  const empty = await openTestLab({today: '2026-03-05'});
  expect(await empty.qc.chartAmongSeries()).toEqual({nearby: []});
  const [one, two] = [await addSample(empty, 'equipment'), await addSample(empty, 'equipment')];
  const add = (analyte, level, {id}) => addSample(empty, 'qc_series', {analyte, level, device: id});
  const all = [
    await add('ALT', 'High', one),
    await add('ALT', 'Low', one),
    await add('Urea', 'Low', one),
    await add('Hb', 'Low', two),
  ];
  const [high, low, urea, hb] = all.map(({id}) => id);
  async function opened(id) {
    const {chart, nearby} = await empty.qc.chartAmongSeries(id);
    return [chart.series.id, nearby.map((series) => series.id)];
  }

  expect(await opened()).toEqual([low, [low, high, urea]]);
  expect(await opened(hb)).toEqual([hb, [hb]]);
  for (const {id} of all) {
    await empty.records.update(id, {endedOn: '2026-03-05'});
  }
  expect(await opened()).toEqual([low, [low, high]]);
});
