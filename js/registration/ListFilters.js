import {t, translateDefinition} from '../locale/Locale';
import {typesOf} from '../records/definitions/Definitions';
import {optionLabel} from '../records/definitions/Describe';

const statesOf = (types) => [
  ...new Map(
    types.flatMap((type) => type.states.filter((state) => !state.live)).map((state) => [state.id, state]),
  ).values(),
];

/** The dropdowns that narrow a list by kind, state and `filterBy` field, and the `kind` and filter that were chosen. */
export function listFiltersOf(base, chosen) {
  const dropdowns = [];
  function offer(id, label, anyLabel, options) {
    const value = options.find((option) => option.value === chosen[id])?.value;
    if (options.length > 1) {
      dropdowns.push({id, label, value: value ?? '', options: [{value: '', label: anyLabel}, ...options]});
    }
    return value;
  }

  const kinds = typesOf(base.of).map((type) => ({value: type.id, label: translateDefinition(type.title)}));
  const of = offer('kind', t('form.kind'), t('registration.anyKind'), kinds) ?? base.of;
  const types = typesOf(of);

  const field = types[0].fieldsByKey[types[0].filterBy];
  const values = field?.options.map((option) => ({value: option, label: optionLabel(field, option)}));
  const value = field && offer('field', translateDefinition(field.label), t('registration.anyType'), values);

  const states = statesOf(types).map((state) => ({value: state.id, label: translateDefinition(state.label)}));
  const state = base.state ?? offer('state', t('form.state'), t('registration.anyState'), states);
  const listed = statesOf(types).find(({id}) => id === state)?.lists ?? of;

  return {
    dropdowns,
    kind: of,
    narrowing: {of: listed, state, ...(value && {where: {...base.where, [field.key]: value}})},
  };
}
