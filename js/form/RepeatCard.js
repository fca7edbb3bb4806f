import {ItemCard} from '../controls/ItemCard';
import {isInactive, stateOf} from '../records/Values';
import {useLabQuery} from '../store/LabQuery';

/** Offers to repeat a measurement that failed, for as long as it is the latest against its `yardstick`. */
export function RepeatCard({record, yardstick, ...item}) {
  const last = useLabQuery(
    (lab) => lab.records.latest({of: record.type, subject: yardstick.id, bare: true}),
    [yardstick.id],
  );
  const isOffered = last?.id === record.id && stateOf(record).tone === 'problem' && !isInactive(yardstick);
  return isOffered && <ItemCard chevron icon="restart" tone="todo" {...item} />;
}
