import {t, translateDefinition} from '../../locale/Locale';
import {categoryOf, typeOf} from '../../records/definitions/Definitions';
import {optionLabel} from '../../records/definitions/Describe';
import {staysInForce} from '../../records/evidence/InForceDuring';
import {armsOf} from '../../records/reading/RecordQueries';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {recordTable} from '../page/RecordTable';
import {printableList} from '../Paging';

// Without these words, a printed selection would pass for the whole log.
function narrowingOf(title, filter, correction) {
  const types = armsOf(filter).map((arm) => typeOf(arm.type));
  const categories = distinct(types.map((type) => categoryOf(type.id)));
  const [only] = [types, categories].find((list) => list.length === 1) ?? [];
  const states = types.flatMap((type) => type.states).filter(({id}) => [filter.state].flat().includes(id));
  const options = types
    .filter((type) => filter.where?.[type.filterBy])
    .map((type) => optionLabel(type.fieldsByKey[type.filterBy], filter.where[type.filterBy]));
  const query = correction ?? filter.query?.trim();
  return distinct([
    only && translateDefinition(only.title),
    ...options,
    ...states.map((state) => t('reports.list.state', {state: translateDefinition(state.label)})),
    query && t('reports.list.search', {query}),
    filter.inForce && filter.period.from && types.some(staysInForce) && t('inspection.inForce'),
  ]).filter((words) => words !== title);
}

export async function listSheet(lab, {title, filter}) {
  const {records, correction} = await printableList(lab, filter);
  return {
    title,
    subtitle: joinParts(t('common.records', {count: records.length}), ...narrowingOf(title, filter, correction)),
    period: filter.period,
    blocks: [{...recordTable(records), empty: t('reports.none')}],
  };
}
