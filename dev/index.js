import './page/Frame';
import {createRoot} from 'react-dom/client';
import {App} from '../js/App';
import {screens} from '../js/Screens';
import {loadFonts} from './page/Fonts';
import {createBrowserDevice} from './standins/browser/BrowserDevice';

function Notice({title, text, progress}) {
  return (
    <main className="notice">
      <h1>{title}</h1>
      <p>{text}</p>
      {progress !== undefined && <progress aria-label={title} value={progress} />}
    </main>
  );
}

const DEMO_BUILT = 'demo.built';

const root = createRoot(document.getElementById('app'));
const showNotice = (props) => root.render(<Notice {...props} />);

async function start() {
  const demo = new URLSearchParams(location.search).get('demo');
  const isDemo = demo !== null;
  const isLarge = demo === 'large';
  const storage = ['clausebook', isDemo && 'demo', isLarge && 'large'].filter(Boolean).join('-');
  const onBlocked = () =>
    showNotice({title: 'Clausebook is open in another tab', text: 'Close that tab and the app opens here.'});
  const [device] = await Promise.all([createBrowserDevice({storage, onBlocked}), loadFonts()]);

  if (isDemo && !(await device.preferences.get(DEMO_BUILT))) {
    const {installDemo} = await import('./page/InstallDemo');
    await installDemo(device, isLarge, (progress) =>
      showNotice({title: 'Setting up the demo lab', text: 'Entering its records. This happens once.', progress}),
    );
    await device.preferences.set(DEMO_BUILT, 'yes');
  }

  Object.assign(window, {standIns: device, screens});
  root.render(<App device={device} />);
}

start().catch((error) => {
  showNotice({title: 'Clausebook could not start', text: error.message});
  throw error;
});
