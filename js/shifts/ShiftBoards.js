import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {EmptyState} from '../controls/EmptyState';
import {Text} from '../controls/Text';
import {formatRecentDay, formatTime} from '../locale/Formats';
import {typeOf} from '../records/definitions/Definitions';
import {textOf} from '../records/definitions/Describe';
import {inMySection} from '../sections/Sections';
import {useGo} from '../shell/Go';
import {useLabState, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts, shorten} from '../utilities/Text';
import {latestHandovers} from './Handovers';

const MOST_ENTRIES = 20;
const LONGEST_ENTRY = 200;
const HANDOVER_LINES = 10;

function ShiftBoard({type, aside, records, drawText}) {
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
        <Button kind="text" icon="plus" label={t(`shifts.${type}.add`)} onPress={() => go.add(type)} />
        {hasHistory && (
          <Button kind="text" label={t(`shifts.${type}.history`)} onPress={() => go.to('Records', {category: type})} />
        )}
      </ButtonRow>
    </Board>
  );
}

export function HandoverBoard() {
  const {t} = useTranslation();
  const today = useToday();
  const records = useLabQuery((lab) => lab.read(latestHandovers));
  const latest = records?.[0];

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
  return <ShiftBoard type="handover" aside={when} records={records} drawText={drawText} />;
}

const drawEntry = (entry) => (
  <>
    <Text>{shorten(entry.values.text, LONGEST_ENTRY)}</Text>
    <Text variant="caption" muted>
      {joinParts(formatTime(entry.occurredAt), textOf(entry, 'operatorId'), textOf(entry, 'about'))}
    </Text>
  </>
);

export function WorkLogBoard() {
  const today = useToday();
  const filter = {of: 'work_log', period: {from: today, to: today}};
  const records = useLabQuery(
    (lab) => lab.read(async (scope) => inMySection(scope, await scope.records.find(filter))),
    [today],
  );
  return <ShiftBoard type="work_log" records={records?.slice(0, MOST_ENTRIES)} drawText={drawEntry} />;
}
