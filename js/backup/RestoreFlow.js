import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {formatInstant} from '../locale/Formats';
import {JobScreen} from '../shell/JobScreen';
import {useJob} from '../shell/JobState';
import {ContentsBoard} from './ContentsBoard';
import {UnlockScreen} from './UnlockScreen';

/**
 * From picking a backup to restoring it. `stake` names the words for what the phone holds now, if it holds anything,
 * and `remedy` is a button beside them. `current` is that lab's `{settings, summary}`, if it can be read.
 */
export function RestoreFlow({backups, current, stake, remedy, onBack, onRestored}) {
  const {t} = useTranslation();
  const {confirm, toast} = useFeedback();
  const job = useJob();

  async function restore({createdAt}, source) {
    const when = formatInstant(createdAt);
    if (!stake || (await confirm({...t('backup.question', {when, returnObjects: true}), danger: true}))) {
      await job.run(async (watch) => {
        await backups.restore(source, watch);
        toast(t('backup.restore.done'));
        onRestored?.();
      });
    }
  }

  return (
    <UnlockScreen backups={backups} words="backup.restore" open={backups.manifestOf} onBack={onBack}>
      {(manifest, source) => (
        <JobScreen
          job={job}
          stages="backup.stages"
          title={t('backup.restore.title')}
          onBack={onBack}
          footer={
            <Button
              danger={Boolean(stake)}
              label={t('backup.restore.proceed')}
              onPress={() => restore(manifest, source)}
            />
          }>
          {stake && <Banner tone="warning" {...t(`backup.stakes.${stake}`, {returnObjects: true})} action={remedy} />}
          <ContentsBoard manifest={manifest} current={current} />
        </JobScreen>
      )}
    </UnlockScreen>
  );
}
