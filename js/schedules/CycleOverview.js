import {allTypes} from '../records/definitions/Definitions';
import {nameOf} from '../records/definitions/Describe';
import {earliest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {covers} from './Calendar';
import {readCycle} from './CycleChanges';
import {itemsOf} from './Items';
import {subjectNameOf} from './ItemText';
import {pausablePlanners} from './Planning';
import {selectPlanned} from './ScheduleQueries';

// These take their length from each limit, series, plan or device, but are paused like any other cycle.
const SET_BY_SOURCE = ['environment', 'iqc.quantitative', 'maintenance.performed'];

const CYCLE_TYPES = [...SET_BY_SOURCE, ...allTypes.filter((type) => type.cycleDays).map((type) => type.id)];

function sourceNameOf(item) {
  const {sourceType, record} = item;
  if (sourceType === 'record_cycle') {
    return subjectNameOf(item);
  }
  return nameOf(record.type === 'maintenance.plan' ? record.links.device : record);
}

/** Every cycle as `{type, days, isPaused, pauses, sources}`, with the pauses that have not yet ended. */
export async function cycleOverview(scope) {
  const items = await itemsOf(scope, await selectPlanned(scope, Object.keys(pausablePlanners)));
  const isInForce = (pause) => covers(pause, scope.today);
  const overview = [];
  for (const type of CYCLE_TYPES) {
    const {days, pauses, pausesOf} = await readCycle(scope, type);
    const bySource = groupBy(
      items.filter((item) => item.type === type),
      (item) => item.sourceId,
    );
    overview.push({
      type,
      days,
      isPaused: pausesOf().some(isInForce),
      pauses: pauses.filter((pause) => isInForce(pause) || pause.from > scope.today),
      sources: [...bySource].map(([id, ofSource]) => ({
        id,
        name: sourceNameOf(ofSource[0]),
        dueDate: earliest(...ofSource.map((item) => item.dueDate)),
        isPaused: pausesOf(id).some(isInForce),
      })),
    });
  }
  return overview;
}
