import {t} from '../../locale/Locale';
import {AUTHORIZATION, latestAuthorizations} from '../../people/Authorizations';
import {mayPerform, standingOn} from '../../people/Standing';
import {nameOf, textOf} from '../../records/Describe';
import {startOfMonth} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts} from '../../utilities/Text';
import {pastGap, qcReview} from '../PastGap';

/** Gives `(person, testOrDevice) => (day) => boolean`. With no test or device to go by, any test's will do. */
async function readAuthorizations(scope, period) {
  const earlier = period.from ? await latestAuthorizations(scope, period.from) : [];
  const newestFirst = [
    ...(await scope.records.link(await scope.records.find({of: AUTHORIZATION, period, bare: true}))),
    ...earlier,
  ];
  const byPerson = groupBy(newestFirst, (record) => record.values.person);
  return (person, work) => {
    const fits = (record) => (work ? mayPerform(record, work) : record.values.activity === 'perform_test');
    const renewals = [...groupBy((byPerson.get(person) ?? []).filter(fits), (record) => record.subject).values()];
    return (day) =>
      renewals
        .map((records) => records.find((record) => record.day <= day))
        .some((record) => record && standingOn(record, day, {isOnStaff: true}) === 'in_force');
  };
}

export async function unauthorizedQc(scope, {period, explained, qcWork}) {
  const authorizationOf = await readAuthorizations(scope, period);
  const workIdOf = ({test, device}) => test ?? device;
  const works = await scope.records.getMany(distinct(qcWork.map(workIdOf).filter(Boolean)), {bare: true});
  const findings = [];
  for (const runs of groupBy(qcWork, (run) => `${run.signer} ${workIdOf(run)} ${startOfMonth(run.day)}`).values()) {
    const work = works.find(({id}) => id === workIdOf(runs[0]));
    const isAuthorizedOn = authorizationOf(runs[0].signer, work);
    const gaps = runs.filter(({day, device}) => !isAuthorizedOn(day) && !explained.isQcReviewed(day, device));
    const open = gaps.filter(({day}) => !gaps.some((run) => explained.isRaised(run.id, day)));
    if (open.length > 0) {
      const {id, day, device} = open.at(-1);
      const record = await scope.records.get(id);
      const about = joinParts(textOf(record, 'operatorId'), nameOf(work ?? record));
      const gap = {clause: '6.2.3', title: t('gaps.unauthorizedQc'), source: 'iqc', review: qcReview(day, device)};
      findings.push(pastGap(scope, {...gap, about, record, days: open.map((run) => run.day)}));
    }
  }
  return findings;
}
