import startingPanels from '../../../json/startingPanels.json';

/** What a panel's form can start with. In the file, an item lists what it expects of each control in turn. */
export const STARTING_POINTS = startingPanels.map(({name, controls, items}) => ({
  startingPoint: name,
  analyte: name,
  controls,
  items: controls.flatMap(({control}, index) =>
    items
      .filter(({expected}) => expected[index])
      .map(({item, choices, expected}) => ({item, answerType: 'choice', choices, expected: expected[index], control})),
  ),
}));
