import {readHistory} from '../../js/checklists/History';
import {expectedChoicesOf} from '../../js/checklists/Items';
import {gridCellText} from '../../js/monthEnd/TaskGrid';
import {addSample} from '../support/Samples';
import {at, moveClock, openTestLab, problemsOf, SLIP} from '../support/TestLab';
import {answering, CO2_ITEMS, co2Answers, GRADES} from './ChecklistLab';

let lab, log;

beforeEach(async () => {
  lab = await openTestLab({today: '2026-03-02'});
  log = await lab.records.add('checklist', {
    name: 'Incubator CO₂',
    frequency: 'daily',
    closedDays: ['sun'],
    clauseRefs: ['6.4.5'],
    items: CO2_ITEMS,
  });
});

const check = (value, more) =>
  lab.records.add('safety.routine_check', {checklist: log.id, answers: co2Answers(value), ...more});
const missed = async () =>
  (await lab.gaps.find({from: '2026-03-01', to: '2026-03-31'})).filter((finding) => finding.check === 'missedChecks');

const linesOf = ({rows}) => rows.map(({name, cells}) => `${name}: ${cells.slice(0, 8).map(gridCellText)}`);

describe('items', () => {
  test('an expectation is a choice, several or a range, however it is typed', () => {
    const of = (choices, expected) => expectedChoicesOf({answerType: 'choice', choices, expected});

    for (const range of ['2+ to 4+', '2+-4+', '4+ – 2+', '2+, 3+ TO 4+']) {
      expect(of(GRADES, range)).toEqual(['2+', '3+', '4+']);
    }
    expect(of('-, +/-, +, ++', '- to +/-')).toEqual(['-', '+/-']);
    expect(of('0, 1, 5, 1-5', '1-5')).toEqual(['1-5']);
    expect(of('1,005; 1,010; 1,015', '1,010 to 1,015')).toEqual(['1,010', '1,015']);
  });

  test('one that could not be judged as it reads is refused at its cell', async () => {
    const items = [
      {choices: GRADES, expected: '5+'},
      {choices: GRADES},
      {choices: 'Clear', expected: 'Clear'},
      {choices: '1,005, 1,010', expected: '1'},
      {min: '8', max: '2'},
      {answerType: 'tick', max: '2'},
    ].map((item, index) => ({...item, item: `Item ${index}`}));

    const {problems} = await lab.records.preview('checklist', {name: 'Water', frequency: 'daily', items});

    expect(Object.values(problems.items.cells).flatMap(Object.keys)).toEqual([
      'expected',
      'expected',
      'choices',
      'choices',
      'min',
      'max',
    ]);
  });
});

describe('an entry', () => {
  test('starts with no answer and no outcome', async () => {
    const {record, problems} = await lab.records.preview('safety.routine_check', {checklist: log.id});

    expect(record.values.answers.map(({answer}) => answer)).toEqual([undefined, undefined, undefined]);
    expect(record.values.outcome).toBeUndefined();
    expect(problems.answers).toMatchObject({key: 'checklists.problems.unanswered', params: {item: 'CO₂', count: 1}});
  });

  test('is judged item by item, with its limits included, and needs an action for a miss', async () => {
    expect((await check('5,50')).values).toMatchObject({outcome: 'as_expected', answers: [{answer: '5.5'}, {}, {}]});
    expect(await problemsOf(check('5.51'))).toEqual({action: 'problems.required'});
    expect(await problemsOf(check('five'))).toEqual({answers: 'checklists.problems.unreadable'});

    const {values} = await check(0, {action: 'Cylinder changed'});
    expect(values).toMatchObject({outcome: 'not_as_expected', unexpected: 'CO₂'});
    expect(values.answers.map(({verdict}) => verdict)).toEqual(['fail', 'pass', undefined]);
  });

  test('cannot bring limits or a verdict of its own', async () => {
    const answers = co2Answers('9').map((row) => ({...row, max: '10', verdict: 'pass'}));

    expect(await problemsOf(check('9', {answers}))).toEqual({action: 'problems.required'});
  });

  test.each([
    ['from today', {}],
    ['from an earlier day', {appliesFrom: '2026-03-02'}],
    ['as a correction', SLIP],
  ])('is not altered by changing its checklist %s, even once it is edited', async (_, how) => {
    const entry = await check('5.4');
    await moveClock(lab, '2026-03-04');

    await lab.records.update(
      log.id,
      {items: [{item: 'CO₂', max: '5.2'}, {item: 'Door seal'}], clauseRefs: ['6.3.2']},
      how,
    );

    expect((await lab.records.get(entry.id)).values).toEqual(entry.values);
    expect((await lab.records.update(entry.id, {note: 'Seen'})).values).toEqual({...entry.values, note: 'Seen'});
    expect((await lab.records.update(entry.id, {answers: co2Answers('5.3')}, SLIP)).values.outcome).toBe('as_expected');
    expect(await problemsOf(check('5.4'))).toEqual({
      action: 'problems.required',
      answers: 'checklists.problems.unanswered',
    });
  });

  test('that is entered late has the items of its own day', async () => {
    await moveClock(lab, '2026-03-04');
    await lab.records.update(log.id, {items: [{item: 'CO₂', max: '5.2'}]});

    expect((await check('5.4', {occurredAt: at('2026-03-03')})).values.outcome).toBe('as_expected');
  });

  test('is evidence for the clauses that the lab chose', async () => {
    await check('5');

    expect(await lab.evidence.sources(['6.4.5'])).toMatchObject([{category: 'safety', count: 1}]);
  });
});

describe('a routine check', () => {
  test('falls due on each open day, and a missed one is a gap until it is explained', async () => {
    for (const day of ['02', '03', '05', '06', '07', '09']) {
      await moveClock(lab, `2026-03-${day}`);
      expect(await lab.schedules.today()).toMatchObject([{sourceId: log.id, status: 'due'}]);
      await check('5');
      expect(await lab.schedules.today()).toMatchObject([{status: 'done'}]);
    }

    const gaps = await missed();
    expect(gaps).toMatchObject([
      {clause: '6.4', title: 'Routine check missed on 1 day', detail: 'Incubator CO₂ · 4 Mar 2026'},
    ]);
    await lab.records.add('nonconformity', gaps[0].nonconformity.prefill);
    expect(await missed()).toEqual([]);
  });

  test('is not missed while it is paused, or once it has ended', async () => {
    await check('5');
    await addSample(lab, 'cycle.pause', {
      recordType: 'safety.routine_check',
      source: log.id,
      from: '2026-03-03',
      resumesOn: '2026-03-05',
    });
    await moveClock(lab, '2026-03-05');
    await lab.records.update(log.id, {endedOn: '2026-03-05'});
    await moveClock(lab, '2026-03-10');

    expect([...(await missed()), ...(await lab.schedules.overdue())]).toEqual([]);
    expect(await problemsOf(check('5'))).toEqual({checklist: 'checklists.problems.ended'});
  });

  test('has a month-end sheet, whose signature explains its gaps until an entry changes', async () => {
    await check('4', {action: 'Cylinder changed'});
    await check('5');
    await moveClock(lab, '2026-04-01');
    const [{review}] = await missed();
    const sheet = await lab.monthEnd.sheet(review);

    expect((await lab.records.get(log.id)).values.overdue).toBe(true);
    expect(await lab.schedules.open({sourceType: 'month_end'})).toMatchObject([{part: '2026-03-01'}]);
    expect(sheet.contents.figures).toEqual({done: 2, unexpected: 1, missed: 25});
    expect(linesOf(sheet.contents.grid).slice(0, 2)).toEqual(['Signed: ,MO!,×,×,×,×,×,–', 'CO₂ (%): ,4!,,,,,,']);

    await lab.monthEnd.sign([sheet], {comment: 'Logged on paper'});
    expect(await missed()).toEqual([]);
    await check('5', {occurredAt: at('2026-03-10')});
    expect((await lab.monthEnd.sheet(review)).isSigned).toBe(false);
  });

  test('belongs to its checklist’s section', async () => {
    const section = await lab.records.add('section', {name: 'Microbiology'});
    await lab.records.update(log.id, {section: section.id});

    expect((await lab.sections.read()).of(await check('5'))).toBe(section.id);
  });
});

describe('a maintenance step with a value', () => {
  let plan;
  const work = (vacuum, more) =>
    lab.records.add('maintenance.performed', {
      device: plan.values.device,
      plan: plan.id,
      stepsDone: '1. Rinse',
      answers: answering({Vacuum: vacuum}),
      outcome: 'done',
      ...more,
    });

  beforeEach(async () => {
    plan = await addSample(lab, 'maintenance.plan', {
      steps: 'Rinse',
      items: [{item: 'Vacuum', unit: 'kPa', min: '60'}],
    });
  });

  test('must be answered, and within its limits, for the work to be done', async () => {
    expect(await problemsOf(work(''))).toEqual({outcome: 'equipment.problems.stepsLeft'});
    expect(await problemsOf(work('', {stepsDone: null}))).toEqual({outcome: 'equipment.problems.stepsLeft'});
    expect((await work('', {stepsDone: null, occurredAt: at('2026-02-02')})).values.outcome).toBe('done');
    expect(await problemsOf(work('55'))).toEqual({outcome: 'checklists.problems.unexpectedStep'});
    expect(await problemsOf(work('55', {outcome: 'problem_found'}))).toEqual({action: 'problems.required'});
  });

  test('is in the plan’s grid beside its ticks, and has a trend', async () => {
    await work('62');

    const {grid, trends} = await lab.inspector.read((scope) => readHistory(scope, plan.id, '2026-03-01'));
    expect(linesOf(grid)).toEqual(['Signed: ,MO', '1. Rinse: ,Yes', 'Vacuum (kPa): ,62']);
    expect(trends).toMatchObject([{name: 'Vacuum (kPa)', rows: [{answer: '62', min: '60'}]}]);
  });

  test('keeps its limits when the plan changes', async () => {
    const {id} = await work('62');
    await lab.records.update(plan.id, {items: [{item: 'Vacuum', min: '70'}]}, SLIP);

    expect((await lab.records.update(id, {note: 'Seen'})).values.answers).toMatchObject([{min: '60', verdict: 'pass'}]);
  });
});
