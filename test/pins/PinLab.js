/* eslint-env jest */
import {rememberKeys} from '../backup/Labs';
import {labWithDocument} from '../documents/DocumentLab';

export const [MAYAS, JUNS, WRONG] = ['04711893', '2468', '1111'];
export const [SECOND, MINUTE] = [1000, 60 * 1000];
export const NEEDED = {key: expect.stringMatching(/^pins\.refused\.needed/)};

/**
 * Answers the lab's next prompts, each with `[operator, pin]`, and closes any further ones. Gives a list that fills
 * with why each was asked, followed by the key of the refusal if there was one.
 */
export function answer(lab, ...answers) {
  const asked = [];
  lab.pins.askWith(async ({why, offer}) => {
    asked.push(why);
    const [operator, pin] = answers.shift() ?? [];
    await (operator && offer(operator.id, pin).catch((refusal) => asked.push(refusal.key)));
  });
  return asked;
}

/** Has every prompt answered with this PIN, by the first operator who could. */
export function knowing(lab, pin) {
  lab.pins.askWith(({operators, offer}) => offer(operators[0].id, pin));
  return lab;
}

/** A lab with a draft of Maya's, who has the phone. She and Jun have PINs, and Rita has none. */
export async function labWithPins() {
  const made = await labWithDocument();
  const {lab, maya, jun} = made;
  rememberKeys(lab.device);
  const rita = await lab.operators.save({name: 'Rita Silva'});
  await lab.operators.switchTo(jun.id);
  await lab.pins.set(JUNS);
  await lab.operators.switchTo(maya.id);
  await lab.pins.set(MAYAS);
  return {...made, rita};
}
