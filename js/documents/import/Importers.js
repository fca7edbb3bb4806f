import {answerOf, problem} from '../../import/reader/ValueCells';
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

function documentInput({state, ...input}) {
  const isDescribedAsInForce = state === 'published' || Boolean(input.publishedOn || (input.version && !state));
  return {approvedOutside: state !== 'draft' && isDescribedAsInForce, ...input};
}

export const documentImporters = [
  {
    for: 'document',
    columns: {
      state: {label: 'State', headings: ['Status', 'Document status'], cell: {read: readState, show: () => ''}},
    },
    inputOf: documentInput,
    remove: takeBack,
  },
];
