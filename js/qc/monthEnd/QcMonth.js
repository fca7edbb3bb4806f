import {fewOf} from '../../locale/Formats';
import {daysException, entryException, lateException} from '../../monthEnd/Kinds';
import {readGridMaker} from '../../monthEnd/TaskGrid';
import {qcWorkOf, unauthorizedRuns} from '../../people/QcWork';
import {readTestMenu} from '../../people/TestMenu';
import {nameOf} from '../../records/definitions/Describe';
import {valuesOn} from '../../records/history/EffectiveDated';
import {inTimeOrder} from '../../records/reading/Order';
import {openFailure} from '../../standing/Logs';
import {unexcused} from '../../standing/Problems';
import {daysOf} from '../../utilities/Dates';
import {byName, distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {controlTaskOf} from '../panels/Marks';
import {readControls, readControlsAndLoose} from '../standing/Controls';
import {controlProblems, expiredLotOn, wasRunMissed} from '../standing/ControlStanding';
import {readSeriesMonths, seriesFigures, traceOf} from './SeriesFigures';

const hasFailure = ({log}) => log.some(({passed}) => !passed);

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

function rowsOf(control, nameFor, {period, bySeries}) {
  const lots = (control.series ?? []).filter(({id}) => bySeries.get(id).during.length > 0);
  return lots.map((lot) => ({
    series: lot.id,
    name: joinParts(nameFor(control), lots.length > 1 && lot.values.lot),
    unit: lot.values.unit,
    ...seriesFigures(bySeries.get(lot.id)),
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

function contentsOf({thing, controls, unauthorized}, month) {
  const {period, days, bySeries, failures, operators} = month;
  const nameFor = ({device, name}, text = name) => joinParts(device && device.id !== thing?.id && nameOf(device), text);
  const results = new Map(
    controls.flatMap((control) => control.log.filter(({day}) => day >= period.from).map(({id}) => [id, control])),
  );
  const rows = controls.flatMap((control) => rowsOf(control, nameFor, month));
  const rejected = failures.filter(({id}) => results.has(id));
  const missed = alikeDays('missedQc', controls, nameFor, (control) =>
    days.filter((day) => wasRunMissed(control, day)),
  );
  const strangers = groupBy(unauthorized, ({signer}) => signer);

  const tasks = controls.filter(({series}) => !series).map((control) => controlTaskOf(control, nameFor(control)));

  const exceptions = [
    ...rejected.map((result) =>
      entryException(result.values.ruleHits ? 'rejected' : 'failed', result, {
        name: joinParts(nameFor(results.get(result.id)), result.values.unexpected),
        value: result.values.ruleHits,
      }),
    ),
    ...alikeDays('leftFailed', controls.filter(hasFailure), nameFor, (control) =>
      days.filter((day) => openFailure(control.log, day) && unexcused(controlProblems(control, day)).length > 0),
    ),
    ...missed,
    ...lateException(controls.flatMap(({log}) => log.filter(({day}) => day >= period.from))),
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
      trace: traceOf(rows.flatMap(({series}) => bySeries.get(series).during)),
    }
  );
}

const deviceIdsOf = ({thing, covered}) => (thing ? covered.map(({id}) => id) : [undefined]);

/** The contents of QC sheets. Signing one explains whatever the gap finder holds against its controls, so it shows all of that. */
export async function readQcMonth(scope, sheets, period) {
  const read = sheets.some(({thing}) => !thing) ? readControlsAndLoose : readControls;
  const deviceIds = sheets.flatMap(({covered}) => covered.map(({id}) => id));
  const controls = (await read(scope, deviceIds, period)).sort((one, other) => byName(one.name, other.name));
  const failed = controls.flatMap(({log}) => log.filter(({day, passed}) => !passed && day >= period.from));
  const lots = controls.flatMap(({series = []}) => series.map(({id}) => id));
  const month = {
    period,
    days: daysOf(period),
    bySeries: lots.length > 0 && (await readSeriesMonths(scope, lots, period)),
    failures: (
      await scope.records.getMany(
        failed.map(({id}) => id),
        {withoutLinks: true},
      )
    ).sort(inTimeOrder),
    operators: scope.operators,
    gridOf: await readGridMaker(scope),
  };
  const byDevice = groupBy(controls, ({device}) => device?.id);
  const sheetOf = new Map(sheets.flatMap((sheet) => deviceIdsOf(sheet).map((id) => [id, sheet])));
  const work = controls.length > 0 ? qcWorkOf(controls, await readTestMenu(scope), period) : [];
  const unauthorized = groupBy(await unauthorizedRuns(scope, period, work), ({device}) => sheetOf.get(device));
  return sheets.map((sheet) => {
    const own = deviceIdsOf(sheet).flatMap((id) => byDevice.get(id) ?? []);
    return contentsOf({thing: sheet.thing, controls: own, unauthorized: unauthorized.get(sheet) ?? []}, month);
  });
}
