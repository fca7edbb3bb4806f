import {documentsWithoutReaders, unreadVersions} from '../../documents/reading/Unread';
import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {shorten} from '../../utilities/Text';

const LONGEST_LIST = 120;

export const unreadDocuments = async (scope) => [
  ...(await unreadVersions(scope)).map(({version, operators}) => ({
    clause: '8.3.2',
    title: t('gaps.unread', {name: nameOf(version.links.document)}),
    detail: shorten(operators.map((operator) => operator.name).join(', '), LONGEST_LIST),
    record: version.links.document,
  })),
  ...(await documentsWithoutReaders(scope)).map((record) => ({
    clause: '8.3.2',
    title: t('gaps.noReaders', {name: nameOf(record)}),
    detail: t('gaps.noReadersDetail'),
    record,
  })),
];
