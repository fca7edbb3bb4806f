import {factFieldsOf} from '../../js/form/FactRows';
import {typesOf} from '../../js/records/definitions/Definitions';
import {chipOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {at, openTestLab} from '../support/TestLab';

const labelsOf = (record) => factFieldsOf(record).map(({label}) => label);
const timesOf = (record) => factFieldsOf(record).flatMap(({key, past}) => (past ? key : []));

test('a late critical value has one status, and its times in order', async () => {
  const times = {occurredAt: at('2026-03-05', '08:00'), notifiedAt: at('2026-03-05', '09:00')};
  const record = await addSample(await openTestLab(), 'critical_value', {status: 'notified', ...times});

  expect(chipOf(record).label).toBe('Notified late');
  expect(labelsOf(record).filter((label) => ['Status', 'On time'].includes(label))).toEqual([]);
  expect(timesOf(record)).toEqual(['occurredAt', 'notifiedAt']);
});

test('a specimen is collected before it is received, and a complaint made before it is answered', async () => {
  const lab = await openTestLab();
  const [collectedAt, receivedAt, reportedAt] = ['07:00', '08:00', '09:00'].map((time) => at('2026-03-05', time));
  const specimen = await addSample(lab, 'tat.specimen', {collectedAt, receivedAt, reportedAt});
  const complaint = await addSample(lab, 'complaint.complaint', {repliedOn: '2026-03-05'});

  expect(timesOf(specimen)).toEqual(['collectedAt', 'receivedAt', 'reportedAt', 'occurredAt']);
  expect(timesOf(complaint)).toEqual(['occurredAt', 'repliedOn']);
});

test('no type’s view has two rows of one name', async () => {
  const lab = await openTestLab();
  for (const {id} of typesOf('any')) {
    const record = await addSample(lab, id);
    const labels = [...(chipOf(record) ? ['Status'] : []), ...labelsOf(record)];

    expect([id, ...labels]).toEqual([id, ...new Set(labels)]);
  }
}, 60000);
