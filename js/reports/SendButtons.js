import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {useFeedback} from '../controls/Feedback';

/** Android's share sheet may have no way to keep a file on the phone, so saving is offered beside it. */
export function SendButtons({disabled, onSend}) {
  const {t} = useTranslation();
  const {attempt, toast} = useFeedback();
  const save = async () => (await attempt(() => onSend('save'))) && toast(t('common.saved'));
  return (
    <>
      <Button kind="outlined" label={t('reports.save')} disabled={disabled} onPress={save} />
      <Button label={t('reports.share')} disabled={disabled} onPress={() => attempt(() => onSend('share'))} />
    </>
  );
}
