import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../controls/Card';
import {Chip} from '../controls/Chip';
import {Facts} from '../controls/Facts';
import {ItemCard} from '../controls/ItemCard';
import {Steps} from '../controls/Steps';
import {Text} from '../controls/Text';
import {factOf} from '../form/RecordFacts';
import {formatDay, formatInstant, formatPeriod} from '../locale/Formats';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, optionLabel, textOf} from '../records/definitions/Describe';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {space} from '../theme/Theme';
import {joinParts, shorten} from '../utilities/Text';
import {consequencesOf, OPEN_STATES} from './Versions';

const FIELDS = typeOf('document_version').fieldsByKey;
const STEPS = [...OPEN_STATES, 'published'];
const LONGEST_NOTE = 140;

export const factsOf = (version, ...keys) =>
  keys.filter((key) => textOf(version, key)).map((key) => factOf(version, FIELDS[key]));

const signatureOf = (version, key, at) =>
  factsOf(version, key).map(({label, value}) => ({
    label,
    value: (
      <View style={styles.signature}>
        <Text>{value}</Text>
        <Text variant="caption" muted>
          {at}
        </Text>
      </View>
    ),
  }));

function ReviewChip({due}) {
  const {t} = useTranslation();
  const today = useToday();
  if (due > today) {
    return <Chip tone="info" icon="calendar-outline" label={formatDay(due)} />;
  }
  const [tone, word] = due < today ? ['problem', t('documents.overdue')] : ['todo', t('common.today')];
  return <Chip tone={tone} label={joinParts(word, formatDay(due))} />;
}

/** One version: its state, its details, and who signed each step and when. */
export function VersionCard({version}) {
  const {t} = useTranslation();
  const {values} = version;
  const {nextReviewDue} = consequencesOf(values);
  const signed = (key, step, at) =>
    signatureOf(version, key, at && t(`documents.signed.${step}`, {at: formatInstant(at)}));
  return (
    <Card>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('documents.version', {version: values.version})}
        </Text>
        <Chip {...chipOf(version)} />
      </View>
      {values.approvedOutside && (
        <Chip tone="neutral" icon="file-import-outline" label={t('documents.approvedOutside')} />
      )}
      {!values.approvedOutside && STEPS.includes(values.state) && (
        <Steps labels={STEPS.map((state) => optionLabel(FIELDS.state, state))} reached={STEPS.indexOf(values.state)} />
      )}
      <Facts
        rows={[
          nextReviewDue && {label: t('documents.nextReview'), value: <ReviewChip due={nextReviewDue} />},
          ...factsOf(version, 'publishedOn', 'lastReviewedOn', 'reviewIntervalMonths', 'docType', 'clauseRefs'),
          ...factsOf(version, 'owner', 'section', 'paperCopies', 'changeNote', 'note'),
          ...signed('author', values.submittedAt ? 'submitted' : 'begun', values.submittedAt ?? version.createdAt),
          ...signed('reviewer', 'approved', values.approvedAt),
          ...signed('approver', 'published', values.publishedAt),
          ...signed('obsoletedBy', 'obsoleted', values.obsoletedAt),
        ]}
      />
    </Card>
  );
}

/** A version as a row, which opens it unless it `isShown` already. */
export function VersionRow({version, isShown, tone}) {
  const {t} = useTranslation();
  const go = useGo();
  const {changeNote = '', publishedOn: from, obsoletedOn: to, approvedOutside} = version.values;
  return (
    <ItemCard
      tone={tone}
      title={t('documents.version', {version: version.values.version})}
      subtitle={approvedOutside ? t('documents.approvedOutside') : shorten(changeNote, LONGEST_NOTE)}
      caption={from && (to ? formatPeriod({from, to}) : t('documents.since', {day: formatDay(from)}))}
      chip={chipOf(version)}
      chevron={!isShown}
      {...(!isShown && go.link((way) => way.open(version)))}
    />
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm},
  signature: {alignItems: 'flex-end'},
});
