import {errorText} from '../../js/locale/Locale';
import {datesBefore, isTime, ownDateOf} from '../../js/records/definitions/DateOrder';
import {allTypes} from '../../js/records/definitions/Definitions';
import {addSample, sampleInput} from '../support/Samples';
import {at, openTestLab, problemsOf} from '../support/TestLab';

const [TODAY, LAST_YEAR] = ['2027-01-07', '2026-01-07'];

const dates = allTypes.flatMap((type) =>
  type.inputFields
    .filter((field) => isTime(field) && field.key !== 'occurredAt' && !field.month)
    .map((field) => ({type, field, name: `${type.id} ${field.key}`})),
);

let lab;
beforeEach(async () => {
  lab = await openTestLab({today: TODAY});
});

test('every date follows another, starts its record, or says that it may come first', () => {
  const hasRule = ({type, field}) =>
    datesBefore(type, field).length > 0 || field.key === ownDateOf(type) || field.mayPrecede || field.notAfter;

  expect(dates.filter((date) => !hasRule(date)).map(({name}) => name)).toEqual([]);
});

test('no date that meets a deadline opts out', () => {
  const meetsDeadline = ({type, field}) => type.fields.some(({due}) => due?.until?.includes(field.key));

  expect(dates.filter((date) => date.field.mayPrecede && meetsDeadline(date)).map(({name}) => name)).toEqual([]);
});

test('in every type, a date a year before one that it follows is refused', async () => {
  const pairs = dates.flatMap((date) => datesBefore(date.type, date.field).map((key) => ({...date, key})));
  const on = (field, day) => ({[field.key]: field.type === 'date' ? day : at(day)});
  const accepted = [];
  for (const {type, field, key, name} of pairs) {
    const {field: choice, in: [chosen] = []} = field.appliesWhen ?? {};
    const input = {
      accepted: 'rejected',
      [choice]: chosen,
      ...on(type.fieldsByKey[key], TODAY),
      ...on(field, LAST_YEAR),
    };
    const {record, problems} = await lab.records.preview(type.id, input);
    if (record.values[field.key] && problems[field.key]?.key !== 'problems.beforeField') {
      accepted.push(name);
    }
  }

  expect(pairs.length).toBeGreaterThan(70);
  expect(accepted).toEqual([]);
});

test.each([
  ['incident.safety_incident', 'closedOn', 'Happened at'],
  ['complaint.complaint', 'repliedOn', 'Date and time'],
  ['sample_retention.stored', 'disposedOn', 'Stored at'],
  ['management_review.action', 'doneOn', 'Date and time'],
  ['reagent.lot', 'openedOn', 'Received on'],
  ['calibration.calibration', 'validUntil', 'Calibrated on'],
  ['competency.assessment', 'nextDue', 'Assessed on'],
])('%s with an early %s is refused, and saves once its own date is set', async (type, key, own) => {
  const assessor = (await lab.operators.save({name: 'Jun Tan'})).id;
  const input = await sampleInput(lab, type, {assessor, receivedAt: TODAY, [key]: LAST_YEAR});
  const {problems} = await lab.records.add(type, input).catch((refusal) => refusal);
  const [offer] = problems[key].offers;

  expect(errorText(problems[key])).toBe(`It cannot be before “${own}”, which is 7 Jan 2027.`);
  expect(errorText(offer)).toBe(`Set “${own}” to 7 Jan 2026`);
  expect((await lab.records.add(type, {...input, [offer.field]: offer.value})).values[key]).toBe(LAST_YEAR);
});

test.each([
  ['report_event.amended', {toldAt: at(TODAY, '09:50')}],
  ['incident.safety_incident', {closedOn: TODAY}],
  ['audit.internal', {plannedFor: '2026-12-20', performedOn: '2026-12-18'}],
  ['eqa.round', {closingDate: '2026-12-20', submittedOn: '2026-12-18'}],
  ['equipment', {receivedOn: '2026-06-01', lastCalibDate: LAST_YEAR}],
])('a right %s needs no more than before: %j', async (type, given) => {
  expect((await addSample(lab, type, given)).values).toMatchObject(given);
});

test('a lot opened last year, with no day of receipt given, is not taken as received today', async () => {
  expect((await addSample(lab, 'reagent.lot', {openedOn: LAST_YEAR})).values).not.toHaveProperty('receivedAt');
  expect((await addSample(lab, 'reagent.lot', {openedOn: TODAY})).values.receivedAt).toBe(TODAY);
});

test('a check cannot be planned for before its action, but a late action can overtake it', async () => {
  const planned = {occurredAt: at(LAST_YEAR), checkDue: '2026-12-01'};
  const {id} = await addSample(lab, 'nonconformity', planned);

  expect(await problemsOf(addSample(lab, 'nonconformity', {...planned, actionDoneOn: TODAY}))).toEqual({
    checkDue: 'problems.beforeField',
  });
  expect((await lab.records.update(id, {actionDoneOn: TODAY})).values.status).toBe('awaiting_check');
});

test('moving a record past a date that follows it is refused too', async () => {
  const {id} = await addSample(lab, 'incident.safety_incident', {occurredAt: at(LAST_YEAR), closedOn: LAST_YEAR});

  expect(await problemsOf(lab.records.update(id, {occurredAt: at(TODAY)}))).toEqual({closedOn: 'problems.beforeField'});
});

test('dates that were saved out of order stay, through an edit of something else', async () => {
  const {id} = await addSample(lab, 'incident.safety_incident');
  await lab.write((scope) => scope.amend(id, {closedOn: LAST_YEAR}));

  expect((await lab.records.update(id, {note: 'Seen'})).values).toMatchObject({closedOn: LAST_YEAR, note: 'Seen'});
});
