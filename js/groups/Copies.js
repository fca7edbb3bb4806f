import {t} from '../locale/Locale';
import {allTypes} from '../records/definitions/Definitions';
import {nameOf, textOf} from '../records/definitions/Describe';
import {isInactive, keyOf} from '../records/definitions/Values';
import {linkedRecords, typesLinkingTo} from '../records/reading/LinkQueries';
import {compute, setValues} from '../records/writing/Assess';
import {bothSidesOf, diffOf} from '../records/writing/Changes';
import {atLocalTime} from '../utilities/Dates';
import {RuleError} from '../utilities/Errors';
import {distinct, groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {copyOver, endOfEarlierStints, stintsOf} from './Following';
import {groupsEverOf} from './Groups';

export const SHARED_TYPES = allTypes.filter((type) => type.shared);

const nameKeyOf = (type, {values}) => keyOf(type, type.name, values);

function refuse(problem, device, record) {
  const params = {device: device.values.assetNo, name: nameOf(record), unit: record.values.unit};
  throw new RuleError(`groups.problems.${problem}`, params);
}

/** The device's record for some masters: their copy, or else one of its own by the same name, which keeps its entries. */
function recordFor(type, masters, device, records) {
  const copy = records.find(({values}) => masters.some(({id}) => id === values.master));
  const namesake = records.find(
    (record) =>
      record !== copy &&
      nameKeyOf(type, record) === nameKeyOf(type, masters[0]) &&
      (type.unique || !(record.values.master || isInactive(record))),
  );
  if (copy && namesake && type.unique) {
    refuse('hasAlready', device, namesake);
  }
  return copy ?? namesake;
}

/** A record that becomes a copy now answers for no earlier membership. */
function wantedOf(before, allStints, device) {
  const {own, sharedAfter} = before?.values.master
    ? before.values
    : {own: before && {day: before.day, values: before.values}, sharedAfter: endOfEarlierStints(allStints, device)};
  const stints = allStints.filter(({until}) => !(until <= sharedAfter));
  const units = [own, ...stints.map(({source}) => source)].flatMap((source) => source?.values.unit ?? []);
  if (distinct(units.map(sameNameKey)).length > 1) {
    refuse('otherUnit', device, before ?? stints[0].source);
  }
  return stints.length > 0 ? copyOver(stints, device, {own, sharedAfter}) : own;
}

/** `[{before, wanted}]` for a device. With no `before` a copy is new, and with no `wanted` it should never have been. */
function planCopies(type, device, masters, records) {
  const plans = [];
  const unplanned = () => records.filter((record) => !plans.some(({before}) => before === record));
  // A device has one series for a control lot, even if it moves between two groups that use that lot.
  for (const alike of groupBy(masters, (master) => (type.unique ? nameKeyOf(type, master) : master.id)).values()) {
    const stints = stintsOf(alike, device);
    const before = stints.length > 0 && recordFor(type, alike, device, unplanned());
    const isOwed = !isInactive(device) && stints.some(({source}) => source.values.group === device.values.group);
    if (isOwed || before?.values?.master) {
      plans.push({before, wanted: wantedOf(before, stints, device)});
    }
  }
  const strays = unplanned().filter(({values}) => values.master);
  return [...plans, ...strays.map((before) => ({before, wanted: before.values.own}))];
}

function recordFrom({now, today, operatorId}, type, {before, wanted: {day, values}}) {
  const record = {type: type.id, category: type.category, kind: type.kind, operatorId, ...before, day, values: {}};
  if (day !== before?.day) {
    record.occurredAt = day === today ? now : atLocalTime(day).toISOString();
  }
  setValues(record, values);
  compute(type, record);
  return record;
}

const differ = (before, after) =>
  before.day !== after.day || Object.keys(diffOf(before.values, after.values)).length > 0;

const reasonFor = (...sides) =>
  t('groups.followed', {group: textOf(sides.find(({links}) => links.master).links.master, 'group')});

/** A copy from a membership that was undone goes, unless something was entered for it. */
async function withdraw(scope, copy) {
  if ((await typesLinkingTo(scope, [copy])).length === 0) {
    await scope.discard([copy], reasonFor(copy));
  } else if (!isInactive(copy)) {
    await scope.amend(copy.id, {endedOn: scope.today}, {reason: reasonFor(copy)});
  }
}

/** Brings these devices' copies of one type in line with their groups. */
export async function followGroups(scope, type, devices) {
  const mastersOf = await linkedRecords(scope, [type.id], distinct(devices.flatMap(groupsEverOf)), 'group');
  const recordsOf = await linkedRecords(
    scope,
    [type.id],
    devices.map(({id}) => id),
    'device',
  );
  const changes = devices
    .flatMap((device) => {
      const masters = groupsEverOf(device).flatMap((id) => mastersOf.get(id) ?? []);
      return planCopies(type, device, masters, recordsOf.get(device.id) ?? []);
    })
    .map((plan) => ({before: plan.before, after: plan.wanted && recordFrom(scope, type, plan)}))
    .filter(({before, after}) => !before || !after || differ(before, after));
  await scope.records.link(bothSidesOf(changes));

  for (const {before, after} of changes.filter((change) => change.before)) {
    await (after
      ? scope.replace(before, after, {action: 'state_change', reason: reasonFor(after, before), bringsPeriods: true})
      : withdraw(scope, before));
  }
  const entries = changes.filter(({before}) => !before).map(({after}) => ({record: after, problems: {}}));
  await scope.addAssessed(type.id, entries, {});
}
