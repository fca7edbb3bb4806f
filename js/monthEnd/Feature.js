import {signAgain} from '../signOffs/Signing';
import {SHEET} from './Kinds';
import {monthEndPlanner} from './Planner';
import {readOneSheet, readSheets, sheetRules} from './Sheets';

async function signSheets(scope, sheets, {comment, nonconformity} = {}) {
  const answer = {comment: comment ?? null, nonconformity: nonconformity ?? null};
  for (const {record} of sheets.filter((sheet) => sheet.record)) {
    await signAgain(scope, record.id, answer);
  }
  const fresh = sheets.filter((sheet) => !sheet.record);
  await scope.addMany(
    SHEET,
    fresh.map(({kind, month, thing}) => ({log: kind.log, month, thing: thing?.id, ...answer})),
  );
  return sheets.length;
}

export const monthEndFeature = {
  rules: [sheetRules],
  planners: {monthEnd: monthEndPlanner},
  services: {
    monthEnd: (lab) => ({
      sheets: (month, sectionId) => lab.read((scope) => readSheets(scope, month, sectionId)),
      /** `{month, log, about}`, where `about` is the id of its thing or of one that it covers. */
      sheet: (wanted) => lab.read((scope) => readOneSheet(scope, wanted)),
      /** Signs sheets that were read here, all or none. Exceptions need a `comment` or a `nonconformity`. */
      sign: (sheets, answer) => lab.write((scope) => signSheets(scope, sheets, answer)),
    }),
  },
};
