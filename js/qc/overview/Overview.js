import {inTimeOrder} from '../../records/reading/Order';
import {findFlagged} from '../../standing/Flags';
import {onlyDay} from '../../standing/Problems';
import {groupBy} from '../../utilities/Lists';
import {RESULT} from '../Results';
import {seriesOnDevice} from '../RunOrder';
import {assayOf} from '../Series';
import {readLevels, standsUnfit} from '../standing/Controls';
import {controlProblems, runsOn} from '../standing/ControlStanding';

const TREND_LENGTH = 15;

/** The tone of each state that a control can be in, worst first. */
export const STATE_TONES = {
  rejected: 'problem',
  overdue: 'problem',
  expired: 'problem',
  stale: 'warning',
  warning: 'warning',
  due: 'todo',
  none: 'neutral',
  accepted: 'done',
};

const STATE_OF_REASON = {
  controlFailed: 'rejected',
  controlDropped: 'rejected',
  controlOverdue: 'overdue',
  controlExpired: 'expired',
  controlStale: 'stale',
  controlNeverRun: 'none',
};

const worstFirst = (items) => Object.keys(STATE_TONES).flatMap((state) => items.filter((item) => item.state === state));

/** A Map from the key of each of these controls to its latest results on any lot, oldest first: `{value, z, state}`. */
async function selectLatest({sql}, controls) {
  const lots = Object.fromEntries(controls.map(({key, series}) => [key, series.map(({id}) => id)]));
  const rows = await sql(
    `SELECT wanted.key, state, occurred_at AS occurredAt, seq, data ->> 'value' AS value, data ->> 'z' AS z
    FROM json_each(?) AS wanted CROSS JOIN record WHERE seq IN (
      SELECT seq FROM record INDEXED BY record_by_subject
      WHERE type = ? AND deleted_at IS NULL AND subject IS NOT NULL
        AND subject IN (SELECT value FROM json_each(wanted.value))
      ORDER BY occurred_at DESC, seq DESC LIMIT ?)`,
    [JSON.stringify(lots), RESULT, TREND_LENGTH],
  );
  return groupBy(rows.sort(inTimeOrder), ({key}) => key);
}

function stateOfControl(control, last, today) {
  const [problem] = controlProblems(control, today);
  const isDue = runsOn(control, today).some(({dueOn, request}) => request || dueOn <= today);
  return STATE_OF_REASON[problem?.reason] ?? (isDue ? 'due' : (last?.state ?? 'none'));
}

/** `[{series, state, levels}]` for each analyte, with its worst level's series and state. A level has its `trend` too. */
export async function overviewOf(scope, deviceId) {
  const dropped = (await findFlagged(scope, ['qcRuns'])).filter(
    ({values}) => values.endedOn && values.device === deviceId,
  );
  const listed = groupBy(
    [...(await seriesOnDevice(scope, deviceId)), ...(await scope.records.link(dropped))],
    ({subject}) => subject,
  );
  const controls = new Map(
    (await readLevels(scope, [...listed.keys()], onlyDay(scope.today))).map((control) => [control.key, control]),
  );
  const latestOf = await selectLatest(scope, [...controls.values()]);
  const counts = ([key, [series]]) =>
    !series.values.endedOn || (controls.has(key) && standsUnfit(controls.get(key), scope.today));
  const levels = [...listed].filter(counts).map(([key, [series]]) => {
    const control = controls.get(key);
    const trend = latestOf.get(key) ?? [];
    return {series, trend, state: stateOfControl(control, trend.at(-1), scope.today)};
  });
  return worstFirst(
    [...groupBy(levels, ({series}) => assayOf(series)).values()].map((own) => ({...worstFirst(own)[0], levels: own})),
  );
}
