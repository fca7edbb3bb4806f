import {saveOperator} from '../../../js/records/operators/Operators';
import {addDays, addMonths} from '../../../js/utilities/Dates';
import {panelFrom} from '../Checklists';
import {pdfOf} from '../Pdf';
import {SOPS} from './catalogue/Documents';
import {DEVICES, FRIDGES, METERS, PLANS} from './catalogue/Equipment';
import {NURSES, POCT, QUALITY_MANAGER, SECTIONS, STAFF, teamOf} from './catalogue/Staff';
import {BEDSIDE_GLUCOSE, LOTS, PANELS, SERIES, TESTS} from './catalogue/Tests';
import {CALIBRATED_DAYS_AGO, ENDS_IN_DAYS} from './Mishaps';

const DEPARTMENT = 'Laboratory Medicine';
const REVIEW_MONTHS = 24;
const SOPS_WITH_FILES = ['Glucose', 'Full blood count', 'Bedside glucose'];

const CO2_LOG = {
  name: 'Incubator CO₂',
  area: 'Culture room',
  section: 'Microbiology',
  frequency: 'daily',
  clauseRefs: ['6.3.2'],
  items: [
    {item: 'CO₂', unit: '%', min: '4.5', max: '5.5'},
    {item: 'Cylinder pressure', unit: 'bar', min: '20'},
    {item: 'Water tray filled'},
  ],
};

/** Adds a record for each row of a catalogue, and gives them by the row's `key`. */
async function register({lab}, type, rows, key, inputOf) {
  const inputs = rows.map((row, index) => ({...row, ...inputOf?.(row, index)}));
  const records = await lab.write((scope) => scope.addMany(type, inputs), {quiet: true});
  return key ? Object.fromEntries(rows.map((row, index) => [row[key], records[index]])) : records;
}

const fromToday = ({day, daysAgo}, days) => addDays(day, daysAgo + days);

async function addStaff({lab}) {
  const manager = await lab.settings.setUp({department: DEPARTMENT, name: QUALITY_MANAGER});
  return lab.write(async (scope) => {
    const staff = {};
    for (const {name, role} of [...STAFF, ...NURSES]) {
      staff[name] = await saveOperator(scope, {id: name === QUALITY_MANAGER ? manager.id : undefined, name, role});
    }
    return staff;
  });
}

async function addSops(story) {
  const {lab, staff} = story;
  const files = {};
  for (const {code, title, version} of SOPS.filter(({test}) => SOPS_WITH_FILES.includes(test))) {
    const bytes = pdfOf(`${code} ${title}`, [`Version ${version}`, DEPARTMENT, 'An invented document. Not for use.']);
    lab.device.files.queuePick({name: `${code} v${version}.pdf`, mime: 'application/pdf', bytes});
    files[code] = [await lab.attachments.pick('files')];
  }
  return register(story, 'document', SOPS, 'code', ({code, clause, section}, index) => ({
    docType: 'SOP',
    clauseRefs: [clause],
    approvedOutside: true,
    publishedOn: addMonths(fromToday(story, ENDS_IN_DAYS[code] ?? 20 + ((index * 37) % 600)), -REVIEW_MONTHS),
    reviewIntervalMonths: REVIEW_MONTHS,
    owner: staff[section ? teamOf(section)[0] : QUALITY_MANAGER].id,
    attachments: files[code],
  }));
}

/** Each team reads its own and the lab-wide SOPs, and the nurses their meter's. One technologist is behind. */
async function addAcknowledgements(story, sops) {
  const versions = await story.lab.records.find({of: 'document_version', withoutLinks: true});
  const versionOf = new Map(versions.map(({id, values}) => [values.document, id]));
  const ofMeter = SOPS.filter(({test, deviceName}) => test === BEDSIDE_GLUCOSE || deviceName === METERS[0].name);
  const readBy = (some, names) =>
    story.lab.documents.assign({
      documents: some.map(({code}) => sops[code].id),
      readers: 'people',
      people: names.map((name) => story.staff[name].id),
    });
  await readBy(
    SOPS.filter(({section}) => !section),
    STAFF.map(({name}) => name),
  );
  await readBy(
    SOPS.filter((sop) => sop.section === POCT && !ofMeter.includes(sop)),
    teamOf(POCT),
  );
  const ofSection = (own) => SOPS.filter(({section = own}) => section === own);
  for (const {name, section, ward} of [...STAFF, ...NURSES]) {
    const owed = ward ? ofMeter : ofSection(section);
    const reads = (name === STAFF.at(-1).name ? owed.slice(0, -3) : owed).map(({code}) => ({
      version: versionOf.get(sops[code].id),
    }));
    await story.lab.write((scope) => scope.addMany('document_read', reads), {
      operatorId: story.staff[name].id,
      quiet: true,
    });
  }
}

/** Who may do what: each team its section's devices and manual tests, and each nurse all the meters. */
function grants() {
  const workOf = ({assetNo, name}) =>
    name === BEDSIDE_GLUCOSE ? {onMeters: true} : assetNo ? {assetNo} : {test: name};
  const work = new Map(TESTS.map((test) => [test.assetNo ?? test.name, {section: test.section, ...workOf(test)}]));
  return [
    ...[...work.values()].flatMap((one) => teamOf(one.section).map((name) => ({...one, name}))),
    ...NURSES.map(({name}) => ({section: POCT, onMeters: true, name})),
  ];
}

async function addPersonnelFiles(story) {
  const {staff, devices, tests, chance, day} = story;
  const everyone = Object.keys(staff);
  await register(story, 'personnel.profile', [...STAFF, ...NURSES], null, ({name, ward}) => ({
    person: staff[name].id,
    qualification: ward ? 'BSc Nursing' : 'BSc Medical Laboratory Science',
    licenceNo: `${ward ? 'RN' : 'MLS'}-${chance.between(20000, 89999)}`,
    licenceExpiry: fromToday(story, chance.between(60, 700)),
    startedOn: addDays(day, -chance.between(200, 3000)),
  }));

  const rows = grants();
  const about = ({name, assetNo, test, onMeters}) => ({
    person: staff[name].id,
    device: devices[assetNo]?.id,
    group: onMeters && story.meters.id,
    test: tests[test]?.id,
  });
  const seniorTo = ({name, section}) => staff[teamOf(section)[0] === name ? QUALITY_MANAGER : teamOf(section)[0]].id;
  const endOf = ({name}) => fromToday(story, ENDS_IN_DAYS[name] ?? 45 + everyone.indexOf(name) * 4);
  const assessments = await register(story, 'competency.assessment', rows, null, (row) => ({
    ...about(row),
    assessor: seniorTo(row),
    occasion: 'annual',
    outcome: 'competent',
    observedTesting: true,
    reviewedRecords: true,
    nextDue: endOf(row),
  }));
  await register(story, 'competency.authorization', rows, null, (row, index) => ({
    ...about(row),
    activity: 'perform_test',
    grantedBy: seniorTo(row),
    basis: assessments[index].id,
    validUntil: endOf(row),
  }));
}

/** The meters' targets are entered once, for their group. Gives each device's own series, in the catalogue's order. */
async function addSeries(story, {devices, tests, meters}) {
  const isShared = ({assetNo}) => devices[assetNo].values.group;
  const rows = SERIES.filter((row) => !isShared(row) || row.assetNo === METERS[0].assetNo);
  await register(story, 'qc_series', rows, null, (row) => ({
    ...(isShared(row) ? {group: meters.id} : {device: devices[row.assetNo].id}),
    test: tests[row.test].id,
  }));
  const keyOf = (device, {analyte, level}) => [device, analyte, level].join();
  const all = await story.lab.records.find({of: 'qc_series'});
  const byKey = new Map(all.map((series) => [keyOf(series.values.device, series.values), series]));
  return SERIES.map((row) => byKey.get(keyOf(devices[row.assetNo].id, row)));
}

/**
 * Enters the catalogue. The story gets `staff` and `tests` by name, `devices` by asset number, `limits` by location
 * and `lots` by test, with the group `meters`, and `series` and `plans` in the catalogue's order.
 */
export async function addRegisters(story) {
  const {lab, day, chance} = story;
  story.staff = await addStaff(story);
  await register(
    story,
    'section',
    SECTIONS.map((name) => ({name})),
  );
  const vendor = await lab.records.add('supplier.provider', {
    name: 'Northgate Diagnostics',
    providerType: 'goods',
    supplies: 'Reagents, calibrators and controls',
    approval: 'approved',
  });
  const sops = await addSops(story);
  const sopFor = (key, name) => sops[SOPS.find((sop) => sop[key] === name).code].id;

  const meters = await lab.records.add('device_group', {
    name: 'Ward glucose meters',
    section: POCT,
    sop: sopFor('deviceName', METERS[0].name),
  });
  const devices = await register(
    story,
    'equipment',
    DEVICES,
    'assetNo',
    ({assetNo, name, isPoct, calibIntervalDays: every}) => ({
      serial: `SN${chance.between(100000, 999999)}`,
      inServiceOn: addDays(day, -chance.between(400, 2000)),
      lastCalibDate: every && fromToday(story, -(CALIBRATED_DAYS_AGO[assetNo] ?? chance.between(65, every - 10))),
      ...(isPoct ? {group: meters.id} : {sop: sopFor('deviceName', name)}),
    }),
  );
  const on = ({assetNo}) => ({device: devices[assetNo]?.id});
  const tests = await register(story, 'test_menu', TESTS, 'name', (test) => ({
    ...(test.name === BEDSIDE_GLUCOSE ? {group: meters.id} : on(test)),
    sop: sopFor('test', test.name),
    accredited: true,
    ...(!test.name.endsWith('culture') && {tatRoutineMin: 240, tatUrgentMin: 60}),
  }));
  const limits = await register(story, 'env_limit', FRIDGES, 'location');
  const lots = await register(story, 'reagent.lot', LOTS, 'test', ({name, test, storage}) => ({
    itemType: 'reagent',
    test: tests[test].id,
    storage: limits[storage].id,
    vendor: vendor.id,
    receivedAt: addDays(day, -chance.between(5, 30)),
    expiry: fromToday(story, ENDS_IN_DAYS[name] ?? chance.between(40, 400)),
    accepted: 'accepted',
    acceptBasis: 'qc',
    openedOn: day,
  }));
  const series = await addSeries(story, {devices, tests, meters});
  const plans = await register(story, 'maintenance.plan', PLANS, null, (plan, index) => ({
    ...on(plan),
    firstDue: addDays(day, {daily: 0, weekly: index % 7}[plan.frequency] ?? index),
  }));
  story.panels = await register(story, 'qc_panel', PANELS, null, ({from, lot, analyte, test, every, assetNo}) => ({
    ...panelFrom(from),
    ...on({assetNo}),
    analyte,
    controls: panelFrom(from).controls.map((control, index) => ({...control, lot: `${lot}${index + 1}`})),
    test: tests[test].id,
    due: 'cycle',
    cycleDays: every,
  }));
  story.co2Log = await lab.records.add('checklist', CO2_LOG);
  Object.assign(story, {devices, meters, tests, limits, lots, series, plans});
  await addPersonnelFiles(story);
  await addAcknowledgements(story, sops);
}
