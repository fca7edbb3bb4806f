import {by, labWithDocument, refusal} from './DocumentLab';

test('nobody who has been a draft’s author can approve it, though they can approve the next version', async () => {
  const {lab, id, maya, jun, revise, states} = await labWithDocument();
  const [elin, omar] = [await lab.operators.save({name: 'Elin'}), await lab.operators.save({name: 'Omar'})];
  await lab.documents.takeOver(id, by(jun));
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
