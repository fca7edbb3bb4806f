import {Banner} from '../controls/Banner';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {Screen} from '../controls/Screen';
import {errorText, t} from '../locale/Locale';
import {Slot} from './Parts';

export function CannotOpenScreen({device, error, onRetry}) {
  return (
    <Screen title={t('common.appName')} footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        icon="database-alert-outline"
        title={t('shell.cannotOpen.title')}
        message={t('shell.cannotOpen.kept')}
      />
      <Banner tone="problem" title={t('shell.cannotOpen.why')} message={error.key ? errorText(error) : error.message} />
      <Slot name="cannotOpen" device={device} onRestored={onRetry} />
    </Screen>
  );
}
