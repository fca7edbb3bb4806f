import {allTypes} from '../records/definitions/Definitions';
import {isBlank} from '../records/definitions/Values';
import {latest} from '../utilities/Dates';

// A deadline is a date that one record carries: `{key, title, expiry, renewed, dateOf(record)}`, with no date once met.

const ofField = ({key, due}) => ({
  key,
  ...due,
  dateOf: ({values}) => ((due.until ?? []).every((closing) => isBlank(values[closing])) ? values[key] : undefined),
});

const ON_THE_DAY = {
  critical_value: {
    key: 'status',
    title: 'Notify critical value',
    dateOf: ({values, day}) => (values.status === 'not_reached' ? day : undefined),
  },
  'iqc.quantitative': {
    key: 'action',
    title: 'Explain rejected QC',
    state: 'rejected',
    dateOf: ({values, day}) => (values.accepted === false && isBlank(values.action) ? day : undefined),
  },
};

/** A Map from each type to its deadlines. */
export const deadlines = new Map(
  allTypes.map(({id, fields}) => [
    id,
    fields
      .filter((field) => field.due)
      .map(ofField)
      .concat(ON_THE_DAY[id] ?? []),
  ]),
);

// A review is done by moving its date on. Any other date that moves has only been put off.
const IS_REVIEWED = {
  reviewDue: (was, date) => date > was,
  nextReviewDue: (was, date, {values}, day) => latest(values.publishedOn, values.lastReviewedOn) === day,
};

/** The latest of a record's edits, which come newest first, that met the deadline. */
export function meetingEdit(deadline, record, edits) {
  let after = record;
  for (const edit of edits) {
    const undone = Object.entries(edit.diff).map(([key, [old]]) => [key, old]);
    const before = {...after, values: {...after.values, ...Object.fromEntries(undone)}};
    const [was, date] = [before, after].map((version) => deadline.dateOf(version) ?? undefined);
    if (was !== date) {
      return was && (!date || IS_REVIEWED[deadline.key]?.(was, date, after, edit.day)) ? edit : undefined;
    }
    after = before;
  }
}
