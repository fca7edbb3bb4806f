import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {ButtonRow} from '../../controls/ButtonRow';
import {ItemCard} from '../../controls/ItemCard';
import {PickerSheet} from '../../controls/PickerSheet';
import {useGo} from '../../shell/Go';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {CREATE, LEAVE_BLANK} from '../Names';
import {labelOf} from '../reader/Formats';
import {shortened} from '../reader/Grid';

const NAMES_SHOWN = 8;

function NameCard({question, onAnswer}) {
  const {t} = useTranslation();
  const go = useGo();
  const [isOpen, setOpen] = useState(false);
  const {name, rows, candidates, choices, answer, match, directory, narrow} = question;
  const title = `“${shortened(name)}”`;
  const choiceText = (choice) => t(`import.names.${choice}`, {count: rows.size});
  const doubt =
    candidates.length > 0 ? t('import.names.several', {count: candidates.length}) : t('import.names.unknown');
  const settled = match ? joinParts(match.label, match.detail) : answer && choiceText(answer);
  const hasForm = directory.formFor && !choices.includes(CREATE);
  return (
    <>
      <ItemCard
        tone={answer ? 'done' : 'todo'}
        title={title}
        subtitle={settled ?? doubt}
        caption={t('import.rows', {count: rows.size})}
        chip={
          answer ? {tone: 'done', label: t('import.names.settled')} : {tone: 'todo', label: t('import.names.choose')}
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          visible
          title={title}
          options={distinct([
            ...candidates,
            ...choices.map((value) => ({value, label: choiceText(value)})),
            ...directory.all(narrow),
          ])}
          value={answer}
          onChange={onAnswer}
          onClose={() => setOpen(false)}
          onCreate={hasForm ? () => go.add(...directory.formFor(name, narrow), ({id}) => onAnswer(id)) : undefined}
        />
      )}
    </>
  );
}

/** The names in one column that stand for nothing, or for several things. Each is settled once for all its rows. */
export function NameBoard({questions, onAnswer}) {
  const {t} = useTranslation();
  const [most, setMost] = useState(NAMES_SHOWN);
  const open = questions.filter(({answer}) => !answer);
  const shown = questions.slice(0, Math.max(questions.indexOf(open[0]), 0) + most);

  function answerAll(choice, kind) {
    const fitting = open.filter(({choices}) => choices.includes(choice));
    const label = t(`import.names.${choice}All`, {count: fitting.length});
    return fitting.length > 0 && <Button kind={kind} label={label} onPress={() => onAnswer(fitting, choice)} />;
  }

  return (
    <Board
      title={labelOf(questions[0].field)}
      aside={t('import.names.progress', {settled: questions.length - open.length, total: questions.length})}
      action={
        shown.length < questions.length && {
          icon: 'chevron-down',
          label: t('import.names.more', {count: questions.length - shown.length}),
          onPress: () => setMost(most * 4),
        }
      }>
      {open.some(({choices}) => choices.length > 1) && (
        <ButtonRow>
          {answerAll(LEAVE_BLANK, 'outlined')}
          {answerAll(CREATE, 'filled')}
        </ButtonRow>
      )}
      {shown.map((question) => (
        <NameCard key={question.id} question={question} onAnswer={(answer) => onAnswer([question], answer)} />
      ))}
    </Board>
  );
}
