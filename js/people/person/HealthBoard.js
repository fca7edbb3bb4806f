import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Button} from '../../controls/Button';
import {Cover} from '../../form/Cover';
import {RecordCard} from '../../form/RecordCard';
import {useGo} from '../../shell/Go';
import {useLabQuery} from '../../store/LabQuery';
import {PersonBoard} from './PersonBoard';

const HEALTH = 'personnel.health';

/** A colleague sees the checks that they entered, and cannot tell whether there are others until they ask. */
export function HealthBoard({person}) {
  const {t} = useTranslation();
  const go = useGo();
  const about = {person: person.id};
  const isOpen = useLabQuery((lab) => lab.privacy.showsAllOf(person.id, HEALTH), [person.id]);
  const entered = useLabQuery((lab) => lab.records.find({of: HEALTH, linkedTo: person.id}), [person.id]);
  if (isOpen) {
    return <PersonBoard person={person} of={HEALTH} name="health" />;
  }
  return (
    isOpen === false && (
      <Board title={t('people.health.title')}>
        {entered?.map((record) => (
          <RecordCard key={record.id} record={record} within={person.name} />
        ))}
        <Cover compact onShow={(privacy) => privacy.showAllOf(person.id, HEALTH)} />
        <Button kind="text" icon="plus" label={t('people.health.add')} onPress={() => go.add(HEALTH, about)} />
      </Board>
    )
  );
}
