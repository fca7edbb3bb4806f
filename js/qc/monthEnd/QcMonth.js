import Big from 'big.js';
import {fewOf} from '../../locale/Formats';
import {daysException, entryException} from '../../monthEnd/Kinds';
import {readGridMaker} from '../../monthEnd/TaskGrid';
import {qcWorkOf, unauthorizedRuns} from '../../people/QcWork';
import {readTestMenu} from '../../people/TestMenu';
import {nameOf} from '../../records/definitions/Describe';
import {valuesOn} from '../../records/history/EffectiveDated';
import {inTimeOrder} from '../../records/reading/Order';
import {openFailure, readLogs} from '../../standing/Logs';
import {unexcused} from '../../standing/Problems';
import {addMonths, daysOf} from '../../utilities/Dates';
import {byName, distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {placeOf} from '../ChartSpec';
import {controlTaskOf} from '../panels/Marks';
import {RESULT} from '../Results';
import {readControls, readLooseControls} from '../standing/Controls';
import {controlProblems, expiredLotOn, wasRunMissed} from '../standing/ControlStanding';
import {statisticsOf} from '../Statistics';

// A month has drifted when so many accepted results lie, on average, more than 1 SD to one side of their target.
const FEWEST_FOR_DRIFT = 10;

const RESULTS = {type: RESULT, pass: {key: 'accepted', is: true}, keys: ['value', 'mean', 'z']};

const totalOf = (results, key) => results.reduce((total, {values}) => total.plus(values[key]), Big(0));

/** Bias and drift hold each result against the target that it was judged by. */
function seriesFigures(log, {from}) {
  const valuesOf = (results) => results.map(({values}) => values.value);
  const accepted = log.filter(({day, passed}) => passed && day >= from);
  const monthBefore = addMonths(from, -1);
  const before = log.filter(({day, passed}) => passed && day < from && day >= monthBefore);
  const target = totalOf(accepted, 'mean');
  const shift = accepted.length >= FEWEST_FOR_DRIFT && totalOf(accepted, 'z').div(accepted.length);
  return {
    ...statisticsOf(valuesOf(accepted)),
    bias: target.eq(0)
      ? undefined
      : totalOf(accepted, 'value').minus(target).div(target.abs()).times(100).round(1).toFixed(1),
    lastCv: statisticsOf(valuesOf(before)).cv,
    drift: shift && shift.abs().gt(1) ? shift.toFixed(1) : undefined,
  };
}

/** Controls that went wrong on the same days of one device are one exception. */
function alikeDays(reason, controls, nameFor, daysFor) {
  const found = controls.map((control) => ({control, days: daysFor(control)}));
  return [...groupBy(found, ({control, days}) => `${control.device?.id} ${days}`).values()].flatMap((own) => {
    const [{control, days}] = own;
    return daysException(reason, days, {
      name: nameFor(
        control,
        fewOf(
          own.map((one) => one.control.name),
          2,
        ),
      ),
    });
  });
}

function rowsOf(control, nameFor, {period, logOf}) {
  const isOfMonth = ({day}) => day >= period.from;
  const lots = (control.series ?? []).filter(({id}) => logOf(id).some(isOfMonth));
  return lots.map((lot) => ({
    series: lot.id,
    name: joinParts(nameFor(control), lots.length > 1 && lot.values.lot),
    unit: lot.values.unit,
    ...seriesFigures(logOf(lot.id), period),
    goal: valuesOn(lot, period.to).cvGoal,
  }));
}

export const isOverGoal = ({cv, goal}) => Number(cv) > Number(goal ?? Infinity);

function rowExceptions({series, name, drift, cv, goal}, period) {
  const about = {name, entry: {route: 'QcChart', params: {seriesId: series, period}}};
  return [
    drift && {reason: 'drift', ...about, value: drift},
    isOverGoal({cv, goal}) && {reason: 'overGoal', ...about, value: cv, goal},
  ].filter(Boolean);
}

/** Each day's average distance from target or, if any result was rejected, that of the furthest. */
const traceOf = (results) =>
  [...groupBy(results, ({day}) => day)].map(([day, own]) => {
    const rejected = own.filter(({passed}) => !passed).map(({values}) => Number(placeOf(values)));
    const [furthest] = rejected.sort((one, other) => Math.abs(other) - Math.abs(one));
    return {day, z: furthest ?? totalOf(own, 'z').div(own.length).round(2).toNumber(), passed: rejected.length === 0};
  });

function contentsOf(thing, controls, month) {
  const {period, logOf, failures, unauthorized, operators} = month;
  const days = daysOf(period);
  const nameFor = ({device, name}, text = name) => joinParts(device && device.id !== thing?.id && nameOf(device), text);
  const results = new Map(
    controls.flatMap((control) => control.log.filter(({day}) => day >= period.from).map(({id}) => [id, control])),
  );
  const rows = controls.flatMap((control) => rowsOf(control, nameFor, month));
  const rejected = failures.filter(({id}) => results.has(id));
  const missed = alikeDays('missedQc', controls, nameFor, (control) =>
    days.filter((day) => wasRunMissed(control, day)),
  );
  const strangers = groupBy(
    unauthorized.filter(({id}) => results.has(id)),
    ({signer}) => signer,
  );

  const tasks = controls.filter(({series}) => !series).map((control) => controlTaskOf(control, nameFor(control)));

  const exceptions = [
    ...rejected.map((result) =>
      entryException(result.values.ruleHits ? 'rejected' : 'failed', result, {
        name: joinParts(nameFor(results.get(result.id)), result.values.unexpected),
        value: result.values.ruleHits,
      }),
    ),
    ...alikeDays('leftFailed', controls, nameFor, (control) =>
      days.filter((day) => openFailure(control.log, day) && unexcused(controlProblems(control, day)).length > 0),
    ),
    ...missed,
    ...alikeDays('expiredControl', controls, nameFor, (control) => days.filter((day) => expiredLotOn(control, day))),
    ...rows.flatMap((row) => rowExceptions(row, period)),
    ...[...strangers].flatMap(([signer, runs]) =>
      daysException(
        'unauthorized',
        runs.map(({day}) => day),
        {name: operators.find(({id}) => id === signer).name},
      ),
    ),
  ];
  return (
    results.size + exceptions.length > 0 && {
      figures: {
        results: results.size,
        rejected: rejected.length,
        missedDays: distinct(missed.flatMap((one) => one.days)).length,
      },
      exceptions,
      rows,
      ...(tasks.length > 0 && {grid: month.gridOf(tasks, period)}),
      trace: traceOf(rows.flatMap(({series}) => logOf(series)).filter(({day}) => day >= period.from)),
    }
  );
}

/** The contents of QC sheets. Signing one explains whatever the gap finder holds against its controls, so it shows all of that. */
export async function readQcMonth(scope, sheets, period) {
  const controls = [
    ...(await readControls(
      scope,
      sheets.flatMap(({covered}) => covered.map(({id}) => id)),
      period,
    )),
    ...(sheets.some(({thing}) => !thing) ? await readLooseControls(scope, period) : []),
  ].sort((one, other) => byName(one.name, other.name));
  const failed = controls.flatMap(({log}) => log.filter(({day, passed}) => !passed && day >= period.from));
  const lots = controls.flatMap(({series = []}) => series.map(({id}) => id));
  const month = {
    period,
    logOf: await readLogs(scope, RESULTS, lots, {...period, from: addMonths(period.from, -1)}),
    failures: (
      await scope.records.getMany(
        failed.map(({id}) => id),
        {withoutLinks: true},
      )
    ).sort(inTimeOrder),
    unauthorized: await unauthorizedRuns(scope, period, qcWorkOf(controls, await readTestMenu(scope), period)),
    operators: scope.operators,
    gridOf: await readGridMaker(scope),
  };
  const byDevice = groupBy(controls, ({device}) => device?.id);
  return sheets.map(({thing, covered}) =>
    contentsOf(
      thing,
      (thing ? covered : [undefined]).flatMap((device) => byDevice.get(device?.id) ?? []),
      month,
    ),
  );
}
