import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Card} from '../controls/Card';
import {useRecordActions} from '../form/RecordActions';
import {RecordAttachments} from '../form/RecordAttachments';
import {RecordFacts} from '../form/RecordFacts';
import {RecordHistory} from '../form/RecordHistory';
import {isInactive} from '../records/Values';
import {useGo} from '../shell/Go';
import {Slot} from '../shell/Parts';
import {useReadOnly} from '../store/LabContext';
import {EntryButton} from './DeviceButtons';
import {NextDue} from './DueCard';
import {MapLocation} from './map/MapLinks';
import {RETIREMENT} from './Status';

const SHOWN_ELSEWHERE = ['name', 'assetNo', 'model', 'statusSince', 'nextCalib', 'nextMaint'];

function EndOfLife({device}) {
  const {t} = useTranslation();
  const go = useGo();
  const {remove} = useRecordActions();
  return (
    <ButtonRow>
      <EntryButton kind="outlined" device={device} type={RETIREMENT} />
      <Button
        kind="outlined"
        danger
        label={t('common.delete')}
        onPress={async () => (await remove(device)) && go.back()}
      />
    </ButtonRow>
  );
}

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
