import {UnreadClearings} from './ClearingNotice';
import {PinCard, PinScreen} from './PinScreen';

export const pinsScreens = {
  editors: {Pin: PinScreen},
  parts: [
    {slot: 'settings.lab', Part: PinCard},
    {slot: 'workbench.banners', Part: UnreadClearings},
  ],
};
