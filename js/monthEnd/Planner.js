import {formatMonth} from '../locale/Formats';
import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {addMonths, startOfMonth} from '../utilities/Dates';
import {ascending, distinct, groupBy} from '../utilities/Lists';
import {SHEET} from './Kinds';
import {readUnpaused, WHOLE_LAB} from './Owed';
import {selectUnsigned} from './Unsigned';

const task = {
  title: () => t('monthEnd.title'),
  names: ({part, record}) => [formatMonth(part), record.type === 'section' && nameOf(record)],
  entry: ([{part, record}]) => ({
    route: 'MonthEnd',
    params: {month: part, sectionId: record.type === 'section' ? record.id : undefined},
  }),
};

/** A section's month end falls due when the month is over. Of several unsigned months in a row, the first is listed. */
export const monthEndPlanner = {
  taskOf: () => task,
  cycles: [SHEET],
  tracksOf: {},
  everyTrack: async () => [WHOLE_LAB],

  async plan(scope, tracks, counted) {
    const unsigned = (await selectUnsigned(scope)).sort((one, other) => ascending(one.track, other.track));
    if (unsigned.length === 0) {
      return [];
    }
    const firstUnpaused = await readUnpaused(scope, counted);
    // The month that is under way stands for those to come, so a pause puts it off.
    const due = unsigned.flatMap((row) => {
      const month = firstUnpaused(row.month, row.sourceId);
      return month === row.month || (month && row.month === startOfMonth(scope.today)) ? {...row, month} : [];
    });
    // What has no section is on every section's list, so it needs a card only in a month that has no other.
    const listed = new Set(due.filter(({sourceId}) => sourceId !== WHOLE_LAB).map(({month}) => month));
    const cards = [...groupBy(due, ({sourceId}) => sourceId)].flatMap(([sourceId, own]) => {
      const byMonth = groupBy(
        own.filter(({month}) => sourceId !== WHOLE_LAB || !listed.has(month)),
        ({month}) => month,
      );
      return [...byMonth]
        .filter(([month]) => !byMonth.has(addMonths(month, -1)))
        .map(([month, [{recordId}]]) => ({sourceId, month, recordId: sourceId === WHOLE_LAB ? recordId : sourceId}));
    });
    const records = await scope.records.getMany(distinct(cards.map(({recordId}) => recordId)), {
      withoutLinks: true,
      deleted: true,
    });
    return cards.map(({sourceId, month, recordId}) => ({
      track: WHOLE_LAB,
      sourceType: 'month_end',
      sourceId,
      part: month,
      type: SHEET,
      record: records.find(({id}) => id === recordId),
      dueDate: addMonths(month, 1),
    }));
  },
};
