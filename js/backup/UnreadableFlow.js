import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {ItemCard} from '../controls/ItemCard';
import {Screen} from '../controls/Screen';
import {formatBytes} from '../locale/Formats';
import {SendButtons} from '../reports/SendButtons';
import {LockScreen} from './LockScreen';

/** Takes the database at `path`, which will not open, off the phone. */
export function UnreadableFlow({backups, path, onBack}) {
  const {t} = useTranslation();
  const [file, setFile] = useState();
  const frame = {title: t('backup.unreadable.title'), onBack};
  if (!file) {
    return (
      <LockScreen
        {...frame}
        subtitle={t('backup.unreadable.hint')}
        startLabel={t('backup.unreadable.start')}
        lock={async (typed, job) => setFile(await backups.sealUnreadable({path}, typed, job))}
      />
    );
  }
  const send = (how) => (how === 'share' ? backups.share(file) : backups.saveFile(file));
  return (
    <Screen {...frame} footer={<SendButtons onSend={send} />}>
      <Banner tone="todo" title={t('backup.ready.title')} message={t('backup.unreadable.next')} />
      <ItemCard icon="file-lock-outline" title={file.name} subtitle={formatBytes(file.size)} />
    </Screen>
  );
}
