import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {nameOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';
import {deviceOf} from './EntryRules';
import {RETURN, statusEvent} from './Status';

export const isOutOfService = (device) => device?.values.status === 'out_of_service';

export function ReturnButton({device, kind, offersCalibration}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {confirm} = useFeedback();

  async function offerCalibration({values}) {
    const isOffered = values.needsCalibration !== false && !isOutOfService(await lab.records.get(device.id));
    const question = {
      title: t('equipment.returned.title', {name: nameOf(device)}),
      message: t('equipment.returned.message'),
      confirmLabel: t('equipment.add.calibration'),
      cancelLabel: t('equipment.returned.later'),
    };
    if (isOffered && (await confirm(question))) {
      go.add('calibration.calibration', {device: device.id});
    }
  }

  async function start() {
    const fault = await lab.read((scope) => statusEvent(scope, device.id));
    go.add(RETURN, {device: device.id, fault: fault.id}, offersCalibration ? offerCalibration : undefined);
  }

  return <Button kind={kind} label={t('equipment.add.return_to_service')} onPress={start} />;
}

export const ReturnFromFault = ({record: {values, links}}) =>
  values.takenOutOfService && isOutOfService(links.device) && <ReturnButton device={links.device} offersCalibration />;

/** On a form that is refused for now, and that can be finished once the device is back. */
export function ReturnFromForm({record}) {
  const device = deviceOf(record);
  return !record.id && isOutOfService(device) && <ReturnButton kind="outlined" device={device} />;
}
