import {textOf} from '../records/definitions/Describe';
import {isInactive, masterOf} from '../records/definitions/Values';
import {inTimeOrder} from '../records/reading/Order';
import {bothSidesOf, isSame} from '../records/writing/Changes';
import {liveTogether} from '../standing/LiveTogether';
import {onlyDay} from '../standing/Problems';
import {RuleError} from '../utilities/Errors';
import {distinct} from '../utilities/Lists';
import {followGroups, SHARED_TYPES} from './Copies';
import {groupsEverOf} from './Groups';

const refusal = (name, field = 'group') => ({[field]: {key: `groups.problems.${name}`}});

const copiesOf = ({records}, type, masterIds) => records.find({of: type, linkedTo: masterIds, withoutLinks: true});

/** A copy can be edited only once its device has left the group, and that makes it the device's own. */
const makeOwn = (scope, {values}) => values.master && {master: null, own: null, sharedAfter: null};

function refuseCopy(scope, record) {
  const master = masterOf(record);
  if (master) {
    throw new RuleError('groups.problems.followsGroup', {group: textOf(master, 'group')});
  }
}

/** A master's copies go with it, so it stays if any of them was a device's own. */
async function keepWhatWasOwn(scope, {id, type, values}) {
  if (values.group && (await copiesOf(scope, type, id)).some((copy) => copy.values.own)) {
    throw new RuleError('groups.problems.tookOver');
  }
}

/** A master stands for its copies in a list, so it is unfit or overdue while any of them is. */
const worstOfCopies = (type) => async (scope, records, day) => {
  const linkedTo = records.filter(({values}) => values.group && !(values.endedOn <= day)).map(({id}) => id);
  const standing = day < scope.today ? {period: onlyDay(day), inForce: true} : {inUse: true};
  const copies = linkedTo.length > 0 ? await scope.records.find({of: type.id, linkedTo, ...standing}) : [];
  const flags = type.fields.filter((field) => field.derived === 'live' && field.type === 'bool');
  const isRaised = (id, key) => copies.some(({values}) => values.master === id && values[key]);
  return records.map(({id}) =>
    Object.fromEntries(flags.filter(({key}) => isRaised(id, key)).map(({key}) => [key, true])),
  );
};

const followMasters = (type) => async (scope, changes) => {
  const masters = bothSidesOf(changes).filter(({values}) => values.group);
  if (masters.length > 0) {
    const groups = distinct(masters.map(({values}) => values.group));
    const members = await scope.records.find({of: 'equipment', linkedTo: groups, withoutLinks: true});
    const copies = await copiesOf(scope, type.id, distinct(masters.map(({id}) => id)));
    const ids = distinct([...members.map(({id}) => id), ...copies.map(({values}) => values.device)]);
    await followGroups(scope, type, (await scope.records.getMany(ids, {withoutLinks: true})).sort(inTimeOrder));
  }
};

async function followMembership(scope, changes) {
  const moved = changes
    .filter(({before, after}) => after && !isSame(before?.values.periods, after.values.periods))
    .filter((change) => bothSidesOf([change]).flatMap(groupsEverOf).length > 0)
    .map(({after}) => after);
  for (const type of moved.length > 0 ? SHARED_TYPES : []) {
    await followGroups(scope, type, moved);
  }
}

export const sharingRules = [
  ...SHARED_TYPES.flatMap((type) => [
    {
      for: type.id,
      check: (scope, {values}, previous) =>
        previous && previous.values.group !== values.group ? refusal('staysWithGroup') : {},
      derive: makeOwn,
      live: liveTogether(worstOfCopies(type)),
      guardEdit: refuseCopy,
      guardRemove: refuseCopy,
      afterWrite: followMasters(type),
    },
    {for: type.id, guardRemove: keepWhatWasOwn},
  ]),
  {for: 'equipment', afterWrite: followMembership},
  {for: 'iqc.quantitative', check: (scope, {links}) => (links.series?.values.group ? refusal('notRun', 'series') : {})},
  {
    for: [...SHARED_TYPES.map(({id}) => id), 'competency', 'training.technical'],
    check: (scope, {values}) => (values.device && values.group ? refusal('notBoth') : {}),
  },
  {
    for: 'equipment',
    check: (scope, {values, links: {group}}, previous) =>
      group && isInactive(group) && values.group !== previous?.values.group ? refusal('ended') : {},
  },
];
