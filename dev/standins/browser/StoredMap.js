const STORE = 'entries';

function settled(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = request.onabort = ({target}) => reject(target.error);
  });
}

/** A Map that outlives a reload, for the keys that `keeps` accepts. `set` and `delete` resolve once stored. */
export async function openStoredMap(name, keeps = () => true) {
  const opening = indexedDB.open(name);
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  const db = await settled(opening);
  const entries = new Map(await settled(db.transaction(STORE).objectStore(STORE).getAll()));

  async function store(key, change) {
    if (keeps(key)) {
      const transaction = db.transaction(STORE, 'readwrite');
      change(transaction.objectStore(STORE));
      await settled(transaction);
    }
  }

  return {
    keys: () => entries.keys(),
    get: (key) => entries.get(key),
    set(key, value) {
      entries.set(key, value);
      return store(key, (stored) => stored.put([key, value], key));
    },
    delete(key) {
      entries.delete(key);
      return store(key, (stored) => stored.delete(key));
    },
  };
}
