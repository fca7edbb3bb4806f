import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {formatInstant} from '../locale/Formats';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';

const ICONS = {
  create: 'plus-circle-outline',
  update: 'history',
  state_change: 'swap-horizontal',
  delete: 'delete-outline',
};

/** One audit entry: what was done, by whom and when, with each old and new value. */
export function HistoryCard({entry, about, onPress}) {
  const {t} = useTranslation();
  const blank = t('form.history.blank');
  const lines = entry.changes.map(({label, from, to}) =>
    t(from ? 'form.history.changed' : 'form.history.set', {label, from, to: to || blank}),
  );
  return (
    <ItemCard
      icon={ICONS[entry.action] ?? 'history'}
      title={joinParts(t(`form.history.actions.${entry.action}`), about)}
      subtitle={joinParts(entry.operatorName, formatInstant(entry.at))}
      caption={[...lines, entry.reason && t('form.history.reason', {reason: entry.reason})].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

export function RecordHistory({record}) {
  const {t} = useTranslation();
  const entries = useLabQuery((lab) => lab.history.ofRecord(record.id), [record.id]);
  return (
    entries?.length > 0 && (
      <Board title={t('form.history.title')}>
        {entries.map((entry) => (
          <HistoryCard key={entry.seq} entry={entry} />
        ))}
      </Board>
    )
  );
}
