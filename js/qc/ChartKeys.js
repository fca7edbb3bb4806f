import Svg, {Line} from 'react-native-svg';
import {traceLook} from '../charts/ChartLayout';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {useGo} from '../shell/Go';
import {joinParts} from '../utilities/Text';
import {figuresOf} from './Wording';

/** Each level's line on a chart of them all, with its figures. */
export const TraceKey = ({traces}) =>
  traces.map(({series: {id, values}, statistics}, index) => (
    <ItemCard
      key={id}
      thumbnail={
        <Svg width={32} height={8} aria-hidden>
          <Line x2={32} y1={4} y2={4} strokeWidth={2} strokeLinecap="round" {...traceLook(index)} />
        </Svg>
      }
      title={joinParts(values.level, values.lot)}
      subtitle={joinParts(...figuresOf(statistics).map(({label, value}) => value !== undefined && `${label} ${value}`))}
    />
  ));

export function EventBoard({events}) {
  const go = useGo();
  const drawEvent = ({kind, occurredAt, detail, record}, index) => (
    <ItemCard
      key={index}
      chevron
      lead={t(`qc.chart.marks.${kind}.letter`)}
      title={t(`qc.chart.marks.${kind}.name`)}
      subtitle={detail}
      caption={formatInstant(occurredAt)}
      onPress={() => go.open(record)}
    />
  );
  return (
    events.length > 0 && <LongBoard title={t('qc.chart.events')} items={[...events].reverse()} drawItem={drawEvent} />
  );
}
