import {strToU8} from 'fflate';
import {factFieldsOf} from '../../js/form/FactRows';
import {textOf} from '../../js/records/definitions/Describe';
import {recordTable} from '../../js/reports/page/RecordTable';
import {exportOf} from '../import/ImportLab';
import {csvRows} from '../reports/Reading';
import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';

test('a review is entered by one person, and signed by nobody until it has its decisions', async () => {
  const lab = await openTestLab();
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const {id} = await addSample(lab, 'management_review.review', {operatorId: jun.id, decisions: null});
  async function named() {
    const review = await lab.inspector.records.get(id);
    const people = factFieldsOf(review).filter(({label}) => /^(Signed|Entered) by/.test(label));
    const [row] = csvRows(strToU8(await exportOf(lab, 'management_review')));
    return {
      view: people.map(({key, label}) => `${label}: ${textOf(review, key)}`),
      csv: [row['Entered by'], row['Signed by']],
      pdf: recordTable([review]).rows[0].at(-1).text,
    };
  }
  expect(await named()).toEqual({view: ['Entered by: Jun Tan'], csv: ['Jun Tan', ''], pdf: ''});

  await lab.records.update(id, {decisions: 'Buy a second fridge'});

  expect(await named()).toEqual({view: ['Entered by: Jun Tan'], csv: ['Jun Tan', 'Maya Okafor'], pdf: 'Maya Okafor'});
});
