import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

async function typingAReading() {
  const lab = await openTestLab();
  const limit = await addSample(lab, 'env_limit', {min: '2', max: '8'});
  const previewOf = lab.records.previewAsTyped;
  const judge = async (value) => (await previewOf('environment', {limit: limit.id, value})).record.values.judgement;
  await judge('');
  return {lab, limit, judge};
}

test('each key is judged without another statement', async () => {
  const {lab, judge} = await typingAReading();
  const [connection] = lab.device.database.connections.values();
  const execute = jest.spyOn(connection, 'execute');

  expect([await judge('4'), await judge('45'), await judge('4')]).toEqual(['in_range', 'out_of_range', 'in_range']);
  expect(execute).not.toHaveBeenCalled();
});

test('a limit that changes while the keypad is open judges the next key', async () => {
  const {lab, limit, judge} = await typingAReading();
  expect(await judge('7')).toBe('in_range');

  await lab.records.update(limit.id, {max: '6'});

  expect(await judge('7')).toBe('out_of_range');
});

test('a read that failed is tried again at the next key', async () => {
  const {lab, limit, judge} = await typingAReading();
  await lab.records.update(limit.id, {max: '6'});
  const [connection] = lab.device.database.connections.values();
  jest.spyOn(connection, 'execute').mockRejectedValueOnce(new Error('database is locked'));
  await expect(judge('7')).rejects.toThrow('locked');

  expect(await judge('7')).toBe('out_of_range');
});
