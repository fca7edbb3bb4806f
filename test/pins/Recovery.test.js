import {exportBackup, freshInstall, restore} from '../backup/Labs';
import {addSample} from '../support/Samples';
import {currentOperator, moveClock, problemsOf, relaunch} from '../support/TestLab';
import {answer, JUNS, labWithPins, MAYAS, MINUTE, NEEDED, SECOND, WRONG} from './PinLab';

const pinOf = (lab, {id}) => lab.store.getState().pins[id];

describe('a forgotten PIN', () => {
  test('is cleared with a reason and a witness, which is audited and told to its owner', async () => {
    const {lab, maya, jun} = await labWithPins();
    expect(await problemsOf(lab.pins.clear(jun.id, ' '))).toEqual({reason: 'problems.required'});
    await expect(lab.pins.clear(jun.id, 'Back from leave')).rejects.toMatchObject(NEEDED);
    const asked = answer(lab, [maya, MAYAS]);
    await lab.pins.clear(jun.id, 'Back from leave');
    expect((await lab.history.page()).entries.slice(0, 2)).toMatchObject([
      {action: 'pin_witnessed', operatorName: 'Maya Okafor', name: 'Jun Tan'},
      {action: 'pin_cleared', reason: 'Back from leave', name: 'Jun Tan'},
    ]);

    await lab.pins.markClearingRead();
    expect(pinOf(lab, jun).clearing.isRead).toBeUndefined();
    await lab.operators.switchTo(jun.id);
    await lab.pins.markClearingRead();
    expect(pinOf(lab, jun)).toMatchObject({isSet: false, clearing: {witnessId: maya.id, isRead: true}});
    expect(asked).toEqual(['witness']);
  });

  test('is cleared on a phone left idle by a colleague, and not in that colleague’s name', async () => {
    const {lab, jun} = await labWithPins();
    lab.device.clock.advance(15 * MINUTE);
    await lab.pins.beginWaitAlone(jun.id, 'Alone at night');
    lab.device.clock.advance(30 * MINUTE);
    await lab.pins.clear(jun.id, 'Alone at night');
    expect((await lab.history.page()).entries[0]).toMatchObject({action: 'pin_cleared_alone', operatorName: 'Jun Tan'});
    await expect(addSample(lab, 'test_menu')).rejects.toMatchObject(NEEDED);
  });

  test('needs no witness when no other active operator has one, and the waiting work then goes on', async () => {
    const {lab, id, maya, jun} = await labWithPins();
    answer(lab, [maya, MAYAS]);
    await lab.operators.save({id: jun.id, active: false});
    lab.device.clock.advance(15 * MINUTE);
    lab.pins.askWith(() => lab.pins.clear(maya.id, 'Forgotten'));
    await lab.documents.submit(id);
    const {values} = (await lab.documents.detail(id)).version;
    expect([values.state, values.confirmedByPin]).toEqual(['in_review', undefined]);
  });
});

describe('when every PIN is forgotten', () => {
  test('the records can be read, and one PIN is cleared alone after half an hour that the clock cannot shorten', async () => {
    const made = await labWithPins();
    const {maya, rita} = made;
    await made.lab.operators.save({id: rita.id, active: false});
    await made.lab.session.update({inspecting: true});
    const lab = await relaunch(made.lab);
    expect(await lab.records.count({of: 'document'})).toBe(1);

    await lab.pins.beginWaitAlone(maya.id, 'We all forgot');
    lab.device.clock.advance(29 * MINUTE);
    await moveClock(lab, '2026-03-09');
    await expect(lab.pins.clear(maya.id, 'We all forgot')).rejects.toMatchObject(NEEDED);
    lab.device.clock.advance(MINUTE);
    await lab.pins.clear(maya.id, 'We all forgot');
    const {entries} = await lab.history.page();
    expect(entries.slice(0, 2).map(({action}) => action)).toEqual(['pin_cleared_alone', 'pin_clear_asked']);
    expect(pinOf(lab, maya).clearing.isAlone).toBe(true);

    await lab.session.update({inspecting: false});
    expect((await addSample(lab, 'test_menu')).operatorId).toBe(maya.id);
  });

  test('any right PIN ends that wait, since somebody can witness after all', async () => {
    const {lab, id, maya, jun} = await labWithPins();
    await lab.pins.beginWaitAlone(jun.id, 'Forgotten');
    answer(lab, [maya, MAYAS]);
    await lab.documents.submit(id);
    expect(lab.pins.waitAlone(jun.id)).toBeUndefined();
  });
});

describe('a PIN holder', () => {
  test('cannot be given a namesake that differs only by a space', async () => {
    const {lab} = await labWithPins();
    await expect(lab.operators.save({name: 'Jun  Tan'})).rejects.toMatchObject({
      problems: {name: {key: 'problems.duplicate'}},
    });
  });

  test('is renamed only with their own PIN, and keeps it', async () => {
    const {lab, maya, jun} = await labWithPins();
    answer(lab, [maya, MAYAS], [jun, JUNS]);
    await lab.operators.save({id: jun.id, role: 'other'});
    await expect(lab.operators.save({id: jun.id, name: 'Jun Berg'})).rejects.toMatchObject(NEEDED);
    await lab.operators.save({id: jun.id, name: 'Jun Berg'});
    await expect(lab.operators.switchTo(jun.id)).rejects.toMatchObject({params: {name: 'Jun Berg'}});
  });

  test('cannot be deactivated to be rid of a witness, and has the PIN still on coming back', async () => {
    const {lab, maya, jun, rita} = await labWithPins();
    await lab.operators.switchTo(rita.id);
    await expect(lab.operators.save({id: jun.id, active: false})).rejects.toMatchObject(NEEDED);
    answer(lab, [maya, MAYAS]);
    await lab.operators.save({id: jun.id, active: false});
    await lab.operators.save({id: jun.id, active: true});
    await expect(lab.operators.switchTo(jun.id)).rejects.toMatchObject(NEEDED);
  });
});

describe('a restore', () => {
  test('undoes no PIN, clearing or wait', async () => {
    const {lab, maya, jun, rita} = await labWithPins();
    const backup = await exportBackup(lab);
    answer(lab, [maya, MAYAS], ...Array(3).fill([maya, WRONG]));
    await lab.pins.clear(jun.id, 'Forgotten');
    await lab.operators.switchTo(rita.id);
    await lab.pins.set('1357');
    await Promise.allSettled([1, 2, 3].map(() => lab.operators.switchTo(maya.id)));

    await restore(lab, backup);
    expect([maya, jun, rita].map((operator) => pinOf(lab, operator).isSet)).toEqual([true, false, true]);
    expect(await lab.pins.waitOf(maya.id)).toBe(30 * SECOND);
  });

  test('brings the PINs to a new phone, where the first entry asks', async () => {
    const {lab, jun} = await labWithPins();
    const other = await freshInstall();
    await restore(other, await exportBackup(lab));
    expect(currentOperator(other).id).toBe(jun.id);
    const asked = answer(other, [jun, JUNS]);
    await addSample(other, 'test_menu');
    expect(asked).toEqual(['idle']);
  });
});
