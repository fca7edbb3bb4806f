import {allTypes} from '../../js/records/definitions/Definitions';
import {textOf} from '../../js/records/definitions/Describe';
import {isSignedOff, signerKeyOf} from '../../js/records/definitions/SignOff';
import {by} from '../documents/DocumentLab';
import {addSample, sampleInput} from '../support/Samples';
import {pickFile} from '../support/TestLab';
import {answer, JUNS, labWithPins, MAYAS, NEEDED} from './PinLab';

const PERFORMED = {performedOn: '2026-03-05', conclusion: 'Conforms'};
const FINISHED = {
  eqa: {study: 'comparison', outcome: 'unsatisfactory'},
  method: {outcome: 'acceptable'},
  management_review: {decisions: 'Buy a second analyser'},
  audit: PERFORMED,
};

const signatureOf = (record) => textOf(record, signerKeyOf(record));

test.each(allTypes.filter((type) => type.signOff))(
  '$id is signed in a holder’s name only with their PIN',
  async (type) => {
    const {lab, maya, jun, rita} = await labWithPins();
    const given = {
      ...FINISHED[type.category],
      operatorId: jun.id,
      approvedBy: jun.id,
      reviewedBy: jun.id,
      attachments: [await pickFile(lab)],
    };
    const input = await sampleInput(lab, type.id, given);
    await expect(lab.records.add(type.id, input)).rejects.toMatchObject(NEEDED);
    expect(await lab.records.count({of: type.id})).toBe(0);

    answer(lab, [jun, JUNS], [maya, MAYAS]);
    const {id} = await lab.records.add(type.id, input);
    expect(signatureOf(await lab.inspector.records.get(id))).toBe('Jun Tan, confirmed by PIN');
    expect(await lab.device.files.size((await lab.attachments.of(id))[0].path)).toBeGreaterThan(0);
    const {path} = await lab.reports.csv({title: 'Signed', filter: {of: type.id}});
    expect(Buffer.from(await lab.device.files.readAll(path)).toString()).toContain('Jun Tan, confirmed by PIN');

    await lab.signOffs.withdraw(id, 'Signed too soon');
    await expect(lab.signOffs.sign(id, by(jun))).rejects.toMatchObject(NEEDED);
    expect(signatureOf(await lab.signOffs.sign(id, by(rita)))).toBe('Rita Silva');
  },
);

test('an edit that finishes a record in a holder’s name needs their PIN too', async () => {
  const {lab, jun} = await labWithPins();
  const {id} = await addSample(lab, 'audit.internal');
  const finishing = lab.records.update(id, {...PERFORMED, operatorId: jun.id}, {reason: 'Jun did it'});
  await expect(finishing).rejects.toMatchObject({params: {name: 'Jun Tan'}});
  expect(isSignedOff(await lab.records.get(id))).toBe(false);
});
