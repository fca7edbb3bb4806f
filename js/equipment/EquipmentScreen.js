import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Loading} from '../controls/Loading';
import {Tabs} from '../controls/Tabs';
import {RecordScreen} from '../form/RecordScreen';
import {formatInstant} from '../locale/Formats';
import {besideName, chipOf, nameOf} from '../records/definitions/Describe';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';
import {ProblemsBoard} from '../standing/ProblemCard';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts, shorten} from '../utilities/Text';
import {DeviceButtons} from './DeviceButtons';
import {CalibrationTab, ChecksTab, FaultsTab, MaintenanceTab} from './HistoryTabs';
import {deviceForShowing} from './LastDone';
import {OverviewTab} from './OverviewTab';
import {statusEvent} from './Status';

const TABS = {
  overview: OverviewTab,
  calibration: CalibrationTab,
  maintenance: MaintenanceTab,
  checks: ChecksTab,
  faults: FaultsTab,
};

const LONGEST_CAUSE = 160;

function WhyNotInUse({device, event}) {
  const {t} = useTranslation();
  const {status} = device.values;
  return (
    <Banner
      tone={chipOf(device).tone}
      title={t(`equipment.since.${status}`, {when: formatInstant(event.occurredAt)})}
      message={shorten(joinParts(event.values.description, event.values.reason), LONGEST_CAUSE)}
    />
  );
}

// Read together, so that the problems do not push a button from under the thumb.
async function readDevice(lab, id) {
  const [device, problems] = await Promise.all([
    lab.read((scope) => deviceForShowing(scope, id, {deleted: true})),
    lab.standing.of(id),
  ]);
  const event = device?.values.status !== 'in_use' && (await lab.read((scope) => statusEvent(scope, id)));
  return {device, problems, event};
}

const firstTabOf = ({tab}) => tab ?? 'overview';

/** Route `Equipment`: `{id, tab}`. */
export function EquipmentScreen({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const [tab, setTab] = useState(firstTabOf(route.params));
  const page = useRef(null);
  const {device, problems, event} = useLabQuery(readDevice, [id]) ?? {};
  if (!device) {
    return (
      <LabScreen noTyping>
        <Loading />
      </LabScreen>
    );
  }
  if (device.deletedAt) {
    return <RecordScreen route={route} />;
  }

  function showTab(chosen) {
    setTab(chosen);
    page.current.scrollTo({y: 0, animated: false});
  }

  const Tab = TABS[tab];
  const tabs = Object.keys(TABS).map((value) => ({value, label: t(`equipment.tabs.${value}`)}));
  return (
    <LabScreen
      noTyping
      title={nameOf(device)}
      subtitle={besideName(device, 'assetNo', 'model')}
      actions={<Slot name="device.actions" record={device} />}
      scrollRef={page}
      top={<Tabs options={tabs} value={tab} onChange={showTab} />}
      footer={!readOnly && <DeviceButtons device={device} tab={tab} />}>
      {event && <WhyNotInUse device={device} event={event} />}
      <ProblemsBoard problems={problems} omit={['outOfService', 'retired']} />
      <Tab device={device} />
    </LabScreen>
  );
}

EquipmentScreen.readAhead = async (reader, params) => {
  const {device} = await reader.read(readDevice, [params.id]);
  return device.deletedAt
    ? RecordScreen.readAhead(reader, params)
    : TABS[firstTabOf(params)].readAhead?.(reader, {device});
};
