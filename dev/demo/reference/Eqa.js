import {addDays, atLocalTime, NOON} from '../../../js/utilities/Dates';
import {groupBy} from '../../../js/utilities/Lists';
import {CHEMISTRY_ANALYSER, HAEMATOLOGY_ANALYSER} from './catalogue/Equipment';
import {SERIES} from './catalogue/Tests';

const ROUNDS = 6;
const DAYS_APART = 56;
const PROVIDER = 'Meridian EQA';

// Each scheme's instrument, and how many of its analytes it covers.
const SCHEMES = {'General chemistry': [CHEMISTRY_ANALYSER, 20], 'Blood count': [HAEMATOLOGY_ANALYSER, 6]};

// Calcium has read high for four rounds, and one potassium of the latest round is far out.
function sdIndex({chance}, analyte, sample, roundsAgo) {
  if (analyte === 'Potassium' && roundsAgo === 0 && sample === 1) {
    return 3.6;
  }
  const size = chance.between(20, 140) / 100;
  return analyte === 'Calcium' && roundsAgo < 4 ? size + 0.4 : size * (-1) ** (sample + roundsAgo);
}

function resultsOf(story, [assetNo, count], roundsAgo) {
  const levels = groupBy(
    SERIES.filter((series) => series.assetNo === assetNo),
    ({analyte}) => analyte,
  );
  return [...levels.values()].slice(0, count).flatMap((own) =>
    own.map(({analyte, targetMean: target, targetSd: sd}, sample) => {
      const z = sdIndex(story, analyte, sample, roundsAgo);
      const result = Number((target + z * sd).toPrecision(4));
      return {analyte, sample: 'ABC'[sample], result, target, sd, grade: z > 3 ? 'unacceptable' : 'acceptable'};
    }),
  );
}

const roundsOf = (story) =>
  Object.entries(SCHEMES).flatMap(([analyte, scheme]) =>
    Array.from({length: ROUNDS}, (_, index) => {
      const roundsAgo = ROUNDS - 1 - index;
      const reportedOn = addDays(story.day, -roundsAgo * DAYS_APART);
      return {
        analyte,
        provider: PROVIDER,
        device: story.devices[scheme[0]].id,
        roundNo: `Round ${index + 1}`,
        occurredAt: atLocalTime(reportedOn, NOON).toISOString(),
        closingDate: addDays(reportedOn, -10),
        submittedOn: addDays(reportedOn, -12),
        outcome: 'satisfactory',
        results: resultsOf(story, scheme, roundsAgo),
      };
    }),
  );

export const eqaChapter = {begin: (story) => story.lab.records.addMany('eqa.round', roundsOf(story))};
