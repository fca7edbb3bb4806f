import {deviceForShowing} from '../../js/equipment/LastDone';
import {FAULT, RETIREMENT, RETURN, statusAt} from '../../js/equipment/Status';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf} from '../support/TestLab';

let lab, analyser, series;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-05'});
  analyser = await addSample(lab, 'equipment', {name: 'Analyser A'});
  series = await addSample(lab, 'qc_series', {device: analyser.id});
});

const log = (type, day, given) => addSample(lab, type, {device: analyser.id, occurredAt: at(day), ...given});
const breakDown = (day) => log(FAULT, day, {takenOutOfService: true});
const valuesOf = async (record) => (await lab.records.get(record.id)).values;
const status = async () => (await valuesOf(analyser)).status;

describe('status follows the live events', () => {
  test('a fault takes the device out of service only if it says so', async () => {
    await log(FAULT, '2026-03-01', {takenOutOfService: false});
    expect(await status()).toBe('in_use');

    await breakDown('2026-03-02');
    expect(await status()).toBe('out_of_service');
  });

  test('a return that a wrong clock dated next month ends no fault that is entered since', async () => {
    await moveClock(lab, '2026-04-05');
    await log(RETURN, '2026-04-02', {fault: (await breakDown('2026-04-01')).id});
    await moveClock(lab, '2026-03-05');

    const leak = await breakDown('2026-03-03');
    expect(await status()).toBe('out_of_service');
    expect(await valuesOf(leak)).not.toHaveProperty('resolvedAt');

    await log(RETURN, '2026-03-04', {fault: leak.id});
    expect(await status()).toBe('in_use');
    expect(await valuesOf(leak)).toMatchObject({downtimeHours: '24'});
  });

  test('a return to service resolves every fault that stopped the device, and no other', async () => {
    const leak = await breakDown('2026-03-01');
    const jam = await breakDown('2026-03-02');
    const rattle = await log(FAULT, '2026-03-02', {takenOutOfService: false});

    await log(RETURN, '2026-03-03', {fault: leak.id});

    expect(await status()).toBe('in_use');
    expect(await valuesOf(leak)).toMatchObject({resolvedAt: at('2026-03-03'), downtimeHours: '48'});
    expect(await valuesOf(jam)).toMatchObject({downtimeHours: '24'});
    expect(await valuesOf(rattle)).not.toHaveProperty('resolvedAt');
  });

  test('correcting or deleting the return is followed by the device and its fault', async () => {
    const fault = await breakDown('2026-03-01');
    const back = await log(RETURN, '2026-03-03');

    await lab.records.update(back.id, {occurredAt: at('2026-03-02')});
    expect(await valuesOf(fault)).toMatchObject({downtimeHours: '24'});

    await lab.records.remove(back.id, 'Logged on the wrong device');
    expect(await status()).toBe('out_of_service');
    expect(await valuesOf(fault)).not.toHaveProperty('resolvedAt');
  });

  test('a repair time typed on the fault neither returns the device nor is overwritten', async () => {
    const fault = await breakDown('2026-03-01');
    await lab.records.update(fault.id, {resolvedAt: at('2026-03-02')});
    expect(await status()).toBe('out_of_service');

    await log(RETURN, '2026-03-03');
    expect(await valuesOf(fault)).toMatchObject({resolvedAt: at('2026-03-02')});
  });

  test('a fault that moves to another device, or is deleted, takes its outage with it', async () => {
    const other = await addSample(lab, 'equipment');
    const fault = await breakDown('2026-03-01');

    await lab.records.update(fault.id, {device: other.id});
    expect([await status(), (await valuesOf(other)).status]).toEqual(['in_use', 'out_of_service']);

    await lab.records.remove(fault.id, 'False alarm');
    expect((await valuesOf(other)).status).toBe('in_use');
  });

  test('a fault entered late, for before the last return, leaves the device in use', async () => {
    await log(RETURN, '2026-03-03');
    const fault = await breakDown('2026-03-01');

    expect(await status()).toBe('in_use');
    expect(await valuesOf(fault)).toMatchObject({resolvedAt: at('2026-03-03')});
  });

  test('a return cannot precede its fault, or be parted from it', async () => {
    const other = await addSample(lab, 'equipment');
    const fault = await breakDown('2026-03-02');

    expect(await problemsOf(log(RETURN, '2026-03-01', {fault: fault.id}))).toEqual({
      occurredAt: 'equipment.problems.beforeFault',
    });

    await log(RETURN, '2026-03-03', {fault: fault.id});
    expect(await problemsOf(lab.records.update(fault.id, {device: other.id}))).toEqual({
      device: 'equipment.problems.namedElsewhere',
    });
  });

  test('the status at any past moment can be read', async () => {
    await breakDown('2026-03-01');
    await log(RETURN, '2026-03-02');
    await log(RETIREMENT, '2026-03-03');
    const device = await lab.records.get(analyser.id);
    const statusOn = (day) => lab.read((scope) => statusAt(scope, device, at(day, '12:00')));

    expect(await Promise.all(['2026-02-28', '2026-03-01', '2026-03-02', '2026-03-03'].map(statusOn))).toEqual([
      'in_use',
      'out_of_service',
      'in_use',
      'retired',
    ]);
  });
});

describe.each(['calibration.calibration', 'calibration.intermediate_check', 'iqc.quantitative', 'iqc.qualitative'])(
  '%s',
  (type) => {
    const enter = (day, given) => log(type, day, {series: series.id, value: '100', ...given});

    test('is refused out of service, whatever its date, until the return', async () => {
      await breakDown('2026-03-03');

      await expect(enter('2026-03-05')).rejects.toMatchObject({
        key: 'equipment.refused.out_of_service',
        params: {name: 'Analyser A'},
      });
      await expect(enter('2026-03-01')).rejects.toMatchObject({key: 'equipment.refused.out_of_service'});

      await log(RETURN, '2026-03-05');
      await enter('2026-03-05');
      expect(await lab.records.count({of: type})).toBe(1);
    });

    test('is refused once the device is retired', async () => {
      await log(RETIREMENT, '2026-03-03');

      await expect(enter('2026-03-01')).rejects.toMatchObject({key: 'equipment.refused.retired'});
    });

    test('cannot be dated or moved into a past outage', async () => {
      await breakDown('2026-03-01');
      await log(RETURN, '2026-03-03');
      const entry = await enter('2026-03-04');
      const refused = {occurredAt: 'equipment.refusedThen.out_of_service'};

      expect(await problemsOf(enter('2026-03-02'))).toEqual(refused);
      expect(await problemsOf(lab.records.update(entry.id, {occurredAt: at('2026-03-02')}))).toEqual(refused);
    });

    test('cannot be moved to a device that is out of service', async () => {
      const other = await addSample(lab, 'equipment');
      const otherSeries = await addSample(lab, 'qc_series', {device: other.id});
      const entry = await enter('2026-03-01', {device: other.id, series: otherSeries.id});
      await breakDown('2026-03-03');

      await expect(lab.records.update(entry.id, {device: analyser.id, series: series.id})).rejects.toMatchObject({
        key: 'equipment.refused.out_of_service',
      });
    });

    test('still takes a note after an outage is back-dated over it', async () => {
      const entry = await enter('2026-03-04');
      await breakDown('2026-03-03');

      await lab.records.update(entry.id, {note: 'Run before the leak was noticed'});

      expect(await valuesOf(entry)).toMatchObject({note: 'Run before the leak was noticed'});
    });
  },
);

test('a device that is out of service can still be maintained and verified', async () => {
  await breakDown('2026-03-01');

  await log('maintenance.performed', '2026-03-02');
  await log('calibration.verification', '2026-03-02');

  expect(await lab.records.count({of: ['maintenance', 'calibration'], linkedTo: analyser.id})).toBe(2);
});

describe('retirement', () => {
  test('cannot be deleted, moved, repeated or followed by a return', async () => {
    const other = await addSample(lab, 'equipment');
    const {id} = await log(RETIREMENT, '2026-03-03');
    const final = {key: 'equipment.problems.retirementIsFinal'};

    await expect(lab.records.remove(id, 'Changed our minds')).rejects.toMatchObject(final);
    await expect(lab.records.update(id, {device: other.id})).rejects.toMatchObject(final);
    await expect(log(RETIREMENT, '2026-03-01')).rejects.toMatchObject({key: 'equipment.refused.retired'});
    await expect(log(RETURN, '2026-03-05')).rejects.toMatchObject({key: 'equipment.refused.retired'});
    await lab.records.update(analyser.id, {status: 'in_use'});
    expect(await status()).toBe('retired');
  });

  test('holds even when it is dated before a return to service', async () => {
    await log(RETURN, '2026-03-04');
    await log(RETIREMENT, '2026-03-03');

    expect(await status()).toBe('retired');
  });

  test('leaves room for earlier maintenance, but none after it', async () => {
    await log(RETIREMENT, '2026-03-03');

    await log('maintenance.performed', '2026-03-02');

    expect(await problemsOf(log('maintenance.performed', '2026-03-04'))).toEqual({
      occurredAt: 'equipment.refusedThen.retired',
    });
  });

  test('is the way out for a device that has a history', async () => {
    await log('calibration.calibration', '2026-03-01');

    await expect(lab.records.remove(analyser.id, 'Scrapped')).rejects.toMatchObject({
      params: {wayOut: 'Retire it instead.'},
    });
  });
});

test('the typed last dates are starting points, and the later of each and the latest pass is in force', async () => {
  const typed = {lastCalibDate: '2026-02-01', lastMaintDate: '2026-02-01'};
  await lab.records.update(analyser.id, {...typed, calibIntervalDays: 10, maintIntervalDays: 20});
  const logBoth = async (day) => {
    await log('calibration.calibration', day, {outcome: 'pass'});
    await log('maintenance.performed', day, {outcome: 'done'});
  };

  await logBoth('2026-01-15');
  expect(await valuesOf(analyser)).toMatchObject({...typed, nextCalib: '2026-02-11', nextMaint: '2026-02-21'});

  await logBoth('2026-03-01');
  expect(await valuesOf(analyser)).toMatchObject({...typed, nextCalib: '2026-03-11', nextMaint: '2026-03-21'});
  const shown = await lab.read((scope) => deviceForShowing(scope, analyser.id));
  expect(shown.values).toMatchObject({lastCalibDate: '2026-03-01', lastMaintDate: '2026-03-01'});
});
