import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../controls/IconButton';
import {PickerSheet} from '../../controls/PickerSheet';
import {t} from '../../locale/Locale';
import {LabScreen} from '../../shell/LabScreen';
import {useLab, useLabState} from '../../store/LabContext';
import {joinParts} from '../../utilities/Text';
import {KeypadEntry} from './KeypadEntry';
import {StepGrid} from './StepGrid';
import {createWalk} from './Walk';
import {WalkButtons} from './WalkButtons';

const ROOM_FOR_GRID = 700;

const atThisTime = (step, lab) => step.at?.(lab.device.clock.now()) ?? step;

function Position({walk, total}) {
  const lab = useLab();
  const at = useStore(walk, ({left}) => total - left.length + 1);
  const occasionNow = () => atThisTime(walk.getState().left[0], lab).occasion;
  // The lab is refreshed when a round ends, which can be between the last key and Save.
  useLabState(occasionNow);
  return joinParts(t('keypad.position', {at, of: total}), useStore(walk, occasionNow));
}

function StepPicker({walk}) {
  const [isOpen, setOpen] = useState(false);
  const left = useStore(walk, (now) => now.left);
  return (
    left.length > 1 && (
      <>
        <IconButton icon="format-list-bulleted" label={t('keypad.remaining')} onPress={() => setOpen(true)} />
        {isOpen && (
          <PickerSheet
            visible
            title={t('keypad.remaining')}
            options={left.map(({name, detail}, value) => ({value, label: name, detail}))}
            value={0}
            onChange={(index) => walk.jumpTo(left[index])}
            onClose={() => setOpen(false)}
          />
        )}
      </>
    )
  );
}

/** Draws `children(step, settings)` for the step that is shown. */
function AtStep({walk, settingsOf, children}) {
  const step = useStore(walk, ({left}) => left[0]);
  const hasBegun = useStore(walk, ({typed}) => Boolean(settingsOf) && typed.size > 0);
  return children(step, settingsOf?.(step, hasBegun) ?? {});
}

/** The steps of a KeypadScreen, one after another. */
export function KeypadWalk({title, steps, columns, save, settingsOf, ...entry}) {
  const lab = useLab();
  const [walk] = useState(() => createWalk(steps));
  const hasGrid = useWindowDimensions().width >= ROOM_FOR_GRID && Boolean(columns) && steps.length > 1;

  // Judged afresh, so that a note picked for a mistyped value is not saved with the corrected one.
  async function write(step, settings, {value, note, answer}) {
    const input = {...atThisTime(step, lab).input, ...settings.input, ...answer, value};
    const needsNote = note && (await lab.records.previewAsTyped(entry.type, input)).problems[entry.noteKey];
    return save(lab, {...input, [entry.noteKey]: needsNote ? note : undefined});
  }

  const atStep = (draw) => (
    <AtStep walk={walk} settingsOf={settingsOf}>
      {draw}
    </AtStep>
  );
  const buttons = atStep((step, settings) => (
    <WalkButtons
      walk={walk}
      canSkip={steps.length > 1}
      isWaiting={settings.isWaiting}
      write={(typed) => write(step, settings, typed)}
    />
  ));
  return (
    <LabScreen
      noTyping
      title={title}
      subtitle={<Position walk={walk} total={steps.length} />}
      actions={<StepPicker walk={walk} />}
      scroll={false}
      footer={buttons}>
      <View style={styles.sides}>
        {hasGrid && <StepGrid {...{walk, steps, columns}} />}
        <View style={styles.side}>
          {atStep((step, settings) => (
            <KeypadEntry {...entry} {...{walk, step, settings}} />
          ))}
        </View>
      </View>
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  sides: {flex: 1, flexDirection: 'row'},
  side: {flex: 1},
});
