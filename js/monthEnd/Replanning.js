import {replan} from '../schedules/Planning';
import {readMeta, writeMeta} from '../store/Meta';
import {earliest, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {WHOLE_LAB} from './Owed';
import {replanOwnSheets} from './OwnSheets';
import {BEARING_TYPES, reachesOf} from './Reach';
import {selectUnsigned, tracksFrom, UNSIGNED} from './Unsigned';

async function replanMonths(scope, reaches) {
  const tracksToPlan = [];
  for (const {tracks, things} of reaches.filter((reach) => reach.tracks.length > 0)) {
    tracksToPlan.push(things?.every(Boolean) ? await replanOwnSheets(scope, tracks, things) : tracks);
  }
  if (tracksToPlan.length > 0) {
    await replan(scope, UNSIGNED, distinct(tracksToPlan.flat()));
    await replan(scope, 'monthEnd', [WHOLE_LAB]);
  }
}

export const replanningRules = {
  for: BEARING_TYPES,
  afterWrite: async (scope, changes) => replanMonths(scope, await reachesOf(scope, changes)),
};

// The month that was under way when the months were last planned.
const KEY = 'monthUnderWay';

/** Also follows a restore, which plans by this phone's clock and not by the backup's. */
export const notePlanned = (scope) => writeMeta(scope, KEY, startOfMonth(scope.today));

async function turnMonth(scope) {
  const [last, month] = [await readMeta(scope, KEY), startOfMonth(scope.today)];
  // A clock that was put back leaves months that have yet to come.
  const ahead = (await selectUnsigned(scope)).filter((row) => row.month > month).map(({track}) => track);
  await replanMonths(scope, [{tracks: [...(await tracksFrom(scope, last && earliest(last, month))), ...ahead]}]);
  await notePlanned(scope);
}

/** Only a month that is over shows which lapses it holds, so its end is planned for as a write would be. */
export async function followMonths(lab) {
  let planned = await lab.read((scope) => readMeta(scope, KEY));
  async function follow({today}) {
    if (planned !== startOfMonth(today)) {
      planned = startOfMonth(today);
      // The failure is in the error log, and the lab's next change tries again.
      await lab.write(turnMonth, {quiet: true}).catch(() => (planned = undefined));
    }
  }
  await follow(lab.store.getState());
  return lab.store.subscribe(follow);
}
