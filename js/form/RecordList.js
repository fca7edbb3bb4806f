import {useTranslation} from 'react-i18next';
import {Text} from '../controls/Text';
import {useReadOnly} from '../store/LabContext';
import {useLabPages} from '../store/LabQuery';
import {PagedList} from './PagedList';
import {RecordCard} from './RecordCard';
import {SwipeRow} from './SwipeRow';

/** Every record that a filter finds, newest first. */
export function RecordList({filter, mixed, header, empty}) {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const pages = useLabPages(
    async (lab, cursor) => {
      const {records, ...page} = await lab.records.page(filter, cursor);
      return {...page, items: records};
    },
    [filter],
  );

  // Without its key, a row that is swiped open would be reused for another record.
  const drawRecord = (record) =>
    readOnly ? (
      <RecordCard record={record} mixed={mixed} />
    ) : (
      <SwipeRow key={record.id} record={record} mixed={mixed} />
    );

  return (
    <PagedList
      pages={pages}
      keyOf={(record) => record.id}
      drawItem={drawRecord}
      empty={empty}
      header={
        <>
          {header}
          {pages.correction && pages.items.length > 0 && (
            <Text muted>{t('form.corrected', {query: pages.correction})}</Text>
          )}
        </>
      }
    />
  );
}
