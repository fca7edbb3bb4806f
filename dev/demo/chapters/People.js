import {addDays, addMonths} from '../../../js/utilities/Dates';
import {enter} from '../Enter';

const JOBS = {
  maya: 'Quality manager',
  jun: 'Senior technologist',
  rita: 'Technologist',
  omar: 'Technologist',
  elin: 'Technologist',
  priya: 'POCT coordinator',
};
const POSTS = {quality_manager: 'maya', deputy: 'jun', safety_officer: 'rita', lis_manager: 'omar', poct_lead: 'priya'};
const TECHNOLOGISTS = ['jun', 'rita', 'omar', 'elin', 'priya'];
const INSTRUMENTS = ['analyserA', 'analyserB', 'bloodGas', 'meter'];
const WORK = TECHNOLOGISTS.flatMap((who) => INSTRUMENTS.map((instrument) => `${who} ${instrument}`));

// Days from today on which these end. The rest are renewed in good time.
const NOT_RENEWED = {'elin meter': -6, 'omar analyserB': 17};

// By days ago.
const SESSIONS = {
  330: ['safety', {topic: 'Biosafety and spill response', trainer: 'Infection control team', hours: 2}],
  250: ['quality_system', {topic: 'Reporting nonconformities', trainer: 'Maya Okafor', hours: 1}],
  180: ['continuing_education', {topic: 'High-sensitivity troponin', trainer: 'Dr Kowalski', hours: 3, credits: 3}],
  75: ['safety', {topic: 'Fire and evacuation drill', trainer: 'Estates', hours: 1}],
};

function* personnelFile({staff, day, chance}, who) {
  const person = staff[who].id;
  const inAboutTwoYears = () => addDays(day, chance.between(450, 1000));
  const profile = {
    jobTitle: JOBS[who],
    qualification: 'BSc Medical Laboratory Science',
    licenceNo: `MLS-${chance.between(20000, 89999)}`,
    licenceExpiry: inAboutTwoYears(),
    startedOn: addDays(day, -chance.between(200, 3000)),
  };
  yield ['personnel.profile', {person, ...profile}];
  yield ['personnel.declaration', {person, subject: 'confidentiality'}];
  yield ['personnel.health', {person, checkType: 'immunity', fitness: 'fit', nextDue: inAboutTwoYears()}];
  yield ['training.induction', {person, topic: 'Laboratory induction', hours: 6, outcome: 'attended'}];
}

async function assessAndAuthorize(scope, {staff, devices}, work, validUntil) {
  const [who, instrument] = work.split(' ');
  const about = {person: staff[who].id, device: devices[instrument].id, operatorId: staff.maya.id};
  const basis = await scope.add('competency.assessment', {
    ...about,
    assessor: (who === 'jun' ? staff.maya : staff.jun).id,
    occasion: 'annual',
    outcome: 'competent',
    observedTesting: true,
    reviewedRecords: true,
    blindSample: true,
    nextDue: validUntil,
  });
  await scope.add('competency.authorization', {
    ...about,
    activity: 'perform_test',
    grantedBy: staff.maya.id,
    basis: basis.id,
    validUntil,
  });
}

function* openingEntries(story) {
  const {staff, devices} = story;
  for (const who of Object.keys(JOBS)) {
    yield* personnelFile(story, who);
  }
  for (const [post, who] of Object.entries(POSTS)) {
    yield ['personnel.appointment', {person: staff[who].id, post, appointedBy: 'Dr Adeyemi, laboratory director'}];
  }
  for (const person of TECHNOLOGISTS.map((who) => staff[who].id)) {
    for (const {id, values} of INSTRUMENTS.map((instrument) => devices[instrument])) {
      yield [
        'training.technical',
        {person, device: id, topic: `${values.name}: operation and care`, hours: 4, outcome: 'passed'},
      ];
    }
    yield [
      'competency.authorization',
      {person, activity: 'release_results', scope: 'Routine chemistry', grantedBy: staff.maya.id},
    ];
  }
}

export const peopleChapter = {
  async begin(story) {
    await enter(story, [...openingEntries(story)]);
    await story.lab.write(async (scope) => {
      for (const work of WORK) {
        await assessAndAuthorize(scope, story, work, addDays(story.day, story.daysAgo + (NOT_RENEWED[work] ?? -1)));
      }
    });
  },

  async eachDay(story) {
    const {lab, staff, day, daysAgo} = story;
    if (SESSIONS[daysAgo]) {
      const [kind, session] = SESSIONS[daysAgo];
      await lab.records.addMany(
        `training.${kind}`,
        Object.values(staff).map(({id}) => ({...session, person: id, outcome: 'attended'})),
      );
    }
    const renewed = WORK[daysAgo - 25];
    if (renewed && !NOT_RENEWED[renewed]) {
      await lab.write((scope) => assessAndAuthorize(scope, story, renewed, addMonths(day, 12)));
    }
  },
};
