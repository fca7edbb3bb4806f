import {ANSWER, AUDIT} from '../../audits/Questions';
import {attachmentFolder} from '../../records/attachments/AttachmentQueries';
import {typeOf} from '../../records/definitions/Definitions';
import {clauseIds, isUnderClause} from '../../records/evidence/Clauses';
import {wantedByType} from '../../records/evidence/Evidence';
import {selectEvidenceGroups} from '../../records/evidence/EvidenceGroups';
import {readExclusions} from '../../records/evidence/Exclusions';
import {editionsDuring, editionsOf, staysInForce} from '../../records/evidence/InForceDuring';
import {LIST} from '../../store/Sql';
import {distinct, groupBy, sum} from '../../utilities/Lists';

/** The attachments of every live record of these types: `{ownerId, type, filingKey, day, name, size, path}`. */
const selectFilesOfTypes = async (scope, types) =>
  scope.sql(
    `SELECT owner_id AS ownerId, type, filing_key AS filingKey, day, file_name AS name, size_bytes AS size, ? || '/' || local_path AS path
    FROM attachment CROSS JOIN record ON record.id = owner_id
    WHERE removed_at IS NULL AND deleted_at IS NULL AND type IN ${LIST} ORDER BY attachment.rowid`,
    [await attachmentFolder(scope), JSON.stringify(types)],
  );

const VERSION = 'document_version';

// Once compressed.
const BYTES_PER_ROW = 40;
const BYTES_PER_SECTION = 3000;

async function planSection(scope, arm, period) {
  const type = typeOf(arm.type);
  const filter = {arms: [arm], period, inForce: true, withoutDrafts: true};
  if (staysInForce(type)) {
    const ids = new Set((await scope.records.find({...filter, withoutLinks: true})).map(({id}) => id));
    return {type, count: ids.size, filter, ids};
  }
  return {type, count: await scope.records.count(filter), filter};
}

/** `[{id, exclusion, sections}]`. A section is one type's records under a clause; clauses with the same records share it. */
async function planClauses(scope, chosen, period) {
  const groups = await selectEvidenceGroups(scope, period);
  const exclusionOf = await readExclusions(scope, period);
  const planned = {};
  const clauses = [];
  for (const id of clauseIds.filter((clause) => chosen.some((ancestor) => isUnderClause(clause, ancestor)))) {
    const sections = [];
    for (const {arm} of wantedByType(groups, [id])) {
      sections.push((planned[JSON.stringify(arm)] ??= await planSection(scope, arm, period)));
    }
    clauses.push({id, exclusion: exclusionOf(id), sections: sections.filter((section) => section.count > 0)});
  }
  return clauses;
}

/** Gives each section of documents as their `partsOf` the versions that stood under its clause in the period. Returns them all. */
async function planVersions(scope, sections) {
  const stood = await Promise.all(
    sections.map(
      async ({
        filter: {
          arms: [arm],
          period: own,
        },
      }) => editionsDuring(await editionsOf(scope, arm.type), arm, own),
    ),
  );
  const ids = distinct(stood.flatMap((editions = []) => editions.map(({id}) => id)));
  const versions = new Map((await scope.records.getMany(ids)).map((version) => [version.id, version]));
  stood.forEach((editions = [], index) => {
    const own = editions.map(({id}) => versions.get(id));
    sections[index].partsOf = groupBy(own, (version) => version.values.document);
  });
  return [...versions.values()];
}

/** An internal audit is followed by its answers. Returns them all. */
async function planAnswers({records}, sections) {
  const section = sections.find(({type}) => type.id === AUDIT);
  if (!section) {
    return [];
  }
  const audits = await records.find({...section.filter, withoutLinks: true});
  const answers = await records.find({of: ANSWER, subject: audits.map(({id}) => id), oldestFirst: true});
  section.partsOf = groupBy(answers, ({subject}) => subject);
  return answers;
}

// A document's own files are today's. Its versions hold those of the period.
function holdsOwner({ids, partsOf, filter: {arms, period}}, {ownerId, type, filingKey, day}) {
  const isInArm = arms[0].type === type && (arms[0].filingKeys?.includes(filingKey) ?? true);
  return (
    isInArm &&
    partsOf.get(ownerId)?.[0].type !== VERSION &&
    (ids?.has(ownerId) ?? !(day < period.from || day > period.to))
  );
}

async function planFiles(scope, sections, parts) {
  const types = distinct(sections.filter(({type}) => !type.private).map(({type}) => type.id));
  const partIds = new Set(parts.map(({id}) => id));
  return (await selectFilesOfTypes(scope, [VERSION, ANSWER, ...types])).filter(
    (file) => partIds.has(file.ownerId) || sections.some((section) => holdsOwner(section, file)),
  );
}

// A record that is evidence for several clauses can be in several sections.
async function countDistinct(scope, sections) {
  let count = 0;
  for (const [type, own] of groupBy(sections, (section) => section.type.id)) {
    const lists = own.map(({filter}) => filter.arms[0].filingKeys);
    const arms = [{type, filingKeys: lists.every(Boolean) ? distinct(lists.flat()) : undefined}];
    if (own[0].ids) {
      count += new Set(own.flatMap(({ids}) => [...ids])).size;
    } else {
      count += own.length === 1 ? own[0].count : await scope.records.count({...own[0].filter, arms});
    }
  }
  return count;
}

/** What a pack for some clauses and a period would hold, found without reading the logs themselves. */
export async function planPack(scope, {clauses: chosen, period}) {
  const clauses = await planClauses(scope, chosen, period);
  const sections = distinct(clauses.flatMap((clause) => clause.sections));
  const versions = await planVersions(scope, sections);
  const files = await planFiles(scope, sections, [...versions, ...(await planAnswers(scope, sections))]);
  const sizes = [...new Map(files.map((file) => [file.path, file.size])).values()];
  const rowCount = sum(sections.map((section) => section.count));
  return {
    chosen,
    period,
    clauses,
    sections,
    filesOf: groupBy(files, (file) => file.ownerId),
    recordCount: await countDistinct(scope, sections),
    rowCount,
    fileCount: sizes.length,
    fileBytes: sum(sizes),
    bytes: sum(sizes) + rowCount * BYTES_PER_ROW + sections.length * BYTES_PER_SECTION,
  };
}
