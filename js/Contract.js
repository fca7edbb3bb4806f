import {allTypes, typeOf, typesOf} from './records/definitions/Definitions';
import {clauseIds} from './records/evidence/Clauses';

// What a feature may plug in. Any other name is a slip that would quietly do nothing, so it stops the app at start-up.

const FEATURE = ['rules', 'services', 'planners', 'deadlines', 'importers', 'beforeOpen', 'reindex', 'start'];
const RULE = [
  'for',
  'prepare',
  'derive',
  'judge',
  'check',
  'live',
  'guardEdit',
  'guardRemove',
  'signatures',
  'afterWrite',
  'stepKeys',
  'editions',
  'lastInCycle',
  'hasGone',
  'switches',
  'standing',
  'unfitInUse',
  'itemLogs',
  'sheetKind',
  'sheetDay',
];
const PLANNER = ['tracksOf', 'everyTrack', 'plan', 'taskOf', 'cycles'];
const DEADLINE = [
  'for',
  'key',
  'title',
  'dateOf',
  'state',
  'sourceType',
  'clearedBy',
  'isReviewed',
  'renewals',
  'morningRank',
  'isAlarm',
];
const SCREENS = ['views', 'editors', 'opens', 'signs', 'parts', 'quickAdd', 'firstSteps'];
const PART = ['slot', 'for', 'edits', 'Part'];
const SLOTS = [
  'auditLog.actions',
  'cannotOpen',
  'chart.actions',
  'clause',
  'device.actions',
  'firstRun',
  'import.mapping',
  'import.preview',
  'import.start',
  'import.summary',
  'inspection',
  'list',
  'list.actions',
  'matrix.actions',
  'monthEnd',
  'monthEnd.actions',
  'record',
  'record.actions',
  'record.top',
  'settings.about',
  'settings.assessment',
  'settings.data',
  'settings.lab',
  'verticalAudit.actions',
  'workbench.attention',
  'workbench.banners',
  'workbench.boards',
  'workbench.news',
];

function requireAmong(what, names, known) {
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(`No ${what} is called ${unknown}`);
  }
}

export function checkFeature(feature) {
  const {rules = [], planners = {}, deadlines = []} = feature;
  requireAmong('part of a feature', Object.keys(feature), FEATURE);
  requireAmong('hook', rules.flatMap(Object.keys), RULE);
  requireAmong('part of a planner', Object.values(planners).flatMap(Object.keys), PLANNER);
  requireAmong('part of a deadline', deadlines.flatMap(Object.keys), DEADLINE);
  requireAmong(
    'record type',
    Object.values(planners).flatMap(({tracksOf}) => Object.keys(tracksOf)),
    allTypes.map(({id}) => id),
  );
  deadlines.forEach(({for: type, key}) => requireAmong('field', [key], Object.keys(typeOf(type).fieldsByKey)));
}

function checkPart({slot, for: about = []}) {
  if (slot.startsWith('form.')) {
    const types = about.length > 0 ? typesOf(about) : allTypes;
    requireAmong(
      'slot',
      [slot],
      types.flatMap(({allFields}) => allFields.map(({key}) => `form.${key}`)),
    );
    return;
  }
  requireAmong('slot', [slot], SLOTS);
  if (slot === 'clause') {
    requireAmong('clause', [about].flat(), clauseIds);
  } else if (slot !== 'chart.actions') {
    typesOf(about);
  }
}

export function checkScreens(screens) {
  const {parts = [], opens = {}, signs = {}, views = {}} = screens;
  requireAmong('part of a feature’s screens', Object.keys(screens), SCREENS);
  requireAmong('property of a part', parts.flatMap(Object.keys), PART);
  requireAmong('view', [opens, signs].flatMap(Object.values), Object.keys(views));
  typesOf([opens, signs].flatMap(Object.keys));
  parts.forEach(checkPart);
}
