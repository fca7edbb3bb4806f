function roleFor(jobTitle) {
  if (/quality (manager|lead)/i.test(jobTitle)) {
    return 'quality_manager';
  }
  return !jobTitle || /technolog|technician|scientist/i.test(jobTitle) ? 'technologist' : 'other';
}

/** A staff list brings its people: each name that is new becomes an operator. */
export const peopleImporters = [
  {for: 'personnel.profile', columns: {person: {creates: ({jobTitle}) => ({role: roleFor(jobTitle)})}}},
];
