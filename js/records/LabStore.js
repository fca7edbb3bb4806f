import {createStore} from 'zustand/vanilla';
import {dayOf} from '../utilities/Dates';
import {selectOperators} from './OperatorQueries';
import {countsByCategory} from './RecordQueries';
import {settleSettings} from './Settings';

function currentOperator({operators, session}) {
  const active = operators.filter((operator) => operator.active);
  return active.find(({id}) => id === session.operatorId) ?? active[0];
}

/**
 * What all three views share: `{settings, session, operators, operator, counts, today, revision}`. History stays in
 * SQLite, and the screen in view reads its part again whenever `revision` moves.
 */
export async function openLabStore({clock, preferences}, database) {
  const load = () =>
    database.exclusive(async (sql) => ({
      settings: await settleSettings({sql}, preferences),
      operators: await selectOperators({sql}),
      counts: await countsByCategory({sql}),
    }));

  const store = createStore(() => ({revision: 0}));
  const publish = (changes) =>
    store.setState((state) => ({
      ...changes,
      operator: currentOperator({...state, ...changes}),
      today: dayOf(clock.now()),
      revision: state.revision + 1,
    }));
  publish({...(await load()), session: {...JSON.parse(await preferences.get('session'))}});

  return {
    store,

    // It follows a commit, so it never rejects: a save reported as failed would be entered twice.
    refresh: () => load().then(publish, () => publish({})),

    /** What belongs to this phone and not to the lab: who is signing, and whether an inspector holds it. */
    session: {
      async update(changes) {
        const session = {...store.getState().session, ...changes};
        await preferences.set('session', JSON.stringify(session));
        publish({session});
      },
    },
  };
}
