import {ascending, groupBy, onceEach} from '../utilities/Lists';
import {performing, readPeople} from './Authorizations';
import {personStanding, standingKeysOf} from './PersonStanding';

/** Who ran QC for what, and with which reagent lot: `{result, day, tests, device, lot}` for each result of the period. */
export const qcWorkOf = (controls, menu, {from, to}) =>
  controls.flatMap((control) =>
    control.log
      .filter(({day}) => !(day < from || day > to))
      .map((result) => ({
        result,
        day: result.day,
        tests: menu.testsOf(control.lotOf(result), result.day),
        device: control.device?.id,
        lot: result.values.reagentLot,
      })),
  );

function unauthorizedRunsBy(person, qcWork) {
  const keyOn = standingKeysOf(person);
  const isUnauthorized = onceEach(
    ({day, tests, device}) =>
      (tests.length > 0 ? tests : [undefined]).every(
        (test) => personStanding(person, performing({test, device}), day).problems.length > 0,
      ),
    ({day, tests, device}) => `${keyOn(day)} ${tests} ${device}`,
  );
  const alike = groupBy(qcWork.filter(isUnauthorized), ({day, tests, device}) => `${day} ${tests} ${device}`);
  return [...alike.values()].map(([{result, day, tests, device}]) => ({
    id: result.id,
    signer: result.operatorId,
    day,
    tests,
    device,
  }));
}

/** One of a day's runs for each signer and work that no authorization covered. */
export async function unauthorizedRuns(scope, period, qcWork) {
  const bySigner = groupBy(qcWork, ({result}) => result.operatorId);
  const people = qcWork.length > 0 ? await readPeople(scope, period, ({operator}) => bySigner.has(operator.id)) : [];
  return people
    .flatMap((person) => unauthorizedRunsBy(person, bySigner.get(person.operator.id)))
    .sort((one, other) => ascending(one.day, other.day));
}
