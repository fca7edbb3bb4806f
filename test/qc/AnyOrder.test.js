import fc from 'fast-check';
import {judgeResults} from '../../js/qc/Westgard';
import {at, openTestLab, SLIP} from '../support/TestLab';
import {addSeries, EVERY_RULE} from './QcLab';

// Mostly above the mean, so that the long rules are hit too.
const VALUES = [100.5, 101, 102.5, 103, 103, 104.5, 105];

const FIELDS = {
  level: fc.nat(1),
  value: fc.constantFrom(...VALUES, ...VALUES, 100, 107, 95),
  occurredAt: fc
    .tuple(fc.constantFrom('2026-03-03', '2026-03-04'), fc.nat(9))
    .map(([day, hour]) => at(day, `${hour}:00`)),
  runId: fc.constantFrom(null, ...'abcdefgh'),
  problemCorrected: fc.nat(24).map((n) => n === 12),
};

const entry = fc.record(FIELDS);
const step = fc.oneof(
  {weight: 5, arbitrary: fc.record({add: fc.tuple(entry)})},
  {weight: 1, arbitrary: fc.record({add: fc.array(entry, {minLength: 2, maxLength: 6})})},
  {weight: 3, arbitrary: fc.record({which: fc.nat(), edit: fc.record(FIELDS, {requiredKeys: []})})},
  {weight: 1, arbitrary: fc.record({which: fc.nat(), remove: fc.integer({min: 1, max: 2})})},
);

test('results entered in any order, with edits and deletions, have the verdicts of one pass in date order', async () => {
  const rulesHit = new Set();

  async function holdsAfterEach(steps) {
    const lab = await openTestLab();
    const levels = [await addSeries(lab, {rules: EVERY_RULE}), await addSeries(lab, {level: '2', rules: EVERY_RULE})];
    const inputOf = ({level, ...input}) => ({
      ...input,
      ...(level >= 0 && {series: levels[level].id}),
      action: 'Checked',
    });
    const ids = [];
    for (const {add, edit, remove, which} of steps) {
      if (add) {
        ids.push(...(await lab.records.addMany('iqc.quantitative', add.map(inputOf))).map(({id}) => id));
      } else if (edit && ids.length > 0) {
        await lab.records.update(ids[which % ids.length], inputOf(edit), SLIP);
      } else if (ids.length > 0) {
        await lab.records.removeMany(ids.splice(which % ids.length, remove), 'Entered in error');
      }

      const stored = (await lab.records.find({of: 'iqc', oldestFirst: true, withoutLinks: true})).map(
        ({values}) => values,
      );
      const onePass = judgeResults(stored.map((values) => ({...values, seriesId: values.series})));
      const verdictOf = ({violations = [], accepted}) => `${accepted} ${violations}`;
      expect(stored.map(verdictOf)).toEqual(onePass.map(verdictOf));
      onePass.forEach(({violations}) => violations.forEach((rule) => rulesHit.add(rule)));
    }
  }

  const steps = fc.array(step, {minLength: 50, maxLength: 70});
  await fc.assert(fc.asyncProperty(steps, holdsAfterEach), {
    seed: 15189,
    numRuns: 20,
    unbiased: true,
    endOnFailure: true,
  });

  expect(rulesHit).toEqual(new Set(EVERY_RULE));
}, 120000);
