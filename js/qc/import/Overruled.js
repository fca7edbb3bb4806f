import {readMeta, writeMeta} from '../../store/Meta';
import {RESULT} from '../Results';
import {forgetTyped} from './Typed';

// An analyser repeats earlier days in each export. A result that was corrected or deleted since it was imported must not
// come back from the next file, so what the file said of it is kept, as `[identity, batchId]`.

const KEY = 'qcOverruled';
const MOST_KEPT = 500;

const identityOf = (series, {occurredAt, value}) => `${series} ${occurredAt} ${value}`;

const asInFile = (result) =>
  result && identityOf(result.values.series, {occurredAt: result.occurredAt, value: result.values.value});

const readAll = async (scope) => (await readMeta(scope, KEY)) ?? [];

export const overruledRules = {
  for: RESULT,
  async afterWrite(scope, changes) {
    const overruled = changes
      .filter(({before, after}) => before?.batchId && asInFile(before) !== asInFile(after))
      .map(({before}) => [asInFile(before), before.batchId]);
    if (overruled.length > 0) {
      await writeMeta(scope, KEY, [...overruled, ...(await readAll(scope))].slice(0, MOST_KEPT));
    }
  },
};

/** Gives `wasOverruled(series, row)`. */
export async function readOverruled(scope) {
  const known = new Map(await readAll(scope));
  return (series, {values}) => known.size > 0 && known.has(identityOf(series?.id, values));
}

/** The importer's `remove`. The rows of an import that is undone can be imported again. */
export async function removeImported(scope, results, reason, batch) {
  const others = (await readAll(scope)).filter(([, batchId]) => batchId !== batch.id);
  await scope.removeMany(
    results.map(({id}) => id),
    reason,
  );
  await writeMeta(scope, KEY, others);
  await forgetTyped(scope, batch);
}
