import {buildDemoLab} from '../../dev/demo/DemoLab';
import {openLab} from '../../js/Lab';
import {createTestDevice} from '../support/TestDevice';
import {at} from '../support/TestLab';

test.each([
  ['2027-01-02', '08:00'],
  ['2028-02-29', '00:05'],
])(
  'the demo lab builds on %s at %s, with only its three scripted QC rejections',
  async (day, time) => {
    const device = createTestDevice({now: new Date(at(day, time))});

    await buildDemoLab(device, () => {});

    const lab = await openLab(device);
    expect(await lab.records.count({of: 'iqc', state: 'rejected'})).toBe(3);
    expect(await lab.database.sql('SELECT at FROM audit WHERE clock_behind IS NOT NULL')).toEqual([]);
    await lab.close();
  },
  300000,
);
