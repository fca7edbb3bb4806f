import {DraftsBoard} from './DraftsBoard';
import {EarlierValues} from './EarlierValues';
import {PictureScreen} from './PictureScreen';
import {RecordFormScreen} from './RecordFormScreen';
import {RecordScreen} from './RecordScreen';
import {sameTermParts} from './SameTerm';

export const formScreens = {
  views: {Record: RecordScreen, Picture: PictureScreen},
  editors: {RecordForm: RecordFormScreen},
  parts: [
    {slot: 'record', Part: EarlierValues},
    {slot: 'workbench.attention', edits: true, Part: DraftsBoard},
    ...sameTermParts,
  ],
};
