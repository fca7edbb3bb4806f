import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {formatInstant} from '../locale/Formats';
import {errorText} from '../locale/Locale';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';

/** Offers a form's unsaved draft, if it has one. Then draws `children(values)`, with none unless it was taken up. */
export function DraftOffer({draftKey, title, children}) {
  const {t} = useTranslation();
  const {drafts} = useLab();
  const {attempt} = useFeedback();
  const [{isSettled, draft, error}, setOffer] = useState({});

  useEffect(() => {
    drafts.get(draftKey).then(
      (kept) => setOffer({isSettled: !kept, draft: kept}),
      (failure) => setOffer({error: failure}),
    );
  }, [drafts, draftKey]);

  if (isSettled) {
    return children(draft?.values);
  }
  if (!draft) {
    return <LabScreen title={title}>{error && <Banner tone="problem" message={errorText(error)} />}</LabScreen>;
  }

  async function discard() {
    await attempt(() => drafts.discard(draftKey));
    setOffer({isSettled: true});
  }

  return (
    <LabScreen
      title={title}
      footer={
        <>
          <Button kind="outlined" label={t('form.draft.discard')} onPress={discard} />
          <Button label={t('form.draft.restore')} onPress={() => setOffer({isSettled: true, draft})} />
        </>
      }>
      <EmptyState
        icon="file-restore-outline"
        title={t('form.draft.title')}
        message={t('form.draft.message', {when: formatInstant(draft.savedAt)})}
      />
    </LabScreen>
  );
}
