import {PictureScreen} from './PictureScreen';
import {RecordFormScreen} from './RecordFormScreen';
import {RecordScreen} from './RecordScreen';

export const formScreens = {
  views: {Record: RecordScreen, Picture: PictureScreen},
  editors: {RecordForm: RecordFormScreen},
};
