import {useTranslation} from 'react-i18next';
import {FieldsScreen} from '../form/FieldsScreen';
import {SETTING_FIELDS} from '../records/Settings';
import {useLab, useLabState} from '../store/LabContext';
import {AuditLogCard, AuditLogScreen} from './AuditLogScreen';
import {OperatorScreen, OperatorsScreen} from './OperatorScreens';

function DepartmentScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  const settings = useLabState((state) => state.settings);
  return (
    <FieldsScreen
      title={t('settings.department')}
      fields={SETTING_FIELDS}
      initialValues={settings}
      onSave={lab.settings.update}
    />
  );
}

export const settingsScreens = {
  views: {AuditLog: AuditLogScreen},
  editors: {
    Department: DepartmentScreen,
    Operators: OperatorsScreen,
    Operator: OperatorScreen,
  },
  parts: [{slot: 'clause', for: '8.4', Part: AuditLogCard}],
};
