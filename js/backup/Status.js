import {useTranslation} from 'react-i18next';
import {formatDay} from '../locale/Formats';
import {useLabQuery} from '../store/LabQuery';

/** The last backup's `age` and what is `unsaved` since, in words, with a `chip` when the next one is due. */
export function useBackupStatus() {
  const {t} = useTranslation();
  const status = useLabQuery((lab) => lab.backups.status());
  if (!status) {
    return {};
  }
  const {ageInDays, changedSince, isDue} = status;
  return {
    isDue,
    age: ageInDays === undefined ? t('backup.status.never') : t('backup.status.age', {count: ageInDays}),
    unsaved: changedSince ? t('backup.status.since', {day: formatDay(changedSince)}) : t('backup.status.unchanged'),
    chip: isDue ? {tone: 'todo', label: t('backup.status.due')} : undefined,
  };
}
