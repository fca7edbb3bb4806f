/* eslint-env jest */
import {isFinished, isSignedOff, signOffOf} from '../../../js/records/definitions/SignOff';
import {changesSinceSigning, REVIEWS} from '../../../js/signOffs/Coverage';
import {startOfMonth} from '../../../js/utilities/Dates';
import {currentOperator} from '../../support/TestLab';
import {entriesOf} from './Model';

const SIGNED = [
  'iqc.review',
  'audit.record_review',
  'audit.sheet',
  'audit.internal',
  'audit.external',
  'method',
  'eqa.comparability',
  'management_review.review',
];

export async function withdrawSignOff({lab, model, dice}) {
  const entry = dice.pick(entriesOf(model, SIGNED));
  if (entry) {
    await lab.signOffs.withdraw(entry.id, 'Signed too soon');
    entry.isWithdrawn = true;
  }
}

/** A withdrawal also ends when an audit is put back to planned, or any other record is finished anew. */
export function endWithdrawals({model}) {
  for (const entry of entriesOf(model, SIGNED)) {
    const isOpen = !isFinished({type: entry.type, values: entry.input});
    entry.isWithdrawn &&= isOpen ? !entry.type.startsWith('audit.') : !entry.wasOpen;
    entry.wasOpen = isOpen;
  }
}

export async function signAgain({lab, model, dice}) {
  const due = dice.pick(await lab.records.find({of: SIGNED, state: ['withdrawn', 'changed']}));
  if (due) {
    await lab.signOffs.sign(due.id);
    expect((await lab.signOffs.changes(due.id)).count).toBe(0);
    const signature = {operatorId: currentOperator(lab).id, occurredAt: lab.device.clock.now().toISOString()};
    const entry = model.entries.find(({id}) => id === due.id);
    const {input} = entry;
    entry.isWithdrawn = false;
    const {signer, day} = signOffOf(due);
    const approval = {[signer]: signature.operatorId, [day]: lab.store.getState().today};
    Object.assign(input, input.month && signature, day && approval);
  }
}

/** Adds a run to a precision study, or starts one. */
export async function enterStudyRun({lab, model, dice}) {
  const open = dice.pick(entriesOf(model, 'method.verification').filter(({input}) => input.analyte === 'Ferritin'));
  const earlier = open?.input.replicates ?? [];
  const run = [0, 1].map(() => ({run: String(earlier.length), result: String(138 + dice.roll(5))}));
  const input = {analyte: 'Ferritin', study: 'precision', outcome: 'in_progress', replicates: [...earlier, ...run]};
  const {id, type, occurredAt, operatorId, values} = await (open
    ? lab.records.update(open.id, {replicates: input.replicates})
    : lab.records.add('method.verification', input));
  expect(values.figures[1].n).toBe(input.replicates.length);
  if (open) {
    open.input.replicates = input.replicates;
  } else {
    model.entries.push({id, type, input: {...input, occurredAt, operatorId}, files: [], enteredBy: operatorId});
  }
}

/** Reviews the month of a reading, so that later steps change what a review covers. */
export async function reviewReadings({lab, model, dice}) {
  const reading = dice.pick(await lab.records.find({of: 'environment'}));
  if (reading) {
    const [month, thing] = [startOfMonth(reading.day), reading.values.limit];
    const {record} = await lab.monthEnd.sheet({log: 'environment', month, about: thing});
    const isSheet = !record && month < startOfMonth(lab.store.getState().today);
    const input = {
      log: 'environment',
      month,
      ...(isSheet ? {thing, comment: 'Noted'} : {acceptable: false, action: 'Noted'}),
    };
    const {id, type, occurredAt, operatorId} = await lab.records.add(
      isSheet ? 'audit.sheet' : 'audit.record_review',
      input,
    );
    model.entries.push({id, type, input: {...input, occurredAt, operatorId}, files: [], enteredBy: operatorId});
  }
}

/** A revocation or a leaving day that is still to come is either kept or brought to a day that has begun. */
export async function confirmClock({lab, model}) {
  await lab.history.confirmClock('The date was mistyped');
  expect(await lab.history.clockBehind()).toBeNull();
  const {today} = lab.store.getState();
  for (const key of ['revokedOn', 'leftOn']) {
    for (const {id, input} of model.entries.filter((entry) => entry.input[key] > today)) {
      const stored = (await lab.records.get(id)).values[key];
      expect(stored === input[key] || stored <= today).toBe(true);
      input[key] = stored;
    }
  }
}

/** What each write noted on the reviews is what the audit log says has changed under them. */
export const expectReviewsNoted = ({lab}) =>
  lab.read(async (scope) => {
    const reviews = (await scope.records.find({of: REVIEWS})).filter(isSignedOff);
    const changes = await changesSinceSigning(scope, reviews);
    expect(reviews.map(({values}) => Boolean(values.changedOn))).toEqual(
      reviews.map(({id}) => changes.get(id).length > 0),
    );
  });
