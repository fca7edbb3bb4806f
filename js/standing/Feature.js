import {allTypes} from '../records/definitions/Definitions';
import {ascending, onceEach} from '../utilities/Lists';
import {unexcused} from './Problems';

export async function unfitInUse(scope) {
  // Two rules that need the same reading ask for it with `shared(read)`.
  const shared = onceEach((read) => read(scope));
  const found = await Promise.all(
    allTypes.flatMap(({id}) => scope.rules('unfitInUse', id)).map((find) => find(scope, shared)),
  );
  return found
    .flat()
    .flatMap(({problems, ...thing}) => unexcused(problems).map((problem) => ({...problem, ...thing})))
    .sort((one, other) => ascending(other.since, one.since));
}

async function problemsOn(scope, id, day) {
  const record = await scope.records.get(id, {withoutLinks: true});
  const [rule] = record ? scope.rules('standing', record.type) : [];
  return rule ? rule(scope, record, day ?? scope.today) : [];
}

export const standingFeature = {
  services: {
    standing: (lab) => ({
      /** The problems of a device, a QC series, a lot, an authorization or a document on a day, or today. */
      of: (id, day) => lab.read((scope) => problemsOn(scope, id, day)),
      /** The problems of all that is still in use, the newest first, each with its `thing`, `about` and `clause`. */
      unfitInUse: () => lab.read(unfitInUse),
    }),
  },
};
