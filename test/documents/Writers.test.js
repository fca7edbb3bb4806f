import {errorText} from '../../js/locale/Locale';
import {pickFile} from '../support/TestLab';
import {by, labWithDocument, refusal} from './DocumentLab';

test('nobody who has written in a draft can approve it, though they can approve the next version', async () => {
  const {lab, id, maya, jun, revise, states} = await labWithDocument();
  const [elin, omar] = [await lab.operators.save({name: 'Elin'}), await lab.operators.save({name: 'Omar'})];
  await lab.operators.switchTo(jun.id);
  await lab.documents.takeOver(id);
  await lab.records.update(id, {title: 'Receipt of samples'});
  await lab.operators.switchTo(maya.id);
  await lab.documents.takeOver(id, by(elin));
  await lab.documents.submit(id, by(elin));

  await expect(lab.documents.approve(id, by(maya))).rejects.toMatchObject(refusal('formerAuthor'));
  await expect(lab.documents.approve(id, by(jun))).rejects.toMatchObject(refusal('formerAuthor'));
  await expect(lab.documents.approve(id, by(elin))).rejects.toMatchObject(refusal('reviewerMustDiffer'));
  await lab.documents.approve(id, by(omar));
  await lab.documents.publish(id);

  await revise();
  await lab.documents.submit(id);
  await lab.documents.approve(id, by(jun));
  expect(await states()).toEqual(['2 approved', '1 published']);
});

describe.each(['a first draft', 'a revision'])('in a lab of two, Jun takes over %s that Maya wrote', (kind) => {
  async function takenOver() {
    const {lab, id, jun, release, revise, ...rest} = await labWithDocument();
    const draft = kind === 'a revision' ? await release().then(() => revise()) : {id};
    await lab.records.update(draft.id, {title: 'Receipt of samples'});
    await lab.operators.switchTo(jun.id);
    await lab.documents.takeOver(id);
    return {lab, id, draft, ...rest};
  }

  test('neither can approve what he submits, but he can once he has handed it back unchanged', async () => {
    const {lab, id, maya, states} = await takenOver();
    await lab.documents.submit(id);
    await expect(lab.documents.approve(id, by(maya))).rejects.toMatchObject(refusal('formerAuthor'));
    expect(await lab.documents.approve(id).catch(errorText)).toMatch('have its writer take it over and submit it');

    await lab.documents.returnToDraft(id, {reason: 'For Maya to submit'});
    await lab.documents.takeOver(id, by(maya));
    await lab.documents.submit(id, by(maya));
    await lab.documents.approve(id);
    expect((await states())[0]).toMatch('approved');
  });

  test('having changed its file, he cannot approve it by handing it back', async () => {
    const {lab, id, maya, draft} = await takenOver();
    await lab.records.update(draft.id, {attachments: [await pickFile(lab)]});
    await lab.documents.takeOver(id, by(maya));
    await lab.documents.submit(id, by(maya));

    await expect(lab.documents.approve(id)).rejects.toMatchObject(refusal('formerAuthor'));
  });
});
