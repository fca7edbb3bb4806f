import {ClauseScreen} from './ClauseScreen';
import {HandToInspector} from './HandOver';

export const inspectionScreens = {
  views: {Clause: ClauseScreen},
  parts: [{slot: 'settings.assessment', Part: HandToInspector}],
};
