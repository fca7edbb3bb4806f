import {ownersOfFiles} from '../../records/attachments/AttachmentQueries';
import {MAX_ATTACHMENT_BYTES} from '../../records/attachments/Attachments';
import {groupBy} from '../../utilities/Lists';
import {fold} from '../../utilities/Text';
import {readFileName, stemOf} from '../FileNames';

/** The form in which codes are compared: `MIC_SOP_007` is `mic-sop-7`. */
const keyOf = (text = '') =>
  (fold(text).match(/\d+|[a-z\u0370-\u1fff\u2070-\ufffc]+/g) ?? [])
    .map((part) => part.replace(/^0+(?=\d)/, ''))
    .join(' ');

const versionKeyOf = (version) => keyOf(version).replace(/( 0)+$/, '');

/** The documents whose code starts a file's name, taking the longest code; or else those whose title is all of it. */
function documentsNamedBy(name, byCode, byTitle) {
  const stem = `${stemOf(name)} `;
  const {code, title} = readFileName(name);
  const starts = [...stem.matchAll(/[\s_(-]/g)].map(({index}) => keyOf(stem.slice(0, index)));
  const start = starts.findLast((key) => key.length >= keyOf(code).length && byCode.has(key));
  return byCode.get(start) ?? (!code && title ? byTitle.get(keyOf(title)) : undefined) ?? [];
}

/** Why a file cannot go with the documents that it names. A file is never added to what has been signed here. */
function refusalOf(file, [document, twin], filed, operatorId) {
  const {code, title, version} = readFileName(file.name);
  const reasons = {tooLarge: file.size > MAX_ATTACHMENT_BYTES, ambiguous: twin};
  if (document) {
    const {state, approvedOutside, version: listed} = document.values;
    Object.assign(reasons, {
      hasFile: filed.has(document.id),
      signed: !(state === 'published' ? approvedOutside : state === 'draft' && document.operatorId === operatorId),
      otherVersion: state === 'published' && version && versionKeyOf(version) !== versionKeyOf(listed),
    });
  } else {
    Object.assign(reasons, {noCode: !code, noTitle: !title});
  }
  return Object.keys(reasons).find((reason) => reasons[reason]);
}

const TYPE_WORDS = {
  form: /\b(f|fm|frm|form)\b/,
  SOP: /\b(sop|wi)\b/,
  manual: /\bqm\b/,
  procedure: /\b(qp|proc)\b/,
  external: /\bext\b/,
};

function newDocumentOf(files) {
  const named = readFileName(files[0].name);
  const docType = Object.keys(TYPE_WORDS).find((type) => TYPE_WORDS[type].test(keyOf(named.code)));
  return {...named, docType, attachments: files};
}

/**
 * Where picked files would go, with nothing written. `matched` are `{document, files}`, and `unlisted` the inputs of
 * documents that only their files tell of. `leftOver` are `{file, reason, document}`, and `bare` the documents that
 * would still have no file.
 */
export async function matchFiles(scope, files) {
  const documents = await scope.records.find({of: 'document', withoutLinks: true, oldestFirst: true});
  const filed = await ownersOfFiles(
    scope,
    documents.map(({id}) => id),
  );
  const [byCode, byTitle] = ['code', 'title'].map((key) => groupBy(documents, ({values}) => keyOf(values[key])));
  const all = files.map((file) => {
    const named = documentsNamedBy(file.name, byCode, byTitle);
    return {file, document: named[0], reason: refusalOf(file, named, filed, scope.operatorId)};
  });

  const unlisted = [
    ...groupBy(
      all.filter(({reason, document}) => !reason && !document),
      ({file}) => keyOf(readFileName(file.name).code),
    ).values(),
  ];
  for (const alike of unlisted.filter((some) => groupBy(some, ({file}) => readFileName(file.name).version).size > 1)) {
    alike.forEach((one) => (one.reason = 'severalVersions'));
  }
  const matched = groupBy(
    all.filter(({reason, document}) => !reason && document),
    ({document}) => document,
  );
  const filesOf = (some) => some.map(({file}) => file);
  return {
    matched: [...matched].map(([document, some]) => ({document, files: filesOf(some)})),
    unlisted: unlisted
      .filter(([{reason}]) => !reason)
      .map(filesOf)
      .map(newDocumentOf),
    leftOver: all.filter(({reason}) => reason),
    bare: documents.filter((one) => !filed.has(one.id) && !matched.has(one) && one.values.state !== 'obsolete'),
  };
}
