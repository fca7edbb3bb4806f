import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {Screen} from '../controls/Screen';
import {formatBytes} from '../locale/Formats';
import {useGo} from '../shell/Go';
import {useLeaveGuard} from '../shell/LeaveGuard';
import {LinkCard} from '../shell/LinkCard';
import {useLab} from '../store/LabContext';
import {ContentsBoard} from './ContentsBoard';

const drawMissing = ({name, recordId}, index) => (
  <LinkCard key={index} icon="file-alert-outline" title={name} to="Record" params={{id: recordId}} />
);

/** A backup that has been made and read back, and has yet to leave the phone. */
export function ReadyScreen({backup}) {
  const {t} = useTranslation();
  const lab = useLab();
  const go = useGo();
  const {attempt, confirm} = useFeedback();
  const [isKept, setKept] = useState(false);
  const [isLogged, setLogged] = useState(false);
  useLeaveGuard(!isKept, undefined, 'backup.leave');

  async function save() {
    if (await lab.backups.save(backup)) {
      setKept(true);
    }
  }

  async function share() {
    if ((await lab.backups.share(backup)) && (await confirm(t('backup.arrived', {returnObjects: true})))) {
      await lab.backups.markKept(backup);
      setKept(true);
    }
  }

  const log = () => go.add('info_system.backup', {system: t('common.appName'), outcome: 'pass'}, () => setLogged(true));

  return (
    <Screen
      title={t('backup.make.title')}
      onBack={go.back}
      footer={
        <>
          <Button kind="outlined" label={t('backup.ready.share')} onPress={() => attempt(share)} />
          <Button kind={isKept ? 'outlined' : 'filled'} label={t('backup.ready.save')} onPress={() => attempt(save)} />
          {isKept && <Button label={t('common.done')} onPress={go.back} />}
        </>
      }>
      {isKept ? (
        <Banner
          tone="done"
          title={t('backup.ready.kept')}
          message={t('backup.ready.keptHint')}
          action={!isLogged && {label: t('backup.ready.log'), onPress: log}}
        />
      ) : (
        <Banner tone="todo" title={t('backup.ready.title')} message={t('backup.ready.hint')} />
      )}
      <ItemCard icon="file-lock-outline" title={backup.name} subtitle={formatBytes(backup.size)} />
      <ContentsBoard manifest={backup.manifest} />
      {backup.missing.length > 0 && (
        <LongBoard title={t('backup.ready.missing')} items={backup.missing} drawItem={drawMissing} />
      )}
    </Screen>
  );
}
