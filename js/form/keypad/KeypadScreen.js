import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {IconButton} from '../../controls/IconButton';
import {Loading} from '../../controls/Loading';
import {PickerSheet} from '../../controls/PickerSheet';
import {LabScreen} from '../../shell/LabScreen';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {useLab} from '../../store/LabContext';
import {useSteadyLabQuery} from '../../store/LabQuery';
import {joinParts} from '../../utilities/Text';
import {KeypadEntry} from './KeypadEntry';

const UNTOUCHED = {value: '', note: null, failure: null};

function StepPicker({steps, onPick}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="format-list-bulleted" label={t('keypad.remaining')} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={t('keypad.remaining')}
        options={steps.map(({name, detail}, value) => ({value, label: name, detail}))}
        value={0}
        onChange={onPick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function Walk({title, steps, save, ...entry}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {toast} = useFeedback();
  const [{left, saved, isOver}, setProgress] = useState({left: steps, saved: []});
  const [typed, setTyped] = useState(new Map());
  const [step, ...later] = left;
  const {value, note, failure} = typed.get(step) ?? UNTOUCHED;
  const change = (changes) => setTyped(new Map(typed).set(step, {value, note, ...changes}));
  const leave = useLeaveGuard(left.some((one) => typed.get(one)?.value));

  function moveOn(done) {
    if (later.length > 0) {
      setProgress({left: later, saved: done});
    } else {
      const skipped = steps.length - done.length;
      toast(joinParts(t('keypad.saved', {count: done.length}), skipped > 0 && t('keypad.skipped', {skipped})));
      setProgress({left, saved, isOver: true});
      leave();
    }
  }

  // Judged afresh, so that a note picked for a mistyped value is not saved with the corrected one.
  async function saveStep() {
    try {
      const input = {...step.input, value};
      const {problems} = await lab.records.preview(entry.type, input);
      moveOn([...saved, await save(lab, {...input, [entry.noteKey]: problems[entry.noteKey] && note})]);
    } catch (error) {
      change({failure: error});
    }
  }

  const jumpTo = (index) => setProgress({left: [...left.slice(index), ...left.slice(0, index)], saved});
  return (
    <LabScreen
      title={title}
      subtitle={joinParts(t('keypad.position', {at: steps.length - later.length, of: steps.length}), step.occasion)}
      actions={later.length > 0 && <StepPicker steps={left} onPick={jumpTo} />}
      scroll={false}
      footer={
        <>
          <Button kind="outlined" label={t('keypad.skip')} disabled={isOver} onPress={() => moveOn(saved)} />
          <Button
            label={t(later.length > 0 ? 'keypad.saveAndNext' : 'keypad.saveAndFinish')}
            disabled={isOver || !/\d/.test(value)}
            onPress={saveStep}
          />
        </>
      }>
      <KeypadEntry {...entry} {...{step, value, note, failure, isOver}} lastSaved={saved.at(-1)} onChange={change} />
    </LabScreen>
  );
}

/**
 * Walks through several entries of one `type` on a keypad, saving each as it goes with `save(lab, input)`.
 *
 * - `loadSteps(lab)` gives `[{name, detail, occasion, expected, unit, input, wayOut}]`. The typed number joins `input` as
 *   `value`. `wayOut` is a button for when the entry is refused. With no steps, `empty` is drawn.
 * - `noteKey` is the field that a bad value requires, and `Verdict` draws the judgement of a previewed `record`.
 */
export function KeypadScreen({loadSteps, empty, ...walk}) {
  const [steps, setSteps] = useState();
  const loaded = useSteadyLabQuery(loadSteps, [], Boolean(steps));
  if (!steps && loaded?.length > 0) {
    setSteps(loaded);
  }
  return steps ? (
    <Walk {...walk} steps={steps} />
  ) : (
    <LabScreen title={walk.title}>{loaded ? empty : <Loading />}</LabScreen>
  );
}
