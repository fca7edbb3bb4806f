import {LIST} from '../store/Sql';

// Unsaved forms. They are no part of the record, so they are not audited and refresh no view.
// The key of an edit's draft is its record's id.

export const isInDraft = async ({sql}, text) =>
  (await sql('SELECT 1 FROM draft WHERE instr(data, ?) LIMIT 1', [text])).length > 0;

export const removeDrafts = ({sql}, keys) => sql(`DELETE FROM draft WHERE key IN ${LIST}`, [JSON.stringify(keys)]);

/** `lab.drafts` */
export const createDrafts = (lab) => ({
  get: (key) =>
    lab.read(async ({sql, readOnly}) => {
      const [row] = readOnly ? [] : await sql('SELECT data, saved_at FROM draft WHERE key = ?', [key]);
      return row && {values: JSON.parse(row.data), savedAt: row.saved_at};
    }),

  keep: (key, values) =>
    lab.write(
      ({sql, now}) =>
        sql('INSERT OR REPLACE INTO draft (key, data, saved_at) VALUES (?, ?, ?)', [key, JSON.stringify(values), now]),
      {quiet: true},
    ),

  discard: (key) => lab.write((scope) => removeDrafts(scope, [key]), {quiet: true}),
});
