import {isPickedBySection, readSections} from '../sections/Sections';
import {byName} from '../utilities/Lists';
import {joinParts, sameNameKey} from '../utilities/Text';
import {typeOf, typesOf} from './definitions/Definitions';
import {nameOf, textOf} from './definitions/Describe';
import {selectLeads} from './reading/RecordQueries';

export const CHOICES_AT_A_TIME = 30;
const READ_AT_A_TIME = 1000;
const BATCH_GROWTH = 4;
const AFTER_LEAD = ' · ';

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

/** The `seqs` of a register in growing batches, each of whose names all come before those of the next. */
function batchesOf(leads, size) {
  const isOrdered = leads.every(({lead}) => lead);
  const inOrder = leads
    .map(({lead, seqs}) => ({start: `${lead}${AFTER_LEAD}`, seqs}))
    .sort((one, other) => byName(one.start, other.start));
  const batches = [[]];
  for (const {seqs} of inOrder) {
    if (isOrdered && batches.at(-1).length >= size * BATCH_GROWTH ** (batches.length - 1)) {
      batches.push([]);
    }
    batches.at(-1).push(...seqs.split(','));
  }
  return batches;
}

/** Only as much of a register is read as is needed. */
async function browseRegister(scope, filter, most, offered) {
  const found = [];
  for (const batch of batchesOf(await selectLeads(scope, {...filter, withMasters: true}), most)) {
    if (found.length < most) {
      found.push(...inNameOrder(await offered(await scope.records.find({...filter, seqs: `[${batch}]`}))));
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
export async function findChoices(scope, field, input, query, most) {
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
  return (isSearch ? exactFirst(found, query) : found).slice(0, most);
}

/** Those choices as a picker shows them, with today's standing. */
export async function linkChoices(scope, field, input, query, most = CHOICES_AT_A_TIME) {
  const choices = await findChoices(scope, field, input, query, most);
  const hasStanding = typesOf(field.to).every((type) => type.states.some((state) => state.live));
  return hasStanding ? scope.records.fillIn(choices) : choices;
}
