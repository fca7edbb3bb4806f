import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {fewOf} from '../locale/Formats';
import {drawProblem} from '../standing/ProblemCard';
import {problemChip, problemTitle} from '../standing/Problems';
import {sum} from '../utilities/Lists';
import {DueCard} from './DueCard';
import {problemStacksOf} from './Failures';

function ProblemStack({problems}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [first] = problems;
  const title = problemTitle({
    ...first,
    name: fewOf(
      problems.map(({name}) => name),
      1,
    ),
  });
  return (
    <>
      <ItemCard
        chevron={!isOpen}
        tone="problem"
        title={t('workbench.stack', {title, total: problems.length})}
        subtitle={fewOf(
          problems.map(({about}) => about),
          1,
        )}
        chip={problemChip(first)}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && problems.map(drawProblem)}
    </>
  );
}

const drawProblems = (problems, index) =>
  problems.length > 1 ? <ProblemStack key={problems[0].reason} problems={problems} /> : drawProblem(problems[0], index);

const drawAlarm = (card) => <DueCard key={card.list + card.items[0].id} {...card} />;

/** What has gone wrong, and what is not fit for use but still in use, each with the action that mends it. */
export function FailureBoards({alarms, unfit}) {
  const {t} = useTranslation();
  return (
    <>
      {alarms.length > 0 && (
        <LongBoard
          title={t('workbench.alarms')}
          aside={sum(alarms.map(({items}) => items.length))}
          items={alarms}
          drawItem={drawAlarm}
        />
      )}
      {unfit.length > 0 && (
        <LongBoard
          title={t('standing.title')}
          aside={unfit.length}
          items={problemStacksOf(unfit)}
          drawItem={drawProblems}
        />
      )}
    </>
  );
}
