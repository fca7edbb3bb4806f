import {useTranslation} from 'react-i18next';
import {RecordBoard} from '../form/RecordBoard';

const STOPPED = {of: 'equipment', state: 'out_of_service'};

/** A stopped device's QC leaves the Workbench, so the Workbench says why. */
export function OutOfServiceBoard() {
  const {t} = useTranslation();
  return <RecordBoard title={t('equipment.stopped')} filter={STOPPED} most={3} />;
}
