import {SelfCheckCard, SelfCheckScreen} from './SelfCheckScreen';

export const selfcheckScreens = {
  editors: {SelfCheck: SelfCheckScreen},
  parts: [{slot: 'settings.about', Part: SelfCheckCard}],
};
