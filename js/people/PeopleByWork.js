import {inTimeOrder} from '../records/reading/Order';
import {PACKED, recordOf} from '../records/reading/RecordQueries';
import {LIST} from '../store/Sql';
import {distinct, distinctById, groupBy} from '../utilities/Lists';
import {ASSESSMENT, AUTHORIZATION, idsOfWork, idsReachedBy} from './PersonStanding';
import {readTestMenu} from './TestMenu';

/** The authorizations and assessments that name any of these, less those that a later one has replaced by a day. */
async function latestNaming({sql}, ids, day) {
  const rows = await sql(
    `SELECT ${PACKED} FROM record NOT INDEXED
    WHERE seq IN (SELECT seq FROM link WHERE target_id IN ${LIST} AND link.type IN (?, ?)) AND day <= ? AND NOT EXISTS (
      SELECT 1 FROM record AS later INDEXED BY record_by_subject
      WHERE later.type = record.type AND later.subject = record.subject AND later.deleted_at IS NULL
        AND (later.occurred_at, later.seq) > (record.occurred_at, record.seq) AND later.day <= ?
    )`,
    [JSON.stringify(ids), AUTHORIZATION, ASSESSMENT, day, day],
  );
  return rows.map(recordOf);
}

/** What can bear on some work names its tests, devices or groups, a group's members, or a test once done on them. */
async function recordsBearingOn(scope, menu, works, day) {
  const named = new Set(works.flatMap((work) => idsOfWork(menu, work, day)));
  const records = await latestNaming(scope, [...named, ...menu.devicesIn(named, day)], day);
  const otherTests = works.every(({test}) => test)
    ? []
    : distinct(records.map(({values}) => values.test)).filter((test) => test && !named.has(test));
  const others = otherTests.length > 0 ? await latestNaming(scope, otherTests, day) : [];
  return distinctById([...records, ...others]);
}

/** Some staff, each with only what `personStanding` needs on a day for works that name a test, a device or a group. */
export async function withRecordsFor(scope, staff, works, day) {
  const menu = await readTestMenu(scope);
  const recordsOf = groupBy(await recordsBearingOn(scope, menu, works, day), ({values}) => values.person);
  return staff.map((one) => {
    const records = recordsOf.get(one.operator.id)?.sort(inTimeOrder) ?? [];
    const [grants, assessments] = [AUTHORIZATION, ASSESSMENT].map((of) => records.filter(({type}) => type === of));
    return {...one, menu, grants, assessments};
  });
}

/**
 * Gives `peopleFor(work)` for any of these `works`, each of which names a test, a device or a group: those of the
 * `staff` whose records reach it, in their order. Each has only what `personStanding` needs for these works today.
 */
export async function readPeopleByWork(scope, staff, works) {
  const menu = await readTestMenu(scope);
  const people = await withRecordsFor(scope, staff, works, scope.today);
  const placesReaching = new Map();
  people.forEach((person, place) => {
    for (const id of idsReachedBy(person, scope.today)) {
      (placesReaching.get(id) ?? placesReaching.set(id, []).get(id)).push(place);
    }
  });
  return (work) =>
    distinct(idsOfWork(menu, work, scope.today).flatMap((id) => placesReaching.get(id) ?? []))
      .sort((one, other) => one - other)
      .map((place) => people[place]);
}
