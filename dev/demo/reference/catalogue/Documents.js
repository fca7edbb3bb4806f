import {BENCH_DEVICES, METERS} from './Equipment';
import {SECTIONS} from './Staff';
import {TESTS} from './Tests';

// Titles, each with the clause that it serves.
const LAB_WIDE = {
  'Confidentiality of patient information': '7.6.3',
  'Organisation and responsibilities': '5.4.1',
  'Quality objectives and indicators': '5.5',
  'Risk management': '5.6',
  'Induction and competency': '6.2.2',
  'Temperature monitoring': '6.3.3',
  'Spills and exposure': '6.3.2',
  'Metrological traceability': '6.5.3',
  'Selecting referral laboratories': '6.8.2',
  'Requesting tests': '7.2.3',
  Venepuncture: '7.2.4',
  'Transporting specimens': '7.2.5',
  'Measurement uncertainty': '7.3.4',
  'Reporting critical values': '7.4.1.3',
  'Nonconforming work': '7.5',
  'LIS access and downtime': '7.6',
  'Handling complaints': '7.7',
  'Continuity and emergencies': '7.8',
  'Control of documents': '8.3',
  'Control of records': '8.4',
  'Corrective action': '8.7',
  'Internal audit': '8.8.3',
  'Management review': '8.9',
  'Point-of-care governance': 'A.2',
};

const IN_EACH_SECTION = {
  'Sample receipt and rejection': '7.2.6',
  'Verifying a method': '7.3.2',
  'Internal quality control': '7.3.7.2',
  'External quality assessment': '7.3.7.3',
  'Accepting a new lot': '6.6.3',
  'Reviewing and releasing results': '7.4.1.2',
  'Keeping and disposing of samples': '7.4.2',
  'Stock control': '6.6.4',
};

const PROCEDURES = [
  ...Object.entries(LAB_WIDE).map(([title, clause]) => ({title, clause})),
  ...SECTIONS.flatMap((section) =>
    Object.entries(IN_EACH_SECTION).map(([title, clause]) => ({title: `${title}: ${section}`, clause, section})),
  ),
  ...TESTS.map(({name, method, section}) => ({title: `${name} (${method})`, clause: '7.3.6', section, test: name})),
  ...[...BENCH_DEVICES, METERS[0]].flatMap(({name, section}) => [
    {title: `${name}: operation`, clause: '6.4.4', section, deviceName: name},
    {title: `${name}: care and troubleshooting`, clause: '6.4.5', section},
  ]),
];

export const SOPS = PROCEDURES.map((procedure, index) => ({
  ...procedure,
  code: `SOP-${String(index + 1).padStart(3, '0')}`,
  version: 1 + (index % 5),
}));
