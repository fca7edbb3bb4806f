import {View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {colors} from '../theme/Theme';
import {percentOf, progressProps} from './Progress';

export function Ring({fraction, size = 64, label, children}) {
  return (
    <View {...progressProps(fraction, label)} style={{width: size, height: size}}>
      <CircularProgress
        size={size}
        width={Math.max(3.5, size / 10)}
        fill={percentOf(fraction)}
        rotation={0}
        lineCap="round"
        tintColor={colors.outline}
        backgroundColor={colors.divider}>
        {() => children}
      </CircularProgress>
    </View>
  );
}
