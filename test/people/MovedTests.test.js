import fc from 'fast-check';
import {rebuildSchedules} from '../../js/schedules/Planning';
import {RuleError, ValidationError} from '../../js/utilities/Errors';
import {addSample} from '../support/Samples';
import {openTestLab, SLIP} from '../support/TestLab';

const TODAY = '2026-03-02';

const renewalRows = (lab) =>
  lab.database.sql("SELECT record_id, due_date FROM schedule WHERE planner = 'renewals' ORDER BY 1, 2");

function unlessRefused(error) {
  if (!(error instanceof RuleError || error instanceof ValidationError)) {
    throw error;
  }
}

/** Someone holds each pair of authorizations, of which the second runs longer. */
async function labWithGrants(pick) {
  const lab = await openTestLab({today: TODAY});
  const several = (count, add) => Promise.all(Array.from({length: count}, async (_, n) => (await add(n)).id));
  const groups = await several(2, () => addSample(lab, 'device_group'));
  const devices = await several(3, () => addSample(lab, 'equipment', {group: pick(null, ...groups)}));
  const tests = await several(3, () => addSample(lab, 'test_menu', {device: pick(null, ...devices)}));
  const works = [
    ...groups.map((group) => ({group})),
    ...devices.map((device) => ({device})),
    ...tests.map((test) => ({test})),
  ];
  for (const [n, pair] of works.flatMap((one) => works.map((other) => [one, other])).entries()) {
    const {id: person} = await lab.operators.save({name: `Person ${n}`});
    for (const [index, validUntil] of ['2026-06-01', '2027-06-01'].entries()) {
      await addSample(lab, 'competency.authorization', {person, activity: 'perform_test', validUntil, ...pair[index]});
    }
  }
  return {lab, groups, devices, tests};
}

test('however tests and devices are moved, the renewals that are due are those of planning afresh', async () => {
  let movesThatMattered = 0;
  const property = fc.asyncProperty(fc.infiniteStream(fc.noBias(fc.nat(999))), async (dice) => {
    const pick = (...options) => options[dice.next().value % options.length];
    const {lab, groups, devices, tests} = await labWithGrants(pick);
    const anyPlace = () => pick({device: pick(null, ...devices)}, {group: pick(null, ...groups)});
    const moves = [
      () => lab.records.update(pick(...devices), {group: pick(null, ...groups)}, SLIP),
      () => lab.records.update(pick(...tests), anyPlace(), SLIP),
      () => lab.records.update(pick(...tests), {withdrawnOn: pick(null, null, TODAY)}, SLIP),
    ];
    for (let step = 0; step < 50; step++) {
      const before = await renewalRows(lab);
      await pick(...moves)().catch(unlessRefused);
      const stored = await renewalRows(lab);
      await lab.write(rebuildSchedules, {quiet: true});
      expect(stored).toEqual(await renewalRows(lab));
      movesThatMattered += Number(stored.length !== before.length);
    }
    await lab.close();
  });
  await fc.assert(property, {seed: 15189, numRuns: 2, endOnFailure: true});
  expect(movesThatMattered).toBeGreaterThan(20);
}, 120000);
