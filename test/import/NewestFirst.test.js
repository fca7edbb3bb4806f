import {addSample} from '../support/Samples';
import {openTestLab} from '../support/TestLab';
import {commit, previewLines} from './ImportLab';

const QC = ['iqc.quantitative', 'Test,Level,Date,Result', (day, passes) => `Glucose,1,${day},${passes ? 103 : 107}`];
const CALIBRATION = [
  'calibration.calibration',
  'Asset no,Date,Outcome,Action taken',
  (day, passes) => `EQ-1,${day},${passes ? 'Pass,' : 'Fail,Engineer called'}`,
];

describe.each([QC, CALIBRATION])(
  'in a file of %s with no times, the later of a day’s two rows decides',
  (type, headings, line) => {
    test.each([
      ['oldest first', (lines) => lines, false],
      ['newest first', (lines) => lines.reverse(), false],
      ['newest first, though the lab changes after the preview', (lines) => lines.reverse(), true],
    ])('%s', async (_, ordered, changesMeanwhile) => {
      const lab = await openTestLab();
      const {id: device} = await addSample(lab, 'equipment', {assetNo: 'EQ-1'});
      await addSample(lab, 'qc_series', {analyte: 'Glucose', level: '1', device});
      const lines = [line('2026-03-04', true), line('2026-03-05', true), line('2026-03-05', false)];
      const preview = await previewLines(lab, type, [headings, ...ordered(lines)]);
      expect(preview.rejected).toEqual([]);
      if (changesMeanwhile) {
        await addSample(lab, 'work_log');
      }
      await commit(lab, preview);
      expect(await lab.standing.unfitInUse()).toMatchObject([{reason: expect.stringMatching(/Failed$/)}]);
    });
  },
);
