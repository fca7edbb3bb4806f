import {valuesOn} from '../records/history/EffectiveDated';
import {groupBy} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

/** Which test ran on which device on any day, and which test a QC series, a study or a round was about. */
export async function readTestMenu({records}) {
  const tests = await records.find({of: 'test_menu', withoutLinks: true, oldestFirst: true});
  const byId = new Map(tests.map((test) => [test.id, test]));
  const days = new Map();

  function indexOn(day) {
    if (!days.has(day)) {
      const offered = tests
        .filter(({values}) => !(values.withdrawnOn <= day))
        .map((test) => ({...valuesOn(test, day), id: test.id}));
      days.set(day, {
        byDevice: groupBy(offered, (test) => test.device),
        byName: groupBy(offered, (test) => sameNameKey(test.name)),
      });
    }
    return days.get(day);
  }

  return {
    deviceOf: (id, day) => (byId.has(id) && valuesOn(byId.get(id), day).device) || undefined,
    testsOn: (device, day) => ((device && indexOn(day).byDevice.get(device)) || []).map(({id}) => id),
    /** The test that a record names or, if it names none, those that have its analyte and no other device. */
    testsOf({values: {test, analyte, device}}, day) {
      const namesakes = test ? [{id: test}] : (indexOn(day).byName.get(sameNameKey(analyte)) ?? []);
      return namesakes.filter((one) => !device || !one.device || one.device === device).map(({id}) => id);
    },
  };
}
