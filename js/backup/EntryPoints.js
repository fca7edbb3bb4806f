import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Banner} from '../controls/Banner';
import {ItemCard} from '../controls/ItemCard';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {createRescue} from './Backups';
import {RestoreFlow} from './RestoreFlow';
import {useBackupStatus} from './Status';

export function SettingsCards() {
  const {t} = useTranslation();
  const {age, chip} = useBackupStatus();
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

/** With no lab there is no navigation, so the restore covers the screen that offers it. */
export function RescueCard({device, onRestored}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const backups = useMemo(() => createRescue(device), [device]);
  const title = t('backup.restore.title');
  if (!isOpen) {
    return (
      <ItemCard
        chevron
        icon="backup-restore"
        title={title}
        subtitle={t('backup.restore.lastResort')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <RestoreFlow backups={backups} stake="unreadable" onBack={() => setOpen(false)} onRestored={onRestored} />
      </View>
    </Portal>
  );
}
