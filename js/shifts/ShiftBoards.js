import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {Text} from '../controls/Text';
import {formatRecentDay, formatTime} from '../locale/Formats';
import {typeOf} from '../records/definitions/Definitions';
import {textOf} from '../records/definitions/Describe';
import {inMySection} from '../sections/Sections';
import {useGo} from '../shell/Go';
import {useLab, useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts, shorten} from '../utilities/Text';
import {hasUnseen, latestHandovers, markSeen} from './Handovers';

const MOST_ENTRIES = 20;
const LONGEST_ENTRY = 200;
const HANDOVER_LINES = 10;

function ShiftBoard({type, aside, records, drawText, onRead}) {
  const {t} = useTranslation();
  const go = useGo();
  const hasHistory = useLabState((state) => state.counts[type] > 0);
  return (
    <Board title={t(`shifts.${type}.title`)} aside={aside}>
      {records?.map((record) => (
        <Card key={record.id} onPress={() => go.open(record)}>
          {drawText(record)}
        </Card>
      ))}
      {records?.length === 0 && <EmptyState compact icon={typeOf(type).icon} message={t(`shifts.${type}.empty`)} />}
      <ButtonRow>
        {onRead && <Button kind="text" icon="check" label={t('shifts.handover.read')} onPress={onRead} />}
        <Button kind="text" icon="plus" label={t(`shifts.${type}.add`)} onPress={() => go.add(type)} />
        {hasHistory && (
          <Button kind="text" label={t(`shifts.${type}.history`)} onPress={() => go.to('Records', {category: type})} />
        )}
      </ButtonRow>
    </Board>
  );
}

/** The board stands above the day's work while it `isNews` to the operator, and below it afterwards. */
export function HandoverBoard({isNews = false}) {
  const {t} = useTranslation();
  const lab = useLab();
  const {attempt} = useFeedback();
  const today = useToday();
  const records = useLabQuery(() => lab.read(latestHandovers));
  const isUnseen = useLabState((state) => records && hasUnseen(state, records));
  if (isUnseen !== isNews) {
    return null;
  }
  const [latest] = records;

  function drawText(handover) {
    const names = {from: textOf(handover, 'operatorId'), to: textOf(handover, 'toOperator')};
    return (
      <>
        <Text variant="label">
          {joinParts(
            textOf(handover, 'section'),
            t(names.to ? 'shifts.handover.fromTo' : 'shifts.handover.from', names),
          )}
        </Text>
        <Text numberOfLines={HANDOVER_LINES}>{handover.values.notes}</Text>
      </>
    );
  }

  const shift = latest?.values.shiftDate;
  const when =
    latest && joinParts(formatRecentDay(shift, today), latest.day === shift && formatTime(latest.occurredAt));
  const onRead = isNews && (() => attempt(() => markSeen(lab, records)));
  return <ShiftBoard type="handover" aside={when} records={records} drawText={drawText} onRead={onRead} />;
}

export const UnseenHandover = () => <HandoverBoard isNews />;

const drawEntry = (entry) => (
  <>
    <Text>{shorten(entry.values.text, LONGEST_ENTRY)}</Text>
    <Text variant="caption" muted>
      {joinParts(formatTime(entry.occurredAt), textOf(entry, 'operatorId'), textOf(entry, 'about'))}
    </Text>
  </>
);

export function WorkLogBoard() {
  const {t} = useTranslation();
  const today = useToday();
  const filter = {of: 'work_log', period: {from: today, to: today}};
  const records = useLabQuery(
    (lab) => lab.read(async (scope) => inMySection(scope, await scope.records.find(filter))),
    [today],
  );
  const aside =
    records?.length > MOST_ENTRIES && t('shifts.work_log.latest', {shown: MOST_ENTRIES, total: records.length});
  return <ShiftBoard type="work_log" aside={aside} records={records?.slice(0, MOST_ENTRIES)} drawText={drawEntry} />;
}
