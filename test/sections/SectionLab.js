import {currentOperator, openTestLab} from '../support/TestLab';

/** A lab on 5 March 2026. Jun works in Chemistry, Rita in Haematology, and Maya, who has the phone, in neither. */
export async function labWithSections() {
  const lab = await openTestLab();
  const [chemistry, haematology] = await lab.records.addMany('section', [{name: 'Chemistry'}, {name: 'Haematology'}]);
  async function hire(name, section) {
    const operator = await lab.operators.save({name});
    return {
      ...operator,
      profile: await lab.records.add('personnel.profile', {person: operator.id, section: section.id}),
    };
  }
  const [jun, rita] = [await hire('Jun Tan', chemistry), await hire('Rita Silva', haematology)];
  return {lab, chemistry, haematology, maya: currentOperator(lab), jun, rita, hire};
}
