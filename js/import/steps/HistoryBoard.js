import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {EmptyState} from '../../controls/EmptyState';
import {ItemCard} from '../../controls/ItemCard';
import {LongBoard} from '../../controls/LongBoard';
import {formatInstant} from '../../locale/Formats';
import {categoryOf} from '../../records/definitions/Definitions';
import {textOf} from '../../records/definitions/Describe';
import {useLabQuery} from '../../store/LabQuery';
import {joinParts} from '../../utilities/Text';
import {typesAddedBy} from '../Batches';
import {useUndo} from './Undo';

function ImportCard({batch}) {
  const {t} = useTranslation();
  const undo = useUndo();
  const {fileName, added, rejected, undoReason} = batch.values;
  return (
    <ItemCard
      icon={categoryOf(typesAddedBy(batch)[0]).icon}
      title={fileName}
      subtitle={
        undoReason ? `“${undoReason}”` : t('import.history.counts', {added: Number(added), rejected: Number(rejected)})
      }
      caption={joinParts(formatInstant(batch.occurredAt), textOf(batch, 'operatorId'))}
      chip={undoReason && {tone: 'neutral', icon: 'undo', label: t('import.history.undone')}}
      action={
        !undoReason && {icon: 'undo', label: t('import.undo.named', {file: fileName}), onPress: () => undo(batch)}
      }
    />
  );
}

const drawImport = (batch) => <ImportCard key={batch.id} batch={batch} />;

export function HistoryBoard() {
  const {t} = useTranslation();
  const batches = useLabQuery((lab) => lab.imports.recent());
  const title = t('import.history.title');
  return batches?.length > 0 ? (
    <LongBoard title={title} items={batches} drawItem={drawImport} />
  ) : (
    <Board title={title}>{batches && <EmptyState compact icon="history" message={t('import.history.empty')} />}</Board>
  );
}
