import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {PeriodHeading} from '../form/PeriodHeading';
import {formatDay} from '../locale/Formats';
import {t, translateDefinition} from '../locale/Locale';
import {categoryOf, typeOf} from '../records/definitions/Definitions';
import {staysInForce} from '../records/evidence/InForceDuring';
import {Slot} from '../shell/Parts';
import {useToday} from '../store/LabContext';
import {sum} from '../utilities/Lists';
import {latestText} from './ClauseCard';
import {PausesBoard} from './PausesBoard';

function Categories({shown, category, onCategory}) {
  const today = useToday();
  return (
    <Board
      title={t('inspection.categories')}
      action={category ? {label: t('inspection.showAll'), onPress: () => onCategory(null)} : undefined}>
      {shown.map((source) => (
        <ItemCard
          key={source.category}
          icon={categoryOf(source.category).icon}
          title={translateDefinition(categoryOf(source.category).title)}
          subtitle={latestText(source.latestDay, today)}
          figure={source.count}
          chevron={shown.length > 1}
          onPress={shown.length > 1 ? () => onCategory(source.category) : undefined}
        />
      ))}
    </Board>
  );
}

/** What stands above a clause's records: its categories, each of which narrows the list, and the period. */
export function ClauseSources({id, shown, filter, category, onCategory, onPeriod}) {
  const today = useToday();
  const {arms, period, query} = filter;
  const filled = shown.filter((source) => category || source.count > 0);
  const count = sum(shown.map((source) => source.count));
  return (
    <>
      {!query && <Slot name="clause" about={id} />}
      {(!query || category) && filled.length > 0 && (
        <Categories shown={filled} category={category} onCategory={onCategory} />
      )}
      {!query && <PausesBoard id={id} period={period} />}
      <PeriodHeading
        title={t(query ? 'inspection.matching' : 'common.records', {count})}
        period={period}
        onPeriod={onPeriod}
      />
      {Boolean(period.from) && count > 0 && arms.some((arm) => staysInForce(typeOf(arm.type))) && (
        <Banner
          message={period.to < today ? t('inspection.asItStood', {day: formatDay(period.to)}) : t('inspection.inForce')}
        />
      )}
    </>
  );
}
