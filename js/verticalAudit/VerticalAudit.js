import {deviceOf} from '../equipment/EntryRules';
import {readDevices} from '../equipment/standing/DeviceStanding';
import {t} from '../locale/Locale';
import {readTestMenu} from '../people/TestMenu';
import {RESULT} from '../qc/Results';
import {readControlsAndLoose, RESULT_TYPES} from '../qc/standing/Controls';
import {recordsOn} from '../records/history/AsItWas';
import {inTimeOrder} from '../records/reading/Order';
import {storedRecord} from '../records/writing/RecordWriter';
import {onlyDay} from '../standing/Problems';
import {sameNameKey} from '../utilities/Text';
import {equipment} from './sections/Device';
import {nearestEqa, procedure, verification} from './sections/Method';
import {authorized} from './sections/People';
import {lotsOf, qualityControl, reagents, storage} from './sections/Run';

const SECTIONS = {procedure, verification, authorized, equipment, reagents, qualityControl, storage, nearestEqa};

// Only a series that has ever named the test, or that is called as it is, can be of it.
const COULD_BE_OF_TEST = `EXISTS (
  SELECT 1 FROM record AS series WHERE series.id = record.subject AND (instr(series.data, ?) OR instr(series.subject, ?))
)`;

async function resultsOn({records}, test, day, isOfTest) {
  const only = [COULD_BE_OF_TEST, test.id, sameNameKey(test.values.name)];
  const arms = RESULT_TYPES.map((type) => (type === RESULT ? {type, only} : {type}));
  const found = await records.link(
    await records.find({arms, period: onlyDay(day), oldestFirst: true, withoutLinks: true}),
  );
  return found.filter((result) => isOfTest(result.links.series ?? result.links.panel ?? result));
}

async function devicesOfRun(scope, own, {results, day}) {
  const named = await recordsOn(scope, (await scope.records.getMany(own, {withoutLinks: true})).sort(inTimeOrder), day);
  const byId = new Map([...named, ...results.map(deviceOf)].filter(Boolean).map((device) => [device.id, device]));
  const controls = await readControlsAndLoose(scope, [...byId.keys()], onlyDay(day));
  return {
    looseControls: controls.filter(({device}) => !device),
    devices: await readDevices(scope, [...byId.values()], onlyDay(day), controls),
  };
}

/** The test as it was that day, its QC `results`, the `devices` that it names or that they ran on, and its `lots`. */
async function readRun(scope, testId, day) {
  const [test] = await recordsOn(scope, [await storedRecord(scope, testId)], day);
  const menu = await readTestMenu(scope);
  const isOfTest = (record) => menu.testsOf(record, day).includes(testId);
  const own = menu.devicesOf(testId, day);
  const results = await resultsOn(scope, test, day, isOfTest);
  const run = {test, day, isOfTest, runsOn: (device) => own.includes(device), results};
  const [ofDevices, lots] = await Promise.all([devicesOfRun(scope, own, run), lotsOf(scope, run)]);
  return {...run, ...ofDevices, lots};
}

/** The vertical audit: what held for a test on a day, as `sections` of `{title, detail, chip, record}` lines. */
export async function verticalAuditOn(scope, testId, day) {
  const run = await readRun(scope, testId, day);
  const readSection = async ([id, linesOf]) => ({
    id,
    title: t(`verticalAudit.sections.${id}`),
    lines: await linesOf(scope, run),
  });
  return {test: run.test, day, sections: await Promise.all(Object.entries(SECTIONS).map(readSection))};
}
