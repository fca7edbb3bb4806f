import {useField} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Card} from '../controls/Card';
import {ItemCard} from '../controls/ItemCard';
import {Tick} from '../controls/Tick';
import {checklistOf, outcomeOf, ticksOf} from './PlanSteps';

function StepsBoard({checklist, ...board}) {
  const {t} = useTranslation();
  const done = checklist.filter((item) => item.isTicked).length;
  const total = checklist.length;
  return (
    <Board
      title={t('equipment.steps.title')}
      aside={t('equipment.steps.progress', {done, total})}
      progress={done / total}
      {...board}
    />
  );
}

/** A plan's steps to tick off on a maintenance record's form. The ticks choose the outcome. */
export function StepTicks({record, form}) {
  const {input} = useField('stepsDone');
  const checklist = checklistOf({planSteps: record.values.planSteps, stepsDone: input.value});

  function tick(step, isTicked) {
    const ticked = checklist.map((item) => (item.step === step ? {step, isTicked} : item));
    form.batch(() => {
      form.change('stepsDone', ticksOf(ticked));
      form.change('outcome', outcomeOf(ticked, form.getState().values.outcome));
    });
  }

  return (
    checklist.length > 0 && (
      <StepsBoard checklist={checklist}>
        <Card>
          {checklist.map(({step, isTicked}) => (
            <Tick key={step} label={step} value={isTicked} onChange={(value) => tick(step, value)} />
          ))}
        </Card>
      </StepsBoard>
    )
  );
}

export function StepsDone({record}) {
  const {t} = useTranslation();
  const checklist = checklistOf(record.values);
  const chipFor = (tone) => ({tone, label: t(`equipment.steps.${tone}`)});
  return (
    Boolean(record.values.stepsDone) && (
      <StepsBoard checklist={checklist}>
        {checklist.map(({step, isTicked}) => (
          <ItemCard key={step} title={step} chip={chipFor(isTicked ? 'done' : 'warning')} />
        ))}
      </StepsBoard>
    )
  );
}
