import {allTypes} from '../records/definitions/Definitions';
import {holdersOfKeys, selectByIds} from '../records/reading/RecordQueries';
import {distinct} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';
import {readSections} from './Sections';

/** A section can be given by its name as well as by its id. One that the lab does not have yet is added. */
async function withSectionIds(scope, inputs) {
  const given = distinct(inputs.map((input) => input?.section)).filter((one) => typeof one === 'string' && one.trim());
  const ids = given.length > 0 ? (await selectByIds(scope, given)).map(({id}) => id) : [];
  const names = given.filter((one) => !ids.includes(one));
  if (names.length === 0) {
    return inputs;
  }
  const idsByName = await holdersOfKeys(scope, 'section', names.map(sameNameKey));
  for (const name of names) {
    if (!idsByName.has(sameNameKey(name))) {
      idsByName.set(sameNameKey(name), (await scope.add('section', {name})).id);
    }
  }
  return inputs.map((input) =>
    names.includes(input.section) ? {...input, section: idsByName.get(sameNameKey(input.section))} : input,
  );
}

export const sectionsFeature = {
  rules: [
    {for: allTypes.filter((type) => type.fieldsByKey.section?.byName).map(({id}) => id), prepare: withSectionIds},
  ],
  services: {
    sections: (lab) => ({
      read: () => lab.read(readSections),

      /** Remembers the current operator's "my section". With no id, it is all of them. */
      choose(sectionId) {
        const {session, operator} = lab.store.getState();
        return lab.session.update({sections: {...session.sections, [operator.id]: sectionId ?? ''}});
      },
    }),
  },
};
