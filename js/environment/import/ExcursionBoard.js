import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {useFeedback} from '../../controls/Feedback';
import {ItemCard} from '../../controls/ItemCard';
import {Text} from '../../controls/Text';
import {formatInstant} from '../../locale/Formats';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {seenAcross} from '../Judgement';
import {notesFor} from './Excursions';

const EXCURSIONS_SHOWN = 10;

function ExcursionCard({entries, note, onPress}) {
  const {t} = useTranslation();
  const range = (...ends) => (distinct(ends).length > 1 ? t('import.range', {from: ends[0], to: ends[1]}) : ends[0]);
  const records = entries.map(({record}) => record);
  const {location, unit} = records[0].links.limit.values;
  const {limitMin, limitMax} = records[0].values;
  const seen = seenAcross(records);
  const measures = (...ends) => `${range(...ends)}\u00a0${unit}`;
  const times = range(formatInstant(records[0].occurredAt), formatInstant(records.at(-1).occurredAt));
  return (
    <ItemCard
      tone={note ? 'done' : 'todo'}
      title={measures(seen[0], seen.at(-1))}
      subtitle={joinParts(
        location,
        t('import.excursions.outside', {count: records.length, limits: measures(limitMin, limitMax)}),
      )}
      caption={note ? `${times}\n“${note}”` : times}
      chip={
        note
          ? {tone: 'done', label: t('import.excursions.noted')}
          : {tone: 'todo', label: t('import.excursions.needsNote')}
      }
      onPress={onPress}
    />
  );
}

/** Takes one corrective note for each excursion. More are listed as the first ones get theirs. */
export function ExcursionBoard({preview, answers, onAnswer}) {
  const {t} = useTranslation();
  const {ask} = useFeedback();
  const {excursions} = preview;
  const notes = notesFor(preview, answers);
  const waiting = notes.flatMap((note, index) => (note ? [] : [index]));
  const shown = excursions.slice(0, (waiting[0] ?? 0) + EXCURSIONS_SHOWN);

  async function takeNote(indexes) {
    const typed = await ask({
      title: t('import.excursions.action'),
      message: t('import.excursions.question', {count: indexes.length}),
      label: t('import.excursions.label'),
      confirmLabel: t('common.save'),
      initial: notes[indexes[0]],
    });
    if (typed) {
      onAnswer({
        notes: {...answers.notes, ...Object.fromEntries(indexes.map((index) => [excursions[index].id, typed]))},
      });
    }
  }

  if (excursions.length === 0) {
    return null;
  }
  return (
    <Board
      title={t('import.excursions.title')}
      aside={t('import.excursions.progress', {noted: notes.length - waiting.length, total: notes.length})}
      action={
        waiting.length > 1 && {
          label: t('import.excursions.noteAll', {count: waiting.length}),
          onPress: () => takeNote(waiting),
        }
      }>
      {shown.map(({entries}, index) => (
        <ExcursionCard key={index} entries={entries} note={notes[index]} onPress={() => takeNote([index])} />
      ))}
      {excursions.length > shown.length && (
        <Text variant="caption" muted>
          {t('import.excursions.more', {count: excursions.length - shown.length})}
        </Text>
      )}
    </Board>
  );
}
