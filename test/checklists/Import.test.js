import {commit, previewLines, reasonsIn} from '../import/ImportLab';
import {openTestLab} from '../support/TestLab';

async function importOne(lab, type, lines) {
  const preview = await previewLines(lab, type, lines);
  expect(reasonsIn(preview)).toEqual({});
  await commit(lab, preview);
  return (await lab.records.latest({of: type})).values;
}

test('a checklist and its entries import with a line for each item, and are judged', async () => {
  const lab = await openTestLab();

  const {items} = await importOne(lab, 'checklist', [
    'Name,Frequency,Item,Minimum,Unit,Choices,Expected',
    'Water,Daily,Resistivity,10,MΩ·cm,,',
    'Water,Daily,Look,,,"Clear, Cloudy",Clear',
    'Water,Daily,Growth,,,"None, Some",None',
    'Water,Daily,Flushed,,,,',
  ]);
  const entry = await importOne(lab, 'safety.routine_check', [
    'Checklist,Checked at,Action taken,Answers: Item,Answers: Answer',
    ...['Resistivity,9.5', 'Look,clear', 'Growth,None', 'Flushed,yes'].map(
      (answer) => `Water,2026-03-04 09:00,Cartridge changed,${answer}`,
    ),
  ]);

  expect(items.map(({answerType}) => answerType)).toEqual(['number', 'choice', 'choice', 'tick']);
  expect(entry.answers.map(({verdict}) => verdict)).toEqual(['fail', 'pass', 'pass', 'pass']);
});
