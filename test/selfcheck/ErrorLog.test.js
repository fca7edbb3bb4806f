import {logError} from '../../js/utilities/ErrorLog';
import {RuleError} from '../../js/utilities/Errors';
import {addSample} from '../support/Samples';
import {openTestLab, relaunch} from '../support/TestLab';

let lab;
beforeEach(async () => {
  lab = await openTestLab();
  await lab.reminders.update();
});

function failNextStatement(message) {
  const [connection] = lab.device.database.connections.values();
  jest.spyOn(connection, 'execute').mockRejectedValueOnce(new Error(message));
}

test('a reload that fails marks the lab as stale until one succeeds, and is in the log after a restart', async () => {
  failNextStatement('disk I/O error');
  await lab.refresh();
  expect(lab.store.getState().isStale).toBe(true);

  await lab.refresh();
  expect(lab.store.getState().isStale).toBe(false);
  expect(await (await relaunch(lab)).selfcheck.errors()).toMatchObject([
    {during: 'reload', what: 'DeviceError errors.storageFailed disk I/O error'},
  ]);
});

test('a save that the phone fails is logged once, however many catch it', async () => {
  const {id} = await addSample(lab, 'equipment');
  failNextStatement('database or disk is full');

  await lab.records.remove(id, 'Sold').catch((error) => logError(lab.device, 'action', error));

  expect(await lab.selfcheck.errors()).toMatchObject([{during: 'save', what: expect.stringContaining('storageFull')}]);
});

test('the shared log says where the code failed, and nothing that a message or a refusal quoted', async () => {
  function readOperator() {
    return Object.assign(new TypeError('Jun Tan, TB screen\n    at Okafor (ward:5:12)'), {code: 'Jun Tan'});
  }
  await logError(lab.device, 'screen', readOperator());
  await logError(lab.device, 'action', new RuleError('errors.attachmentMissing', {name: 'Jun Tan.pdf'}));

  await lab.selfcheck.shareErrors();

  const [{name, bytes}] = lab.device.sharer.shared;
  const text = new TextDecoder().decode(bytes);
  expect(name).toBe('2026-03-05 Clausebook error log.txt');
  expect(text).toMatch(/Clausebook \d.*\n2026-03-05T\S+ screen: TypeError ×1\n {2}readOperator \d+:\d+/);
  expect(text).not.toMatch(/Jun|TB|Okafor|action:/);
});

test('the log keeps the latest 50 faults, and counts one that repeats', async () => {
  for (const place of [...Array(60).keys(), 30, 30]) {
    await logError(lab.device, `place ${place}`, new Error('Failed'));
  }

  const errors = await lab.selfcheck.errors();

  expect(errors).toHaveLength(50);
  expect([errors[0], errors.at(-1)]).toMatchObject([
    {during: 'place 30', times: 3},
    {during: 'place 10', times: 1},
  ]);
});
