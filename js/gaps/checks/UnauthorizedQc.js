import {t} from '../../locale/Locale';
import {performing, readPeople} from '../../people/Authorizations';
import {personStanding} from '../../people/PersonStanding';
import {nameOf, textOf} from '../../records/definitions/Describe';
import {startOfMonth} from '../../utilities/Dates';
import {ascending, distinct, groupBy} from '../../utilities/Lists';
import {joinParts, shorten} from '../../utilities/Text';
import {pastGap, qcReview} from '../PastGap';

const LONGEST_LIST = 60;

async function unauthorizedRuns(scope, period, qcWork) {
  const bySigner = groupBy(qcWork, ({result}) => result.operatorId);
  const people = await readPeople(scope, period, ({operator}) => bySigner.has(operator.id));
  return people
    .flatMap((person) =>
      [...groupBy(bySigner.get(person.operator.id), ({day, tests, device}) => [day, tests, device].join()).values()]
        .map(([{result, day, tests, device}]) => ({id: result.id, signer: result.operatorId, day, tests, device}))
        .filter(({day, tests, device}) =>
          (tests.length > 0 ? tests : [undefined]).every(
            (test) => personStanding(person, performing({test, device}), day).problems.length > 0,
          ),
        ),
    )
    .sort((one, other) => ascending(one.day, other.day));
}

/** One finding for each person and month. */
export async function unauthorizedQc(scope, {period, explained, qcWork}) {
  const runs = (await unauthorizedRuns(scope, period, qcWork)).filter(
    ({day, device}) => !explained.isReviewed({log: 'qc', day, device}),
  );
  const workIdOf = ({tests, device}) => tests[0] ?? device;
  const named = await scope.records.getMany(distinct(runs.map(workIdOf).filter(Boolean)), {withoutLinks: true});
  const findings = [];
  for (const gaps of groupBy(runs, (run) => `${run.signer} ${startOfMonth(run.day)}`).values()) {
    const raised = gaps.filter((run) => explained.isRaised(run.id));
    const open = gaps.filter(({day}) => !raised.some((run) => explained.isRaised(run.id, day)));
    if (open.length > 0) {
      const record = await scope.records.get(open.at(-1).id);
      const works = distinct(open.map((run) => named.find(({id}) => id === workIdOf(run)) ?? record)).map(nameOf);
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
