import {DOUBLE_TAP_MS} from '../../controls/Sheet';

const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * Runs the work that leads to the next step. The spinner is drawn first, since the work keeps the thread busy.
 * It outlasts a double tap, whose second half would otherwise press the next step's button.
 */
export async function runStep(work) {
  const settled = wait(DOUBLE_TAP_MS);
  await new Promise(requestAnimationFrame);
  await wait(0);
  const result = await work();
  await settled;
  return result;
}
