import {readSections} from '../sections/Sections';
import {monthOf} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';
import {SHEET, sheetKindsOf} from './Kinds';
import {isHistory, readFirstMonth, readOwed, readUnpaused, WHOLE_LAB} from './Owed';
import {
  candidatesOf,
  fill,
  hasExceptions,
  NOTHING_LOGGED,
  outlineOf,
  ownSheetOf,
  readLogReviews,
  stands,
} from './Sheets';

// Which sheets a month has. The Month end screen asks here, and so does the planner behind the Workbench and the gap finder.

/**
 * Every sheet that a kind could have in a month, or `only` those of some things that share none, and whether it `isOwed`.
 * They have no contents but those that were signed.
 */
export async function outlinesOf(scope, kind, month, {owed, only, ...signatures}) {
  const candidates = only?.map(ownSheetOf) ?? (await candidatesOf(scope, kind, month, signatures.signed));
  return candidates.map(({thing, covered}) => ({
    ...outlineOf(kind, month, {thing, covered}, signatures),
    isOwed: thing ? covered.some(({id}) => owed.has(id)) : owed.has(undefined),
  }));
}

/** Whether only its contents can tell if it is listed. */
export const isInDoubt = ({isOwed, record}) => !isOwed && !record;

export const isListed = (sheet) => !isInDoubt(sheet) || sheet.contents !== NOTHING_LOGGED;

/** The linked records in whose sections a sheet is. */
export const readPlacing = async (scope, {kind, month, thing}) =>
  thing ? [thing] : kind.looseOf(scope, monthOf(month));

/** The sections on whose Workbench it falls due. */
export function dueIn(sections, placing) {
  const ids = distinct(placing.map(sections.of)).filter(Boolean);
  return ids.length > 0 ? ids : [WHOLE_LAB];
}

/** As many as fill a phone's screen. */
export const SHEETS_IN_VIEW = 6;

export const needsLook = (sheet) =>
  !sheet.isSigned && Boolean(sheet.contents && (sheet.record || hasExceptions(sheet)));

/**
 * A section's sheets for a month that is over, those with exceptions first: `{kind, month, thing, covered, contents,
 * isSigned, isDue}`, with the `record` of its sign-off or the `review` that stands for one. Given how many are `inView`,
 * it reads only until so many need a look, and no signed ones. The others then have no `contents`.
 */
export async function readSheets(scope, month, sectionId, {inView} = {}) {
  const sections = await readSections(scope);
  const signed = await scope.records.find({of: SHEET, months: [month]});
  const reviewOf = await readLogReviews(scope, [month]);
  const [firstMonth, firstUnpaused] = [await readFirstMonth(scope), await readUnpaused(scope)];
  const sheets = [];
  for (const kind of sheetKindsOf(scope)) {
    const owed = (await readOwed(scope, kind, month))(month);
    const own = (await outlinesOf(scope, kind, month, {owed, signed, reviewOf})).filter(
      ({thing}) => !thing || sections.shows(thing, sectionId),
    );
    const isViewFull = sheets.filter(needsLook).length >= inView;
    await fill(
      scope,
      own.filter((sheet) => !inView || isInDoubt(sheet) || !(isViewFull || sheet.isSigned)),
    );
    for (const sheet of own.filter(isListed)) {
      const placing = sections.all.length > 0 ? await readPlacing(scope, sheet) : [];
      const signOff = sheet.record ?? sheet.review;
      const isAsked = () =>
        !isHistory(sheet, firstMonth) && dueIn(sections, placing).some((id) => firstUnpaused(month, id) === month);
      if (placing.length === 0 || placing.some((record) => sections.shows(record, sectionId))) {
        sheets.push({...sheet, isDue: signOff ? !stands(signOff) : isAsked()});
      }
    }
  }
  return distinct([...sheets.filter((sheet) => sheet.contents && hasExceptions(sheet)), ...sheets]);
}
