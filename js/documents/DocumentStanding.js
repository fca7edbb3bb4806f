import {sopHolderOf} from '../groups/Groups';
import {t} from '../locale/Locale';
import {nameOf} from '../records/definitions/Describe';
import {linkedRecords} from '../records/reading/LinkQueries';
import {LIST} from '../store/Sql';
import {latest} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {OPEN_STATES, wasInForceOn} from './Versions';

/** Gives `(document) => {document, versions}`, which is what the rule needs to know for any day. */
export async function readDocuments(scope, ids) {
  const versionsOf = await linkedRecords(scope, ['document_version'], distinct(ids), 'document');
  return (document) => ({document, versions: versionsOf.get(document.id) ?? []});
}

/** The version in force at the end of a day. */
export const versionOn = ({versions}, day) =>
  versions.find((version) => wasInForceOn(version, day) && version.values.obsoletedOn !== day);

export function documentProblems(history, day) {
  if (versionOn(history, day)) {
    return [];
  }
  const {document, versions} = history;
  const since = latest(...versions.map(({values}) => values.obsoletedOn <= day && values.obsoletedOn));
  return [{reason: since ? 'obsolete' : 'unpublished', name: document.values.code, since, record: document}];
}

/** The problems of the SOP that a test or a device names, each with the way to mend it. */
export const sopProblems = (user, history, day) =>
  documentProblems(history, day).map((problem) => ({
    ...problem,
    remedy: problem.reason === 'obsolete' ? {edit: user} : {open: history.document},
  }));

/** A document is in use while it is the SOP of a test on the menu, a group, or a device that is not retired. */
async function unfitInUse(scope) {
  const rows = await scope.sql(
    `SELECT user.id FROM record AS document INDEXED BY record_by_state
      CROSS JOIN link ON target_id = document.id AND link.type IN ('test_menu', 'equipment', 'device_group')
      CROSS JOIN record AS user ON user.seq = link.seq AND user.in_use = 1 AND user.data ->> 'sop' = document.id
      WHERE document.type = 'document' AND document.deleted_at IS NULL AND document.state IS NOT NULL AND document.state IN ${LIST}`,
    [JSON.stringify([...OPEN_STATES, 'obsolete'])],
  );
  if (rows.length === 0) {
    return [];
  }
  const users = await scope.records.link(
    await scope.records.getMany(
      rows.map(({id}) => id),
      {withoutLinks: true},
    ),
  );
  const historyOf = await readDocuments(
    scope,
    users.map(({values}) => values.sop),
  );
  return users
    .filter((user) => user.type !== 'equipment' || sopHolderOf(user) === user)
    .map((user) => ({
      thing: user,
      about: t('standing.sopOf', {name: nameOf(user)}),
      problems: sopProblems(user, historyOf(user.links.sop), scope.today),
    }));
}

export const documentStandingRules = {
  for: 'document',
  unfitInUse,
  standing: async (scope, document, day) =>
    documentProblems((await readDocuments(scope, [document.id]))(document), day),
};
