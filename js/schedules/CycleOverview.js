import {nameOf} from '../records/definitions/Describe';
import {earliest} from '../utilities/Dates';
import {groupBy} from '../utilities/Lists';
import {covers} from './Calendar';
import {readCycle} from './CycleChanges';
import {itemsOf} from './Items';
import {pausablePlanners} from './Planning';
import {selectPlanned} from './ScheduleQueries';
import {subjectNameOf} from './Tasks';

function sourceNameOf(item) {
  const source = [item.record, ...Object.values(item.record.links)].find((record) => record?.id === item.sourceId);
  return source ? nameOf(source) : subjectNameOf({...item, part: ''});
}

/** Every cycle as `{type, days, isPaused, pauses, sources}`, with the pauses that have not yet ended. */
export async function cycleOverview(scope) {
  const items = await itemsOf(scope, await selectPlanned(scope, pausablePlanners(scope)));
  const isInForce = (pause) => covers(pause, scope.today);
  const overview = [];
  for (const type of Object.values(scope.planners).flatMap((planner) => planner.cycles ?? [])) {
    const {days, pauses, pausesOf} = await readCycle(scope, type);
    const bySource = groupBy(
      items.filter((item) => item.type === type && item.sourceType !== 'unfit'),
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
        canEnd: Boolean(days || ofSource[0].task.canEnd),
        isPaused: pausesOf(id).some(isInForce),
      })),
    });
  }
  return overview;
}
