import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {DeleteButton} from '../form/RecordActions';
import {RecordAttachments} from '../form/RecordAttachments';
import {RecordFacts} from '../form/RecordFacts';
import {RecordHistory} from '../form/RecordHistory';
import {isInactive} from '../records/definitions/Values';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {EntryButton} from './DeviceButtons';
import {NextDue} from './DueCard';
import {MapLocation} from './map/MapLinks';
import {RETIREMENT} from './Status';

const SHOWN_ELSEWHERE = ['name', 'assetNo', 'model', 'statusSince', 'nextCalib', 'nextMaint'];

const EndOfLife = ({device}) => (
  <ButtonRow>
    <EntryButton kind="outlined" device={device} type={RETIREMENT} />
    <DeleteButton record={device} />
  </ButtonRow>
);

export function OverviewTab({device}) {
  const readOnly = useReadOnly();
  return (
    <>
      <Card>
        <RecordFacts record={device} omit={SHOWN_ELSEWHERE} />
      </Card>
      <NextDue device={device} field="nextCalib" />
      <NextDue device={device} field="nextMaint" />
      <MapLocation device={device} />
      <RecordAttachments record={device} />
      <Slot name="record" about={device.type} record={device} />
      <RecordHistory record={device} />
      {!readOnly && !isInactive(device) && <EndOfLife device={device} />}
    </>
  );
}

OverviewTab.readAhead = (reader, {device: record}) =>
  Promise.all([
    ...[MapLocation, RecordAttachments, RecordHistory].map((Part) => Part.readAhead(reader, {record})),
    reader.readSlot('record', record.type, {record}),
  ]);
