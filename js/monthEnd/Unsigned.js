import {readSections} from '../sections/Sections';
import {addMonths, latest, startOfMonth} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {SHEET, sheetKindsOf} from './Kinds';
import {dueIn, isInDoubt, isListed, outlinesOf, readPlacing} from './Listing';
import {isHistory, readFirstMonth, readOwed} from './Owed';
import {fill, readLogReviews} from './Sheets';

// For each month, kind and section that has sheets to sign, the schedule keeps a row with no date, which names the
// strongest of them. So signing any other changes nothing, and no write reads a month that it cannot reach. A sheet
// that was withdrawn or has changed is due as that.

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

/** `[{track, month, log, sourceId, recordId, seq, part}]`, whose source is its section. */
export const selectUnsigned = ({sql}, track) =>
  sql(
    `SELECT track, substr(track, 1, 10) AS month, substr(track, 12) AS log, source_id AS sourceId,
      record_id AS recordId, record_seq AS seq, part
    FROM schedule WHERE planner = ? ${track ? 'AND track = ?' : ''}`,
    [UNSIGNED, track].filter(Boolean),
  );

export const planOf = (track, sourceId, part, record) => ({
  track,
  sourceType: 'unsigned',
  sourceId,
  part,
  type: SHEET,
  record,
});

export const isOwed = ({part}) => part === 'owed';

export const rowKeyOf = ({track, sourceId}) => `${track} ${sourceId}`;

/** A sheet that is owed outranks one that only has something to show, and then a newer thing's an older one's. */
export const strongestFirst = (one, other) => isOwed(other) - isOwed(one) || other.record.seq - one.record.seq;

export const strongestOf = (plans) => [...groupBy(plans, rowKeyOf).values()].map((own) => own.sort(strongestFirst)[0]);

async function plansOf(scope, sheets, part) {
  const sections = await readSections(scope);
  const plans = [];
  for (const sheet of sheets) {
    const placing = await readPlacing(scope, sheet);
    const sourceIds = placing.length > 0 ? dueIn(sections, placing) : [];
    plans.push(...sourceIds.map((id) => planOf(trackOf(sheet.month, sheet.kind.log), id, part, placing[0])));
  }
  return plans;
}

/** Contents are read only in a section that is owed nothing more, and only once the month is over. */
async function planMonth(scope, sheets) {
  const sections = await readSections(scope);
  const owed = await plansOf(
    scope,
    sheets.filter((sheet) => sheet.isOwed),
    'owed',
  );
  const owing = new Set(owed.map(({sourceId}) => sourceId));
  const wouldTell = ({thing, month}) =>
    month < startOfMonth(scope.today) && !(thing && owing.has(dueIn(sections, [thing])[0]));
  const doubtful = await fill(scope, sheets.filter(isInDoubt).filter(wouldTell));
  return strongestOf([...owed, ...(await plansOf(scope, doubtful.filter(isListed), 'shown'))]);
}

/** The rows of some tracks or, given `only` some linked things that share no sheet, those that they alone would give. */
export async function planUnsigned(scope, tracks, only) {
  const plans = [];
  const firstMonth = await readFirstMonth(scope);
  const all = distinct(tracks.map((track) => track.split(' ')[0]))
    .filter((month) => month <= scope.today)
    .sort();
  const reviewOf = await readLogReviews(scope, all);
  const linkedTo = only?.map(({id}) => id);
  for (const kind of sheetKindsOf(scope)) {
    const months = all.filter((month) => tracks.includes(trackOf(month, kind.log)));
    const owedIn = months.length > 0 && (await readOwed(scope, kind, months[0], only));
    for (const month of months) {
      const filter = {of: SHEET, months: [month], where: {log: kind.log}, linkedTo, withoutLinks: true};
      const signed = await scope.records.find({...filter, period: only && {from: month}});
      const sheets = await outlinesOf(scope, kind, month, {owed: owedIn(month), only, signed, reviewOf});
      const isUnsigned = (sheet) => !sheet.record && !sheet.review && !isHistory(sheet, firstMonth);
      plans.push(...(await planMonth(scope, sheets.filter(isUnsigned))));
    }
  }
  return plans;
}

export const unsignedPlanner = {
  taskOf: () => ({}),
  tracksOf: {},
  everyTrack: tracksFrom,
  plan: (scope, tracks) => planUnsigned(scope, tracks),
};
