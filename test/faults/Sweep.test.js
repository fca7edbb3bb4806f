import {openLab} from '../../js/Lab';
import {contentsOf, leftoversOf, rememberKeys} from '../backup/Labs';
import {createTestDevice} from '../support/TestDevice';
import {at} from '../support/TestLab';
import {atEachStep, withFault} from './Injection';
import {WRITES} from './Writes';

// Reminders follow a write on a timer, and would take steps of their own.
jest.useFakeTimers();

const emptyPhone = () => createTestDevice({now: new Date(at('2026-03-05'))});

async function copyOf({files, preferences}, phone = emptyPhone(), folder = 'data') {
  for (const path of await files.pathsUnder(folder)) {
    await phone.files.overwrite(path, await files.readAll(path));
  }
  await Promise.all(preferences.keys().map(async (key) => phone.preferences.set(key, await preferences.get(key))));
  return phone;
}

/** The lab's tables, attachments and settings, and what its views are showing. */
async function stateOf(lab) {
  const {counts, operators, operator, pins} = lab.store.getState();
  const meta = await lab.database.sql(`SELECT * FROM meta WHERE key != 'pendingSettings'`);
  return JSON.stringify({...(await contentsOf(lab)), meta, counts, operators, operator, pins}, null, 1);
}

/** A copy of the phone with the form still open. Each try of the write is given the same ids, so tries compare. */
async function rehearse(original, kind, write) {
  const phone = await copyOf(original);
  rememberKeys(phone);
  const {device, during} = withFault(phone, kind);
  const lab = await openLab(device);
  await copyOf(original, phone, 'data/waiting');
  function tryWrite(nth = Infinity) {
    let ids = 0;
    phone.crypto.randomId = () => `${String(++ids).padStart(8, '0')}-0000-4000-8000-000000000000`;
    phone.crypto.randomBytes = (count) => new Uint8Array(count);
    return during(() => write(lab), nth);
  }
  async function stateAtNextLaunch() {
    await phone.database.closeAll();
    const next = await openLab(phone);
    const state = await stateOf(next);
    expect(await leftoversOf(next)).toEqual([]);
    await phone.database.closeAll();
    return state;
  }
  return {lab, tryWrite, stateAtNextLaunch};
}

async function sweep(original, kinds, write) {
  const unharmed = await rehearse(original, 'error', write);
  const [before, picked] = [await stateOf(unharmed.lab), await leftoversOf(unharmed.lab)];
  await unharmed.tryWrite();
  const after = await unharmed.stateAtNextLaunch();
  expect(after).not.toBe(before);

  for (const kind of kinds) {
    let rehearsal;
    const outcomes = await atEachStep(async (nth) => {
      rehearsal ??= await rehearse(original, kind, write);
      const {lab, tryWrite, stateAtNextLaunch} = rehearsal;
      const outcome = await tryWrite(nth);
      if (outcome === 'refused') {
        // The same lab goes on to the next step, so the save that works in the end follows every failure.
        await lab.drafts.discard('another form');
        expect([await stateOf(lab), await leftoversOf(lab)]).toEqual([before, picked]);
        return outcome;
      }
      rehearsal = undefined;
      if (outcome === 'killed') {
        expect([before, after]).toContain(await stateAtNextLaunch());
      } else {
        expect(await stateOf(lab)).toBe(after);
        expect(await stateAtNextLaunch()).toBe(after);
      }
      return outcome;
    });
    expect(outcomes[0]).toBe(kind === 'kill' ? 'killed' : 'refused');
  }
}

// A kill loses a transaction whole, so it is tried on the writes that also reach files or preferences.
const KILLED = ['first run', 'settings', 'a record with attachments'];

describe('a full disk or an I/O error at any step saves all or nothing, and says which', () => {
  const phone = emptyPhone();
  const made = {};

  test.each(Object.entries(WRITES))('%s', async (name, {prepare, write}) => {
    const preparing = await openLab(phone);
    const input = await prepare?.(preparing, made);
    await preparing.close();
    const original = await copyOf(phone);

    const lab = await openLab(phone);
    await copyOf(original, phone, 'data/waiting');
    [made[name]] = [await write(lab, made, input)].flat();
    await lab.close();

    await sweep(original, ['error', 'full', ...(KILLED.includes(name) ? ['kill'] : [])], (copy) =>
      write(copy, made, input),
    );
  });
});
