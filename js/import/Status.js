import {t} from '../locale/Locale';
import {isInactive} from '../records/definitions/Values';
import {labelOf} from './reader/Formats';
import {shortened} from './reader/Grid';
import {reasonAbout} from './reader/Rows';
import {answerOf} from './reader/ValueCells';

const ENDED =
  /^(n|no|false)$|\b(inactive|left|leaver|resigned|retired|terminated|former|discontinued|withdrawn|obsolete|ended|stopped|suspended|revoked|removed|decommissioned|finished|used up|depleted|discarded|disposed|rejected|recalled|no longer|(not|out of) (in )?(use|service|active))\b/;

/** A list's Status column. It is stored nowhere, but keeps what has ended from coming in as current. */
export const STATUS_FIELD = {
  key: 'endedAs',
  label: 'Current or ended',
  headings: ['Status', 'Current status', 'Employment status', 'Test status', 'Lot status', 'Active'],
  seldom: true,
  cell: {read: (text) => (ENDED.test(answerOf(text)) ? {value: text} : {})},
};

/** Why an entry is rejected whose row says that it has ended, while its record would not. */
export function statusReason(mapping, {row, record}) {
  if (row.values.endedAs && !isInactive(record)) {
    const {type, fieldsByKey} = mapping.format;
    const field = labelOf(fieldsByKey[type.inactiveWhen.field ?? type.endsOn[0]]);
    const cause = t('import.problems.ended', {value: shortened(row.values.endedAs), field});
    return reasonAbout(mapping, row, STATUS_FIELD, cause);
  }
}
