import {t} from '../locale/Locale';
import {everyKeyOf} from '../records/writing/Corrections';
import {latest} from '../utilities/Dates';
import {shareCsv} from '../utilities/Sharing';
import {documentDetail, versionHistory} from './DocumentDetail';
import {documentListRows} from './DocumentList';
import {documentRules, versionRules} from './DocumentRules';
import {documentStandingRules} from './DocumentStanding';
import {editionRules} from './Editions';
import {matchFiles} from './import/FileMatches';
import {addFiles} from './import/Filing';
import {documentImporters} from './import/Importers';
import {assign} from './reading/Assigning';
import {recordOnPaper} from './reading/OnPaper';
import {unreadPage} from './reading/Unread';
import {paperRules, readRules, reviewRules} from './SignatureRules';
import {sign, SIGNED_ACTIONS} from './Signing';

/** `lab.documents`. Each signed action is `action(documentId, {operatorId, reason})`. */
function createDocuments(lab) {
  const signing =
    (action) =>
    (documentId, {operatorId, reason} = {}) =>
      lab.write((scope) => sign(scope, action, documentId, reason), {operatorId});
  return {
    ...Object.fromEntries(SIGNED_ACTIONS.map((action) => [action, signing(action)])),
    matchFiles: (files) => lab.read((scope) => matchFiles(scope, files)),
    addFiles: (files, choices) => lab.write((scope) => addFiles(scope, files, choices)),
    detail: (id) => lab.read((scope) => documentDetail(scope, id)),
    history: (version) => lab.read((scope) => versionHistory(scope, version)),
    unread: (operatorId) => lab.read(async (scope) => (await unreadPage(scope, operatorId, 0, Infinity)).items),
    assign: (input) => lab.write((scope) => assign(scope, input)),
    recordOnPaper: (input) => lab.write((scope) => recordOnPaper(scope, input)),

    /** Sends the controlled-document list through the share sheet. Resolves to false when the user cancels. */
    shareList: async () =>
      shareCsv(
        lab.device,
        t('documents.list.fileName', {day: lab.store.getState().today}),
        await lab.read(documentListRows),
      ),
  };
}

// Only a draft can be edited, and writing a draft corrects nothing.
const draftRules = {for: ['document', 'document_version'], stepKeys: everyKeyOf};

export const documentsFeature = {
  rules: [
    documentStandingRules,
    documentRules,
    versionRules,
    editionRules,
    draftRules,
    paperRules,
    readRules,
    reviewRules,
  ],
  importers: documentImporters,
  deadlines: [
    {
      for: 'document',
      key: 'nextReviewDue',
      sourceType: 'document_review',
      clearedBy: 'open',
      isReviewed: (was, date, {values}, day) => latest(values.publishedOn, values.lastReviewedOn) === day,
    },
  ],
  services: {documents: createDocuments},
};
