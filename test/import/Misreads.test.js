import {withColumn, withReading} from '../../js/import/reader/Mapping';
import {readRows} from '../../js/import/reader/Rows';
import {rejectedRows} from '../../js/import/SharedSheets';
import {INSERT} from '../../js/qc/lots/Insert';
import {openTestLab} from '../support/TestLab';
import {openLines} from './ImportLab';

const mappingOf = async (type, ...lines) => (await openLines(await openTestLab(), type, ...lines)).mapping;
const sdsIn = (mapping, spread) =>
  readRows(spread ? withReading(mapping, 'targetSd', {spread}) : mapping).map(({values}) => values.targetSd);
const question = expect.objectContaining({key: 'import.refused.spreadNeeded'});

describe.each([
  ['QC targets', 'qc_series'],
  ['a control insert', INSERT],
])('in %s', (_, type) => {
  test('“SD (%)” is asked about, and a CV becomes its SD', async () => {
    const mapping = await mappingOf(type, 'Analyte,Level,Lot,Mean,SD (%)', 'Sodium,1,A,140,1.5', 'Urea,1,A,8,2.5%');
    expect(() => readRows(mapping)).toThrow(question);
    expect(sdsIn(mapping, 'cv')).toEqual(['2.1', '0.2']);
    expect(sdsIn(mapping, 'sd')).toEqual(['1.5', '2.5']);
  });

  test('a wide sheet’s answer changes only the columns in percent', async () => {
    const mapping = await mappingOf(type, 'Analyte,Lot,L1 mean,L1 SD,L2 mean,L2 SD (%)', 'Sodium,A,120,1.5,140,1.5');
    expect(() => readRows(mapping)).toThrow(question);
    expect(sdsIn(mapping, 'cv')).toEqual(['1.5', '2.1']);
  });

  test.each(['CV', 'CV%', '%RSD', 'SD (CV)'])('“%s” chosen for the SD is read as a CV', async (heading) => {
    const mapping = await mappingOf(type, `Analyte,Level,Lot,Mean,${heading}`, 'Sodium,1,A,140,1.5');
    expect(sdsIn(withColumn(mapping, mapping.format.fieldsByKey.targetSd, 4))).toEqual(['2.1']);
  });
});

test('rejected rows still say that their SD is in percent', async () => {
  const lab = await openTestLab();
  const {mapping} = await openLines(lab, 'qc_series', 'Analyte,Level,Lot,Mean,SD (CV)', 'Sodium,1,,140,1.5');
  expect(rejectedRows(await lab.imports.preview(mapping)).map((line) => line.at(-1))).toEqual(['Target SD (%)', '1.5']);
});

test('an expiry that has lost its marks is no spreadsheet date', async () => {
  const expiries = ['72027', '42027', '122027', '63027', '31227', '46599'];
  const rows = readRows(await mappingOf('reagent.lot', 'Name,Lot,Expiry', ...expiries.map((one) => `ALT,7,${one}`)));
  expect(rows.map(({values, reasons}) => values.expiry ?? reasons[0])).toEqual([
    ...Array(5).fill(expect.stringContaining('lost its marks')),
    '2027-07-31',
  ]);
});
