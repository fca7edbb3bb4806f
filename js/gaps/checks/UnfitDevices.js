import {misuseOn, usedUnfitSpans} from '../../equipment/standing/Lapses';
import {t} from '../../locale/Locale';
import {typeOf} from '../../records/definitions/Definitions';
import {nameOf} from '../../records/definitions/Describe';
import {unfitInUse} from '../../standing/Feature';
import {problemDate, problemTitle} from '../../standing/Problems';
import {joinParts} from '../../utilities/Text';
import {pastGap, sheetOfDay} from '../PastGap';

const CLAUSES = {
  calibrationFailed: '6.5.2',
  calibrationOverdue: '6.5.2',
  calibrationAwaited: '6.5.2',
  checkFailed: '6.5.2',
  verificationFailed: '6.4.3',
  qcAwaited: '6.4.3',
  unpublished: '7.3.6',
  obsolete: '7.3.6',
};

// Those that have a check of their own, which counts their days.
const COUNTED_ELSEWHERE = ['controlFailed', 'controlDropped', 'controlExpired', 'notAccepted'];

const clauseOf = ({reason, record}) => CLAUSES[reason] ?? typeOf(record.type).clauseRefs[0];

/** What the Workbench shows as unfit and still in use. */
export const unfitNow = async (scope) =>
  (await unfitInUse(scope))
    .filter(({reason}) => !COUNTED_ELSEWHERE.includes(reason))
    .map((problem) => ({
      clause: clauseOf(problem),
      title: problemTitle(problem),
      detail: joinParts(problem.about, problemDate(problem)),
      record: problem.thing,
    }));

const isSameProblem = (one) => (other) =>
  one.reason === other.reason && one.since === other.since && one.record.id === other.record.id;

// A nonconformity on a failure or a recall answers for all of it. One on the device answers for the days up to its own.
function unexplainedDays(explained, device, {reason, record, days}) {
  const isAnswered = reason !== 'calibrationOverdue' && explained.isRaised(record.id);
  return isAnswered ? [] : days.slice(days.findLastIndex((day) => explained.isRaisedOnUpkeep(device.id, day)) + 1);
}

/** The days on which a device stayed in use while it was unfit, once that is over. */
export const unfitDevices = (scope, {devices, daysSince, explained}) =>
  devices.flatMap((history) => {
    const {device} = history;
    const standing = misuseOn(history, scope.today);
    return usedUnfitSpans(history, daysSince)
      .filter((span) => !standing.some(isSameProblem(span)))
      .flatMap((span) => {
        const days = unexplainedDays(explained, device, span).filter(
          (day) => !explained.isReviewed({log: 'maintenance', day, of: device, device: device.id, reason: span.reason}),
        );
        const title = t(`gaps.usedWhile.${span.reason}`);
        return days.length > 0
          ? pastGap(scope, {
              clause: clauseOf(span),
              title,
              about: nameOf(device),
              days,
              record: device,
              source: 'equipment',
              review: sheetOfDay('maintenance', days[0], device.id),
            })
          : [];
      });
  });
