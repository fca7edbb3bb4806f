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
import {ScreensContext} from './shell/Parts';

// Android can remount the app while the last lab is still closing, and two may not hold the database at once.
let lastClosed = Promise.resolve();

function OpenedLab({device}) {
  const [attempt, setAttempt] = useState(0);
  const [{lab, error}, setOutcome] = useState({});

  useEffect(() => {
    const opening = lastClosed.then(() => openLab(device));
    opening.then(
      (opened) => setOutcome({lab: opened}),
      (failure) => setOutcome({error: failure}),
    );
    return () => {
      setOutcome({});
      lastClosed = Promise.allSettled([opening.then((opened) => opened.close())]);
    };
  }, [device, attempt]);

  if (error) {
    return <CannotOpenScreen device={device} error={error} onRetry={() => setAttempt(attempt + 1)} />;
  }
  return lab ? <Navigation lab={lab} /> : <Loading />;
}

export function App({device}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ScreensContext value={screens}>
        <ControlsProvider>
          <CrashGuard>
            <OpenedLab device={device} />
          </CrashGuard>
        </ControlsProvider>
      </ScreensContext>
    </I18nextProvider>
  );
}
