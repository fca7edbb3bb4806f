import {earliest} from '../utilities/Dates';
import {findGaps} from './Findings';
import {lateChangeRules} from './LateChanges';

async function nextAssessment({records, today}) {
  const planned = await records.find({of: 'audit.external', state: 'planned', withoutLinks: true});
  const day = earliest(...planned.map(({values}) => values.plannedFor >= today && values.plannedFor));
  return day && planned.find(({values}) => values.plannedFor === day);
}

export const gapsFeature = {
  rules: lateChangeRules,
  services: {
    gaps: (lab) => ({
      find: (period) => lab.read((scope) => findGaps(scope, period)),
      nextAssessment: () => lab.read(nextAssessment),
    }),
  },
};
