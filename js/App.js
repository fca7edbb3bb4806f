import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {ControlsProvider} from './controls/ControlsProvider';
import {Loading} from './controls/Loading';
import {openLab} from './Lab';
import {i18n} from './locale/Locale';
import {Navigation} from './Navigation';
import {screens} from './Screens';
import {CannotOpenScreen} from './shell/CannotOpenScreen';
import {CrashGuard} from './shell/CrashGuard';
import {JobScreen} from './shell/JobScreen';
import {ScreensContext} from './shell/Parts';
import {DeviceContext} from './utilities/DeviceContext';
import {logError} from './utilities/ErrorLog';
import {whileAwake} from './utilities/Jobs';

// Android can remount the app while the last lab is still closing, and two may not hold the database at once.
let lastClosed = Promise.resolve();

function OpenedLab({device}) {
  const [attempt, setAttempt] = useState(0);
  const [{lab, error, progress}, setOutcome] = useState({});

  useEffect(() => {
    // A small lab is done in one step, and is shown no percentage.
    const onProgress = (next) => next.fraction !== 0 && setOutcome({progress: next});
    const opening = lastClosed.then(() => whileAwake(device, () => openLab(device, {onProgress})));
    opening.then(
      (opened) => setOutcome({lab: opened}),
      (failure) => {
        logError(device, 'launch', failure);
        setOutcome({error: failure});
      },
    );
    return () => {
      setOutcome({});
      lastClosed = Promise.allSettled([opening.then((opened) => opened.close())]);
    };
  }, [device, attempt]);

  if (error) {
    return <CannotOpenScreen device={device} error={error} onRetry={() => setAttempt(attempt + 1)} />;
  }
  if (progress) {
    return <JobScreen job={{progress}} stages="jobs.opening" title={i18n.t('common.appName')} />;
  }
  return lab ? <Navigation lab={lab} /> : <Loading />;
}

export function App({device}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ScreensContext value={screens}>
        <DeviceContext value={device}>
          <ControlsProvider>
            <CrashGuard>
              <OpenedLab device={device} />
            </CrashGuard>
          </ControlsProvider>
        </DeviceContext>
      </ScreensContext>
    </I18nextProvider>
  );
}
