import {useTranslation} from 'react-i18next';
import {Board} from '../controls/Board';
import {ItemCard} from '../controls/ItemCard';
import {useListedCount} from '../groups/ListedCount';
import {translateDefinition} from '../locale/Locale';
import {categoryOf} from '../records/definitions/Definitions';
import {LabScreen} from '../shell/LabScreen';
import {Later} from '../shell/Later';
import {LinkCard} from '../shell/LinkCard';
import {Slot} from '../shell/Parts';
import {useLabState} from '../store/LabContext';

function RegisterCard({category}) {
  const {t} = useTranslation();
  const count = useListedCount(category);
  const {icon, title} = categoryOf(category);
  return (
    <LinkCard
      icon={icon}
      title={translateDefinition(title)}
      subtitle={t('settings.setUp', {count})}
      to="Records"
      params={{category}}
    />
  );
}

export function SettingsScreen() {
  const {t} = useTranslation();
  const department = useLabState((state) => state.settings.department);
  const leadDays = useLabState((state) => state.settings.leadDays);
  const activeOperators = useLabState((state) => state.operators.filter((operator) => operator.active).length);
  return (
    <LabScreen inTabs title={t('shell.tabs.Settings')} subtitle={department}>
      <Board title={t('settings.boards.lab')}>
        <LinkCard
          icon="hospital-building"
          title={t('settings.department')}
          subtitle={t('settings.leadDays', {count: leadDays})}
          to="Department"
        />
        <LinkCard
          icon="account-multiple-outline"
          title={t('settings.operators.title')}
          subtitle={t('settings.operators.active', {count: activeOperators})}
          to="Operators"
        />
        <RegisterCard category="section" />
        <RegisterCard category="device_group" />
        <RegisterCard category="env_limit" />
        <RegisterCard category="qc_series" />
        <RegisterCard category="qc_panel" />
        <RegisterCard category="checklist" />
        <Slot name="settings.lab" />
      </Board>
      <Later>
        <Board title={t('settings.boards.data')}>
          <Slot name="settings.data" />
          <LinkCard
            icon="history"
            title={t('settings.audit.title')}
            subtitle={t('settings.audit.hint')}
            to="AuditLog"
          />
        </Board>
        <Board title={t('settings.boards.assessment')}>
          <Slot name="settings.assessment" />
        </Board>
        <Board title={t('settings.boards.about')}>
          <Slot name="settings.about" />
          <ItemCard
            icon="cellphone-lock"
            title={t('settings.offline.title')}
            subtitle={t('settings.offline.message')}
          />
          <ItemCard icon="information-outline" title={t('settings.disclaimer')} subtitle={t('common.disclaimer')} />
        </Board>
      </Later>
    </LabScreen>
  );
}
