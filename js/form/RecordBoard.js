import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {t} from '../locale/Locale';
import {stateOf} from '../records/definitions/Values';
import {readSections} from '../sections/Sections';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {distinct} from '../utilities/Lists';
import {RecordCard} from './RecordCard';

const FEW = 5;

const hasProblem = (record) => ['problem', 'warning'].includes(stateOf(record)?.tone);

async function readBoard(scope, filter, {most, bySection, problemsFirst}) {
  if (problemsFirst) {
    const all = await scope.records.find(filter);
    return {records: distinct([...all.filter(hasProblem), ...all]), elsewhere: 0};
  }
  const {mine, shows} = bySection ? await readSections(scope) : {};
  if (!mine) {
    return {records: await scope.records.find({...filter, limit: most + 1}), elsewhere: 0};
  }
  const all = await scope.records.find(filter);
  const records = all.filter((record) => shows(record, mine));
  return {records, elsewhere: all.length - records.length};
}

const loadBoard = (lab, filter, options) => lab.read((scope) => readBoard(scope, filter, options));

/**
 * The newest few records of a filter, with a way to the rest. `add` is `{label, type, prefill}`.
 * With no `emptyText`, a board that would be empty is left out. One of work that is still open can be `bySection`:
 * it then shows what is in the current operator's section, and counts the rest. One of a register can put its
 * `problemsFirst`, so that none is behind "See all" while the board looks well.
 */
export function RecordBoard({title, filter, add, emptyText, within, bySection, problemsFirst, most = FEW, children}) {
  const go = useGo();
  const readOnly = useReadOnly();
  const {records, elsewhere} = useLabQuery(loadBoard, [filter, {most, bySection, problemsFirst}]) ?? {};
  if (!records || (records.length + elsewhere === 0 && !emptyText)) {
    return null;
  }
  const seeAll = {
    label: elsewhere > 0 ? t('sections.seeAllWithOthers', {total: elsewhere}) : t('form.seeAll'),
    onPress: () => go.to('Records', {title, filter, add}),
  };
  return (
    <Board title={title} action={records.length > most || elsewhere > 0 ? seeAll : undefined}>
      {records.slice(0, most).map((record) => (
        <RecordCard key={record.id} record={record} within={within} />
      ))}
      {records.length === 0 && emptyText && <EmptyState compact icon="text-box-outline" message={emptyText} />}
      {add && !readOnly && (
        <Button kind="text" icon="plus" label={add.label} onPress={() => go.add(add.type, add.prefill)} />
      )}
      {children}
    </Board>
  );
}

RecordBoard.readAhead = ({read}, {filter, most = FEW, bySection, problemsFirst}) =>
  read(loadBoard, [filter, {most, bySection, problemsFirst}]);
