import {expect, test} from './Journey';
import {button, card, goBack, openTab, pick, tap} from './Steps';

// How to reach every screen of the demo lab. A stop is left the way it was entered, after the stops `beyond` it.

/** A screen behind the first button whose name starts with these words, or matches this pattern. */
const screen = (route, name, ...beyond) => ({
  route,
  name,
  beyond,
  enter: (page) => (name instanceof RegExp ? button(page, name) : card(page, name)).first().click(),
  leave: goBack,
});

const tab = (name, ...beyond) => ({name, beyond, enter: (page) => openTab(page, name)});

const home = (name, ...beyond) => ({...tab(name, ...beyond), route: name});

const choice = (name, option, ...beyond) => ({name, beyond, enter: (page) => pick(page, name, option)});

/** A screen behind a button and the first choice that it offers. */
const picked = (...stop) => ({
  ...screen(...stop),
  async enter(page) {
    await screen(...stop).enter(page);
    await page.getByRole('dialog').getByRole('radio').first().click();
  },
});

const searchFor = (page, query) => page.getByRole('searchbox').fill(query);

const search = (name, ...beyond) => ({
  name,
  beyond,
  enter: (page) => searchFor(page, name),
  leave: (page) => searchFor(page, ''),
});

const sheet = (name) => ({
  ...screen(undefined, name),
  async leave(page) {
    await tap(page.getByRole('dialog'), 'Close');
    await expect(page.getByRole('dialog')).toBeHidden();
  },
});

export const TOUR = {
  Workbench: home(
    'Workbench',
    sheet('Add a record'),
    sheet(/Switch operator/),
    screen('DueList', 'Coming up'),
    screen('Round', 'Temperature round'),
    screen('Gaps', /Gap finder/),
    screen('ReadingWalk', /Not read$/),
  ),

  Registration: home(
    'Registration',
    screen('Records', 'Critical values', screen('RecordForm', /^Add$/), sheet('Export')),
    screen(
      'Records',
      'Internal quality control',
      screen('QcChart', 'QC chart', screen('QcRun', 'Add QC result')),
      picked(
        'QcOverview',
        'QC at a glance',
        screen('QcOrder', 'Order of the run'),
        screen('QcLots', 'Replace a control lot'),
      ),
    ),
    screen('Records', 'Competency and authorization', screen('ManyAtOnce', 'Several people at once')),
    screen('Records', 'Method verification', screen('DraftUncertainty', 'Draft uncertainty')),
    screen('Records', 'EQA and', screen('Record', 'General chemistry', screen('EqaStep', 'Mark as submitted'))),
    screen('Records', 'Reagents and consumables', screen('Record', 'Troponin I', screen('LotStep', 'Accept lot'))),
    screen(
      'Records',
      'Equipment register',
      screen('Equipment', 'Osmometer'),
      screen('DepartmentMap', 'Department map'),
    ),
    screen(
      'Records',
      'Audits and record reviews',
      screen('MonthEnd', 'Month end', screen('MonthSheet', /Maintenance.*Signed by/)),
      search('accreditation', screen('Record', /^National.*Performed/, screen('FollowUp', 'Follow up'))),
    ),
    screen(
      'Records',
      'Management review and governance',
      screen('Record', /^Management review.*Period to: 31 Dec/, screen('ReviewComment', 'Add a comment')),
    ),
    screen(
      'Records',
      'Controlled documents',
      screen('Document', 'SOP-041', screen('DocumentReaders', 'Readers:')),
      screen('UnreadDocuments', 'Not yet read', screen('PaperReading', 'Signed on paper')),
      screen('Import', 'Import from a spreadsheet', screen('DocumentFiles', 'Add many files')),
    ),
    screen(
      'Records',
      'Nonconformities',
      screen('Breakdown', 'Chart by source'),
      screen(
        'Record',
        /^NC-.*Open/,
        screen('CorrectiveAction', 'Record corrective action'),
        screen('CloseNonconformity', 'Close nonconformity'),
      ),
    ),
  ),

  Inspection: home(
    'Inspection',
    screen('VerticalAudit', 'Vertical audit', choice('Test', /^Glucose/, screen('Record', 'Glucose reagent'))),
    screen('Clause', '5.5,', screen('Indicators', 'Indicator trends', screen('Record', /Target: at most/))),
    screen(
      'Clause',
      '6.2,',
      screen('StaffMatrix', 'Staff matrix', screen('Record', /Authorized$/)),
      screen(
        'People',
        'People',
        screen(
          'Person',
          'Rita Silva',
          tab('Training'),
          tab('Documents', screen('UnreadDocuments', /still to read/), screen('Records', 'See every acknowledgement')),
          tab('Profile'),
        ),
      ),
      tab('Subclauses'),
    ),
    screen(
      'Clause',
      '6.3,',
      screen('EnvironmentChart', 'Month chart'),
      screen('MonthEnd', 'Month end', screen('MonthSheet', /QC.*Signed by/)),
    ),
    screen('Clause', '7.5,', screen('Breakdown', 'Chart by source')),
    screen('Clause', '6.4,', screen('DepartmentMap', 'Department map')),
    search(
      '6.4.2',
      screen(
        'Clause',
        '6.4.2,',
        screen(
          'Equipment',
          'Osmometer',
          ...['Calibration', 'Maintenance', 'Checks', 'Faults'].map((name) => tab(name)),
        ),
      ),
    ),
    search(
      '6.4.5',
      screen('Clause', '6.4.5,', screen('Record', /Weekly clean/, screen('ChecklistHistory', 'Results by day'))),
    ),
    search(
      '7.3.7',
      screen(
        'Clause',
        '7.3.7.2,',
        screen('QcChart', 'QC chart', choice('Analyte', /^Glucose/, screen('Record', 'Open this QC target'))),
        picked('QcOverview', 'QC at a glance'),
      ),
      screen('Clause', '7.3.7.3,', screen('Eqa', 'EQA rounds', screen('EqaAnalyte', 'Calcium'))),
    ),
    screen('Clause', '7.8,', screen('Record', 'Mains failure drill', screen('Picture', /floor-plan\.png/))),
    screen('Clause', '8.3,', screen('Document', 'SOP-041'), sheet('Period')),
    screen('Clause', '8.4,', screen('AuditLog', 'Audit log')),
    screen('Clause', '8.7,', screen('Record', /^NC-.*Open/, screen('Record', 'Raised from'))),
    screen('Clause', '8.8,', screen('AuditCoverage', 'Audit coverage')),
    screen('PoctReadiness', /POCT readiness/),
  ),

  Settings: home(
    'Settings',
    screen('Department', 'Department'),
    screen('Operators', 'Operators', screen('Operator', 'Jun Tan')),
    screen('Records', 'Sections'),
    screen('Records', 'Device groups'),
    screen('Records', 'Environmental limits', screen('RoundOrder', 'Order of the round')),
    screen(
      'Records',
      'QC panels',
      screen('Record', 'Urine hCG', screen('PanelRun', 'Run this panel'), screen('ChecklistHistory', 'Results by day')),
    ),
    screen('Records', 'Checklists'),
    screen('Records', 'QC targets', screen('Record', 'Potassium')),
    screen('Pin', 'Personal PIN', sheet('Set a PIN')),
    screen('Cycles', 'Record cycles', screen('Cycle', 'Disinfection')),
    screen('Import', 'Import spreadsheets'),
    screen('Backup', 'Back up'),
    screen('CheckBackup', 'Check a backup'),
    screen('Restore', 'Restore a backup'),
    screen('AuditLog', 'Audit log'),
    screen('EvidencePack', 'Evidence pack'),
    screen('SelfCheck', 'Check this phone'),
  ),
};

export const routesOf = ({route, beyond}) => [route, ...beyond.flatMap(routesOf)].filter(Boolean);

/** Resolves once the app has neither drawn anything nor waited for its database for a few frames. */
export const settle = (page) =>
  page.evaluate(async () => {
    const [connection] = window.standIns.database.connections.values();
    const {execute} = connection;
    let stillFrames = 0;
    const stir = () => (stillFrames = 0);
    const observer = new MutationObserver(stir);
    observer.observe(document.body, {attributes: true, childList: true, subtree: true});
    connection.execute = (...query) => execute(...query).finally(stir);
    while (stillFrames++ < 4) {
      // Statements take turns, so this one waits for any that is under way.
      await execute('SELECT 1');
      await new Promise(requestAnimationFrame);
    }
    connection.execute = execute;
    observer.disconnect();
  });

/** Goes to a stop and to all beyond it, and calls `look(name)` at each once it has loaded. */
export function walk(page, {route, name, enter, leave, beyond}, look, before = []) {
  const way = [...before, name.source ?? name];
  return test.step(way.at(-1), async () => {
    await enter(page);
    if (route) {
      await expect(page.getByTestId(`route-${route}`).getByRole('heading', {level: 1})).not.toBeEmpty();
    }
    await settle(page);
    await look(way.join(' > '));
    for (const stop of beyond) {
      await walk(page, stop, look, way);
    }
    await leave?.(page);
  });
}
