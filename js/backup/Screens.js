import {BackupScreen} from './BackupScreen';
import {CheckScreen} from './CheckScreen';
import {BackupDueBanner, FirstRunCard, RescueCards, SettingsCards} from './EntryPoints';
import {RestoreScreen} from './RestoreScreen';

export const backupScreens = {
  editors: {Backup: BackupScreen, CheckBackup: CheckScreen, Restore: RestoreScreen},
  parts: [
    {slot: 'settings.data', edits: true, Part: SettingsCards},
    {slot: 'workbench.banners', edits: true, Part: BackupDueBanner},
    {slot: 'firstRun', edits: true, Part: FirstRunCard},
    {slot: 'cannotOpen', Part: RescueCards},
  ],
};
