import {typeOf} from '../../js/records/definitions/Definitions';
import {nameOf, textOf} from '../../js/records/definitions/Describe';
import {entryOf, subjectNameOf} from '../../js/schedules/Tasks';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, openTestLab, pickFile, relaunch} from '../support/TestLab';

const [HEALTH, EXPOSURE] = ['personnel.health', 'incident.exposure'];
const SECRETS = /hepatitis|tb.screen|restricted|sharps|serology/i;
const MINUTE = 60 * 1000;

/** Maya has entered a health check and an exposure of Jun's. Rita has the phone. */
async function coveredLab() {
  const lab = await openTestLab();
  const maya = currentOperator(lab);
  const jun = await lab.operators.save({name: 'Jun Tan'});
  const rita = await lab.operators.save({name: 'Rita Silva'});
  const check = {person: jun.id, checkType: 'tb_screen', fitness: 'restricted', nextDue: '2026-03-06'};
  const health = await lab.records.add(HEALTH, {...check, attachments: [await pickFile(lab, {name: 'serology.pdf'})]});
  const exposure = await lab.records.add(EXPOSURE, {
    person: jun.id,
    route: 'sharps',
    description: 'Hepatitis source',
    location: 'Serology bench',
    followUpDue: '2026-03-07',
  });
  await lab.operators.switchTo(rita.id);
  const isCovered = async ({id}) => Boolean((await lab.records.get(id)).withheld);
  const looks = async () => (await lab.history.page({action: 'show'})).entries.map((entry) => entry.operatorName);
  return {lab, maya, jun, rita, health, exposure, isCovered, looks};
}

test('the person and whoever entered a record read it with no tap, and a colleague gets its kind and day', async () => {
  const {lab, maya, jun, health, isCovered, looks} = await coveredLab();
  const seen = [await lab.records.find({of: [HEALTH, EXPOSURE]}), await lab.attachments.of(health.id)];
  expect(seen[0].map(nameOf)).toEqual(['Occupational exposure', 'Health surveillance']);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${SECRETS.source}|Jun|Maya|${jun.id}`, 'i'));

  for (const {id} of [maya, jun]) {
    await lab.operators.switchTo(id);
    expect(await isCovered(health)).toBe(false);
    expect(await lab.attachments.of(health.id)).toHaveLength(1);
  }
  expect(await looks()).toEqual([]);
});

test('a record entered in another’s name is open to whoever typed it', async () => {
  const {lab, jun, isCovered} = await coveredLab();
  expect(await isCovered(await addSample(lab, HEALTH, {person: jun.id, operatorId: jun.id}))).toBe(false);
});

describe.each([
  ['subject', ({health}) => ({subject: health.subject})],
  ['where', () => ({where: {fitness: 'restricted'}})],
  ['state', () => ({state: 'restricted'})],
  ['linkedTo', ({jun}) => ({linkedTo: jun.id})],
  ['notOver', () => ({notOver: {nextDue: '2026-03-06'}})],
  ['query', () => ({query: 'jun'})],
  ['an arm’s own filter', () => ({arms: [{type: HEALTH, state: 'restricted'}]})],
])('filtering by %s', (name, narrowing) => {
  test('finds a private record only for those who may read it', async () => {
    const made = await coveredLab();
    const {lab, jun} = made;
    const filter = {of: HEALTH, ...narrowing(made)};
    const found = async ({records}) => [
      (await records.page(filter)).records.length,
      (await records.find(filter)).length,
      await records.count(filter),
    ];
    expect(await found(lab)).toEqual([0, 0, 0]);
    await lab.operators.switchTo(jun.id);
    expect(await found(lab)).toEqual([1, 1, 1]);
    expect(await found(lab.inspector)).toEqual([0, 0, 0]);
  });
});

test('a typo is not corrected to a covered word, and still is to an open one', async () => {
  const {lab} = await coveredLab();
  await addSample(lab, 'incident.safety_incident', {description: 'Formalin spill'});
  const correctionOf = async (query) => (await lab.records.page({of: 'incident', query})).correction;
  expect([await correctionOf('hepatitus'), await correctionOf('formalen')]).toEqual([undefined, 'formalin']);
});

test('pickers, recent values and links from other records name nothing', async () => {
  const {lab, exposure} = await coveredLab();
  const field = typeOf('nonconformity').fieldsByKey.sourceRecord;
  expect(await lab.records.linkChoices(field, {}, 'hepatitis')).toEqual([]);
  const offered = [await lab.records.linkChoices(field, {}, ''), await lab.records.recentValues(EXPOSURE)];
  expect(JSON.stringify(offered)).not.toMatch(SECRETS);

  const {id} = await addSample(lab, 'nonconformity', {sourceRecord: exposure.id});
  expect(textOf(await lab.records.get(id), 'sourceRecord')).toBe('Occupational exposure');
});

test('the Workbench and the gap finder say that something is due, and not for whom', async () => {
  const {lab, jun} = await coveredLab();
  await moveClock(lab, '2026-03-09');
  const items = await lab.schedules.overdue();
  expect(items.map(subjectNameOf)).toEqual(['Health surveillance', 'Occupational exposure']);
  expect(items.map(entryOf)).toEqual(items.map(({record}) => ({open: record})));
  const gaps = await lab.gaps.find({from: '2026-03-01', to: '2026-03-09'});
  expect(JSON.stringify([items, gaps])).not.toMatch(SECRETS);

  await lab.operators.switchTo(jun.id);
  expect((await lab.schedules.overdue()).map(subjectNameOf)).toEqual(['Jun Tan · TB screen', 'Jun Tan']);
});

test('planners see true values, whoever has the phone', async () => {
  const {lab, jun} = await coveredLab();
  const dueDates = async () => (await lab.schedules.open({type: [HEALTH, EXPOSURE]})).map((item) => item.dueDate);
  await lab.operators.save({id: jun.id, active: false});
  expect(await dueDates()).toEqual(['2026-03-07']);
  await lab.operators.save({id: jun.id, active: true});
  expect(await dueDates()).toEqual(['2026-03-06', '2026-03-07']);
  await lab.records.add(HEALTH, {person: jun.id, checkType: 'tb_screen', nextDue: '2027-03-05'});
  expect(await dueDates()).toEqual(['2026-03-07', '2027-03-05']);
});

test('history and the audit log give no value, reason or name', async () => {
  const {lab, jun, rita, health, exposure} = await coveredLab();
  await lab.operators.switchTo(jun.id);
  await lab.records.update(health.id, {fitness: 'fit', attachments: []}, {reason: 'Hepatitis ruled out'});
  await lab.records.remove(exposure.id, 'Not sharps after all');
  await lab.operators.switchTo(rita.id);

  const {entries} = await lab.history.page();
  const seen = [entries.filter(({record}) => record?.withheld), await lab.history.ofRecord(health.id)];
  expect(seen[0]).toHaveLength(4);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${SECRETS.source}|Jun|${jun.id}`, 'i'));
});

test('showing one record is audited once, and uncovers no other and nothing for an inspector or an export', async () => {
  const {lab, health, exposure, isCovered, looks} = await coveredLab();
  await lab.privacy.show(health.id);
  await lab.privacy.show(health.id);
  expect([await isCovered(health), await isCovered(exposure)]).toEqual([false, true]);
  expect(await looks()).toEqual(['Rita Silva']);
  expect((await lab.history.ofRecord(health.id))[0]).toMatchObject({action: 'show', operatorName: 'Rita Silva'});

  expect(await lab.inspector.records.get(health.id)).toMatchObject({withheld: true});
  await expect(lab.inspector.privacy.show(health.id)).rejects.toMatchObject({key: 'errors.readOnly'});
  const {path} = await lab.reports.csv({title: 'Health', filter: {of: HEALTH}});
  expect(Buffer.from(await lab.device.files.readAll(path)).toString()).not.toMatch(SECRETS);
});

test('what was shown is covered again by a switch, by a quarter of an hour and by a restart', async () => {
  const {lab, maya, rita, health, isCovered} = await coveredLab();
  await lab.privacy.show(health.id);
  await lab.operators.switchTo(maya.id);
  await lab.operators.switchTo(rita.id);
  expect(await isCovered(health)).toBe(true);

  await lab.privacy.show(health.id);
  lab.device.clock.advance(14 * MINUTE);
  expect(await isCovered(health)).toBe(false);
  lab.device.clock.advance(MINUTE);
  expect(await isCovered(health)).toBe(true);

  await lab.privacy.show(health.id);
  expect(await (await relaunch(lab)).records.get(health.id)).toMatchObject({withheld: true});
});

test('one tap shows all of a person’s health checks, and nobody else’s', async () => {
  const {lab, maya, jun, rita, health, exposure, isCovered, looks} = await coveredLab();
  const showsAll = () => Promise.all([jun, maya, rita].map(({id}) => lab.privacy.showsAllOf(id, HEALTH)));
  expect(await showsAll()).toEqual([false, false, true]);
  await lab.privacy.showAllOf(jun.id, HEALTH);
  expect(await showsAll()).toEqual([true, false, true]);
  expect([await isCovered(health), await isCovered(exposure)]).toEqual([false, true]);
  expect(await looks()).toEqual(['Rita Silva']);
});

test('a covered record is shown before it is edited or deleted', async () => {
  const {lab, exposure} = await coveredLab();
  const refusal = {key: 'privacy.showFirst'};
  await expect(lab.records.requireEditable(exposure.id)).rejects.toMatchObject(refusal);
  await expect(lab.records.update(exposure.id, {})).rejects.toMatchObject(refusal);
  await expect(lab.records.remove(exposure.id, 'A mistake')).rejects.toMatchObject(refusal);

  await lab.privacy.show(exposure.id);
  const {values} = await lab.records.update(exposure.id, {closedOn: '2026-03-05'});
  expect(values).toMatchObject({...exposure.values, closedOn: '2026-03-05'});
});

test('a phone left idle in a PIN holder’s name does not open their records', async () => {
  const {lab, jun, health, isCovered} = await coveredLab();
  await lab.operators.switchTo(jun.id);
  await lab.pins.set('2468');
  await lab.drafts.keep('a form', {type: HEALTH, note: 'Hepatitis'});
  const seen = async () => [await isCovered(health), (await lab.drafts.list()).length];
  expect(await seen()).toEqual([false, 1]);
  lab.device.clock.advance(15 * MINUTE);
  expect(await seen()).toEqual([true, 0]);
  await expect(lab.privacy.show(health.id)).rejects.toMatchObject({key: 'pins.refused.needed'});
});
