import {Loading} from '../../controls/Loading';
import {LabScreen} from '../../shell/LabScreen';
import {useLabQueryUntil} from '../../store/LabQuery';
import {KeypadWalk} from './KeypadWalk';

/**
 * Walks through several entries of one `type` on a keypad, saving each as it goes with `save(lab, input)`.
 *
 * - `loadSteps(lab, ...inputs)` gives `[{name, detail, occasion, expected, unit, input, wayOut}]`. The typed number joins
 *   `input` as `value`. `wayOut` is `{label, record}`, to open when the entry is refused. With no steps, `empty` is drawn.
 * - A screen can lie open for hours, so a step whose `{occasion, input}` depend on the time gives them from `at(instant)`.
 * - `noteKey` is the field that a bad value requires, and `Verdict` draws the judgement of a previewed `record`.
 *   A `Question` about it comes before the note, and an `Explanation` after.
 * - With `columnsOf(steps)`, a tablet shows a grid of the steps, each in its `row` and `column`.
 * - `settingsOf(step, hasBegun)` gives what is chosen beside the value: `{input, expected, controls, question, isWaiting}`.
 */
export function KeypadScreen({loadSteps, inputs, columnsOf, empty, ...walk}) {
  const steps = useLabQueryUntil((found) => found.length > 0, loadSteps, inputs);
  return steps?.length > 0 ? (
    <KeypadWalk {...walk} steps={steps} columns={columnsOf?.(steps)} />
  ) : (
    <LabScreen title={walk.title} scroll={Boolean(steps)}>
      {steps ? empty : <Loading />}
    </LabScreen>
  );
}
