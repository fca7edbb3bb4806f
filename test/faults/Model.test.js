import {RuleError} from '../../js/utilities/Errors';
import {rememberKeys} from '../backup/Labs';
import {knowing} from '../pins/PinLab';
import {openTestLab} from '../support/TestLab';
import {expectAudited, readFacts} from './model/AuditTrail';
import {createDice} from './model/Dice';
import {expectPins, PIN} from './model/PinSteps';
import {endWithdrawals, expectReviewsNoted} from './model/SignOffSteps';
import {add, backUp, REGISTERS, STEPS} from './model/Steps';
import {expectViews} from './model/Views';

// Other runs: SEEDS="$(seq 1 20)" npx jest test/faults/Model
const SEEDS = (process.env.SEEDS ?? '15189').split(/\s+/).map(Number);
const LENGTH = 250;

// Reminders follow a write on a timer, which would make a seed's run differ from one time to the next.
jest.useFakeTimers();
jest.setTimeout(300000);

async function take(world, step) {
  const {lab, dice} = world;
  await knowing(lab, PIN).operators.switchTo(dice.pick(lab.store.getState().operators.filter(({active}) => active)).id);
  const before = await readFacts(world.lab);
  const [{reason: refusal}] = await Promise.allSettled([step(world)]);
  if (refusal && !(refusal instanceof RuleError)) {
    throw refusal;
  }
  const after = await readFacts(world.lab);
  if (refusal) {
    expect([after.rows, ...after.facts]).toEqual([before.rows, ...before.facts]);
  } else if (step.name === 'restoreBackup') {
    expect((await world.lab.history.page()).entries[0].action).toBe('restore');
  } else {
    await expectAudited(world.lab, before, after);
  }
  endWithdrawals(world);
  await expectViews(world);
  expectPins(world);
  await expectReviewsNoted(world);
  return refusal ? 'refused' : step.name;
}

test.each(SEEDS)(
  'after each random step, every view and the audit log agree with a plain model (seed %i)',
  async (seed) => {
    const world = {
      lab: await openTestLab(),
      model: {entries: [], imports: [], leadDays: 7},
      holders: new Set(),
      dice: createDice(seed),
    };
    rememberKeys(world.lab.device);
    await world.lab.operators.save({name: 'Jun Tan'});
    for (const type of REGISTERS) {
      await add(world, type);
    }
    await backUp(world);

    const outcomes = [];
    for (const step of [...Array.from({length: LENGTH}, () => world.dice.pick(STEPS)), ...new Set(STEPS)]) {
      try {
        outcomes.push(await take(world, step));
      } catch (cause) {
        throw new Error(`Step ${outcomes.length + 1}, ${step.name}`, {cause});
      }
    }
    expect(outcomes.filter((outcome) => outcome === 'refused').length).toBeLessThan(LENGTH / 3);
  },
);
