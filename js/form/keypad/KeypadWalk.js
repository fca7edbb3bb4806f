import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {IconButton} from '../../controls/IconButton';
import {Keypad} from '../../controls/Keypad';
import {PickerSheet} from '../../controls/PickerSheet';
import {LabScreen} from '../../shell/LabScreen';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {useLab} from '../../store/LabContext';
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

/** The steps of a KeypadScreen, one after another. */
export function KeypadWalk({title, steps, save, ...entry}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {toast} = useFeedback();
  const [{left, saved, isSaving, isOver}, setProgress] = useState({left: steps, saved: []});
  const [typed, setTyped] = useState(new Map());
  const [step, ...later] = left;
  const typedFor = (one) => ({...UNTOUCHED, ...typed.get(one)});
  const change = (one, changes) =>
    setTyped((all) => new Map(all).set(one, {...all.get(one), failure: null, ...changes}));
  const {value, note} = typedFor(step);
  const stepNow = () => step.at?.(lab.device.clock.now()) ?? step;
  const leave = useLeaveGuard(left.some((one) => typedFor(one).value));

  // Keys tapped during a save belong to the next value. Dropping them would turn a quick 4.5 into 5.
  const keyed = isSaving ? later[0] : step;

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
    setProgress({left, saved, isSaving: true});
    try {
      const input = {...stepNow().input, value};
      const {problems} = await lab.records.preview(entry.type, input);
      moveOn([...saved, await save(lab, {...input, [entry.noteKey]: problems[entry.noteKey] && note})]);
    } catch (failure) {
      setProgress({left, saved});
      change(later[0], typedFor(later[0]));
      change(step, {failure});
    }
  }

  const jumpTo = (index) => setProgress({left: [...left.slice(index), ...left.slice(0, index)], saved});
  const isSettled = Boolean(isSaving || isOver);
  return (
    <LabScreen
      title={title}
      subtitle={joinParts(
        t('keypad.position', {at: steps.length - later.length, of: steps.length}),
        stepNow().occasion,
      )}
      actions={later.length > 0 && <StepPicker steps={left} onPick={jumpTo} />}
      scroll={false}
      footer={
        <>
          {steps.length > 1 && (
            <Button kind="outlined" label={t('keypad.skip')} disabled={isSettled} onPress={() => moveOn(saved)} />
          )}
          <Button
            label={t(later.length > 0 ? 'keypad.saveAndNext' : 'keypad.saveAndFinish')}
            disabled={isOver || !/\d/.test(value)}
            onPress={saveStep}
          />
        </>
      }>
      <KeypadEntry
        {...entry}
        {...typedFor(step)}
        step={step}
        isSettled={isSettled}
        lastSaved={saved.at(-1)}
        onNote={(chosen) => change(step, {note: chosen})}>
        <Keypad value={typedFor(keyed).value} onChange={(next) => change(keyed, {value: next})} />
      </KeypadEntry>
    </LabScreen>
  );
}
