import {useState} from 'react';
import {Loading} from '../../controls/Loading';
import {LabScreen} from '../../shell/LabScreen';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {KeypadWalk} from './KeypadWalk';

/**
 * Walks through several entries of one `type` on a keypad, saving each as it goes with `save(lab, input)`.
 *
 * - `loadSteps(lab)` gives `[{name, detail, occasion, expected, unit, input, wayOut}]`. The typed number joins `input` as
 *   `value`. `wayOut` is a button for when the entry is refused. With no steps, `empty` is drawn.
 * - A screen can lie open for hours, so a step whose `{occasion, input}` depend on the time gives them from `at(instant)`.
 * - `noteKey` is the field that a bad value requires, and `Verdict` draws the judgement of a previewed `record`.
 *   A `Question` about it comes before the note, and an `Explanation` after.
 * - With `columnsOf(steps)`, a tablet shows a grid of the steps, each in its `row` and `column`.
 * - `settingsOf(step, hasBegun)` gives what is chosen beside the value: `{input, expected, controls, question, isWaiting}`.
 */
export function KeypadScreen({loadSteps, columnsOf, empty, ...walk}) {
  const [steps, setSteps] = useState();
  const loaded = useSteadyLabQuery(loadSteps, [], Boolean(steps));
  if (!steps && loaded?.length > 0) {
    setSteps(loaded);
  }
  return steps ? (
    <KeypadWalk {...walk} steps={steps} columns={columnsOf?.(steps)} />
  ) : (
    <LabScreen title={walk.title} scroll={Boolean(loaded)}>
      {loaded ? empty : <Loading />}
    </LabScreen>
  );
}
