import {pbkdf2Sync} from 'node:crypto';
import {textOf} from '../../js/records/definitions/Describe';
import {contentsOf, leftoversOf} from '../backup/Labs';
import {by, labWithDocument} from '../documents/DocumentLab';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, pickFile, relaunch} from '../support/TestLab';
import {answer, JUNS, labWithPins, MAYAS, MINUTE, NEEDED, SECOND, WRONG} from './PinLab';

const enter = (lab, given) => addSample(lab, 'test_menu', given);

test('a lab in which nobody has a PIN is never asked for one', async () => {
  const {lab, jun, release} = await labWithDocument();
  const asked = answer(lab);
  await release();
  await lab.operators.switchTo(jun.id);
  await lab.session.update({inspecting: true});
  await lab.session.update({inspecting: false});
  lab.device.clock.advance(60 * MINUTE);
  await enter(lab);
  expect(asked).toEqual([]);
});

describe('what is kept', () => {
  test('is a salted, slow verifier, which only its own table holds', async () => {
    const {lab, maya} = await labWithPins();
    const {pin: rows, ...tables} = (await contentsOf(lab)).tables;
    const {salt, key} = JSON.parse(rows.find((row) => row.operator_id === maya.id).verifier);
    expect(key).toEqual([...pbkdf2Sync(MAYAS, Buffer.from(salt), 310000, 32, 'sha256')]);
    expect(new Set(rows.map((row) => String(JSON.parse(row.verifier).salt))).size).toBe(2);

    const elsewhere = JSON.stringify([tables, lab.store.getState(), await lab.history.page()]);
    expect(elsewhere).not.toContain(String(key));
    expect(elsewhere + JSON.stringify(rows)).not.toContain(MAYAS);
  });

  test.each(['123', '123456789', '12 34', 'abcd', '1234\n', 1234, undefined])('%j is no PIN', async (pin) => {
    const {lab} = await labWithDocument();
    await expect(lab.pins.set(pin)).rejects.toMatchObject({key: 'pins.digits'});
  });

  test('is changed or removed only with the present PIN', async () => {
    const {lab, maya} = await labWithPins();
    await expect(lab.pins.set('9999')).rejects.toMatchObject(NEEDED);
    const asked = answer(lab, [maya, MAYAS], [maya, MAYAS], [maya, '9999']);
    await lab.pins.set('9999');
    await expect(lab.pins.remove()).rejects.toMatchObject(NEEDED);
    await lab.pins.remove();
    expect(asked).toEqual(['change', 'remove', 'pins.refused.wrong', 'remove']);
    const {entries} = await lab.history.page();
    expect(entries.slice(0, 3).map(({action}) => action)).toEqual(['pin_removed', 'pin_changed', 'pin_set']);
  });
});

test('switching to a PIN holder takes their own PIN, by any path', async () => {
  const {lab, maya, jun} = await labWithPins();
  answer(lab, [jun, MAYAS], [maya, MAYAS], [jun, JUNS]);
  await expect(lab.operators.switchTo(jun.id)).rejects.toMatchObject(NEEDED);
  await expect(lab.session.update({operatorId: jun.id})).rejects.toMatchObject(NEEDED);
  expect(currentOperator(lab).id).toBe(maya.id);
  await lab.operators.switchTo(jun.id);
  expect((await enter(lab)).operatorId).toBe(jun.id);
});

test('a phone that falls to a PIN holder, because its operator was deactivated, asks at the first entry', async () => {
  const {lab, jun, rita} = await labWithPins();
  await lab.operators.switchTo(rita.id);
  await lab.operators.save({id: rita.id, active: false});
  expect(currentOperator(lab).id).toBe(jun.id);
  await expect(enter(lab)).rejects.toMatchObject(NEEDED);
});

test('the phone is taken back from an inspector with a PIN, in the name of whoever gave it', async () => {
  const {lab, jun, rita} = await labWithPins();
  await lab.session.update({inspecting: true});
  await expect(lab.session.update({inspecting: false})).rejects.toMatchObject(NEEDED);
  await expect(lab.operators.switchTo(rita.id)).rejects.toMatchObject(NEEDED);
  const asked = answer(lab, [jun, JUNS]);
  await lab.inspector.session.update({inspecting: false});
  await enter(lab);
  expect([asked, lab.store.getState().session]).toEqual([['takeBack'], {inspecting: false, operatorId: jun.id}]);
});

describe('the first entry', () => {
  test('asks after 15 idle minutes, and each entry starts them again', async () => {
    const {lab, maya} = await labWithPins();
    const asked = answer(lab, [maya, MAYAS]);
    const counts = [];
    for (const minutes of [14, 14, 15, 1]) {
      lab.device.clock.advance(minutes * MINUTE);
      await enter(lab);
      counts.push(asked.length);
    }
    expect(counts).toEqual([0, 0, 1, 1]);
  });

  test('asks although the clock was put back to hide the pause, or drafts were kept during it', async () => {
    const {lab} = await labWithPins();
    lab.device.clock.advance(20 * MINUTE);
    await lab.drafts.keep('risk', {title: 'Flood'});
    await moveClock(lab, '2026-03-05', '10:01');
    await expect(enter(lab)).rejects.toMatchObject(NEEDED);
  });

  test('asks after the phone slept, and after a restart', async () => {
    const {lab} = await labWithPins();
    await moveClock(lab, '2026-03-05', '10:15');
    await expect(enter(lab)).rejects.toMatchObject(NEEDED);
    await expect(enter(await relaunch((await labWithPins()).lab))).rejects.toMatchObject(NEEDED);
  });

  test('loses nothing when the prompt is closed, and is saved once when it is answered', async () => {
    const {lab, maya} = await labWithPins();
    const input = {name: 'Sodium', attachments: [await pickFile(lab)]};
    lab.device.clock.advance(15 * MINUTE);
    answer(lab, [], [maya, MAYAS]);
    await expect(enter(lab, input)).rejects.toMatchObject({...NEEDED, wasDeclined: true});
    const {id} = await enter(lab, input);
    expect(await lab.records.count({of: 'test_menu'})).toBe(1);
    expect([(await lab.attachments.of(id)).length, await leftoversOf(lab)]).toEqual([1, []]);
  });
});

describe('a document signature', () => {
  test('takes the signer’s PIN every time, and says so', async () => {
    const {lab, id, maya, jun, rita, states} = await labWithPins();
    const asked = answer(lab, [maya, MAYAS], [maya, MAYAS], [jun, JUNS], [jun, JUNS]);
    await lab.documents.submit(id);
    await expect(lab.documents.approve(id, by(jun))).rejects.toMatchObject(NEEDED);
    expect(await states()).toEqual(['1 in_review']);
    await lab.documents.approve(id, by(jun));
    await lab.documents.publish(id, by(rita));
    await lab.documents.acknowledge(id, by(jun));
    expect(asked).toEqual(Array(4).fill('sign'));

    const {version, readers} = await lab.inspector.documents.detail(id);
    expect([
      ...['author', 'reviewer', 'approver'].map((key) => textOf(version, key)),
      readers.at(-1).signature,
    ]).toEqual([
      'Maya Okafor, confirmed by PIN',
      'Jun Tan, confirmed by PIN',
      'Rita Silva',
      'Jun Tan, confirmed by PIN',
    ]);
  });

  test('cannot be added as a plain record, or be typed in as confirmed', async () => {
    const {lab, id, jun, maya, rita, release} = await labWithPins();
    answer(lab, [maya, MAYAS], [jun, JUNS], [maya, MAYAS]);
    await release();
    const input = {version: (await lab.documents.detail(id)).version.id, confirmedByPin: ['operatorId']};
    const readAs = (operator) => lab.write((scope) => scope.add('document_read', input), by(operator));
    await expect(readAs(jun)).rejects.toMatchObject(NEEDED);
    await expect(lab.documents.obsolete(id, by(jun, 'Replaced'))).rejects.toMatchObject(NEEDED);
    expect(textOf(await readAs(rita), 'operatorId')).toBe('Rita Silva');
  });

  test('that replaces a confirmed one does not inherit its confirmation', async () => {
    const {lab, id, jun, maya, rita} = await labWithPins();
    answer(lab, [maya, MAYAS], [jun, JUNS], [maya, MAYAS]);
    await lab.documents.submit(id);
    await lab.documents.approve(id, by(jun));
    await lab.documents.returnToDraft(id, by(rita, 'A typo'));
    await lab.documents.submit(id);
    await lab.documents.approve(id, by(rita));
    expect(textOf((await lab.documents.detail(id)).version, 'reviewer')).toBe('Rita Silva');
  });
});

describe('wrong tries', () => {
  async function tryPin(lab, operator, pin) {
    const asked = answer(lab, [operator, pin]);
    await lab.operators.switchTo(operator.id).catch(() => {});
    return asked[1];
  }

  test('bring a wait that doubles up to half an hour, during which even the right PIN is refused', async () => {
    const {lab, jun} = await labWithPins();
    const waits = [];
    while (waits.length < 10) {
      lab.device.clock.advance(await lab.pins.waitOf(jun.id));
      expect(await tryPin(lab, jun, WRONG)).toBe('pins.refused.wrong');
      waits.push((await lab.pins.waitOf(jun.id)) / SECOND);
    }
    expect(waits).toEqual([0, 0, 30, 60, 120, 240, 480, 960, 1800, 1800]);
    expect((await lab.history.page({action: 'pin_wait'})).entries).toHaveLength(8);
    expect(await tryPin(lab, jun, JUNS)).toBe('pins.refused.waiting');

    lab.device.clock.advance(30 * MINUTE);
    await tryPin(lab, jun, JUNS);
    expect([currentOperator(lab).id, await (await relaunch(lab)).pins.waitOf(jun.id)]).toEqual([jun.id, 0]);
  });

  test('are all counted when made at once, and neither a restart nor the clock ends their wait', async () => {
    const {lab, jun} = await labWithPins();
    const asked = answer(lab, ...Array(4).fill([jun, WRONG]));
    await Promise.allSettled([1, 2, 3, 4].map(() => lab.operators.switchTo(jun.id)));
    expect(asked.at(-1)).toBe('pins.refused.waiting');

    const restarted = await relaunch(lab);
    for (const day of ['2027-03-05', '2025-03-05']) {
      await moveClock(restarted, day);
      expect(await restarted.pins.waitOf(jun.id)).toBe(30 * SECOND);
    }
    restarted.device.clock.advance(30 * SECOND);
    expect(await tryPin(restarted, jun, JUNS)).toBeUndefined();
  });
});
