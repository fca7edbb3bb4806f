import {typeOf, typesOf} from '../records/definitions/Definitions';
import {valuesOn} from '../records/history/EffectiveDated';
import {readOnce} from '../records/reading/ReadOnce';
import {byName, distinct} from '../utilities/Lists';

async function sectionIdsByPerson({sql}) {
  const rows = await sql(
    `SELECT subject, data ->> 'section' AS section FROM record INDEXED BY record_by_time
    WHERE type = 'personnel.profile' AND deleted_at IS NULL ORDER BY occurred_at, seq`,
  );
  return new Map(rows.map(({subject, section}) => [subject, section]));
}

/**
 * The one rule for what belongs where. It takes two statements, and then answers for any number of linked records:
 *   all                       the sections in use, as `{id, name}`, by name
 *   mine                      the id of the current operator's section. Undefined means all, as it is for an inspector
 *   of(record), ofPerson(id)  the id of its section, if it has one
 *   on(record, day)           the same, by where its device, limit or test belonged on that day
 *   shows(record, id), showsPerson(operatorId, id), showsIn(ownSectionId, id)
 *                             whether it shows in that section. What has no section shows in all
 */
export const readSections = readOnce(async (scope) => {
  const all = (await scope.records.find({of: 'section', inUse: true, withoutLinks: true}))
    .map(({id, values}) => ({id, name: values.name}))
    .sort((one, other) => byName(one.name, other.name));
  const ids = new Set(all.map(({id}) => id));
  const inUse = (id) => (ids.has(id) ? id : undefined);
  const byPerson = ids.size > 0 ? await sectionIdsByPerson(scope) : new Map();
  const ofPerson = (id) => inUse(byPerson.get(id));

  // A section is in itself. A type that has the field says so, or leaves it to its device group. Any other follows its
  // links in their order, and then its person.
  function on(record, day, followed = []) {
    if (!record || ids.size === 0 || followed.includes(record.id)) {
      return undefined;
    }
    const {fieldsByKey, linkFields} = typeOf(record.type);
    const isFollowed = ({key, type}) => (fieldsByKey.section ? key === 'group' : type === 'link');
    const targets = linkFields.filter(isFollowed).flatMap(({key}) => record.links[key] ?? []);
    return (
      inUse(record.id) ??
      inUse((day ? valuesOn(record, day) : record.values).section) ??
      targets.reduce((found, target) => found ?? on(target, day, [...followed, record.id]), undefined) ??
      ofPerson(record.values.person)
    );
  }

  const of = (record) => on(record);

  // An empty choice is "all sections". With none made, or one that has since ended, it is the operator's own.
  const {chosenSectionId: chosen, holderId} = scope;
  const mine = all.length < 2 || scope.readOnly || chosen === '' ? undefined : (inUse(chosen) ?? ofPerson(holderId));
  const showsIn = (own, sectionId) => !sectionId || (own ?? sectionId) === sectionId;
  const showing = (sectionOf) => (thing, sectionId) => showsIn(sectionId && sectionOf(thing), sectionId);
  return {all, mine, of, on, ofPerson, showsIn, shows: showing(of), showsPerson: showing(ofPerson)};
});

/** Those of these things that show in the current operator's section. `recordOf` gives each one's linked record. */
export async function inMySection(scope, things, recordOf = (thing) => thing) {
  const {shows, mine} = things.length > 0 ? await readSections(scope) : {};
  return things.filter((thing) => shows(recordOf(thing), mine));
}

/** All of these linked records, starting with those that show in the current operator's section. */
export async function mySectionFirst(scope, records) {
  return distinct([...(await inMySection(scope, records)), ...records]);
}

const leadsToSection = ({fieldsByKey, linkFields}) =>
  fieldsByKey.section || linkFields.some(({to}) => to && typeOf(to).fieldsByKey.section);

/** Whether a link's picker starts with the current operator's section: it offers things in use that can have one. */
export const isPickedBySection = ({to, within}) =>
  !within && typesOf(to).every((type) => type.inactiveWhen && leadsToSection(type));
