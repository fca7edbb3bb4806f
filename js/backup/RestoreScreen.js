import {useTranslation} from 'react-i18next';
import {Loading} from '../controls/Loading';
import {useGo} from '../shell/Go';
import {useLab, useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {RestoreFlow} from './RestoreFlow';

export function RestoreScreen() {
  const {t} = useTranslation();
  const {backups} = useLab();
  const go = useGo();
  const settings = useLabState((state) => state.settings);
  const [summary, status] = useLabQuery(() => Promise.all([backups.summary(), backups.status()])) ?? [];
  if (!summary) {
    return <Loading />;
  }

  const labInUse = summary.operators > 0 && {
    current: {settings, summary},
    stake: status.changedSince ? 'unsaved' : 'lab',
    remedy: status.changedSince && {label: t('backup.restore.backUpFirst'), onPress: () => go.to('Backup')},
    onRestored: go.back,
  };
  return <RestoreFlow backups={backups} {...labInUse} onBack={go.back} />;
}
