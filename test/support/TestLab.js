/* eslint-env jest */
import {openLab} from '../../js/Lab';
import {atLocalTime} from '../../js/utilities/Dates';
import {createTestDevice} from './TestDevice';

/** The instant of a local time: `at('2026-03-05')` or `at('2026-03-05', '07:30')`. */
export const at = (day, time = '10:00') => atLocalTime(day, ...time.split(':').map(Number)).toISOString();

const devices = [];
afterEach(() => Promise.all(devices.splice(0).map((device) => device.database.closeAll())));

/** A lab just set up by Maya Okafor, on a test device whose clock stands at that local time. */
export async function openTestLab({today = '2026-03-05', time} = {}) {
  const device = createTestDevice({now: new Date(at(today, time))});
  devices.push(device);
  const lab = await openLab(device);
  await lab.settings.setUp({department: 'Clinical Chemistry', name: 'Maya Okafor'});
  return lab;
}

export function moveClock(lab, day, time) {
  lab.device.clock.set(new Date(at(day, time)));
  return lab.refresh();
}

export async function relaunch(lab) {
  await lab.close();
  return openLab(lab.device);
}

/** The options of an edit that corrects a saved value. */
export const SLIP = {reason: 'Typing mistake'};

export const currentOperator = (lab) => lab.store.getState().operator;

export const tileCount = (lab, category) => lab.store.getState().counts[category] ?? 0;

/** What a refused save says about its fields: `{fieldKey: 'problems.required'}`. */
export async function problemsOf(saving) {
  const error = await saving.then(
    () => new Error('It was saved'),
    (refusal) => refusal,
  );
  if (!error.problems) {
    throw error;
  }
  return Object.fromEntries(Object.entries(error.problems).map(([field, {key}]) => [field, key]));
}

/** A file as a form holds it once the user has picked it. */
export function pickFile(lab, {name = 'certificate.pdf', mime = 'application/pdf', bytes = '%PDF-1.4'} = {}) {
  lab.device.files.queuePick({name, mime, bytes});
  return lab.attachments.pick('files');
}
