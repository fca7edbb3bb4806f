import {CycleScreen} from './cycles/CycleScreen';
import {CyclesLink, CyclesScreen} from './cycles/CyclesScreen';
import {DueListScreen} from './DueListScreen';

export const workbenchScreens = {
  editors: {DueList: DueListScreen, Cycles: CyclesScreen, Cycle: CycleScreen},
  parts: [{slot: 'settings.lab', edits: true, Part: CyclesLink}],
};
