import {createWalk, typedFor} from '../../js/form/keypad/Walk';

function walkOf(...steps) {
  const walk = createWalk(steps);
  const type = (keys) => walk.retype((value) => value + keys);
  const shown = () => {
    const [step] = walk.getState().left;
    return {step, ...typedFor(walk.getState(), step)};
  };
  return {walk, type, shown};
}

const write = async ({value}) => value;

test('keys tapped during a save belong to the next step, and neither Skip nor Save is heeded meanwhile', async () => {
  const {walk, type, shown} = walkOf('fridge', 'freezer', 'room');
  const again = jest.fn();
  type('4');
  const saving = walk.save(write);
  type('-2');
  walk.skip();
  await Promise.all([walk.save(again), saving]);
  type('0');

  expect(shown()).toMatchObject({step: 'freezer', value: '-20'});
  expect([...walk.getState().saved]).toEqual([['fridge', '4']]);
  expect(again).not.toHaveBeenCalled();
});

test('a step picked during a save takes the keys that follow, unless that save fails', async () => {
  const {walk, type, shown} = walkOf('fridge', 'freezer', 'room');
  async function pickDuring(saving) {
    walk.jumpTo('room');
    walk.jumpTo('fridge');
    type('21');
    await saving;
  }
  type('4');

  await pickDuring(walk.save(() => Promise.reject(new Error('full'))));
  expect(walk.getState().left).toEqual(['fridge', 'freezer', 'room']);

  await pickDuring(walk.save(write));
  expect([...walk.getState().saved]).toEqual([['fridge', '4']]);
  expect(walk.getState().left).toEqual(['room', 'freezer']);
  expect(shown().value).toBe('21');
});

test('a failed save stays on its step with its value, and drops what was typed ahead', async () => {
  const {walk, type, shown} = walkOf('fridge', 'freezer');
  const failure = new Error('full');
  type('4');
  const saving = walk.save(() => Promise.reject(failure));
  type('5');
  await saving;
  expect(shown()).toMatchObject({step: 'fridge', value: '4', failure});

  await walk.save(write);
  expect(shown()).toMatchObject({step: 'freezer', value: ''});
});

test('a skipped step can be come back to, with what was typed', () => {
  const {walk, type, shown} = walkOf('fridge', 'freezer');
  type('4');
  walk.skip();
  walk.jumpTo('fridge');
  expect(shown()).toMatchObject({step: 'fridge', value: '4'});
});

test('the last step ends the walk with its tally, and cannot be saved twice', async () => {
  const {walk, type} = walkOf('fridge', 'freezer');
  const again = jest.fn();
  walk.skip();
  type('4');

  expect(await walk.save(write)).toEqual({count: 1, skipped: 1});
  await walk.save(again);
  expect(again).not.toHaveBeenCalled();
});
