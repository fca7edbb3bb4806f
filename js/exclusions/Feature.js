import {clauseNumber} from '../records/evidence/Clauses';
import {EXCLUSION} from '../records/evidence/Exclusions';

async function check({records}, {id, values: {clause, endedOn}}) {
  const marks = clause && !endedOn ? await records.find({of: EXCLUSION, inUse: true, where: {clause}}) : [];
  const isMarked = marks.some((mark) => mark.id !== id);
  return isMarked ? {clause: {key: 'inspection.exclusion.alreadyMarked', params: {clause: clauseNumber(clause)}}} : {};
}

export const exclusionsFeature = {rules: [{for: EXCLUSION, check}]};
