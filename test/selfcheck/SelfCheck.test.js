import {VALIDATION, validationOf} from '../../js/selfcheck/SelfCheck';
import {addDays} from '../../js/utilities/Dates';
import {openTestLab} from '../support/TestLab';

const PASSED = {database: 'pass', records: 'pass', files: 'pass', encryption: 'pass', pdf: 'pass', reminder: 'pass'};

let lab;
beforeEach(async () => {
  lab = await openTestLab();
  await lab.device.notifier.setAllowed(true);
});

/** Runs the checks with no real waiting. The phone's clock moves on instead, unless it is told to stand still. */
async function runChecks({clockMoves = true} = {}) {
  const realTimeout = setTimeout;
  const timers = jest.spyOn(global, 'setTimeout').mockImplementation((callback, delay) => {
    lab.device.clock.advance(clockMoves ? delay : 0);
    return realTimeout(callback);
  });
  return lab.selfcheck.run().finally(() => timers.mockRestore());
}

const outcomesOf = (results) => Object.fromEntries(results.map(({id, outcome}) => [id, outcome]));

async function setFiftyReminders() {
  const pipettes = Array.from({length: 60}, (_, n) => ({
    assetNo: `EQ-${n}`,
    name: `Pipette ${n}`,
    calibIntervalDays: '365',
    lastCalibDate: addDays('2025-04-01', n),
  }));
  await lab.records.addMany('equipment', pipettes);
  await lab.reminders.update();
  expect(lab.device.notifier.scheduled()).toHaveLength(50);
  return lab.device.notifier.scheduled();
}

test('a sound phone passes, and its records, files and 50 reminders are left as they were', async () => {
  const reminders = await setFiftyReminders();
  const changes = await lab.database.sql('SELECT total_changes()');
  const schedule = jest.spyOn(lab.device.notifier, 'schedule');

  expect(outcomesOf(await runChecks())).toEqual(PASSED);
  expect(outcomesOf(await runChecks())).toEqual(PASSED);

  expect(schedule).toHaveBeenCalledWith(expect.objectContaining({title: 'Check this phone'}));
  expect(lab.device.notifier.scheduled()).toEqual(reminders);
  expect(await lab.database.sql('SELECT total_changes()')).toEqual(changes);
  expect(await lab.device.files.pathsUnder('cache')).toEqual([]);
});

test('a trial reminder that does not go off is not confirmed, and gives its place back', async () => {
  const reminders = await setFiftyReminders();

  expect(outcomesOf(await runChecks({clockMoves: false}))).toEqual({...PASSED, reminder: 'unconfirmed'});

  expect(lab.device.notifier.scheduled()).toEqual(reminders);
});

function corrupt(service, name, change) {
  const real = service[name];
  jest.spyOn(service, name).mockImplementation(async (...inputs) => change(await real(...inputs), ...inputs));
}

const withLatin1 = (connection) => ({
  ...connection,
  execute: (sql, params) =>
    connection.execute(
      sql,
      params.map((text) => text.replace(/[^ -ÿ]/g, '?')),
    ),
});

const withDamage = (rows, sql) => (sql.includes('quick_check') ? [{quick_check: 'Page 7: never used'}] : rows);

test.each([
  ['database', /Text came back/, ({database}) => corrupt(database, 'open', withLatin1)],
  ['records', /damaged/, ({database}) => corrupt([...database.connections.values()][0], 'execute', withDamage)],
  [
    'files',
    /came back changed/,
    ({files}) => corrupt(files, 'read', (bytes, _, from) => (from ? bytes.slice(1) : bytes)),
  ],
  ['encryption', /passphrase/, ({crypto}) => corrupt(crypto, 'deriveKey', (key) => key.reverse())],
  ['encryption', /^Encrypted data/, ({crypto}) => corrupt(crypto, 'seal', (bytes) => bytes.slice(0, -15))],
  ['encryption', /Altered data/, ({crypto}) => corrupt(crypto, 'unseal', (bytes) => bytes ?? new Uint8Array(60))],
  ['pdf', /error: No WebView/, ({printer}) => jest.spyOn(printer, 'toPdf').mockRejectedValue(new Error('No WebView'))],
  ['reminder', /without showing/, ({notifier}) => jest.spyOn(notifier, 'wasShown').mockResolvedValue(false)],
  ['reminder', /did not keep/, ({notifier}) => jest.spyOn(notifier, 'schedule').mockResolvedValue()],
])('a faulty %s fails its own check and no other: %s', async (id, words, breakPhone) => {
  breakPhone(lab.device);

  const results = await runChecks();

  expect(outcomesOf(results)).toEqual({...PASSED, [id]: 'fail'});
  expect(results.find((result) => result.id === id).detail).toMatch(words);
  expect(validationOf(results).outcome).toBe('fail');
});

test('the result is logged as a system validation, which is evidence under §7.6.3', async () => {
  const {values} = await lab.records.add(VALIDATION, validationOf(await runChecks()));

  expect(values).toMatchObject({system: 'Clausebook', casesChecked: '6', outcome: 'pass'});
  expect(values.note).toMatch(/Clausebook \d+\.\d+.*Encryption: Passed\./s);
  expect((await lab.evidence.totals())['7.6.3'].count).toBe(1);
});

test('with notifications off, the outcome is left to the user', async () => {
  await lab.device.notifier.setAllowed(false);

  const validation = validationOf(await runChecks());

  expect(validation).not.toHaveProperty('outcome');
  expect(validation).toMatchObject({casesChecked: '5', note: expect.stringContaining('Reminder: Not confirmed.')});
});
