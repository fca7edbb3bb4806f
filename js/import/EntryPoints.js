import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';

export function ImportLink() {
  const {t} = useTranslation();
  return <LinkCard to="Import" icon="file-import-outline" title={t('import.entry')} subtitle={t('import.entryHint')} />;
}

export function ImportButton({type}) {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Button
      kind="text"
      icon="file-import-outline"
      label={t('import.fromSheet')}
      onPress={() => go.to('Import', {type})}
    />
  );
}
