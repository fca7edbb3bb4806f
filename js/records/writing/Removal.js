import {t, translateDefinition} from '../../locale/Locale';
import {RuleError} from '../../utilities/Errors';
import {distinctById} from '../../utilities/Lists';
import {categoryOf, typeOf} from '../definitions/Definitions';
import {holds} from '../definitions/Values';
import {typesLinkingTo, typesOnceLinkingTo} from '../reading/LinkQueries';

async function withOwned(scope, owners) {
  const owned = [];
  for (const type of owners.length > 0 ? await typesLinkingTo(scope, owners) : []) {
    for (const {key, ownerWhen} of typeOf(type).fields.filter((field) => field.owner || field.ownerWhen)) {
      for (const {id} of owners) {
        const naming = await scope.records.find({of: type, linkedTo: id, where: {[key]: id}, withoutLinks: true});
        owned.push(...(await scope.records.link(naming.filter((record) => !ownerWhen || holds(ownerWhen, record)))));
      }
    }
  }
  return owned.length > 0 ? [...owners, ...(await withOwned(scope, owned))] : owners;
}

/** The records that deleting these would remove: themselves and those they own. Throws if anything stands in the way. */
export async function planRemoval(scope, ids) {
  const chosen = await scope.records.link(await scope.records.getMany(ids, {withoutLinks: true}));
  if (chosen.length < ids.length) {
    throw new RuleError('errors.recordGone');
  }
  for (const record of chosen) {
    for (const guard of scope.rules('guardRemove', record.type)) {
      await guard(scope, record);
    }
  }
  const records = distinctById(await withOwned(scope, chosen));
  const [dependentType] = [...(await typesLinkingTo(scope, records)), ...(await typesOnceLinkingTo(scope, records))];
  if (dependentType) {
    const {insteadOfDeleting} = typeOf(chosen[0].type);
    throw new RuleError('errors.dependedOn', {
      category: translateDefinition(categoryOf(dependentType).title),
      wayOut: insteadOfDeleting ? translateDefinition(insteadOfDeleting) : t('errors.unlinkFirst'),
    });
  }
  return records;
}
