import {deviceOf} from '../../equipment/EntryRules';
import {formatDay} from '../../locale/Formats';
import {t} from '../../locale/Locale';
import {isAmong, performing} from '../../people/Authorizations';
import {statusChip, statusOf} from '../../people/Coverage';
import {withRecordsFor} from '../../people/PeopleByWork';
import {personStanding} from '../../people/PersonStanding';
import {listStaff, wasOnStaff} from '../../people/Staff';
import {problemTitle} from '../../standing/Problems';
import {joinParts} from '../../utilities/Text';
import {missing, problemLine} from '../Lines';

function personLine({operator}, standing, day, hasSigned) {
  const [problem] = standing.problems;
  const signed = hasSigned && t('verticalAudit.signedQc');
  if (problem) {
    return problemLine(problem, joinParts(signed, problemTitle(problem)), {title: operator.name});
  }
  const since = t('verticalAudit.since', {day: formatDay(standing.authorization.day)});
  const status = statusOf(standing, day) === 'supervised' ? 'supervised' : 'authorized';
  return {
    title: operator.name,
    detail: joinParts(signed, since),
    chip: statusChip(status),
    record: standing.authorization,
  };
}

const isRed = (line) => line.chip.tone === 'problem';

/** Whoever held an authorization for the test, and whoever signed its QC with or without one. Problems come first. */
export async function authorized(scope, {test, day, results}) {
  const signers = results.map((result) => result.operatorId);
  const staff = (await listStaff(scope)).filter((person) => wasOnStaff(person, day) || isAmong(signers)(person));
  const workOf = (result) => performing({test: test.id, device: result && deviceOf(result)?.id});
  const people = await withRecordsFor(scope, staff, [workOf(), ...results.map(workOf)], day);
  const lines = people.flatMap((person) => {
    const signed = results.filter((result) => result.operatorId === person.operator.id);
    const standings = (signed.length > 0 ? signed.map(workOf) : [workOf()]).map((work) =>
      personStanding(person, work, day),
    );
    const standing = standings.find(({problems}) => problems.length > 0) ?? standings[0];
    const line = (signed.length > 0 || standing.authorization) && personLine(person, standing, day, signed.length > 0);
    return line ? {...line, record: line.record ?? signed[0]} : [];
  });
  return [
    ...(lines.every(isRed) ? [missing('authorized')] : []),
    ...lines.sort((one, other) => isRed(other) - isRed(one)),
  ];
}
