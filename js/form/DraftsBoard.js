import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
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
  const isFocused = useIsFocused();

  // Keeping a draft refreshes no view, so the board reads them afresh on each return.
  const [reading, setReading] = useState(0);
  const items = useLabQuery(drafts.list, [operatorId, reading]);
  useEffect(() => (isFocused ? () => setReading((count) => count + 1) : undefined), [isFocused]);

  async function discard(draft, {title, subtitle}) {
    const question = {
      title: t('form.draft.discardQuestion'),
      message: joinParts(title, subtitle),
      confirmLabel: t('form.draft.discard'),
      danger: true,
    };
    if (await confirm(question)) {
      await attempt(() => drafts.discard(draft.key));
      setReading((count) => count + 1);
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
