import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {Card} from '../../controls/Card';
import {EmptyState} from '../../controls/EmptyState';
import {RecordFacts} from '../../form/RecordFacts';
import {useGo} from '../../shell/Go';
import {useReadOnly} from '../../store/LabContext';
import {HealthBoard} from './HealthBoard';
import {PersonBoard} from './PersonBoard';

export function ProfileTab({person, profile}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const open = {label: t('people.profile.open'), onPress: () => go.open(profile)};
  const add = {
    icon: 'plus',
    label: t('people.profile.add'),
    onPress: () => go.add('personnel.profile', {person: person.id}),
  };
  return (
    <>
      <Board title={t('people.profile.title')} action={profile ? open : !readOnly && add}>
        {profile ? (
          <Card>
            <RecordFacts record={profile} omit={['person', 'occurredAt', 'operatorId']} />
          </Card>
        ) : (
          <EmptyState compact icon="tray" message={t('people.profile.empty')} />
        )}
      </Board>
      <PersonBoard person={person} of="personnel.appointment" name="appointments" />
      <PersonBoard person={person} of="personnel.declaration" name="declarations" />
      {!readOnly && <HealthBoard person={person} />}
    </>
  );
}
