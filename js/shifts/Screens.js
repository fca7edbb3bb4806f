import {HandoverBoard, WorkLogBoard} from './ShiftBoards';

export const shiftsScreens = {
  parts: [HandoverBoard, WorkLogBoard].map((Part) => ({slot: 'workbench.boards', Part})),
  quickAdd: {work_log: 80, handover: 90},
};
