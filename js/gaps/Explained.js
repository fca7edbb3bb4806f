import {addDays, startOfMonth} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';

const DAYS_COVERED = 31;

/** What can close a gap in the past: a nonconformity, or that month's review, signed once the gap was there. */
export async function readExplanations({records}, {from}) {
  const since = (of) => records.find({of, period: {from}, withoutLinks: true});
  const raised = groupBy(await since('nonconformity'), (record) => record.values.sourceRecord);
  const reviews = groupBy(await since(['audit.record_review', 'iqc.review']), (record) => record.values.month);

  return {
    /** A nonconformity on a limit or a series covers the month up to its own date. */
    isRaised: (id, day) =>
      raised.get(id)?.some((record) => !day || (day <= record.day && record.day < addDays(day, DAYS_COVERED))),
    isRaisedSince: (id, day) => raised.get(id)?.some((record) => day <= record.day),
    /** `log` is `environment`, `maintenance` or `qc`. */
    isReviewed: ({log, day, device}) =>
      (reviews.get(startOfMonth(day)) ?? []).some(
        ({createdDay, values}) =>
          createdDay > day && (values.log ?? 'qc') === log && (!values.device || values.device === device),
      ),
  };
}
