import {RuleError} from '../../utilities/Errors';
import {allTypes} from '../definitions/Definitions';
import {writeAudit} from '../history/AuditQueries';
import {isRecent, momentOf} from '../pins/Idleness';
import {cover} from './Privacy';

export function stillShown({store, device}) {
  const {shown = [], session} = store.getState();
  return shown.filter((one) => one.session === session && isRecent(device.clock, one.moment));
}

/** `scope.viewer`. What was shown is covered again after a while, and as soon as the phone changes hands. */
export const viewerOf = (lab, operatorId) => ({operatorId, shownIds: stillShown(lab).flatMap(({ids}) => ids)});

const coveredAmong = async (scope, records) =>
  (await cover({...scope, viewer: scope.viewer ?? scope.holdersView}, records)).filter((record) => record.withheld);

async function requireShown(scope, record) {
  if ((await coveredAmong(scope, [record])).length > 0) {
    throw new RuleError('privacy.showFirst');
  }
}

/** `lab.privacy` */
function createPrivacy(lab) {
  const uncover = (find, allOf) =>
    lab.write(async (scope) => {
      const covered = await coveredAmong(scope, await find(scope.records));
      for (const {id, type} of covered) {
        await writeAudit(scope, {entity: type, entityId: id, action: 'show'});
      }
      const {session} = lab.store.getState();
      const shown = {...allOf, ids: covered.map(({id}) => id), session, moment: momentOf(lab.device.clock)};
      scope.onCommit(() => lab.store.setState({shown: [...stillShown(lab), shown]}));
    });
  return {
    show: (id) => uncover((records) => records.getMany([id], {deleted: true, withoutLinks: true})),

    showAllOf: (person, type) =>
      uncover((records) => records.find({of: type, linkedTo: person, where: {person}, withoutLinks: true}), {
        person,
        type,
      }),

    showsAllOf: (person, type) =>
      lab.read(
        ({viewer}) =>
          viewer?.operatorId === person || stillShown(lab).some((one) => one.person === person && one.type === type),
      ),
  };
}

export const privacyFeature = {
  rules: [
    {
      for: allTypes.filter((type) => type.private).map(({id}) => id),
      guardEdit: requireShown,
      guardRemove: requireShown,
    },
  ],
  services: {privacy: createPrivacy},
};
