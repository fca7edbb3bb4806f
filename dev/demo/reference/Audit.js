import {performAudit} from '../Checklists';
import {QUALITY_MANAGER} from './catalogue/Staff';

const AUDITED_DAYS_AGO = 3;

async function auditEquipment(story) {
  const {lab, staff, plans, devices} = story;
  const sections = (await lab.sections.read()).all.slice(0, 2).map(({id}) => id);
  const plan = {
    scope: 'Equipment',
    clauseRefs: ['6.4'],
    sections,
    auditor: staff[QUALITY_MANAGER].id,
    independent: true,
  };
  await performAudit(
    story,
    {...plan, conclusion: 'Equipment is well kept. One acceptance record is missing.'},
    {
      '6.4.3': {
        verdict: 'nonconforming',
        seen: 'No acceptance record for the grouping analyser.',
        sampled: [devices['BB-001'].id],
      },
      '6.4.4': {verdict: 'observation', seen: 'Two manuals are kept in the office, away from the bench.'},
      '6.4.5': {seen: 'Three plans followed through last month.', sampled: plans.slice(0, 3).map(({id}) => id)},
    },
  );
}

export const auditChapter = {eachDay: (story) => story.daysAgo === AUDITED_DAYS_AGO && auditEquipment(story)};
