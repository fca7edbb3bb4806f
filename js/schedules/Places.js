import {typeOf} from '../records/definitions/Definitions';
import {dayToldBy} from '../records/history/AsItWas';
import {isSame} from '../records/writing/Changes';
import {readSections} from '../sections/Sections';
import {chunksOf, distinct} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {selectPlaced, selectPlacedBy, storePlaces} from './ScheduleQueries';

// A row with a date keeps its place on the Workbench, so that a card can count its rows without reading their records.
// A place is `[section, batch, fleet, member, placedBy]`. The last lists the records and people that it rests on.

const NOWHERE = [null, null, null, null, null];
const ROWS_AT_ONCE = 1000;

function idsBehind(record, found = new Set()) {
  if (record?.type && !found.has(record.id)) {
    [record.id, record.values.person].filter(Boolean).forEach((id) => found.add(id));
    Object.values(record.links)
      .flat()
      .forEach((target) => idsBehind(target, found));
  }
  return found;
}

/** The place of each `{task, recordId}`. */
async function placesOf(scope, rows) {
  const sections = await readSections(scope);
  const hasPlace = ({task}) => sections.all.length > 0 || task.batchOf || task.fleetOf;
  const ids = distinct(rows.filter(hasPlace).map((row) => row.recordId));
  const found = ids.length > 0 ? await scope.records.link(await scope.records.getMany(ids, {withoutLinks: true})) : [];
  const records = new Map(found.map((record) => [record.id, record]));
  return rows.map(({task, recordId}) => {
    const record = hasPlace({task}) && records.get(recordId);
    if (!record) {
      return NOWHERE;
    }
    const fleet = task.fleetOf?.({record});
    return [
      sections.of(record),
      task.batchOf?.({record}),
      fleet && sameNameKey(fleet.name),
      fleet?.member,
      JSON.stringify([...idsBehind(record)]),
    ].map((value) => value ?? null);
  });
}

/** The place of each of a planner's plans. Entering the day's work moves nothing, so those of `removed` rows are kept. */
export async function placePlans(scope, planner, plans, removed) {
  const nameOf = ({sourceType, recordId}) => `${sourceType} ${recordId}`;
  const places = new Map(removed.map((row) => [nameOf(row), row.place]));
  const rows = plans.map((plan) => (plan.dueDate || plan.done) && {part: '', ...plan, recordId: plan.record.id});
  const fresh = rows.filter((row) => row && !places.has(nameOf(row)));
  if (fresh.length > 0) {
    const withTask = (row) => ({...row, task: planner.taskOf(row)});
    (await placesOf(scope, fresh.map(withTask))).forEach((place, index) => places.set(nameOf(fresh[index]), place));
  }
  return rows.map((row) => (row ? places.get(nameOf(row)) : NOWHERE));
}

const leadsToPlace = ({key, type}) => type === 'link' || key === 'person';

// Any edit of a register may move work. An entry gives a place only its links, as they were on its day.
const bearingOf = (record) =>
  dayToldBy(record)
    ? [
        dayToldBy(record),
        typeOf(record.type)
          .linkFields.filter(leadsToPlace)
          .map(({key}) => record.values[key]),
      ]
    : record.values;

const mayMoveWork = ({before, after}) => before?.type && after && !isSame(bearingOf(before), bearingOf(after));

async function movedBy(scope, changes, switched) {
  const [{before, after}] = changes;
  // The first section, and one that ends or returns, can move anything.
  if (
    (after ?? before).type === 'section' &&
    (switched.length > 0 || (await readSections(scope)).all.length <= changes.length)
  ) {
    return selectPlaced(scope);
  }
  const ids = distinct([...changes.filter(mayMoveWork).map((change) => change.after.id), ...switched]);
  return ids.length > 0 ? selectPlacedBy(scope, ids) : [];
}

/** Works out again the places that rest on these changes, or on the records and people that they have `switched`. */
export async function followMoves(scope, changes, switched) {
  for (const rows of chunksOf(await movedBy(scope, changes, switched), ROWS_AT_ONCE)) {
    await storePlaces(
      scope,
      (await placesOf(scope, rows)).map((place, index) => [rows[index].key, place]),
    );
  }
}
