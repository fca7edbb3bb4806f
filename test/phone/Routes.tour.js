/* eslint-env jest */
import {Profiler} from 'react';
import {Platform, TextInput} from 'react-native';
import {act, create} from 'react-test-renderer';
import {buildDemoLab} from '../../dev/demo/DemoLab';
import {App} from '../../js/App';
import {Header} from '../../js/controls/Header';
import {Loading} from '../../js/controls/Loading';
import {Navigation} from '../../js/Navigation';
import {screens} from '../../js/Screens';
import {useGo} from '../../js/shell/Go';
import {readErrorLog} from '../../js/utilities/ErrorLog';
import {WorkbenchScreen} from '../../js/workbench/WorkbenchScreen';
import {createTestDevice} from '../support/TestDevice';
import {watchReadings} from './Readings';
import {paramsByRoute, recordsWithTops} from './Routes';

const TEXT_HOLDERS = ['Text', 'TextInput', 'RNSVGText', 'RNSVGTSpan'];
const STEP_MS = 500;

let app;
let device;
let complaints = [];
let onCommit;

// `useGo()` as a part on each of these tabs has it.
const goFrom = {};
for (const [tab, slot] of Object.entries({Workbench: 'workbench.banners', Inspection: 'inspection'})) {
  screens.parts.push({
    slot,
    Part() {
      goFrom[tab] = useGo();
      return null;
    },
  });
}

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
  await step(
    () =>
      (app = create(
        <Profiler id="app" onRender={() => onCommit?.()}>
          <App device={device} />
        </Profiler>,
      )),
  );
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
  const plainScreens = route.findAllByProps({noTyping: true});
  expect(plainScreens.some((screen) => screen.findAllByType(TextInput).length > 0)).toBe(false);
}

/** Taps a link to a route, whose first commit must come of what was read ahead. Gives the queries that it read late. */
async function openReadAhead(go, name, params) {
  const {onPressIn, onPress} = go.link((way) => way.to(name, params));
  let loadingAtFirst;
  const {ahead, late, ...wasted} = await watchReadings(async () => {
    await step(onPressIn);
    onCommit = () =>
      (loadingAtFirst ??= app.root.findAllByProps({testID: `route-${name}`})[0]?.findAllByType(Loading).length);
    await step(onPress).finally(() => (onCommit = undefined));
  });
  await expectDrawn(name);
  expect(ahead).not.toEqual([]);
  expect({loadingAtFirst, ...wasted}).toEqual({loadingAtFirst: 0, unused: [], readAgain: []});
  return late;
}

test('FirstRun', async () => {
  await launch();
  await expectDrawn('FirstRun').finally(quit);
});

describe(`the demo lab on ${Platform.OS}`, () => {
  let tabs;
  let lab;
  let params;
  beforeAll(async () => {
    await launch(buildDemoLab);
    tabs = app.root.findByType(WorkbenchScreen).props.navigation;
    lab = app.root.findByType(Navigation).props.lab;
    params = await paramsByRoute(lab);
  });
  afterAll(quit);

  const goHome = () => step(() => tabs.getParent().popToTop());

  test.each(Object.keys({...screens.views, ...screens.editors}))('%s', async (name) => {
    expect(Object.keys(params)).toContain(name);
    await step(() => tabs.getParent().push(name, params[name]));
    await expectDrawn(name).finally(goHome);
  });

  test('each tab', async () => {
    for (const name of tabs.getState().routeNames) {
      await step(() => tabs.navigate(name));
      await expectDrawn(name);
    }
  });

  describe.each([
    ['Workbench', {...screens.views, ...screens.editors}],
    ['Inspection', screens.views],
  ])('read ahead from %s', (tab, routes) => {
    // A tab that is yet to be drawn would read in the middle of a test.
    beforeAll(async () => {
      for (const name of [...tabs.getState().routeNames, tab]) {
        await step(() => tabs.navigate(name));
      }
    });

    test.each(Object.keys(routes).filter((name) => routes[name].readAhead))('%s', (name) =>
      openReadAhead(goFrom[tab], name, params[name]).finally(goHome),
    );

    // A record that is drawn before its problems looks well for a moment. Only the parts below its facts may be late.
    test('the top of each kind of record', async () => {
      const upper = screens.parts.map((part) => (part.slot === 'record' ? {} : part));
      const parts = jest.replaceProperty(screens, 'parts', upper);
      const late = new Map();
      try {
        for (const [kind, id] of await recordsWithTops(lab)) {
          late.set(kind, await openReadAhead(goFrom[tab], 'Record', {id}).finally(goHome));
        }
      } finally {
        parts.restore();
      }
      expect(late.size).toBeGreaterThan(30);
      expect([...late].filter(([, queries]) => queries.length > 0)).toEqual([]);
    });
  });
});
