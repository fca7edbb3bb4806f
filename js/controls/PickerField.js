import {StyleSheet} from 'react-native';
import {t} from '../locale/Locale';
import {radius, sizes, space} from '../theme/Theme';
import {Field} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputFrame} from './InputFrame';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {spokenName} from './Wording';

export function PickerField({label, required, error, help, text, placeholder, icon = 'menu-down', onPress, onClear}) {
  const shown = text || (placeholder ?? t('controls.choose'));
  return (
    <Field label={label} required={required} error={error} help={help}>
      <InputFrame invalid={Boolean(error)}>
        <Touchable
          label={spokenName(label, shown)}
          accessibilityHint={spokenName(error, required && t('controls.required'))}
          onPress={onPress}
          style={styles.picker}>
          <Text muted={!text} style={styles.text}>
            {shown}
          </Text>
          <Icon name={icon} />
        </Touchable>
        {Boolean(text && onClear) && (
          <IconButton icon="close" label={t('controls.clear')} hint={label} onPress={onClear} />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    padding: space.md,
    borderRadius: radius.card - 1,
  },
  text: {flex: 1, fontSize: 16},
});
