import {dayOf, earliest} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {allTypes, typeOf} from '../definitions/Definitions';
import {readOnce} from '../reading/ReadOnce';
import {countByArm} from '../reading/RecordQueries';
import {clausesOfFilingKey, NOT_EVIDENCE} from './Filing';
import {editionsOf, inForceDuring, isUnderAny} from './InForceDuring';

// What `filing.by` leads to from a filing key: the filing key itself, or a value of the record that it names.
function filingValueSql(type) {
  const key = type.filing.by.split('.').slice(1).pop();
  return key ? `(SELECT trim(data -> '${key}', '"') FROM record WHERE id = tally.filing_key)` : 'filing_key';
}

const FILING_VALUE = `CASE WHEN filing_key = '${NOT_EVIDENCE}' THEN filing_key ${allTypes
  .filter((type) => type.filing)
  .map((type) => `WHEN type = '${type.id}' THEN ${filingValueSql(type)}`)
  .join(' ')} ELSE filing_key END`;

const presentGroups = readOnce(async ({sql}) => {
  const rows = await sql(
    `SELECT type, ${FILING_VALUE} AS value, json_group_array(filing_key) AS filingKeys, sum(count) AS count,
      max(latest_day) AS latestDay
    FROM tally WHERE count > 0 GROUP BY type, value`,
  );
  return rows.map(({type, value, count, latestDay, ...row}) => {
    const filingKeys = JSON.parse(row.filingKeys);
    return {type, filingKeys, count, latestDay, clauses: clausesOfFilingKey(typeOf(type), filingKeys[0], value)};
  });
});

/** A group for each record that has editions. It counts in a period alone, under the clauses that stood then. */
function groupsOfEditions(type, editions, period) {
  const groupOf = (own, count) => ({
    type,
    filingKeys: [],
    clauses: distinct(own.flatMap(({clauses}) => clauses)),
    count,
    latestDay: count > 0 ? own[0].since : undefined,
  });
  const stood = period.from ? editions.filter((edition) => edition.stoodDuring(period)) : [];
  return [groupOf(editions, 0), ...[...groupBy(stood, ({ownerId}) => ownerId).values()].map((own) => groupOf(own, 1))];
}

async function countedDuring(scope, groups, period) {
  const arms = groups.map(({type, filingKeys}) => ({type, filingKeys: filingKeys[0] ? filingKeys : undefined}));
  const counts = await countByArm(scope, await inForceDuring(scope, {arms, period}));
  return counts.map(({count, latestAt}, index) => ({
    ...groups[index],
    count,
    latestDay: latestAt ? earliest(dayOf(latestAt), period.to) : undefined,
  }));
}

/**
 * Groups of records that share a type and their clauses: `{type, filingKeys, clauses, count, latestDay}`. Given a
 * period, even an empty one, they are counted in it, and there is a group for all that any other period could hold.
 * Given `clauses`, only the groups under one of those are counted.
 */
export async function selectEvidenceGroups(scope, period, clauses) {
  const present = await presentGroups(scope);
  if (!period) {
    return present;
  }
  const [plain, withEditions] = [[], []];
  const uncounted = (group) => (period.from ? {...group, count: 0, latestDay: undefined} : group);
  const isWanted = (group) => !clauses || isUnderAny(group, clauses);
  for (const [type, groups] of groupBy(present, (group) => group.type)) {
    if (scope.rules('editions', type).length > 0) {
      // With no period, editions could only show that the type is under these clauses, as its present groups may.
      const isShown = !period.from && groups.some(isWanted) && clauses;
      const editions = isShown ? groups : await editionsOf(scope, type, clauses);
      withEditions.push(...groups.map(uncounted), ...groupsOfEditions(type, editions, period));
    } else {
      plain.push(...groups);
    }
  }
  const wanted = plain.filter(isWanted);
  return [
    ...(period.from ? await countedDuring(scope, wanted, period) : wanted),
    ...plain.filter((group) => !isWanted(group)).map(uncounted),
    ...withEditions,
  ];
}
