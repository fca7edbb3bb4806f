import {t} from '../../locale/Locale';
import {lotProblems, readLots, wasOpenOn} from '../../reagents/LotStanding';
import {nameOf} from '../../records/definitions/Describe';
import {everyValuesOf, valuesOn} from '../../records/history/EffectiveDated';
import {distinct, distinctById, groupBy} from '../../utilities/Lists';
import {pastGap} from '../PastGap';

// A lot has to be opened, and may have QC run on it, in order to be accepted or rejected at all.
function isAcceptanceTest({values: {accepted, acceptedOn, acceptBasis}}, use) {
  return accepted !== 'pending' && use.day <= acceptedOn && (use.isOpening || acceptBasis === 'qc');
}

/** On the day of a rejection or a recall, a use is taken to have come before it. */
function faultOf(history, use) {
  const isFault = ({reason, since}) =>
    reason === 'notAccepted' ? !isAcceptanceTest(history.lot, use) : since < use.day;
  return lotProblems(history, use.day).find(isFault)?.reason;
}

/** QC that names no lot was run on one of its test's open lots. That is a known fault only if none of them was fit. */
function impliedUses(histories, qcWork) {
  const lotsOf = groupBy(
    histories.flatMap((history) =>
      distinct(everyValuesOf(history.lot).map(({test}) => test)).map((test) => ({test, history})),
    ),
    ({test}) => test,
  );
  const runs = new Map(
    qcWork.flatMap(({lot, tests, day}) => (lot ? [] : tests.map((test) => [test + day, {test, day}]))),
  );
  return [...runs.values()].flatMap(({test, day}) => {
    const open = (lotsOf.get(test) ?? [])
      .map(({history}) => history)
      .filter(({lot}) => wasOpenOn(lot, day) && valuesOn(lot, day).test === test);
    // A fit calibrator does not stand in for an expired reagent.
    return [...groupBy(open, ({lot}) => lot.values.itemType ?? 'reagent').values()]
      .filter((alike) => alike.every((history) => faultOf(history, {day})))
      .flatMap((alike) => alike.map(({lot}) => ({lot: lot.id, day})));
  });
}

/** Lots that were opened, or had QC run on them, when they were not fit. */
export async function unfitLots(scope, {period, explained, qcWork}) {
  const {records} = scope;
  const named = qcWork.filter((work) => work.lot);
  const lots = [
    ...(await records.find({of: 'reagent.lot', notOver: {finishedOn: period.from}, withoutLinks: true})),
    ...(await records.getMany(distinct(named.map(({lot}) => lot)), {withoutLinks: true})),
  ];
  const histories = await readLots(scope, distinctById(lots), period);
  const openings = histories
    .map(({lot}) => ({lot: lot.id, day: lot.values.openedOn, isOpening: true}))
    .filter(({day}) => day && !(day < period.from || day > period.to));
  const usesOf = groupBy([...named, ...openings, ...impliedUses(histories, qcWork)], (use) => use.lot);

  return histories.flatMap((history) => {
    const {lot} = history;
    const gaps = (usesOf.get(lot.id) ?? []).filter(
      (use) => faultOf(history, use) && !explained.isRaisedSince(lot.id, use.day),
    );
    return [...groupBy(gaps, (use) => faultOf(history, use))].map(([fault, ofFault]) =>
      pastGap(scope, {
        clause: '6.6.3',
        title: t(`gaps.lotUsed.${fault}`),
        about: nameOf(lot),
        days: ofFault.map((use) => use.day),
        record: lot,
        source: 'bench',
      }),
    );
  });
}
