const METHODS = ['open', 'run', 'inTransaction', 'close', 'importFile', 'exportFile', 'discardFile'];

/** SqliteEngine.js in a worker, where it can keep files. Calls `onBlocked` if it has to wait for another tab. */
export async function startWorkerEngine({storage, onBlocked}) {
  const worker = new Worker(new URL('./SqliteWorker.js', import.meta.url));
  const calls = new Map();
  let lastId = 0;

  function call(method, args) {
    return new Promise((resolve, reject) => {
      lastId += 1;
      worker.postMessage({id: lastId, method, args});
      calls.set(lastId, {resolve, reject});
    });
  }

  worker.onmessage = ({data: {blocked, id, result, error}}) => {
    if (blocked) {
      onBlocked();
    } else if (error) {
      calls.get(id).reject(error);
    } else {
      calls.get(id).resolve(result);
    }
    calls.delete(id);
  };

  await call('start', [storage]);
  return Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method, args)]));
}
