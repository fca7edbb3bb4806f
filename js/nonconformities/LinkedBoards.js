import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {RecordBoard} from '../form/RecordBoard';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {AUDITS} from './Audits';
import {hasFailed, raisedFrom} from './Raising';

const filterOf = (record) => ({of: 'nonconformity', linkedTo: record.id});

/** The nonconformities that came of a record, and the way to raise one. An audit calls them its findings. */
export function RaisedFromRecord({record}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const filter = filterOf(record);

  if (AUDITS.includes(record.type)) {
    return (
      <RecordBoard
        title={t('nonconformities.findings.title')}
        filter={filter}
        emptyText={t('nonconformities.findings.empty')}
        add={{label: t('nonconformities.findings.add'), type: 'nonconformity', prefill: raisedFrom(record)}}
      />
    );
  }
  return (
    <>
      <RecordBoard title={t('nonconformities.raised')} filter={filter} />
      {hasFailed(record) && !readOnly && (
        <Button
          kind="outlined"
          icon="clipboard-alert-outline"
          label={t('nonconformities.raise')}
          onPress={() => go.add('nonconformity', raisedFrom(record))}
        />
      )}
    </>
  );
}

RaisedFromRecord.readAhead = (reader, {record}) => RecordBoard.readAhead(reader, {filter: filterOf(record)});

export function ReviewActions({record}) {
  const {t} = useTranslation();
  const type = 'management_review.action';
  return (
    <RecordBoard
      title={t('nonconformities.actions.title')}
      filter={{of: type, linkedTo: record.id}}
      emptyText={t('nonconformities.actions.empty')}
      add={{label: t('nonconformities.actions.add'), type, prefill: {review: record.id}}}
    />
  );
}

export function OpenNonconformities() {
  const {t} = useTranslation();
  const filter = {of: 'nonconformity', state: ['open', 'awaiting_check']};
  return <RecordBoard title={t('nonconformities.open')} filter={filter} bySection most={3} />;
}
