import {t} from '../../locale/Locale';
import {lotFaultOn} from '../../reagents/LotUse';
import {nameOf} from '../../records/definitions/Describe';
import {distinct, groupBy} from '../../utilities/Lists';
import {lotOpenings} from '../GapQueries';
import {pastGap} from '../PastGap';

// A lot has to be opened, and may have QC run on it, in order to be accepted or rejected at all.
function isAcceptanceTest({values: {accepted, acceptedOn, acceptBasis}}, use) {
  return accepted !== 'pending' && use.day <= acceptedOn && (use.isOpening || acceptBasis === 'qc');
}

/** Lots that were opened, or named by a QC result, when they were expired or not accepted. */
export async function unfitLots(scope, {period, explained, qcWork}) {
  const uses = [...qcWork.filter((work) => work.lot), ...(await lotOpenings(scope, period))];
  const usesOf = groupBy(uses, (use) => use.lot);
  const lots = await scope.records.getMany(distinct(uses.map((use) => use.lot)), {withoutLinks: true});
  return lots.flatMap((lot) => {
    const faultOf = (use) => lotFaultOn(lot, use.day);
    const isGap = (use) => faultOf(use) === 'expired' || (faultOf(use) && !isAcceptanceTest(lot, use));
    const gaps = usesOf.get(lot.id).filter((use) => isGap(use) && !explained.isRaisedSince(lot.id, use.day));
    return [...groupBy(gaps, faultOf)].map(([fault, ofFault]) =>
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
