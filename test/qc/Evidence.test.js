import {RESULT} from '../../js/qc/Results';
import {chipOf} from '../../js/records/definitions/Describe';
import {leaveToFeatures} from '../../js/records/writing/Reindex';
import {renderPage} from '../../js/reports/page/Page';
import {qcSheet} from '../../js/reports/sheets/QcSheet';
import {monthOf} from '../../js/utilities/Dates';
import {addSample} from '../support/Samples';
import {moveClock, openTestLab, relaunch, SLIP} from '../support/TestLab';
import {addResult, addSeries} from './QcLab';

const MONTH = '2026-03-01';

let lab, device, low, high;
beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-30'});
  device = (await addSample(lab, 'equipment')).id;
  low = await addSeries(lab, {device});
  high = await addSeries(lab, {device, level: 'Level 2', targetMean: '200'});
});

const sheet = () => lab.monthEnd.sheet({month: MONTH, log: 'qc', about: device});

describe('a result on an expired control lot', () => {
  const reasonsOf = async ({id}) => (await lab.standing.of(id)).map(({reason}) => reason);
  const findings = async () => (await lab.gaps.find(monthOf(MONTH))).filter(({check}) => check === 'expiredControls');

  beforeEach(async () => {
    await lab.records.update(low.id, {lotExpiry: '2026-03-30'});
    await addResult(lab, low, '100');
    await addResult(lab, high, '200');
    await moveClock(lab, '2026-03-31');
  });

  test('leaves its control unfit, whichever series of the lot gives the expiry', async () => {
    const glucose = await addSample(lab, 'test_menu', {name: 'Glucose', device});
    expect([await reasonsOf(high), await findings()]).toEqual([[], []]);

    await addResult(lab, high, '200');

    expect(await reasonsOf(high)).toEqual(['controlExpired']);
    expect(await lab.qc.overview(device)).toMatchObject([{state: 'expired'}]);
    expect(await lab.standing.unfitInUse()).toMatchObject([{reason: 'controlExpired', remedy: {route: 'QcLots'}}]);
    const {sections} = await lab.inspector.verticalAudit.on(glucose.id, '2026-03-31');
    expect(sections.flatMap(({lines}) => lines.map(({problem}) => problem))).toContain('controlExpired');
  });

  test('is red as it is typed, in its list and on its chart, even after the lot is replaced', async () => {
    const typed = await lab.records.preview(RESULT, {series: high.id, value: '200'});
    expect(chipOf(typed.record)).toEqual({tone: 'problem', label: 'Expired lot'});
    await addResult(lab, high, '200');
    await addResult(lab, high, '300', {action: 'Recalibrated'});
    await lab.qc.replaceLots([low, high].map((series) => ({series, lot: 'N', targetMean: '99'})));

    const listed = await lab.inspector.records.find({of: RESULT, subject: high.id, oldestFirst: true});
    for (const results of [listed, (await lab.qc.chart(high.id)).results]) {
      expect(results.map((result) => chipOf(result).label)).toEqual(['Accepted', 'Expired lot', 'Rejected']);
    }
  });

  test.each(['2027-03-30', null])('is accepted again when a mistyped expiry is corrected to %s', async (lotExpiry) => {
    const added = await addSeries(lab, {device, level: 'Level 3'});
    const {id} = await addResult(lab, added, '100');
    expect(chipOf(await lab.records.get(id)).label).toBe('Expired lot');

    await lab.records.update(low.id, {lotExpiry}, SLIP);

    expect([chipOf(await lab.records.get(id)).label, await findings()]).toEqual(['Accepted', []]);
    expect(await lab.records.count({of: RESULT, state: 'accepted'})).toBe(3);
  });

  test('is marked after an update, though its series was stored without the lot’s expiry', async () => {
    const group = (await addSample(lab, 'device_group')).id;
    const meter = await addSample(lab, 'equipment', {group});
    await addSeries(lab, {group});
    const [copy] = await lab.records.find({of: 'qc_series', linkedTo: meter.id});
    const results = [await addResult(lab, high, '200'), await addResult(lab, copy, '100')];
    const chips = () => Promise.all(results.map(async ({id}) => chipOf(await lab.records.get(id)).label));
    await lab.database.sql(
      `UPDATE record SET data = json_remove(data, '$.lotExpiry', '$.sharesExpiry') WHERE type = 'qc_series' AND id != ?`,
      [low.id],
    );
    expect(await chips()).toEqual(['Accepted', 'Accepted']);

    await leaveToFeatures(lab.database);
    lab = await relaunch(lab);

    expect(await chips()).toEqual(['Expired lot', 'Expired lot']);
    expect(await reasonsOf(high)).toEqual(['controlExpired']);
  });

  test('is marked when its series was out of use while the lot got its expiry', async () => {
    const rested = await addSeries(lab, {device, level: 'Level 3', lot: 'K-9', endedOn: '2026-03-31'});
    await moveClock(lab, '2026-04-01');
    await addSeries(lab, {device, level: 'Level 4', lot: 'K-9', lotExpiry: '2026-04-01'});
    await moveClock(lab, '2026-04-02');
    await lab.records.update(rested.id, {endedOn: null}, SLIP);

    const {id} = await addResult(lab, rested, '100');
    expect(chipOf(await lab.records.get(id)).label).toBe('Expired lot');
  });

  test('is explained by a nonconformity that is raised on it', async () => {
    await addSample(lab, 'nonconformity', {sourceRecord: (await addResult(lab, high, '200')).id});
    expect(await findings()).toEqual([]);
  });

  test('is a finding, after the lot is replaced too, until the month’s sheet shows it and is signed', async () => {
    await addResult(lab, high, '200');
    await moveClock(lab, '2026-04-01');
    const [, next] = await lab.qc.replaceLots([low, high].map((series) => ({series, lot: 'N', targetMean: '99'})));
    await addResult(lab, next, '99');
    expect([await reasonsOf(next), (await findings()).length]).toEqual([[], 1]);

    await lab.monthEnd.sign([await sheet()], {comment: 'The new lot came late'});

    expect(await findings()).toEqual([]);
  });

  test('stays unfit when the series that gave the expiry moves to a new lot', async () => {
    await lab.qc.replaceLots([{series: low, lot: 'N', targetMean: '99'}]);
    await addResult(lab, high, '200');

    expect(await reasonsOf(high)).toEqual(['controlExpired']);
  });

  test('does no harm beside one on a lot that is in date', async () => {
    const [next] = await lab.qc.replaceLots([{series: low, lot: 'N', targetMean: '99'}], {sideBySide: true});
    await addResult(lab, next, '99');
    await addResult(lab, low, '100');

    expect([await reasonsOf(low), await findings()]).toEqual([[], []]);
  });
});

test('all levels print together, and <0.01 is in no figure there or at month end', async () => {
  await addResult(lab, low, '101');
  await addResult(lab, high, '199');
  await addResult(lab, high, '<0.01', {action: 'Empty cup'});
  await moveClock(lab, '2026-04-01');

  const html = renderPage(lab, await qcSheet(lab, {seriesId: low.id, period: monthOf(MONTH), allLevels: true}));

  expect(html).not.toMatch(/NaN|undefined/);
  expect(html.replace(/(<[^>]*>|\s)+/g, ' ')).toMatch(
    /Glucose · All levels.*Level 1 · 45871 n 1 Mean 101 .*Level 2 · 45871 n 1 Mean 199 .*&lt;0\.01 \S+ Level 2 · 45871/,
  );
  expect((await sheet()).contents.rows.map(({n, mean}) => [n, mean])).toEqual([
    [1, '101'],
    [1, '199'],
  ]);
});

test('judging a signed month’s results again makes its sheet fall due again', async () => {
  const due = async () => (await lab.schedules.open({to: '2026-04-02'})).filter(({type}) => type === 'audit.sheet');
  await addResult(lab, low, '101');
  await moveClock(lab, '2026-04-01');
  await lab.monthEnd.sign([await sheet()], {comment: 'Just set up'});
  await moveClock(lab, '2026-04-02');
  expect(await due()).toEqual([]);

  await lab.records.update(low.id, {targetSd: '0.2'}, SLIP);
  await lab.judging.judgeAgain(low, 'SD mistyped');

  expect(await lab.records.count({of: RESULT, state: 'rejected'})).toBe(1);
  expect([(await due()).length, (await sheet()).contents.figures.rejected]).toEqual([1, 1]);
});
