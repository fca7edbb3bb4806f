import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {controlProblems, expiredLotOn} from '../../qc/standing/ControlStanding';
import {nameOf} from '../../records/definitions/Describe';
import {isAfter} from '../../records/reading/Order';
import {lastEntry, openFailure, openFailures} from '../../standing/Logs';
import {unexcused} from '../../standing/Problems';
import {distinct} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {controlGaps, isControlExplained} from '../PastGap';

// A control that was ended while it stood failed was never put right, so it still counts.
const standingFailure = ({log, existsOn}, today) => (existsOn(today) ? openFailure(log, today) : undefined);

export const rejectedQc = ({today}, {controls, explained}) =>
  controls.flatMap((control) => {
    const {name, device, log} = control;
    const [failure, record] = [standingFailure(control, today), openFailures(log, today).at(-1)];
    return failure && !explained.isRaised(record.id)
      ? {
          clause: '7.3.7.2',
          title: t('gaps.rejectedQc'),
          detail: joinParts(name, device && nameOf(device), formatDay(failure.day)),
          record,
        }
      : [];
  });

/** The days that ended with a control failed, once it has passed again. */
export function failedQcDays(scope, {controls, daysSince, explained}) {
  const faults = controls.flatMap((control) => {
    const {log} = control;
    const standing = standingFailure(control, scope.today);
    const mended = log.filter((result) => !result.passed && (!standing || isAfter(standing, result)));
    const answered = mended.filter(({id}) => explained.isRaised(id)).map(({day}) => openFailure(log, day));
    const days = (mended.length > 0 ? daysSince(mended[0].day) : []).filter(
      (day) =>
        ![undefined, standing, ...answered].includes(openFailure(log, day)) &&
        unexcused(controlProblems(control, day)).length > 0 &&
        !isControlExplained(explained, control, day),
    );
    return days.map((day) => ({control, day}));
  });
  return controlGaps(scope, faults, (days, {series, panel, device, log}) => ({
    title: t('gaps.failedQcDays', {count: days.length}),
    ...(!series && !panel && !device && {record: openFailure(log, days[0])}),
  }));
}

/** The days on which a control was run only on a lot that had expired. */
export function expiredControls(scope, {period, controls, explained}) {
  const faults = controls.flatMap((control) =>
    distinct(control.log.map(({day}) => day))
      .filter((day) => !(day < period.from || day > period.to))
      .filter((day) => expiredLotOn(control, day) && !isControlExplained(explained, control, day, 'expiredControl'))
      .filter((day) => !explained.isRaised(lastEntry(control.log, day).id))
      .map((day) => ({control, day})),
  );
  return controlGaps(scope, faults, () => ({title: t('gaps.expiredControl')}));
}
