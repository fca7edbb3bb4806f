import {chartToSvg} from '../../js/charts/ChartSvg';
import {qcChartSpec} from '../../js/qc/ChartSpec';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab} from '../support/TestLab';
import {HOSTILE, tableRows, wordsOf} from './Reading';
import {addFridge, exportedCsv, logReadings, MARCH, printed} from './ReportLab';

test('a month’s sheet has a row for each day, with its gaps, excursions and review', async () => {
  const lab = await openTestLab({today: '2026-02-01', time: '18:00'});
  const fridge = await addFridge(lab, {location: HOSTILE, slots: ['morning', 'afternoon']});
  const read = (day, time, given) =>
    lab.records.add('environment', {limit: fridge.id, occurredAt: at(day, time), ...given});
  await read('2026-02-01', '08:00', {value: '4.5'});
  await read('2026-02-01', '15:00', {value: '8.5', correctiveNote: 'Door found ajar'});
  await moveClock(lab, '2026-03-05');
  await read('2026-02-02', '08:10', {value: '5'});
  await lab.records.remove((await read('2026-02-02', '15:00', {value: '6.6'})).id, 'Wrong fridge');
  const sheet = () => printed(lab, 'month', {limitId: fridge.id, month: '2026-02-14'});

  const html = await sheet();

  const rows = tableRows(html);
  expect(rows.slice(0, 3)).toEqual([
    'Sun 1 Feb 4.5 °C · 08:00 · Maya Okafor 8.5 °C · 15:00 · Maya Okafor Out of range',
    'Mon 2 Feb 5 °C · 08:10 · Maya Okafor · entered 5 Mar 2026 Missed',
    'Tue 3 Feb Missed Missed',
  ]);
  expect(rows.slice(28)).toEqual(['1 Feb 2026, 15:00 8.5 °C Limits 2 to 8 °C Door found ajar Maya Okafor']);
  expect(wordsOf(html)).toContain(`Temperature, February 2026: ${HOSTILE}`);
  expect(wordsOf(html)).toMatch(/Readings 3 Lowest 4.5 Highest 8.5 Out 1 Missed 53.*No review of this month/);

  await lab.records.add('audit.record_review', {log: 'environment', month: '2026-02-01', acceptable: true});
  expect(tableRows(await sheet()).at(-1)).toMatch(/^5 Mar 2026 .* Acceptable Maya Okafor$/);
});

test('a logger’s readings are summed up by day', async () => {
  const lab = await openTestLab();
  const fridge = await addFridge(lab);
  await logReadings(lab, fridge, 1440);

  const rows = tableRows(await printed(lab, 'month', {limitId: fridge.id, month: '2026-02-01'}));

  expect(rows).toHaveLength(28);
  expect(rows[0]).toMatch(/^Sun 1 Feb 3 to 6 °C · 144 readings · Maya Okafor/);
});

test('a QC sheet has the screen’s chart, the statistics without rejected results, and each rule hit', async () => {
  const lab = await openTestLab();
  const series = await addSample(lab, 'qc_series', {analyte: 'Glucose', level: 'Level 1', lot: '45871', unit: 'mg/dL'});
  for (const [day, value, action] of [
    [1, '105'],
    [2, '99'],
    [3, '107', HOSTILE],
  ]) {
    await lab.records.add('iqc.quantitative', {series: series.id, value, action, occurredAt: at(`2026-03-0${day}`)});
  }

  const html = await printed(lab, 'qc', {seriesId: series.id, period: MARCH});

  expect(html).toContain(chartToSvg(qcChartSpec(await lab.qc.chart(series.id, {period: MARCH}))));
  expect(wordsOf(html)).toMatch(/QC chart: Glucose · Level 1 · 45871 .* 100 ± 2 mg\/dL .* n 2 Mean 102 SD 4\.24/);
  expect(tableRows(html)).toEqual([
    '1 Mar 2026 10:00 105 mg/dL 2.5 SD above the mean 1-2s Warning Maya Okafor',
    `3 Mar 2026 10:00 107 mg/dL 3.5 SD above the mean 1-3s Rejected ${HOSTILE} Maya Okafor`,
  ]);
});

test('a device’s history holds its own faults, calibrations and maintenance in the period', async () => {
  const lab = await openTestLab();
  const {id} = await lab.records.add('equipment', {assetNo: 'EQ-7', name: 'Balance'});
  await addSample(lab, 'calibration.calibration', {device: id, certificateNo: 'C-2026'});
  await addSample(lab, 'calibration.calibration', {device: id, certificateNo: 'C-2025', occurredAt: at('2025-03-01')});
  await addSample(lab, 'calibration.calibration', {certificateNo: 'C-OTHER'});
  await addSample(lab, 'equipment_event.fault', {device: id, description: 'Drifts', takenOutOfService: true});

  const html = await printed(lab, 'device', {deviceId: id, period: MARCH});

  expect(wordsOf(html)).toMatch(/Equipment history: Balance .* Status Out of service Asset number EQ-7/);
  expect(tableRows(html)).toEqual([
    expect.stringMatching(/Fault .*Drifts/),
    expect.stringMatching(/Calibration .*C-2026/),
  ]);
  expect(wordsOf(html)).toContain('Maintenance No records in this period.');
});

test('a vertical audit prints every line of the screen, the missing links too', async () => {
  const lab = await openTestLab();
  const device = await addSample(lab, 'equipment', {name: HOSTILE});
  const {id} = await addSample(lab, 'test_menu', {name: 'Glucose', device: device.id});

  const html = await printed(lab, 'verticalAudit', {testId: id, day: '2026-03-05'});

  const lines = (await lab.verticalAudit.on(id, '2026-03-05')).sections.flatMap((section) => section.lines);
  expect(wordsOf(html)).toContain('Vertical audit: Glucose Period: 5 Mar 2026 Made by');
  expect(tableRows(html)).toEqual(lines.map(({title}) => expect.stringContaining(title)));
  expect(tableRows(html)).toEqual(
    expect.arrayContaining([expect.stringMatching(/Missing$/), expect.stringContaining(HOSTILE)]),
  );
});

test('a device is exported with its latest passed calibration, not the date typed when it was registered', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'equipment', {lastCalibDate: '2025-03-01'});
  await addSample(lab, 'calibration.calibration', {device: id, outcome: 'pass'});
  const filter = {of: 'equipment', period: {}};

  expect(await exportedCsv(lab, filter)).toMatchObject([{'Last calibrated': '2026-03-05'}]);
  expect(wordsOf(await printed(lab, 'list', {title: 'Register', filter}))).toContain('Last calibrated: 5 Mar 2026');
  expect(wordsOf(await printed(lab, 'device', {deviceId: id, period: {}}))).toContain('Last calibrated 5 Mar 2026');
});
