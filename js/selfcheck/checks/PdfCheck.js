import {strToU8} from 'fflate';
import {t} from '../../locale/Locale';
import {renderPage} from '../../reports/page/Page';
import {insist, SAMPLE_TEXT, sameBytes, SCRATCH} from './Expect';

const PATH = `${SCRATCH}/trial.pdf`;
const SIGNATURE = strToU8('%PDF-');

export async function checkPdf(lab) {
  const {files, printer} = lab.device;
  const {today} = lab.store.getState();
  const page = {title: t('selfcheck.title'), period: {from: today, to: today}, blocks: [{notes: [SAMPLE_TEXT]}]};
  if (!(await printer.toPdf(renderPage(lab, page), PATH))) {
    return 'printDialog';
  }
  insist(sameBytes(await files.read(PATH, 0, SIGNATURE.length), SIGNATURE), 'pdf');
}
