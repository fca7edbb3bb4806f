import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../controls/Button';
import {useFeedback} from '../../controls/Feedback';
import {IconButton} from '../../controls/IconButton';
import {Keypad} from '../../controls/Keypad';
import {PickerSheet} from '../../controls/PickerSheet';
import {typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {useLeaveGuard} from '../../shell/LeaveGuard';
import {useLab} from '../../store/LabContext';
import {joinParts} from '../../utilities/Text';
import {KeypadEntry} from './KeypadEntry';
import {StepGrid} from './StepGrid';

const ROOM_FOR_GRID = 700;
const UNTOUCHED = {value: '', note: null, failure: null};

// A step that was skipped comes back.
function startingAt(left, step) {
  const index = left.indexOf(step);
  return index < 0 ? [step, ...left] : [...left.slice(index), ...left.slice(0, index)];
}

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
export function KeypadWalk({title, steps, columns, save, settingsOf, ...entry}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {toast} = useFeedback();
  const [{left, saved, isSaving, isOver}, setProgress] = useState({left: steps, saved: new Map()});
  const hasGrid = useWindowDimensions().width >= ROOM_FOR_GRID && Boolean(columns) && steps.length > 1;
  const [typed, setTyped] = useState(new Map());
  const [previewOf] = useState(lab.records.previewer);
  const [step, ...later] = left;
  const typedFor = (one) => ({...UNTOUCHED, ...typed.get(one)});
  const change = (one, changes) =>
    setTyped((all) => new Map(all).set(one, {...all.get(one), failure: null, ...changes}));
  const {value, note} = typedFor(step);
  const stepNow = () => step.at?.(lab.device.clock.now()) ?? step;
  const settings = settingsOf?.(step, typed.size > 0) ?? {};
  const leave = useLeaveGuard(left.some((one) => typedFor(one).value));

  // Keys tapped during a save belong to the next value. Dropping them would turn a quick 4.5 into 5.
  const keyed = isSaving ? later[0] : step;

  function moveOn(done) {
    if (later.length > 0) {
      setProgress({left: later, saved: done});
    } else {
      const skipped = steps.length - done.size;
      toast(joinParts(t('keypad.saved', {count: done.size}), skipped > 0 && t('keypad.skipped', {skipped})));
      setProgress({left, saved, isOver: true});
      leave();
    }
  }

  // Judged afresh, so that a note picked for a mistyped value is not saved with the corrected one.
  async function saveStep() {
    setProgress({left, saved, isSaving: true});
    try {
      const input = {...stepNow().input, ...settings.input, value};
      const {problems} = await previewOf(entry.type, input);
      moveOn(new Map(saved).set(step, await save(lab, {...input, [entry.noteKey]: problems[entry.noteKey] && note})));
    } catch (failure) {
      setProgress({left, saved});
      change(later[0], typedFor(later[0]));
      change(step, {failure});
    }
  }

  const jumpTo = useCallback(
    (to) => setProgress((now) => (now.isSaving ? now : {...now, left: startingAt(now.left, to)})),
    [],
  );
  const isSettled = Boolean(isSaving || isOver);
  return (
    <LabScreen
      title={title}
      subtitle={joinParts(
        t('keypad.position', {at: steps.length - later.length, of: steps.length}),
        stepNow().occasion,
      )}
      actions={later.length > 0 && <StepPicker steps={left} onPick={(index) => jumpTo(left[index])} />}
      scroll={false}
      footer={
        <>
          {steps.length > 1 && (
            <Button kind="outlined" label={t('keypad.skip')} disabled={isSettled} onPress={() => moveOn(saved)} />
          )}
          <Button
            label={t(later.length > 0 ? 'keypad.saveAndNext' : 'keypad.saveAndFinish')}
            disabled={isOver || settings.isWaiting || !/\d/.test(value)}
            onPress={saveStep}
          />
        </>
      }>
      <View style={styles.sides}>
        {hasGrid && <StepGrid {...{steps, columns, saved, typed}} current={step} onPick={jumpTo} />}
        <View style={styles.side}>
          <KeypadEntry
            settings={settings}
            {...entry}
            {...typedFor(step)}
            step={step}
            previewOf={previewOf}
            isSettled={isSettled}
            lastSaved={[...saved.values()].at(-1)}
            onNote={(chosen) => change(step, {note: chosen})}>
            <Keypad
              openEnded={typeOf(entry.type).fieldsByKey.value.openEnded}
              value={typedFor(keyed).value}
              onChange={(next) => change(keyed, {value: next})}
            />
          </KeypadEntry>
        </View>
      </View>
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  sides: {flex: 1, flexDirection: 'row'},
  side: {flex: 1},
});
