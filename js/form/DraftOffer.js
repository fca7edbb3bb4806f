import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {t} from '../locale/Locale';
import {LabScreen} from '../shell/LabScreen';
import {useLab} from '../store/LabContext';
import {useLabQueryUntil} from '../store/LabQuery';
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

const readOffer = ({drafts}, route, params = {}) => offerAt(drafts, route, params).catch((error) => ({error}));

/**
 * Offers the operator's unsaved draft of this form, unless the route's `draftKey` has chosen one. Then draws
 * `children(draftKey, values, wasPicking)`, with no values unless a draft was taken up.
 */
export function DraftOffer({title, children}) {
  const {drafts} = useLab();
  const {attempt} = useFeedback();
  const {key, name, params} = useRoute();
  const [chosen, setChosen] = useState();
  const offer = useLabQueryUntil((found) => chosen || found.isSettled, readOffer, [name, params]);
  const {isSettled, draft, error} = chosen ?? offer ?? {};

  if (isSettled) {
    return children(draft?.key ?? key, draft?.values, draft?.place.wasPicking);
  }
  if (!draft) {
    return <FormWait title={title} error={error} />;
  }

  const startAfresh = () => setChosen({isSettled: true});
  const takeUp = () => setChosen({isSettled: true, draft});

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

DraftOffer.readAhead = ({read}, {name, params}) => read(readOffer, [name, params]);
