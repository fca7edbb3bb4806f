import {askForReindex} from './AskForReindex';

export const dailyWork = ['ALTER TABLE schedule ADD COLUMN daily TEXT', askForReindex];
