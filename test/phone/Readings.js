/* eslint-env jest */
import * as ReadAhead from '../../js/store/ReadAhead';

const isSameAs = (one) => (other) => one.load === other.load && one.key === other.key;
const named = (queries) => queries.map(({load, key}) => `${load.name} ${key}`);

/** Of the queries that are read ahead during `action`: all, those that nothing drew from, and those read once more. */
export async function watchReadings(action) {
  const spies = [jest.spyOn(ReadAhead, 'readAhead'), jest.spyOn(ReadAhead, 'askedAhead')];
  const [begun, sought] = spies.map(({mock}) => mock);
  try {
    await action();
    const ahead = begun.results.flatMap(({value}) => value.asked);
    const taken = sought.results.map(({value}) => value);
    const afresh = sought.calls.filter((call, index) => !taken[index]).map(([, load, key]) => ({load, key}));
    return {
      ahead: named(ahead),
      unused: named(ahead.filter((query) => !taken.includes(query))),
      readAgain: named(ahead.filter((query) => [...ahead, ...afresh].filter(isSameAs(query)).length > 1)),
    };
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
