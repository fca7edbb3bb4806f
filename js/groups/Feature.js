import {bothSidesOf} from '../records/writing/Changes';
import {distinct} from '../utilities/Lists';
import {GROUP} from './Groups';
import {sharingRules} from './SharingRules';

const membersOf = ({records}, id) =>
  records.find({of: 'equipment', linkedTo: id, inUse: true, withoutLinks: true, oldestFirst: true});

async function refuseEndingInUse(scope, {id, values}) {
  const isInUse = id && values.endedOn && (await membersOf(scope, id)).length > 0;
  return isInUse ? {endedOn: {key: 'groups.problems.hasDevices'}} : {};
}

/** Training and authorizations for a group are POCT evidence, as those for its devices are. One left empty stays as it was. */
async function markPoctGroups(scope, changes) {
  for (const id of distinct(bothSidesOf(changes).flatMap(({values}) => values.group ?? []))) {
    const members = await membersOf(scope, id);
    if (members.length > 0) {
      await scope.amend(id, {isPoct: members.some(({values}) => values.isPoct) || null});
    }
  }
}

async function setMembers(scope, id, {devices, appliesFrom}) {
  const [had, wanted] = [(await membersOf(scope, id)).map((device) => device.id), devices ?? []];
  for (const device of distinct([...had, ...wanted]).filter((one) => had.includes(one) !== wanted.includes(one))) {
    await scope.update(device, {group: wanted.includes(device) ? id : null}, {appliesFrom});
  }
}

export const groupsFeature = {
  rules: [...sharingRules, {for: GROUP, check: refuseEndingInUse}, {for: 'equipment', afterWrite: markPoctGroups}],
  services: {
    groups: (lab) => ({
      /** A group's devices that are not retired. */
      members: (id) => lab.read((scope) => membersOf(scope, id)),
      /** Makes `devices` the group's members, from today or from the day `appliesFrom`. */
      setMembers: (id, change) => lab.write((scope) => scope.together(() => setMembers(scope, id, change))),
    }),
  },
};
