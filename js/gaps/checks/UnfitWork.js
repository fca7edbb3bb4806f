import {documentProblems, readDocuments} from '../../documents/DocumentStanding';
import {serviceProblems} from '../../equipment/standing/DeviceStanding';
import {t} from '../../locale/Locale';
import {nameOf} from '../../records/definitions/Describe';
import {valuesOn} from '../../records/history/EffectiveDated';
import {distinct, groupBy} from '../../utilities/Lists';
import {pastGap} from '../PastGap';

/** One finding for those days of some QC `work` that were at fault. A nonconformity on the `record` explains all before it. */
function gapOf(scope, explained, {work, isAtFault, record, ...finding}) {
  const days = distinct(work.map(({day}) => day)).filter(
    (day) => isAtFault(day) && !explained.isRaisedSince(record.id, day),
  );
  return days.length > 0 ? pastGap(scope, {...finding, about: nameOf(record), days, record}) : [];
}

/** QC is refused on a stopped device, but a fault or a retirement can be dated back over it. */
export function qcWhileStopped(scope, {devices, qcWork, explained}) {
  const workOn = groupBy(qcWork, ({device}) => device);
  return devices.flatMap((history) =>
    gapOf(scope, explained, {
      work: workOn.get(history.device.id) ?? [],
      isAtFault: (day) => serviceProblems(history, day).some(({since}) => since < day),
      record: history.device,
      clause: '6.4.5',
      title: t('gaps.qcWhileStopped'),
      source: 'equipment',
    }),
  );
}

/** A test's QC shows that it was being run, which it should not be while its SOP has no version in force. */
export async function qcWithoutSop(scope, {qcWork, explained}) {
  const read = (ids) => scope.records.getMany([...ids].filter(Boolean), {withoutLinks: true});
  const runsOf = groupBy(
    qcWork.flatMap(({tests, day}) => tests.map((test) => ({test, day}))),
    ({test}) => test,
  );
  const workUnder = groupBy(
    (await read(runsOf.keys())).flatMap((test) =>
      distinct(runsOf.get(test.id).map(({day}) => day)).map((day) => ({day, sop: valuesOn(test, day).sop})),
    ),
    ({sop}) => sop,
  );
  const sops = await read(workUnder.keys());
  const historyOf = await readDocuments(
    scope,
    sops.map(({id}) => id),
  );
  return sops.flatMap((record) =>
    gapOf(scope, explained, {
      work: workUnder.get(record.id),
      isAtFault: (day) => documentProblems(historyOf(record), day).some(({since}) => since !== day),
      record,
      clause: '7.3.6',
      title: t('gaps.qcWithoutSop'),
      source: 'bench',
    }),
  );
}
