import {addDays} from '../../js/utilities/Dates';

const STAFF = {jun: 'Jun Tan', rita: 'Rita Silva', omar: 'Omar Haddad', elin: 'Elin Berg', priya: 'Priya Nair'};

const PROVIDERS = {
  reagents: {name: 'Northgate Diagnostics', providerType: 'goods', supplies: 'Reagents, calibrators and controls'},
  metrology: {name: 'Trueline Metrology', providerType: 'calibration', supplies: 'Pipette and balance calibration'},
  referral: {name: 'Regional Reference Laboratory', providerType: 'referral_lab', supplies: 'Specialist tests'},
};

const DEVICES = {
  analyserA: {assetNo: 'EQ-0001', name: 'Chemistry analyser A', model: 'CX-800', location: 'Core lab'},
  analyserB: {assetNo: 'EQ-0002', name: 'Immunoassay analyser B', model: 'IA-400', location: 'Core lab'},
  centrifuge: {assetNo: 'EQ-0004', name: 'Centrifuge 1', model: 'Spin 24R', location: 'Specimen reception'},
  balance: {assetNo: 'EQ-0007', name: 'Analytical balance', model: 'AB-220', location: 'Preparation room'},
  pipette: {assetNo: 'EQ-0031', name: 'Pipette P200', model: '20–200 µL', location: 'Preparation room'},
  bloodGas: {assetNo: 'EQ-0040', name: 'Blood gas analyser', model: 'BG-90', location: 'Intensive care', isPoct: true},
  meter: {assetNo: 'EQ-0041', name: 'Glucose meter', model: 'GM-2', location: 'Ward 5', isPoct: true},
};

const testsOn = ({analyserA, analyserB, bloodGas, meter}) => ({
  glucose: {name: 'Glucose', unit: 'mg/dL', method: 'Hexokinase', device: analyserA.id},
  potassium: {name: 'Potassium', unit: 'mmol/L', method: 'Indirect ISE', device: analyserA.id},
  alt: {name: 'ALT', unit: 'U/L', method: 'IFCC, with P5P', device: analyserA.id},
  troponin: {name: 'Troponin I', unit: 'ng/L', method: 'Chemiluminescence', device: analyserB.id},
  ph: {name: 'Blood gas pH', specimenType: 'Arterial blood', method: 'Potentiometry', device: bloodGas.id},
  bedside: {name: 'Bedside glucose', unit: 'mg/dL', specimenType: 'Capillary blood', device: meter.id},
});

async function makeEach(entries, make) {
  const made = {};
  for (const [name, entry] of Object.entries(entries)) {
    made[name] = await make(entry);
  }
  return made;
}

/** Sets the lab up, and gives the story its `staff`, `providers`, `devices` and `tests`. */
export async function addCast(story) {
  const {lab, day, chance} = story;
  const maya = await lab.settings.setUp({department: 'Clinical Chemistry', name: 'Maya Okafor'});
  story.staff = {
    maya: await lab.operators.save({...maya, role: 'quality_manager'}),
    ...(await makeEach(STAFF, (name) => lab.operators.save({name}))),
  };
  story.providers = await makeEach(PROVIDERS, (provider) =>
    lab.records.add('supplier.provider', {...provider, approval: 'approved'}),
  );
  story.devices = await makeEach(DEVICES, (device) =>
    lab.records.add('equipment', {
      ...device,
      serial: `SN${chance.between(100000, 999999)}`,
      inServiceOn: addDays(day, -chance.between(200, 1200)),
    }),
  );
  story.tests = await makeEach(testsOn(story.devices), (test) =>
    lab.records.add('test_menu', {
      specimenType: 'Plasma',
      tatRoutineMin: 120,
      tatUrgentMin: 45,
      ...test,
    }),
  );
}
