import {useTranslation} from 'react-i18next';
import {LabScreen} from '../shell/LabScreen';
import {Slot} from '../shell/Parts';

export function WorkbenchScreen() {
  const {t} = useTranslation();
  return (
    <LabScreen inTabs title={t('shell.tabs.Workbench')}>
      <Slot name="workbench.banners" />
      <Slot name="workbench.boards" />
    </LabScreen>
  );
}
