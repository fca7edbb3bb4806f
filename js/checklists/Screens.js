import {allTypes} from '../records/definitions/Definitions';
import {HistoryLink, HistoryScreen} from './HistoryScreen';

const WITH_ITEMS = allTypes.filter(({fieldsByKey}) => fieldsByKey.items?.type === 'table').map(({id}) => id);
const WITH_ANSWERS = allTypes.filter(({fieldsByKey}) => fieldsByKey.answers).map(({id}) => id);

function EntrysHistoryLink({record}) {
  const checklist = Object.values(record.links).find((target) => WITH_ITEMS.includes(target?.type));
  return checklist && <HistoryLink record={checklist} />;
}

export const checklistsScreens = {
  views: {ChecklistHistory: HistoryScreen},
  parts: [
    {slot: 'record.top', for: WITH_ITEMS, Part: HistoryLink},
    {slot: 'record', for: WITH_ANSWERS, Part: EntrysHistoryLink},
  ],
};
