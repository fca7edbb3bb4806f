import {formatDay} from '../locale/Formats';
import {t} from '../locale/Locale';
import {textOf} from '../records/definitions/Describe';
import {clauseNumber} from '../records/evidence/Clauses';

/** "Not applicable: No samples are collected here" */
export const exclusionText = ({values}) => t('inspection.exclusion.because', {reason: values.justification});

/** "§6.3.5 was marked by Maya Okafor on 7 Jan 2027." */
export const exclusionSignature = (mark) =>
  t('inspection.exclusion.signature', {
    clause: clauseNumber(mark.values.clause),
    name: textOf(mark, 'operatorId'),
    day: formatDay(mark.day),
  });
