import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {isEmptyRow} from '../records/definitions/Tables';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLab} from '../store/LabContext';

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

/** Adds a file's rows to those that a form's table already has. */
export function TableButton({type, field, form}) {
  const {t} = useTranslation();
  const go = useGo();
  const {device} = useLab();
  const {attempt} = useFeedback();

  function addRows(rows) {
    const typed = form.getState().values[field.key] ?? [];
    form.change(field.key, [...typed.filter((row) => !isEmptyRow(row, field)), ...rows]);
  }

  async function pick() {
    const file = await attempt(() => device.files.pick({}));
    if (file) {
      go.ask('Import', {type, table: field.key, file}, addRows);
    }
  }
  return <Button kind="text" icon="file-import-outline" label={t('import.table.fromFile')} onPress={pick} />;
}
