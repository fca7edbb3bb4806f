import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {RecordCard} from './RecordCard';

/**
 * The newest few records of a filter, with a way to the rest. `add` is `{label, type, prefill}`.
 * With no `emptyText`, a board that would be empty is left out.
 */
export function RecordBoard({title, filter, add, emptyText, within, most = 5}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const records = useLabQuery((lab) => lab.records.find({...filter, limit: most + 1}), [filter]);
  if (!records || (records.length === 0 && !emptyText)) {
    return null;
  }
  const seeAll = {label: t('form.seeAll'), onPress: () => go.to('Records', {title, filter, add})};
  return (
    <Board title={title} action={records.length > most ? seeAll : undefined}>
      {records.slice(0, most).map((record) => (
        <RecordCard key={record.id} record={record} within={within} />
      ))}
      {records.length === 0 && <EmptyState compact icon="text-box-outline" message={emptyText} />}
      {add && !readOnly && (
        <Button kind="text" icon="plus" label={add.label} onPress={() => go.add(add.type, add.prefill)} />
      )}
    </Board>
  );
}
