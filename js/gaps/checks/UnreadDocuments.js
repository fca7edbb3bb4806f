import {reachesNobody} from '../../documents/reading/ReadingLists';
import {listsInForce, unreadAmong} from '../../documents/reading/Unread';
import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {onceEach} from '../../utilities/Lists';
import {shorten} from '../../utilities/Text';

const LONGEST_LIST = 120;

export async function unreadDocuments(scope) {
  const inForce = await listsInForce(scope);
  const unread = await unreadAmong(scope, inForce);
  const readerless = inForce.filter(({list}) => reachesNobody(list));
  const ids = [...unread, ...readerless].map(({documentId}) => documentId);
  const documents = new Map((await scope.records.getMany(ids, {withoutLinks: true})).map((one) => [one.id, one]));
  const finding = (key, {documentId}, detail) => {
    const record = documents.get(documentId);
    return record ? {clause: '8.3.2', title: t(key, {name: nameOf(record)}), detail, record} : [];
  };
  const namesOf = onceEach((operators) => shorten(operators.map(({name}) => name).join(', '), LONGEST_LIST));
  return [
    ...unread.flatMap((version) => finding('gaps.unread', version, namesOf(version.operators()))),
    ...readerless.flatMap((version) => finding('gaps.noReaders', version, t('gaps.noReadersDetail'))),
  ];
}
