import {staffMatrix} from '../../js/people/matrix/Matrix';
import {reasonOf} from '../../js/poct/Readiness';
import {addSample} from '../support/Samples';
import {currentOperator, openTestLab} from '../support/TestLab';

export const LOW = {analyte: 'Glucose', level: 'Low', lot: 'L-1', unit: 'mg/dL', targetMean: '100', targetSd: '2'};
export const IN_FORCE = {approvedOutside: true, version: '1', publishedOn: '2025-01-06', reviewIntervalMonths: 120};

/** On 2 March: meters GM-1 and GM-2 in a group with an SOP, a test, a QC target and a weekly plan, and GM-3 outside it. */
export async function openGroupLab() {
  const lab = await openTestLab({today: '2026-03-02'});
  const add = (type, values) => addSample(lab, type, values);
  const sop = await add('document', {...IN_FORCE, code: 'SOP-1'});
  const {id: group} = await add('device_group', {name: 'Meters', sop: sop.id});
  const addMeter = (assetNo, values) => add('equipment', {assetNo, name: assetNo, isPoct: true, ...values});
  const meters = [await addMeter('GM-1', {group}), await addMeter('GM-2', {group}), await addMeter('GM-3')];
  const ownOf = (device, of = 'qc_series') => lab.records.latest({of, linkedTo: device.id});
  const maya = currentOperator(lab).id;
  return {
    lab,
    add,
    addMeter,
    sop,
    group,
    meters,
    maya,
    ownOf,
    test: await add('test_menu', {name: 'Glucose', group}),
    master: await add('qc_series', {...LOW, group}),
    plan: await add('maintenance.plan', {title: 'Clean', frequency: 'weekly', group}),
    move: (device, to, options) => lab.records.update(device.id, {group: to}, options),
    run: async (device, value = '100') => add('iqc.quantitative', {series: (await ownOf(device)).id, value}),
    authorize: (work) => add('competency.authorization', {person: maya, activity: 'perform_test', ...work}),
    /** The days on which a device's work of one type is due. */
    async dueOn(device, type = 'qc') {
      const ids = [device.id, (await ownOf(device))?.id];
      const rows = await lab.database.sql('SELECT * FROM schedule WHERE source_type = ? AND due_date IS NOT NULL', [
        type,
      ]);
      return rows.filter((row) => ids.includes(row.source_id)).map((row) => row.due_date);
    },
    async poct(device, condition) {
      const {cells} = (await lab.poct.readiness()).find((row) => row.device.id === device.id);
      const cell = cells.find((one) => one.condition === condition);
      return {isMet: cell.isMet, reason: reasonOf(cell)};
    },
    /** Maya's status in each row of the matrix. */
    async matrix(by) {
      const {staff, rows} = await lab.read((scope) => staffMatrix(scope, {by, activity: 'perform_test'}));
      const column = staff.findIndex(({id}) => id === maya);
      return Object.fromEntries(rows.map(({name, cells}) => [name, cells[column].status]));
    },
  };
}
