import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {ItemCard} from '../controls/ItemCard';
import {TextField} from '../controls/TextField';
import {errorText} from '../locale/Locale';
import {useGo} from '../shell/Go';
import {JobScreen} from '../shell/JobScreen';
import {useJob} from '../shell/JobState';
import {useLab} from '../store/LabContext';
import {MIN_CHARACTERS, passphraseProblems} from './Passphrase';
import {ReadyScreen} from './ReadyScreen';
import {useBackupStatus} from './Status';

const BLANK = {passphrase: '', repeated: ''};

export function BackupScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const job = useJob();
  const status = useBackupStatus();
  const [typed, setTyped] = useState(BLANK);
  const [problems, setProblems] = useState({});
  const [backup, setBackup] = useState();

  async function make() {
    const found = passphraseProblems(typed);
    setProblems(found);
    if (Object.keys(found).length === 0) {
      await job.run(async (watch) => {
        setBackup(await lab.backups.make(typed, watch));
        setTyped(BLANK);
      });
    }
  }

  const fieldProps = (key) => ({
    secure: true,
    label: t(`backup.${key}`),
    value: typed[key],
    error: problems[key] && errorText(problems[key]),
    onChangeText(text) {
      setTyped({...typed, [key]: text});
      setProblems({});
    },
  });

  if (backup) {
    return <ReadyScreen backup={backup} />;
  }
  return (
    <JobScreen
      job={job}
      stages="backup.stages"
      title={t('backup.make.title')}
      subtitle={t('backup.make.hint')}
      onBack={go.back}
      footer={<Button icon="lock-outline" label={t('backup.make.start')} onPress={make} />}>
      <Banner tone="warning" title={t('backup.make.noRecovery')} message={t('backup.make.writeItDown')} />
      <Board title={t('backup.make.choose')}>
        <TextField {...fieldProps('passphrase')} help={t('backup.make.help', {count: MIN_CHARACTERS})} />
        <TextField {...fieldProps('repeated')} onSubmitEditing={make} />
      </Board>
      <ItemCard icon="shield-lock-outline" title={status.age} subtitle={status.unsaved} chip={status.chip} />
    </JobScreen>
  );
}
