import {BLOOD_BANK, CHEMISTRY, HAEMATOLOGY, MICROBIOLOGY, POCT, WARDS} from './Staff';

export const CHEMISTRY_ANALYSER = 'CH-001';
export const HAEMATOLOGY_ANALYSER = 'HA-001';

// Asset number, name, model, location, and days between calibrations.
const BENCHES = {
  [CHEMISTRY]: [
    [CHEMISTRY_ANALYSER, 'Chemistry analyser', 'CX-800', 'Core lab', 90],
    ['CH-002', 'Osmometer', 'FP-20', 'Core lab', 180],
    ['CH-003', 'Centrifuge 1', 'Spin 24R', 'Specimen reception', 365],
    ['CH-004', 'Centrifuge 2', 'Spin 24R', 'Specimen reception', 365],
    ['CH-005', 'Analytical balance', 'AB-220', 'Preparation room', 365],
    ['CH-006', 'Pipette P200', '20–200 µL', 'Preparation room', 180],
    ['CH-007', 'Pipette P1000', '100–1000 µL', 'Preparation room', 180],
    ['CH-008', 'Water purifier', 'RO-60', 'Plant room'],
  ],
  [HAEMATOLOGY]: [
    [HAEMATOLOGY_ANALYSER, 'Haematology analyser', 'HX-550', 'Core lab', 180],
    ['HA-002', 'Coagulation analyser', 'CG-300', 'Core lab', 180],
    ['HA-003', 'ESR analyser', 'SR-30', 'Core lab', 365],
    ['HA-004', 'Slide stainer', 'ST-12', 'Morphology room'],
    ['HA-005', 'Morphology microscope', 'M-43', 'Morphology room'],
    ['HA-006', 'Roller mixer', 'RM-6', 'Core lab'],
  ],
  [MICROBIOLOGY]: [
    ['MB-001', 'Blood culture system', 'BC-120', 'Culture room', 365],
    ['MB-002', 'Aerobic incubator', 'IN-160', 'Culture room', 365],
    ['MB-003', 'CO₂ incubator', 'IC-170', 'Culture room', 365],
    ['MB-004', 'Class II safety cabinet', 'SC-1200', 'Containment room', 365],
    ['MB-005', 'Autoclave', 'AV-75', 'Wash-up room', 365],
    ['MB-006', 'Gram microscope', 'M-23', 'Culture room'],
    ['MB-007', 'Urine strip reader', 'UR-500', 'Urine bench', 180],
    ['MB-008', 'Densitometer', 'DN-1', 'Culture room', 180],
  ],
  [BLOOD_BANK]: [
    ['BB-001', 'Blood grouping analyser', 'GR-200', 'Blood bank', 365],
    ['BB-002', 'Gel card centrifuge', 'GC-24', 'Blood bank', 365],
    ['BB-003', 'Gel card incubator', 'GI-37', 'Blood bank', 365],
    ['BB-004', 'Plasma thawer', 'PT-4', 'Blood bank', 365],
    ['BB-005', 'Platelet agitator', 'PA-48', 'Blood bank', 365],
    ['BB-006', 'Cell washer', 'CW-12', 'Blood bank', 365],
  ],
  [POCT]: [
    ['PC-001', 'Reference thermometer', 'RT-100', 'POCT office', 365],
    ['PC-002', 'Pipette P100', '10–100 µL', 'POCT office', 180],
  ],
};

export const BENCH_DEVICES = Object.entries(BENCHES).flatMap(([section, rows]) =>
  rows.map(([assetNo, name, model, location, calibIntervalDays]) => ({
    assetNo,
    name,
    model,
    location,
    calibIntervalDays,
    section,
  })),
);

export const METERS = [...WARDS, ...WARDS.slice(0, 10)].map((location, index) => ({
  assetNo: `GM-${101 + index}`,
  name: 'Glucose meter',
  model: 'GM-2',
  location,
  calibIntervalDays: 365,
  isPoct: true,
  section: POCT,
}));

export const DEVICES = [...BENCH_DEVICES, ...METERS];

const cold = (section, min, max, locations) =>
  locations.map((location) => ({
    location,
    parameter: 'temperature',
    min,
    max,
    slots: ['morning', 'afternoon'],
    section,
  }));

export const FRIDGES = [
  ...cold(CHEMISTRY, 2, 8, ['Reagent fridge 1', 'Reagent fridge 2', 'Specimen fridge']),
  ...cold(CHEMISTRY, -25, -15, ['Control freezer']),
  ...cold(HAEMATOLOGY, 2, 8, ['Haematology fridge']),
  ...cold(HAEMATOLOGY, -45, -30, ['Coagulation freezer']),
  ...cold(MICROBIOLOGY, 2, 8, ['Media fridge', 'Antibiotic disc fridge']),
  ...cold(MICROBIOLOGY, -86, -70, ['Isolate freezer']),
  ...cold(BLOOD_BANK, 2, 8, ['Antisera fridge']),
  ...cold(BLOOD_BANK, 2, 6, ['Blood stock fridge', 'Blood issue fridge']),
  ...cold(BLOOD_BANK, -40, -25, ['Plasma freezer']),
  ...cold(POCT, 2, 8, ['POCT fridge']),
];

export const PLANS = [
  ['CH-001', 'Daily start-up', 'daily', 'Check water and wash solution', 'Clean the sample probe', 'Empty the waste'],
  ['CH-001', 'Weekly clean', 'weekly', 'Wash the cuvettes', 'Run the cell blank', 'Clean the ISE flow path'],
  ['CH-001', 'Monthly care', 'monthly', 'Clean the water bath', 'Clean the air filters'],
  ['CH-001', 'Engineer’s service', 'half_yearly', 'Replace the lamp', 'Replace the syringe seals'],
  ['CH-002', 'Probe clean', 'weekly', 'Clean the probe and chamber'],
  ['CH-003', 'Rotor care', 'monthly', 'Disinfect the bowl and buckets', 'Inspect the rotor'],
  ['CH-004', 'Rotor care', 'monthly', 'Disinfect the bowl and buckets', 'Inspect the rotor'],
  ['CH-008', 'Filter change', 'quarterly', 'Replace the pre-filter', 'Sanitise the loop'],
  ['HA-001', 'Daily start-up', 'daily', 'Check the background count', 'Check reagent levels'],
  ['HA-001', 'Weekly clean', 'weekly', 'Run the cleaning cycle', 'Clean the piercer tray'],
  ['HA-001', 'Engineer’s service', 'yearly', 'Replace the tubing', 'Align the flow cell'],
  ['HA-002', 'Daily start-up', 'daily', 'Rinse the probes', 'Empty the cuvette waste'],
  ['HA-004', 'Stain change', 'weekly', 'Replace stain and buffer', 'Flush the lines'],
  ['HA-005', 'Optics clean', 'monthly', 'Clean the objectives', 'Set Köhler illumination'],
  ['MB-001', 'Daily check', 'daily', 'Check the cabinet temperature', 'Check for disabled cells'],
  ['MB-003', 'Water tray', 'weekly', 'Replace the water', 'Check the gas cylinder'],
  ['MB-004', 'Airflow check', 'weekly', 'Measure the inflow', 'Disinfect under the work tray'],
  ['MB-005', 'Spore test', 'weekly', 'Run a biological indicator', 'Inspect the door seal'],
  ['BB-001', 'Daily start-up', 'daily', 'Prime the system', 'Empty the card waste'],
  ['BB-001', 'Decontamination', 'monthly', 'Decontaminate the fluid path'],
  ['BB-004', 'Water change', 'weekly', 'Drain and disinfect the bath', 'Refill it'],
  ['BB-005', 'Alarm test', 'quarterly', 'Test the motion alarm', 'Test the temperature alarm'],
  ['BB-006', 'Saline volume', 'monthly', 'Check the fill volume', 'Flush with water'],
].map(([assetNo, title, frequency, ...steps]) => ({assetNo, title, frequency, steps: steps.join('\n')}));
