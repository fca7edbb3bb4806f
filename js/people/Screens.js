import {useTranslation} from 'react-i18next';
import {RecordBoard} from '../form/RecordBoard';
import {LinkCard} from '../shell/LinkCard';
import {mapProps} from '../shell/Parts';
import {StandingBoard} from '../standing/ProblemCard';
import {ManyLink, ManyScreen} from './many/ManyScreen';
import {MatrixScreen} from './matrix/MatrixScreen';
import {PeopleScreen} from './PeopleScreen';
import {PersonScreen} from './person/PersonScreen';
import {AUTHORIZATION} from './PersonStanding';
import {
  AuthorizationButtons,
  AuthorizeButton,
  CautionBanners,
  NextAssessmentSuggestion,
  PersonLink,
} from './RecordParts';

const CATEGORIES = ['personnel', 'training', 'competency'];

function PeopleLink() {
  const {t} = useTranslation();
  return <LinkCard to="People" icon="account-multiple-outline" title={t('people.title')} subtitle={t('people.hint')} />;
}

function MatrixLink() {
  const {t} = useTranslation();
  return (
    <LinkCard
      to="StaffMatrix"
      icon="table-account"
      title={t('people.matrix.title')}
      subtitle={t('people.matrix.subtitle')}
    />
  );
}

function GroupGrants({record}) {
  const {t} = useTranslation();
  return (
    <RecordBoard
      title={t('people.authorizations.title')}
      filter={{of: AUTHORIZATION, linkedTo: record.id}}
      emptyText={t('people.authorizations.empty')}
      most={3}
    />
  );
}

const Overrides = mapProps(StandingBoard, ({record}) => record.values.standing === 'overridden' && {record});

export const peopleScreens = {
  views: {People: PeopleScreen, Person: PersonScreen, StaffMatrix: MatrixScreen},
  editors: {ManyAtOnce: ManyScreen},
  parts: [
    {slot: 'list', for: CATEGORIES, Part: PeopleLink},
    {slot: 'list', for: ['personnel', 'competency'], Part: MatrixLink},
    {slot: 'list', for: ['training', 'competency'], edits: true, Part: ManyLink},
    {slot: 'record', for: 'device_group', edits: true, Part: ManyLink},
    {slot: 'record', for: 'device_group', Part: GroupGrants},
    {slot: 'clause', for: ['6.2', '6.2.1', '6.2.2', '6.2.3', '6.2.4', '6.2.5'], Part: PeopleLink},
    {slot: 'clause', for: ['6.2', '6.2.2', '6.2.3', 'A.4'], Part: MatrixLink},
    {slot: 'form.assessor', for: 'competency', Part: CautionBanners},
    {slot: 'form.grantedBy', for: 'competency', Part: CautionBanners},
    {slot: 'form.nextDue', for: 'competency', Part: NextAssessmentSuggestion},
    {slot: 'record.top', for: AUTHORIZATION, Part: Overrides},
    {slot: 'record.top', for: 'competency', Part: CautionBanners},
    {slot: 'record', for: 'competency.assessment', edits: true, Part: AuthorizeButton},
    {slot: 'record', for: AUTHORIZATION, edits: true, Part: AuthorizationButtons},
    {slot: 'record', for: CATEGORIES, Part: PersonLink},
  ],
  firstSteps: {'personnel.profile': 10, [AUTHORIZATION]: 50},
};
