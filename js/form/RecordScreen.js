import {AidNote} from '../controls/AidNote';
import {Banner} from '../controls/Banner';
import {Card} from '../controls/Card';
import {Loading} from '../controls/Loading';
import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {contradictionText, nameOf, nounOf, textOf} from '../records/definitions/Describe';
import {wasEverSignedOff} from '../records/definitions/SignOff';
import {isException} from '../records/definitions/Values';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {Cover} from './Cover';
import {RecordButtons} from './RecordActions';
import {RecordAttachments} from './RecordAttachments';
import {RecordFacts} from './RecordFacts';
import {RecordHistory} from './RecordHistory';
import {SignOffButtons} from './SignOffParts';
import {RecordTables} from './table/TableView';

const readRecord = (lab, id) => lab.records.get(id, {deleted: true});

function RecordBody({record}) {
  const isJudged = typeOf(record.type).fields.some(
    (field) =>
      (field.compute || field.derived || field.columns?.some(({compute}) => compute)) &&
      !field.hidden &&
      textOf(record, field.key),
  );
  const slot = (name) =>
    !record.deletedAt && <Slot name={name} about={[record.type, record.category]} record={record} />;
  return (
    <>
      {record.deletedAt && <Banner tone="problem" title={t('form.remove.done')} message={record.deleteReason} />}
      {isException(record) && (
        <Banner
          tone="warning"
          title={t('form.exception.title')}
          message={`${contradictionText(record)} ${record.values.exceptionReason ? '' : t('form.exception.noReason')}`.trim()}
        />
      )}
      {slot('record.top')}
      <Card>
        <RecordFacts record={record} />
      </Card>
      <RecordTables record={record} />
      <RecordAttachments record={record} />
      {slot('record')}
      <RecordHistory record={record} />
      {isJudged && <AidNote />}
    </>
  );
}

/** Route `Record`: `{id}`. */
export function RecordScreen({route}) {
  const {id} = route.params;
  const readOnly = useReadOnly();
  const record = useLabQuery(readRecord, [id]);
  if (!record) {
    return (
      <LabScreen noTyping>
        <Loading />
      </LabScreen>
    );
  }
  const Buttons = wasEverSignedOff(record) ? SignOffButtons : RecordButtons;
  return (
    <LabScreen
      noTyping
      title={nameOf(record)}
      subtitle={nameOf(record) === nounOf(record) ? formatDay(record.day) : nounOf(record)}
      actions={
        !record.deletedAt && <Slot name="record.actions" about={[record.type, record.category]} record={record} />
      }
      footer={!readOnly && !record.deletedAt && !record.withheld && <Buttons record={record} />}>
      {record.withheld ? <Cover onShow={(privacy) => privacy.show(id)} /> : <RecordBody record={record} />}
    </LabScreen>
  );
}

RecordScreen.readAhead = async (reader, {id}) => {
  const record = await reader.read(readRecord, [id]);
  if (record && !record.withheld && !record.deletedAt) {
    await Promise.all([
      ...[RecordAttachments, RecordHistory].map((Part) => Part.readAhead(reader, {record})),
      ...['record.top', 'record'].map((name) => reader.readSlot(name, [record.type, record.category], {record})),
    ]);
  }
};
