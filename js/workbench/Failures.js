import {distinct} from '../utilities/Lists';
import {isDone} from './Groups';

const FAILED_STATES = {environment: 'out_of_range', 'iqc.quantitative': 'rejected'};

async function standingFailures({records, today}) {
  const standing = [];
  for (const [of, state] of Object.entries(FAILED_STATES)) {
    const failed = await records.find({of, state, period: {from: today, to: today}, bare: true});
    for (const subject of distinct(failed.map((entry) => entry.subject))) {
      const last = await records.latest({of, subject, bare: true});
      standing.push(...failed.filter(({id}) => id === last?.id));
    }
  }
  return standing;
}

/** Gives a done item its `failure`: today's rejected result or excursion, until a repeat has followed it. */
export async function withFailures(scope, items) {
  const failures = await standingFailures(scope);
  const failureOf = ({sourceId, part}) =>
    failures.find(({subject, values}) => subject === sourceId && (!part || part === values.slot));
  return items.map((item) => (isDone(item) ? {...item, failure: failureOf(item)} : item));
}
