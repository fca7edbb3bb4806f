import {ItemCard} from '../controls/ItemCard';
import {isInactive, stateOf} from '../records/definitions/Values';
import {useLabQuery} from '../store/LabQuery';

/** Offers to repeat a measurement that failed, for as long as it is the latest against its `limits`. */
export function RepeatCard({record, limits, ...item}) {
  const last = useLabQuery(
    (lab) => lab.records.latest({of: record.type, subject: limits.id, withoutLinks: true}),
    [limits.id],
  );
  const isOffered = last?.id === record.id && stateOf(record).tone === 'problem' && !isInactive(limits);
  return isOffered && <ItemCard chevron icon="restart" tone="todo" {...item} />;
}
