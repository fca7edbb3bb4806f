import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AidNote} from '../controls/AidNote';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {toggled} from '../controls/Selection';
import {Text} from '../controls/Text';
import {PagedList} from '../form/PagedList';
import {PeriodHeading} from '../form/PeriodHeading';
import {nameOf, textOf} from '../records/definitions/Describe';
import {clauseHeading} from '../records/evidence/Clauses';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {SectionSwitch, useSections} from '../shell/SectionSwitch';
import {useToday} from '../store/LabContext';
import {useLabPages} from '../store/LabQuery';
import {space} from '../theme/Theme';
import {lastDays} from '../utilities/Dates';
import {joinParts} from '../utilities/Text';
import {useCountdown} from './Countdown';
import {FindingCard} from './FindingCard';
import {rowsOf} from './Rows';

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

function Row({row: {key, clause, startsClause, finding, findings, isOpen}, onToggle}) {
  const {t} = useTranslation();
  return (
    <>
      {startsClause && (
        <Text role="heading" aria-level={2} variant="label" tone="info" style={styles.clause}>
          {clauseHeading(clause)}
        </Text>
      )}
      {finding ? (
        <FindingCard key={key} finding={finding} />
      ) : (
        <ItemCard
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          tone="problem"
          title={t(`gaps.checks.${findings[0].check}`, {defaultValue: findings[0].title})}
          subtitle={t('gaps.findings', {count: findings.length})}
          onPress={() => onToggle(key)}
        />
      )}
    </>
  );
}

export function GapsScreen() {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(lastDays(useToday(), 90));
  const [opened, setOpened] = useState([]);
  const sections = useSections({browsing: true});
  const section = sections?.mine;
  const pages = useLabPages(async (lab) => ({items: await lab.gaps.find(period)}), [period]);
  const findings = pages.items?.filter((finding) => !section || (finding.section ?? section) === section);
  const drawRow = (row) => <Row row={row} onToggle={(key) => setOpened(toggled(opened, key))} />;
  return (
    <LabScreen title={t('gaps.title')} subtitle={t('gaps.hint')} scroll={false}>
      <PagedList
        pages={{...pages, items: findings && rowsOf(findings, opened)}}
        keyOf={(row) => row.key}
        drawItem={drawRow}
        header={
          <>
            <NextAssessment />
            <SectionSwitch sections={sections} />
            <PeriodHeading title={t('gaps.findings', {count: findings?.length})} period={period} onPeriod={setPeriod} />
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
