/* eslint-env jest */
import {SLIP} from '../../support/TestLab';
import {entriesOf} from './Model';

const TARGET = {analyte: 'Ketones', level: 'Low', lot: 'K-1', targetMean: '1', targetSd: '0.1'};

/** A group that is set up and then taken back leaves the lab as the model has it. */
export const shareAndUndo = ({lab}) =>
  lab.write(async (scope) => {
    const devices = (await scope.records.find({of: 'equipment', inUse: true, limit: 3})).map(({id}) => id);
    const group = await scope.add('device_group', {name: 'Meters'});
    const master = await scope.add('qc_series', {...TARGET, group: group.id});
    const test = await scope.add('test_menu', {name: 'Ketones', device: devices});
    for (const id of devices) {
      await scope.update(id, {group: group.id}, SLIP);
      expect(await scope.records.count({of: 'test_menu', linkedTo: id, where: {name: 'Ketones'}})).toBe(1);
    }
    expect(await scope.records.count({of: 'qc_series', linkedTo: master.id})).toBe(devices.length);

    for (const id of devices) {
      await scope.update(id, {group: null}, SLIP);
    }
    await scope.removeMany([test.id, master.id, group.id], SLIP.reason);
  });

export async function authorizeMany({lab, model, dice}) {
  const {operators, operator} = lab.store.getState();
  const [test, people] = [dice.pick(entriesOf(model, 'test_menu'))?.id, operators.map(({id}) => id)];
  const shared = {grantedBy: operator.id, occurredAt: lab.device.clock.now().toISOString()};
  const form = {purpose: 'new', steps: ['authorize'], people, tests: test, activities: ['interpret'], ...shared};
  const records = await lab.people.recordMany(form);
  model.entries.push(
    ...records.map(({id, type}, index) => ({
      id,
      type,
      input: {person: people[index], test, activity: 'interpret', operatorId: operator.id, ...shared},
      files: [],
      enteredBy: operator.id,
    })),
  );
}
