import {createStore} from 'zustand/vanilla';
import {dayOf} from '../utilities/Dates';
import {logError} from '../utilities/ErrorLog';
import {readRoster} from './operators/OperatorQueries';
import {selectPins} from './pins/PinQueries';
import {countsByCategory} from './reading/RecordQueries';
import {settleSettings, stagedSettings} from './Settings';

function currentOperator({operators, session}) {
  const active = operators.filter((operator) => operator.active);
  return active.find(({id}) => id === session.operatorId) ?? active[0];
}

const readShared = async (scope) => ({
  pins: await selectPins(scope),
  counts: await countsByCategory(scope),
  isStale: false,
});

/**
 * What all three views share: `{settings, session, operators, renames, operator, pins, counts, today, revision}`.
 * History stays in SQLite, and the screen in view reads its part again whenever `revision` moves. `isStale` says that a
 * reload failed.
 */
export async function openLabStore({clock, preferences}, database) {
  const load = async (sql) => ({
    settings: await settleSettings({sql}, preferences),
    ...(await readRoster({sql})),
    ...(await readShared({sql})),
  });

  const store = createStore(() => ({revision: 0, draftChanges: 0}));
  const publish = (changes) =>
    store.setState((state) => ({
      ...changes,
      operator: currentOperator({...state, ...changes}),
      today: dayOf(clock.now()),
      revision: state.revision + 1,
    }));
  publish({...(await database.exclusive(load)), session: {...JSON.parse(await preferences.get('session'))}});

  function markStale(error) {
    publish({isStale: true});
    return logError({clock, preferences}, 'reload', error);
  }

  return {
    store,

    refresh: () => database.exclusive((sql) => load(sql).then(publish, markStale)),

    /**
     * The last step of a write. The store is read inside the transaction and set before anyone else has a turn, so it
     * never lags behind the database, and nothing can fail once the write has committed.
     */
    async publishOnCommit(scope) {
      const staged = await stagedSettings(scope);
      const {operators, renames} = scope;
      const shared = {settings: staged ?? scope.settings, operators, renames, ...(await readShared(scope))};
      scope.onCommit(async () => publish(shared));
      scope.onCommit(async () => staged && settleSettings(scope, preferences));
    },

    /** What belongs to this phone and not to the lab: who is signing, and whether an inspector holds it. */
    session: {
      update: (changes) =>
        database.exclusive(async () => {
          const session = {...store.getState().session, ...changes};
          await preferences.set('session', JSON.stringify(session));
          publish({session});
        }),
    },
  };
}
