import {wasOpenOn} from '../reagents/LotStanding';
import {everyValuesOf, valueOn} from '../records/history/EffectiveDated';
import {distinct, groupBy, onceEach} from '../utilities/Lists';
import {sameNameKey} from '../utilities/Text';

const isReagent = ({values}) => !['calibrator', 'control', 'consumable'].includes(values.itemType);

/**
 * Gives `lotsOn(series, day)`, for days since `from`: the open reagent lots of the series' test. A series that names no
 * test has the one that is called as its analyte is.
 */
export async function readOpenLots({records}, series, from) {
  const settings = series.flatMap(everyValuesOf);
  const tests = settings.every(({test}) => test)
    ? []
    : await records.find({of: 'test_menu', inUse: true, withoutLinks: true});
  const named = groupBy(tests, ({values}) => sameNameKey(values.name));
  const testCalled = onceEach((analyte) => {
    const namesakes = named.get(sameNameKey(analyte));
    return namesakes?.length === 1 ? namesakes[0].id : undefined;
  });
  const testOf = (test, analyte) => test ?? testCalled(analyte);
  const linkedTo = distinct(settings.map(({test, analyte}) => testOf(test, analyte))).filter(Boolean);
  const lots =
    linkedTo.length > 0
      ? await records.find({of: 'reagent.lot', linkedTo, notOver: {finishedOn: from}, withoutLinks: true})
      : [];
  const byTest = groupBy(lots.filter(isReagent), ({values}) => values.test);
  const openFor = onceEach((test) => onceEach((day) => (byTest.get(test) ?? []).filter((lot) => wasOpenOn(lot, day))));
  return (one, day) => openFor(testOf(valueOn(one, 'test', day), valueOn(one, 'analyte', day)))(day);
}

/** The id of the only one of these open lots or, of several, of the first that is among the `chosen` ids. */
export const lotInUse = (lots, chosen = []) =>
  lots.length === 1 ? lots[0].id : chosen.find((id) => lots.some((lot) => lot.id === id));
