import {ownersOfFiles, selectAttachments} from '../records/attachments/AttachmentQueries';
import {storeAttachments} from '../records/attachments/Attachments';
import {readEdits, writeAudit} from '../records/history/AuditQueries';
import {RuleError} from '../utilities/Errors';
import {distinct} from '../utilities/Lists';
import {versionsOf} from './DocumentQueries';
import {requireAllowed} from './Lifecycle';
import {
  consequencesOf,
  contentOf,
  newVersionOf,
  numberAfter,
  readVersion,
  referenceOf,
  standingOf,
  standingVersion,
} from './Versions';

// A first draft is written on the document's own form, and its version follows. A revision is written on its version,
// and the document follows once that is published.

export async function setFiles(scope, {id, type}, files) {
  const diff = await storeAttachments(scope, id, files);
  if (diff) {
    await writeAudit(scope, {entity: type, entityId: id, action: 'state_change', diff});
  }
}

export async function copyFiles(scope, from, to) {
  const held = await selectAttachments(scope, to.id);
  const wanted = await selectAttachments(scope, from.id);
  const alreadyHeld = (file) => held.find(({path}) => path === file.path) ?? file;
  await setFiles(scope, to, wanted.map(alreadyHeld));
}

async function addFirstVersions(scope, documents) {
  if (documents.length > 0) {
    const filed = await ownersOfFiles(
      scope,
      documents.map(({id}) => id),
    );
    const versionOf = async (document) => ({
      ...newVersionOf(document),
      attachments: filed.has(document.id) ? await selectAttachments(scope, document.id) : [],
    });
    await scope.addMany('document_version', await Promise.all(documents.map(versionOf)));
  }
}

async function followFirstDraft(scope, document) {
  const [version] = await versionsOf(scope, document.id);
  await copyFiles(scope, document, version);
  await scope.amend(version.id, {
    ...contentOf(document),
    note: document.values.note,
    reference: referenceOf(document, version.values.version),
  });
}

async function followStandingVersion(scope, documentId) {
  const version = standingVersion(await versionsOf(scope, documentId));
  await copyFiles(scope, version, version.links.document);
  await scope.amend(documentId, {...contentOf(version), ...standingOf(version), ...consequencesOf(version.values)});
}

const guardFirstDraft = (action, ifPublished) => async (scope, document) => {
  if (document.values.state === 'published') {
    throw new RuleError(ifPublished);
  }
  requireAllowed(action, await versionsOf(scope, document.id), scope.operatorId);
};

const FIRST_DRAFT = {state: 'draft', version: '1', approvedOutside: null, publishedOn: null, lastReviewedOn: null};

export const documentRules = {
  for: 'document',

  derive(scope, {values}, previous) {
    const version = values.version && (readVersion(values.version) ?? values.version);
    const standing = values.approvedOutside && !previous ? {state: 'published', version} : FIRST_DRAFT;
    return {...standing, ...consequencesOf({...values, ...standing})};
  },

  check: (scope, {values}) =>
    values.version && !readVersion(values.version) ? {version: {key: 'documents.refused.notAVersion'}} : {},

  guardEdit: guardFirstDraft('edit', 'documents.refused.state.published'),
  guardRemove: guardFirstDraft('discard', 'documents.refused.obsoleteInstead'),

  async afterWrite(scope, changes) {
    await addFirstVersions(
      scope,
      changes.flatMap(({before, after}) => (before ? [] : after)),
    );
    for (const {before, after} of changes) {
      if (before?.values.state === 'draft' && after?.values.state === 'draft') {
        await followFirstDraft(scope, after);
      }
    }
  },
};

const guardRevision = (action) => async (scope, version) => {
  requireAllowed(action, [version], scope.operatorId);
  if (!version.values.isRevision) {
    throw new RuleError('documents.refused.firstDraft');
  }
};

const documentOf = ({links}) => (links.document?.type === 'document' ? links.document : undefined);

const WRITTEN = ['attachments', 'title', 'docType', 'clauseRefs', 'reviewIntervalMonths', 'changeNote', 'note'];

/** Whoever began a version, and whoever changed it while they were its author. */
async function writersOf(scope, version) {
  const editsOf = await readEdits(scope, [version]);
  const writers = [];
  let {author} = version.values;
  for (const {diff} of editsOf(version)) {
    if (diff.author?.[0]) {
      [author] = diff.author;
    } else if (WRITTEN.some((key) => diff[key])) {
      writers.push(author);
    }
  }
  return {writers: distinct([...writers, author])};
}

export const versionRules = {
  for: 'document_version',

  async derive(scope, record, previous) {
    const document = documentOf(record);
    if (previous || !document) {
      return {};
    }
    const [last] = await versionsOf(scope, document.id);
    const start = last
      ? {version: numberAfter(last), isRevision: true, author: record.operatorId}
      : {...standingOf(document), author: document.values.approvedOutside ? null : document.operatorId};
    return {...start, reference: referenceOf(document, start.version)};
  },

  async check(scope, record, previous) {
    if (previous && previous.values.document !== record.values.document) {
      throw new RuleError('documents.refused.otherDocument');
    }
    if (!previous && record.values.isRevision) {
      requireAllowed('revise', await versionsOf(scope, record.values.document), record.operatorId);
    }
  },

  live: (scope, version) => version.values.state === 'in_review' && writersOf(scope, version),

  signatures: ({values}) => ({
    author: values.submittedAt,
    reviewer: values.approvedAt,
    approver: values.publishedAt,
    returnedBy: values.returnReason,
    obsoletedBy: values.obsoletedAt,
  }),

  guardEdit: guardRevision('edit'),
  guardRemove: guardRevision('discard'),

  async afterWrite(scope, changes) {
    const changed = changes.filter(({before, after}) => before && after);
    for (const documentId of distinct(changed.map(({after}) => after.values.document))) {
      await followStandingVersion(scope, documentId);
    }
  },
};
