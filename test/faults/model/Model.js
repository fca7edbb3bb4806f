import {typeOf, typesOf} from '../../../js/records/definitions/Definitions';

// What the lab should hold, kept from what was typed: `{entries, imports, leadDays}`. An entry is
// `{id, type, input, files}`, in the order of entry. A document's also has `versions`, each `{state, author, input}`.

export const entriesOf = ({entries}, name) => {
  const types = typesOf(name).map(({id}) => id);
  return entries.filter(({type}) => types.includes(type));
};

export const newestFirst = (entries) =>
  [...entries].sort((one, other) => new Date(one.input.occurredAt) - new Date(other.input.occurredAt)).reverse();

/** A panel's run also names that panel's device. */
export const entriesNaming = ({entries}, id) =>
  entries.filter(
    ({input}) =>
      Object.keys(input).some((key) => key !== 'operatorId' && input[key] === id) ||
      (input.panel && entries.find((entry) => entry.id === input.panel)?.input.device === id),
  );

export function forget(model, ids) {
  model.entries = model.entries.filter(({id}) => !ids.includes(id));
}

export const inForce = ({versions}) => versions.find(({state}) => state === 'published');

function follow(model, entry, [key, ...rest]) {
  const value = entry.input[key];
  return value && rest.length > 0
    ? follow(
        model,
        model.entries.find(({id}) => id === value),
        rest,
      )
    : value;
}

export function clausesOf(model, entry) {
  const {clauseRefs, filing, evidenceWhen} = typeOf(entry.type);
  if (entry.isWithdrawn || (evidenceWhen && !entry.input[evidenceWhen.field])) {
    return [];
  }
  const further = entry.versions
    ? inForce(entry)?.input.clauseRefs
    : (entry.keptClauses ?? filing?.clauses[follow(model, entry, filing.by.split('.'))]);
  return [...clauseRefs, ...(further ?? [])];
}
