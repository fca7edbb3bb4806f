/* eslint-env jest */
import {newVersionOf} from '../../js/documents/Versions';
import {ANTI_D, runOf} from '../checklists/ChecklistLab';
import {by, IN_FORCE, SOP} from '../documents/DocumentLab';
import {knowing} from '../pins/PinLab';
import {addSample, sampleInput} from '../support/Samples';
import {at, moveClock, pickFile, SLIP} from '../support/TestLab';
import {commitImport, previewLines} from './Importing';

const adding = (type, given = () => ({})) => ({
  prepare: async (lab, made) => sampleInput(lab, type, await given(made, lab)),
  write: (lab, made, input) => lab.records.saveForm({type, draftKey: type}, input),
});

const signing = (action, {document = 'a document', operator = 'first run', reason} = {}) => ({
  write: (lab, made) => lab.documents[action](made[document].id, by(made[operator], reason)),
});

const importing = (type, ...lines) => ({
  prepare: (lab) => previewLines(lab, type, ...lines),
  write: (lab, made, preview) => commitImport(lab, preview),
});

const withFile = async (lab, input) => ({...input, attachments: [await pickFile(lab)]});
const onDevice = (input) => (made) => ({...input, device: made['a device'].id});
const forMaya = (made) => ({documents: [made['a document'].id], people: [made['first run'].id]});
const revising = adding('document_version', (made, lab) => withFile(lab, newVersionOf(made['a document'])));
const onBackups = (input) => () => ({...input, recordType: 'info_system.backup'});
const planning = {
  prepare: (lab) => pickFile(lab, {name: 'plan.png', mime: 'image/png'}),
  write: (lab, made, picture) => lab.map.setPlan(picture),
};

const PIN = '2468';
const switchingTo = (name) => (lab, made) => knowing(lab, PIN).operators.switchTo(made[name].id);
const tryWrongPin = (lab) =>
  knowing(lab, '1111')
    .pins.remove()
    .catch((error) => error.key === 'pins.refused.wrong' || Promise.reject(error));

const JUN = {operator: 'an operator'};
const MISTAKE = {reason: 'A mistake'};
const TODAY = '2026-03-05';

/**
 * One of each kind of write, in an order in which a new lab could make them. `made` holds what the earlier ones gave,
 * by name. `prepare` meets no fault, and gives the write its input.
 */
export const WRITES = {
  'first run': {write: (lab) => lab.settings.setUp({department: 'Clinical Chemistry', name: 'Maya Okafor'})},
  settings: {write: (lab) => lab.settings.update({leadDays: 14})},
  'an operator': {write: (lab) => lab.operators.save({name: 'Jun Tan'})},
  'a device': adding('equipment', () => ({assetNo: 'EQ-1', calibIntervalDays: 90, maintIntervalDays: 7})),
  'a draft': {write: (lab) => lab.drafts.keep('calibration', {outcome: 'pass'})},
  'a record with attachments': adding('calibration', async (made, lab) =>
    onDevice({attachments: [await pickFile(lab), await pickFile(lab, {bytes: 'label'})]})(made),
  ),
  'a discarded draft': {
    prepare: (lab) => lab.drafts.keep('risk', {title: 'Flood'}),
    write: (lab) => lab.drafts.discard('risk'),
  },
  'an edit': {write: (lab, made) => lab.records.update(made['a device'].id, {name: 'Cobas', calibIntervalDays: 30})},
  'a back-dated change': {
    write: (lab, made) => lab.records.update(made['a device'].id, {location: 'Room 2', appliesFrom: '2026-03-01'}),
  },
  'a correction': {write: (lab, made) => lab.records.update(made['a device'].id, {name: 'Cobas Pro'}, SLIP)},
  'an edit of attachments': {
    prepare: (lab) => withFile(lab, {}),
    write: (lab, made, changes) => lab.records.update(made['a record with attachments'].id, changes, SLIP),
  },
  'a renamed operator': {write: (lab, made) => lab.operators.save({...made['first run'], name: 'Maya Lindqvist'})},
  'a deletion': {write: (lab, made) => lab.records.remove(made['a record with attachments'].id, MISTAKE.reason)},

  'a floor plan': planning,
  'another floor plan': planning,
  'a pin': {write: (lab, made) => lab.map.pin(made['a device'].id, {x: 0.2, y: 0.7})},
  'a pin taken out': {write: (lab, made) => lab.map.unpin(made['a device'].id)},

  'a document': adding('document', (made, lab) => withFile(lab, SOP)),
  submitting: signing('submit'),
  approving: signing('approve', JUN),
  publishing: signing('publish'),
  acknowledging: signing('acknowledge', JUN),
  'a test that names a new section': adding('test_menu', () => ({section: 'Chemistry'})),
  'readers and an owner': {
    write: (lab, made) => lab.documents.assign({...forMaya(made), readers: 'people', owner: made['an operator'].id}),
  },
  'reading signed on paper': {write: (lab, made) => lab.documents.recordOnPaper(forMaya(made))},
  reviewing: signing('review'),
  'a revision': revising,
  'returning to draft': {...signing('returnToDraft', MISTAKE), prepare: signing('submit').write},
  'taking over': signing('takeOver', JUN),
  discarding: signing('discard', {...JUN, ...MISTAKE}),
  superseding: {
    ...signing('publish'),
    async prepare(lab, made) {
      await revising.write(lab, made, await revising.prepare(lab, made));
      await signing('submit').write(lab, made);
      await signing('approve', JUN).write(lab, made);
    },
  },
  'making obsolete': signing('obsolete', MISTAKE),
  'a document in force': adding('document', () => ({...IN_FORCE, code: 'SOP-015'})),
  retracting: signing('retract', {document: 'a document in force', ...MISTAKE}),

  'a back-dated QC result': adding('iqc.quantitative', async (made, lab) => {
    const result = {series: (await addSample(lab, 'qc_series')).id, value: '105'};
    await lab.records.add('iqc.quantitative', result);
    return {...result, occurredAt: at('2026-03-04')};
  }),
  'drafts of uncertainty': {
    async prepare(lab, made) {
      const device = made['a device'].id;
      for (const analyte of ['Lipase', 'Urate']) {
        const series = await addSample(lab, 'qc_series', {analyte, device});
        await lab.records.add('iqc.quantitative', {series: series.id, value: '100'});
      }
      return {device, periodFrom: TODAY, periodTo: lab.store.getState().today};
    },
    write: (lab, made, choice) => lab.studies.draftUncertainty(choice),
  },
  'a QC run that rejects both levels': {
    async prepare(lab) {
      const level = () => addSample(lab, 'qc_series', {analyte: 'Glucose', rules: ['2_2s_run']});
      const run = await lab.qc.planRun([(await level()).id, (await level()).id]);
      const [first, second] = run.map(({series, runId}) => ({series: series.id, runId, value: '105'}));
      await lab.qc.saveInRun(first);
      return {...second, action: 'Recalibrated'};
    },
    write: (lab, made, result) => lab.qc.saveInRun(result),
  },
  'a QC run’s order': {write: (lab) => lab.qc.setRunOrder(undefined, {analytes: ['Glucose'], byLevel: true})},
  'a QC target': adding('qc_series', () => ({analyte: 'Urea', level: 'Low', lot: 'U-1'})),
  'a file of QC results': importing('iqc.quantitative', 'Date,Level,Test,Result', '2026-03-04 08:00,Low,Urea,140'),
  'a file that moves a typed QC result': {
    async prepare(lab) {
      const {id} = await addSample(lab, 'qc_series', {analyte: 'Iron', level: 'Low', lot: 'F-1'});
      await lab.records.add('iqc.quantitative', {series: id, value: '101', occurredAt: at('2026-03-04', '08:30')});
      const runs = ['2026-03-04 07:30,Low,Iron,101', '2026-03-04 08:00,Low,Iron,140'];
      const preview = await previewLines(lab, 'iqc.quantitative', 'Date,Level,Test,Result', ...runs);
      expect(preview.moved).toHaveLength(1);
      return preview;
    },
    write: (lab, made, preview) => commitImport(lab, preview),
  },
  'that file undone': {
    write: (lab, made) => lab.imports.undo(made['a file that moves a typed QC result'], MISTAKE.reason),
  },
  'a corrected target': {write: (lab, made) => lab.records.update(made['a QC target'].id, {targetMean: '140'}, SLIP)},
  'judging again': {write: (lab, made) => lab.judging.judgeAgain(made['a QC target'], SLIP.reason)},
  'declining to judge again': {
    prepare: (lab, made) => lab.records.update(made['a QC target'].id, {targetSd: '3'}, SLIP),
    write: (lab, made, series) => lab.judging.decline(series),
  },
  'a new control lot': {
    write: (lab, made) =>
      lab.qc.replaceLots([{series: made['a QC target'], lot: 'U-2', targetMean: '141', lotExpiry: '2027-01-31'}]),
  },
  'a limit': adding('env_limit', () => ({location: 'Fridge 1', slots: ['morning', 'evening']})),
  'a round’s order': {write: (lab, made) => lab.environment.setRoundOrder([made['a limit'].id])},
  'a round’s reading': adding('environment', (made) => ({limit: made['a limit'].id, slot: 'morning'})),

  'a cycle’s first record': adding('info_system.backup', () => ({system: 'LIS'})),
  'a cycle’s length': adding('cycle.length', onBackups({days: 14})),
  'a pause': adding('cycle.pause', onBackups()),
  'a pause’s end': {write: (lab, made) => lab.records.update(made['a pause'].id, {resumesOn: TODAY})},
  'a cycle’s end': adding('cycle.end', onBackups({source: 'info_system.backup:lis'})),
  'an older limit': adding('env_limit', () => ({location: 'Old fridge', occurredAt: '2026-03-02T12:00:00.000Z'})),
  'its back-dated end': {write: (lab, made) => lab.records.update(made['an older limit'].id, {endedOn: '2026-03-03'})},

  'a clause not applicable': adding('clause_exclusion', () => ({clause: '6.7'})),
  'its lifting': {write: (lab, made) => lab.records.update(made['a clause not applicable'].id, {endedOn: TODAY})},

  'a nonconformity': adding('nonconformity', (made) => ({
    sourceRecord: made['a round’s reading'].id,
    immediateAction: 'Moved the stock',
    patientImpact: 'none',
  })),
  'its action': {
    write: (lab, made) =>
      lab.nonconformities.recordAction(made['a nonconformity'].id, {
        rootCause: 'A worn seal',
        correctiveAction: 'Replaced it',
        actionDoneOn: TODAY,
      }),
  },
  'its closing': {write: (lab, made) => lab.nonconformities.close(made['a nonconformity'].id, {effective: 'yes'})},

  'an import of equipment': importing('equipment', 'Asset no,Name', 'EQ-2,Balance', 'EQ-3,Mixer'),
  'an import of maintenance': importing('maintenance', 'Asset no,Date,Work', 'EQ-1,2026-03-02,Oiled'),
  'an import of readings': importing(
    'environment',
    'Location,Date,Temperature',
    'Fridge 1,2026-03-03 08:00,4',
    'Fridge 1,2026-03-04 08:00,5',
  ),
  'an import of staff': importing('personnel.profile', 'Name,Position', 'Ana Ruiz,Nurse'),
  'an import of staff undone': {write: (lab, made) => lab.imports.undo(made['an import of staff'], MISTAKE.reason)},
  'an import of documents': importing('document', 'Code,Title,Type,Rev,Issued', 'SOP-070,Films,SOP,B,2026-01-05'),
  'many files at once': {
    prepare: async (lab) => [
      await pickFile(lab, {name: 'SOP-070.pdf'}),
      await pickFile(lab, {name: 'SOP-071 Stains.pdf'}),
    ],
    write: (lab, made, files) => lab.documents.addFiles(files, {as: 'drafts'}),
  },
  'many files undone': {write: (lab, made) => lab.imports.undo(made['many files at once'], MISTAKE.reason)},
  'an import undone': {write: (lab, made) => lab.imports.undo(made['an import of readings'], MISTAKE.reason)},

  'a sign-off': adding('audit.record_review', () => ({log: 'environment', month: '2026-03-01', acceptable: false})),
  'a change under a review': adding('environment', (made) => ({limit: made['a limit'].id, slot: 'evening'})),
  'a withdrawn sign-off': {write: (lab, made) => lab.signOffs.withdraw(made['a sign-off'].id, MISTAKE.reason)},
  'signing again': {write: (lab, made) => lab.signOffs.sign(made['a sign-off'].id)},
  'a month-end sheet': {
    prepare: (lab, made) => lab.monthEnd.sheet({log: 'environment', month: '2026-02-01', about: made['a limit'].id}),
    write: (lab, made, sheet) => lab.monthEnd.sign([sheet], {comment: 'Seen'}),
  },
  'a confirmed clock': {
    async prepare(lab) {
      await moveClock(lab, TODAY, '10:10');
      await lab.settings.update({criticalMinutes: 20});
      await moveClock(lab, TODAY);
    },
    write: (lab) => lab.history.confirmClock(MISTAKE.reason),
  },

  'a device group': adding('device_group'),
  'a group’s QC target': adding('qc_series', (made) => ({group: made['a device group'].id})),
  'joining a group': {
    write: (lab, made) => lab.groups.setMembers(made['a device group'].id, {devices: [made['a device'].id]}),
  },
  'a group’s changed target': {
    write: (lab, made) => lab.records.update(made['a group’s QC target'].id, {targetSd: '3'}),
  },
  'several people at once': {
    write(lab, made) {
      const [jun, maya] = [made['an operator'].id, made['first run'].id];
      const assessed = {steps: ['assess', 'authorize'], assessor: maya, outcome: 'competent', grantedBy: maya};
      const work = {groups: [made['a device group'].id], activities: ['perform_test']};
      return lab.people.recordMany({purpose: 'new', people: [jun, maya], ...work, ...assessed});
    },
  },
  'leaving a group': {write: (lab, made) => lab.groups.setMembers(made['a device group'].id, {devices: []})},

  'a failed check that takes its device out': adding(
    'calibration.verification',
    onDevice({outcome: 'fail', action: 'Engineer called', takeOutOfService: true}),
  ),
  'a checklist': adding('checklist'),
  'a routine check': adding('safety.routine_check', (made) => ({checklist: made['a checklist'].id})),
  'a QC panel': adding('qc_panel', () => ANTI_D),
  'a panel’s run': {
    write: (lab, {'a QC panel': panel}) =>
      lab.panels.addRuns([runOf(panel, 'Positive', '3+'), {...runOf(panel, 'Negative', '1+'), action: 'Repeated'}]),
  },
  'an audit to answer': adding('audit.internal', () => ({clauseRefs: ['6.4.5']})),
  'an answer that raises a finding': adding('audit_answer', (made) => ({
    audit: made['an audit to answer'].id,
    clause: '6.4.5',
    verdict: 'nonconforming',
  })),
  'an answer that takes its finding back': {
    write: (lab, made) => lab.records.update(made['an answer that raises a finding'].id, {verdict: 'conforming'}),
  },

  'a fault': adding('equipment_event.fault', onDevice({takenOutOfService: true})),
  'a return to service': adding('equipment_event.return_to_service', onDevice({needsCalibration: true})),
  'a retirement': adding('equipment_event.retirement', onDevice()),

  'a health check': adding('personnel.health'),
  'a PIN': {prepare: switchingTo('an operator'), write: (lab) => lab.pins.set(PIN)},
  'showing covered details': {write: (lab, made) => knowing(lab, PIN).privacy.show(made['a health check'].id)},
  'a wrong PIN': {write: tryWrongPin},
  'a signature confirmed by PIN': {
    prepare: (lab) => addSample(knowing(lab, PIN), 'document', {...SOP, code: 'SOP-016'}),
    write: (lab, made, {id}) => knowing(lab, PIN).documents.submit(id),
  },
  'a colleague’s PIN': {prepare: switchingTo('first run'), write: (lab) => lab.pins.set(PIN)},
  'a wait for want of a witness': {
    write: (lab, made) => lab.pins.beginWaitAlone(made['first run'].id, 'Forgotten'),
  },
  'a cleared PIN': {write: (lab, made) => knowing(lab, PIN).pins.clear(made['first run'].id, 'Forgotten')},
  'its notice read': {write: (lab) => lab.pins.markClearingRead()},
  'a removed PIN': {prepare: switchingTo('an operator'), write: (lab) => knowing(lab, PIN).pins.remove()},

  'a deactivated operator': {
    prepare: switchingTo('first run'),
    write: (lab, made) => lab.operators.save({id: made['first run'].id, active: false}),
  },
};
