import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../controls/AppIcon';
import {Banner} from '../controls/Banner';
import {Board} from '../controls/Board';
import {Button} from '../controls/Button';
import {ItemCard} from '../controls/ItemCard';
import {Screen} from '../controls/Screen';
import {FormField} from '../form/FormField';
import {submitWith} from '../form/Submit';
import {FIRST_RUN_FIELDS} from '../records/Settings';
import {Slot} from '../shell/Parts';
import {useLab} from '../store/LabContext';

export function FirstRunScreen() {
  const {t} = useTranslation();
  const lab = useLab();
  return (
    <Form onSubmit={submitWith(lab.settings.setUp)}>
      {({form, submitError}) => (
        <Screen
          title={t('settings.firstRun.title')}
          subtitle={t('settings.firstRun.subtitle')}
          right={<AppIcon size={56} />}
          top={submitError && <Banner tone="problem" message={submitError} />}
          footer={<Button label={t('settings.firstRun.start')} onPress={() => form.submit()} />}>
          <Board title={t('settings.firstRun.yourLab')}>
            {FIRST_RUN_FIELDS.map((field) => (
              <FormField key={field.key} field={field} />
            ))}
          </Board>
          <ItemCard
            icon="cellphone-lock"
            title={t('settings.offline.title')}
            subtitle={t('settings.offline.message')}
          />
          <ItemCard
            icon="bell-outline"
            title={t('settings.firstRun.reminders')}
            subtitle={t('settings.firstRun.permission')}
          />
          <ItemCard icon="information-outline" title={t('settings.disclaimer')} subtitle={t('common.disclaimer')} />
          <Slot name="firstRun" />
        </Screen>
      )}
    </Form>
  );
}
