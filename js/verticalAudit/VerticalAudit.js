import {deviceOf} from '../equipment/EntryRules';
import {readDevices} from '../equipment/standing/DeviceStanding';
import {t} from '../locale/Locale';
import {readTestMenu} from '../people/TestMenu';
import {RESULT} from '../qc/Results';
import {readControls, RESULT_TYPES} from '../qc/standing/Controls';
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

/** Only a series that has named the test, or that is called as it is, can be of it. */
async function resultsOn({records}, test, day, isOfTest) {
  const series = await records.find({
    arms: [
      {type: 'qc_series', everLinkedTo: test.id},
      {type: 'qc_series', subjectStart: `${sameNameKey(test.values.name)}|`},
    ],
    withoutLinks: true,
  });
  const arms = RESULT_TYPES.map((type) => ({type, subject: type === RESULT ? series.map(({id}) => id) : undefined}));
  const found = await records.link(
    await records.find({arms, period: onlyDay(day), oldestFirst: true, withoutLinks: true}),
  );
  return found.filter((result) => isOfTest(result.links.series ?? result.links.panel ?? result));
}

/** The test as it was that day, its QC `results`, the `devices` that it names or that they ran on, and its `lots`. */
async function readRun(scope, testId, day) {
  const {records} = scope;
  const [test] = await recordsOn(scope, [await storedRecord(scope, testId)], day);
  const menu = await readTestMenu(scope);
  const isOfTest = (record) => menu.testsOf(record, day).includes(testId);
  const results = await resultsOn(scope, test, day, isOfTest);
  const own = menu.devicesOf(testId, day);
  const named = await recordsOn(scope, (await records.getMany(own, {withoutLinks: true})).sort(inTimeOrder), day);
  const devices = [
    ...new Map([...named, ...results.map(deviceOf)].filter(Boolean).map((device) => [device.id, device])).values(),
  ];
  const controls = await readControls(
    scope,
    devices.map(({id}) => id),
    onlyDay(day),
  );
  const run = {
    test,
    day,
    isOfTest,
    runsOn: (device) => own.includes(device),
    results,
    devices: await readDevices(scope, devices, onlyDay(day), controls),
  };
  return {...run, lots: await lotsOf(scope, run)};
}

/** The vertical audit: what held for a test on a day, as `sections` of `{title, detail, chip, record}` lines. */
export async function verticalAuditOn(scope, testId, day) {
  const run = await readRun(scope, testId, day);
  const sections = [];
  for (const [id, linesOf] of Object.entries(SECTIONS)) {
    sections.push({id, title: t(`verticalAudit.sections.${id}`), lines: await linesOf(scope, run)});
  }
  return {test: run.test, day, sections};
}
