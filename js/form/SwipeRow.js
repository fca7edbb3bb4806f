import {Button} from '../controls/Button';
import {Swipe} from '../controls/Swipe';
import {t} from '../locale/Locale';
import {masterOf} from '../records/definitions/Values';
import {useRecordActions} from './RecordActions';
import {RecordCard} from './RecordCard';

function Actions({record, onChosen}) {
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
  const card = <RecordCard record={record} mixed={mixed} />;
  const drawActions = (close) => <Actions record={record} onChosen={close} />;
  return masterOf(record) ? card : <Swipe drawActions={drawActions}>{card}</Swipe>;
}
