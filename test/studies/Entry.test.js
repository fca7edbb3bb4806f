import {withNextCount} from '../../js/form/table/Entry';
import {hasHeadings, mayBeHeadings, pastedSheets, readingsOf} from '../../js/import/Pasted';
import {proposeMapping} from '../../js/import/reader/Proposal';
import {readRows} from '../../js/import/reader/Rows';
import {tableFormatOf} from '../../js/import/Tables';
import {typeOf} from '../../js/records/definitions/Definitions';

const type = typeOf('method.verification');

/** Each way of reading the cells, with its rows as text. */
function paste(key, text, shared) {
  const field = type.fieldsByKey[key];
  const format = tableFormatOf(type, field);
  const sheets = pastedSheets(text, format);
  const readings = hasHeadings(sheets[0], format)
    ? [
        {
          id: 'headed',
          rows: readRows(proposeMapping(sheets, format)).flatMap(({values, reasons}) =>
            reasons.length > 0 ? [] : values,
          ),
        },
      ]
    : readingsOf(sheets[0], {field, format, shared});
  const textOf = (row) => field.columns.flatMap((column) => row[column.key] ?? []).join(' ');
  return Object.fromEntries(readings.map(({id, rows}) => [id, rows.map(textOf).join('; ')]));
}

test.each([
  ['pairs', '2,8\t2,9\r\n<0.01\t3.5\r\n\r\n', {columns: '2,8 2,9; <0.01 3.5'}],
  ['pairs', 'S1\t2.8\t2.9\nS2\t\t3.5', {columns: 'S1 2.8 2.9; S2 3.5'}],
  ['pairs', '2.8, 2.9\n3.6, 3.5', {columns: '2.8 2.9; 3.6 3.5'}],
  ['pairs', '2.8\n3.6', {}],
  ['pairs', 'New lot\tOld lot\n2,9\t2,8\n< 0,01\t3,6', {headed: '2.8 2.9; 3.6 <0,01'}],
  ['pairs', 'Reference,Candidate\n2.8,2.9', {headed: '2.8 2.9'}],
  ['calls', 'Pos\tNEG\nreactive\tPositive', {columns: 'positive negative; positive positive'}],
  ['calls', '+\t+\n-\t-\n+\t−', {columns: 'positive positive; negative negative; positive negative'}],
  ['pairs', 'S1\t5\t6\nS2\t7\t8\nMean\t6\t7\nCV (%)\t24\t20', {columns: 'S1 5 6; S2 7 8'}],
  ['pairs', '1.2E-03\t1.3E-03\n5\t6', {columns: '1.2E-03 1.3E-03; 5 6'}],
  ['replicates', '\tDay 1\tDay 2\nRep 1\t5,1\t5,2\nMean\t5,1\t5,2\nSD\t0\t0', {headed: 'Day 1 5.1; Day 2 5.2'}],
  ['replicates', '4,5\n4,6', {columns: '4,5; 4,6'}],
  ['replicates', 'Level\tDay\tResult\nLow\t1\t5\nLow\t2\t6', {headed: 'Low 1 5; Low 2 6'}],
  ['replicates', 'Run\tRep 1\tRep 2\tMean\n3\t5\t6\t5.5\n4\t7\t8\t7.5', {headed: '3 5; 3 6; 4 7; 4 8'}],
  ['replicates', 'Result 1\tResult 2\n5\t6\n7\t8', {headed: '1 5; 1 6; 2 7; 2 8'}],
  ['replicates', 'Replicate\tDay 1\tDay 2\n1\t5\t6\n2\t7\t', {headed: 'Day 1 5; Day 2 6; Day 1 7'}],
  ['recoveries', 'Expected\tRep 1\tRep 2\n5\t5.1\t5.2\n10\t9.9\t10', {headed: '5 5.1; 5 5.2; 10 9.9; 10 10'}],
])('%s pasted as %j', (key, text, readings) => {
  expect(paste(key, text)).toEqual(readings);
});

test('a block with no headings is offered in each way that it could be meant', () => {
  expect(paste('replicates', '5\t6\n7\t8', {level: 'Low', run: '3'})).toEqual({
    columns: 'Low 5 6; Low 7 8',
    lines: 'Low 3 5; Low 3 6; Low 4 7; Low 4 8',
    across: 'Low 3 5; Low 3 7; Low 4 6; Low 4 8',
  });
});

test('a level’s next run follows its own last', () => {
  const rows = [
    {level: 'Low', run: '1'},
    {level: 'low ', run: '2'},
    {level: 'High', run: 'Monday'},
  ];
  const runAt = (level) => withNextCount(type.fieldsByKey.replicates, rows, {level}).run;
  expect(['Low', 'High', 'Mid'].map(runAt)).toEqual(['3', '2', '1']);
});

test.each([
  ['24051\t24112\n2.8\t2.9\n3.6\t3.5', true],
  ['Lot\t24051\t24112\nS1\t141\t140', true],
  ['1\t2\t3\n5.1\t5.2\t5.0', true],
  ['140\t141\n138\t139', false],
  ['250.5\t251\n2.8\t2.9', false],
  ['24051\t24112', false],
])('whether the first line of %j must be asked about is %s', (text, isAsked) => {
  const [sheet] = pastedSheets(text, tableFormatOf(type, type.fieldsByKey.pairs));
  expect(mayBeHeadings(sheet)).toBe(isAsked);
});
