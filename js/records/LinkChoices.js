import {isPickedBySection, readSections} from '../sections/Sections';
import {byName, groupBy} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {typeOf, typesOf} from './definitions/Definitions';
import {nameOf, textOf} from './definitions/Describe';

export const CHOICES_AT_A_TIME = 60;
const READ_AT_A_TIME = 1000;
const BATCH_GROWTH = 4;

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

/** How a record's sorting name starts, where that needs none of its links. */
function leadOf({type, values}) {
  const {subject, name, fieldsByKey} = typeOf(type);
  const key = subject?.[0] ?? name[0];
  return fieldsByKey[key]?.type === 'text' && values[key] ? joinParts(values[key], ' ') : '';
}

/** A register in growing batches, each of whose names all come before those of the next. */
function batchesOf(records, size) {
  const byLead = groupBy(records, leadOf);
  if (byLead.has('')) {
    return [records];
  }
  const batches = [[]];
  for (const lead of [...byLead.keys()].sort(byName)) {
    if (batches.at(-1).length >= size * BATCH_GROWTH ** (batches.length - 1)) {
      batches.push([]);
    }
    batches.at(-1).push(...byLead.get(lead));
  }
  return batches;
}

/** Linking costs far more than reading, so only as much of a register is linked as is needed. */
async function browseRegister({records}, filter, most, offered) {
  const found = [];
  for (const batch of batchesOf(await records.find(filter), most)) {
    if (found.length < most) {
      found.push(...inNameOrder(await offered(batch)));
    }
  }
  return found;
}

async function readPages({records}, filter, most, offered) {
  const found = [];
  let page = {};
  do {
    page = await records.page({...filter, limit: Math.min(most, READ_AT_A_TIME)}, page.next);
    found.push(...(await offered(page.records)));
  } while (page.next && found.length < most);
  return found;
}

/**
 * The first `most` records that a link can name. A register runs by name, a log from its newest entry, and a search from
 * its exact matches. Retired and finished things, and those of other sections, are left out until they are searched for.
 */
export async function linkChoices(scope, field, input, query, most = CHOICES_AT_A_TIME) {
  const {records} = scope;
  const types = typesOf(field.to);
  const isSearch = Boolean(query?.trim());
  const isRegister = types.every((type) => type.register);
  const filter = {
    of: field.to,
    query,
    linkedTo: input[field.within] || undefined,
    inUse: !isSearch,
    withoutLinks: true,
  };
  const {mine, shows} = !isSearch && isPickedBySection(field) ? await readSections(scope) : {};
  const offered = async (some) => (await records.link(some)).filter((record) => !mine || shows(record, mine));

  const found =
    isRegister && !isSearch
      ? await browseRegister(scope, filter, most, offered)
      : await readPages(scope, filter, isRegister ? Infinity : most, offered);
  const choices = (isSearch ? exactFirst(found, query) : found).slice(0, most);
  if (!types.every((type) => type.states.some((state) => state.live))) {
    return choices;
  }
  const live = new Map((await records.getMany(choices.map(({id}) => id))).map((record) => [record.id, record]));
  return choices.flatMap(({id}) => live.get(id) ?? []);
}
