import {nameOf} from '../records/definitions/Describe';
import {isInactive} from '../records/definitions/Values';
import {EXPIRING_DAYS} from '../schedules/Items';
import {addDays} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {latestAuthorizations} from './Authorizations';
import {listStaff} from './Staff';
import {covers} from './Standing';

/** From best to worst. */
export const STATUS_TONES = {authorized: 'done', expiring: 'todo', lapsed: 'problem', none: 'neutral'};

function statusOf({values: {standing, validUntil}, links: {test, device}}, today) {
  if (standing === 'in_force') {
    return validUntil <= addDays(today, EXPIRING_DAYS) ? 'expiring' : 'authorized';
  }
  const isWorkOver = [test, device].filter(Boolean).some(isInactive);
  return standing === 'lapsed' && !isWorkOver ? 'lapsed' : 'none';
}

/** `[{authorization, status}]` for the latest authorizations that are wanted, the best status first. */
export async function grantsToday(scope, isWanted) {
  const authorizations = await latestAuthorizations(scope, scope.today, {isWanted});
  const byStatus = groupBy(authorizations, (authorization) => statusOf(authorization, scope.today));
  return Object.keys(STATUS_TONES).flatMap((status) =>
    (byStatus.get(status) ?? []).map((authorization) => ({authorization, status})),
  );
}

const isHeldBy = (operator) => (grant) => grant.authorization.values.person === operator.id;

/** Everyone on the staff list, each with their `grants`. */
export async function staffWithGrants(scope) {
  const grants = await grantsToday(scope);
  return (await listStaff(scope)).map((person) => ({...person, grants: grants.filter(isHeldBy(person.operator))}));
}

const REGISTERS = {test: 'test_menu', device: 'equipment'};

async function registeredWork(scope, by, grants) {
  const records = await scope.records.link(await scope.records.find({of: REGISTERS[by], withoutLinks: true}));
  return records
    .filter((record) => !isInactive(record))
    .map((record) => ({
      id: record.id,
      name: nameOf(record),
      detail: record.values.assetNo ?? (record.links.device && nameOf(record.links.device)),
      grants: grants.filter(({authorization}) => covers(authorization, record)),
    }));
}

function otherWork(grants) {
  const unlinked = grants.filter(({authorization: {values}}) => !values.test && !values.device);
  return [...groupBy(unlinked, ({authorization}) => sameNameKey(authorization.values.scope)).values()].map((alike) => {
    const name = alike[0].authorization.values.scope;
    return {id: name, name, grants: alike};
  });
}

/**
 * Today's staff against each `test`, `device` or other `scope` of work, for one activity: `{staff, rows}`.
 * A row's `cells` follow the staff, each `{status, authorization}`. Work that nobody was ever authorized for comes last.
 */
export async function staffMatrix(scope, {by, activity}) {
  const staff = (await listStaff(scope)).filter(({isOnStaff}) => isOnStaff).map(({operator}) => operator);
  const all = await grantsToday(scope, ({values}) => values.activity === activity);
  const work = by === 'scope' ? otherWork(all) : await registeredWork(scope, by, all);
  const isUntouched = (row) => Number(row.grants.length === 0);
  const rows = work
    .sort((one, other) => isUntouched(one) - isUntouched(other) || one.name.localeCompare(other.name))
    .map(({grants, ...row}) => ({
      ...row,
      prefill: {activity, [by]: row.id},
      cells: staff.map((operator) => grants.find(isHeldBy(operator)) ?? {status: 'none'}),
    }));
  return {staff, rows};
}
