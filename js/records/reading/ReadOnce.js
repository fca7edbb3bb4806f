const answersByReader = new WeakMap();

const entryOf = (map, key, make) => map.get(key) ?? map.set(key, make()).get(key);

/**
 * Makes `read(scope, key)` share its answer among the callers in one scope, until a record changes there. It must read
 * only records, and no caller may alter what it gives.
 */
export const readOnce = (read) => (scope, key) => {
  const answers = entryOf(answersByReader, scope.records, () => new Map());
  return entryOf(
    entryOf(answers, read, () => new Map()),
    key,
    () => read(scope, key),
  );
};

export const forgetAnswers = ({records}) => answersByReader.delete(records);
