import fc from 'fast-check';
import {sheetKindsOf} from '../../js/monthEnd/Kinds';
import {readContents} from '../../js/monthEnd/Sheets';
import {rebuildSchedules} from '../../js/schedules/Planning';
import {addDays, addMonths, startOfMonth} from '../../js/utilities/Dates';
import {RuleError, ValidationError} from '../../js/utilities/Errors';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, SLIP} from '../support/TestLab';

const FIRST_MONTH = '2026-01-01';
const SECTIONS = [null, 'Chemistry', 'Wards'];

// Mostly work that is owed no sheet, whose sheets come and go with what is entered.
const RECIPES = {
  equipment: ({pick, one, past}) => ({
    calibIntervalDays: pick(null, null, 30),
    lastCalibDate: pick(null, past()),
    maintIntervalDays: pick(null, null, 45),
    inServiceOn: pick(null, null, past()),
    section: pick(...SECTIONS),
    group: pick(null, one('device_group')),
  }),
  device_group: ({pick}) => ({section: pick(...SECTIONS)}),
  test_menu: ({pick}) => ({section: pick(...SECTIONS)}),
  'calibration.calibration': ({pick, one}) => ({device: one('equipment'), outcome: pick('pass', 'pass', 'fail')}),
  'maintenance.plan': ({pick, one, past}) => ({
    device: one('equipment'),
    frequency: pick('monthly', 'yearly', 'yearly'),
    firstDue: pick(past(), '2027-06-01'),
    endedOn: pick(null, null, past()),
  }),
  'maintenance.performed': ({pick, one}) => ({device: one('equipment'), plan: pick(null, one('maintenance.plan'))}),
  'equipment_event.fault': ({one}) => ({device: one('equipment'), takenOutOfService: true}),
  'equipment_event.return_to_service': ({pick, one}) => ({device: one('equipment'), needsQc: pick(true, false)}),
  'equipment_event.recall_or_adverse': ({pick, one, past}) => ({
    device: one('equipment'),
    closedOn: pick(null, past()),
  }),
  'equipment_event.retirement': ({one}) => ({device: one('equipment')}),
  env_limit: ({pick, past}) => ({section: pick(...SECTIONS), endedOn: pick(null, null, past())}),
  environment: ({one}) => ({limit: one('env_limit')}),
  checklist: ({pick}) => ({frequency: pick('monthly', 'yearly'), section: pick(...SECTIONS)}),
  'safety.routine_check': ({one}) => ({checklist: one('checklist')}),
  qc_series: ({pick, one, past}) => ({
    ...pick({test: one('test_menu')}, {device: one('equipment')}, {group: one('device_group')}),
    endedOn: pick(null, past()),
  }),
  'iqc.quantitative': ({pick, one}) => ({series: one('qc_series'), value: pick('100', '120')}),
  'iqc.qualitative': ({pick, one}) => ({
    device: pick(null, one('equipment')),
    analyte: 'hCG',
    outcome: pick('as_expected', 'invalid'),
  }),
  qc_panel: ({pick, one}) => ({
    test: one('test_menu'),
    device: pick(null, one('equipment')),
    due: pick('new_lot', 'when_used'),
  }),
  'iqc.panel': ({one}) => ({panel: one('qc_panel')}),
  'reagent.lot': ({pick, one, past}) => ({
    test: one('test_menu'),
    receivedAt: '2025-10-01',
    expiry: '2028-01-01',
    openedOn: past(),
    finishedOn: pick(null, past()),
  }),
  nonconformity: ({one}) => ({sourceRecord: one('iqc.quantitative')}),
  'cycle.pause': ({pick, past}) => ({
    recordType: pick('maintenance.performed', 'safety.routine_check', 'iqc.panel', 'audit.sheet'),
    from: past(),
    resumesOn: addDays(past(), 40),
  }),
};

const AT_FIRST = ['device_group', 'test_menu', 'equipment', 'equipment', 'qc_series', 'checklist'];

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'add', 'edit', 'edit', 'remove', 'wait', 'sign', 'sign', 'withdraw'),
  type: fc.constantFrom(...Object.keys(RECIPES)),
  dice: fc.infiniteStream(fc.noBias(fc.nat(999))),
});

function monthsOver(lab) {
  const months = [];
  for (let month = FIRST_MONTH; month < startOfMonth(lab.store.getState().today); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

async function play(lab, {action, type, dice}) {
  const {today} = lab.store.getState();
  const records = await lab.records.find({of: Object.keys(RECIPES), withoutLinks: true});
  const pick = (...options) => options[dice.next().value % options.length];
  const one = (wanted) => pick(...records.filter((record) => record.type === wanted))?.id;
  const past = () => addDays(today, -pick(0, 0, 10, 25, 50));
  const record = pick(...records);
  const actions = {
    add: async () => addSample(lab, type, {...RECIPES[type]({pick, one, past}), occurredAt: at(past())}),
    edit() {
      const changes = Object.entries({...RECIPES[record.type]({pick, one, past}), occurredAt: at(past())});
      return lab.records.update(
        record.id,
        Object.fromEntries([pick(...changes)]),
        pick({}, SLIP, {...SLIP, appliesFrom: past()}),
      );
    },
    remove: () => lab.records.remove(record.id, 'Mistake'),
    wait: () => moveClock(lab, addDays(today, pick(9, 20, 35))),
    async sign() {
      for (const month of monthsOver(lab)) {
        const unsigned = (await lab.monthEnd.sheets(month)).filter(({isSigned}) => !isSigned);
        await lab.monthEnd.sign(
          unsigned.filter(() => pick(true, true, true, true, true, false)),
          {comment: 'Seen'},
        );
      }
    },
    withdraw: async () =>
      lab.signOffs.withdraw(pick(...(await lab.records.find({of: 'audit.sheet'})))?.id ?? '', 'Too soon'),
  };
  await actions[action]().catch((error) => {
    if (action === 'sign' || !(error instanceof RuleError || error instanceof ValidationError)) {
      throw error;
    }
  });
}

const storedRows = (lab) =>
  lab.database.sql(
    `SELECT planner, track, source_id, part, record_id, due_date FROM schedule WHERE type = 'audit.sheet' ORDER BY 1, 2, 3, 4`,
  );

/** A month has a card only if its screen has a sheet to sign, and has one then unless the month before is due too. */
async function expectCardsOfDueSheets(lab) {
  const cards = (await lab.schedules.open({sourceType: 'month_end'})).map(({part}) => part);
  const reopened = (await lab.schedules.open({sourceType: 'sign_off'})).map(({sourceId}) => sourceId);
  let wasDue = false;
  for (const month of monthsOver(lab)) {
    const due = (await lab.monthEnd.sheets(month)).filter((sheet) => sheet.isDue);
    const isDue = due.some(({record}) => !record);
    expect([month, cards.includes(month) || (isDue && wasDue)]).toEqual([month, isDue]);
    expect(reopened).toEqual(expect.arrayContaining(due.flatMap(({record}) => record?.id ?? [])));
    wasDue = isDue;
  }
}

const findingsOf = ({figures, exceptions}) => [figures, exceptions.map(({reason, days}) => [reason, days])];

/** A sheet that reads as signed says what signing it now would. */
async function expectSignedSheetsToHold(lab) {
  for (const {values, links} of await lab.records.find({of: 'audit.sheet', state: ['clean', 'with_exceptions']})) {
    const [now] = await lab.read((scope) => {
      const kind = sheetKindsOf(scope).find(({log}) => log === values.log);
      return readContents(scope, kind, values.month, [{thing: links.thing, covered: links.covered ?? []}]);
    });
    expect(findingsOf(values.contents)).toEqual(findingsOf(now));
  }
}

test('after any mix of changes, the cards are those of the Month end screen, and of planning afresh, and what is signed still holds', async () => {
  const reasonsSeen = new Set();
  const property = fc.asyncProperty(fc.array(step, {minLength: 50, maxLength: 50}), async (steps) => {
    const lab = await openTestLab({today: '2026-01-20'});
    for (const type of AT_FIRST) {
      await addSample(lab, type);
    }
    await moveClock(lab, '2026-03-03');
    for (const next of steps) {
      await play(lab, next);
      const stored = await storedRows(lab);
      await lab.write(rebuildSchedules, {quiet: true});
      expect(stored).toEqual(await storedRows(lab));
      await expectCardsOfDueSheets(lab);
      await expectSignedSheetsToHold(lab);
      stored.forEach(({track, part}) => reasonsSeen.add(`${track.slice(11)} ${part}`));
    }
    await lab.close();
  });
  await fc.assert(property, {seed: 15189, numRuns: 8, endOnFailure: true});
  expect([...reasonsSeen]).toEqual(expect.arrayContaining(['qc shown', 'maintenance shown', 'routine_check shown']));
}, 240000);
