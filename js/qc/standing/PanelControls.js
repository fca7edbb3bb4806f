import {AS_EXPECTED} from '../../checklists/Answers';
import {wasOpenOn} from '../../reagents/LotStanding';
import {subjectOf} from '../../records/definitions/Values';
import {isOnBreak, resumedOn} from '../../records/history/Breaks';
import {everyValuesOf, valuesOn} from '../../records/history/EffectiveDated';
import {isAfter} from '../../records/reading/Order';
import {lastPass, readLogs} from '../../standing/Logs';
import {earliest, latest} from '../../utilities/Dates';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {controlIn, PANEL, PANEL_RUN, panelEntry} from '../panels/Panels';

const LOG = {type: PANEL_RUN, pass: AS_EXPECTED, keys: ['reagentLot']};

const isPerLot = ({due}) => due === 'new_lot';
const wasEverPerLot = (panel) => everyValuesOf(panel).some(isPerLot);

/** A Map from the key to the name of each control that a panel has ever had. */
export const controlNamesOf = (panel) =>
  new Map(
    everyValuesOf(panel)
      .flatMap(({controls}) => controls)
      .map(({control}) => [subjectOf(PANEL_RUN, {panel: panel.id, control}), control]),
  );

/** The day since which the panel has had this control without a break. */
function addedOn(panel, name, day) {
  const periods = panel.values.periods.filter(({from}, index) => index === 0 || from <= day);
  const without = periods.findLastIndex((period) => !controlIn(period, name));
  return latest(panel.day, without >= 0 && periods[without + 1].from, resumedOn(panel, day));
}

// A run that names no lot was made with what was open at the time.
const tries = (lot, {day, values}) => (values.reagentLot ? values.reagentLot === lot.id : day >= lot.values.openedOn);

/** A lot that failed is owed again once a pass on another lot has cleared the control's failure. */
function wasTried(lot, log, day) {
  const last = log.findLast((run) => run.day <= day && tries(lot, run));
  return Boolean(last) && (last.passed || !isAfter(lastPass(log, day) ?? last, last));
}

function controlOf(panel, [key, name], log, reagentLots) {
  const panelOn = (day) => ({...panel, values: {...panel.values, test: valuesOn(panel, day).test}});
  const isInUse = (day) =>
    panel.day <= day &&
    !(panel.values.endedOn <= day) &&
    !isOnBreak(panel, day) &&
    controlIn(valuesOn(panel, day), name);
  const untriedOn = (day) =>
    reagentLots.filter(
      (lot) =>
        valuesOn(lot, day).test === valuesOn(panel, day).test &&
        wasOpenOn(lot, day) &&
        lot.values.openedOn >= latest(panel.day, resumedOn(panel, day)) &&
        isPerLot(valuesOn(panel, lot.values.openedOn)) &&
        !wasTried(lot, log, day),
    );
  return {
    key,
    type: PANEL_RUN,
    name: joinParts(panel.values.analyte, name),
    ownName: name,
    deviceId: panel.values.device,
    panel,
    log,
    existsOn: (day) => panel.day <= day,
    lotsOn: (day) => (isInUse(day) ? [{...panelOn(day), day: addedOn(panel, name, day)}] : []),
    newLotsOn: (day) =>
      isPerLot(valuesOn(panel, day)) &&
      untriedOn(day).map(({values}) => latest(values.openedOn, addedOn(panel, name, day))),
    entryFor: () => panelEntry(panel.id, [name]),
    lotOf: (run) => panelOn(run.day),
  };
}

async function findReagentLots({records}, panels, {from}) {
  const linkedTo = distinct(panels.flatMap(everyValuesOf).flatMap(({test}) => test ?? []));
  const filter = {of: 'reagent.lot', linkedTo, notOver: {finishedOn: from}, withoutLinks: true};
  return linkedTo.length > 0 ? records.find(filter) : [];
}

async function controlsOf(scope, panels, period, lots = []) {
  // A lot may have been tried as soon as it arrived.
  const from =
    period.from && earliest(period.from, ...lots.flatMap(({day, values}) => [day, values.receivedAt, values.openedOn]));
  const named = panels.flatMap((panel) => [...controlNamesOf(panel)].map((control) => ({panel, control})));
  const logOf = await readLogs(
    scope,
    LOG,
    named.map(({control: [key]}) => key),
    {...period, from},
  );
  return named.map(({panel, control}) => controlOf(panel, control, logOf(control[0]), lots));
}

/** The controls of these panels. A group's own panel has none: its devices' copies do. */
export async function controlsOfPanels(scope, panels, period) {
  const run = panels.filter(({values}) => !values.group);
  const perLot = run.filter(wasEverPerLot);
  return [
    ...(await controlsOf(
      scope,
      run.filter((panel) => !wasEverPerLot(panel)),
      period,
    )),
    ...(await controlsOf(scope, perLot, period, await findReagentLots(scope, perLot, period))),
  ];
}

/** The controls of the panels, in use at some time in the period, that a filter finds, and of some `ended` before it. */
export async function readPanelControls(scope, filter, period, ended) {
  const wanted = {of: PANEL, ...filter, notOver: {endedOn: period.from}, withoutLinks: true, oldestFirst: true};
  return [
    ...(await controlsOfPanels(scope, await scope.records.find(wanted), period)),
    ...(await controlsOf(scope, ended, period)).map((control) => ({...control, wasOver: true})),
  ];
}
