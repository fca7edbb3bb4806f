const EMPTY = new Uint8Array();

/**
 * SQLite cannot work inside the Files stand-in, so the engine holds a working copy of each open database.
 * From the first write until `close`, the file itself is empty, which marks the working copy as the true one.
 * That is how committed data outlives a kill or a reload. `namespace` keeps devices that share an engine apart.
 */
export function createDatabase({engine, files, namespace}) {
  const connections = new Map();
  const workingName = (path) => `/${namespace}_${path.replaceAll('/', '_')}`;

  /** True if the file still holds the database, and has to be emptied at the first write. */
  async function checkOut(path) {
    const name = workingName(path);
    const size = await files.size(path);
    if (size === null) {
      await engine.discardFile(name);
      await files.overwrite(path, EMPTY);
    } else if (size > 0) {
      await engine.importFile(name, await files.readAll(path));
    }
    return size > 0;
  }

  async function checkIn(path) {
    const name = workingName(path);
    if ((await files.size(path)) === 0) {
      await files.overwrite(path, await engine.exportFile(name));
    }
    await engine.discardFile(name);
  }

  function connect(path, isFull) {
    const name = workingName(path);
    const attached = new Map();
    const unwritten = new Set(isFull ? [path] : []);
    let closed = false;

    async function execute(sql, params = []) {
      if (closed) {
        throw new Error(`${path} is not open`);
      }
      let result;
      try {
        result = await engine.run(name, sql, params);
      } catch (error) {
        // The phone's errors carry SQLite's words and no code.
        throw new Error(error.message);
      }
      if (result.wrote) {
        for (const each of unwritten) {
          unwritten.delete(each);
          await files.overwrite(each, EMPTY);
        }
      }
      return result.rows;
    }

    async function release(alias) {
      const other = attached.get(alias);
      attached.delete(alias);
      unwritten.delete(other);
      await checkIn(other);
    }

    return {
      execute,
      async snapshotTo(target) {
        if (await files.size(target)) {
          throw new Error('output file already exists');
        }
        const copy = workingName(target);
        try {
          await execute('VACUUM INTO ?', [copy]);
          await files.append(target, await engine.exportFile(copy));
        } finally {
          await engine.discardFile(copy);
        }
      },
      async attach(other, alias) {
        if (connections.has(other) || (!closed && (await engine.inTransaction(name)))) {
          throw new Error(`Cannot attach ${other} while it is open, or within a transaction`);
        }
        await checkOut(other);
        await execute(`ATTACH ? AS ${alias}`, [workingName(other)]);
        attached.set(alias, other);
        unwritten.add(other);
      },
      async detach(alias) {
        await execute(`DETACH ${alias}`);
        await release(alias);
      },
      async close() {
        if (closed) {
          return;
        }
        closed = true;
        connections.delete(path);
        await engine.close(name);
        await Promise.all([checkIn(path), ...[...attached.keys()].map(release)]);
      },
    };
  }

  return {
    /** Opening a path again is a relaunch: the earlier connection dies, and its open transaction is lost. */
    async open(path) {
      await connections.get(path)?.close();
      const isFull = await checkOut(path);
      await engine.open(workingName(path));
      connections.set(path, connect(path, isFull));
      return connections.get(path);
    },

    // The phone has neither of these.
    connections,
    closeAll: () => Promise.all([...connections.values()].map((connection) => connection.close())),
  };
}
