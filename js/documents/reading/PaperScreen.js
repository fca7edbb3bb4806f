import {useTranslation} from 'react-i18next';
import {Loading} from '../../controls/Loading';
import {FieldsScreen} from '../../form/FieldsScreen';
import {RecordBoard} from '../../form/RecordBoard';
import {typeOf} from '../../records/definitions/Definitions';
import {LabScreen} from '../../shell/LabScreen';
import {useLab, useToday} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {readManyFields} from './ManyInput';

/** Route `PaperReading`, which may start with a `{documentId}`. */
export function PaperScreen({route}) {
  const {documentId} = route.params;
  const {t} = useTranslation();
  const lab = useLab();
  const today = useToday();
  const many = useLabQuery(() => lab.read((scope) => readManyFields(scope, {state: 'published'})));
  const title = t('documents.paper.title');
  return many ? (
    <FieldsScreen
      title={title}
      fields={[
        many.documents,
        {...many.people, help: t('documents.paper.eachSignedAll')},
        ...typeOf('paper_reading').fields,
      ]}
      initialValues={{signedOn: today, ...(documentId && {documents: [documentId]})}}
      onSave={lab.documents.recordOnPaper}
    />
  ) : (
    <LabScreen title={title}>
      <Loading />
    </LabScreen>
  );
}

/** On the page of an entry of paper signatures: the acknowledgements that stand or fall with it. */
export function PaperReadsBoard({record}) {
  const {t} = useTranslation();
  return (
    <RecordBoard title={t('documents.paper.reads')} filter={{of: 'document_read', linkedTo: record.id}} most={5} />
  );
}
