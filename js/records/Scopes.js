import {inTransaction} from '../store/Database';
import {dayOf} from '../utilities/Dates';
import {logError} from '../utilities/ErrorLog';
import {onceEach} from '../utilities/Lists';
import {allTypes, typesOf} from './definitions/Definitions';
import {readRoster} from './operators/OperatorQueries';
import {createRecordReader} from './reading/RecordReader';
import {refuseWrite} from './ReadOnly';
import {createRecordWriter} from './writing/RecordWriter';

/** Gives `rules(hook, type)`: the subjects' functions of that name for that type. */
export function indexRules(ruleSets) {
  const index = {};
  for (const {for: target, ...hooks} of ruleSets) {
    const types = target === 'operator' ? [target] : (target ? typesOf(target) : allTypes).map((type) => type.id);
    for (const [name, hook] of Object.entries(hooks)) {
      index[name] ??= {};
      types.forEach((type) => (index[name][type] ??= []).push(hook));
    }
  }
  const none = [];
  return (name, type) => index[name]?.[type] ?? none;
}

/** `read(work)` and `write(work)`, which hand `work` a scope: everything that a rule or a query needs. */
export function createScopes({device, database, store, rules, planners, publishOnCommit, readOnly}) {
  function openScope(sql, operatorId) {
    const now = device.clock.now();
    const {settings, operators, renames, operator, session} = store.getState();
    const scope = {
      sql,
      device,
      rules,
      planners,
      readOnly,
      settings,
      operators,
      renames,
      now: now.toISOString(),
      today: dayOf(now),
      operatorId: operatorId ?? operator?.id,
      holderId: operator?.id,
      chosenSectionId: session.sections?.[operator?.id],
      newId: () => device.crypto.randomId(),
    };
    scope.records = createRecordReader(scope);
    return scope;
  }

  function remembering(memory) {
    const {revision} = store.getState();
    function forget(error) {
      delete memory.revision;
      throw error;
    }
    if (memory.revision !== revision) {
      const run = onceEach((call) => database.sql(...call).catch(forget), JSON.stringify);
      Object.assign(memory, {revision, sql: (...call) => run(call)});
    }
    return memory.sql;
  }

  async function commit(sql, work, {operatorId, quiet} = {}) {
    const [ifCommitted, ifFailed] = [[], []];
    const scope = openScope(sql, operatorId);
    Object.assign(scope, createRecordWriter(scope), {
      onCommit: (tidy) => ifCommitted.push(tidy),
      onFailure: (tidy) => ifFailed.push(tidy),
      async rereadRoster() {
        Object.assign(scope, await readRoster(scope));
        scope.records.forget();
      },
    });
    let tidying = ifFailed;
    try {
      const result = await inTransaction(sql, async () => {
        const done = await work(scope);
        if (!quiet || scope.operators !== store.getState().operators) {
          await publishOnCommit(scope);
        }
        return done;
      });
      tidying = ifCommitted;
      return result;
    } catch (error) {
      await logError(device, 'save', error);
      throw error;
    } finally {
      await Promise.allSettled(tidying.map((tidy) => tidy()));
    }
  }

  return {
    /** Reads that share a `memory`, at first `{}`, run each statement once until the lab changes. */
    read: async (work, memory) => work(openScope(memory ? remembering(memory) : database.sql)),

    /**
     * One transaction, signed by `operatorId` or the current operator. A `quiet` one refreshes no view, unless it has
     * changed the roster, on which every later scope relies.
     */
    write: readOnly ? refuseWrite : async (work, options) => database.exclusive((sql) => commit(sql, work, options)),
  };
}
