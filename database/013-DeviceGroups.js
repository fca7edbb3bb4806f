import {askForReindex} from './AskForReindex';

// A group is now part of what an authorization, an assessment or training is about, and of a QC series' unique key.
export const deviceGroups = [askForReindex];
