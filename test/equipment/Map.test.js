import {pinOf} from '../../js/equipment/map/DepartmentMap';
import {panned, pinAtPoint, pointOfPin, stageOf, WHOLE_PLAN, zoomed} from '../../js/equipment/map/Viewport';
import {actionOf} from '../../js/records/history/EntryText';
import {addSample} from '../support/Samples';
import {openTestLab, pickFile, relaunch} from '../support/TestLab';

const importPlan = async (lab, name) => lab.map.setPlan(await pickFile(lab, {name, mime: 'image/png', bytes: name}));
const pins = async (lab) => (await lab.map.devices()).map(pinOf);

test('the floor plan is an attachment, and replacing it keeps the pins', async () => {
  let lab = await openTestLab();
  const balance = await addSample(lab, 'equipment');
  expect(await lab.map.plan()).toBeNull();
  await importPlan(lab, 'old.png');
  await lab.map.pin(balance.id, {x: 0.25, y: 0.75});

  const {id} = await importPlan(lab, 'new.png');
  lab = await relaunch(lab);

  expect(await lab.inspector.map.plan()).toMatchObject({name: 'new.png'});
  expect(await lab.attachments.of(id)).toEqual([await lab.map.plan()]);
  expect(await pins(lab)).toEqual([{x: 0.25, y: 0.75}]);
});

test('a file that is no picture leaves the plan as it was', async () => {
  const lab = await openTestLab();
  await importPlan(lab, 'plan.png');

  await expect(lab.map.setPlan(await pickFile(lab))).rejects.toMatchObject({key: 'equipment.map.notAPicture'});

  expect(await lab.map.plan()).toMatchObject({name: 'plan.png'});
});

test('a pin stays on the plan, outlives an edit and can be removed', async () => {
  const lab = await openTestLab();
  const balance = await addSample(lab, 'equipment');

  await lab.map.pin(balance.id, {x: -0.2, y: 1.4});
  await lab.records.update(balance.id, {location: 'Store'});
  expect(await pins(lab)).toEqual([{x: 0, y: 1}]);

  await lab.map.unpin(balance.id);
  expect(await pins(lab)).toEqual([undefined]);
});

test('retired equipment leaves the map', async () => {
  const lab = await openTestLab();
  const balance = await addSample(lab, 'equipment');
  await lab.map.pin(balance.id, {x: 0.5, y: 0.5});

  await addSample(lab, 'equipment_event.retirement', {device: balance.id});

  expect(await pins(lab)).toEqual([]);
});

describe('the viewport', () => {
  const picture = {width: 2000, height: 1000};
  const phone = stageOf({width: 332, height: 600}, picture);
  const tablet = stageOf({width: 832, height: 900}, picture);

  test('a pin dropped on a phone marks the same place on a tablet', () => {
    const pin = pinAtPoint(phone, WHOLE_PLAN, {x: 75, y: -37.5});

    expect(pin).toEqual({x: 0.75, y: 0.25});
    expect(pointOfPin(tablet, WHOLE_PLAN, pin)).toEqual({x: 200, y: -100});
  });

  test('a pinch keeps the place under the fingers', () => {
    const fingers = {x: 75, y: 0};

    expect(pinAtPoint(phone, zoomed(phone, WHOLE_PLAN, 4, fingers), fingers)).toEqual({x: 0.75, y: 0.5});
  });

  test('the plan cannot be dragged or shrunk out of sight', () => {
    const far = panned(phone, {zoom: 2, x: 0, y: 0}, {x: 5000, y: 5000});

    expect(pointOfPin(phone, far, {x: 0, y: 0.5})).toEqual({x: -150, y: 0});
    expect(zoomed(phone, far, 0.01, {x: 0, y: 0})).toEqual(WHOLE_PLAN);
  });
});

test('a moved pin is no change of status in the history, as an outage is', async () => {
  const lab = await openTestLab();
  const {id} = await addSample(lab, 'equipment');
  await lab.map.pin(id, {x: 0.25, y: 0.75});
  await addSample(lab, 'equipment_event.fault', {device: id, takenOutOfService: true});

  expect((await lab.history.ofRecord(id)).map(actionOf)).toEqual(['Status changed', 'Updated', 'Added']);
});
