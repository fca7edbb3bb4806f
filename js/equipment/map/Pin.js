import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Icon} from '../../controls/Icon';
import {chipOf} from '../../records/definitions/Describe';
import {stateOf} from '../../records/definitions/Values';
import {colors, tones} from '../../theme/Colors';
import {OUTLINE, PIN_SIZE} from './PinShape';

const MARKS = {in_use: 'check-bold', unfit: 'exclamation-thick', out_of_service: 'power-plug-off'};

/** A device's status as a map pin, whose tip is the middle of its lower edge. */
export function Pin({device}) {
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 48 48">
        <Path d={OUTLINE} fill={tones[chipOf(device).tone].text} stroke={colors.page} strokeWidth={2} />
      </Svg>
      <View style={styles.mark}>
        <Icon name={MARKS[stateOf(device).id]} size={16} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  mark: {position: 'absolute'},
});
