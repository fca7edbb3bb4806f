import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Banner} from '../controls/Banner';
import {ItemCard} from '../controls/ItemCard';
import {formatBytes} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {DATABASE_PATH} from '../store/Database';
import {useLabQuery} from '../store/LabQuery';
import {createRescue} from './Backups';
import {RestoreFlow} from './RestoreFlow';
import {useBackupStatus} from './Status';
import {UnreadableFlow} from './UnreadableFlow';

export function SettingsCards() {
  const {t} = useTranslation();
  const {age, chip} = useBackupStatus();
  const unreadable = useLabQuery((lab) => lab.backups.unreadable());
  return (
    <>
      <LinkCard icon="shield-lock-outline" title={t('backup.make.title')} subtitle={age} chip={chip} to="Backup" />
      <LinkCard
        icon="shield-check-outline"
        title={t('backup.check.title')}
        subtitle={t('backup.check.hint')}
        to="CheckBackup"
      />
      <LinkCard
        icon="backup-restore"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.hint')}
        to="Restore"
      />
      {unreadable?.map(({path, size}) => (
        <LinkCard
          key={path}
          icon="database-export-outline"
          title={t('backup.unreadable.title')}
          subtitle={t('backup.unreadable.keptAside', {size: formatBytes(size)})}
          to="Backup"
          params={{unreadable: path}}
        />
      ))}
    </>
  );
}

export function BackupDueBanner() {
  const {t} = useTranslation();
  const go = useGo();
  const {isDue, unsaved} = useBackupStatus();
  const action = {label: t('backup.status.backUpNow'), onPress: () => go.to('Backup')};
  return isDue && <Banner tone="todo" title={t('backup.status.ask')} message={unsaved} action={action} />;
}

export function FirstRunCard() {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon="backup-restore"
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.newPhone')}
      to="Restore"
    />
  );
}

/** With no lab there is no navigation, so `children(onBack)` covers the screen that offers it. */
function CoveringCard({children, ...card}) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen) {
    return <ItemCard chevron {...card} onPress={() => setOpen(true)} />;
  }
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={card.title} style={StyleSheet.absoluteFill}>
        {children(() => setOpen(false))}
      </View>
    </Portal>
  );
}

export function RescueCards({device, onRestored}) {
  const {t} = useTranslation();
  const backups = useMemo(() => createRescue(device), [device]);
  return (
    <>
      <CoveringCard icon="backup-restore" title={t('backup.restore.title')} subtitle={t('backup.restore.lastResort')}>
        {(onBack) => <RestoreFlow backups={backups} stake="unreadable" onBack={onBack} onRestored={onRestored} />}
      </CoveringCard>
      <CoveringCard
        icon="database-export-outline"
        title={t('backup.unreadable.title')}
        subtitle={t('backup.unreadable.hint')}>
        {(onBack) => <UnreadableFlow backups={backups} path={DATABASE_PATH} onBack={onBack} />}
      </CoveringCard>
    </>
  );
}
