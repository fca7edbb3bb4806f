import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {LabScreen} from '../shell/LabScreen';
import {useLab, useLabState} from '../store/LabContext';
import {isBeingTyped} from './DraftKeeper';
import {cardOfDraft} from './DraftText';
import {FormWait} from './FormWait';

async function offerAt(drafts, route, params) {
  if (params.draftKey) {
    return {isSettled: true, draft: await drafts.get(params.draftKey)};
  }
  const draft = (await drafts.at({route, params})).find(({key}) => !isBeingTyped(key));
  return {isSettled: !draft, draft};
}

/**
 * Offers the operator's unsaved draft of this form, unless the route's `draftKey` has chosen one. Then draws
 * `children(draftKey, values, wasPicking)`, with no values unless a draft was taken up.
 */
export function DraftOffer({title, children}) {
  const {t} = useTranslation();
  const {drafts} = useLab();
  const {attempt} = useFeedback();
  const {key, name, params} = useRoute();
  const operatorId = useLabState((state) => state.operator.id);
  const [{isSettled, draft, error}, setOffer] = useState({isSettled: false});

  useEffect(() => {
    let isWanted = true;
    const show = (offer) => isWanted && setOffer({isSettled: false, ...offer});
    if (!isSettled) {
      offerAt(drafts, name, params ?? {}).then(show, (failure) => show({error: failure}));
    }
    return () => {
      isWanted = false;
    };
  }, [drafts, name, params, operatorId, isSettled]);

  if (isSettled) {
    return children(draft?.key ?? key, draft?.values, draft?.place.wasPicking);
  }
  if (!draft) {
    return <FormWait title={title} error={error} />;
  }

  const startAfresh = () => setOffer({isSettled: true});
  const takeUp = () => setOffer({isSettled: true, draft});

  async function discard() {
    await attempt(() => drafts.discard(draft.key));
    startAfresh();
  }

  return (
    <LabScreen
      title={title}
      footer={
        <>
          <Button kind="outlined" label={t('form.draft.discard')} onPress={discard} />
          <Button label={t('form.draft.restore')} onPress={takeUp} />
        </>
      }>
      <EmptyState icon="file-restore-outline" title={t('form.draft.title')} message={t('form.draft.message')} />
      <ItemCard {...cardOfDraft(draft)} chevron onPress={takeUp} />
      {!params?.id && <Button kind="text" icon="plus" label={t('form.draft.another')} onPress={startAfresh} />}
    </LabScreen>
  );
}
