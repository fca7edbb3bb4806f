import {addDays} from '../../../js/utilities/Dates';
import {CHEMISTRY_ANALYSER} from './catalogue/Equipment';

const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

const approvalOf = ({lab, day}) => ({
  outcome: 'acceptable',
  approvedBy: lab.store.getState().operator.id,
  approvedOn: day,
});

function verify({lab, tests}, analyte, study) {
  const {device, unit} = tests[analyte].values;
  return lab.records.add('method.verification', {analyte, test: tests[analyte].id, device, unit, ...study});
}

function precisionOf({chance}, runCount, targets) {
  const materials = Object.entries(targets).map(([level, target]) => ({
    level,
    target,
    claimedRepeatabilityCv: 1.5,
    claimedWithinLabCv: 2,
  }));
  const replicates = materials.flatMap(({level, target}) =>
    times(runCount, (run) => {
      const mean = chance.normal(target, 0.007 * target);
      return times(5, () => ({
        level,
        run: String(run + 1),
        result: chance.normal(mean, 0.011 * target).toPrecision(3),
      }));
    }).flat(),
  );
  return {study: 'precision', materials, replicates, allowedBiasPct: 4};
}

const pairsOf = ({chance}, count, low, high) =>
  times(count, (index) => {
    const reference = Math.round(low * (high / low) ** (index / (count - 1)));
    return {sample: `S${index + 1}`, reference, candidate: Math.round(reference * chance.normal(1.015, 0.02))};
  });

async function addStudies(story) {
  const {lab, chance, day, tests, devices} = story;
  const approved = approvalOf(story);
  await verify(story, 'Creatinine', {...precisionOf(story, 5, {Low: 62, High: 540}), ...approved});
  await verify(story, 'Creatinine', {
    study: 'comparison',
    pairs: [...pairsOf(story, 40, 40, 800), {sample: 'S41', reference: 310, candidate: 262, leftOut: 'Icteric sample'}],
    decisionLevels: [{level: 110}, {level: 350}],
    allowedErrorPct: 8,
    allowedErrorAmount: 8,
    ...approved,
  });
  await verify(story, 'Creatinine', {
    study: 'range',
    recoveries: Object.entries({20: 1, 500: 1, 1000: 0.99, 1500: 0.97, 2000: 0.88}).flatMap(([assigned, share]) =>
      times(3, () => ({assigned, result: Math.round(assigned * chance.normal(share, 0.01))})),
    ),
    allowedErrorPct: 8,
    neededTo: 1500,
    ...approved,
  });
  await lab.records.add('method.verification', {
    analyte: 'Urine hCG',
    study: 'agreement',
    bothPositive: 29,
    onlyReference: 1,
    onlyCandidate: 0,
    bothNegative: 30,
    leastAgreementPct: 90,
    ...approved,
  });
  await lab.records.add('method.reference_interval', {
    analyte: 'Sodium',
    test: tests.Sodium.id,
    population: 'Adults',
    unit: 'mmol/L',
    low: 135,
    high: 145,
    source: 'guideline',
    study: 'interval',
    referenceResults: times(20, (index) => ({result: index === 11 ? 146 : chance.between(136, 144)})),
    ...approved,
  });
  await lab.records.add('method.uncertainty', {
    analyte: 'Glucose',
    test: tests.Glucose.id,
    device: devices[CHEMISTRY_ANALYSER].id,
    study: 'uncertainty',
    periodFrom: addDays(day, -28),
    periodTo: day,
    calibratorStdUPct: 0.8,
    allowedPct: 7,
    allowedErrorPct: 8,
    knownBiasPct: 1.1,
    ...approved,
  });
  await verify(story, 'Urea', {...precisionOf(story, 3, {Low: 5.2, High: 17}), outcome: 'in_progress'});
  await lab.records.add('reagent.lot', {
    name: 'ALT reagent',
    lot: '77412',
    itemType: 'reagent',
    test: tests.ALT.id,
    expiry: addDays(day, 300),
    study: 'comparison',
    unit: 'U/L',
    allowedErrorPct: 10,
    pairs: pairsOf(story, 5, 22, 410),
  });
}

export const studiesChapter = {eachDay: (story) => story.daysAgo === 2 && addStudies(story)};
