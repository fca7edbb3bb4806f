import {generatePDF} from 'react-native-html-to-pdf';
import {RuleError} from '../utilities/Errors';
import {createQueue} from '../utilities/Queue';
import {crypto} from './Crypto';
import {moveInto} from './Storage';

// In points. Only iOS reads `padding`; Android takes its margins from the page's CSS.
const A4 = {width: 595, height: 842, padding: 34, bgColor: '#FFFFFF'};

// Android gives up by itself after 30 seconds. iOS never answers when a page fails to load.
const TIMEOUT_MS = 60000;

function generate(html) {
  const timedOut = new RuleError('device.pdfTimedOut');
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timedOut), TIMEOUT_MS);
    generatePDF({...A4, html, fileName: crypto.randomId()})
      .then(resolve, (error) => reject(error.code === 'PDF_CONVERSION_TIMEOUT' ? timedOut : error))
      .finally(() => clearTimeout(timer));
  });
}

// The library converts one page at a time.
const enqueue = createQueue();

const toPdf = (html, path) =>
  enqueue(async () => {
    const {filePath} = await generate(html);
    await moveInto(path, filePath);
    return true;
  });

export const printer = {toPdf};
