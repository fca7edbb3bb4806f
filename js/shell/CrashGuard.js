import {Component} from 'react';
import {Button} from '../controls/Button';
import {EmptyState} from '../controls/EmptyState';
import {Screen} from '../controls/Screen';
import {errorText, t} from '../locale/Locale';
import {DeviceContext} from '../utilities/DeviceContext';
import {logError} from '../utilities/ErrorLog';

/** Keeps a fault in one screen from taking the app down with it. */
export class CrashGuard extends Component {
  static contextType = DeviceContext;

  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  componentDidCatch(error) {
    logError(this.context, 'screen', error);
  }

  render() {
    const {children, onBack} = this.props;
    if (!this.state.error) {
      return children;
    }
    return (
      <Screen
        title={t('shell.crash.title')}
        onBack={onBack}
        footer={
          <>
            {onBack && <Button kind="outlined" label={t('shell.crash.goBack')} onPress={onBack} />}
            <Button label={t('common.tryAgain')} onPress={() => this.setState({error: null})} />
          </>
        }>
        <EmptyState icon="alert-circle-outline" title={t('shell.crash.safe')} message={errorText(this.state.error)} />
      </Screen>
    );
  }
}
