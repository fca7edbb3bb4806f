import {ItemCard} from '../controls/ItemCard';
import {exclusionText} from '../exclusions/Wording';
import {formatRecentDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {clauseNumber, clauseTitle, parentClause} from '../records/evidence/Clauses';
import {useGo} from '../shell/Go';
import {useToday} from '../store/LabContext';
import {shorten} from '../utilities/Text';
import {useChosenPeriod} from './ChosenPeriod';

const LONGEST_REASON = 120;

export const latestText = (latestDay, today) => t('inspection.latest', {day: formatRecentDay(latestDay, today)});

/** The nearest clause above this one that has evidence filed directly on it. */
export function filedAbove(id, totals) {
  const parent = parentClause(id);
  return parent && (totals[parent].own > 0 ? parent : filedAbove(parent, totals));
}

export function ClauseCard({id, totals, title = clauseTitle(id)}) {
  const go = useGo();
  const today = useToday();
  const [period] = useChosenPeriod();
  const {count, latestDay, exclusion} = totals[id];
  const above = filedAbove(id, totals);
  const none = above
    ? t('inspection.seeParent', {clause: clauseNumber(above)})
    : t(period.from ? 'inspection.noneInPeriod' : 'inspection.noEvidence');
  return (
    <ItemCard
      lead={id}
      title={title}
      subtitle={count > 0 ? latestText(latestDay, today) : !exclusion && none}
      caption={exclusion && shorten(exclusionText(exclusion), LONGEST_REASON)}
      figure={(count > 0 || !exclusion) && count}
      chevron
      {...go.link((way) => way.to('Clause', {id}))}
    />
  );
}
