import {inTransaction} from '../../store/Database';
import {readMeta, removeMeta, writeMeta} from '../../store/Meta';
import {beginStage} from '../../utilities/Jobs';
import {groupBy} from '../../utilities/Lists';
import {typeOf} from '../definitions/Definitions';
import {readRoster} from '../operators/OperatorQueries';
import {lastSeq, selectFollowing} from '../reading/RecordQueries';
import {createRecordReader} from '../reading/RecordReader';
import {clearIndexes, indexAgain, recount} from './RecordRows';

// What is worked out from stored values is worked out anew for as long as `meta` holds this key. Its value says how far
// that has got, and commits with each step: `{}`, then `{after: seq}`, then `{areRecordsDone: true}`.
const PROGRESS = 'reindex';

const RECORDS_AT_ONCE = 2000;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

export const isReindexDue = async (scope) => Boolean(await readMeta(scope, PROGRESS));

/** Leaves only what the features keep, such as schedules, for the next launch to work out. */
export const leaveToFeatures = (scope) => writeMeta(scope, PROGRESS, {areRecordsDone: true});

async function takeStep({sql}, {after}) {
  const scope = {sql};
  if (after === undefined) {
    await clearIndexes(scope);
    return writeMeta(scope, PROGRESS, {after: 0});
  }
  const reader = createRecordReader({sql, ...(await readRoster(scope))});
  const records = await reader.link(await selectFollowing(scope, after, RECORDS_AT_ONCE));
  for (const [type, ofType] of groupBy(records, (record) => record.type)) {
    await indexAgain(scope, typeOf(type), ofType);
  }
  if (records.length === RECORDS_AT_ONCE) {
    return writeMeta(scope, PROGRESS, {after: records.at(-1).seq});
  }
  await recount(scope);
  return leaveToFeatures(scope);
}

/**
 * If a migration asked for it, rebuilds each live record's derived columns, links and search words, and the counts. It
 * goes on from where it was last stopped. The caller has the database to itself.
 */
export async function reindexRecords(scope, job) {
  let progress = await readMeta(scope, PROGRESS);
  if (!progress || progress.areRecordsDone) {
    return;
  }
  const advance = beginStage(job, 'reindexing', await lastSeq(scope));
  for (let reported = 0; !progress.areRecordsDone; progress = await readMeta(scope, PROGRESS)) {
    if (progress.after > reported) {
      advance(progress.after - reported);
      reported = progress.after;
      await letScreenDraw();
    }
    await inTransaction(scope.sql, () => takeStep(scope, progress));
  }
}

/** The last step, in a write: each feature rebuilds what it keeps. */
export async function reindexFeatures(scope, features) {
  for (const feature of features) {
    await feature.reindex?.(scope);
  }
  await removeMeta(scope, PROGRESS);
}
