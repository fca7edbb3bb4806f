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
  const isInCache = (path) => path.startsWith('cache/') && !path.split('/').includes('..');
  const inCache =
    (service, name, position = 0) =>
    (...given) =>
      isInCache(given[position]) ? device[service][name](...given) : refuseWrite();
  return overriding(device, {
    database: {open: refuseWrite},
    preferences: overriding(device.preferences, {set: refuseWrite}),
    printer: overriding(device.printer, {toPdf: inCache('printer', 'toPdf', 1)}),
    files: overriding(device.files, {
      append: inCache('files', 'append'),
      remove: inCache('files', 'remove'),
      copy: inCache('files', 'copy', 1),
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
