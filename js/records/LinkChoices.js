import {isPickedBySection, readSections} from '../sections/Sections';
import {byName} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {typeOf, typesOf} from './definitions/Definitions';
import {nameOf, textOf} from './definitions/Describe';

export const CHOICES_AT_A_TIME = 60;
const READ_AT_A_TIME = 1000;

function isCalled(record, query) {
  const {name, toldApartBy = []} = typeOf(record.type);
  const names = [nameOf(record), ...[...name, ...toldApartBy].map((key) => record.values[key])];
  return names.some((one) => typeof one === 'string' && sameNameKey(one) === sameNameKey(query));
}

function exactFirst(records, query) {
  const exact = new Set(records.filter((record) => isCalled(record, query)));
  return [...exact, ...records.filter((record) => !exact.has(record))];
}

// Records about one subject, as the lots of one control are, stay newest first.
const sortingNameOf = (record) =>
  joinParts(...(typeOf(record.type).subject ?? []).map((key) => textOf(record, key))) || nameOf(record);

const inNameOrder = (records) =>
  records
    .map((record) => ({record, name: sortingNameOf(record)}))
    .sort((one, other) => byName(one.name, other.name))
    .map(({record}) => record);

/**
 * The first `most` records that a link can name. A register runs by name, a log from its newest entry, and a search from
 * its exact matches. Retired and finished things, and those of other sections, are left out until they are searched for.
 */
export async function linkChoices(scope, field, input, query, most = CHOICES_AT_A_TIME) {
  const {records} = scope;
  const types = typesOf(field.to);
  const isSearch = Boolean(query?.trim());
  const isRegister = types.every((type) => type.register);
  const filter = {of: field.to, query, linkedTo: input[field.within] || undefined, inUse: !isSearch};
  const {mine, shows} = !isSearch && isPickedBySection(field) ? await readSections(scope) : {};

  const found = [];
  let page = {};
  do {
    page = await records.page({...filter, limit: isRegister ? READ_AT_A_TIME : most, withoutLinks: true}, page.next);
    found.push(...(await records.link(page.records)).filter((record) => !mine || shows(record, mine)));
  } while (page.next && (isRegister || found.length < most));

  const browsed = isRegister && !isSearch ? inNameOrder(found) : found;
  const choices = (isSearch ? exactFirst(found, query) : browsed).slice(0, most);
  if (!types.every((type) => type.states.some((state) => state.live))) {
    return choices;
  }
  const live = new Map((await records.getMany(choices.map(({id}) => id))).map((record) => [record.id, record]));
  return choices.flatMap(({id}) => live.get(id) ?? []);
}
