import {LIMIT_TYPES} from '../records/writing/JudgeAgain';
import {SIGNED_TYPES} from '../signOffs/Signing';
import {DraftsBoard} from './DraftsBoard';
import {EarlierValues} from './EarlierValues';
import {JudgeAgainOffer} from './JudgeAgainOffer';
import {PictureScreen} from './PictureScreen';
import {RecordFormScreen} from './RecordFormScreen';
import {RecordScreen} from './RecordScreen';
import {sameTermParts} from './SameTerm';
import {FollowUpScreen, LaterAttachments, SignOffNotices} from './SignOffParts';

export const formScreens = {
  views: {Record: RecordScreen, Picture: PictureScreen},
  editors: {RecordForm: RecordFormScreen, FollowUp: FollowUpScreen},
  parts: [
    {slot: 'record.top', for: SIGNED_TYPES, Part: SignOffNotices},
    {slot: 'record', for: SIGNED_TYPES, edits: true, Part: LaterAttachments},
    {slot: 'record.top', for: LIMIT_TYPES, edits: true, Part: JudgeAgainOffer},
    {slot: 'record', Part: EarlierValues},
    {slot: 'workbench.attention', edits: true, Part: DraftsBoard},
    ...sameTermParts,
  ],
};
