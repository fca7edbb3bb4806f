import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab} from '../support/TestLab';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

async function notesUnder({inspector: {evidence, records}}, clause, period) {
  const filter = {arms: (await evidence.sources([clause])).flatMap(({arms}) => arms), period, inForce: true};
  const found = await records.find({...filter, oldestFirst: true});
  expect(await records.count(filter)).toBe(found.length);
  return found.map(({values}) => values.note);
}

test('a clause’s period keeps the authorizations that still stood in it', async () => {
  const lab = await openTestLab({today: '2025-06-01'});
  const grant = (scope, note, more) =>
    addSample(lab, 'competency.authorization', {person: currentOperator(lab).id, scope, note, ...more});
  await grant('Urine', 'Replaced long before');
  await grant('Urine', 'Renewed in March');
  await grant('Blood', 'Lapsed the day before', {validUntil: '2026-02-28'});
  await grant('Sweat', 'Valid on the first day', {validUntil: '2026-03-01'});
  await grant('Stool', 'Revoked long before', {revokedOn: '2025-06-01'});
  await moveClock(lab, '2026-03-05');
  await grant('Urine', 'Granted in March');
  await moveClock(lab, '2026-04-01');
  await grant('Saliva', 'Granted after');

  expect(await notesUnder(lab, '6.2.3', MARCH)).toEqual([
    'Renewed in March',
    'Valid on the first day',
    'Granted in March',
  ]);
  expect(await notesUnder(lab, '6.2.3', {})).toHaveLength(7);
});

test('it keeps a document whenever it was typed in, but no earlier log and no health record', async () => {
  const lab = await openTestLab({today: '2025-06-01'});
  const moveIn = (note) =>
    addSample(lab, 'document', {approvedOutside: true, version: '1', publishedOn: '2025-01-06', note});
  await moveIn('Before');
  await addSample(lab, 'critical_value');
  await addSample(lab, 'personnel.health');
  await moveClock(lab, '2026-04-01');
  await moveIn('After');

  expect(await notesUnder(lab, '8.3', MARCH)).toEqual(['Before', 'After']);
  expect([await notesUnder(lab, '7.4', MARCH), await notesUnder(lab, '6.2', MARCH)]).toEqual([[], []]);
});
