import {GROUP, groupOn, groupsEverOf} from '../groups/Groups';
import {everyValuesOf, valuesOn} from '../records/history/EffectiveDated';
import {readOnce} from '../records/reading/ReadOnce';
import {dayOf} from '../utilities/Dates';
import {distinct, groupBy, onceEach} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

const devicesNamedBy = ({device, otherDevices}) => distinct([device ?? [], otherDevices ?? []].flat());

/** A test's `device` may be given as a list. It is stored as the first of them, with the rest as `otherDevices`. */
export const testDeviceRules = {
  for: 'test_menu',
  prepare: (scope, inputs) => inputs.map(withDevicesApart),
  derive(scope, {values}) {
    const [device, ...otherDevices] = devicesNamedBy(values);
    return values.otherDevices && {device, otherDevices};
  },
};

export function withDevicesApart(input) {
  if (!Array.isArray(input?.device)) {
    return input;
  }
  const [device, ...otherDevices] = [...input.device, ...(input.otherDevices ?? [])];
  return {...input, device, otherDevices};
}

const wasInLabOn = ({day: enteredOn, values: {status, statusSince}}, day) =>
  enteredOn <= day && !(status === 'retired' && dayOf(statusSince) <= day);

const changeDaysOf = (record) => everyValuesOf(record).flatMap(({from, withdrawnOn}) => [from, withdrawnOn]);

async function readMembers({records}) {
  const hasGroups = await records.latest({of: GROUP, withoutLinks: true});
  const devices = hasGroups ? await records.find({of: 'equipment', withoutLinks: true, oldestFirst: true}) : [];
  return devices.filter((device) => groupsEverOf(device).length > 0);
}

/**
 * Which test ran on which device on any day, and which test a QC series, a study or a round was about. A place is
 * `{test, device, group}`: one device with the group that it was in or, with no device, any member of the group.
 */
export const readTestMenu = readOnce(async (scope) => {
  const tests = await scope.records.find({of: 'test_menu', withoutLinks: true, oldestFirst: true});
  const members = await readMembers(scope);
  const membersById = new Map(members.map((device) => [device.id, device]));
  const groupOf = (device, day) => (membersById.has(device) ? groupOn(membersById.get(device), day) : undefined);
  const changeDays = distinct([...tests, ...members].flatMap(changeDaysOf));
  const editionOn = onceEach((day) => changeDays.filter((changed) => changed <= day).length);

  const placesOfTest = ({id: test, group, ...values}, day) => [
    ...devicesNamedBy(values).map((device) => ({test, device, group: groupOf(device, day)})),
    ...(group ? [{test, group}] : []),
  ];

  const indexOn = onceEach((day) => {
    const all = tests.map((test) => {
      const {name, withdrawnOn, device, otherDevices, group} = valuesOn(test, day);
      return {id: test.id, name, withdrawnOn, places: placesOfTest({id: test.id, device, otherDevices, group}, day)};
    });
    const offered = all.filter(({withdrawnOn}) => !(withdrawnOn <= day));
    const places = offered.flatMap((test) => test.places);
    return {
      byTest: new Map(all.map((test) => [test.id, test.places])),
      byName: groupBy(offered, (test) => sameNameKey(test.name)),
      byHost: groupBy(places, ({device, group}) => device ?? group),
      byGroup: groupBy(places, ({group}) => group),
      likenesses: {},
    };
  }, editionOn);

  const lookUp = (index, key, day) => (key && indexOn(day)[index].get(key)) || [];
  const membersOf = (group, day) =>
    members.filter((device) => groupOn(device, day) === group && wasInLabOn(device, day)).map(({id}) => id);
  const testsOn = (device, day) =>
    distinct([device, groupOf(device, day)].flatMap((host) => lookUp('byHost', host, day)).map(({test}) => test));

  return {
    groupOf,
    testsOn,
    /** A key that days share when no test, and no device's group, changed between them. */
    editionOn,
    /** A key that devices share when they have the same group and tests. */
    likenessOf: (device, day) =>
      (indexOn(day).likenesses[device] ??= [groupOf(device, day), testsOn(device, day)].join()),
    /** Every device that was in one of a Set of groups, retired or not. */
    devicesIn: (groups, day) => members.filter((device) => groups.has(groupOn(device, day))).map(({id}) => id),
    placesOf: (test, day) => lookUp('byTest', test, day),
    placesIn: (group, day) => lookUp('byGroup', group, day),
    devicesOf: (test, day) =>
      distinct(lookUp('byTest', test, day).flatMap(({device, group}) => device ?? membersOf(group, day))),
    /** The test that a record names or, if it names none, those that have its analyte and run on its device or on none. */
    testsOf({values: {test, analyte, device}}, day) {
      const couldBeIt = ({id, places}) => !device || places.length === 0 || testsOn(device, day).includes(id);
      return test
        ? [test]
        : lookUp('byName', sameNameKey(analyte), day)
            .filter(couldBeIt)
            .map(({id}) => id);
    },
  };
});

/** These tests or devices, with the devices and groups whose work can change when they move. */
export function idsAround(menu, records, day) {
  const named = records.flatMap(({id, values}) => [id, ...devicesNamedBy(values)]);
  const groups = new Set(
    [...records.map(({values}) => values.group), ...named.map((id) => menu.groupOf(id, day))].filter(Boolean),
  );
  return distinct([...named, ...groups, ...menu.devicesIn(groups, day)]);
}
