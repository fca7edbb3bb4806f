import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {typeOf} from '../records/definitions/Definitions';
import {useGo} from '../shell/Go';
import {useReadOnly} from '../store/LabContext';
import {allows} from './EntryRules';
import {isOutOfService, ReturnButton} from './ReturnToService';
import {FAULT} from './Status';

const MAIN_ENTRY = {
  overview: FAULT,
  calibration: 'calibration.calibration',
  maintenance: 'maintenance.performed',
  checks: 'calibration.intermediate_check',
  faults: FAULT,
};

/** Opens the form for a new entry on a device. It is left out where that entry would be refused. */
export function EntryButton({device, type, ...look}) {
  const {t} = useTranslation();
  const go = useGo();
  const isOffered = !useReadOnly() && allows(device.values.status, type);
  const add = () => go.add(type, {device: device.id});
  return isOffered && <Button {...look} label={t(`equipment.add.${typeOf(type).kind}`)} onPress={add} />;
}

/** The footer of a device's page: Edit, and the main action of the tab in view. */
export function DeviceButtons({device, tab}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <>
      <Button kind="outlined" label={t('common.edit')} onPress={() => go.edit(device)} />
      {isOutOfService(device) && tab !== 'maintenance' ? (
        <ReturnButton device={device} offersCalibration />
      ) : (
        <EntryButton device={device} type={MAIN_ENTRY[tab]} />
      )}
    </>
  );
}
