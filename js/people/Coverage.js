import {t} from '../locale/Locale';
import {EXPIRING_DAYS} from '../schedules/Items';
import {onlyDay} from '../standing/Problems';
import {addDays} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {isWorkOver, withRecords} from './Authorizations';
import {grantStanding, isOutlasted, latestOfEach, overridesOf, personStanding} from './PersonStanding';
import {listStaff} from './Staff';

const PAGE_SIZE = 15;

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

async function withGrants(scope, staff) {
  const {today} = scope;
  const people = await withRecords(scope, staff, onlyDay(today));
  await scope.records.link(people.flatMap(({grants}) => grants));
  return people.map((person) => ({
    ...person,
    grants: latestOfEach(person.grants, today).map((authorization) => {
      authorization.values.standing = grantStanding(person, authorization, today);
      return {authorization, status: statusOfGrant(person, authorization, today)};
    }),
  }));
}

/** The wanted people, each with `grants`: `[{authorization, status}]` for their latest authorizations. */
export const staffWithGrants = async (scope, isWanted = () => true) =>
  withGrants(scope, (await listStaff(scope)).filter(isWanted));

/**
 * A page of today's staff with their `grants`, and then of those who have left, without. The first of either kind
 * `heads` that many.
 */
export async function peoplePage(scope, start = 0) {
  const kinds = groupBy(await listStaff(scope), ({isOnStaff}) => isOnStaff);
  const all = [true, false].flatMap((isOnStaff) =>
    (kinds.get(isOnStaff) ?? []).map((person, place, alike) => (place ? person : {...person, heads: alike.length})),
  );
  const end = start + PAGE_SIZE;
  const shown = all.slice(start, end);
  await scope.records.link(shown.flatMap(({profile}) => profile ?? []));
  const present = shown.filter(({isOnStaff}) => isOnStaff);
  return {
    items: [...(await withGrants(scope, present)), ...shown.slice(present.length)],
    next: end < all.length && end,
  };
}
