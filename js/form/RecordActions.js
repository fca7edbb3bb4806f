import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';
import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {masterOf} from '../records/definitions/Values';
import {useGo} from '../shell/Go';
import {useLab} from '../store/LabContext';

/** `edit(record)` and `remove(record)`, which first say why not, if not. `remove` resolves to whether it deleted. */
export function useRecordActions() {
  const {records} = useLab();
  const go = useGo();
  const {ask, attempt, toast} = useFeedback();

  async function edit(record) {
    if (await attempt(() => records.requireEditable(record.id))) {
      go.edit(record);
    }
  }

  async function remove(record) {
    const reason =
      (await attempt(() => records.requireRemovable(record.id))) &&
      (await ask({
        title: t('form.remove.title', {name: nameOf(record)}),
        message: t('form.remove.message'),
        label: t('form.remove.reason'),
        confirmLabel: t('common.delete'),
        danger: true,
        onSubmit: (text) => records.remove(record.id, text),
      }));
    if (reason) {
      toast(t('form.remove.done'));
    }
    return Boolean(reason);
  }

  return {edit, remove};
}

/** Deletes the record whose page this is, and leaves the page. */
export function DeleteButton({record}) {
  const go = useGo();
  const {remove} = useRecordActions();
  return (
    <Button
      kind="outlined"
      danger
      label={t('common.delete')}
      onPress={async () => (await remove(record)) && go.back()}
    />
  );
}

/** The footer of an opened record. A device's copy changes only with its group's master. */
export function RecordButtons({record}) {
  const {edit} = useRecordActions();
  const master = masterOf(record);
  return master ? (
    <Button label={t('groups.editForAll')} onPress={() => edit(master)} />
  ) : (
    <>
      <DeleteButton record={record} />
      <Button label={t('common.edit')} onPress={() => edit(record)} />
    </>
  );
}
