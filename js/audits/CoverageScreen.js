import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {Loading} from '../controls/Loading';
import {formatDay, formatPeriod} from '../locale/Formats';
import {clauseHeading} from '../records/evidence/Clauses';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {useReadOnly} from '../store/LabContext';
import {useLabQuery} from '../store/LabQuery';
import {listOf} from '../utilities/Text';
import {AUDIT} from './Questions';

const TONES = {audited: 'done', partly: 'warning', notAudited: 'todo', excluded: 'neutral'};

function stateOfClause({total, left}, audit) {
  if (left.length === 0) {
    return total === 0 ? 'excluded' : 'audited';
  }
  return audit ? 'partly' : 'notAudited';
}

/** What is still owed leads to a new audit of it, and the rest to its latest audit. */
function CoverageBoard({title, rows}) {
  const {t} = useTranslation();
  const go = useGo();
  const readOnly = useReadOnly();
  const total = rows.filter(({state}) => state !== 'excluded').length;
  const done = rows.filter(({state}) => state === 'audited').length;

  function draw({name, state, audit, caption, plan}) {
    const canPlan = !readOnly && ['partly', 'notAudited'].includes(state);
    return (
      <ItemCard
        key={name}
        title={name}
        subtitle={audit && t('audits.coverage.last', {day: formatDay(audit.values.performedOn)})}
        caption={caption}
        chip={{tone: TONES[state], label: t(`audits.coverage.${state}`)}}
        onPress={canPlan ? () => go.add(AUDIT, {scope: name, ...plan}) : audit && (() => go.open(audit))}
      />
    );
  }

  return (
    rows.length > 0 && (
      <Board title={title} aside={t('audits.coverage.progress', {done, total})} progress={done / total}>
        {rows.map(draw)}
      </Board>
    )
  );
}

/** Route `AuditCoverage`. */
export function CoverageScreen() {
  const {t} = useTranslation();
  const coverage = useLabQuery((lab) => lab.audits.coverage());
  const sectionRow = ({id, name, audit}) => ({
    name,
    audit,
    state: audit ? 'audited' : 'notAudited',
    plan: {sections: [id]},
  });

  function clauseRow({clause, audit, ...counts}) {
    const state = stateOfClause(counts, audit);
    const caption = state === 'partly' ? t('audits.coverage.left', {clauses: listOf(counts.left)}) : undefined;
    return {name: clauseHeading(clause), audit, state, caption, plan: {clauseRefs: counts.left}};
  }

  return (
    <LabScreen title={t('audits.coverage.title')} subtitle={coverage && formatPeriod(coverage.period)}>
      {!coverage && <Loading />}
      {coverage && <CoverageBoard title={t('audits.coverage.sections')} rows={coverage.sections.map(sectionRow)} />}
      {coverage && <CoverageBoard title={t('audits.coverage.clauses')} rows={coverage.clauses.map(clauseRow)} />}
    </LabScreen>
  );
}
