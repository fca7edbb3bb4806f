// What goes wrong in the reference lab. All else is done on time, and passes.

/** Days from today until a person's authorizations, a lot or an SOP's review period ends. */
export const ENDS_IN_DAYS = {
  'George Antoniou': -6,
  'Omar Haddad': 17,
  'ESR reagent': -2,
  'Lipase reagent': 9,
  'SOP-012': -11,
};

export const CALIBRATED_DAYS_AGO = {'CH-006': 189, 'GM-119': 368};

/** By days ago, location and slot. `null` is a reading that nobody took. */
export const READINGS = {
  '3 Reagent fridge 2 afternoon': {value: 8.9, correctiveNote: 'Door found ajar, closed', contentsAffected: 'no'},
  '22 Media fridge morning': {value: 9.4, correctiveNote: 'Engineer called', contentsAffected: 'moved'},
  '15 Specimen fridge morning': {value: 8.7, correctiveNote: 'Thermostat adjusted', contentsAffected: 'no'},
  '12 Isolate freezer afternoon': null,
  '12 Antibiotic disc fridge afternoon': null,
};

const corrected = (z, cause, action) => ({z, cause, action, problemCorrected: true, patientImpact: 'none_run'});

/** By days ago, asset number, analyte and level. A repeat follows each one that was corrected. */
export const REJECTIONS = {
  '4 CH-001 Glucose Level 2': corrected(3.5, 'control', 'Vial had stood open. Repeated with fresh control.'),
  '18 CH-001 Potassium Level 1': corrected(-3.4, 'instrument', 'Potassium electrode replaced and recalibrated'),
  '9 HA-001 Platelets Low': corrected(3.6, 'control', 'Control mixed again and repeated'),
  '1 GM-113 Bedside glucose High': {z: -3.8, cause: 'unknown', action: 'Meter set aside. POCT team told.'},
};

/** Meters whose controls have not been run for so many days. */
export const NEGLECTED_METERS = {'GM-120': 3};

/** By days ago, analyte and control. A repeat follows each. */
export const FAILED_PANELS = {
  '6 Urine strip Level 2': {
    misses: {Blood: 'Trace', Nitrite: 'Neg'},
    action: 'Strips had taken up damp. New bottle opened.',
  },
};
