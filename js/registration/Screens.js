import {RecordsScreen} from './RecordsScreen';

export const registrationScreens = {views: {Records: RecordsScreen}};
