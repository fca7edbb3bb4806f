import {besideName, nameOf, textOf} from '../../records/definitions/Describe';
import {readSections} from '../../sections/Sections';
import {onlyDay} from '../../standing/Problems';
import {byName, groupBy} from '../../utilities/Lists';
import {listOf, sameNameKey} from '../../utilities/Text';
import {withRecords} from '../Authorizations';
import {statusOf} from '../Coverage';
import {readPeopleByWork} from '../PeopleByWork';
import {personStanding} from '../PersonStanding';
import {listStaff} from '../Staff';
import {searchMatrix} from './MatrixSearch';

const PAGE_SIZE = 20;
const REGISTERS = {test: 'test_menu', device: 'equipment', group: 'device_group'};
const EMPTY_CELL = {status: 'none'};

const detailOf = (record) =>
  (record.values.assetNo && besideName(record, 'assetNo')) ??
  (record.type === REGISTERS.test ? listOf(['device', 'otherDevices', 'group'].map((key) => textOf(record, key))) : '');

/** Rows that still have a `record` get what its links tell in its place: their `detail` and `section`. */
async function described(scope, {of}, rows) {
  await scope.records.link(rows.flatMap(({record}) => record ?? []));
  return rows.map(({record, ...row}) => (record ? {...row, detail: detailOf(record), section: of(record)} : row));
}

async function registeredWork(scope, {by, section, query}, sections) {
  const records = await scope.records.find({of: REGISTERS[by], inUse: true, withoutLinks: true});
  const rows = records.map((record) => ({id: record.id, name: nameOf(record), record}));
  // Only choosing among the rows needs the links of all. Otherwise each page reads its own.
  return section || query
    ? (await described(scope, sections, rows)).filter((_, place) => sections.shows(records[place], section))
    : rows;
}

/** Work that no register holds is known only from the authorizations, so its rows come with their `people`. */
async function otherWork(scope, {activity}, staff) {
  const people = await withRecords(scope, staff, onlyDay(scope.today));
  const scopes = people
    .flatMap(({grants}) => grants)
    .filter(({values}) => values.activity === activity && !values.test && !values.device && !values.group)
    .map(({values}) => values.scope);
  return [...groupBy(scopes, sameNameKey).values()].map(([name]) => ({id: name, name, people}));
}

function cellOf(person, work, today) {
  const standing = personStanding(person, work, today);
  return {status: statusOf(standing, today), record: standing.problems[0]?.record ?? standing.authorization};
}

/** These rows, each with `filled`: a Map from each operator who has a record for its work to their cell. */
async function fill(scope, staff, rows) {
  const works = rows.filter(({people}) => !people).map(({prefill}) => prefill);
  const peopleFor = works.length > 0 && (await readPeopleByWork(scope, staff, works));
  return rows.map(({people, ...row}) => {
    const cells = (people ?? peopleFor(row.prefill)).map((one) => [
      one.operator,
      cellOf(one, row.prefill, scope.today),
    ]);
    return {...row, filled: new Map(cells.filter(([, {record}]) => record))};
  });
}

/** The people of a view, those of them that its search finds as `columns`, and its rows by name, without their cells. */
async function outlineOf(scope, view) {
  const {by, activity, section, query} = view;
  const sections = await readSections(scope);
  const staff = (await listStaff(scope)).filter(({isOnStaff}) => isOnStaff);
  const rows = (by === 'scope' ? await otherWork(scope, view, staff) : await registeredWork(scope, view, sections))
    .map((row) => ({...row, prefill: {activity, [by]: row.id}}))
    .sort((one, other) => byName(one.name, other.name));
  const isOwn = ({operator}) => sections.showsPerson(operator.id, section);
  const others = staff.filter((person) => !isOwn(person));
  const helped = await fill(scope, others, others.length > 0 ? rows.filter((row) => row.section) : []);
  const people = staff.filter((person) => isOwn(person) || helped.some(({filled}) => filled.has(person.operator)));
  const found = searchMatrix({staff: people.map(({operator}) => operator), rows}, query);
  return {sections, people, columns: found.staff, rows: found.rows, untouched: [], hasWork: rows.length > 0};
}

/**
 * A page of today's staff against each `test`, `device`, `group` or other `scope` of work, for one activity:
 * `{staff, items, hasWork, next}`. A row's `cells` follow the staff, each `{status, record}`. Work that nobody was ever
 * authorized for comes last. With a `section`, it shows that section's work and people, and anyone else who has a
 * record for its work. With a `query`, it shows what that finds, and `hasWork` tells whether there is anything to find.
 */
export async function matrixPage(scope, view, cursor, size = PAGE_SIZE) {
  const outline = cursor ?? (await outlineOf(scope, view));
  const {sections, people, columns, hasWork} = outline;
  const rows = await described(scope, sections, outline.rows.slice(0, size));
  const [items, untouched] = [[], [...outline.untouched]];
  for (const {filled, ...row} of await fill(scope, people, rows)) {
    const cells = columns.map((operator) => filled.get(operator) ?? EMPTY_CELL);
    (filled.size > 0 ? items : untouched).push({...row, cells});
  }
  const next = {...outline, rows: outline.rows.slice(size), untouched};
  if (next.rows.length === 0) {
    return {staff: columns, hasWork, items: [...items, ...untouched]};
  }
  // Too few to fill a screen: the rest are likely to be as empty, and so as quick to read.
  const rest = items.length < size / 2 ? await matrixPage(scope, view, next, Infinity) : {items: [], next};
  return {staff: columns, hasWork, items: [...items, ...rest.items], next: rest.next};
}

/** The whole of a view, as `{staff, rows}`. */
export async function staffMatrix(scope, view) {
  const {staff, items} = await matrixPage(scope, view, undefined, Infinity);
  return {staff, rows: items};
}
