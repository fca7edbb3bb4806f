import {buildReferenceLab} from '../../dev/demo/reference/ReferenceLab';
import {openLab} from '../../js/Lab';
import {createTestDevice} from './TestDevice';
import {at} from './TestLab';

/** The reference lab at that local time. It takes seconds to build, so it stays open until the caller closes it. */
export async function openReferenceLab({today = '2027-01-07', time = '08:30'} = {}) {
  const device = createTestDevice({now: new Date(at(today, time))});
  await buildReferenceLab(device);
  return openLab(device);
}
