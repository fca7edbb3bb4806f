import {formatDay} from '../../locale/Formats';
import {typeOf} from '../../records/definitions/Definitions';
import {readFields} from '../../records/definitions/FieldReaders';
import {keyOf} from '../../records/definitions/Values';
import {selectOperators} from '../../records/operators/OperatorQueries';
import {holdersOfKeys} from '../../records/reading/RecordQueries';
import {refuseProblems, RuleError} from '../../utilities/Errors';
import {choiceAmong} from './Assigning';

const MOST_AT_ONCE = 10000;
const READ = typeOf('document_read');

const readKey = (values) => keyOf(READ, READ.unique, values);

/** A signature from before a version came into force may have been for an earlier one. */
export function requireSignedInForce({values: {reference, publishedOn}}, paper) {
  if (paper.values.signedOn < publishedOn) {
    throw new RuleError('documents.paper.tooEarly', {reference, day: formatDay(publishedOn)});
  }
}

/**
 * Records that each of some `people` signed on paper for the version in force of each of some `documents`. The rest of
 * the input is that of a `paper_reading`. What was already acknowledged stays as it is. Gives `{paper, count}`.
 */
export async function recordOnPaper(scope, input) {
  const inForce = await scope.records.find({of: 'document_version', state: 'published', withoutLinks: true});
  const documents = inForce.map((version) => ({id: version.values.document}));
  const several = {multiple: true, required: true};
  const {values, problems} = readFields(
    [choiceAmong('documents', documents, several), choiceAmong('people', await selectOperators(scope), several)],
    input,
  );
  refuseProblems(problems);
  const count = values.documents.length * values.people.length;
  if (count > MOST_AT_ONCE) {
    throw new RuleError('documents.paper.tooMany', {count, most: MOST_AT_ONCE});
  }

  const pairs = inForce
    .filter((version) => values.documents.includes(version.values.document))
    .flatMap(({id}) => values.people.map((reader) => ({version: id, reader})));
  const acknowledged = await holdersOfKeys(scope, READ.id, pairs.map(readKey));
  const wanted = pairs.filter((pair) => !acknowledged.has(readKey(pair)));
  if (wanted.length === 0) {
    throw new RuleError('documents.paper.nothingNew');
  }
  const paper = await scope.add('paper_reading', input);
  await scope.addMany(
    READ.id,
    wanted.map((pair) => ({...pair, paper: paper.id})),
  );
  return {paper, count: wanted.length};
}
