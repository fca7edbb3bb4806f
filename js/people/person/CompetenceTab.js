import {useTranslation} from 'react-i18next';
import {Board} from '../../controls/Board';
import {EmptyState} from '../../controls/EmptyState';
import {RecordCard} from '../../form/RecordCard';
import {formatDay} from '../../locale/Formats';
import {textOf} from '../../records/definitions/Describe';
import {useGo} from '../../shell/Go';
import {mapProps} from '../../shell/Parts';
import {useReadOnly} from '../../store/LabContext';
import {useLabQuery} from '../../store/LabQuery';
import {isAmong, workNameOf} from '../Authorizations';
import {staffWithGrants, statusChip} from '../Coverage';
import {AUTHORIZATION} from '../PersonStanding';
import {PersonBoard} from './PersonBoard';

const URGENT_FIRST = ['notCompetent', 'revoked', 'lapsed', 'supervised', 'expiring', 'authorized', 'none'];

function GrantCard({authorization, status}) {
  const {t} = useTranslation();
  const until = textOf(authorization, 'revokedOn') || textOf(authorization, 'validUntil');
  return (
    <RecordCard
      record={authorization}
      title={workNameOf(authorization)}
      subtitle={textOf(authorization, 'activity')}
      caption={t(until ? 'people.authorizations.period' : 'people.authorizations.since', {
        from: formatDay(authorization.day),
        until,
      })}
      {...(status !== 'none' && {chip: statusChip(status)})}
    />
  );
}

const readGrants = (lab, id) => lab.read(async (scope) => (await staffWithGrants(scope, isAmong([id])))[0].grants);

const Assessments = mapProps(PersonBoard, ({person}) => ({person, of: 'competency.assessment', name: 'assessments'}));

export function CompetenceTab({person}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const grants = useLabQuery(readGrants, [person.id]);
  const add = {
    icon: 'plus',
    label: t('people.authorizations.add'),
    onPress: () => go.add(AUTHORIZATION, {person: person.id}),
  };
  return (
    grants && (
      <>
        <Board title={t('people.authorizations.title')} action={!readOnly && add}>
          {URGENT_FIRST.flatMap((status) => grants.filter((grant) => grant.status === status)).map((grant) => (
            <GrantCard key={grant.authorization.id} {...grant} />
          ))}
          {grants.length === 0 && <EmptyState compact icon="tray" message={t('people.authorizations.empty')} />}
        </Board>
        <Assessments person={person} />
      </>
    )
  );
}

CompetenceTab.readAhead = (reader, {person}) =>
  Promise.all([reader.read(readGrants, [person.id]), Assessments.readAhead(reader, {person})]);
