import {CHEMISTRY_ANALYSER, FRIDGES, HAEMATOLOGY_ANALYSER, METERS} from './Equipment';
import {BLOOD_BANK, CHEMISTRY, HAEMATOLOGY, MICROBIOLOGY, POCT} from './Staff';

const BLOOD_COUNT = 'Full blood count';
export const BEDSIDE_GLUCOSE = 'Bedside glucose';

// Name, method, unit, CV in percent, and the mean of each level of control.
const CHEMISTRY_ASSAYS = [
  ['Sodium', 'Indirect ISE', 'mmol/L', 1, 122, 140, 158],
  ['Potassium', 'Indirect ISE', 'mmol/L', 1.5, 2.8, 3.9, 6.2],
  ['Chloride', 'Indirect ISE', 'mmol/L', 1.2, 84, 101, 118],
  ['Bicarbonate', 'Enzymatic', 'mmol/L', 4, 16, 30],
  ['Urea', 'Urease', 'mmol/L', 2.5, 5.2, 17],
  ['Creatinine', 'Enzymatic', 'µmol/L', 2, 62, 168, 540],
  ['Glucose', 'Hexokinase', 'mg/dL', 2, 58, 100, 290],
  ['Calcium', 'Arsenazo III', 'mmol/L', 1.5, 1.6, 2.4, 3.2],
  ['Phosphate', 'Molybdate', 'mmol/L', 2, 1.1, 2.4],
  ['Magnesium', 'Xylidyl blue', 'mmol/L', 2.5, 0.8, 1.7],
  ['Total protein', 'Biuret', 'g/L', 1.5, 44, 70],
  ['Albumin', 'Bromocresol purple', 'g/L', 2, 27, 42],
  ['Total bilirubin', 'Diazo', 'µmol/L', 3, 16, 78, 290],
  ['Direct bilirubin', 'Diazo', 'µmol/L', 4, 7, 32],
  ['ALT', 'IFCC, with P5P', 'U/L', 3, 32, 118],
  ['AST', 'IFCC, with P5P', 'U/L', 3, 40, 195],
  ['ALP', 'IFCC', 'U/L', 3, 95, 380],
  ['GGT', 'IFCC', 'U/L', 2.5, 48, 160],
  ['LDH', 'IFCC', 'U/L', 2.5, 170, 390],
  ['Creatine kinase', 'IFCC', 'U/L', 2.5, 140, 460],
  ['Amylase', 'IFCC', 'U/L', 2, 75, 410],
  ['Lipase', 'Colorimetric', 'U/L', 4, 42, 105],
  ['Urate', 'Uricase', 'µmol/L', 2, 280, 560],
  ['Cholesterol', 'Enzymatic', 'mmol/L', 2, 2.8, 6.5],
  ['HDL cholesterol', 'Direct enzymatic', 'mmol/L', 3, 0.8, 1.8],
  ['Triglycerides', 'Enzymatic', 'mmol/L', 2.5, 1, 2.3],
  ['Iron', 'Ferrozine', 'µmol/L', 2.5, 12, 42],
  ['Lactate', 'Lactate oxidase', 'mmol/L', 2.5, 1.2, 3.6, 6.4],
  ['CRP', 'Immunoturbidimetry', 'mg/L', 3.5, 6, 28, 85],
  ['HbA1c', 'Immunoturbidimetry', 'mmol/mol', 2, 34, 53, 86],
  ['Troponin I', 'Chemiluminescence', 'ng/L', 5, 28, 450, 6200],
  ['NT-proBNP', 'Chemiluminescence', 'ng/L', 4, 140, 480, 4300],
  ['TSH', 'Chemiluminescence', 'mIU/L', 4, 0.4, 5.2, 28],
  ['Free T4', 'Chemiluminescence', 'pmol/L', 4, 10, 24, 48],
  ['Ferritin', 'Chemiluminescence', 'µg/L', 5, 24, 160, 410],
  ['Vitamin B12', 'Chemiluminescence', 'ng/L', 6, 210, 470, 760],
  ['Folate', 'Chemiluminescence', 'µg/L', 7, 3, 8, 13],
  ['Cortisol', 'Chemiluminescence', 'nmol/L', 5, 105, 490, 860],
  ['PSA', 'Chemiluminescence', 'µg/L', 4, 0.6, 3.8, 22],
  ['Serum hCG', 'Chemiluminescence', 'IU/L', 5, 6, 24, 390],
];

// Parameter, unit, CV in percent, and the means of the low, normal and high controls.
const BLOOD_COUNT_PARAMETERS = [
  ['WBC', '×10⁹/L', 2.5, 3.1, 7.2, 17.5],
  ['RBC', '×10¹²/L', 1.2, 2.35, 4.4, 5.3],
  ['Haemoglobin', 'g/L', 1, 61, 126, 165],
  ['Haematocrit', '%', 1.5, 18, 37, 48],
  ['MCV', 'fL', 1, 76, 84, 91],
  ['MCH', 'pg', 1.4, 26, 28.6, 31.1],
  ['MCHC', 'g/L', 1.6, 335, 340, 344],
  ['RDW', '%', 1.5, 16.4, 14.8, 14.1],
  ['Platelets', '×10⁹/L', 4, 58, 225, 520],
  ['Neutrophils', '×10⁹/L', 4, 1.3, 3.4, 9.1],
  ['Lymphocytes', '×10⁹/L', 5, 1.1, 2.2, 4.4],
  ['Monocytes', '×10⁹/L', 9, 0.35, 0.8, 1.9],
];

// Section, name, method, specimen, and the asset number of its device.
const OTHER_TESTS = [
  [HAEMATOLOGY, BLOOD_COUNT, 'Flow cytometry and impedance', 'Whole blood', HAEMATOLOGY_ANALYSER],
  [HAEMATOLOGY, 'Prothrombin time', 'Optical clot detection', 'Plasma', 'HA-002'],
  [HAEMATOLOGY, 'APTT', 'Optical clot detection', 'Plasma', 'HA-002'],
  [HAEMATOLOGY, 'ESR', 'Modified Westergren', 'Whole blood', 'HA-003'],
  [HAEMATOLOGY, 'Blood film', 'Microscopy', 'Whole blood', 'HA-005'],
  [MICROBIOLOGY, 'Urine strip', 'Reflectance', 'Urine', 'MB-007'],
  [MICROBIOLOGY, 'Urine hCG', 'Lateral flow', 'Urine'],
  [MICROBIOLOGY, 'Gram stain', 'Microscopy', 'Swab', 'MB-006'],
  [MICROBIOLOGY, 'Urine culture', 'Chromogenic agar', 'Urine', 'MB-002'],
  [MICROBIOLOGY, 'Blood culture', 'Continuous monitoring', 'Whole blood', 'MB-001'],
  [BLOOD_BANK, 'ABO and D group', 'Column agglutination', 'Whole blood', 'BB-001'],
  [BLOOD_BANK, 'Antibody screen', 'Indirect antiglobulin', 'Plasma', 'BB-001'],
  [BLOOD_BANK, 'Crossmatch', 'Indirect antiglobulin', 'Plasma', 'BB-002'],
  [POCT, BEDSIDE_GLUCOSE, 'Glucose dehydrogenase', 'Capillary blood'],
];

export const TESTS = [
  ...CHEMISTRY_ASSAYS.map(([name, method, unit]) => ({
    section: CHEMISTRY,
    name,
    method,
    unit,
    specimenType: 'Plasma',
    assetNo: CHEMISTRY_ANALYSER,
  })),
  ...OTHER_TESTS.map(([section, name, method, specimenType, assetNo]) => ({
    section,
    name,
    method,
    specimenType,
    assetNo,
  })),
];

const levelsOf = (assay, lots, [cv, ...means]) =>
  means.map((targetMean, index) => {
    const [level, lot] = Object.entries(lots)[index];
    return {...assay, level, lot, targetMean, targetSd: Number(((targetMean * cv) / 100).toPrecision(2))};
  });

export const SERIES = [
  ...CHEMISTRY_ASSAYS.flatMap(([analyte, , unit, ...figures]) =>
    levelsOf(
      {analyte, unit, test: analyte, assetNo: CHEMISTRY_ANALYSER},
      {'Level 1': '45871', 'Level 2': '45872', 'Level 3': '45873'},
      figures,
    ),
  ),
  ...BLOOD_COUNT_PARAMETERS.flatMap(([analyte, unit, ...figures]) =>
    levelsOf(
      {analyte, unit, test: BLOOD_COUNT, assetNo: HAEMATOLOGY_ANALYSER},
      {Low: 'H6301', Normal: 'H6302', High: 'H6303'},
      figures,
    ),
  ),
  ...METERS.flatMap(({assetNo}) =>
    levelsOf(
      {analyte: BEDSIDE_GLUCOSE, unit: 'mg/dL', test: BEDSIDE_GLUCOSE, assetNo},
      {Low: 'GM-5520', High: 'GM-5521'},
      [5, 55, 300],
    ),
  ),
];

/** QC panels, each made `from` a starting point and run `every` so many days. */
export const PANELS = [
  {analyte: 'Urine strip', test: 'Urine strip', assetNo: 'MB-007', from: 'Urine strip', lot: 'UC-229', every: 1},
  {analyte: 'Urine hCG', test: 'Urine hCG', from: 'Rapid test', lot: 'HC-083', every: 7},
  {analyte: 'Gram stain', test: 'Gram stain', from: 'Gram stain', lot: 'GS-117', every: 7},
  {analyte: 'MacConkey agar', test: 'Urine culture', from: 'Culture medium', lot: 'CM-410', every: 7},
  {
    analyte: 'Grouping reagents',
    test: 'ABO and D group',
    assetNo: 'BB-001',
    from: 'Blood-grouping reagents',
    lot: 'RC-774',
    every: 1,
  },
];

export const LOTS = TESTS.map(({name, section}, index) => ({
  name: name === BEDSIDE_GLUCOSE ? 'Glucose test strips' : `${name} reagent`,
  lot: `${name[0]}${40213 + index * 731}`,
  test: name,
  storage: FRIDGES.find((fridge) => fridge.section === section).location,
}));
