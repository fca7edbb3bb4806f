import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';
import {LockScreen} from './LockScreen';
import {ReadyScreen} from './ReadyScreen';
import {useBackupStatus} from './Status';
import {UnreadableFlow} from './UnreadableFlow';

function LabBackup({backups, onBack}) {
  const {t} = useTranslation();
  const status = useBackupStatus();
  const [backup, setBackup] = useState();
  if (backup) {
    return <ReadyScreen backup={backup} />;
  }
  return (
    <LockScreen
      title={t('backup.make.title')}
      subtitle={t('backup.make.hint')}
      onBack={onBack}
      startLabel={t('backup.make.start')}
      lock={async (typed, job) => setBackup(await backups.make(typed, job))}>
      <ItemCard icon="shield-lock-outline" title={status.age} subtitle={status.unsaved} chip={status.chip} />
    </LockScreen>
  );
}

/** Route `Backup`: of the lab or, given the path of one that is `unreadable`, of that database. */
export function BackupScreen({route}) {
  const flow = {backups: useLab().backups, onBack: useGo().back};
  const path = route.params?.unreadable;
  return path ? <UnreadableFlow {...flow} path={path} /> : <LabBackup {...flow} />;
}
