import {RuleError} from '../utilities/Errors';

// What the inspector's lab is built from. It is given nothing that can change the lab.

export async function refuseWrite() {
  throw new RuleError('errors.readOnly');
}

// A statement that starts with WITH can go on to write, but not inside a subquery.
const onlySelecting = (sql) => (statement, params) => {
  if (/^\s*WITH\b/i.test(statement)) {
    return sql(`SELECT * FROM (${statement})`, params);
  }
  return /^\s*SELECT\b/i.test(statement) ? sql(statement, params) : refuseWrite();
};

const overriding = (service, methods) => Object.assign(Object.create(service), methods);

function readOnlyDevice(device) {
  // Exports are made in cache/.
  const isInCache = (path) => path.startsWith('cache/') && !path.includes('../');
  const inCache = (name) => (path, bytes) => (isInCache(path) ? device.files[name](path, bytes) : refuseWrite());
  return overriding(device, {
    database: {open: refuseWrite},
    preferences: overriding(device.preferences, {set: refuseWrite}),
    files: overriding(device.files, {
      append: inCache('append'),
      remove: inCache('remove'),
      copy: (from, to) => (isInCache(to) ? device.files.copy(from, to) : refuseWrite()),
      move: refuseWrite,
    }),
  });
}

export const readOnlyParts = ({device, database, session, ...parts}) => ({
  ...parts,
  device: readOnlyDevice(device),
  database: {sql: onlySelecting((statement, params) => database.sql(statement, params))},
  // The Inspection tab hands the phone over and takes it back.
  session: {
    ...session,
    update: (changes) => ('operatorId' in changes || 'sections' in changes ? refuseWrite() : session.update(changes)),
  },
});
