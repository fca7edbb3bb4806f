import {isSignedOff, signedOnOf} from '../records/definitions/SignOff';
import {bothSidesOf} from '../records/writing/Changes';
import {changesSinceSigning, readThingCover, REVIEWS} from '../signOffs/Coverage';
import {addDays, startOfMonth} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';

const DAYS_COVERED = 31;

const LOGGED_AS = {
  environment: 'environment',
  maintenance: 'maintenance.performed',
  qc: 'iqc.quantitative',
  routine_check: 'safety.routine_check',
};

const deviceOf = ({values, links}) => values.device ?? links.series?.values.device;

const isAbout = (entry, device, of) =>
  (!device || (deviceOf(entry) ?? device) === device) &&
  (!of || (entry.values.limit ?? entry.values.checklist ?? of.id) === of.id);

/** A sheet answers only for what it showed. `reason` tells apart the gaps that its own entries do not make. */
const showed = ({values: {contents}}, day, reason) =>
  !contents ||
  contents.exceptions.some((one) => one.days?.includes(day) && (!reason || reason === (one.problem ?? one.reason)));

/** A Map from each month to its standing reviews, each with the entries changed since, by day. */
async function readReviews(scope, from) {
  const reviews = (await scope.records.find({of: REVIEWS, period: {from}, withoutLinks: true})).filter(isSignedOff);
  const changed = reviews.filter(({values}) => values.changedOn);
  const changes = await changesSinceSigning(scope, changed, {seenOnly: true});
  const speaksFor = await readThingCover(scope, reviews);
  const summaries = reviews.map((review) => ({
    month: review.values.month,
    covers: (thing, day, reason) => speaksFor(review, thing) && showed(review, day, reason),
    signedOn: signedOnOf(review),
    changedOn: groupBy(bothSidesOf(changes.get(review.id) ?? []), ({day}) => day),
  }));
  return groupBy(summaries, ({month}) => month);
}

const reaches = (record, day) => !day || (day <= record.day && record.day < addDays(day, DAYS_COVERED));

/** What can close a gap in the past: a nonconformity, or that month's review, signed once the gap was there. */
export async function readExplanations(scope, {from}) {
  const nonconformities = await scope.records.find({of: 'nonconformity', period: {from}, withoutLinks: true});
  const raised = groupBy(nonconformities, (record) => record.values.sourceRecord);
  const reviews = await readReviews(scope, from);

  return {
    /** A nonconformity on a limit or a series covers the month up to its own date. */
    isRaised: (id, day) => raised.get(id)?.some((record) => reaches(record, day)),
    /** One about a device's QC says nothing of its maintenance or calibration. */
    isRaisedOnUpkeep: (id, day) =>
      raised.get(id)?.some((record) => record.values.source !== 'iqc' && reaches(record, day)),
    isRaisedSince: (id, day) => raised.get(id)?.some((record) => day <= record.day),

    /** `log` is `environment`, `maintenance`, `qc` or `routine_check`. `of` is its thing, which a section's review needs. */
    isReviewed: ({log, day, of, device, reason}) =>
      (reviews.get(startOfMonth(day)) ?? []).some(
        ({signedOn, covers, changedOn}) =>
          signedOn > day &&
          covers({type: LOGGED_AS[log], of, device}, day, reason) &&
          !changedOn.get(day)?.some((entry) => isAbout(entry, device, of)),
      ),
  };
}
