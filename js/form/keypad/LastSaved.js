import {useTranslation} from 'react-i18next';
import {ItemCard} from '../../controls/ItemCard';
import {chipOf, nameOf, textOf} from '../../records/Describe';
import {useGo} from '../../shell/Go';
import {useSteadyLabQuery} from '../../store/LabQuery';

/** The entry before this one, so that a slip of the thumb is seen and can be put right. */
export function LastSaved({id}) {
  const {t} = useTranslation();
  const go = useGo();
  const record = useSteadyLabQuery((lab) => lab.records.get(id), [id]);
  return (
    record && (
      <ItemCard
        chevron
        title={t('keypad.lastSaved', {value: textOf(record, 'value')})}
        subtitle={nameOf(record)}
        chip={chipOf(record)}
        onPress={() => go.open(record)}
      />
    )
  );
}
