/* eslint-env jest */
import {typesOf} from '../../../js/records/definitions/Definitions';
import {isSignedOff} from '../../../js/records/definitions/SignOff';
import {inputOf} from '../../../js/records/definitions/Values';
import {addDays} from '../../../js/utilities/Dates';
import {exportBackup, restore} from '../../backup/Labs';
import {currentOperator, moveClock, pickFile, relaunch, SLIP} from '../../support/TestLab';
import {commitImport, previewLines} from '../Importing';
import {documentStep, followEdit} from './DocumentSteps';
import {authorizeMany, shareAndUndo} from './GroupSteps';
import {anyInput, recentTime, WORDS} from './Inputs';
import {entriesNaming, entriesOf, forget} from './Model';
import {changePin, PRIVATE, showCovered} from './PinSteps';
import {mendAndReplaceLot} from './QcSteps';
import {confirmClock, enterStudyRun, reviewReadings, signAgain, withdrawSignOff} from './SignOffSteps';

// A step acts on the lab first, so that a refusal leaves the model as it was.

export const MODELLED = ['any', 'env_limit', 'qc_series', 'qc_panel', 'checklist', 'cycle', 'handover', 'work_log'];
export const REGISTERS = [
  'equipment',
  'test_menu',
  'env_limit',
  'qc_series',
  'qc_panel',
  'checklist',
  'document',
  'supplier.provider',
];
const DAILY = ['environment', 'iqc.quantitative', 'calibration', 'maintenance', 'equipment_event', 'safety.chemical'];

const anyKind = ({dice}) => dice.pick([MODELLED, MODELLED, dice.pick(REGISTERS), dice.pick(DAILY), dice.pick(DAILY)]);
const anyEntry = (world) =>
  world.dice.pick(entriesOf(world.model, anyKind(world))) ?? world.dice.pick(world.model.entries);
const anyFiles = async ({lab, dice}) => (dice.oneIn(5) ? [await pickFile(lab, {name: `${dice.roll(99)}.pdf`})] : []);
const namesOf = (files) => files.map(({name}) => name);

// A routine check takes its checklist's clauses once, and no later change to that checklist refiles it.
const keptClausesOf = ({values}) => values.checklist && (values.clauseRefs ?? []);

export async function add(world, type = world.dice.pick(typesOf(anyKind(world))).id) {
  const [input, attachments] = [await anyInput(world, type), await anyFiles(world)];
  const {id, values} = await world.lab.records.add(type, {...input, attachments});
  const standing = input.approvedOutside ? {state: 'published'} : {state: 'draft', author: input.operatorId};
  const versions = type === 'document' ? [{...standing, input, readers: []}] : undefined;
  world.model.entries.push({
    id,
    type,
    input,
    files: namesOf(attachments),
    versions,
    keptClauses: keptClausesOf({values}),
    enteredBy: currentOperator(world.lab).id,
  });
  if (input.takeOutOfService && input.outcome === 'fail') {
    const faults = await world.lab.records.find({of: 'equipment_event.fault', linkedTo: input.device});
    const fault = faults.sort((one, other) => one.seq - other.seq).pop();
    world.model.entries.push({id: fault.id, type: fault.type, input: inputOf(fault), files: []});
  }
}

/** A record that the current operator may read, since a covered one can be neither edited nor deleted. */
async function anyOpenEntry(world) {
  const entry = anyEntry(world);
  return (await world.lab.records.get(entry.id, {withoutLinks: true})).withheld ? anyOpenEntry(world) : entry;
}

async function edit(world) {
  const entry = await anyOpenEntry(world);
  const changes = await anyInput(world, entry.type, entry.id);
  const kept = (await world.lab.attachments.of(entry.id)).filter(() => !world.dice.oneIn(3));
  const attachments = [...kept, ...(await anyFiles(world))];
  const appliesFrom = addDays(world.lab.store.getState().today, -world.dice.pick([0, 1, 9]));
  const options = world.dice.pick([{}, SLIP, SLIP, {...SLIP, appliesFrom}, {...SLIP, appliesFrom}]);
  const edited = await world.lab.records.update(entry.id, {...changes, attachments}, options);
  if (edited.values.checklist !== entry.input.checklist) {
    entry.keptClauses = keptClausesOf(edited);
  }
  followEdit(entry, changes, namesOf(attachments));
}

/** Whatever has happened since, a record takes a note and nothing else about it changes. */
async function annotate(world) {
  const {records} = world.lab;
  const entry = await anyOpenEntry(world);
  const record = await records.get(entry.id, {withoutLinks: true});
  const {values, day} = record;
  const isAwaitingAction = values.accepted === false && !values.action;
  if (!entry.versions && !isAwaitingAction && !isSignedOff(record)) {
    entry.input.note = world.dice.pick(WORDS);
    const {note} = entry.input;
    await expect(records.update(entry.id, {note}, SLIP)).resolves.toEqual(
      expect.objectContaining({day, values: {...values, note}}),
    );
  }
}

function forgetUnnamed(model, ids) {
  forget(model, ids);
  expect(ids.flatMap((id) => entriesNaming(model, id))).toEqual([]);
}

async function remove(world) {
  const {id} = await anyOpenEntry(world);
  await world.lab.records.remove(id, 'A mistake');
  forgetUnnamed(world.model, [id]);
}

const SHEETS = {
  equipment({lab, dice}) {
    const [assetNo, name] = [`EQ-${dice.roll(20)}`, dice.pick(WORDS)];
    return {
      cells: {'Asset no': assetNo, Name: name},
      input: {assetNo, name, occurredAt: lab.device.clock.now().toISOString()},
    };
  },
  environment(world) {
    const limit = world.dice.pick(entriesOf(world.model, 'env_limit'));
    const input = {limit: limit?.id, value: '4', occurredAt: recentTime(world)};
    return {cells: {Location: limit?.input.location, Date: input.occurredAt, Temperature: input.value}, input};
  },
  'safety.waste'(world) {
    const input = {wasteType: 'sharps', area: world.dice.pick(WORDS), occurredAt: recentTime(world)};
    return {cells: {Date: input.occurredAt, 'Waste type': 'Sharps', Area: input.area}, input};
  },
  maintenance(world) {
    const device = world.dice.pick(entriesOf(world.model, 'equipment'));
    const input = {device: device?.id, work: 'Oiled', occurredAt: recentTime(world)};
    return {cells: {'Asset no': device?.input.assetNo, Date: input.occurredAt, Work: input.work}, input};
  },
};

const lineOf = (cells) => cells.map((cell = 'None') => `"${cell.replaceAll('"', '""')}"`).join();

async function importSheet(world) {
  const {lab, model, dice} = world;
  const kind = dice.pick(Object.keys(SHEETS));
  const rows = Array.from({length: 1 + dice.roll(4)}, () => SHEETS[kind](world));
  const lines = [Object.keys(rows[0].cells), ...rows.map(({cells}) => Object.values(cells))].map(lineOf);
  const preview = await previewLines(lab, kind, ...lines);
  const accepted = rows.filter((row, index) => !preview.rejected.some(({number}) => number === index + 2));
  const batch = await commitImport(lab, preview);
  const added = (await lab.records.find({of: kind, batchId: batch.id})).sort((one, other) => one.seq - other.seq);
  expect(added).toHaveLength(accepted.length);
  model.entries.push(...added.map(({id, type}, index) => ({id, type, input: accepted[index].input, files: []})));
  model.imports.push({batch, ids: added.map(({id}) => id)});
}

async function undoImport({lab, model, dice}) {
  const chosen = dice.pick(model.imports);
  if (chosen) {
    await lab.imports.undo(chosen.batch, 'The wrong file');
    model.imports = model.imports.filter((other) => other !== chosen);
    forgetUnnamed(model, chosen.ids);
  }
}

function changeOperator({lab, dice}) {
  const {id} = dice.pick([{}, ...lab.store.getState().operators]);
  return lab.operators.save({id, name: dice.pick(['Jun Tan', 'Zoë Adler', 'Ravi', 'Cobas']), active: !dice.oneIn(4)});
}

async function changeSettings({lab, model, dice}) {
  const leadDays = dice.roll(70);
  await lab.settings.update({leadDays});
  model.leadDays = leadDays;
}

const jumpClock = ({lab, dice}) =>
  moveClock(
    lab,
    addDays(lab.store.getState().today, dice.pick([0, 1, 1, 3, 45, 400, -1, -30])),
    dice.pick(['00:00', '10:00', '23:59']),
  );

async function restart(world) {
  world.lab = await relaunch(world.lab);
}

export async function backUp(world) {
  world.backup = {bytes: await exportBackup(world.lab), model: structuredClone(world.model)};
}

async function restoreBackup(world) {
  await expect(restore(world.lab, world.backup.bytes)).resolves.toBeUndefined();
  world.model = structuredClone(world.backup.model);
}

async function addAndShowPrivate(world) {
  await add(world, world.dice.pick(PRIVATE));
  await showCovered(world);
}

const times = (count, step) => Array(count).fill(step);

/** Each step as many times as it is likely. */
export const STEPS = [
  times(36, add),
  times(16, edit),
  times(14, documentStep),
  times(8, annotate),
  times(7, remove),
  times(5, jumpClock),
  times(4, importSheet),
  times(3, changeOperator),
  times(3, changePin),
  times(3, addAndShowPrivate),
  times(2, undoImport),
  times(2, restart),
  times(2, backUp),
  times(4, reviewReadings),
  times(3, enterStudyRun),
  times(3, withdrawSignOff),
  times(4, signAgain),
  times(3, shareAndUndo),
  times(2, authorizeMany),
  times(2, mendAndReplaceLot),
  confirmClock,
  changeSettings,
  restoreBackup,
].flat();
