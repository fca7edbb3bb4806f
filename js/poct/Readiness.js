import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {nameOf, textOf} from '../records/definitions/Describe';
import {stateOf} from '../records/definitions/Values';
import {daysBetween} from '../utilities/Dates';
import {distinct} from '../utilities/Lists';

const MOST_NAMED = 2;

// A cell is `{isMet, finding, params, record}`: the key of its words, what fills them in, and the record behind it.
const met = (finding, params, record) => ({isMet: true, finding, params, record});
const unmet = (finding, params, record) => ({isMet: false, finding, params, record});

function calibration({device: {values}}, today) {
  if (values.status !== 'in_use') {
    return unmet('outOfService');
  }
  if (!values.nextCalib) {
    return met('notNeeded');
  }
  const params = {day: formatDay(values.nextCalib)};
  return values.nextCalib < today ? unmet('overdue', params) : met('inDate', params);
}

function qc({device, latestQc}, today) {
  const [last] = latestQc;
  if (!last) {
    return unmet('none');
  }
  const failed = latestQc.find((result) => stateOf(result)?.tone === 'problem');
  if (failed) {
    return unmet('rejected', {name: nameOf(failed)}, failed);
  }
  const [age, cycle] = [daysBetween(last.day, today), Number(device.values.qcCycleDays)];
  return age > cycle ? unmet('stale', {age, count: cycle}, last) : met('recent', {day: formatDay(last.day)}, last);
}

function operator({authorizations}) {
  const current = authorizations.filter(({values}) => values.current);
  if (current.length === 0) {
    return unmet(authorizations.length > 0 ? 'lapsed' : 'none', {}, authorizations[0]);
  }
  const names = distinct(current.map((authorization) => textOf(authorization, 'person')));
  const params = {names: names.slice(0, MOST_NAMED).join(', '), count: names.slice(MOST_NAMED).length};
  return met('authorized', params, current[0]);
}

function sop({device: {links}}) {
  if (!links.sop) {
    return unmet('none');
  }
  const {code, state, version} = links.sop.values;
  if (state === 'published') {
    return met('published', {code, version}, links.sop);
  }
  return unmet(state === 'obsolete' ? 'obsolete' : 'unpublished', {code}, links.sop);
}

const CONDITIONS = {calibration, qc, operator, sop};

/** A device's row of the matrix, `{device, cells, isReady}`, from its `{device, latestQc, authorizations}`. */
export function judgeReadiness(evidence, today) {
  const cells = Object.entries(CONDITIONS).map(([condition, judge]) => ({condition, ...judge(evidence, today)}));
  return {device: evidence.device, cells, isReady: cells.every((cell) => cell.isMet)};
}

/** Why a cell is met or is not, in a sentence. */
export const reasonOf = ({condition, finding, params}) => t(`poct.${condition}.${finding}`, params);
