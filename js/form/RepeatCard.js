import {ItemCard} from '../controls/ItemCard';
import {isInactive, stateOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {mapProps} from '../shell/Parts';
import {useLabQuery} from '../store/LabQuery';

const readLast = (lab, of, subject) => lab.records.latest({of, subject, withoutLinks: true});

function RepeatOffer({record, limits, title, lead}) {
  const go = useGo();
  const last = useLabQuery(readLast, [record.type, limits.id]);
  return last?.id === record.id && <ItemCard chevron icon="restart" tone="todo" title={title} {...go.link(lead)} />;
}

RepeatOffer.readAhead = ({read}, {record, limits}) => read(readLast, [record.type, limits.id]);

/** Offers to repeat a measurement that failed, through `lead(go)`, for as long as it is the latest against its `limits`. */
export const RepeatCard = mapProps(
  RepeatOffer,
  (props) => stateOf(props.record)?.tone === 'problem' && !isInactive(props.limits) && props,
);
