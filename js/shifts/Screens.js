import {HandoverBoard, UnseenHandover, WorkLogBoard} from './ShiftBoards';

export const shiftsScreens = {
  parts: [
    {slot: 'workbench.news', Part: UnseenHandover},
    {slot: 'workbench.boards', Part: HandoverBoard},
    {slot: 'workbench.boards', Part: WorkLogBoard},
  ],
  quickAdd: {work_log: 80, handover: 90},
};
