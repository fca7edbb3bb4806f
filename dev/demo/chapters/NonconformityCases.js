// Each is raised from the latest record that `from` finds that day. One with no `action` is still open.
export const CASES = [
  {
    raisedAgo: 320,
    from: {of: 'audit.external'},
    owner: 'jun',
    raising: {
      description: 'Measurement uncertainty had not been estimated for troponin I.',
      clauseRefs: ['7.3.4'],
      immediateAction: 'Estimated from six months of QC',
    },
    action: {
      rootCause: 'The checklist for new methods left it out',
      correctiveAction: 'Added to the checklist, and every test reviewed',
    },
  },
  {
    raisedAgo: 230,
    from: {of: 'audit.internal'},
    owner: 'rita',
    raising: {
      description: 'The time of receipt was missing from 3 of 20 request forms.',
      clauseRefs: ['7.2.6'],
      immediateAction: 'Times recovered from the LIS',
    },
    action: {rootCause: 'The night hatch has no time stamp', correctiveAction: 'Time stamp fitted at the night hatch'},
  },
  {
    raisedAgo: 157,
    from: {of: 'eqa.round', state: 'unsatisfactory'},
    owner: 'jun',
    raising: {grade: 'major', patientImpact: 'possible'},
    action: {
      rootCause: 'A new calibrator lot was run with the old lot’s values',
      correctiveAction: 'A second person now checks calibrator values',
    },
  },
  {
    raisedAgo: 142,
    from: {of: 'environment', state: 'out_of_range'},
    owner: 'omar',
    raising: {clauseRefs: ['6.3.3']},
    action: {
      rootCause: 'The fan failed, and was on no maintenance plan',
      correctiveAction: 'Both fridges added to the yearly service contract',
    },
  },
  {
    raisedAgo: 34,
    from: {of: 'audit.internal'},
    owner: 'elin',
    raising: {
      description: 'Two reagent packs in use had no opening date.',
      clauseRefs: ['6.6'],
      immediateAction: 'Both packs discarded',
    },
    action: {
      rootCause: 'Labels are kept away from the analyser',
      correctiveAction: 'Labels and pens now hang at each analyser',
    },
  },
  {
    raisedAgo: 34,
    from: {of: 'audit.internal'},
    owner: 'omar',
    raising: {
      description: 'Engineers’ service reports are not always filed.',
      clauseRefs: ['6.4.7'],
      grade: 'observation',
    },
  },
];
