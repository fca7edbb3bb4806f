import {allTypes} from '../records/definitions/Definitions';
import {judgeAgreement} from './judging/AgreementStudy';
import {findingOf, unlessInDoubt} from './judging/Checks';
import {judgeComparison} from './judging/ComparisonStudy';
import {judgeInterval} from './judging/IntervalStudy';
import {judgePrecision} from './judging/PrecisionStudy';
import {judgeRange} from './judging/RangeStudy';
import {judgeUncertainty} from './judging/UncertaintyStudy';

const JUDGES = {
  precision: judgePrecision,
  comparison: judgeComparison,
  range: judgeRange,
  agreement: judgeAgreement,
  interval: judgeInterval,
  uncertainty: judgeUncertainty,
};

export const STUDY_TYPES = allTypes.filter(({studies}) => studies).map(({id}) => id);

/** The `{figures, finding}` that a record with these values stores. Both are null where its figures are typed. */
export function workOut(values) {
  const parts = JUDGES[values.study]?.(values);
  const skipsAResult = parts?.some(({checks}) => checks.some((check) => check?.key === 'censored'));
  const figures = parts?.map((part) => ({...part, checks: unlessInDoubt(skipsAResult, part.checks).filter(Boolean)}));
  return figures ? {figures, finding: findingOf(figures)} : {figures: null, finding: null};
}

export const isWorkedOut = ({type, values}) => STUDY_TYPES.includes(type) && Boolean(values.figures);
