import {t} from '../../locale/Locale';
import {AUTHORIZATION, latestAuthorizations} from '../../people/Authorizations';
import {mayPerform, standingOn} from '../../people/Standing';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {startOfMonth} from '../../utilities/Dates';
import {distinct, groupBy} from '../../utilities/Lists';
import {joinParts, shorten} from '../../utilities/Text';
import {pastGap, qcReview} from '../PastGap';

const LONGEST_LIST = 60;

/** Gives `(person, testOrDevice) => (day) => boolean`. With no test or device to go by, any test's will do. */
async function readAuthorizations(scope, period) {
  const earlier = period.from ? await latestAuthorizations(scope, period.from) : [];
  const newestFirst = [
    ...(await scope.records.link(await scope.records.find({of: AUTHORIZATION, period, withoutLinks: true}))),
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

async function unauthorizedRuns(scope, period, qcWork) {
  const authorizationOf = await readAuthorizations(scope, period);
  const workIdOf = ({test, device}) => test ?? device;
  const works = await scope.records.getMany(distinct(qcWork.map(workIdOf).filter(Boolean)), {withoutLinks: true});
  return [...groupBy(qcWork, (run) => `${run.signer} ${workIdOf(run)}`).values()].flatMap((runs) => {
    const work = works.find(({id}) => id === workIdOf(runs[0]));
    const isAuthorizedOn = authorizationOf(runs[0].signer, work);
    return runs.filter((run) => !isAuthorizedOn(run.day)).map((run) => ({...run, work}));
  });
}

/** One finding for each person and month. */
export async function unauthorizedQc(scope, {period, explained, qcWork}) {
  const runs = (await unauthorizedRuns(scope, period, qcWork)).filter(
    ({day, device}) => !explained.isReviewed({log: 'qc', day, device}),
  );
  const findings = [];
  for (const gaps of groupBy(runs, (run) => `${run.signer} ${startOfMonth(run.day)}`).values()) {
    const raised = gaps.filter((run) => explained.isRaised(run.id));
    const open = gaps.filter(({day}) => !raised.some((run) => explained.isRaised(run.id, day)));
    if (open.length > 0) {
      const record = await scope.records.get(open.at(-1).id);
      const works = distinct(open.map((run) => run.work ?? record)).map(nameOf);
      const devices = distinct(open.map((run) => run.device));
      findings.push(
        pastGap(scope, {
          clause: '6.2.3',
          title: t('gaps.unauthorizedQc'),
          about: joinParts(textOf(record, 'operatorId'), shorten(works.join(', '), LONGEST_LIST)),
          days: open.map((run) => run.day),
          record,
          source: 'iqc',
          review: qcReview(record.day, devices.length === 1 ? devices[0] : null),
        }),
      );
    }
  }
  return findings;
}
