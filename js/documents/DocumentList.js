import {t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';
import {byName, groupBy} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {whoHasNotRead} from './reading/Unread';
import {highestFirst, isOpen, standingVersion} from './Versions';

const ofDocument =
  (key) =>
  ({document}) =>
    textOf(document, key);
const signer =
  (key) =>
  ({standing}) =>
    textOf(standing, key);

// Days stay as YYYY-MM-DD, which every spreadsheet reads the same way. The section sign keeps 7.2 from becoming a date.
const COLUMNS = {
  code: ofDocument('code'),
  title: ofDocument('title'),
  type: ofDocument('docType'),
  version: ofDocument('version'),
  state: ofDocument('state'),
  publishedOn: ({document}) => document.values.publishedOn,
  lastReviewedOn: ({document}) => document.values.lastReviewedOn,
  nextReviewDue: ({document}) => document.values.nextReviewDue,
  interval: ({document}) => document.values.reviewIntervalMonths,
  author: signer('author'),
  reviewer: ({standing}) =>
    standing.values.approvedOutside ? t('documents.approvedOutside') : textOf(standing, 'reviewer'),
  approver: signer('approver'),
  obsoletedOn: ({standing}) => standing.values.obsoletedOn,
  revision: ({revision}) =>
    revision && joinParts(t('documents.version', {version: revision.values.version}), textOf(revision, 'state')),
  unread: ({unread}) => unread?.map(({name}) => name).join(', '),
  clauses: ({document}) => document.values.clauseRefs?.map((id) => t('common.section', {id})).join(', '),
  owner: ofDocument('owner'),
  section: ofDocument('section'),
  paperCopies: ofDocument('paperCopies'),
};

/** The controlled-document list: a row of headings, then a row for each document in the order of their codes. */
export async function documentListRows(scope) {
  const all = (await scope.records.find({of: 'document_version'})).sort(highestFirst);
  const unread = await whoHasNotRead(scope);
  const rows = [...groupBy(all, ({values}) => values.document).values()].map((versions) => {
    const standing = standingVersion(versions);
    const revision = versions.find((version) => version !== standing && isOpen(version));
    const entry = {document: standing.links.document, standing, revision, unread: unread.get(standing.id)};
    return Object.values(COLUMNS).map((cellOf) => cellOf(entry));
  });
  return [
    Object.keys(COLUMNS).map((key) => t(`documents.list.columns.${key}`)),
    ...rows.sort(([one], [other]) => byName(one, other)),
  ];
}
