import {t, translateDefinition} from '../../locale/Locale';
import {byName, distinct} from '../../utilities/Lists';
import {allTypes, categoryOf} from '../definitions/Definitions';
import {PLAIN_ENTITIES} from './LogQueries';

/** The `[{value, label}]` by which the audit log can be narrowed, under each key of its filter. */
export const logChoicesOf = ({operators, pins}) => ({
  operatorId: operators.map(({id, name}) => ({value: id, label: name})),
  category: [
    ...distinct(allTypes.map(({id}) => categoryOf(id))).map(({id, title}) => ({
      value: id,
      label: translateDefinition(title),
    })),
    ...PLAIN_ENTITIES.map((value) => ({value, label: t(`settings.entities.${value}`)})),
  ].sort((one, other) => byName(one.label, other.label)),
  action: Object.entries(t('form.history.actions', {returnObjects: true}))
    .filter(([action]) => !action.startsWith('pin_') || Object.keys(pins).length > 0)
    .map(([value, label]) => ({value, label})),
});
