import {useTranslation} from 'react-i18next';
import {Text} from '../controls/Text';
import {FieldsScreen} from '../form/FieldsScreen';
import {defaultsOf} from '../records/definitions/FieldReaders';
import {OPERATOR_FIELDS, roleOf} from '../records/operators/Operators';
import {useGo} from '../shell/Go';
import {LabScreen} from '../shell/LabScreen';
import {LinkCard} from '../shell/LinkCard';
import {useLab, useLabState} from '../store/LabContext';

export function OperatorsScreen() {
  const {t} = useTranslation();
  const go = useGo();
  const operators = useLabState((state) => state.operators);
  return (
    <LabScreen
      title={t('settings.operators.title')}
      fab={{label: t('settings.operators.add'), onPress: () => go.to('Operator')}}>
      <Text muted>{t('settings.operators.hint')}</Text>
      {[...operators]
        .sort((one, other) => other.active - one.active)
        .map((operator) => (
          <LinkCard
            key={operator.id}
            icon={operator.active ? 'account-outline' : 'account-off-outline'}
            title={operator.name}
            subtitle={roleOf(operator)}
            chip={operator.active ? undefined : {tone: 'neutral', label: t('settings.operators.inactive')}}
            to="Operator"
            params={{id: operator.id}}
          />
        ))}
    </LabScreen>
  );
}

/** Route `Operator`: `{id}`, or none to add one. */
export function OperatorScreen({route}) {
  const {t} = useTranslation();
  const lab = useLab();
  const operator = useLabState((state) => state.operators.find(({id}) => id === route.params.id));
  return (
    <FieldsScreen
      title={operator?.name ?? t('settings.operators.add')}
      fields={OPERATOR_FIELDS.filter((field) => operator || field.key !== 'active')}
      initialValues={operator ?? defaultsOf(OPERATOR_FIELDS)}
      onSave={lab.operators.save}
    />
  );
}
