import {seqOf} from '../records/reading/Order';
import {readSections} from '../sections/Sections';
import {addMonths, latest, startOfMonth} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {SHEET, sheetKindsOf} from './Kinds';
import {dueIn, isInDoubt, isListed, outlinesOf, readPlacing} from './Listing';
import {isHistory, readFirstMonth, readOwed} from './Owed';
import {fill, readLogReviews} from './Sheets';

// For each month, kind and section that has sheets to sign, the schedule keeps a row with no date, which names one
// of them. So signing any other changes nothing, and no write reads a month that it cannot reach. A sheet that was
// withdrawn or has changed is due as that.

export const UNSIGNED = 'unsignedSheets';

export const trackOf = (month, log) => `${month} ${log}`;

/** The tracks of these kinds, from the month of a day to the one that is under way. */
export async function tracksFrom(scope, day, kinds = sheetKindsOf(scope)) {
  const months = [];
  const first = day >= startOfMonth(scope.today) ? day : latest(day, await readFirstMonth(scope));
  for (let month = startOfMonth(first); month <= scope.today; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months.flatMap((month) => kinds.map(({log}) => trackOf(month, log)));
}

/** `[{track, month, log, sourceId, recordId, isOwed}]`, whose source is its section. */
export const selectUnsigned = ({sql}, track) =>
  sql(
    `SELECT track, substr(track, 1, 10) AS month, substr(track, 12) AS log, source_id AS sourceId,
      record_id AS recordId, part = 'owed' AS isOwed
    FROM schedule WHERE planner = ? ${track ? 'AND track = ?' : ''}`,
    [UNSIGNED, track].filter(Boolean),
  );

const newestFirst = (one, other) => seqOf(other.thing ?? {}) - seqOf(one.thing ?? {});

/** Contents are read only in a section that is owed nothing more, and only once the month is over. */
async function planMonth(scope, sheets) {
  const sections = await readSections(scope);
  const plans = new Map();
  async function note(some, part) {
    for (const sheet of [...some].sort(newestFirst)) {
      const placing = await readPlacing(scope, sheet);
      const plan = {track: trackOf(sheet.month, sheet.kind.log), sourceType: 'unsigned', part, type: SHEET};
      dueIn(sections, placing)
        .filter((sourceId) => placing.length > 0 && !plans.has(sourceId))
        .forEach((sourceId) => plans.set(sourceId, {...plan, sourceId, record: placing[0]}));
    }
  }
  await note(
    sheets.filter(({isOwed}) => isOwed),
    'owed',
  );
  const wouldTell = ({thing, month}) =>
    month < startOfMonth(scope.today) && !(thing && plans.has(dueIn(sections, [thing])[0]));
  const doubtful = await fill(scope, sheets.filter(isInDoubt).filter(wouldTell));
  await note(doubtful.filter(isListed), 'shown');
  return [...plans.values()];
}

export const unsignedPlanner = {
  taskOf: () => ({}),
  tracksOf: {},
  everyTrack: tracksFrom,

  async plan(scope, tracks) {
    const plans = [];
    const firstMonth = await readFirstMonth(scope);
    const all = distinct(tracks.map((track) => track.split(' ')[0]))
      .filter((month) => month <= scope.today)
      .sort();
    const reviewOf = await readLogReviews(scope, all);
    for (const kind of sheetKindsOf(scope)) {
      const months = all.filter((month) => tracks.includes(trackOf(month, kind.log)));
      const owedIn = months.length > 0 && (await readOwed(scope, kind, months[0]));
      for (const month of months) {
        const signed = await scope.records.find({
          of: SHEET,
          months: [month],
          where: {log: kind.log},
          withoutLinks: true,
        });
        const sheets = await outlinesOf(scope, kind, month, {owed: owedIn(month), signed, reviewOf});
        const isUnsigned = (sheet) => !sheet.record && !sheet.review && !isHistory(sheet, firstMonth);
        plans.push(...(await planMonth(scope, sheets.filter(isUnsigned))));
      }
    }
    return plans;
  },
};
