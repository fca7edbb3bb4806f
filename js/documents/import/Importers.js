import moment from 'moment';
import {dayCell} from '../../import/reader/DateColumns';
import {answerOf, problem, readYesNo} from '../../import/reader/ValueCells';
import {takeBack} from './Filing';

const STATES = {
  published: /^(published|in (force|use)|current|active|effective|issued|released|valid|live)$/,
  draft: /^(draft|in preparation)$/,
  // In a master list these may describe a document in force, which its date then shows.
  unclear: /^(approved|(in|under|due for) (review|revision)|review (over)?due)$/,
};

function readState(text) {
  const value = Object.keys(STATES).find((state) => STATES[state].test(answerOf(text)));
  return value ? {value} : problem('notInForce');
}

/** A master list usually says when the next review is due, and not how often. The eve of an anniversary counts as it. */
function intervalUntil(nextReview, {publishedOn, lastReviewedOn}) {
  const since = [publishedOn, lastReviewedOn].filter(Boolean).sort().at(-1);
  return since && nextReview && {reviewIntervalMonths: moment(nextReview).add(1, 'day').diff(since, 'months')};
}

function documentInput({state, nextReview, ...input}) {
  const isDescribedAsInForce = state === 'published' || Boolean(input.publishedOn || (input.version && !state));
  return {approvedOutside: state !== 'draft' && isDescribedAsInForce, ...intervalUntil(nextReview, input), ...input};
}

export const documentImporters = [
  {
    for: 'document',
    columns: {
      state: {label: 'State', headings: ['Status', 'Document status'], cell: {read: readState, show: () => ''}},
      nextReview: {
        label: 'Next review',
        headings: ['Review due', 'Next review due'],
        seldom: true,
        cell: dayCell({due: true}),
      },
      withdrawnOn: {
        label: 'Withdrawn on',
        headings: [
          'Date withdrawn',
          'Withdrawal date',
          'Obsolete',
          'Obsolete date',
          'Archived',
          'Date archived',
          'Superseded by',
        ],
        seldom: true,
        cell: {read: (text) => (readYesNo(text).value === false ? {} : problem('notInForce'))},
      },
    },
    inputOf: documentInput,
    remove: takeBack,
  },
];
