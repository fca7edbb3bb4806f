import {readFile} from 'node:fs/promises';
import {test as base, expect} from '@playwright/test';
import {openDemo, openReferenceLab} from './DemoCopy';

const USUAL_TIME = new Date(2027, 0, 7, 10);
const DEMO_TIME = new Date(2027, 0, 7, 20);
const REFERENCE_TIME = new Date(2027, 0, 7, 8, 30);
const NO_PAGE_LIMIT = 4294967294;

/** What a person does to the phone around the app, through the stand-ins that dev/index.js exposes. */
function createPhone(page) {
  const crash = new Promise((resolve) => page.once('pageerror', resolve));

  async function withDevice(action, argument) {
    const started = page.waitForFunction(() => window.standIns, null, {timeout: 0});
    const device = await Promise.race([started, crash.then((error) => Promise.reject(error))]);
    return device.evaluate(action, argument);
  }

  const sql = (text, params = []) =>
    withDevice(({database}, query) => [...database.connections.values()][0].execute(...query), [text, params]);

  async function holding(word, action) {
    await withDevice(({database}, held) => {
      const [connection] = database.connections.values();
      const {execute} = connection;
      const released = new Promise((resolve) => (connection.release = resolve));
      connection.execute = async (statement, params) => {
        await (statement.includes(held) && released);
        return execute.call(connection, statement, params);
      };
    }, word);
    await action();
    await withDevice(({database}) => [...database.connections.values()][0].release());
  }

  async function during(action, eventName) {
    const [event] = await Promise.all([page.waitForEvent(eventName), action()]);
    return event;
  }

  /** Resolves once the app shows its first screen. */
  async function open(address = '/') {
    await page.goto(address);
    await withDevice(() => {});
    await page.locator('.notice').waitFor({state: 'detached'});
    await page.getByRole('heading', {level: 1}).waitFor();
  }

  return {
    sql,
    open,
    async openDemo() {
      await page.clock.install({time: DEMO_TIME});
      await openDemo({open, withDevice}, base.info().project.outputDir);
    },
    async openReferenceLab() {
      await page.clock.install({time: REFERENCE_TIME});
      await openReferenceLab({open, withDevice});
    },
    /** Until the page is loaded again, the app's statements go unanswered, and its files are free to be changed. */
    kill: () =>
      withDevice(({database}) => {
        database.connections.forEach((connection) => (connection.execute = () => new Promise(() => {})));
        return database.closeAll();
      }),
    /** No save ends until `action` has. */
    whileSavesWait: (action) => holding('COMMIT', action),
    whileReadsWait: (action) => holding('SELECT', action),
    /** Packs the database into the smallest pages and allows no more, so a row over 512 bytes cannot fit. */
    async fillDisk() {
      await sql('PRAGMA page_size = 512');
      await sql('VACUUM');
      await sql('PRAGMA max_page_count = 1');
      await withDevice(({files}) => files.setFreeSpace(0));
    },
    async freeDisk() {
      await sql(`PRAGMA max_page_count = ${NO_PAGE_LIMIT}`);
      await withDevice(({files}) => files.setFreeSpace(8 * 1024 ** 3));
    },
    denyNotifications: () => withDevice(({notifier}) => notifier.setAllowed(false)),
    reminders: () => withDevice(({notifier}) => notifier.scheduled()),
    /** Answers the picker or camera that `action` opens with a path, or with one or more `{name, mime, bytes}`. */
    async chooseFile(file, action) {
      const chooser = await during(action, 'filechooser');
      const payloadOf = ({name, mime, bytes}) => ({name, mimeType: mime, buffer: Buffer.from(bytes)});
      await chooser.setFiles(typeof file === 'string' ? file : [file].flat().map(payloadOf));
    },
    async catchShared(action) {
      const download = await during(action, 'download');
      return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
    },
    /** The page that `action` prints or opens in the viewer. */
    async catchOpened(action) {
      const tab = await during(action, 'popup');
      await tab.waitForLoadState();
      return tab;
    },
  };
}

/** Fails the journey on any console error, uncaught error or request that leaves the page's origin. */
async function watchForFaults({context, baseURL}, run) {
  const faults = [];
  context.on('console', (message) => {
    if (message.type() === 'error') {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  context.on('request', (request) => {
    const {origin, protocol} = new URL(request.url());
    if (/^https?:$/.test(protocol) && origin !== baseURL) {
      faults.push(`Request to ${request.url()}`);
    }
  });
  context.on('page', (page) => page.on('websocket', (socket) => faults.push(`Socket to ${socket.url()}`)));
  await run(faults);
  expect(faults).toEqual([]);
}

/** No journey sees the real date. One that needs another time installs its own. */
async function startClock({context}, run) {
  await context.clock.install({time: USUAL_TIME});
  await run();
}

export const test = base.extend({
  usualTime: [startClock, {auto: true}],
  faults: [watchForFaults, {auto: true}],
  phone: ({page}, run) => run(createPhone(page)),
});

export {expect};
