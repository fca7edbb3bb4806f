import {useWindowDimensions} from 'react-native';

const USUAL_WIDTH = 360;

/** True on the smallest phones, where a header has to save room for its title's longest word. */
export const useNarrow = () => useWindowDimensions().width < USUAL_WIDTH;
