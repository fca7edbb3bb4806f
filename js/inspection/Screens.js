import {ClauseScreen} from './ClauseScreen';

export const inspectionScreens = {views: {Clause: ClauseScreen}};
