import {selectStretchColumns} from '../records/reading/Stretches';
import {onceEach, onceInARow} from '../utilities/Lists';

export const RESULT = 'iqc.quantitative';

/** A series' results, without their links. */
export const resultsOf = ({records}, seriesId, filter) =>
  records.find({of: RESULT, subject: seriesId, withoutLinks: true, ...filter});

// The last is text, since most of a series' results share it.
const FIGURES = `id, seq, occurred_at, day, json_extract(data, '$.value', '$.runId'),
  '' || json_extract(data, '$.mean', '$.sd', '$.rules', '$.problemCorrected', '$.violations')`;

function sharedFiguresOf(json) {
  const [mean, sd, rules, problemCorrected, violations] = JSON.parse(json);
  return {mean, sd, rules: rules ?? [], problemCorrected, violations: violations ?? []};
}

/** The results in each of some stretches, with only what the rules go by. A file can have many times its rows around it. */
export async function figuresIn(scope, stretches, reach) {
  const readShared = onceInARow(onceEach(sharedFiguresOf));
  const lists = stretches.map(() => []);
  const rows = await selectStretchColumns(scope, RESULT, stretches, FIGURES, reach);
  rows.forEach(({0: position, 1: id, 2: seq, 3: occurredAt, 4: day, 5: own, 6: shared}) => {
    const {mean, sd, rules, problemCorrected, violations} = readShared(shared);
    const series = stretches[position].subject;
    const values = {series, value: own[0], runId: own[1], mean, sd, rules, problemCorrected, violations};
    lists[position].push({id, seq, occurredAt, day, values});
  });
  return lists;
}

/** Where an instrument's results are read from a file. */
export const fileEntry = (device) => ({route: 'Import', params: {type: RESULT, given: {device}}});
