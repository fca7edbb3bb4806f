import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './js/App';
import {camera} from './js/device/Camera';
import {clock} from './js/device/Clock';
import {crypto} from './js/device/Crypto';
import {database} from './js/device/Database';
import {DatePicker} from './js/device/DatePicker';
import {display} from './js/device/Display';
import {files} from './js/device/Files';
import {startNotifier} from './js/device/Notifier';
import {preferences} from './js/device/Preferences';
import {printer} from './js/device/Printer';
import {sharer} from './js/device/Sharer';

const device = {
  database,
  preferences,
  files,
  camera,
  notifier: startNotifier(),
  sharer,
  crypto,
  printer,
  display,
  clock,
  DatePicker,
};

const Clausebook = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Clausebook);
