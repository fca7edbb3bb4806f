import {t} from '../locale/Locale';
import {storedRecord} from '../records/writing/RecordWriter';
import {asItWasOn} from './Lines';
import {equipment} from './sections/Device';
import {authorized, nearestEqa, procedure, verification} from './sections/Method';
import {controlsOf, lotsOf, qualityControl, reagents, storage} from './sections/Run';

const LINKS = {procedure, verification, authorized, equipment, reagents, qualityControl, storage, nearestEqa};

/** The vertical audit: what held for a test on a day, as `sections` of `{title, detail, chip, record}` lines. */
export async function verticalAuditOn(scope, testId, day) {
  const test = await asItWasOn(scope, await storedRecord(scope, testId), day);
  const controls = await controlsOf(scope, test, day);
  const run = {test, day, controls, lots: await lotsOf(scope, test, day, controls)};
  const sections = [];
  for (const [id, linesOf] of Object.entries(LINKS)) {
    sections.push({id, title: t(`verticalAudit.sections.${id}`), lines: await linesOf(scope, run)});
  }
  return {test, day, sections};
}
