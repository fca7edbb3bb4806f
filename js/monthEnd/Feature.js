import {isSame} from '../records/writing/Changes';
import {signAgain} from '../signOffs/Signing';
import {RuleError} from '../utilities/Errors';
import {SHEET} from './Kinds';
import {readSheets} from './Listing';
import {monthEndPlanner} from './Planner';
import {reopeningRules} from './Reopening';
import {followMonths, notePlanned, replanningRules} from './Replanning';
import {readOneSheet, sheetRules} from './Sheets';
import {UNSIGNED, unsignedPlanner} from './Unsigned';

/** Signing reads the month afresh, which must give what the signer saw. */
function refuseUnseen(sheet, {values}) {
  if (!['figures', 'exceptions'].every((key) => isSame(sheet.contents[key], values.contents[key]))) {
    throw new RuleError('monthEnd.problems.changed');
  }
}

async function signSheets(scope, sheets, {comment, nonconformity} = {}) {
  const answer = {comment: comment ?? null, nonconformity: nonconformity ?? null};
  for (const sheet of sheets.filter(({record}) => record)) {
    refuseUnseen(sheet, await signAgain(scope, sheet.record.id, answer));
  }
  const fresh = sheets.filter((sheet) => !sheet.record);
  const added = await scope.addMany(
    SHEET,
    fresh.map(({kind, month, thing}) => ({log: kind.log, month, thing: thing?.id, ...answer})),
  );
  fresh.forEach((sheet, index) => refuseUnseen(sheet, added[index]));
  return sheets.length;
}

export const monthEndFeature = {
  rules: [sheetRules, reopeningRules, replanningRules],
  planners: {[UNSIGNED]: unsignedPlanner, monthEnd: monthEndPlanner},
  reindex: notePlanned,
  start: followMonths,
  services: {
    monthEnd: (lab) => ({
      sheets: (month, sectionId, options) => lab.read((scope) => readSheets(scope, month, sectionId, options)),
      /** `{month, log, about}`, where `about` is the id of its thing or of one that it covers. */
      sheet: (wanted) => lab.read((scope) => readOneSheet(scope, wanted)),
      /** Signs sheets that were read here, all or none. Exceptions need a `comment` or a `nonconformity`. */
      sign: (sheets, answer) => lab.write((scope) => signSheets(scope, sheets, answer)),
    }),
  },
};
