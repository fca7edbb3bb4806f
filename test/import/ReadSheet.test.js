import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {csv, formatted, workbook} from './Sheets';

const folder = mkdtempSync(join(tmpdir(), 'read-sheet-'));
afterAll(() => rmSync(folder, {recursive: true}));

// A process of its own is also the only way to put the reader in another time zone.
function readSheet(zone, type, bytes, ...options) {
  const file = join(folder, 'sheet');
  writeFileSync(file, bytes);
  const command = ['-r', './dev/commands/Register.js', 'dev/commands/ReadSheet.js', type, file, ...options];
  const {status, stdout, stderr} = spawnSync(process.execPath, command, {
    env: {...process.env, TZ: zone},
    encoding: 'utf8',
  });
  return status === 0 ? JSON.parse(stdout) : {status, stderr};
}

test('an ambiguous file exits with its message until the order is given', () => {
  const bytes = csv('Time,Temp', '03/04/2026 08:00,4.5');
  expect(readSheet('UTC', 'environment', bytes)).toEqual({
    status: 1,
    stderr: expect.stringContaining('more than one way'),
  });
  expect(readSheet('Asia/Kolkata', 'environment', bytes, '--dates', 'mdy')).toEqual({
    rows: [{readAt: '2026-03-04T08:00:00', temperature: '4.5'}],
    rejected: [],
  });
});

test.each(['Asia/Shanghai', 'America/Los_Angeles'])('serial 44431 is 23 August 2021 in %s', (zone) => {
  const list = [
    ['Asset no', 'Name', 'Last calibration'],
    ['A1', 'Balance', formatted(44431, 'm/d/yy')],
  ];
  expect(readSheet(zone, 'equipment', workbook({list})).rows).toMatchObject([{lastCalibDate: '2021-08-23'}]);
});

test('the hour that Berlin skips in spring is flagged, not merged into the next', () => {
  const bytes = csv('Time,Temp', '2026-03-29 01:30,4', '2026-03-29 02:30,4', '2026-03-29 03:30,4');
  expect(readSheet('Europe/Berlin', 'environment', bytes)).toMatchObject({
    rows: [{readAt: '2026-03-29T01:30:00'}, {readAt: '2026-03-29T03:30:00'}],
    rejected: [{row: 3, reason: expect.stringContaining('the clocks went forward')}],
  });
});

test('any type prints under its field keys with links as text, and `maintenance` under its asset number', () => {
  expect(readSheet('UTC', 'reagent.lot', csv('Item,Lot,Expiry,Stored in', 'Stain,007,07/2027,Fridge 1'))).toEqual({
    rows: [{name: 'Stain', lot: '007', expiry: '2027-07-31', storage: 'Fridge 1'}],
    rejected: [],
  });
  expect(readSheet('UTC', 'maintenance', csv('Asset no,Date', 'A1,2026-01-13')).rows).toEqual([
    {assetNo: 'A1', occurredAt: '2026-01-13T00:00:00'},
  ]);
});
