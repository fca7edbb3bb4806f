import {newVersionOf, numberAfter} from '../../../js/documents/Versions';
import {addDays, addMonths, latest} from '../../../js/utilities/Dates';
import {pdfOf} from '../Pdf';

const REVIEW_MONTHS = 24;
const TYPES = {QM: 'manual', QP: 'procedure', SOP: 'SOP', F: 'form', EXT: 'external'};

// Code, title, version, clauses, and in how many days from the present its first review falls due.
const MOVED_IN = {
  oldLog: ['F-003', 'Paper temperature log', 2, ['6.3.3'], 90],
  request: ['F-011', 'Add-on test request', 1, ['7.2.3'], 260],
  analyser: ['EXT-002', 'CX-800 operator manual', 7, ['6.4.4'], 310],
  manual: ['QM-001', 'Quality manual', 6, ['5.1', '5.4.1', '8.1.1'], -200],
  safety: ['QM-002', 'Safety manual', 4, ['6.3.2', '6.3.4'], 150],
  control: ['QP-001', 'Control of documents and records', 3, ['8.4'], -80],
  corrective: ['QP-004', 'Nonconformities and corrective action', 2, ['7.5', '8.7'], 200],
  poct: ['QP-009', 'Point-of-care testing policy', 2, ['A.1', 'A.2'], 120],
  qc: ['SOP-005', 'Internal quality control', 5, ['7.3.7.2'], 19],
  critical: ['SOP-009', 'Reporting critical values', 3, ['7.4.1.3'], 75],
  receipt: ['SOP-014', 'Sample receipt and rejection', 3, ['7.2.6'], -1],
  glucose: ['SOP-021', 'Glucose by hexokinase', 2, ['7.3.6'], -150],
  potassium: ['SOP-022', 'Potassium by indirect ISE', 2, ['7.3.6'], 40],
  alt: ['SOP-023', 'ALT by the IFCC method', 1, ['7.3.6'], 230],
  troponin: ['SOP-031', 'Troponin I', 3, ['7.3.6'], 100],
  bloodGas: ['SOP-040', 'Using the blood gas analyser', 2, ['7.3.6', 'A.3'], 170],
  meter: ['SOP-041', 'Using the glucose meter', 4, ['7.3.6', 'A.3'], 280],
};

const SOP_OF_TEST = {
  glucose: 'glucose',
  potassium: 'potassium',
  alt: 'alt',
  troponin: 'troponin',
  ph: 'bloodGas',
  bedside: 'meter',
};

// Days ago, the document, the step, who signs it, and what they write.
const STEPS = [
  [330, 'oldLog', 'obsolete', 'maya', 'Temperatures are now recorded in Clausebook'],
  [206, 'manual', 'review', 'maya', 'Checked against the current organisation chart'],
  [172, 'glucose', 'revise', 'jun', 'Adds haemolysis index limits'],
  [170, 'glucose', 'submit', 'jun'],
  [167, 'glucose', 'returnToDraft', 'elin', 'The limits in section 6 have no units'],
  [165, 'glucose', 'submit', 'jun'],
  [163, 'glucose', 'approve', 'elin'],
  [162, 'glucose', 'publish', 'maya'],
  [85, 'control', 'review', 'maya'],
  [16, 'potassium', 'revise', 'omar', 'Adds a check for EDTA contamination'],
  [13, 'potassium', 'submit', 'omar'],
  [9, 'potassium', 'approve', 'jun'],
  [8, 'potassium', 'publish', 'elin'],
  [5, 'critical', 'revise', 'priya', 'Escalates to the duty doctor after 15 minutes without an answer'],
  [2, 'critical', 'submit', 'priya'],
];

// From each of these days, one operator a day catches up on their reading.
const READING_ROUNDS = [365, 160, 40, 7];
const LAST_ROUND = READING_ROUNDS.at(-1);

function fileFor({lab}, {code, title}, version) {
  const lines = [`Version ${version}`, 'Clinical Chemistry', 'An invented document for the demo lab. Not for use.'];
  const bytes = pdfOf(`${code} ${title}`, lines);
  lab.device.files.queuePick({name: `${code} v${version}.pdf`, mime: 'application/pdf', bytes});
  return lab.attachments.pick('files');
}

// A signature takes the clock's time, so the clock is moved on through the working day.
async function signDuringDay(story, work) {
  const {lab, at, chance} = story;
  const {clock} = lab.device;
  const evening = clock.now();
  story.lastSignedAt = latest(story.lastSignedAt, at(chance.between(9, 16), chance.between(0, 59)));
  clock.set(new Date(story.lastSignedAt));
  await work();
  clock.set(evening);
}

async function takeStep(story, [, name, step, signer, text]) {
  const {lab, documents, staff} = story;
  const document = documents[name];
  const operatorId = staff[signer].id;
  if (step === 'revise') {
    const attachments = [await fileFor(story, document.values, numberAfter(document))];
    const revision = {...newVersionOf(document), changeNote: text, attachments};
    await lab.write((scope) => scope.add('document_version', revision), {operatorId});
  } else {
    await lab.documents[step](document.id, {operatorId, reason: text});
  }
  documents[name] = await lab.records.get(document.id);
}

async function catchUp({lab}, operatorId) {
  const reads = (await lab.documents.unread(operatorId)).map(({version}) => ({version: version.id}));
  await lab.write((scope) => scope.addMany('document_read', reads), {operatorId});
}

export const documentsChapter = {
  async begin(story) {
    const {lab, day, daysAgo, staff, tests, devices} = story;
    const inputs = [];
    for (const [code, title, version, clauseRefs, dueIn] of Object.values(MOVED_IN)) {
      inputs.push({
        code,
        title,
        version,
        clauseRefs,
        docType: TYPES[code.split('-')[0]],
        approvedOutside: true,
        publishedOn: addMonths(addDays(day, daysAgo + dueIn), -REVIEW_MONTHS),
        reviewIntervalMonths: REVIEW_MONTHS,
        owner: staff.maya.id,
        attachments: [await fileFor(story, {code, title}, version)],
      });
    }
    const added = await lab.records.addMany('document', inputs);
    story.documents = Object.fromEntries(Object.keys(MOVED_IN).map((name, index) => [name, added[index]]));
    await lab.write(async (scope) => {
      for (const [test, sop] of Object.entries(SOP_OF_TEST)) {
        await scope.update(tests[test].id, {sop: story.documents[sop].id});
      }
      for (const name of ['bloodGas', 'meter']) {
        await scope.update(devices[name].id, {sop: story.documents[name].id});
      }
    });
  },

  async eachDay(story) {
    const {lab, daysAgo, staff} = story;
    for (const step of STEPS.filter(([when]) => when === daysAgo)) {
      await signDuringDay(story, () => takeStep(story, step));
    }
    for (const start of READING_ROUNDS) {
      const behind = start === LAST_ROUND ? [staff.maya.id, staff.rita.id] : [];
      const readers = lab.store.getState().operators.filter(({id, active}) => active && !behind.includes(id));
      const reader = readers[start - daysAgo];
      if (reader) {
        await signDuringDay(story, () => catchUp(story, reader.id));
      }
    }
  },
};
