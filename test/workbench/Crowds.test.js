import {cardOf} from '../../js/workbench/CardText';
import {fleetKeyOf, likenessOf} from '../../js/workbench/Groups';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab} from '../support/TestLab';
import {listedCards} from './Listed';
import {expectPlainReading} from './PlainReading';

test('like work that is coming up has one card for each day, which opens only that day’s', async () => {
  const lab = await openTestLab();
  for (let n = 1; n <= 10; n++) {
    await moveClock(lab, n <= 5 ? '2026-03-05' : n <= 9 ? '2026-03-06' : '2026-03-07');
    const calibrated = {calibIntervalDays: 90, lastCalibDate: '2026-03-01'};
    const {id: device} = await addSample(lab, 'equipment', {name: `Ward meter ${n}`, ...calibrated});
    const series = await addSample(lab, 'qc_series', {analyte: 'Glucose', level: 'Low', cycleDays: 7, device});
    await addSample(lab, 'iqc.quantitative', {series: series.id, value: '100'});
  }
  const said = (items) => ['title', 'caption'].map((key) => cardOf(items, '2026-03-07')[key]).join(': ');
  const cards = await listedCards(lab, 'upcoming');
  expect(cards.map(said)).toEqual([
    'QC · Ward meter: Due 12 Mar',
    'QC · Ward meter: Due 13 Mar',
    'QC · Ward meter 10: Due 14 Mar',
    'Month end: Due 1 Apr',
    'Calibration (10): Due 30 May',
  ]);
  expect(await listedCards(lab, 'upcoming', fleetKeyOf(cards[1][0]))).toHaveLength(4);
  expect(await listedCards(lab, 'upcoming', likenessOf(cards[4][0]))).toHaveLength(10);
});

test('ten unlike analysers have a card each, and more share one, whose failures still stand above it', async () => {
  const lab = await openTestLab();
  const series = [];
  async function addAnalysers(count) {
    while (series.length < count) {
      const {id: device} = await addSample(lab, 'equipment', {name: `Model ${series.length} analyser`});
      series.push(await addSample(lab, 'qc_series', {device}));
    }
  }
  await addAnalysers(10);
  expect((await expectPlainReading(lab)).today.cards).toHaveLength(10);

  await addAnalysers(11);
  await addSample(lab, 'iqc.quantitative', {series: series[0].id, value: '100'});
  await addSample(lab, 'iqc.quantitative', {series: series[1].id, value: '120'});
  const {today, unfit} = await expectPlainReading(lab);
  expect(today.cards.map((items) => cardOf(items, '2026-03-05'))).toMatchObject([
    {title: 'QC', subtitle: '11 devices, 1 done, 1 failed', tone: 'todo'},
  ]);
  expect(unfit).toMatchObject([{reason: 'controlFailed'}]);
  expect(await listedCards(lab, 'today', fleetKeyOf(today.cards[0][0]))).toHaveLength(11);

  for (const {id} of series.slice(2)) {
    await addSample(lab, 'iqc.quantitative', {series: id, value: '100'});
  }
  await expectPlainReading(lab);
  const [tomorrow] = await listedCards(lab, 'upcoming');
  expect(await listedCards(lab, 'upcoming', fleetKeyOf(tomorrow[0]))).toHaveLength(11);
});
