import {typeOf} from '../records/definitions/Definitions';
import {latest} from '../utilities/Dates';
import {consequencesOf, contentOf, highestFirst, standingOf, wasInForceOn} from './Versions';

const EVERY_DOCUMENTS_CLAUSES = typeOf('document').clauseRefs;

function editionOf(version) {
  const {document, publishedOn, state, clauseRefs = []} = version.values;
  return {
    id: version.id,
    ownerId: document,
    clauses: [...EVERY_DOCUMENTS_CLAUSES, ...clauseRefs],
    since: publishedOn,
    stoodDuring: ({from, to}) => !(publishedOn > to) && wasInForceOn(version, latest(from, publishedOn)),
    ownerValues: () => ({
      ...contentOf(version),
      ...standingOf(version),
      ...consequencesOf(version.values),
      ...(state === 'obsolete' && {reviewOverdue: false}),
    }),
  };
}

/** A document is evidence for a period through the versions in force then, under the clauses that each carried. */
export const editionRules = {
  for: 'document',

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
