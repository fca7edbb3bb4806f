import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {useRowPages} from '../form/table/RowPages';
import {chipOf} from '../records/definitions/Describe';
import {isSignedOff} from '../records/definitions/SignOff';
import {useGo} from '../shell/Go';
import {useReadOnly, useToday} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {shorten} from '../utilities/Text';
import {ANSWER, keyOfQuestion, progressOf, questionText} from './Questions';

const LONGEST_REMARK = 140;

const loadQuestions = async (lab, id) => lab.audits.questions(await lab.records.get(id, {deleted: true}));

/** An internal audit's questions, how far it has got, and the next step. */
export function QuestionsBoard({record: audit}) {
  const {t} = useTranslation();
  const go = useGo();
  const today = useToday();
  const isOpen = !useReadOnly() && !isSignedOff(audit);
  const lines = useLabQuery(loadQuestions, [audit.id]);
  const {done, total} = progressOf(lines ?? []);
  const {indexes, pager} = useRowPages(total);
  if (!lines || (!isOpen && done === 0)) {
    return null;
  }
  if (total === 0) {
    return (
      <Board title={t('audits.questions')} action={{label: t('audits.choose'), onPress: () => go.edit(audit)}}>
        <EmptyState compact icon="clipboard-search-outline" message={t('audits.noQuestions')} />
      </Board>
    );
  }

  function open({answer, clause, question}) {
    if (!answer) {
      return go.add(ANSWER, {audit: audit.id, clause, question});
    }
    return isOpen ? go.edit(answer) : go.open(answer);
  }

  function draw(line) {
    const {seen, sampled} = line.answer?.values ?? {};
    const chip = line.answer ? chipOf(line.answer) : {tone: 'todo', label: t('audits.toDo')};
    return (
      <ItemCard
        key={keyOfQuestion(line)}
        title={questionText(line)}
        subtitle={seen && shorten(seen, LONGEST_REMARK)}
        caption={sampled && t('audits.sampled', {count: sampled.length})}
        chip={chip}
        onPress={isOpen || line.answer ? () => open(line) : undefined}
      />
    );
  }

  const next = lines.find(({answer}) => !answer);
  return (
    <Board title={t('audits.questions')} aside={t('audits.progress', {done, total})} progress={done / total}>
      {isOpen && next && <Button label={t(done > 0 ? 'audits.continue' : 'audits.start')} onPress={() => open(next)} />}
      {isOpen && !next && !audit.values.performedOn && (
        <Button icon="file-sign" label={t('audits.finish')} onPress={() => go.edit(audit, {performedOn: today})} />
      )}
      {pager}
      {indexes.map((index) => draw(lines[index]))}
    </Board>
  );
}

QuestionsBoard.readAhead = ({read}, {record}) => read(loadQuestions, [record.id]);
