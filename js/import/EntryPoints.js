import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {useFeedback} from '../controls/Feedback';
import {rowsInUse} from '../form/table/Entry';
import {useGo} from '../shell/Go';
import {LinkCard} from '../shell/LinkCard';
import {useLab} from '../store/LabContext';
import {PasteSheet} from './PasteSheet';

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

/** Adds the rows of a file, or of pasted cells, to those that a form's table already has. */
export function TableButtons({field, form, record}) {
  const {t} = useTranslation();
  const go = useGo();
  const {device} = useLab();
  const {attempt} = useFeedback();
  const [isPasting, setPasting] = useState(false);
  const present = () => rowsInUse(field, form.getState().values[field.key]);
  const addRows = (rows) => form.change(field.key, [...present(), ...rows]);
  const read = (file, shared) => go.ask('Import', {type: record.type, table: field.key, file, shared}, addRows);

  async function pick() {
    const file = await attempt(() => device.files.pick({}));
    if (file) {
      read(file);
    }
  }
  return (
    <ButtonRow>
      <Button kind="text" icon="content-paste" label={t('table.paste.action')} onPress={() => setPasting(true)} />
      <Button kind="text" icon="file-import-outline" label={t('import.table.fromFile')} onPress={pick} />
      {isPasting && (
        <PasteSheet
          field={field}
          rows={present()}
          record={record}
          onRows={addRows}
          onHeaded={(text, shared) => read({name: t('table.paste.source'), text}, shared)}
          onClose={() => setPasting(false)}
        />
      )}
    </ButtonRow>
  );
}
