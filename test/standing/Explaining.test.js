import {createChance} from '../../dev/Chance';
import {daysOf} from '../../js/utilities/Dates';
import {moveClock} from '../support/TestLab';
import {explainBy, signSheet, wordsOfFindings} from './Bench';
import {openWorld, takeStep} from './Histories';

const DAYS = [...daysOf({from: '2026-03-02', to: '2026-03-07'}), '2026-03-31', '2026-04-02', '2026-05-20'];
const STEPS_A_DAY = 7;

test.each([
  ['review', signSheet],
  ['nonconformity', explainBy],
])(
  'each finding of a random history is cleared by the %s that it offers',
  async (way, explain) => {
    const [world, chance] = [await openWorld(), createChance(31)];
    for (const day of DAYS) {
      await moveClock(world.lab, day);
      for (let step = 0; step < STEPS_A_DAY; step++) {
        await takeStep(world, chance);
      }
    }
    const offering = async () => (await world.lab.gaps.find({})).filter((finding) => finding[way]);

    let left = await offering();
    expect(left.length).toBeGreaterThan(5);
    while (left.length > 0) {
      const [words] = wordsOfFindings(left);
      await explain(world.lab, left[0][way]);
      left = await offering();
      expect(wordsOfFindings(left)).not.toContain(words);
    }
  },
  240000,
);
