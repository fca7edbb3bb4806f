import {highestFirst} from './Versions';

/** A document's versions, highest first. */
export const versionsOf = async ({records}, documentId) =>
  (await records.find({of: 'document_version', linkedTo: documentId})).sort(highestFirst);
