import {t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';
import {byName, groupBy, onceEach} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {readReadingLists} from './reading/ReadingLists';
import {unreadAmong} from './reading/Unread';
import {highestFirst, isOpen, OPEN_STATES, standingVersion} from './Versions';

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
  unread: ({unread}) => unread,
  clauses: ({document, clauseText}) => document.values.clauseRefs?.map(clauseText).join(', '),
  owner: ofDocument('owner'),
  section: ofDocument('section'),
  paperCopies: ofDocument('paperCopies'),
};

/** All versions but those that the one in force has superseded, which pile up with the years. */
async function versionsToList({records}) {
  const find = (of, filter) => records.find({of, withoutLinks: true, ...filter});
  const withdrawn = (await find('document', {state: 'obsolete'})).map(({id}) => id);
  return records.link([
    ...(await find('document_version', {state: [...OPEN_STATES, 'published']})),
    ...(await find('document_version', {state: 'obsolete', linkedTo: withdrawn})),
  ]);
}

/** The controlled-document list: a row of headings, then a row for each document in the order of their codes. */
export async function documentListRows(scope) {
  const all = (await versionsToList(scope)).sort(highestFirst);
  const listOf = await readReadingLists(scope);
  const inForce = all
    .filter(({values}) => values.state === 'published')
    .map(({id, links}) => ({id, list: listOf(links.document)}));
  const namesOf = onceEach((operators) => operators.map(({name}) => name).join(', '));
  const unread = new Map((await unreadAmong(scope, inForce)).map(({id, operators}) => [id, namesOf(operators())]));
  const clauseText = onceEach((id) => t('common.section', {id}));
  const rows = [...groupBy(all, ({values}) => values.document).values()].map((versions) => {
    const standing = standingVersion(versions);
    const revision = versions.find((version) => version !== standing && isOpen(version));
    const entry = {document: standing.links.document, standing, revision, unread: unread.get(standing.id), clauseText};
    return Object.values(COLUMNS).map((cellOf) => cellOf(entry));
  });
  return [
    Object.keys(COLUMNS).map((key) => t(`documents.list.columns.${key}`)),
    ...rows.sort(([one], [other]) => byName(one, other)),
  ];
}
