/* eslint-env jest */
import {Platform} from 'react-native';
import {act, create} from 'react-test-renderer';
import {buildDemoLab} from '../../dev/demo/DemoLab';
import {App} from '../../js/App';
import {Header} from '../../js/controls/Header';
import {Loading} from '../../js/controls/Loading';
import {Navigation} from '../../js/Navigation';
import {screens} from '../../js/Screens';
import {readErrorLog} from '../../js/utilities/ErrorLog';
import {WorkbenchScreen} from '../../js/workbench/WorkbenchScreen';
import {createTestDevice} from '../support/TestDevice';
import {paramsByRoute} from './Routes';

const TEXT_HOLDERS = ['Text', 'TextInput', 'RNSVGText', 'RNSVGTSpan'];
const STEP_MS = 500;

let app;
let device;
let complaints = [];

jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
jest.spyOn(console, 'error').mockImplementation((...words) => complaints.push(words.join(' ')));

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets time pass after an action, until the app has stopped asking its database. */
async function step(action) {
  await act(async () => action());
  await wait(0);
  const [connection] = device.database.connections.values();
  const execute = jest.spyOn(connection, 'execute');
  do {
    execute.mockClear();
    await wait(STEP_MS);
  } while (execute.mock.calls.length > 0);
  execute.mockRestore();
}

async function launch(fill) {
  device = {...createTestDevice({now: new Date(2027, 0, 7, 20)}), DatePicker: () => null};
  await fill?.(device);
  await step(() => (app = create(<App device={device} />)));
}

const quit = () => act(async () => app.unmount());

/** A phone draws text only inside a Text, where a browser draws it anywhere. */
function bareTextIn(node, isInText = false) {
  if (typeof node === 'string') {
    return isInText ? [] : [node];
  }
  const holdsText = typeof node.type === 'string' ? TEXT_HOLDERS.includes(node.type) : isInText;
  return node.children.flatMap((child) => bareTextIn(child, holdsText));
}

async function expectDrawn(name) {
  const faults = [...complaints, ...(await readErrorLog(device))];
  complaints = [];
  await device.preferences.set('errorLog', '[]');
  expect(faults).toEqual([]);

  const route = app.root.findByProps({testID: `route-${name}`});
  expect(route.findByType(Header).props.title).toMatch(/\S/);
  expect(route.findAllByType(Loading)).toHaveLength(0);
  expect(bareTextIn(route)).toEqual([]);
}

test('FirstRun', async () => {
  await launch();
  await expectDrawn('FirstRun').finally(quit);
});

describe(`the demo lab on ${Platform.OS}`, () => {
  let tabs;
  let params;
  beforeAll(async () => {
    await launch(buildDemoLab);
    tabs = app.root.findByType(WorkbenchScreen).props.navigation;
    params = await paramsByRoute(app.root.findByType(Navigation).props.lab);
  });
  afterAll(quit);

  test.each(Object.keys({...screens.views, ...screens.editors}))('%s', async (name) => {
    expect(Object.keys(params)).toContain(name);
    await step(() => tabs.getParent().push(name, params[name]));
    await expectDrawn(name).finally(() => step(() => tabs.getParent().popToTop()));
  });

  test('each tab', async () => {
    for (const name of tabs.getState().routeNames) {
      await step(() => tabs.navigate(name));
      await expectDrawn(name);
    }
  });
});
