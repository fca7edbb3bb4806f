import {Fragment} from 'react';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {formatDay, formatInstant} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {summaryOf} from '../records/definitions/Describe';
import {
  aboutOf,
  actionOf,
  authorOf,
  changeLinesOf,
  clockNoteOf,
  firstValueLinesOf,
  reasonOf,
} from '../records/history/EntryText';
import {useGo} from '../shell/Go';
import {useLabQuery} from '../store/LabQuery';
import {dayOf} from '../utilities/Dates';
import {joinParts, shorten} from '../utilities/Text';
import {AttachmentCard} from './AttachmentCard';

const ICONS = {
  create: 'plus-circle-outline',
  state_change: 'swap-horizontal',
  delete: 'delete-outline',
  sign: 'file-sign',
  withdraw: 'undo-variant',
  restore: 'backup-restore',
  clock_confirmed: 'clock-check-outline',
};

/** One audit entry: what was done, by whom and when, with each old and new value, after any `lines`. */
function HistoryCard({entry, about, lines = [], onPress}) {
  const isMarked = entry.clockBehind && !entry.isClockConfirmed;
  return (
    <ItemCard
      icon={ICONS[entry.action] ?? 'history'}
      title={joinParts(actionOf(entry), about)}
      subtitle={joinParts(authorOf(entry), entry.withheld ? formatDay(dayOf(entry.at)) : formatInstant(entry.at))}
      caption={[...lines, ...changeLinesOf(entry), reasonOf(entry), clockNoteOf(entry)].filter(Boolean).join('\n')}
      chip={isMarked && {tone: 'warning', icon: 'clock-alert-outline', label: t('history.clock.mark')}}
      onPress={onPress}
    />
  );
}

/** An entry among those of other records. It names its own, and opens it. */
export function LogCard({entry}) {
  const go = useGo();
  const {record, at, withheld} = entry;
  const isOfAnotherDay = record && !withheld && !typeOf(record.type).register && record.day !== dayOf(at);
  const lines = [
    isOfAnotherDay && t('history.dated', {when: formatInstant(record.occurredAt)}),
    record && !withheld && !record.updatedAt && shorten(summaryOf(record), 140),
  ];
  // Only the plain record view can show a deleted record.
  const open = () => (record.deletedAt ? go.to('Record', {id: record.id}) : go.open(record));
  return <HistoryCard entry={entry} about={aboutOf(entry)} lines={lines} onPress={record && open} />;
}

const readHistory = (lab, id) => lab.history.ofRecord(id);

export function RecordHistory({record, load = readHistory}) {
  const entries = useLabQuery(load, [record.id]);
  const removed = {tone: 'neutral', icon: 'paperclip-off', label: t('history.removed')};
  return (
    entries?.length > 0 && (
      <Board title={t('form.history.title')}>
        {entries.map((entry) => (
          <Fragment key={entry.seq}>
            <HistoryCard entry={entry} lines={record.updatedAt ? firstValueLinesOf(entry) : []} />
            {entry.removedFiles?.map((file) => (
              <AttachmentCard key={file.id} attachment={file} chip={removed} />
            ))}
          </Fragment>
        ))}
      </Board>
    )
  );
}

RecordHistory.readAhead = ({read}, {record, load = readHistory}) => read(load, [record.id]);
