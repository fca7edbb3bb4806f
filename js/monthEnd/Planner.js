import {formatMonth} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {holdersOfKeys} from '../records/reading/RecordQueries';
import {readCycle} from '../schedules/CycleChanges';
import {firstUnpaused} from '../schedules/Months';
import {replan} from '../schedules/Planning';
import {readSections} from '../sections/Sections';
import {REVIEWS} from '../signOffs/Coverage';
import {readMeta} from '../store/Meta';
import {addMonths, earliest, latest, startOfMonth} from '../utilities/Dates';
import {distinct, groupBy} from '../utilities/Lists';
import {SHEET, sheetKindsOf, sheetThingOf, uniqueKeyOf} from './Kinds';
import {areLate, lateSheets} from './LateSheets';
import {areOfLeftOut, leftOutSheets} from './LeftOut';
import {reachesInto, readLogReviews} from './Sheets';

const TRACK = 'lab';

// The records that say which things are owed sheets, and in which section.
const REGISTERS = [
  'env_limit',
  'qc_series',
  'qc_panel',
  'checklist',
  'maintenance.plan',
  'equipment',
  'device_group',
  'test_menu',
  'section',
];

const task = {
  title: () => t('monthEnd.title'),
  names: ({part, record}) => [formatMonth(part), record.type === 'section' && nameOf(record)],
  entry: ([{part, record}]) => ({
    route: 'MonthEnd',
    params: {month: part, sectionId: record.type === 'section' ? record.id : undefined},
  }),
};

async function readStretches(scope) {
  const stretches = [];
  for (const kind of sheetKindsOf(scope)) {
    stretches.push(...(await kind.stretches(scope)).map((stretch) => ({...stretch, kind})));
  }
  return stretches;
}

/** From the first month that is owed to the one after the last of which anything is known. */
async function monthsToPlan(scope, stretches) {
  const starts = distinct(stretches.map(({from}) => startOfMonth(from)));
  const signed = await scope.records.latest({of: REVIEWS, withoutLinks: true});
  const pauses = (await readCycle(scope, SHEET)).pauses;
  // A lab that updates from the first release owes none of the months that it had behind it.
  const first = latest(earliest(...starts), await readMeta(scope, 'monthEndFrom'));
  const last = latest(first, ...starts, signed?.day, ...pauses.map(({resumesOn}) => resumesOn));
  const months = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

async function linkedById({records}, ids) {
  const found = await records.link(await records.getMany(distinct(ids).filter(Boolean), {withoutLinks: true}));
  return new Map(found.map((record) => [record.id, record]));
}

/**
 * `[{month, placedBy, source}]` for each owed sheet that nobody has signed. One that was withdrawn is due as that.
 * `placedBy` is the id of the record whose section it is in.
 */
async function unsignedSheets(scope, stretches) {
  const months = await monthsToPlan(scope, stretches);
  const records = await linkedById(
    scope,
    stretches.map(({id}) => id),
  );
  const reviewOf = await readLogReviews(scope, months);
  const owed = months.flatMap((month) => {
    const things = groupBy(
      stretches.filter(reachesInto(month)),
      ({kind, id, source}) => `${kind.log} ${id ?? source.id}`,
    );
    return [...things.values()].flatMap(([{kind, id, source}]) => {
      const record = records.get(id);
      const thingId = record && sheetThingOf(kind, record, month);
      const key = uniqueKeyOf(kind, month, thingId);
      return reviewOf(kind, month, record ? [record] : []) ? [] : {month, placedBy: thingId ?? source.id, key, source};
    });
  });
  const signed = await holdersOfKeys(scope, SHEET, distinct(owed.map(({key}) => key)));
  return [
    ...owed.filter(({key}) => !signed.has(key)),
    ...(await leftOutSheets(scope, stretches, months)),
    ...(await lateSheets(scope, stretches, months[0])),
  ];
}

/** A section's month end falls due when the month is over. Of several unsigned months in a row, the first is listed. */
export const monthEndPlanner = {
  taskOf: () => task,
  cycles: [SHEET],
  tracksOf: Object.fromEntries([...REGISTERS, ...REVIEWS].map((type) => [type, () => TRACK])),
  everyTrack: async () => [TRACK],

  async plan(scope, tracks, counted = (pause) => pause) {
    const stretches = await readStretches(scope);
    if (stretches.length === 0) {
      return [];
    }
    const unsigned = await unsignedSheets(scope, stretches);
    const sections = await readSections(scope);
    const things = await linkedById(scope, [
      ...unsigned.map(({placedBy}) => placedBy),
      ...sections.all.map(({id}) => id),
    ]);
    const {pausesOf} = await readCycle(scope, SHEET);
    const bySection = groupBy(unsigned, ({placedBy}) => sections.of(things.get(placedBy)) ?? TRACK);
    // What has no section is on every section's list, so it needs a card only in a month that has no other.
    const listed = new Set([...bySection].flatMap(([id, own]) => (id === TRACK ? [] : own.map(({month}) => month))));

    return [...bySection].flatMap(([sourceId, own]) => {
      const pauses = pausesOf(sourceId).flatMap((pause) => counted(pause, true));
      const months = distinct(own.map(({month}) => month)).filter(
        (month) => firstUnpaused(month, pauses) === month && !(sourceId === TRACK && listed.has(month)),
      );
      return months
        .filter((month) => !months.includes(addMonths(month, -1)))
        .map((month) => ({
          track: TRACK,
          sourceType: 'month_end',
          sourceId,
          part: month,
          type: SHEET,
          record: things.get(sourceId) ?? own[0].source,
          dueDate: addMonths(month, 1),
        }));
    });
  },
};

export const lateEntryRules = {
  for: typeOf(SHEET).signOff.covers.map(({of}) => of),
  afterWrite: async (scope, changes) =>
    ((await areLate(scope, changes)) || (await areOfLeftOut(scope, changes))) && replan(scope, 'monthEnd', [TRACK]),
};
