/** The keys of what an inspector might question in an assessment or an authorization. None of it blocks saving. */
export function cautionsOf({values: {person, assessor, grantedBy}, links: {basis}}) {
  return [
    person && person === assessor && 'people.cautions.selfAssessed',
    person && person === grantedBy && 'people.cautions.selfAuthorized',
    basis && basis.values.outcome !== 'competent' && 'people.cautions.weakBasis',
  ].filter(Boolean);
}
