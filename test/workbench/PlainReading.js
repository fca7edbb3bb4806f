/* eslint-env jest */
import {scheduleAt} from '../../js/schedules/DailyWork';
import {EXPIRING_DAYS} from '../../js/schedules/Items';
import {partRank} from '../../js/schedules/Tasks';
import {readSections} from '../../js/sections/Sections';
import {unfitInUse} from '../../js/standing/Feature';
import {addDays} from '../../js/utilities/Dates';
import {ascending} from '../../js/utilities/Lists';
import {sameNameKey} from '../../js/utilities/Text';
import {loadWorkbench, MOST_CARDS} from '../../js/workbench/Boards';
import {cardOf} from '../../js/workbench/CardText';
import {failuresIn, withFailuresFirst} from '../../js/workbench/Failures';
import {
  cardsOf,
  fleetKeyOf,
  forCards,
  inOrderOfTheDay,
  isDone,
  isFleet,
  isStack,
  likenessOf,
  stacksOf,
  tasksOf,
} from '../../js/workbench/Groups';
import {listedCards} from './Listed';

// The Workbench read the plain way: every row with its record, trusting no stored place and bundling nothing.

async function everyItem({sql, records, planners}) {
  const rows = await sql(
    `SELECT planner, track, source_type AS sourceType, source_id AS sourceId, part, type, record_id AS recordId, daily,
      due_date AS dueDate, done_on AS doneOn, done_at AS doneAt
    FROM schedule WHERE coalesce(due_date, done_on) IS NOT NULL ORDER BY due_date, 1, 2, 3, 4, 5`,
  );
  const found = await records.link(
    await records.getMany(
      rows.map((row) => row.recordId),
      {withoutLinks: true},
    ),
  );
  const byId = new Map(found.map((record) => [record.id, record]));
  return rows.map((row) => {
    const [record, task] = [byId.get(row.recordId), planners[row.planner].taskOf(row)];
    const {name, member} = task.fleetOf?.({record}) ?? {};
    const place = {batch: task.batchOf?.({record}), fleet: member && sameNameKey(name), member};
    return {...row, ...place, record, task, count: 1, daily: JSON.parse(row.daily)};
  });
}

async function failureOf({records, today}, item) {
  const {task, type: of, sourceId, part, doneOn} = item;
  if (task.isVoid) {
    return records.latest({of, subject: sourceId});
  }
  const isFor = task.isFor ?? ((_, {subject, values}) => subject === sourceId && (!part || part === values.slot));
  const failed =
    task.failedState && (await records.find({of, state: task.failedState, period: {from: doneOn, to: today}}));
  const own = failed?.find((entry) => isFor(item, entry));
  return own && (await records.latest({of, subject: own.subject})).id === own.id ? own : undefined;
}

async function readPlainly(scope) {
  const {today} = scope;
  const {dueDay, isOverdue, isDone: wasDone} = scheduleAt(scope.now);
  const all = await everyItem(scope);
  const as = (status, items) =>
    items
      .map((item) => ({...item, status}))
      .sort(
        (a, b) =>
          ascending(a.dueDate ?? '', b.dueDate ?? '') || a.record.seq - b.record.seq || partRank(a) - partRank(b),
      );
  const due = all.map((item) => ({...item, dueDate: item.dueDate && dueDay(item)})).filter(({dueDate}) => dueDate);
  const done = as('done', all.filter(wasDone));
  for (const item of done) {
    item.failure = await failureOf(scope, item);
  }
  const upcoming = as(
    'upcoming',
    all.filter(({dueDate}) => dueDate > today),
  );
  return {
    sections: await readSections(scope),
    unfit: await unfitInUse(scope),
    today: inOrderOfTheDay([...as('due', due), ...done]),
    overdue: as('overdue', all.filter(isOverdue)),
    expiring: upcoming.filter(({task, dueDate}) => task.expires && dueDate <= addDays(today, EXPIRING_DAYS)),
    upcoming,
  };
}

/** Holds each count, card and list to the plain reading. Gives the Workbench. */
export async function expectPlainReading(lab) {
  const {sections, ...whole} = await lab.read(readPlainly);
  for (const problem of whole.unfit) {
    problem.whole = await lab.records.get((problem.thing ?? problem.record).id);
  }
  const recordOf = (one) => (one.task ? one.record : one.whole);
  const mine = Object.fromEntries(
    Object.entries(whole).map(([list, some]) => [
      list,
      some.filter((one) => sections.shows(recordOf(one), sections.mine)),
    ]),
  );
  const plain = withFailuresFirst(mine);
  const workbench = await loadWorkbench(lab);

  const nameOf = ({reason, name, sourceId, part, record, status, failure}) =>
    [reason, name, sourceId, part, record?.id, status, failure?.id].join();
  const stackOf = (items) => (isFleet(items) ? fleetKeyOf : likenessOf)(items[0]);
  const said = (items) => [
    cardOf(items, lab.store.getState().today),
    isStack(items) ? stackOf(items) : items.map(nameOf),
  ];

  expect(workbench.unfit.map(nameOf)).toEqual(plain.unfit.map(nameOf));
  expect(workbench.alarms.map(({items}) => said(items))).toEqual(plain.alarms.map(({items}) => said(items)));
  const others = sections.mine ? sections.all.filter(({id}) => id !== sections.mine) : [];
  expect(workbench.elsewhere.map(({id, failures}) => [id, failures.map(nameOf)])).toEqual(
    others
      .map(({id}) => [
        id,
        failuresIn(whole)
          .filter((one) => sections.of(recordOf(one)) === id)
          .map(nameOf),
      ])
      .filter(([, failures]) => failures.length > 0),
  );

  for (const [list, most] of Object.entries(MOST_CARDS)) {
    const items = forCards(list, plain[list]);
    const cards = cardsOf(items, most);
    const above = items.filter((item) => item.isAbove && !cards.flat().includes(item)).length;
    expect({...workbench[list], cards: workbench[list].cards.map(said)}).toEqual({
      cards: cards.map(said),
      total: items.length,
      done: items.filter((item) => isDone(item) && !item.failure).length,
      above,
      hasMore: cards.flat().length + above < items.length,
    });
    for (const stack of cards.filter(isStack).map(stackOf)) {
      const opened = tasksOf(
        forCards(list, mine[list]).filter((item) => [likenessOf(item), fleetKeyOf(item)].includes(stack)),
      );
      expect((await listedCards(lab, list, stack)).map(said)).toEqual(opened.map(said));
    }
  }
  for (const list of Object.keys(MOST_CARDS)) {
    expect((await listedCards(lab, list)).map(said)).toEqual(tasksOf(mine[list]).map(said));
  }
  const upcoming = stacksOf(forCards('upcoming', mine.upcoming));
  expect((await listedCards(lab, 'upcoming')).map(said)).toEqual(upcoming.map(said));
  return workbench;
}
