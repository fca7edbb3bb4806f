/** A `live` hook that asks `valuesOfEach(scope, records, day)` once for all the records of its type read together. */
export function liveTogether(valuesOfEach) {
  const answers = new WeakMap();

  async function ask(scope, records, day) {
    const values = await valuesOfEach(scope, records, day);
    return new Map(records.map((record, index) => [record, values[index]]));
  }

  return async (scope, record, batch, day) => {
    if (!answers.has(batch)) {
      answers.set(
        batch,
        ask(
          scope,
          batch.filter(({type}) => type === record.type),
          day,
        ),
      );
    }
    return (await answers.get(batch)).get(record);
  };
}
