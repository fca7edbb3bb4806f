/** A `live` hook that asks `valuesOfEach(scope, records)` once for all the records of its type that are read together. */
export function liveTogether(valuesOfEach) {
  const answers = new WeakMap();

  async function ask(scope, records) {
    const values = await valuesOfEach(scope, records);
    return new Map(records.map((record, index) => [record, values[index]]));
  }

  return async (scope, record, batch) => {
    if (!answers.has(batch)) {
      answers.set(
        batch,
        ask(
          scope,
          batch.filter(({type}) => type === record.type),
        ),
      );
    }
    return (await answers.get(batch)).get(record);
  };
}
