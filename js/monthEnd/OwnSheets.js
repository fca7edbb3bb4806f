import {groupsEverOf} from '../groups/Groups';
import {replaceTracks} from '../schedules/Planning';
import {distinct} from '../utilities/Lists';
import {planOf, planUnsigned, rowKeyOf, selectUnsigned, strongestFirst, strongestOf, UNSIGNED} from './Unsigned';

export const isEverShared = (record) => groupsEverOf(record).length > 0;

/**
 * Brings some tracks up to date where only these things' sheets can have changed, without reading any other's. Gives
 * the tracks where that is not enough, since a sheet is shared, or a row has lost the one that it named.
 */
export async function replanOwnSheets(scope, tracks, ids) {
  const things = await scope.records.getMany(ids, {withoutLinks: true});
  if (things.some(isEverShared)) {
    return tracks;
  }
  const fresh = await planUnsigned(scope, tracks, await scope.records.link(things));
  const stored = (await selectUnsigned(scope))
    .filter(({track}) => tracks.includes(track))
    .map(({track, sourceId, part, recordId, seq}) => planOf(track, sourceId, part, {id: recordId, seq}));
  const isTheirs = ({record}) => ids.includes(record.id);
  const isMadeGood = (row) => fresh.some((plan) => rowKeyOf(plan) === rowKeyOf(row) && strongestFirst(plan, row) <= 0);
  await replaceTracks(scope, UNSIGNED, tracks, strongestOf([...fresh, ...stored.filter((row) => !isTheirs(row))]));
  return distinct(stored.filter((row) => isTheirs(row) && !isMadeGood(row)).map(({track}) => track));
}
