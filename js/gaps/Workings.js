import {readDevices} from '../equipment/standing/DeviceStanding';
import {qcWorkOf} from '../people/QcWork';
import {readTestMenu} from '../people/TestMenu';
import {readControls} from '../qc/standing/Controls';
import {addDays, daysOf, earliest, latest} from '../utilities/Dates';

/** What several checks need, read once: the histories of all `devices` and `controls`, the `qcWork` and the days. */
export async function readWorkings(scope, period) {
  const untilNow = {from: period.from, to: scope.today};
  const controls = await readControls(scope, undefined, untilNow);
  const equipment = await scope.records.find({of: 'equipment', withoutLinks: true, oldestFirst: true});
  const to = earliest(period.to, addDays(scope.today, -1));
  const days = new Map();

  return {
    controls,
    devices: await readDevices(scope, equipment, untilNow, controls),
    qcWork: qcWorkOf(controls, await readTestMenu(scope), period),
    /** The days of the period that are over, from something's first day on. */
    daysSince(start) {
      const from = latest(period.from, start);
      return days.get(from) ?? days.set(from, daysOf({from, to})).get(from);
    },
  };
}
