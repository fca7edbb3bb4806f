import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {TextField} from '../controls/TextField';
import {errorText} from '../locale/Locale';
import {JobScreen} from '../shell/JobScreen';
import {useJob} from '../shell/JobState';
import {MIN_CHARACTERS, passphraseProblems} from './Passphrase';

const BLANK = {passphrase: '', repeated: ''};

/** Asks for a new passphrase, and shows the progress of `lock(typed, job)`. */
export function LockScreen({startLabel, lock, children, ...screen}) {
  const {t} = useTranslation();
  const job = useJob();
  const [typed, setTyped] = useState(BLANK);
  const [problems, setProblems] = useState({});

  async function make() {
    const found = passphraseProblems(typed);
    setProblems(found);
    if (Object.keys(found).length === 0) {
      await job.run((watch) => lock(typed, watch));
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

  return (
    <JobScreen
      job={job}
      stages="backup.stages"
      {...screen}
      footer={<Button icon="lock-outline" label={startLabel} onPress={make} />}>
      <Banner tone="warning" title={t('backup.make.noRecovery')} message={t('backup.make.writeItDown')} />
      <Board title={t('backup.make.choose')}>
        <TextField {...fieldProps('passphrase')} help={t('backup.make.help', {count: MIN_CHARACTERS})} />
        <TextField {...fieldProps('repeated')} onSubmitEditing={make} />
      </Board>
      {children}
    </JobScreen>
  );
}
