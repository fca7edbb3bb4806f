import {LIST} from '../store/Sql';
import {typeOf, typesOf} from './definitions/Definitions';
import {readFields} from './definitions/FieldReaders';
import {isBlank} from './definitions/Values';

// Unsaved forms. They are no part of the record, so they are not audited, and move `draftChanges` but no `revision`.
// A draft belongs to whoever last typed in it. Its `place`, `{route, params, title}`, is the form that it was typed in.

export const isInDraft = async ({sql}, text) =>
  (await sql('SELECT 1 FROM draft WHERE instr(data, ?) LIMIT 1', [text])).length > 0;

/** Removes the drafts with these keys, and those that change the records with these ids. */
export const removeDrafts = ({sql}, keys) =>
  sql(`DELETE FROM draft WHERE key IN ${LIST} OR place ->> '$.params.id' IN ${LIST}`, [
    JSON.stringify(keys),
    JSON.stringify(keys),
  ]);

// A draft whose author is not known is anyone's.
async function ownDrafts({sql, readOnly, operatorId}) {
  const rows = readOnly
    ? []
    : await sql('SELECT * FROM draft WHERE operator_id IS NULL OR operator_id = ? ORDER BY saved_at DESC, rowid DESC', [
        operatorId,
      ]);
  return rows.map((row) => ({
    key: row.key,
    values: JSON.parse(row.data),
    place: JSON.parse(row.place),
    savedAt: row.saved_at,
  }));
}

const isOfNewRecord = ({place: {params}}) => Boolean(params?.type) && !params.id;

/** Gives each draft its `record`: the one that it changes or, as far as it can be read, the one that it would become. */
async function withRecords(scope, drafts) {
  const stored = await scope.records.getMany(
    drafts.flatMap(({place}) => place.params?.id ?? []),
    {withoutLinks: true},
  );
  const unsaved = ({type, ...input}) => ({type, values: readFields(typeOf(type).inputFields, input, scope).values});
  const described = drafts.map((draft) => ({
    ...draft,
    record: isOfNewRecord(draft) ? unsaved(draft.values) : stored.find(({id}) => id === draft.place.params?.id),
  }));
  await scope.records.link(described.flatMap(({record}) => record ?? []));
  return described;
}

/** The keys of the values that say what a form was opened for: an audit, a device, a person, an area or a month. */
export function targetKeysOf(typeId, prefill = {}) {
  const {fields, linkFields, subject = []} = typeOf(typeId);
  const isChosen = (field) => linkFields.includes(field) || (field.type === 'select' && !field.multiple);
  return fields
    .filter((field) => isChosen(field) || subject.includes(field.key) || field.month || field.hidden)
    .map(({key}) => key)
    .filter((key) => !isBlank(prefill[key]));
}

function belongsAt({route, params}, draft) {
  const {values, place} = draft;
  if (place.route !== route || place.params.id !== params.id || place.params.step !== params.step) {
    return false;
  }
  if (!isOfNewRecord(draft)) {
    return true;
  }
  const keys = [params, place.params].flatMap(({prefill}) => targetKeysOf(values.type, prefill));
  return (
    typesOf(params.type).includes(typeOf(values.type)) &&
    keys.every((key) => [values[key], place.params.prefill?.[key] ?? []].flat().includes(params.prefill?.[key]))
  );
}

/** `lab.drafts`. It gives out only the current operator's. */
export function createDrafts(lab) {
  const select = (isWanted) =>
    lab.read(async (scope) => {
      // While the operator's PIN is due, someone else may have the phone.
      const isOpen = ({values}) => scope.viewer?.operatorId || !(values.type && typeOf(values.type).private);
      const drafts = (await ownDrafts(scope)).filter(isWanted).filter(isOpen);
      return drafts.length > 0 ? withRecords(scope, drafts) : [];
    });

  const countChange = () => lab.store.setState(({draftChanges}) => ({draftChanges: draftChanges + 1}));
  const change = (work) =>
    lab.write(
      (scope) => {
        scope.onCommit(countChange);
        return work(scope);
      },
      {quiet: true},
    );

  return {
    /** `[{key, values, place, savedAt, record}]`, the latest first. */
    list: () => select(() => true),
    get: async (key) => (await select((draft) => draft.key === key))[0],

    /** Those that were begun in this form, for the same target. */
    at: (place) => select((draft) => belongsAt(place, draft)),

    keep: (key, values, place = {params: {}}) =>
      change(({sql, now, operatorId}) =>
        sql('INSERT OR REPLACE INTO draft (key, data, place, operator_id, saved_at) VALUES (?, ?, ?, ?, ?)', [
          key,
          JSON.stringify(values),
          JSON.stringify(place),
          operatorId,
          now,
        ]),
      ),

    discard: (key) => change((scope) => removeDrafts(scope, [key])),
  };
}
