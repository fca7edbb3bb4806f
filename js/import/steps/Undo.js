import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../controls/Feedback';
import {useLab} from '../../store/LabContext';

/** Gives a function that asks for the reason and undoes an import. That resolves to whether it did. */
export function useUndo() {
  const {t} = useTranslation();
  const lab = useLab();
  const {ask, toast} = useFeedback();
  return async (batch) => {
    const reason = await ask({
      title: t('import.undo.title'),
      message: t([`import.types.${batch.values.importType}.undo`, 'import.undo.message'], {
        file: batch.values.fileName,
      }),
      label: t('import.undo.reason'),
      confirmLabel: t('import.undo.action'),
      danger: true,
      onSubmit: (typed) => lab.imports.undo(batch, typed),
    });
    if (reason) {
      toast(t('import.undo.done'));
    }
    return Boolean(reason);
  };
}
