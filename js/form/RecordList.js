import {memo} from 'react';
import {Text} from '../controls/Text';
import {t} from '../locale/Locale';
import {leavesOutCovered} from '../records/reading/Privacy';
import {armsOf} from '../records/reading/RecordQueries';
import {useReadOnly} from '../store/LabContext';
import {useLabPages} from '../store/LabQuery';
import {PagedList} from './PagedList';
import {RecordCard} from './RecordCard';
import {SwipeRow} from './SwipeRow';

// The list is drawn again at each key typed.
const Row = memo(function RecordRow(props) {
  // Without its key, a row that is swiped open would be reused for another record.
  return useReadOnly() ? <RecordCard {...props} /> : <SwipeRow key={props.record.id} {...props} />;
});

async function readPage(lab, filter, cursor) {
  const {records, ...page} = await lab.records.page(filter, cursor);
  return {...page, items: records};
}

/** Every record that a filter finds, newest first. */
export function RecordList({filter, mixed, header, empty}) {
  const pages = useLabPages(readPage, [filter]);

  const drawRecord = (record) => <Row record={record} mixed={mixed} />;

  return (
    <PagedList
      pages={pages}
      keyOf={(record) => record.id}
      drawItem={drawRecord}
      empty={empty}
      header={
        <>
          {header}
          {!mixed && armsOf(filter).some((arm) => leavesOutCovered(filter, arm)) && (
            <Text variant="caption" muted>
              {t('privacy.leftOut')}
            </Text>
          )}
          {pages.correction && pages.items.length > 0 && (
            <Text muted>{t('form.corrected', {query: pages.correction})}</Text>
          )}
        </>
      }
    />
  );
}

RecordList.readAhead = ({read}, {filter}) => read(readPage, [filter]);
