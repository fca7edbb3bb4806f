import {t} from '../locale/Locale';
import {besideName, nameOf, textOf} from '../records/definitions/Describe';
import {EXPIRING_DAYS} from '../schedules/Items';
import {readSections} from '../sections/Sections';
import {onlyDay} from '../standing/Problems';
import {addDays} from '../utilities/Dates';
import {byName, groupBy} from '../utilities/Lists';
import {listOf, sameNameKey} from '../utilities/Text';
import {isWorkOver, readPeople} from './Authorizations';
import {grantStanding, isOutlasted, latestOfEach, overridesOf, personStanding} from './PersonStanding';

/** From best to worst. */
export const STATUS_TONES = {
  authorized: 'done',
  partly: 'info',
  expiring: 'todo',
  supervised: 'warning',
  lapsed: 'problem',
  revoked: 'problem',
  notCompetent: 'problem',
  none: 'neutral',
};

/** A person's standing for some work, in one word. */
export function statusOf({problems: [problem], authorization, assessment, isPartial}, day) {
  if (problem) {
    return problem.reason in STATUS_TONES ? problem.reason : 'none';
  }
  if (assessment?.values.outcome === 'supervised_only') {
    return 'supervised';
  }
  if (authorization.values.validUntil <= addDays(day, EXPIRING_DAYS)) {
    return 'expiring';
  }
  return isPartial ? 'partly' : 'authorized';
}

export const statusChip = (status) => ({tone: STATUS_TONES[status], label: t(`people.status.${status}`)});

function statusOfGrant(person, authorization, today) {
  const {standing} = authorization.values;
  if (isWorkOver(authorization) || !['in_force', 'overridden', 'lapsed'].includes(standing)) {
    return 'none';
  }
  if (standing === 'lapsed') {
    return standing;
  }
  const {assessment} = personStanding(person, authorization.values, today);
  const status = statusOf({problems: overridesOf(person, authorization, today), authorization, assessment}, today);
  return status === 'expiring' && isOutlasted(person, authorization, today) ? 'authorized' : status;
}

/** The wanted people, each with `grants`: `[{authorization, status}]` for their latest authorizations. */
export async function staffWithGrants(scope, isWanted) {
  const {today} = scope;
  const people = await readPeople(scope, onlyDay(today), isWanted);
  await scope.records.link(people.flatMap(({grants}) => grants));
  return people.map((person) => ({
    ...person,
    grants: latestOfEach(person.grants, today).map((authorization) => {
      authorization.values.standing = grantStanding(person, authorization, today);
      return {authorization, status: statusOfGrant(person, authorization, today)};
    }),
  }));
}

const REGISTERS = {test: 'test_menu', device: 'equipment', group: 'device_group'};

async function registeredWork(scope, by, {shows, of}, section) {
  const records = await scope.records.link(
    await scope.records.find({of: REGISTERS[by], inUse: true, withoutLinks: true}),
  );
  return records
    .filter((record) => shows(record, section))
    .map((record) => ({
      id: record.id,
      name: nameOf(record),
      isSectioned: Boolean(of(record)),
      detail:
        (record.values.assetNo && besideName(record, 'assetNo')) ??
        (by === 'test' ? listOf(['device', 'otherDevices', 'group'].map((key) => textOf(record, key))) : ''),
    }));
}

function otherWork(people, activity) {
  const scopes = people
    .flatMap(({grants}) => grants)
    .filter(({values}) => values.activity === activity && !values.test && !values.device && !values.group)
    .map(({values}) => values.scope);
  return [...groupBy(scopes, sameNameKey).values()].map(([name]) => ({id: name, name}));
}

function cellOf(person, work, today) {
  const standing = personStanding(person, work, today);
  return {status: statusOf(standing, today), record: standing.problems[0]?.record ?? standing.authorization};
}

/**
 * Today's staff against each `test`, `device` or other `scope` of work, for one activity: `{staff, rows}`.
 * A row's `cells` follow the staff, each `{status, record}`. Work that nobody was ever authorized for comes last.
 * With a `section`, it shows that section's work and people, and anyone else who has a record for its work.
 */
export async function staffMatrix(scope, {by, activity, section}) {
  const sections = await readSections(scope);
  const people = await readPeople(scope, onlyDay(scope.today), ({isOnStaff}) => isOnStaff);
  const rows = (by === 'scope' ? otherWork(people, activity) : await registeredWork(scope, by, sections, section)).map(
    (row) => {
      const prefill = {activity, [by]: row.id};
      return {...row, prefill, cells: people.map((person) => cellOf(person, prefill, scope.today))};
    },
  );
  const isShown = people.map(
    ({operator}, column) =>
      sections.showsPerson(operator.id, section) || rows.some((row) => row.isSectioned && row.cells[column].record),
  );
  const shown = (columns) => columns.filter((_, column) => isShown[column]);
  rows.forEach((row) => (row.cells = shown(row.cells)));
  const untouched = new Set(rows.filter(({cells}) => !cells.some((cell) => cell.record)));
  return {
    staff: shown(people).map(({operator}) => operator),
    rows: rows.sort((one, other) => untouched.has(one) - untouched.has(other) || byName(one.name, other.name)),
  };
}
