import {useState} from 'react';
import {useField} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {EmptyState} from '../controls/EmptyState';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {PickerSheet} from '../controls/PickerSheet';
import {Text} from '../controls/Text';
import {FindingCard} from '../gaps/FindingCard';
import {formatDay} from '../locale/Formats';
import {translateDefinition} from '../locale/Locale';
import {categoryOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, nounOf} from '../records/definitions/Describe';
import {clauseNumber, isUnderClause} from '../records/evidence/Clauses';
import {readExclusions} from '../records/evidence/Exclusions';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {useLabQuery, useSteadyLabQuery} from '../store/LabQuery';
import {joinParts} from '../utilities/Text';
import {lastTwelveMonths} from './Coverage';
import {questionText} from './Questions';

const RECORDS_AT_A_TIME = 30;
const GAPS_AT_FIRST = 3;

function SampleSheet({filter, onClose}) {
  const {t} = useTranslation();
  const {input} = useField('sampled');
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(RECORDS_AT_A_TIME);
  const page = useSteadyLabQuery((lab) => lab.inspector.records.page({...filter, query, limit}), [query, limit]);
  const optionOf = (record) => ({
    value: record.id,
    label: nameOf(record),
    detail: joinParts(nounOf(record), formatDay(record.day)),
    chip: chipOf(record),
  });
  return (
    <PickerSheet
      multiple
      visible={Boolean(page)}
      title={t('audits.sample')}
      options={page?.records.map(optionOf)}
      value={input.value || []}
      onChange={input.onChange}
      onSearch={setQuery}
      onMore={page?.next ? () => setLimit(limit + RECORDS_AT_A_TIME) : undefined}
      onClose={onClose}
    />
  );
}

function EvidenceBoard({sources, period}) {
  const {t} = useTranslation();
  const go = useGo();
  const [isSampling, setSampling] = useState(false);
  const filterOf = (arms) => ({arms, period, inForce: true});
  return (
    <Board
      title={t('audits.evidence')}
      aside={t('audits.lastYear')}
      action={
        sources?.length > 0 && {icon: 'link-variant', label: t('audits.sample'), onPress: () => setSampling(true)}
      }>
      {sources?.map(({category, count, arms}) => {
        const title = translateDefinition(categoryOf(category).title);
        return (
          <ItemCard
            key={category}
            chevron
            icon={categoryOf(category).icon}
            title={title}
            figure={count}
            onPress={() => go.to('Records', {title, filter: filterOf(arms)})}
          />
        );
      })}
      {sources?.length === 0 && <EmptyState compact icon="folder-alert-outline" message={t('audits.noEvidence')} />}
      {isSampling && (
        <SampleSheet filter={filterOf(sources.flatMap(({arms}) => arms))} onClose={() => setSampling(false)} />
      )}
    </Board>
  );
}

const afterNextPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

// The gap finder files by second-level clause, so a subclause shows all of that clause's gaps.
function GapsBoard({clause}) {
  const {t} = useTranslation();
  const [most, setMost] = useState(GAPS_AT_FIRST);
  const wider = clause.split('.', 2).join('.');
  const gaps = useLabQuery((lab) => afterNextPaint().then(lab.audits.gaps))?.filter((gap) =>
    isUnderClause(gap.clause, wider),
  );
  return (
    <Board
      title={t('audits.gaps', {clause: clauseNumber(wider)})}
      aside={gaps?.length}
      action={gaps?.length > most && {label: t('controls.showMore'), onPress: () => setMost(most + RECORDS_AT_A_TIME)}}>
      {!gaps && <Loading />}
      {gaps?.slice(0, most).map((gap, index) => (
        <FindingCard key={index} finding={gap} />
      ))}
      {gaps?.length === 0 && <EmptyState compact icon="check-circle-outline" message={t('audits.noGaps')} />}
    </Board>
  );
}

/** Heads an answer's form: what is asked, and what the app already holds for its clause. The slow gaps come last. */
export function QuestionPart({record: {values}}) {
  const {t} = useTranslation();
  const {clause, question} = values;
  const period = lastTwelveMonths(useToday());
  const sources = useLabQuery((lab) => clause && lab.evidence.sources([clause], period), [clause, period])?.filter(
    ({count}) => count > 0,
  );
  const exclusion = useLabQuery(async (lab) => clause && (await lab.read(readExclusions))(clause), [clause]);
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {(clause || question) && questionText(values)}
      </Text>
      {exclusion && <Banner tone="neutral" title={t('audits.excluded')} message={exclusion.values.justification} />}
      {clause && <EvidenceBoard sources={sources} period={period} />}
      {sources && <GapsBoard clause={clause} />}
    </>
  );
}
