import {RecordsScreen} from './RecordsScreen';

export const registrationScreens = {views: {Records: RecordsScreen}, firstSteps: {test_menu: 24}};
