import {useFeedback} from '../controls/Feedback';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {t} from '../locale/Locale';
import {useGo} from '../shell/Go';
import {useLab, useLabState} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {cardOfDraft} from './DraftText';

/** The current operator's unsaved forms. */
export function DraftsBoard() {
  const {drafts} = useLab();
  const go = useGo();
  const {attempt, confirm} = useFeedback();
  const operatorId = useLabState((state) => state.operator.id);
  const draftChanges = useLabState((state) => state.draftChanges);
  const items = useLabQuery(drafts.list, [operatorId, draftChanges]);

  async function discard(draft, {title, subtitle}) {
    const question = {
      title: t('form.draft.discardQuestion'),
      message: joinParts(title, subtitle),
      confirmLabel: t('form.draft.discard'),
      danger: true,
    };
    if (await confirm(question)) {
      await attempt(() => drafts.discard(draft.key));
    }
  }

  function drawDraft(draft) {
    const card = cardOfDraft(draft);
    return (
      <ItemCard
        key={draft.key}
        {...card}
        onPress={() => go.to(draft.place.route, {...draft.place.params, draftKey: draft.key})}
        action={{
          icon: 'delete-outline',
          label: t('form.draft.discardNamed', card),
          onPress: () => discard(draft, card),
        }}
      />
    );
  }

  return items?.length > 0 && <LongBoard title={t('form.draft.board')} items={items} drawItem={drawDraft} />;
}
