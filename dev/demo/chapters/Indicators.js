import {addDays} from '../../../js/utilities/Dates';

const percentOf = (total, rate) => ({denominator: total, numerator: Math.round((total * rate) / 100)});

// `figures` gives a month's entry. `months` counts back from the latest result, which is 0.
const INDICATORS = [
  {
    definition: {name: 'Haemolysed samples', unit: 'percent', direction: 'at_most', target: 2, phase: 'pre'},
    objective: 'Keep haemolysed samples at or below 2%',
    figures: (chance, months) =>
      [7, 8].includes(months)
        ? {...percentOf(chance.between(9000, 9900), months / 3), action: 'Emergency staff retrained in venepuncture'}
        : percentOf(chance.between(9000, 9900), chance.between(110, 130) / 100 + months / 20),
  },
  {
    definition: {
      name: 'Median turnaround, urgent troponin',
      unit: 'minutes',
      direction: 'at_most',
      target: 40,
      phase: 'post',
    },
    objective: 'Report urgent troponin in a median of 40 minutes',
    figures: (chance) => ({numerator: chance.between(31, 38)}),
  },
  {
    definition: {
      name: 'Critical values notified on time',
      unit: 'percent',
      direction: 'at_least',
      target: 95,
      phase: 'post',
    },
    objective: 'Notify 95% of critical values within 30 minutes',
    figures: (chance) => percentOf(chance.between(110, 140), chance.between(97, 100)),
  },
];

// A round arrives every 91 days, the latest this many days ago. It closes after 14 days and is reported after 30.
const SCHEMES = [
  {analyte: 'General chemistry', instrument: 'analyserA', nResults: 30, latest: 5},
  {analyte: 'Cardiac markers', instrument: 'analyserB', nResults: 10, latest: 21},
  {analyte: 'Blood gases', instrument: 'bloodGas', nResults: 15, latest: 48},
];
const ROUND_DAYS = 91;

// By the days ago on which the report came.
const FLAWED_REPORTS = {
  109: {nAcceptable: 14, worstZ: 3.1},
  157: {
    nAcceptable: 23,
    worstZ: -3.8,
    outcome: 'unsatisfactory',
    action: 'Samples rerun after recalibration',
    results: [
      {analyte: 'Calcium', sample: 'A', result: 2.21, target: 2.4, sd: 0.05, grade: 'unacceptable'},
      {analyte: 'Calcium', sample: 'B', result: 2.9, target: 3.1, sd: 0.06, grade: 'unacceptable'},
    ],
  },
};

async function followRound({lab, devices, staff, eqaRounds, day, daysAgo}, {analyte, instrument, nResults, latest}) {
  const age = (latest + 5 * ROUND_DAYS - daysAgo) % ROUND_DAYS;
  const round = eqaRounds[analyte];
  if (age === 0) {
    eqaRounds[analyte] = await lab.records.add('eqa.round', {
      analyte,
      provider: 'Meridian EQA',
      roundNo: `${day.slice(0, 4)}/${day.slice(5, 7)}`,
      device: devices[instrument].id,
      closingDate: addDays(day, 14),
    });
  } else if (round && age === 9) {
    await lab.records.update(round.id, {submittedOn: day, testedBy: staff.rita.id});
  } else if (round && age === 30) {
    const report = {nResults, nAcceptable: nResults, outcome: 'satisfactory', ...FLAWED_REPORTS[daysAgo]};
    await lab.records.update(round.id, {...report, reviewedBy: staff.maya.id, reviewedOn: day});
  }
}

export const indicatorsChapter = {
  async begin(story) {
    const {lab, staff, day} = story;
    Object.assign(story, {indicators: [], eqaRounds: {}});
    for (const {definition, objective: statement} of INDICATORS) {
      const plan = {statement, measure: definition.name, owner: staff.maya.id, dueOn: addDays(day, 400)};
      const objective = await lab.records.add('indicator.objective', plan);
      story.indicators.push(
        await lab.records.add('indicator.definition', {
          ...definition,
          objective: objective.id,
          dataSource: 'Monthly LIS report',
        }),
      );
    }
  },

  async eachDay(story) {
    const {lab, indicators, staff, chance, day, daysAgo} = story;
    for (const scheme of SCHEMES) {
      await followRound(story, scheme);
    }
    if (day.endsWith('-04')) {
      const results = INDICATORS.map(({figures}, index) => ({
        ...figures(chance, Math.floor(daysAgo / 30.5)),
        indicator: indicators[index].id,
        operatorId: staff.maya.id,
      }));
      await lab.records.addMany('indicator.measurement', results);
    }
  },
};
