import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AidNote} from '../controls/AidNote';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {Text} from '../controls/Text';
import {PagedList} from '../form/PagedList';
import {PeriodHeading} from '../form/PeriodHeading';
import {nameOf, textOf} from '../records/definitions/Describe';
import {clauseHeading} from '../records/evidence/Clauses';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useToday} from '../store/LabContext';
import {useLabPages} from '../store/LabQuery';
import {space} from '../theme/Theme';
import {lastDays} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {useCountdown} from './Countdown';
import {FindingCard} from './FindingCard';

function NextAssessment() {
  const {t} = useTranslation();
  const go = useGo();
  const {assessment, countdown} = useCountdown();
  return (
    <ItemCard
      icon="calendar-star"
      title={countdown ?? t('gaps.notPlanned')}
      subtitle={assessment ? joinParts(nameOf(assessment), textOf(assessment, 'plannedFor')) : t('gaps.planOne')}
      chevron
      onPress={() => (assessment ? go.open(assessment) : go.add('audit.external'))}
    />
  );
}

const rowsOf = (findings) =>
  findings.map((finding, index) => ({
    finding,
    key: String(index),
    startsClause: finding.clause !== findings[index - 1]?.clause,
  }));

const drawRow = ({finding, key, startsClause}) => (
  <>
    {startsClause && (
      <Text role="heading" aria-level={2} variant="label" tone="info" style={styles.clause}>
        {clauseHeading(finding.clause)}
      </Text>
    )}
    <FindingCard key={key} finding={finding} />
  </>
);

export function GapsScreen() {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(lastDays(useToday(), 90));
  const pages = useLabPages(async (lab) => ({items: rowsOf(await lab.gaps.find(period))}), [period]);
  return (
    <LabScreen title={t('gaps.title')} subtitle={t('gaps.hint')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(row) => row.key}
        drawItem={drawRow}
        header={
          <>
            <NextAssessment />
            <PeriodHeading
              title={t('gaps.findings', {count: pages.items?.length})}
              period={period}
              onPeriod={setPeriod}
            />
          </>
        }
        empty={<EmptyState icon="check-circle-outline" title={t('gaps.none')} message={t('gaps.noneHint')} />}
        footer={<AidNote />}
      />
    </LabScreen>
  );
}

const styles = StyleSheet.create({
  clause: {padding: space.sm},
});
