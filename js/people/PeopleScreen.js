import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {Loading} from '../controls/Loading';
import {summaryOf} from '../records/definitions/Describe';
import {roleOf} from '../records/operators/Operators';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLabQuery} from '../store/LabQuery';
import {staffWithGrants, STATUS_TONES} from './Coverage';

function PersonCard({operator, profile, isOnStaff, grants}) {
  const {t} = useTranslation();
  const countOf = (status) => grants.filter((grant) => grant.status === status).length;
  const worry = isOnStaff && ['notCompetent', 'lapsed', 'revoked', 'supervised', 'expiring'].find(countOf);
  return (
    <LinkCard
      to="Person"
      params={{id: operator.id}}
      title={operator.name}
      subtitle={(profile && summaryOf(profile)) || roleOf(operator)}
      caption={
        isOnStaff && t('people.inForce', {count: countOf('authorized') + countOf('expiring') + countOf('supervised')})
      }
      chip={worry && {tone: STATUS_TONES[worry], label: t(`people.worry.${worry}`, {total: countOf(worry)})}}
    />
  );
}

function StaffBoard({title, people}) {
  return (
    people.length > 0 && (
      <Board title={title} aside={people.length}>
        {people.map((person) => (
          <PersonCard key={person.operator.id} {...person} />
        ))}
      </Board>
    )
  );
}

/** Route `People`. */
export function PeopleScreen() {
  const {t} = useTranslation();
  const people = useLabQuery((lab) => lab.read(staffWithGrants));
  return (
    <LabScreen title={t('people.title')}>
      {people ? (
        <>
          <StaffBoard title={t('people.present')} people={people.filter(({isOnStaff}) => isOnStaff)} />
          <StaffBoard title={t('people.former')} people={people.filter(({isOnStaff}) => !isOnStaff)} />
        </>
      ) : (
        <Loading />
      )}
    </LabScreen>
  );
}
