import {useField} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {judge} from '../checklists/Answers';
import {AnswersInput, useAnswersField} from '../checklists/AnswersInput';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {checklistOf, outcomeOf, tickRowsOf, ticksOf} from './PlanSteps';

/** A plan's steps on a maintenance record's form. They choose the outcome, unless the user has said that a problem was found. */
export function StepTicks({record, form}) {
  const {t} = useTranslation();
  const {input} = useField('stepsDone');
  const {value: answers, error} = useAnswersField();
  const ticks = tickRowsOf({planSteps: record.values.planSteps, stepsDone: input.value});
  const [items, value] = [
    [...ticks, ...(record.values.answers ?? [])],
    [...ticks, ...answers],
  ];

  function change(typed) {
    const chosen = form.getState().values.outcome;
    const isUsersOwn = chosen === 'problem_found' && outcomeOf(judge(items, value)) !== chosen;
    form.batch(() => {
      form.change(
        'stepsDone',
        ticksOf(typed.slice(0, ticks.length).map(({item, answer}) => ({step: item, isTicked: answer}))),
      );
      form.change('answers', typed.slice(ticks.length));
      form.change('outcome', isUsersOwn ? chosen : outcomeOf(judge(items, typed)));
    });
  }

  return <AnswersInput mayBeLeft title={t('equipment.steps.title')} {...{items, value, error}} onChange={change} />;
}

export function StepsDone({record}) {
  const {t} = useTranslation();
  const checklist = checklistOf(record.values);
  const [done, total] = [checklist.filter((item) => item.isTicked).length, checklist.length];
  const chipFor = (tone) => ({tone, label: t(`equipment.steps.${tone}`)});
  return (
    Boolean(record.values.stepsDone) && (
      <Board title={t('equipment.steps.title')} aside={t('checklists.progress', {done, total})} progress={done / total}>
        {checklist.map(({step, isTicked}) => (
          <ItemCard key={step} title={step} chip={chipFor(isTicked ? 'done' : 'warning')} />
        ))}
      </Board>
    )
  );
}
