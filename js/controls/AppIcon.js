import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../theme/Theme';

// The shapes of assets/icon.svg.
const BOOK =
  'M24.5,12h27a2,2 0 0 1 2,2v35a2,2 0 0 1 -2,2v5.5h0.75a1.25,1.25 0 0 1 0,2.5h-28.25a5.5,5.5 0 0 1 -5.5,-5.5v-35.5a6,6 0 0 1 6,-6zM24,51a2.75,2.75 0 0 0 0,5.5h25v-5.5z';
const RIBBON = 'M25.5,53h8v10l-4,-2.6l-4,2.6z';
const SECTION_SIGN =
  'M40.8,22.4c-0.5,-2.1 -2.3,-3.4 -4.8,-3.4c-2.7,0 -4.7,1.5 -4.7,3.7c0,5.6 10.7,4.5 10.7,10.2c0,1.9 -1.4,3.2 -3.6,3.7M31.2,40.6c0.5,2.1 2.3,3.4 4.8,3.4c2.7,0 4.7,-1.5 4.7,-3.7c0,-5.6 -10.7,-4.5 -10.7,-10.2c0,-1.9 1.4,-3.2 3.6,-3.7';

export const AppIcon = ({size}) => (
  <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
    <Rect width={72} height={72} rx={16} fill={colors.primary} />
    <Path d={BOOK} fill={colors.onPrimary} fillRule="evenodd" />
    <Path d={RIBBON} fill={colors.add} />
    <Path d={SECTION_SIGN} fill="none" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
  </Svg>
);
