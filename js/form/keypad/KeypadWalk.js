import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../controls/IconButton';
import {PickerSheet} from '../../controls/PickerSheet';
import {LabScreen} from '../../shell/LabScreen';
import {useLab} from '../../store/LabContext';
import {joinParts} from '../../utilities/Text';
import {KeypadEntry} from './KeypadEntry';
import {StepGrid} from './StepGrid';
import {createWalk} from './Walk';
import {WalkButtons} from './WalkButtons';

const ROOM_FOR_GRID = 700;

function StepPicker({steps, onPick}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="format-list-bulleted" label={t('keypad.remaining')} onPress={() => setOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={t('keypad.remaining')}
        options={isOpen && steps.map(({name, detail}, value) => ({value, label: name, detail}))}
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
  const [walk] = useState(() => createWalk(steps));
  const left = useStore(walk, (now) => now.left);
  const hasBegun = useStore(walk, (now) => Boolean(settingsOf) && now.typed.size > 0);
  const hasGrid = useWindowDimensions().width >= ROOM_FOR_GRID && Boolean(columns) && steps.length > 1;
  const [step, ...later] = left;
  const stepNow = () => step.at?.(lab.device.clock.now()) ?? step;
  const settings = settingsOf?.(step, hasBegun) ?? {};

  // Judged afresh, so that a note picked for a mistyped value is not saved with the corrected one.
  async function write({value, note}) {
    const input = {...stepNow().input, ...settings.input, value};
    const needsNote = note && (await lab.records.previewAsTyped(entry.type, input)).problems[entry.noteKey];
    return save(lab, {...input, [entry.noteKey]: needsNote ? note : undefined});
  }

  return (
    <LabScreen
      title={title}
      subtitle={joinParts(
        t('keypad.position', {at: steps.length - later.length, of: steps.length}),
        stepNow().occasion,
      )}
      actions={later.length > 0 && <StepPicker steps={left} onPick={(index) => walk.jumpTo(left[index])} />}
      scroll={false}
      footer={
        <WalkButtons
          {...{walk, write}}
          canSkip={steps.length > 1}
          isLast={later.length === 0}
          isWaiting={settings.isWaiting}
        />
      }>
      <View style={styles.sides}>
        {hasGrid && <StepGrid {...{walk, steps, columns}} />}
        <View style={styles.side}>
          <KeypadEntry {...entry} {...{walk, step, settings}} />
        </View>
      </View>
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  sides: {flex: 1, flexDirection: 'row'},
  side: {flex: 1},
});
