import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {Screen} from '../controls/Screen';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';
import {ContentsBoard} from './ContentsBoard';
import {UnlockScreen} from './UnlockScreen';

export function CheckScreen() {
  const {t} = useTranslation();
  const {backups} = useLab();
  const go = useGo();
  return (
    <UnlockScreen backups={backups} words="backup.check" open={backups.check} onBack={go.back}>
      {(manifest) => (
        <Screen
          title={t('backup.check.title')}
          onBack={go.back}
          footer={<Button label={t('common.done')} onPress={go.back} />}>
          <Banner tone="done" title={t('backup.check.passed')} message={t('backup.check.passedHint')} />
          <ContentsBoard manifest={manifest} />
        </Screen>
      )}
    </UnlockScreen>
  );
}
