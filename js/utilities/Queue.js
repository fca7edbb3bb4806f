const ignore = () => {};

/** Gives `enqueue(work)`, which starts `work` once all earlier work has ended, well or badly. */
export function createQueue() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.then(ignore, ignore);
    return turn;
  };
}
