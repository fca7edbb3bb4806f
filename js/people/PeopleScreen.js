import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../controls/Text';
import {figureText} from '../controls/Wording';
import {PagedList} from '../form/PagedList';
import {summaryOf} from '../records/definitions/Describe';
import {roleOf} from '../records/operators/Operators';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLabPages} from '../store/LabQuery';
import {space} from '../theme/Theme';
import {peoplePage, STATUS_TONES} from './Coverage';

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

function Row({person}) {
  const {t} = useTranslation();
  return (
    <>
      {person.heads && (
        <View style={styles.head}>
          <Text role="heading" aria-level={2} variant="heading" tone="info">
            {t(person.isOnStaff ? 'people.present' : 'people.former')}
          </Text>
          <Text variant="caption" muted>
            {figureText(person.heads)}
          </Text>
        </View>
      )}
      <PersonCard {...person} />
    </>
  );
}

const drawRow = (person) => <Row person={person} />;

const readPage = (lab, start) => lab.read((scope) => peoplePage(scope, start));

/** Route `People`. */
export function PeopleScreen() {
  const {t} = useTranslation();
  const pages = useLabPages(readPage, []);
  return (
    <LabScreen title={t('people.title')} scroll={false}>
      <PagedList pages={pages} keyOf={({operator}) => operator.id} drawItem={drawRow} />
    </LabScreen>
  );
}

PeopleScreen.readAhead = ({read}) => read(readPage);

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.sm},
});
