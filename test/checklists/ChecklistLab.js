export const CO2_ITEMS = [
  {item: 'CO₂', unit: '%', min: '4.5', max: '5.5'},
  {item: 'Water tray filled'},
  {item: 'Remark', answerType: 'text'},
];

export const GRADES = '0, 1+, 2+, 3+, 4+';

export const ANTI_D = {
  analyte: 'Anti-D',
  due: 'cycle',
  controls: [{control: 'Positive', lot: 'R-1', material: 'R1r cells'}, {control: 'Negative'}],
  items: [
    {item: 'Reaction', choices: GRADES, expected: '2+ to 4+', control: 'Positive'},
    {item: 'Reaction', choices: GRADES, expected: '0'},
  ],
};

export const answering = (answers) => Object.entries(answers).map(([item, answer]) => ({item, answer}));

export const co2Answers = (value) => answering({'CO₂': value, 'Water tray filled': 'Yes'});

/** The input for a run of ANTI_D. */
export const runOf = (panel, control, grade) => ({panel: panel.id, control, answers: answering({Reaction: grade})});
