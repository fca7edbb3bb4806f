import {StyleSheet, View} from 'react-native';
import {Chip} from '../controls/Chip';
import {Icon} from '../controls/Icon';
import {useNarrow} from '../controls/Narrow';
import {Screen} from '../controls/Screen';
import {t} from '../locale/Locale';
import {useReadOnly} from '../store/LabContext';
import {useGo} from './Go';
import {OperatorSwitch} from './OperatorSwitch';

function ReadOnlyMark({hasRoom}) {
  return useNarrow() && !hasRoom ? (
    <View accessible role="img" aria-label={t('common.readOnly')}>
      <Icon name="lock-outline" size={20} />
    </View>
  ) : (
    <Chip tone="info" icon="lock-outline" label={t('common.readOnly')} />
  );
}

/** A Screen with a way back and, in its header, any `actions` and then who is signing or that nobody can. */
export function LabScreen({actions, ...props}) {
  const go = useGo();
  const readOnly = useReadOnly();
  return (
    <Screen
      onBack={props.inTabs ? undefined : go.back}
      onTouchBack={go.readyBack}
      right={
        <View style={styles.right}>
          {actions}
          <View>{readOnly ? <ReadOnlyMark hasRoom={props.inTabs} /> : <OperatorSwitch />}</View>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  right: {flexDirection: 'row', alignItems: 'center'},
});
