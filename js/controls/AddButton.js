import {StyleSheet} from 'react-native';
import {colors} from '../theme/Colors';
import {sizes, space} from '../theme/Theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function AddButton({bottomInset, ...button}) {
  return (
    <Touchable {...button} filled style={[styles.button, {bottom: bottomInset + space.lg}]}>
      <Icon name="plus" size={28} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.add,
    boxShadow: `0 3px 8px ${colors.backdrop}`,
  },
});
