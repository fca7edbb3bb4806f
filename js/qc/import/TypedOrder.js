import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {inTimeOrder} from '../../records/reading/Order';
import {selectStretches} from '../../records/reading/Stretches';
import {judgeTogether, setValues} from '../../records/writing/Assess';
import {readMeta, writeMeta} from '../../store/Meta';
import {dayOf, earliest, latest} from '../../utilities/Dates';
import {groupBy} from '../../utilities/Lists';
import {RESULT} from '../Results';
import {resultRules} from '../Rules';

// The rules and a control's standing go by the order of its results. So a typed result takes the time of its run where
// its own would put it in another place, and otherwise stays as it was typed.

/** Those of a series' results that must take the time of their run. Moving one can put another out of order. */
function outOfOrder(results, runs) {
  const order = (hasMoved) =>
    results
      .map((result) => ({
        result,
        seq: result.seq,
        occurredAt: (hasMoved(result) && runs.get(result.id)) || result.occurredAt,
      }))
      .sort(inTimeOrder)
      .map(({result}) => result);
  const asRun = order(() => true);
  const moved = new Set();
  const canMove = (result) => runs.has(result.id) && !moved.has(result);
  let misplaced;
  do {
    misplaced = order((result) => moved.has(result)).filter((result, n) => result !== asRun[n] && canMove(result));
    misplaced.forEach((result) => moved.add(result));
  } while (misplaced.length > 0);
  return [...moved];
}

/** A linked result at another time, with the target of that day. It has yet to be judged. */
function movedTo(scope, before, occurredAt) {
  const after = {...before, values: {...before.values}, occurredAt, day: dayOf(occurredAt)};
  setValues(after, resultRules.derive(scope, after, before));
  return {before, after};
}

/** `[{before, after}]`. Each of `typed` is `{result, runAt}`, and the results `added` are not saved yet. */
export async function planMoves(scope, typed, added) {
  const runs = new Map(typed.map(({result, runAt}) => [result.id, runAt]));
  const stretches = typed.flatMap(({result: {subject, occurredAt}, runAt}) => {
    const [first, last] = [earliest, latest].map((end) => end(occurredAt, runAt));
    return first === last ? [] : {subject, first: {occurredAt: first, seq: 0}, last: {occurredAt: last}};
  });
  if (stretches.length === 0) {
    return [];
  }
  const near = new Map((await selectStretches(scope, RESULT, stretches)).map((result) => [result.id, result]));
  const addedTo = groupBy(added, ({values}) => values.series);
  const moving = [...groupBy([...near.values()], ({subject}) => subject)]
    .flatMap(([series, results]) => outOfOrder([...results, ...(addedTo.get(series) ?? [])], runs))
    .filter(({id, occurredAt}) => occurredAt !== runs.get(id));
  return (await scope.records.link(moving)).map((result) => movedTo(scope, result, runs.get(result.id)));
}

async function store(scope, moves, reason) {
  await judgeTogether(
    scope,
    typeOf(RESULT),
    moves.map(({after}) => after),
  );
  await scope.together(async () => {
    for (const {before, after} of moves) {
      await scope.replace(before, after, {action: 'update', reason});
    }
  });
}

// Each `{id, from, to, batches}` is a move, with the imports whose files give that time.
const KEY = 'qcTypedMoves';

const readMoves = async (scope) => (await readMeta(scope, KEY)) ?? [];

/** `repeated` are the saved results that the file has at their own time, which an earlier file may have given them. */
export async function makeMoves(scope, moves, repeated, batch) {
  const earlier = await readMoves(scope);
  const inFile = new Set(repeated.filter(({batchId}) => !batchId).map(({id}) => id));
  const confirmed = earlier.filter(({id}) => inFile.has(id));
  confirmed.forEach(({batches}) => batches.push(batch.id));
  if (moves.length + confirmed.length > 0) {
    await store(scope, moves, t('qc.import.timeFromFile'));
    const made = moves.map(({before, after}) => ({
      id: after.id,
      from: before.occurredAt,
      to: after.occurredAt,
      batches: [batch.id],
    }));
    await writeMeta(scope, KEY, [...earlier, ...made]);
  }
}

/** A result that has been deleted or given another time since is left alone. */
export async function undoMoves(scope, batch) {
  const all = await readMoves(scope);
  if (all.some(({batches}) => batches.includes(batch.id))) {
    all.forEach((move) => (move.batches = move.batches.filter((id) => id !== batch.id)));
    const undone = new Map(all.filter(({batches}) => batches.length === 0).map((move) => [move.id, move]));
    const results = await scope.records.link(await scope.records.getMany([...undone.keys()], {withoutLinks: true}));
    const moves = results
      .filter(({id, occurredAt}) => occurredAt === undone.get(id).to)
      .map((result) => movedTo(scope, result, undone.get(result.id).from));
    await store(scope, moves, t('qc.import.timeAsTyped'));
    await writeMeta(
      scope,
      KEY,
      all.filter(({batches}) => batches.length > 0),
    );
  }
}
