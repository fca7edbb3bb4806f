import {setValues} from '../../records/writing/Assess';
import {groupBy} from '../../utilities/Lists';
import {judgeAmongNeighbours} from '../Neighbours';
import {resultsOf} from '../Results';
import {inRunOrder, runByTime} from '../Runs';
import {assayOf} from '../Series';
import {isBeyond2Sd} from '../Westgard';
import {ruleNames} from '../Wording';

export const isRejected = ({record}) => record.values.accepted === false;

async function amongSaved(scope, unsaved) {
  const [first, last] = [unsaved[0], unsaved.at(-1)];
  const between = {
    after: {occurredAt: first.occurredAt, seq: Number.MAX_SAFE_INTEGER},
    before: {occurredAt: last.occurredAt},
  };
  return first === last
    ? unsaved
    : inRunOrder(await resultsOf(scope, first.values.series, {...between, oldestFirst: true}), unsaved);
}

/**
 * The importer's `review`. Each result was checked by itself, and now gets the verdict that it will have among the
 * others of its file. A rejection needs no action yet, since the Workbench asks for one.
 */
export async function judgeTogether(entries, scope) {
  const results = inRunOrder(
    [],
    entries.map(({record}) => record),
  );
  results.forEach(({values}) => delete values.runId);
  for (const ofAssay of groupBy(results, ({links}) => assayOf(links.series)).values()) {
    const farOut = ofAssay.filter(({values}) => isBeyond2Sd(values));
    for (const result of farOut) {
      result.values.runId = await runByTime(scope, result, ofAssay);
    }
    for (const ofSeries of groupBy(ofAssay, ({values}) => values.series).values()) {
      const all = await amongSaved(scope, ofSeries);
      (await judgeAmongNeighbours(scope, all, farOut)).forEach(({hits, ...verdict}, index) =>
        setValues(all[index], {...verdict, ruleHits: ruleNames(verdict)}),
      );
    }
  }
  for (const {input, record, problems} of entries) {
    input.runId = record.values.runId;
    delete problems.action;
  }
}

/** Actions typed in a preview are kept under this, which stays the same when the preview is worked out again. */
export const entryKeyOf = ({row}) => `${row.number} ${row.name}`;

export const actionFor = (entry, {actions}) => actions?.[entryKeyOf(entry)] ?? entry.input.action;
