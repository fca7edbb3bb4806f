import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Button} from '../controls/Button';
import {masterOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {space} from '../theme/Theme';
import {useRecordActions} from './RecordActions';
import {RecordCard} from './RecordCard';

function Actions({record, onChosen}) {
  const {t} = useTranslation();
  const {edit, remove} = useRecordActions();
  const choose = (action) => () => {
    onChosen();
    action(record);
  };
  return (
    <>
      <Button kind="outlined" label={t('common.edit')} onPress={choose(edit)} />
      <Button danger label={t('common.delete')} onPress={choose(remove)} />
    </>
  );
}

/** A RecordCard that swipes aside to offer Edit and Delete. */
export function SwipeRow({record, mixed}) {
  const go = useGo();
  const swipeable = useRef(null);
  const [isSwiped, setSwiped] = useState(false);
  const close = () => swipeable.current.close();
  const drawActions = () => (
    <View style={styles.actions}>{isSwiped && <Actions record={record} onChosen={close} />}</View>
  );
  return (
    <Swipeable
      ref={swipeable}
      enabled={!masterOf(record)}
      overshootRight={false}
      renderRightActions={drawActions}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={styles.container}>
      <RecordCard record={record} mixed={mixed} onPress={() => !isSwiped && go.open(record)} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  actions: {width: 210, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm},
});
