import {formatDay, formatShortDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {typeOf} from '../records/definitions/Definitions';
import {chipOf, nameOf, optionLabel, textOf} from '../records/definitions/Describe';
import {isSignedOff, signedOnOf} from '../records/definitions/SignOff';
import {problemTitle} from '../standing/Problems';
import {daysOf, monthOf} from '../utilities/Dates';
import {distinct, runsOf} from '../utilities/Lists';
import {joinParts} from '../utilities/Text';
import {SHEET} from './Kinds';

export const sheetLogOf = ({kind}) => optionLabel(typeOf(SHEET).fieldsByKey.log, kind.log);

export const sheetNameOf = ({thing}) => (thing ? nameOf(thing) : t('monthEnd.loose'));

/** What names a sheet in a route. */
export const sheetKeyOf = ({month, kind, thing}) => ({month, log: kind.log, about: thing?.id});

export const sheetFiguresOf = ({figures}) =>
  Object.entries(figures).map(([key, value]) => ({label: t(`monthEnd.figures.${key}`), value}));

/** "3, 9–11, 20 Dec" */
function daysText(days) {
  const number = (day) => Number(day.slice(8));
  const runs = runsOf(daysOf(monthOf(days[0])), (day) => days.includes(day));
  const texts = runs.map((run) => distinct([run[0], run.at(-1)].map(number)).join('–'));
  return formatShortDay(days[0]).replace(/\d+/, texts.join(', '));
}

/** `{title, detail, action}` */
export function describeException({reason, problem, days, name, count = days?.length, action, ...figures}) {
  return {
    title: problem ? problemTitle({reason: problem, name}) : t(`monthEnd.exceptions.${reason}`, {count, ...figures}),
    detail: joinParts(problem ? t('monthEnd.unfit', {count}) : name, days && daysText(days)),
    action: action && t('monthEnd.action', {action}),
  };
}

/** Who signed a sheet and when, or nothing. */
export function sheetSignatureOf({record, review}) {
  const signed = record ?? review;
  return (
    signed &&
    isSignedOff(signed) &&
    t(record ? 'monthEnd.signedBy' : 'monthEnd.reviewedBy', {
      name: textOf(signed, 'operatorId'),
      day: formatDay(signedOnOf(signed)),
    })
  );
}

export function sheetChipOf({record, review, contents: {exceptions}}) {
  if (record ?? review) {
    return chipOf(record ?? review);
  }
  return exceptions.length > 0
    ? {tone: 'problem', label: t('monthEnd.exceptionCount', {count: exceptions.length})}
    : {tone: 'todo', label: t('monthEnd.unsigned')};
}
