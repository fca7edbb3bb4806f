import {readExplanations} from '../../js/gaps/Explained';
import {chipOf} from '../../js/records/definitions/Describe';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab} from '../support/TestLab';

const MISTAKE = {reason: 'Typing mistake'};

const isReviewed = (lab, question) =>
  lab.inspector.read(async (scope) => (await readExplanations(scope, {from: '2026-01-01'})).isReviewed(question));

const dueAgain = (lab) => lab.schedules.open({sourceType: 'sign_off'});

/** On 5 March, two days after February's review of a fridge that read 12 °C on the 10th. */
async function reviewedFebruary() {
  const lab = await openTestLab({today: '2026-02-01'});
  const limit = await addSample(lab, 'env_limit');
  const read = (day, value = '4') =>
    lab.records.add('environment', {limit: limit.id, value, occurredAt: at(day), correctiveNote: 'Door closed'});
  await moveClock(lab, '2026-03-03');
  const warm = await read('2026-02-10', '12');
  const review = await lab.records.add('audit.record_review', {log: 'environment', acceptable: false, action: 'Noted'});
  await moveClock(lab, '2026-03-05');
  const explains = (day, of) => isReviewed(lab, {log: 'environment', day, of});
  return {lab, limit, read, warm, review, explains, chip: async () => chipOf(await lab.records.get(review.id)).label};
}

test('a reading that is changed after its month’s review shows on the review, which falls due again', async () => {
  const {lab, limit, warm, review, explains, chip} = await reviewedFebruary();
  expect(await explains('2026-02-10')).toBe(true);

  await lab.records.update(warm.id, {value: '5'}, MISTAKE);

  expect(await chip()).toBe('Changed since signing');
  const {count, entries} = await lab.signOffs.changes(review.id);
  expect(count).toBe(1);
  expect(entries[0].changes).toContainEqual({label: 'Reading', from: '12 °C', to: '5 °C'});
  expect(await dueAgain(lab)).toMatchObject([{record: {id: review.id}, dueDate: '2026-03-05'}]);
  expect([await explains('2026-02-10'), await explains('2026-02-10', limit)]).toEqual([false, false]);
  expect([await explains('2026-02-11'), await explains('2026-02-10', {id: 'another fridge'})]).toEqual([true, true]);

  await lab.signOffs.sign(review.id);
  expect([await chip(), await dueAgain(lab), await explains('2026-02-10')]).toEqual(['Not acceptable', [], true]);
  await lab.records.remove(warm.id, 'Wrong fridge');
  expect((await lab.signOffs.changes(review.id)).entries).toMatchObject([{action: 'delete'}]);
});

test('an entry that is added, or moved out of the month, is a change, and signing again counts afresh', async () => {
  const {lab, read, warm, review, explains} = await reviewedFebruary();

  await read('2026-02-27');
  await read('2026-02-28');
  await lab.records.update(warm.id, {occurredAt: at('2026-03-01')}, MISTAKE);

  expect((await lab.signOffs.changes(review.id)).entries.map(({action}) => action)).toEqual([
    'update',
    'create',
    'create',
  ]);
  expect([await explains('2026-02-10'), await explains('2026-02-28')]).toEqual([false, false]);
  expect([review, await lab.signOffs.sign(review.id)].map(({values}) => values.entries)).toEqual(['1', '2']);
});

test('other months and other logs leave a review standing, and a withdrawn one explains nothing', async () => {
  const {lab, read, review, explains, chip} = await reviewedFebruary();
  await read('2026-03-01');
  await addSample(lab, 'maintenance.performed', {occurredAt: at('2026-02-10')});
  expect([await chip(), await dueAgain(lab)]).toEqual(['Not acceptable', []]);
  expect(await isReviewed(lab, {log: 'maintenance', day: '2026-02-10'})).toBe(false);

  await lab.signOffs.withdraw(review.id, 'Wrong month');
  expect(await explains('2026-02-11')).toBe(false);
});

test('Inspection counts a deletion and does not show it', async () => {
  const {lab, warm, review} = await reviewedFebruary();

  await lab.records.remove(warm.id, 'Wrong fridge');

  expect(await lab.inspector.signOffs.changes(review.id)).toEqual({count: 1, hidden: 1, entries: []});
  expect((await lab.signOffs.changes(review.id)).entries).toMatchObject([{action: 'delete', reason: 'Wrong fridge'}]);
});

test('a QC review covers its own instrument, or all of them when it names none', async () => {
  const lab = await openTestLab({today: '2026-02-01'});
  const [own, other] = [(await addSample(lab, 'equipment')).id, (await addSample(lab, 'equipment')).id];
  const series = await addSample(lab, 'qc_series', {device: own});
  await moveClock(lab, '2026-03-03');
  const reviews = await lab.records.addMany(
    'iqc.review',
    [own, other, null].map((device) => ({device, conclusion: 'acceptable'})),
  );

  await lab.records.add('iqc.quantitative', {series: series.id, value: '100', occurredAt: at('2026-02-10')});

  const counts = await Promise.all(reviews.map(async ({id}) => (await lab.signOffs.changes(id)).count));
  expect(counts).toEqual([1, 0, 1]);
  expect(await isReviewed(lab, {log: 'qc', day: '2026-02-10', device: own})).toBe(false);
  expect(await isReviewed(lab, {log: 'qc', day: '2026-02-10', device: other})).toBe(true);
});

test('a review signed within its month is due again at the month’s end, or a new one takes its place', async () => {
  const {lab, read, explains} = await reviewedFebruary();
  const march = {log: 'environment', month: '2026-03-01', acceptable: false, action: 'Reminded staff'};
  await lab.records.add('audit.record_review', march);
  await moveClock(lab, '2026-03-06');

  await read('2026-03-06');

  expect(await dueAgain(lab)).toMatchObject([{dueDate: '2026-04-01'}]);
  expect([await explains('2026-03-04'), await explains('2026-03-05')]).toEqual([true, false]);
  await moveClock(lab, '2026-04-01');
  await lab.records.add('audit.record_review', march);
  expect(await dueAgain(lab)).toEqual([]);
});

test('a review notes a change whatever date it bears itself', async () => {
  const {lab, warm, review, chip} = await reviewedFebruary();
  await lab.signOffs.withdraw(review.id, 'To be dated earlier');
  await moveClock(lab, '2026-01-15');
  await lab.signOffs.sign(review.id);

  await lab.records.remove(warm.id, 'Wrong fridge');

  expect(await chip()).toBe('Changed since signing');
});
