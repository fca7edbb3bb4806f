import {answersOf, checkComplete, keepsItems, UNEXPECTED, withOutcome} from '../../checklists/Answers';
import {checkEachItem, itemRules, refusal} from '../../checklists/Items';
import {textOf} from '../../records/definitions/Describe';
import {everyValuesOf, valuesOn} from '../../records/history/EffectiveDated';
import {pauseTimeOutOfUse} from '../../schedules/Resuming';
import {RuleError} from '../../utilities/Errors';
import {joinParts, sameNameKey} from '../../utilities/Text';

// A panel's run is one record for each control, so that each control has a log and a standing of its own.

export const PANEL = 'qc_panel';
export const PANEL_RUN = 'iqc.panel';

/** With no `controls`, all of them are asked for. */
export const panelEntry = (panelId, controls) => ({route: 'PanelRun', params: {panelId, controls}});

const isSameName = (one = '', other = '') => sameNameKey(one) === sameNameKey(other);

export const controlIn = ({controls}, name) => controls?.find(({control}) => isSameName(control, name));

/** What a panel asks of one control: its own items, and those for every control that it has not got its own of. */
export function itemsFor({items}, name) {
  const own = items.filter(({control}) => isSameName(control, name));
  return items
    .filter((row) => own.includes(row) || (!row.control && !own.some(({item}) => isSameName(item, row.item))))
    .map(({control, ...item}) => item);
}

async function checkPanel({records}, {id, values}, previous) {
  if (
    previous &&
    previous.values.device !== values.device &&
    (await records.latest({of: PANEL_RUN, linkedTo: id, withoutLinks: true}))
  ) {
    return {device: refusal('hasRuns')};
  }
  if (!values.controls || !values.items) {
    return {};
  }
  const idle = values.controls.find(({control}) => itemsFor(values, control).length === 0);
  return {
    ...(idle && {items: refusal('nothingAsked', {control: idle.control})}),
    ...checkEachItem(values.items, ({control}) =>
      control && !controlIn(values, control) ? {control: refusal('notAControl')} : {},
    ),
  };
}

/**
 * Correcting a control out of the panel's whole past would leave its runs without a standing. Renaming or dropping one
 * that stands failed would make the panel fit with nothing put right.
 */
async function keepControlsThatRan({records}, changes) {
  const edits = changes.filter(({before, after}) => before && after);
  const starts = edits.map(({after}) => `${after.id}|`);
  const runs = starts.length > 0 ? await records.latestPerSubject(PANEL_RUN, {starts, withoutLinks: true}) : [];
  for (const run of runs) {
    const {panel, control, outcome} = run.values;
    const {before, after} = edits.find((edit) => edit.after.id === panel);
    if (!everyValuesOf(after).some((values) => controlIn(values, control))) {
      throw new RuleError('checklists.problems.controlHasRuns', {control});
    }
    const isDropped = controlIn(before.values, control) && !controlIn(after.values, control);
    if (isDropped && outcome === UNEXPECTED && (await records.count({of: 'nonconformity', linkedTo: run.id})) === 0) {
      throw new RuleError('checklists.problems.controlFailed', {control: joinParts(control, textOf(after, 'device'))});
    }
  }
}

function judgeRun(scope, record, previous) {
  const keys = ['panel', 'control'];
  const panel = record.links.panel?.type === PANEL ? valuesOn(record.links.panel, record.day) : {};
  const found = controlIn(panel, record.values.control);
  return {
    ...withOutcome(answersOf(record, previous, keys, found && itemsFor(panel, found.control))),
    ...(!keepsItems(keys, record, previous) && {
      device: panel.device,
      controlLot: found?.lot,
      material: found?.material,
    }),
  };
}

function checkRun(scope, record, previous) {
  const {panel} = record.links;
  if (!panel || keepsItems(['panel', 'control'], record, previous)) {
    return {};
  }
  if (panel.values.group) {
    return {panel: refusal('groupsPanel')};
  }
  if (panel.values.endedOn < record.day) {
    return {panel: refusal('ended')};
  }
  return controlIn(valuesOn(panel, record.day), record.values.control) ? {} : {control: refusal('notAControl')};
}

export const panelRules = [
  {for: PANEL, ...itemRules, afterWrite: pauseTimeOutOfUse(PANEL_RUN)},
  {for: PANEL, check: checkPanel, afterWrite: keepControlsThatRan},
  {for: PANEL, check: (scope, {values}) => (values.confirmed === false ? {confirmed: refusal('unconfirmed')} : {})},
  {for: PANEL_RUN, derive: judgeRun, check: checkRun},
  {for: PANEL_RUN, check: checkComplete},
];
