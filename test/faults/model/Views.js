/* eslint-env jest */
import {categories, typeOf} from '../../../js/records/definitions/Definitions';
import {clauseIds} from '../../../js/records/evidence/Clauses';
import {searchPartsOf} from '../../../js/records/search/SearchText';
import {rebuildSchedules} from '../../../js/schedules/Planning';
import {dayOf, latest} from '../../../js/utilities/Dates';
import {distinct} from '../../../js/utilities/Lists';
import {tileCount} from '../../support/TestLab';
import {expectPlainReading} from '../../workbench/PlainReading';
import {clausesOf, entriesNaming, entriesOf, newestFirst} from './Model';
import {PRIVATE} from './PinSteps';
import {MODELLED, REGISTERS} from './Steps';

const SET_BY_RULES = {
  document: ['approvedOutside', 'version', 'publishedOn', 'lastReviewedOn', 'note'],
  environment: ['slot'],
  'eqa.round': ['nResults', 'nAcceptable'],
  'equipment_event.fault': ['resolvedAt'],
  'iqc.quantitative': ['runId'],
  'maintenance.performed': ['stepsDone', 'answers'],
  'iqc.panel': ['answers'],
  'safety.routine_check': ['answers'],
  'method.uncertainty': ['allowedErrorPct', 'allowedErrorAmount'],
  nonconformity: ['furtherActionDue', 'repeatReason'],
  'reagent.lot': ['accepted', 'acceptedBy', 'acceptedOn'],
  'tat.specimen': ['targetMin'],
  'tat.summary': ['targetMin'],
};

const idsOf = (records) => records.map(({id}) => id).join('\n');
const dayOfEntry = ({input}) => dayOf(input.occurredAt);

async function pageThrough(lab, filter, cursor) {
  const {records, next} = await lab.records.page({...filter, limit: 7, withoutLinks: true}, cursor);
  return next ? [...records, ...(await pageThrough(lab, filter, next))] : records;
}

const coveredIds = async (lab) =>
  (await lab.records.find({of: PRIVATE, withoutLinks: true})).filter((record) => record.withheld).map(({id}) => id);

function expectTiles({lab, model}) {
  const countsBy = (count) => Object.fromEntries(categories.map(({id}) => [id, count(id)]));
  expect(countsBy((id) => tileCount(lab, id))).toEqual(countsBy((id) => entriesOf(model, id).length));
  expect(lab.store.getState().settings.leadDays).toBe(model.leadDays);
}

async function expectSearch({lab, dice}, records) {
  const texts = new Map(records.map((record) => [record, searchPartsOf(typeOf(record.type), [record])[0].join(' ')]));
  const stored = new Map((await lab.database.sql('SELECT id, search FROM record')).map(Object.values));
  const wordsOf = (text) => text.match(/\S+/g).sort();
  expect(records.filter((record) => `${wordsOf(stored.get(record.id))}` !== `${wordsOf(texts.get(record))}`)).toEqual(
    [],
  );

  const wanted = dice.pick(records);
  const word = dice.pick(wordsOf(texts.get(wanted)));
  const [, query = word] = /^‹(.+)›/.exec(word) ?? /^["(]*(.*\d.*?)["),.:]*$/.exec(word) ?? [];
  const held = /^\d\d?$/.test(query) ? `‹${query}›` : query;
  const covered = await coveredIds(lab);
  const matches = records.filter(
    (record) => record.category === wanted.category && !covered.includes(record.id) && texts.get(record).includes(held),
  );
  const wholeFirst = distinct([...matches.filter((record) => texts.get(record).includes(`‹${query}›`)), ...matches]);
  const found = await pageThrough(lab, {of: wanted.category, query});
  // A word that only covered records hold is as good as unknown, so open records that come near it may be offered.
  expect(idsOf(matches.length > 0 ? found : found.filter(({id}) => covered.includes(id)))).toBe(idsOf(wholeFirst));
}

async function expectLinks({lab}, records) {
  const rows = await lab.database.sql(
    `SELECT id || target_id || link.occurred_at AS link FROM link JOIN record USING (seq) WHERE link.type NOT GLOB 'document_*'`,
  );
  const named = records.flatMap(({id, type, values, occurredAt}) =>
    typeOf(type).linkFields.flatMap(({key}) => (values[key] ? id + values[key] + occurredAt : [])),
  );
  expect(rows.map(({link}) => link).sort()).toEqual(distinct(named).sort());
}

// The lab adds a pause of its own when something ended is taken up again.
const wasTyped = ({values}) => !values.wasEnded;

async function expectRecords(world) {
  const {lab, model} = world;
  // Nothing is covered in a write.
  const all = await lab.write(
    async (scope) => scope.records.link(await scope.records.find({of: MODELLED, withoutLinks: true})),
    {quiet: true},
  );
  const records = all.filter(wasTyped);
  const entries = newestFirst(model.entries);
  expect(idsOf(records)).toBe(idsOf(entries));

  const differences = entries.flatMap(({type, input}, index) => {
    const {values, occurredAt, operatorId} = records[index];
    const stored = {...values, occurredAt, operatorId, ...(values.sharesExpiry && {lotExpiry: null})};
    return Object.keys(input)
      .filter((key) => key !== 'appliesFrom' && !SET_BY_RULES[type]?.includes(key))
      .filter((key) => String(stored[key] ?? null) !== String(input[key]))
      .map((key) => ({type, key, typed: input[key], stored: stored[key]}));
  });
  expect(differences).toEqual([]);
  await expectLinks(world, records);
  await expectSearch(world, all);
}

async function expectLists({lab, model, dice}) {
  const entry = dice.pick(model.entries);
  const [of, from] = [typeOf(entry.type).category, dayOfEntry(entry)];
  const since = entriesOf(model, of).filter((other) => dayOfEntry(other) >= from);
  expect(idsOf((await pageThrough(lab, {of, period: {from}})).filter(wasTyped))).toBe(idsOf(newestFirst(since)));

  const {id} = dice.pick([...entriesOf(model, REGISTERS), entry]);
  expect(idsOf(await lab.records.find({of: MODELLED, linkedTo: id, withoutLinks: true}))).toBe(
    idsOf(newestFirst(entriesNaming(model, id))),
  );

  const files = await lab.attachments.of(entry.id);
  expect(files.map(({name}) => name).join()).toBe((await coveredIds(lab)).includes(entry.id) ? '' : entry.files.join());
  expect(await Promise.all(files.map(({path}) => lab.device.files.size(path)))).not.toContain(null);
}

async function expectInspection({lab: {inspector}, model, dice}) {
  const filed = new Map(clauseIds.map((id) => [id, new Set()]));
  for (const entry of model.entries) {
    for (const numbers of clausesOf(model, entry).map((clause) => clause.split('.'))) {
      numbers.forEach((_, depth) => filed.get(numbers.slice(0, depth + 1).join('.')).add(entry));
    }
  }
  const totals = await inspector.evidence.totals();
  expect(clauseIds.map((id) => `${id} ${totals[id].count} ${totals[id].latestDay}`)).toEqual(
    [...filed].map(([id, entries]) => `${id} ${entries.size} ${latest(...[...entries].map(dayOfEntry))}`),
  );

  const clause = dice.pick(clausesOf(model, dice.pick(model.entries))) ?? 'A';
  const arms = (await inspector.evidence.sources([clause])).flatMap((source) => source.arms);
  const records = await pageThrough(inspector, {arms});
  expect(idsOf(records)).toBe(idsOf(newestFirst(filed.get(clause))));
  expect(records.filter(({type}) => typeOf(type).private).flatMap(({values}) => Object.keys(values))).toEqual([]);
}

async function expectSchedules({lab}) {
  await expectPlainReading(lab);
  const rows = async () =>
    (await lab.database.sql('SELECT * FROM schedule ORDER BY 1, 2, 3, 4, 5')).map((row) =>
      JSON.stringify({...row, notification_id: null}),
    );
  const stored = await rows();
  await lab.write(rebuildSchedules, {quiet: true});
  expect(stored).toEqual(await rows());
}

export async function expectViews(world) {
  for (const expectView of [expectTiles, expectRecords, expectLists, expectInspection, expectSchedules]) {
    await expectView(world);
  }
}
