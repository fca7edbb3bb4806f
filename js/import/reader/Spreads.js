import Big from 'big.js';
import {numberCell, problem, readDecimal} from './ValueCells';

const SD_DIGITS = 4;
const NAMES_CV = /(^|[^a-z])(c\.?v|rsd|rel(ative)?|coefficient)($|[^a-z])/i;

/** An SD. Under "SD (%)" it may be a CV, or the SD of something that is measured in percent, so the user is asked. */
export function spreadCell(field) {
  const number = numberCell(field);
  return {
    ...number,
    describe(column) {
      const spread = NAMES_CV.test(column.heading) ? 'cv' : undefined;
      const isPercent = Boolean(spread) || /[%％]|per ?cent|\bpct\b/i.test(column.heading);
      return {...number.describe(column), ...(isPercent && {isPercent, spread})};
    },
    read: (text, column) => number.read(column.isPercent ? text.replace(/ ?%$/, '') : text, column),
  };
}

export const holdsCv = ({isPercent, spread}) => isPercent && spread === 'cv';

/** The SD that a CV stands for, as `{value}` or `{problem}`. */
export function sdOfCv(cv, meanText = '') {
  const mean = readDecimal(meanText).value;
  return mean ? {value: Big(mean).abs().times(cv).div(100).prec(SD_DIGITS).toFixed()} : problem('cvWithoutMean');
}
