import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

export const display = {keepAwake: (isWanted) => (isWanted ? activateKeepAwake() : deactivateKeepAwake())};
