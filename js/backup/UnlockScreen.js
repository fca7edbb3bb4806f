import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {Field} from '../controls/Field';
import {ItemCard} from '../controls/ItemCard';
import {TextField} from '../controls/TextField';
import {formatBytes} from '../locale/Formats';
import {JobScreen} from '../shell/JobScreen';
import {useJob} from '../shell/JobState';

/**
 * Asks for a backup and its passphrase, in the `words` of a check or a restore. Once `open(source, job)` has given
 * the manifest, `children(manifest, source)` is drawn instead.
 */
export function UnlockScreen({backups, words, open, onBack, children}) {
  const {t} = useTranslation();
  const job = useJob();
  const [file, setFile] = useState();
  const [passphrase, setPassphrase] = useState('');
  const [wasTried, setTried] = useState(false);
  const [opened, setOpened] = useState();

  // The picker's copy is as large as the whole lab.
  useEffect(() => file && (() => backups.forget(file)), [backups, file]);

  async function choose() {
    setFile((await job.run(backups.pick)) ?? file);
  }

  async function unlock() {
    setTried(true);
    if (file && passphrase) {
      const source = {path: file.path, passphrase};
      await job.run(async (watch) => setOpened([await open(source, watch), source]));
    }
  }

  if (opened) {
    return children(...opened);
  }
  return (
    <JobScreen
      job={job}
      stages="backup.stages"
      title={t(`${words}.title`)}
      onBack={onBack}
      footer={<Button label={t(`${words}.start`)} onPress={unlock} />}>
      <Board>
        <Field label={t('backup.file')} error={wasTried && !file && t('backup.errors.noFile')}>
          {file && <ItemCard icon="file-lock-outline" title={file.name} subtitle={formatBytes(file.size)} />}
          <Button
            kind={file ? 'text' : 'outlined'}
            icon="folder-open-outline"
            label={t(file ? 'backup.chooseOther' : 'backup.chooseFile')}
            onPress={choose}
          />
        </Field>
        <TextField
          secure
          label={t('backup.passphrase')}
          value={passphrase}
          error={wasTried && !passphrase && t('backup.errors.noPassphrase')}
          onChangeText={setPassphrase}
          onSubmitEditing={unlock}
        />
      </Board>
      <Banner message={t(`${words}.explanation`)} />
    </JobScreen>
  );
}
