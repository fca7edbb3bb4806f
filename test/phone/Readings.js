/* eslint-env jest */
import * as ReadAhead from '../../js/store/ReadAhead';

const isSameAs = (one) => (other) => one.load === other.load && one.key === other.key;
const named = (queries) => queries.map(({load, key}) => `${load.name} ${key}`);

/** The queries of an `action` that were read `ahead` or `late`, and which of the former were `unused` or `readAgain`. */
export async function watchReadings(action) {
  const {askedAhead} = ReadAhead;
  const late = [];
  // A query that is paused looks for an answer too, but asks for no `reading`.
  const missing = (query) => ({
    get reading() {
      late.push(query);
      return undefined;
    },
  });
  const spies = [
    jest.spyOn(ReadAhead, 'readAhead'),
    jest
      .spyOn(ReadAhead, 'askedAhead')
      .mockImplementation((lab, load, key) => askedAhead(lab, load, key) ?? missing({load, key})),
  ];
  try {
    await action();
    const [begun, taken] = spies.map(({mock}) => mock.results.map(({value}) => value));
    const ahead = begun.flatMap(({asked}) => asked);
    return {
      ahead: named(ahead),
      late: named(late),
      unused: named(ahead.filter((query) => !taken.includes(query))),
      readAgain: named(ahead.filter((query) => [...ahead, ...late].filter(isSameAs(query)).length > 1)),
    };
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
