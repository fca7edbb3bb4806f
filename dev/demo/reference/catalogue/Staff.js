export const CHEMISTRY = 'Chemistry';
export const HAEMATOLOGY = 'Haematology';
export const MICROBIOLOGY = 'Microbiology';
export const BLOOD_BANK = 'Blood bank';
export const POCT = 'POCT';

// The first of each section leads it.
const TEAMS = {
  [CHEMISTRY]: [
    'Jun Tan',
    'Rita Silva',
    'Omar Haddad',
    'Elin Berg',
    'Tomasz Wiśniewski',
    'Grace Mwangi',
    'Luis Ortega',
  ],
  [HAEMATOLOGY]: ['Hannah Lindqvist', 'Kwame Boateng', 'Mei-Ling Chou', 'Declan O’Rourke', 'Farah Siddiqui'],
  [MICROBIOLOGY]: [
    'Anjali Deshpande',
    'Pieter van der Merwe',
    'Zoë Papadopoulos',
    'Samuel Adeleke',
    'Yuki Mori',
    'Inês Carvalho',
  ],
  [BLOOD_BANK]: ['Margaret Fitzwilliam-Hughes', 'Arif Rahman', 'Chloé Dubois', 'Noah Feldman'],
  [POCT]: ['Priya Nair', 'Mateo Rossi'],
};

export const SECTIONS = Object.keys(TEAMS);
export const QUALITY_MANAGER = 'Maya Okafor';
export const teamOf = (section) => TEAMS[section];

export const STAFF = [
  {name: QUALITY_MANAGER, role: 'quality_manager', jobTitle: 'Quality manager'},
  ...SECTIONS.flatMap((section) =>
    TEAMS[section].map((name, index) => ({
      name,
      section,
      role: 'technologist',
      jobTitle: index === 0 ? 'Section lead' : 'Technologist',
    })),
  ),
];

// The first ten have two meters each.
const WARD_NURSES = {
  Emergency: ['Aisha Bello', 'Connor Walsh'],
  'Intensive care': ['Keiko Ito', 'Paulo Duarte'],
  'Acute medical unit': ['Sinéad Murphy', 'Ravi Menon'],
  Maternity: ['Blessing Eze', 'Laura Jiménez'],
  'Neonatal unit': ['Maricel Santos', 'Emma Thornton'],
  Theatres: ['Viktor Horvat', 'Nadia Karimi'],
  'Coronary care': ['Joseph Mathew', 'Freya Nilsen'],
  'Renal unit': ['Thandiwe Dlamini', 'Owen Price'],
  'Diabetes centre': ['Leila Mansour', 'Ben Whitaker'],
  'Children’s ward': ['Sofia Marino', 'Daniel Osei'],
  'Ward 1': ['Agnieszka Nowak', 'Liam Carter'],
  'Ward 2': ['Rosa Delgado', 'Imran Qureshi'],
  'Ward 3': ['Bethan Lloyd', 'Emeka Obi'],
  'Ward 4': ['Linh Nguyen', 'Callum Reid'],
  'Ward 5': ['Fatima Zahra', 'George Antoniou'],
  'Ward 6': ['Ioana Popescu', 'Marcus Bell'],
  'Ward 7': ['Anita Joshi', 'Felix Braun'],
  'Ward 8': ['Precious Moyo', 'Harry Singh'],
  'Ward 9': ['Elif Yılmaz', 'Jack Donovan'],
  Outpatients: ['Carmen Reyes', 'Stephen Park'],
};

export const WARDS = Object.keys(WARD_NURSES);
export const nursesOf = (ward) => WARD_NURSES[ward];

export const NURSES = WARDS.flatMap((ward) =>
  nursesOf(ward).map((name) => ({name, ward, section: POCT, role: 'other', jobTitle: `Staff nurse, ${ward}`})),
);
