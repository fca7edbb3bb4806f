import {OpenNonconformities, RaisedFromRecord} from './LinkedBoards';
import {ProgressCard} from './ProgressCard';
import {CloseScreen, CorrectiveActionScreen} from './StepScreens';

export const nonconformitiesScreens = {
  editors: {CorrectiveAction: CorrectiveActionScreen, CloseNonconformity: CloseScreen},
  parts: [
    {slot: 'record.top', for: 'nonconformity', Part: ProgressCard},
    {slot: 'record', Part: RaisedFromRecord},
    {slot: 'workbench.boards', Part: OpenNonconformities},
  ],
  quickAdd: {'specimen_nc.rejected': 20, nonconformity: 70},
};
