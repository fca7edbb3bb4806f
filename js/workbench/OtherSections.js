import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemCard} from '../controls/ItemCard';
import {LongBoard} from '../controls/LongBoard';
import {drawProblem} from '../standing/ProblemCard';
import {sum} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {DueCard} from './DueCard';

const drawFailure = (failure, index) =>
  failure.task ? <DueCard key={failure.id} list="today" items={[failure]} /> : drawProblem(failure, index);

/** What has failed outside "my section", as a count. A tap shows what it is, and leaves the section as chosen. */
export function OtherSections({elsewhere}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    elsewhere.length > 0 && (
      <>
        <ItemCard
          chevron={!isOpen}
          tone="problem"
          icon="alert-circle-outline"
          title={t('sections.failuresElsewhere', {count: sum(elsewhere.map(({failures}) => failures.length))})}
          subtitle={joinParts(
            ...elsewhere.map(({name, failures}) => t('sections.tally', {name, total: failures.length})),
          )}
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          elsewhere.map(({id, name, failures}) => (
            <LongBoard key={id} title={name} items={failures} drawItem={drawFailure} />
          ))}
      </>
    )
  );
}
