import {typeOf} from '../records/definitions/Definitions';
import {selectAudit} from '../records/history/AuditQueries';
import {liveTogether} from '../standing/LiveTogether';
import {latest} from '../utilities/Dates';
import {consequencesOf, contentOf, highestFirst, standingOf, wasInForceOn} from './Versions';

const EVERY_DOCUMENTS_CLAUSES = typeOf('document').clauseRefs;

function editionOf(version) {
  const {document, publishedOn, clauseRefs = []} = version.values;
  return {
    id: version.id,
    ownerId: document,
    clauses: [...EVERY_DOCUMENTS_CLAUSES, ...clauseRefs],
    since: publishedOn,
    stoodDuring: ({from, to}) => !(publishedOn > to) && wasInForceOn(version, latest(from, publishedOn)),
    ownerValues(pastDay) {
      const then = {
        values: {...version.values, ...(pastDay && wasInForceOn(version, pastDay) && {state: 'published'})},
      };
      return {...contentOf(then), ...standingOf(then), ...consequencesOf(then.values)};
    },
  };
}

/** A review that was signed after the day mends nothing before it. The date that it replaced is in the audit log. */
async function reviewsOn(scope, documents, day) {
  const entityId = documents
    .filter(({editionId, values}) => editionId && values.lastReviewedOn > day)
    .map(({editionId}) => editionId);
  const rows = entityId.length > 0 ? await selectAudit(scope, {entityId}) : [];
  const replaced = new Map(
    rows
      .filter(({diff}) => diff?.lastReviewedOn?.[1] > day && !(diff.lastReviewedOn[0] > day))
      .map((row) => [row.entityId, {lastReviewedOn: row.diff.lastReviewedOn[0]}]),
  );
  return documents.map(({editionId, values}) => {
    const review = replaced.get(editionId);
    const {nextReviewDue} = review ? consequencesOf({...values, ...review}) : values;
    return {...(review && {...review, nextReviewDue}), reviewOverdue: nextReviewDue < day};
  });
}

/** A document is evidence for a period through the versions in force then, under the clauses that each carried. */
export const editionRules = {
  for: 'document',
  live: liveTogether(reviewsOn),

  async editions({records}, clauses) {
    const isEvery = !clauses || EVERY_DOCUMENTS_CLAUSES.some((clause) => clauses.includes(clause));
    const versions = await records.find({
      of: 'document_version',
      listsAnyOf: isEvery ? {} : {clauseRefs: clauses},
      withoutLinks: true,
    });
    return versions
      .filter(({values}) => values.publishedOn)
      .sort(highestFirst)
      .map(editionOf);
  },
};
