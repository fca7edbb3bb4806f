import './Libraries';
import {generatePDF} from 'react-native-html-to-pdf';
import {printer} from '../../js/device/Printer';
import {errorText} from '../../js/locale/Locale';
import {container, leaveFree, libraryFile, textInCache} from './PhoneDisk';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

beforeEach(() => {
  let converting = false;
  generatePDF.mockImplementation(async ({html, fileName}) => {
    if (converting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    converting = true;
    await new Promise(setImmediate);
    converting = false;
    return {filePath: libraryFile(`${fileName}.pdf`, `PDF of ${html}`)};
  });
});

test('two reports asked for at once each become their own white A4 file', async () => {
  const done = await Promise.all([
    printer.toPdf('QC', 'cache/QC.pdf'),
    printer.toPdf('Fridge', 'cache/out/Fridge 1.pdf'),
  ]);

  expect(done).toEqual([true, true]);
  expect(textInCache('cache/QC.pdf')).toBe('PDF of QC');
  expect(textInCache('cache/out/Fridge 1.pdf')).toBe('PDF of Fridge');
  expect(generatePDF.mock.lastCall).toMatchObject([{width: 595, height: 842, bgColor: '#FFFFFF'}]);
});

test('a PDF that iOS could not write is not reported as made', async () => {
  generatePDF.mockResolvedValueOnce({filePath: `${container}/never-written.pdf`});
  leaveFree(0);

  await expect(printer.toPdf('QC', 'cache/QC.pdf')).rejects.toMatchObject({code: 'storageFull'});
});

test('a page that iOS never finishes is given up, and the next report is made', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const stuck = printer.toPdf('QC', 'cache/QC.pdf').catch(errorText);
  await jest.advanceTimersByTimeAsync(60000);
  jest.useRealTimers();

  expect(await stuck).toContain('took too long');
  expect(await printer.toPdf('QC', 'cache/QC.pdf')).toBe(true);
});

test("Android's own time limit gets the same advice", async () => {
  generatePDF.mockRejectedValueOnce({code: 'PDF_CONVERSION_TIMEOUT'});

  expect(await printer.toPdf('QC', 'cache/QC.pdf').catch(errorText)).toContain('Choose a shorter period');
});
